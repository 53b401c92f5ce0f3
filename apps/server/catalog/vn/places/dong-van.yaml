- id: dong-van-ma-pi-leng-pass
  name: "Ma Pi Leng Pass"
  localName: "Đèo Mã Pí Lèng"
  category: attraction
  kind: Mountain pass
  lat: 23.24196
  lon: 105.39792
  address: "Pải Lủng, between Dong Van and Meo Vac"
  priceHint: "Free"
  sourceId: "osm:n4556557890"
  summary: "The road to Meo Vac is cut into a cliff high above the Nho Que River; use the lay-bys and never stop on a bend."
  cover: mountain-pass

- id: dong-van-ma-pi-leng-sky-path
  name: "Ma Pi Leng Sky Path"
  category: thingsToDo
  kind: Hike
  lat: 23.24953
  lon: 105.39427
  address: "5 km south-east of Dong Van"
  sourceId: "osm:n5951663886"
  summary: "A narrow track above the main road, starting by the youth volunteers' monument; walk it, as the drops are unfenced."
  cover: mountain-pass

- id: dong-van-lung-cu-flag-tower
  name: "Lung Cu Flag Tower"
  localName: "Cột cờ Lũng Cú"
  category: attraction
  kind: Monument
  lat: 23.36336
  lon: 105.31588
  address: "11 km north-west of Dong Van"
  sourceId: "osm:w504649258"
  summary: "Climb several hundred steps to the giant flag near Vietnam's northern tip, and carry your passport in this border zone."

- id: dong-van-hmong-kings-palace
  name: "Hmong King's Palace"
  localName: "Dinh Vua Mèo"
  category: attraction
  kind: Mansion
  lat: 23.25625
  lon: 105.26209
  address: "Sà Phìn"
  sourceId: "osm:n7975480201"
  summary: "The fortified timber and stone home of the opium-rich Vuong family, just off the road at Sa Phin."

- id: dong-van-old-quarter
  name: "Dong Van Old Quarter"
  localName: "Phố cổ Đồng Văn"
  category: attraction
  kind: Old town
  lat: 23.2786
  lon: 105.3624
  address: "Dong Van"
  sourceId: "wikivoyage:20943ea28c"
  summary: "One short street of tiled, earth-walled houses that becomes the town's gathering place after dark."

- id: dong-van-fort
  name: "Dong Van Fort"
  localName: "Pháo đài Đồn Cao"
  category: thingsToDo
  kind: Viewpoint
  lat: 23.28032
  lon: 105.36163
  address: "Dong Van"
  sourceId: "wikivoyage:552fd9d1ab"
  summary: "A steep path reaches the ruined French lookout above town; bring a torch if you stay for sunset."

- id: dong-van-market
  name: "Dong Van Market"
  localName: "Chợ Đồng Văn"
  category: food
  kind: Market
  lat: 23.27693
  lon: 105.36092
  address: "Dong Van"
  sourceId: "osm:w853584056"
  summary: "On Sunday, get here by 07:00 and eat breakfast among the traders who have walked in from the hills."

- id: dong-van-green-karst
  name: "Green Karst"
  category: food
  kind: Restaurant
  lat: 23.27756
  lon: 105.36141
  address: "Dong Van"
  sourceId: "osm:n4915836021"
  summary: Sandwiches and grills in the centre, with vegetarian choices; its listed hours are 06:30 to 10:00.

- id: dong-van-nui-da-xanh
  name: "Nui Da Xanh"
  category: stay
  kind: Hostel
  lat: 23.27649
  lon: 105.36454
  address: "68 Trần Phú, Dong Van"
  sourceId: "osm:n6444451486"
  summary: "A hostel with Wi-Fi within walking distance of the old quarter, so the bike can stay parked."
  cover: hostel-dorm

- id: dong-van-honey-homestay
  name: "Honey Homestay Dong Van"
  category: stay
  kind: Homestay
  lat: 23.27058
  lon: 105.37626
  address: "Dong Van"
  sourceId: "osm:n11056518106"
  summary: "Nearly 2 km from the centre, for riders who would sooner be away from the weekend crowds."
  cover: guesthouse
