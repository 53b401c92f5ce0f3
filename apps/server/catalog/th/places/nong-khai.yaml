- id: nong-khai-wat-pho-chai
  name: Wat Pho Chai
  localName: วัดโพธิ์ชัย
  category: attraction
  kind: Temple
  lat: 17.88492
  lon: 102.75727
  address: Nai Mueang, Nong Khai
  sourceId: "osm:w334828560"
  summary: Murals tell how its gold-headed Buddha crossed the Mekong from Laos; it is a short walk from the bus terminal.
  cover: golden-temple

- id: nong-khai-tha-sadet-market
  name: Tha Sadet Market
  localName: ตลาดท่าเสด็จ
  category: food
  kind: Market
  lat: 17.88541
  lon: 102.74751
  address: Mekong riverfront, Nong Khai
  sourceId: "osm:w1415105521"
  summary: A covered riverside market where lunch is grilled fish or Vietnamese-style pork rolls with a view of Laos.
  cover: rice-plate

- id: nong-khai-mut-mee-guesthouse
  name: Mut Mee Guesthouse
  category: stay
  kind: Guesthouse
  lat: 17.88342
  lon: 102.7419
  address: Mekong riverfront, Nong Khai
  sourceId: "osm:n1682181237"
  summary: A riverside guesthouse with vegetarian food, 500 m along the promenade from Tha Sadet Market.
  cover: guesthouse
