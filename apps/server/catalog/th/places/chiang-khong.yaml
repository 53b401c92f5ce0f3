- id: chiang-khong-wat-luang
  name: Wat Luang
  category: attraction
  kind: Temple
  lat: 20.26435
  lon: 100.40695
  address: Main street, Chiang Khong
  sourceId: "osm:n7012880785"
  summary: The town's old principal temple is a calm stop on an evening walk above the Mekong.
  cover: golden-temple

- id: chiang-khong-rimnam-guest-house
  name: Rimnam Guest House
  localName: โรงแรมบ้านริมน้ำ
  category: stay
  kind: Guesthouse
  lat: 20.26199
  lon: 100.408
  address: Mekong riverside, Chiang Khong
  sourceId: "osm:w547058929"
  summary: On the river side of town; arrange a tuk-tuk to the border bridge the night before.
  cover: guesthouse

- id: chiang-khong-baan-rimtaling-cafe-stay
  name: "Baan Rimtaling Cafe & Stay"
  category: stay
  kind: Guesthouse
  lat: 20.2554
  lon: 100.4105
  address: "99/4 Moo 3, Chiang Khong"
  priceHint: "฿100–450 (2022)"
  sourceId: "wikivoyage:wv-th-7031550cb8"
  summary: "A guesthouse and cafe south of the centre, for the night before you cross to Laos."
  cover: guesthouse

- id: chiang-khong-anntour
  name: "Anntour"
  category: tour
  kind: Travel agency
  lat: 20.26832
  lon: 100.40544
  address: "Chiang Khong"
  sourceId: "osm:n7011315685"
  summary: "An agency in the town centre. Compare any Laos package with buying the slow-boat ticket yourself."
