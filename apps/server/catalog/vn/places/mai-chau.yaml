- id: mai-chau-chieu-cave
  name: "Chieu Cave"
  category: thingsToDo
  kind: Cave
  lat: 20.65322
  lon: 105.08444
  address: "Mai Chau"
  sourceId: "osm:n5112141922"
  summary: "Roughly 1,200 steps climb to a cavern high above the valley; go in the morning with plenty of water."

- id: mai-chau-flagpole-viewpoint
  name: "Mai Chau Flagpole Viewpoint"
  category: attraction
  kind: Viewpoint
  lat: 20.67687
  lon: 105.08528
  address: "Mai Chau"
  sourceId: "osm:n3294682392"
  summary: "The lay-by on the road in from Hanoi gives the whole valley in one view."
  cover: rice-terraces

- id: mai-chau-go-lao-waterfall
  name: "Go Lao Waterfall"
  category: thingsToDo
  kind: Waterfall
  lat: 20.74183
  lon: 105.05587
  address: "10 km north of Mai Chau"
  sourceId: "osm:n4142686008"
  summary: "A fall among bamboo near the reservoir, a good turning point for a half-day ride."
  cover: jungle-waterfall

- id: mai-chau-ban-bakery-tea
  name: "Ban Bakery & Tea"
  category: food
  kind: Bakery
  lat: 20.6549
  lon: 105.07942
  address: "Mai Chau"
  sourceId: "osm:n11905945169"
  summary: "Somewhere to pause for tea and cake while cycling between the villages."
  cover: coffee

- id: mai-chau-cos-house-homestay
  name: "Co's House Homestay"
  category: stay
  kind: Homestay
  lat: 20.65189
  lon: 105.07168
  address: "27 Bản Lác 1, Mai Chau"
  sourceId: "osm:n5599655121"
  summary: "In Ban Lac, the stilt-house village where most visitors sleep and hire bicycles."
  cover: guesthouse

- id: mai-chau-nha-tan-homestay
  name: "Nha Tan Homestay"
  category: stay
  kind: Homestay
  lat: 20.66021
  lon: 105.07243
  address: "Mai Chau"
  sourceId: "osm:n11402590002"
  summary: "Offers tours as well as beds, useful if you want to walk beyond the valley floor."
  cover: guesthouse

- id: mai-chau-asia-outdoors
  name: "Asia Outdoors Mai Chau"
  category: tour
  kind: Adventure tour
  lat: 20.65405
  lon: 105.07841
  address: "Quốc lộ 15, Mai Chau"
  sourceId: "osm:n5219226925"
  summary: "An office on the main road to ask about outdoor trips. The listing dates from 2019, so check that it is open."
