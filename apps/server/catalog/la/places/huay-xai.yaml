- id: huay-xai-the-gibbon-experience
  name: The Gibbon Experience
  category: tour
  kind: Tour operator
  lat: 20.27745
  lon: 100.41109
  address: Main street, Huay Xai
  priceHint: from about US$190
  sourceId: "osm:n2294678333"
  summary: The operator's town office; ask about dates and how fit you need to be before you fix your slow boat day.

- id: huay-xai-wat-chom-khao-manilath
  name: Wat Chom Khao Manilath
  category: attraction
  kind: Temple
  lat: 20.27696
  lon: 100.41317
  address: Above the main street, Huay Xai
  sourceId: "osm:w1123771211"
  summary: Climb the naga staircase to watch the sun set over Thailand.
  cover: golden-temple

- id: huay-xai-1-min-to-slow-boat-guesthouse
  name: 1 Min to Slow Boat Guesthouse
  category: stay
  kind: Guesthouse
  lat: 20.28604
  lon: 100.4078
  address: Kounkeo Street, Huay Xai
  sourceId: "osm:n5211451221"
  summary: Beside the pier, so you can be early enough to pick a seat far from the engine.
  cover: guesthouse

- id: huay-xai-little-hostel
  name: Little Hostel
  category: stay
  kind: Hostel
  lat: 20.27783
  lon: 100.41127
  address: Khunjing Road, Huay Xai
  sourceId: "osm:n10542856113"
  summary: Sells tickets and SIM cards as well as beds, about 1 km from the slow boat pier.
  cover: hostel-dorm
