- id: cebu-magellans-cross
  name: Magellan's Cross
  localName: Krus ni Magallanes
  category: attraction
  kind: Monument
  lat: 10.29359
  lon: 123.90195
  address: Plaza Sugbo, off Magallanes St
  priceHint: Free
  sourceId: wikivoyage:f594f88560
  summary: A small pavilion marks the Spanish arrival of 1521, next door to the Santo Niño basilica.

- id: cebu-fort-san-pedro
  name: Fort San Pedro
  localName: Moog ng San Pedro
  category: attraction
  kind: Fort
  lat: 10.29253
  lon: 123.90586
  address: Cebu City
  priceHint: from ₱30
  sourceId: wikivoyage:769fada51a
  summary: A little triangular fort beside Pier 1, ideal for the hour before a Bohol ferry.

- id: cebu-house-of-lechon
  name: House of Lechon
  category: food
  kind: Restaurant
  lat: 10.31767
  lon: 123.90172
  address: Mabolo
  sourceId: osm:w1457059666
  summary: Cebu's roast pig is seasoned enough to need no sauce; order a platter to share.
  cover: rice-plate

- id: cebu-kiwi-lodge
  name: Kiwi Lodge
  category: stay
  kind: Lodge
  lat: 10.3133
  lon: 123.91096
  address: Mabolo, Cebu City
  sourceId: osm:n3813915878
  summary: Rooms with a bar and restaurant on site, about 2 km east of the centre.
