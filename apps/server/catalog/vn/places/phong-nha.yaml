- id: phong-nha-paradise-cave
  name: "Paradise Cave"
  localName: "Hang Thiên Đường"
  category: attraction
  kind: Cave
  lat: 17.51951
  lon: 106.22297
  address: "14 km south-west of Phong Nha"
  sourceId: "wikivoyage:1b488cf975"
  summary: "A boardwalk runs for a kilometre through an immense dry cave, after a steep walk up to the entrance."

- id: phong-nha-cave
  name: "Phong Nha Cave"
  localName: "Động Phong Nha"
  category: attraction
  kind: Cave
  lat: 17.58137
  lon: 106.28308
  address: "4 km south-west of Phong Nha"
  sourceId: "osm:n3093700681"
  summary: "Boats from the village go in along an underground river; they are priced per boat, so team up at the ticket office."
  cover: cave-river

- id: phong-nha-dark-cave
  name: "Dark Cave"
  localName: "Hang Tối"
  category: thingsToDo
  kind: Cave
  lat: 17.57378
  lon: 106.25417
  address: "7 km south-west of Phong Nha"
  sourceId: "osm:n5063396623"
  summary: "A zip line, a swim and a mud bath by head torch; wear dark swimwear and leave your phone behind."
  cover: cave-river

- id: phong-nha-mooc-spring
  name: "Mooc Spring"
  localName: "Khu du lịch Suối nước Moọc"
  category: thingsToDo
  kind: Swimming
  lat: 17.55612
  lon: 106.23678
  address: "10 km south-west of Phong Nha"
  sourceId: "osm:n4409288093"
  summary: "Cold turquoise water and bamboo walkways, best on a hot afternoon after Paradise Cave."
  cover: kayak

- id: phong-nha-the-duck-stop
  name: "The Duck Stop"
  category: thingsToDo
  kind: Countryside stop
  lat: 17.6042
  lon: 106.36577
  address: "Bong Lai valley, Phong Nha"
  sourceId: "osm:n6059919486"
  summary: A stop in the Bong Lai valley that fits into a half-day bicycle ride from the village.

- id: phong-nha-pub-with-cold-beer
  name: "Pub With Cold Beer"
  category: food
  kind: Farm pub
  lat: 17.59824
  lon: 106.36353
  address: "Bong Lai valley, Phong Nha"
  sourceId: "osm:n4279348989"
  summary: "The usual lunch goal of a bicycle ride up the Bong Lai valley, whose tracks turn to mud in rain."

- id: phong-nha-lantern-restaurant
  name: "Lantern Restaurant"
  category: food
  kind: Restaurant
  lat: 17.61012
  lon: 106.3109
  address: "Cầu Hà Lời, Phong Nha"
  sourceId: "osm:n5263716622"
  summary: "Vietnamese food in the middle of the village from breakfast until 22:00."

- id: phong-nha-vegan
  name: "Phong Nha Vegan"
  category: food
  kind: Vegetarian
  lat: 17.60262
  lon: 106.29775
  address: "Phong Nha"
  sourceId: "osm:n12843375601"
  summary: "A plant-based kitchen a short cycle from the centre, open for lunch and dinner."

- id: phong-nha-central-backpackers-hostel
  name: "Central Backpackers Hostel Phong Nha"
  category: stay
  kind: Hostel
  lat: 17.60904
  lon: 106.31316
  address: "Quốc lộ 9G, Phong Nha"
  sourceId: "osm:n6267114887"
  summary: "On the main road through the village, so a pre-dawn bus arrival ends with only a short walk."
  cover: hostel-dorm

- id: phong-nha-green-riverside-cosy-home
  name: "Green Riverside Cosy Home"
  category: stay
  kind: Hostel
  lat: 17.60445
  lon: 106.29901
  address: "ĐT20, Phong Nha"
  sourceId: "osm:n12176683103"
  summary: "A little over a kilometre from the strip, which suits those happy to cycle to dinner."
  cover: guesthouse

- id: phong-nha-coco-riverside-homestay
  name: "Phong Nha Coco Riverside Homestay"
  category: stay
  kind: Homestay
  lat: 17.60996
  lon: 106.3024
  address: "Quốc lộ 9G, Phong Nha"
  sourceId: "osm:n12442621701"
  summary: "Rooms about ten minutes' walk from the centre, listed as open at all hours."
  cover: guesthouse

- id: phong-nha-jungle-boss
  name: "Jungle Boss"
  category: tour
  kind: Tour operator
  lat: 17.61024
  lon: 106.31036
  address: "DT20 Đường Hồ Chí Minh, Phong Nha"
  sourceId: "osm:n5468811486"
  summary: The operator's sales office in the village; ask about dates as early as you can, as cave permits are limited.
  cover: cave-river

- id: phong-nha-hais-eco-tours
  name: "Hai's Eco Tours"
  category: tour
  kind: Jungle trek
  lat: 17.61035
  lon: 106.31059
  address: "Sơn Trạch, Phong Nha"
  sourceId: "osm:n6297199585"
  summary: "Guided wildlife and jungle walks, for a day in the park above ground."
  cover: jungle-waterfall

- id: phong-nha-thien-thanh-hotel
  name: "Thien Thanh Hotel"
  category: stay
  kind: Hotel
  lat: 17.61001
  lon: 106.31016
  address: "Sơn Trạch, Phong Nha"
  # priceHint source: http://noddysasianadventures.blogspot.com/2014/02/hoi-to-phong-nha-by-scooter-they-spoke.html
  priceHint: "US$10 (2014)"
  sourceId: "osm:n13272469056"
  summary: "Private rooms in the village itself, as an alternative to its dorms and the farmstays further out."
