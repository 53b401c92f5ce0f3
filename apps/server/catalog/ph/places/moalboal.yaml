- id: moalboal-sardine-run
  name: Sardine Run
  category: thingsToDo
  kind: Snorkelling
  lat: 9.94986
  lon: 123.36518
  address: Panagsama
  sourceId: wikivoyage:b4ca25e65d
  summary: Swim out to the drop-off early in the morning, before the boats arrive, to have the shoal around you.
  cover: island-beach

- id: moalboal-kawasan-falls
  name: Kawasan Falls
  category: thingsToDo
  kind: Canyoning
  lat: 9.8019
  lon: 123.3738
  address: Badian
  sourceId: wikivoyage:9401ca1cd8
  summary: Guided canyoning trips end at these turquoise pools; do not go after heavy rain.
  cover: jungle-waterfall

- id: moalboal-venz-kitchen
  name: Ven'z Kitchen
  category: food
  kind: Restaurant
  lat: 9.95004
  lon: 123.36803
  address: Basdiot
  sourceId: osm:n10692288805
  summary: A place to eat on the Panagsama side, which saves a tricycle ride into town.
  cover: rice-plate

- id: moalboal-milas-guest-house
  name: Mila's Guest House
  category: stay
  kind: Guesthouse
  lat: 9.95049
  lon: 123.36762
  address: Basdiot
  sourceId: osm:n5134699921
  summary: A guesthouse and restaurant near the sardine coast, about 3 km from the highway bus stop.
