- id: koh-phangan-haad-rin-nok
  name: Haad Rin Nok
  localName: หาดริ้นนอก
  category: thingsToDo
  kind: Full Moon Party beach
  lat: 9.67667
  lon: 100.06858
  address: Haad Rin, Koh Phangan
  sourceId: "osm:w244555510"
  summary: On party night wear shoes, watch your drink being poured and stay out of the sea.
  cover: island-beach

- id: koh-phangan-koh-ma
  name: Koh Ma
  localName: เกาะม้า
  category: thingsToDo
  kind: Snorkelling
  lat: 9.80056
  lon: 99.97924
  address: Mae Haad, Koh Phangan
  sourceId: "osm:n11200489040"
  summary: Walk the sandbar at low tide to the island's most accessible reef.
  cover: island-beach

- id: koh-phangan-phaeng-noi-waterfall
  name: Phaeng Noi Waterfall
  category: attraction
  kind: Waterfall
  lat: 9.73481
  lon: 100.01425
  address: Centre of the island, Koh Phangan
  sourceId: "osm:n4788641765"
  summary: The falls need recent rain, but the forest trail above them leads to a viewpoint in any season.
  cover: jungle-waterfall

- id: koh-phangan-phantip-market
  name: Phantip Market
  localName: ตลาดพันธ์ทิพย์
  category: food
  kind: Food market
  lat: 9.71235
  lon: 99.98714
  address: Thong Sala, Koh Phangan
  sourceId: "osm:w255261675"
  summary: Cheap stalls close to the pier, open from noon, for a meal before or after the ferry.
  cover: night-market

- id: koh-phangan-goodtime-beach-backpackers
  name: Goodtime Beach Backpackers
  category: stay
  kind: Hostel
  lat: 9.70681
  lon: 100.00075
  address: 101/2 Moo 1, Koh Phangan
  sourceId: "osm:w483118165"
  summary: On the south coast about 2 km from Thong Sala pier, along the road that shared taxis take to Haad Rin.
  cover: hostel-dorm

- id: koh-phangan-neighbor-hostel
  name: Neighbor Hostel
  category: stay
  kind: Hostel
  lat: 9.6749
  lon: 100.0644
  address: Haad Rin, Koh Phangan
  sourceId: "osm:n12638172201"
  summary: Within walking distance of the party beach, so there is no night ride over the hills; ask about minimum stays at full moon.
  cover: hostel-dorm

- id: koh-phangan-safari-boat
  name: Safari Boat
  category: tour
  kind: Boat tour
  lat: 9.71096
  lon: 99.98585
  address: 45/1-2 Moo 1, Thong Sala
  sourceId: osm:n2494572619
  summary: The office is in Thong Sala and closes at 17:00; ask what happens to your booking in rough weather.
  cover: island-beach
