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
