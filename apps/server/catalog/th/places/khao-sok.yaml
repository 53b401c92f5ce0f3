- id: khao-sok-cheow-lan-lake
  name: Cheow Lan Lake
  category: attraction
  kind: Lake
  lat: 8.95402
  lon: 98.61008
  address: Khao Sok National Park
  sourceId: "osm:n6377281685"
  summary: Limestone towers rise from a flooded valley; boats leave from Ratchaprapha Dam, and a night in a raft house adds the dawn gibbon chorus.

- id: khao-sok-visitor-centre
  name: Khao Sok Visitor Centre
  category: thingsToDo
  kind: Jungle trails
  lat: 8.91568
  lon: 98.5278
  address: Khlong Sok, Khao Sok
  sourceId: "wikivoyage:6d46be4e68"
  summary: Pay the park fee and check which trails are open; the longer ones need a guide, and leeches come with the rain.
  cover: jungle-waterfall

- id: khao-sok-blackstone
  name: Blackstone
  category: food
  kind: Thai restaurant
  lat: 8.90775
  lon: 98.52323
  address: Khlong Sok village, Khao Sok
  sourceId: "osm:n10591507905"
  summary: Thai dishes with vegetarian choices and Wi-Fi, useful before you lose signal on the lake.
  cover: rice-plate

- id: khao-sok-friendly-hostel
  name: Friendly Hostel
  category: stay
  kind: Hostel
  lat: 8.90171
  lon: 98.52219
  address: 54/14 Khlong Sok, Khao Sok
  sourceId: "osm:n13010806877"
  summary: A dorm base at the park-gate end of Khao Sok, from which the lake is a full-day or overnight trip.
  cover: hostel-dorm

- id: khao-sok-nung-jungle-trekking
  name: Nung Jungle Trekking
  category: tour
  kind: Trekking
  lat: 8.91015
  lon: 98.52798
  address: Khao Sok
  sourceId: osm:n7205462213
  summary: A trekking office near the park headquarters; check whether the park fee is in the price.
  cover: jungle-waterfall

- id: khao-sok-palm-view
  name: "Palm View"
  category: stay
  kind: Guesthouse
  lat: 8.91342
  lon: 98.53088
  address: "234 Khlong Sok, Phanom"
  priceHint: "from ฿700 (2022)"
  sourceId: "wikivoyage:wv-th-2b8a61e43b"
  summary: "In the village outside the park entrance, which suits the trails better than the lake."
  cover: guesthouse
