- id: cat-ba-ngu-lam-peak
  name: "Ngu Lam Peak"
  localName: "Đỉnh Ngự Lâm"
  category: thingsToDo
  kind: Hike
  lat: 20.79437
  lon: 106.99931
  address: "Cat Ba National Park"
  sourceId: "osm:n994065787"
  summary: "The national park's short, sweaty climb ends at a view over rows of forested limestone; wear shoes with grip."
  cover: karst-bay

- id: cat-ba-hospital-cave
  name: "Hospital Cave"
  localName: "Hang Quân Y"
  category: attraction
  kind: Cave
  lat: 20.77033
  lon: 107.02058
  address: "6 km north-west of Cat Ba town"
  sourceId: "osm:w454322289"
  summary: "A bomb-proof wartime hospital built inside a hill, on the road to the national park."

- id: cat-ba-trung-trang-cave
  name: "Trung Trang Cave"
  localName: "Động Trung Trang"
  category: attraction
  kind: Cave
  lat: 20.78877
  lon: 106.99744
  address: "9 km north-west of Cat Ba town"
  sourceId: "osm:n6474418794"
  summary: "A long passage with low ceilings, easily added to a morning in the park."

- id: cat-ba-cat-co-1-beach
  name: "Cat Co 1 Beach"
  localName: "Bãi biển Cát Cỏ 1"
  category: thingsToDo
  kind: Beach
  lat: 20.71808
  lon: 107.05292
  address: "Cat Ba"
  sourceId: "osm:w409741435"
  summary: "The nearest swim to town is a walk over the headland, and packed on summer weekends."
  cover: island-beach

- id: cat-ba-cai-beo-floating-village
  name: "Cai Beo Floating Village"
  category: attraction
  kind: Floating village
  lat: 20.73715
  lon: 107.06223
  address: "Cat Ba"
  sourceId: "osm:r20057203"
  summary: "Boats for Lan Ha Bay thread through these fish farms and floating houses just after leaving the pier."
  cover: karst-bay

- id: cat-ba-yummy-2
  name: "Yummy 2"
  category: food
  kind: Restaurant
  lat: 20.72666
  lon: 107.05272
  address: "Núi Ngọc, Cat Ba"
  sourceId: "osm:n5456714723"
  summary: "Open all day on the hostel street, so it works for a meal as soon as the boat gets back."

- id: cat-ba-specialty-coffee
  name: "Cat Ba Specialty Coffee"
  category: food
  kind: Cafe
  lat: 20.72458
  lon: 107.05088
  address: "210 Núi Ngọc, Cat Ba"
  sourceId: "osm:n13640032405"
  summary: "Opens at about 07:00, before the day boats collect their passengers."
  cover: coffee

- id: cat-ba-hostel
  name: "Cat Ba Hostel"
  category: stay
  kind: Hostel
  lat: 20.72488
  lon: 107.05279
  address: "160 Núi Ngọc, Cat Ba"
  sourceId: "osm:n4365895095"
  summary: "On Nui Ngoc, the street of cheap restaurants that climbs back from the harbour."
  cover: hostel-dorm

- id: cat-ba-oasis-bungalows-hostel
  name: "Cat Ba Oasis Bungalows Hostel"
  category: stay
  kind: Hostel
  lat: 20.72101
  lon: 107.05143
  address: "254 Đường 1/4, Cat Ba"
  sourceId: "osm:n6210128698"
  summary: "Towards the beach end of the seafront road, within a walk of the Cat Co coves."
  cover: hostel-dorm

- id: cat-ba-pod-hostel
  name: "Cat Ba Pod Hostel"
  category: stay
  kind: Hostel
  lat: 20.7242
  lon: 107.04999
  address: "Cat Ba"
  sourceId: "osm:n10921406105"
  summary: "In the centre of town, a few minutes from the offices that sell bay trips."
  cover: hostel-dorm

- id: cat-ba-ventures
  name: "Cat Ba Ventures"
  category: tour
  kind: Tour agency
  lat: 20.72431
  lon: 107.04992
  address: "223 Đường 1/4, Cat Ba"
  sourceId: "osm:n4470369690"
  summary: A seafront tour office; for a bay trip, ask how much of the day is spent in the kayak.
  cover: kayak

- id: cat-ba-langurs-adventures
  name: "Langur's Adventures"
  category: tour
  kind: Adventure tour
  lat: 20.72551
  lon: 107.04824
  address: "Cat Ba"
  sourceId: "osm:n7097233085"
  summary: "Open until 21:00, so you can arrange tomorrow's outing after an afternoon arrival."
  cover: karst-bay

- id: cat-ba-climbing
  name: "Cat Ba Climbing"
  category: tour
  kind: Climbing
  lat: 20.7259
  lon: 107.05333
  address: "120 Núi Ngọc, Cat Ba"
  sourceId: "osm:n12309017553"
  summary: "The place to ask about the island's limestone crags; the office keeps short hours, so call in early."
  cover: karst-bay

- id: cat-ba-song-chanh-hotel
  name: "Song Chanh Hotel"
  category: stay
  kind: Hotel
  lat: 20.72587
  lon: 107.05086
  address: "Cat Ba town"
  priceHint: "US$10–15 (2015)"
  sourceId: "wikivoyage:wv-vn-a5505261fe"
  summary: "Double and twin rooms in the middle of town; the higher rate is for high season."
