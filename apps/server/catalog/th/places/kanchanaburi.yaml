- id: kanchanaburi-bridge-over-the-river-kwai
  name: Bridge over the River Kwai
  category: attraction
  kind: Historic bridge
  lat: 14.0409
  lon: 99.5037
  address: Tha Makham, Kanchanaburi
  sourceId: "wikivoyage:c69f27f8e8"
  summary: You can walk across the Death Railway's best-known bridge, stepping onto a side platform when a train creeps by.

- id: kanchanaburi-thailand-burma-railway-centre
  name: Thailand–Burma Railway Centre
  category: attraction
  kind: Museum
  lat: 14.03232
  lon: 99.52478
  address: 73 Jaokannun Rd, Kanchanaburi
  priceHint: ฿160
  sourceId: "wikivoyage:4aba5a5c1b"
  summary: Visit before the bridge to understand what the railway cost prisoners and Asian labourers; the war cemetery is next door.

- id: kanchanaburi-hellfire-pass-interpretive-centre
  name: Hellfire Pass Interpretive Centre
  localName: พิพิธภัณฑ์ ช่องเขาขาด
  category: attraction
  kind: Memorial
  lat: 14.35278
  lon: 98.95466
  address: Highway 323, Sai Yok, Kanchanaburi
  sourceId: "osm:n947378546"
  summary: A memorial walk through a rock cutting dug by hand, about 80 km from town; it closes at 16:00, so set off early.

- id: kanchanaburi-erawan-falls
  name: Erawan Falls
  localName: น้ำตกเอราวัณ
  category: thingsToDo
  kind: Waterfall
  lat: 14.36829
  lon: 99.1443
  address: Erawan National Park, Tha Kradan, Kanchanaburi
  priceHint: about ฿300
  sourceId: "osm:n2509420743"
  summary: Take the first bus, climb straight to the seventh tier and swim on the way down, as the upper trail closes first.
  cover: jungle-waterfall

- id: kanchanaburi-jj-night-market
  name: JJ Night Market
  localName: ตลาดนัดเจเจ กาญจนบุรี
  category: food
  kind: Night market
  lat: 14.03378
  lon: 99.52451
  address: By the railway station, Kanchanaburi
  sourceId: "osm:w242566464"
  summary: An easy cheap dinner near the guesthouse strip, from 17:00 every evening.
  cover: night-market

- id: kanchanaburi-asleep-hostel
  name: Asleep Hostel
  category: stay
  kind: Hostel
  lat: 14.0349
  lon: 99.52354
  address: Near the railway station, Kanchanaburi
  sourceId: "osm:n11765822200"
  summary: The station, the railway museum and the war cemetery are all within 500 m.
  cover: hostel-dorm

- id: kanchanaburi-paddle-and-more-travel
  name: Paddle and More Travel
  category: tour
  kind: Tour agency
  lat: 14.04129
  lon: 99.5064
  address: Kanchanaburi
  sourceId: osm:n13354780101
  summary: Ask here about time on the water; the office is nearly 4 km from the centre.

- id: kanchanaburi-tamarind-guesthouse
  name: "Tamarind Guesthouse"
  category: stay
  kind: Guesthouse
  lat: 14.03226
  lon: 99.51982
  address: "29/1 Thamakham Rd, Kanchanaburi"
  priceHint: "฿350–500 (undated)"
  sourceId: "wikivoyage:wv-th-f6af3aeecb"
  summary: "Doubles between the town centre and the railway bridge; the lower rate gets a fan instead of air conditioning."
  cover: guesthouse
