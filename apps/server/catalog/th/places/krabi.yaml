- id: krabi-tiger-cave-temple
  name: Tiger Cave Temple
  localName: วัดถ้ำเสือ
  category: thingsToDo
  kind: Temple climb
  lat: 8.12396
  lon: 98.92516
  address: Krabi Noi
  priceHint: Free
  sourceId: "wikivoyage:0e5602b11d"
  summary: About 1,260 steep steps lead to a golden Buddha above the karst; start at dawn and hide your water from the monkeys.
  cover: golden-temple

- id: krabi-wat-kaew-korawaram
  name: Wat Kaew Korawaram
  category: attraction
  kind: Temple
  lat: 8.06314
  lon: 98.91441
  address: Pak Nam, Krabi Town
  sourceId: "wikivoyage:9487697453"
  summary: A white temple at the top of a naga staircase, right behind the main shopping street.

- id: krabi-khao-khanab-nam
  name: Khao Khanab Nam
  category: attraction
  kind: Cliffs and cave
  lat: 8.07951
  lon: 98.92063
  address: Krabi River
  sourceId: "wikivoyage:3c0f1ea928"
  summary: Share a longtail from the town waterfront to these twin cliffs, their cave and the mangroves around them.

- id: krabi-phra-nang-nai-cave
  name: Phra Nang Nai Cave
  localName: ถ้ำพระนางใน
  category: attraction
  kind: Cave
  lat: 8.01364
  lon: 98.84214
  address: Railay East, Krabi
  priceHint: ฿200
  sourceId: "wikivoyage:4e66b83304"
  summary: A short boardwalk through glittering rock, and a shady break in a day on Railay's beaches.

- id: krabi-real-rocks-climbing-school
  name: Real Rocks Climbing School
  category: tour
  kind: Climbing school
  lat: 8.01217
  lon: 98.84286
  address: Railay East Beach, Krabi
  sourceId: "wikivoyage:a5f1bc178c"
  summary: A place to try Railay's limestone on a rope; check that your insurance covers climbing.

- id: krabi-siam-smile-travel
  name: Siam Smile Travel
  category: tour
  kind: Travel agency
  lat: 8.06311
  lon: 98.91815
  address: 4 Khong Ka Road, Krabi
  sourceId: "osm:n6987102517"
  summary: An agency by the river piers; ask whether an island tour's price includes the national park fee.

- id: krabi-chao-fah-night-market
  name: Chao Fah Night Market
  localName: ตลาดเจ้าฟ้า
  category: food
  kind: Night market
  lat: 8.06259
  lon: 98.91922
  address: Chao Fah pier, Krabi Town
  sourceId: "osm:w410088249"
  summary: Riverside stalls set out tables from 16:00 every day.
  cover: night-market

- id: krabi-walking-street
  name: Krabi Walking Street
  localName: ถนนคนเดินกระบี่
  category: food
  kind: Night market
  lat: 8.06397
  lon: 98.91618
  address: Pak Nam, Krabi Town
  sourceId: "osm:w1106284467"
  summary: The town's big evening market runs from Friday to Sunday, with southern snacks and a stage.
  cover: night-market

- id: krabi-baitoey-seafood
  name: Baitoey Seafood
  localName: ร้านอาหารใบเตยกระบี่
  category: food
  kind: Seafood restaurant
  lat: 8.0582
  lon: 98.91988
  address: Riverfront, Krabi Town
  sourceId: "osm:n4576822539"
  summary: A sit-down Thai seafood meal near the river, with dishes for vegetarians too.
  cover: rice-plate

- id: krabi-chanchalay-hip-hostel
  name: Chanchalay Hip Hostel
  category: stay
  kind: Hostel
  lat: 8.06163
  lon: 98.9182
  address: Pak Nam, Krabi Town
  sourceId: "osm:n5889643035"
  summary: Under 200 m from the pier food market and the river longtails.
  cover: hostel-dorm

- id: krabi-no-89
  name: No. 89
  category: stay
  kind: Hostel
  lat: 8.0619
  lon: 98.9175
  address: Pak Nam, Krabi Town
  sourceId: "osm:n1613926486"
  summary: Between the river and the white temple; listed hours end at 23:00, so warn them of a late bus.
  cover: hostel-dorm

- id: krabi-hogwortz-hostel
  name: Hogwortz Hostel
  category: stay
  kind: Hostel
  lat: 8.06561
  lon: 98.91674
  address: Pak Nam, Krabi Town
  sourceId: "osm:n4319958294"
  summary: At the north end of the centre, a few minutes' walk from the weekend market.
  cover: hostel-dorm

- id: krabi-madam-guesthouse
  name: Madam Guesthouse
  category: stay
  kind: Guesthouse
  lat: 8.06259
  lon: 98.918
  address: Pak Nam, Krabi Town
  # priceHint source: wikivoyage:wv-th-325b8ebe8c
  priceHint: "฿300–800 (2024)"
  sourceId: "osm:n1178820127"
  summary: A guesthouse a block from the riverfront, for a night away from dorms.
  cover: guesthouse
