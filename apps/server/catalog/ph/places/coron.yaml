- id: coron-siete-pecados
  name: Siete Pecados
  category: thingsToDo
  kind: Snorkelling
  lat: 11.98357
  lon: 120.23075
  address: Coron
  sourceId: wikivoyage:1ed9549bab
  summary: Seven islets ringed by protected coral, close enough to town for a half day.

- id: coron-neptune-dive-center
  name: Neptune Dive Center
  category: tour
  kind: Dive centre
  lat: 11.9989
  lon: 120.20414
  address: Coron
  sourceId: wikivoyage:41afeaddb6
  summary: Ask which wrecks suit your certification, as several are deep or involve swimming inside.

- id: coron-lolo-nonoys-food-station
  name: Lolo Nonoy's Food Station
  category: food
  kind: Restaurant
  lat: 11.99917
  lon: 120.20649
  address: Coron town
  sourceId: osm:n4574557296
  summary: A town eatery within walking distance of the boat station after a day on the water.
  cover: rice-plate

- id: coron-chindonan-island-resort
  name: Chindonan Island Resort
  category: stay
  kind: Dive resort
  lat: 11.9331
  lon: 120.0454
  address: Chindonan Island
  sourceId: wikivoyage:d8eaa3f7a8
  summary: An island resort with its own dive centre, well west of town, so arrange the boat when you book.
  cover: bungalow
