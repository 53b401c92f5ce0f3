- id: hua-hin-railway-station
  name: Hua Hin Railway Station
  localName: สถานีรถไฟหัวหิน
  category: attraction
  kind: Historic station
  lat: 12.56734
  lon: 99.95252
  address: Town centre, Hua Hin
  sourceId: "wikivoyage:71e9e5b381"
  summary: See the red-and-cream royal waiting room beside the old platform before you catch your train.

- id: hua-hin-wat-khao-takiab
  name: Wat Khao Takiab
  localName: วัดเขาตะเกียบ
  category: thingsToDo
  kind: Viewpoint
  lat: 12.51661
  lon: 99.98193
  address: Khao Takiab, Hua Hin
  sourceId: "osm:n9832045285"
  summary: A headland temple with a view up the whole beach; keep food and sunglasses away from the macaques.

- id: hua-hin-cicada-market
  name: Cicada Market
  category: food
  kind: Night market
  lat: 12.53437
  lon: 99.96569
  address: Nong Kae, Hua Hin
  sourceId: "wikivoyage:3853c5f913"
  summary: A weekend evening market of food, crafts and live music, south of the centre.
  cover: night-market

- id: hua-hin-jenny-hostel
  name: Jenny Hostel
  category: stay
  kind: Hostel
  lat: 12.57026
  lon: 99.9545
  address: Town centre, Hua Hin
  sourceId: "osm:n5234321613"
  summary: Round the corner from the nightly street market and about 600 m from the trains.
  cover: hostel-dorm

- id: hua-hin-at-home-hotel
  name: "At Home Hotel"
  category: stay
  kind: Hotel
  lat: 12.5656
  lon: 99.95846
  address: "178/201 Soi 80, Hua Hin"
  priceHint: "฿600–700 (2023)"
  sourceId: "wikivoyage:wv-th-fc06a7af86"
  summary: "A town hotel that also lets rooms by the month, with electricity charged on top of the monthly rate."
