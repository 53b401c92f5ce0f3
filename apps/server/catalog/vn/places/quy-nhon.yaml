- id: quy-nhon-thap-doi
  name: "Thap Doi"
  localName: "Tháp Đôi"
  category: attraction
  kind: Cham towers
  lat: 13.78626
  lon: 109.21108
  address: "Trần Hưng Đạo, Quy Nhon"
  priceHint: "₫20,000"
  sourceId: "wikivoyage:ec43519e8e"
  summary: "A pair of Cham towers in a small city park, the easiest in the region to reach."

- id: quy-nhon-banh-it-towers
  name: "Banh It Towers"
  localName: "Tháp Bánh Ít"
  category: attraction
  kind: Cham towers
  lat: 13.86843
  lon: 109.13518
  address: "Đại Lộc village, Tuy Phước district"
  sourceId: "wikivoyage:d0ed02ef09"
  summary: "Four brick towers on a hilltop north of town, with wide views and hardly any visitors."

- id: quy-nhon-bai-xep-village
  name: "Bai Xep Village"
  localName: "Bãi Xép"
  category: thingsToDo
  kind: Beach
  lat: 13.6829
  lon: 109.2326
  address: "10 km south of Quy Nhon"
  sourceId: "wikivoyage:2cf44be22f"
  summary: "A fishing cove down narrow alleys south of the city, where backpackers tend to overstay."
  cover: island-beach

- id: quy-nhon-city-beach
  name: "Quy Nhon City Beach"
  category: thingsToDo
  kind: Beach
  lat: 13.7655
  lon: 109.2283
  address: "Quy Nhon"
  priceHint: "Free"
  sourceId: "wikivoyage:877c46377c"
  summary: "The promenade is empty at noon and full of volleyball and snack carts by late afternoon."

- id: quy-nhon-bun-cha-ca-phuong-teo
  name: "Bun Cha Ca Phuong Teo"
  localName: "Phượng Tèo Bún Chả Cá"
  category: food
  kind: Noodle shop
  lat: 13.7677
  lon: 109.2281
  address: "211 Nguyễn Huệ, Quy Nhon"
  sourceId: "wikivoyage:78fb1b1169"
  summary: "Fishcake noodle soup is the dish to eat in Quy Nhon, and this shop is named for it."
  cover: noodle-bowl

- id: quy-nhon-banh-xeo-duong-ray
  name: "Banh Xeo Duong Ray"
  localName: "Bánh xèo đường Ray"
  category: food
  kind: Street food
  lat: 13.78342
  lon: 109.21713
  address: "923 Trần Hưng Đạo, Quy Nhon"
  sourceId: "osm:n13127878001"
  summary: "Sizzling savoury pancakes, served only in the evening from 19:00."

- id: quy-nhon-5-elements-hostel
  name: "5 Elements Hostel"
  category: stay
  kind: Hostel
  lat: 13.76353
  lon: 109.21869
  address: "30 Nguyễn Nhạc, Quy Nhon"
  sourceId: "osm:n12894361801"
  summary: "A city hostel listed as open all night, useful after a late train into Dieu Tri."
  cover: hostel-dorm

- id: quy-nhon-zhouse-homestay
  name: "Zhouse Homestay"
  category: stay
  kind: Homestay
  lat: 13.76821
  lon: 109.2309
  address: "188 Xuân Diệu, Quy Nhon"
  sourceId: "osm:n5350202523"
  summary: "On the seafront road, among the evening seafood restaurants."
  cover: guesthouse

- id: quy-nhon-haven
  name: "Haven"
  category: stay
  kind: Hotel
  lat: 13.68586
  lon: 109.23126
  address: "Bãi Xép, Quy Nhon"
  sourceId: "osm:n4747179692"
  summary: "A place to sleep in Bai Xep itself, if you want the fishing cove and not the city."
  cover: bungalow

- id: quy-nhon-phuong-mai-hotel
  name: "Phuong Mai Hotel"
  category: stay
  kind: Guesthouse
  lat: 13.7542
  lon: 109.2119
  address: "254 Nguyễn Thị Định, Quy Nhon"
  priceHint: "from ₫150,000 (2026)"
  sourceId: "wikivoyage:wv-vn-612421e451"
  summary: "Double rooms at about the price of a dorm bed, a few minutes on foot from the bus station."
  cover: guesthouse
