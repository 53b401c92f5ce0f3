- id: phu-quoc-sao-beach
  name: "Sao Beach"
  localName: "Bãi Sao"
  category: thingsToDo
  kind: Beach
  lat: 10.05679
  lon: 104.03625
  address: "19 km south-east of Duong Dong"
  sourceId: "wikivoyage:e4e283d32d"
  summary: "White sand on the south-east coast, calmest in summer and prone to washed-up litter in winter."
  cover: island-beach

- id: phu-quoc-ong-lang-beach
  name: "Ong Lang Beach"
  category: thingsToDo
  kind: Beach
  lat: 10.25672
  lon: 103.93871
  address: "5 km north-west of Duong Dong"
  sourceId: "wikivoyage:19ae9dbddd"
  summary: "Small coves north of town that are quieter for sunset than Long Beach."
  cover: island-beach

- id: phu-quoc-hon-thom-cable-car
  name: "Hon Thom Cable Car"
  category: thingsToDo
  kind: Cable car
  lat: 10.02708
  lon: 104.00733
  address: "21 km south of Duong Dong"
  sourceId: "wikivoyage:cd65eedc63"
  summary: "Nearly 8 km over fishing boats and islets; check the times, since it pauses during the day."

- id: phu-quoc-prison
  name: "Phu Quoc Prison"
  localName: "Nhà tù Phú Quốc"
  category: attraction
  kind: Museum
  lat: 10.04329
  lon: 104.01865
  address: "350 Nguyễn Văn Cừ, Phu Quoc"
  priceHint: "Free"
  sourceId: "wikivoyage:6facefe88b"
  summary: "A wartime prison camp with graphic reconstructions, close to the turning for Sao Beach."

- id: phu-quoc-dinh-cau
  name: "Dinh Cau"
  localName: "Dinh Cậu"
  category: attraction
  kind: Shrine
  lat: 10.21729
  lon: 103.95715
  address: "Phu Quoc"
  sourceId: "osm:w1491082316"
  summary: "A fishermen's shrine and small lighthouse on a rock at the harbour mouth."

- id: phu-quoc-suoi-tranh
  name: "Suoi Tranh"
  category: thingsToDo
  kind: Waterfall
  lat: 10.17867
  lon: 104.01336
  address: "7 km south-east of Duong Dong"
  sourceId: "wikivoyage:c4e41500ed"
  summary: "A short forest walk to bathing pools, worthwhile only in the wet months from about June to October."
  cover: jungle-waterfall

- id: phu-quoc-night-market
  name: "Phu Quoc Night Market"
  category: food
  kind: Night market
  lat: 10.21599
  lon: 103.9604
  address: "Phu Quoc"
  sourceId: "osm:n14338274602"
  summary: "Grilled seafood is sold by weight, so agree the total before it goes on the coals."
  cover: night-market

- id: phu-quoc-88-hilltop-hostel
  name: "88 Hilltop Hostel"
  category: stay
  kind: Hostel
  lat: 10.209
  lon: 103.96615
  address: "Trần Hưng Đạo, Phu Quoc"
  sourceId: "osm:n4416039489"
  summary: "Off the main road at the town end of Long Beach, within a walk of the night market."
  cover: hostel-dorm

- id: phu-quoc-9-station-hostel
  name: "9 Station Hostel"
  category: stay
  kind: Hostel
  lat: 10.20655
  lon: 103.96586
  address: "91/1 Trần Hưng Đạo, Phu Quoc"
  sourceId: "osm:n4524039193"
  summary: "In a lane off Tran Hung Dao, handy for Long Beach without a scooter."
  cover: hostel-dorm

- id: phu-quoc-vietnam-explorers
  name: "Vietnam Explorers"
  category: tour
  kind: Diving
  lat: 10.18093
  lon: 104.00017
  address: "DT 47 Group 2, Suoi May Hamet, Duong To Commune, Phu Quoc"
  priceHint: "dives US$90"
  sourceId: "wikivoyage:db88028c96"
  summary: "A long-running dive centre with PADI courses and snorkelling in several languages."
  cover: island-beach

- id: phu-quoc-johns-tours
  name: "John's Tours"
  category: tour
  kind: Boat tour
  lat: 10.19428
  lon: 103.96748
  address: "Phu Quoc"
  sourceId: "osm:n5424811049"
  summary: "Ask about boats round the southern An Thoi islands, and how many stops are for snorkelling."
  cover: island-beach

- id: phu-quoc-moc-kitchen-cooking-class
  name: "Moc Kitchen Cooking Class"
  category: tour
  kind: Cooking class
  lat: 10.21302
  lon: 103.9598
  address: "47/9 Trần Hưng Đạo, Phu Quoc"
  sourceId: "osm:n12345190748"
  summary: "A way to put the island's fish sauce and pepper to use on a day off from the beach."
  cover: rice-plate

- id: phu-quoc-paris-beach-resort
  name: "Paris Beach Resort"
  category: stay
  kind: Hotel
  lat: 10.18491
  lon: 103.96661
  address: "Cửa Lấp, Dương Tơ, Phu Quoc"
  priceHint: "US$20–40 (undated)"
  sourceId: "wikivoyage:wv-vn-b00bac7db3"
  summary: "One of the cheaper resorts on the west coast, south of Duong Dong town."
