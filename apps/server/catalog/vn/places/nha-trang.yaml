- id: nha-trang-beach
  name: "Nha Trang Beach"
  category: thingsToDo
  kind: Beach
  lat: 12.2472
  lon: 109.1968
  address: "Nha Trang"
  priceHint: "Free"
  sourceId: "wikivoyage:67b536021d"
  summary: "Several kilometres of public sand and shaded park, calmest in the morning."

- id: nha-trang-po-nagar-towers
  name: "Po Nagar Towers"
  localName: "Tháp Bà Ponagar"
  category: attraction
  kind: Cham towers
  lat: 12.2656
  lon: 109.1954
  address: "2 Thang 4 St, Nha Trang"
  priceHint: "₫30,000"
  sourceId: "wikivoyage:4f0a05a0c0"
  summary: "Cham temples above the river mouth that are still in daily use, so cover shoulders and knees."

- id: nha-trang-long-son-pagoda
  name: "Long Son Pagoda"
  localName: "Chùa Long Sơn"
  category: attraction
  kind: Pagoda
  lat: 12.25217
  lon: 109.18092
  address: "Đường 23/10, Nha Trang"
  sourceId: "wikivoyage:5d976b12a5"
  summary: "Steps behind the hall climb to a big white Buddha; ignore anyone pressing incense or a guided visit on you."

- id: nha-trang-cathedral
  name: "Nha Trang Cathedral"
  category: attraction
  kind: Cathedral
  lat: 12.2468
  lon: 109.188
  address: "Thái Nguyên, Nha Trang"
  sourceId: "wikivoyage:98dd6343e2"
  summary: "A grey Gothic church on a rock near the station, easy to see before a train."

- id: nha-trang-hon-chong
  name: "Hon Chong"
  localName: "Hòn Chồng"
  category: attraction
  kind: Viewpoint
  lat: 12.2729
  lon: 109.2065
  address: "4 km north of Nha Trang"
  sourceId: "wikivoyage:28f3e707b9"
  summary: "Stacked granite boulders north of the river, with a view back across the bay."

- id: nha-trang-thap-ba-hot-springs
  name: "Thap Ba Hot Springs"
  localName: "Suối Nước Nóng Tháp Bà"
  category: thingsToDo
  kind: Mud bath
  lat: 12.27011
  lon: 109.17695
  address: "4 km north-west of Nha Trang"
  sourceId: "wikivoyage:0a7b7af933"
  summary: "Soak off a night bus in warm mud and mineral pools, wearing swimwear that you do not mind staining."

- id: nha-trang-ba-ho-waterfalls
  name: "Ba Ho Waterfalls"
  category: thingsToDo
  kind: Waterfall
  lat: 12.38248
  lon: 109.1329
  address: "17 km north-west of Nha Trang"
  sourceId: "wikivoyage:95bf5c0105"
  summary: "Three forest pools linked by a boulder scramble that needs proper shoes."
  cover: jungle-waterfall

- id: nha-trang-night-market
  name: "Nha Trang Night Market"
  category: thingsToDo
  kind: Night market
  lat: 12.23965
  lon: 109.19578
  address: "Nha Trang"
  sourceId: "osm:w196749901"
  summary: "A short lane of souvenirs and beachwear just off the seafront."
  cover: night-market

- id: nha-trang-alexandre-yersin-museum
  name: "Alexandre Yersin Museum"
  category: attraction
  kind: Museum
  lat: 12.251
  lon: 109.196
  address: "10 Tran Phu St, Nha Trang"
  sourceId: "wikivoyage:eada671318"
  summary: "The instruments and letters of the scientist who identified the plague bacillus and made his home here."
  cover: museum

- id: nha-trang-lac-canh
  name: "Lac Canh"
  category: food
  kind: Barbecue
  lat: 12.2566
  lon: 109.19462
  address: "11 Hang Ca St, Nha Trang"
  priceHint: "₫50,000–250,000"
  sourceId: "wikivoyage:8dcbc2f889"
  summary: "Grill marinated beef on a burner at your own table, and expect to leave smelling of smoke."

- id: nha-trang-banh-can-37
  name: "Banh Can 37"
  localName: "Huyền Hương - Bánh Căn 37"
  category: food
  kind: Street food
  lat: 12.23861
  lon: 109.18884
  address: "Nha Trang"
  priceHint: "₫25,000–40,000"
  sourceId: "wikivoyage:29e7f4452e"
  summary: "Little rice cakes baked in clay moulds, topped to order and dunked in sauce."

- id: nha-trang-nem-nuong-vu-thanh-an
  name: "Nem Nuong Vu Thanh An"
  localName: "Nem Nướng Vũ Thành An"
  category: food
  kind: Restaurant
  lat: 12.25367
  lon: 109.19368
  address: "15 Lê Lợi, Nha Trang"
  sourceId: "osm:n4953802422"
  summary: "Grilled pork sausage that you roll in rice paper with herbs, the province's signature dish."

- id: nha-trang-pho-hong
  name: "Pho Hong"
  category: food
  kind: Noodle shop
  lat: 12.24416
  lon: 109.19235
  address: "40 Lê Thánh Tôn, Nha Trang"
  sourceId: "osm:n4696505389"
  summary: "Phở from 06:00, about when the overnight buses have dropped you in town."
  cover: noodle-bowl

- id: nha-trang-banh-mi-ut-thuong
  name: "Banh Mi Ut Thuong"
  localName: "Bánh mì Út Thương"
  category: food
  kind: Banh mi
  lat: 12.23954
  lon: 109.1946
  address: "30/8 Hùng Vương, Nha Trang"
  sourceId: "osm:n12640360257"
  summary: "A sandwich stop in the hotel quarter, on the way to the beach."

- id: nha-trang-mojzo-dorm
  name: "Mojzo Dorm"
  category: stay
  kind: Hostel
  lat: 12.23847
  lon: 109.19265
  address: "Nha Trang"
  sourceId: "osm:n4100310306"
  summary: "Dorm beds with Wi-Fi in the tourist quarter, a walk from the sand."
  cover: hostel-dorm

- id: nha-trang-the-alley-hostel
  name: "The Alley Hostel"
  category: stay
  kind: Hostel
  lat: 12.23454
  lon: 109.19477
  address: "239/4 Nguyen Thien Thuat, Nha Trang"
  sourceId: "osm:n11402590957"
  summary: "Off Nguyen Thien Thuat, the restaurant street that runs parallel to the beach."
  cover: hostel-dorm

- id: nha-trang-vector-hostel
  name: "Vector Hostel"
  category: stay
  kind: Hostel
  lat: 12.23853
  lon: 109.19329
  address: "48 Nguyễn Thị Minh Khai, Nha Trang"
  sourceId: "osm:n5442740840"
  summary: "Central and listed as open round the clock, which suits the late-evening trains from the north."
  cover: hostel-dorm

- id: nha-trang-sky-dragon-hostel
  name: "Sky Dragon Hostel"
  category: stay
  kind: Hostel
  lat: 12.23498
  lon: 109.19418
  address: "54a Nguyễn Thiện Thuật, Nha Trang"
  sourceId: "osm:n5127892025"
  summary: "A few blocks inland, with the night market and seafront both within a short walk."
  cover: hostel-dorm

- id: nha-trang-amazing-snorkeling
  name: "Amazing Snorkeling"
  category: tour
  kind: Snorkelling
  lat: 12.23552
  lon: 109.19526
  address: "Nha Trang"
  sourceId: "osm:n5480874221"
  summary: "Ask which reefs are open before booking, since parts of the bay close for coral recovery."
  cover: island-beach

- id: nha-trang-the-sinh-tourist
  name: "The Sinh Tourist Nha Trang"
  category: tour
  kind: Tour agency
  lat: 12.23592
  lon: 109.19545
  address: "130 Hùng Vương, Nha Trang"
  sourceId: "osm:n5348046834"
  summary: A daytime office on Hung Vuong, at which to ask about day trips and onward buses.

- id: nha-trang-azura-gold-hotel
  name: "Azura Gold Hotel"
  category: stay
  kind: Hotel
  lat: 12.23535
  lon: 109.1967
  address: "64/2 Trần Phú, Nha Trang"
  priceHint: "US$20–25 (2022)"
  sourceId: "wikivoyage:wv-vn-6c11d8f3a0"
  summary: "In a lane off the seafront road, so the beach is a short walk away."
