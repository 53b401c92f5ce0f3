- id: hoi-an-japanese-covered-bridge
  name: "Japanese Covered Bridge"
  localName: "Chùa Cầu"
  category: attraction
  kind: Bridge
  lat: 15.87713
  lon: 108.32605
  address: "Hoi An"
  sourceId: "wikivoyage:9d1218d034"
  summary: "The town's emblem has a small shrine built into its side, and is crowd-free only at breakfast time."
  cover: lantern-town

- id: hoi-an-tan-ky-house
  name: "Tan Ky House"
  localName: "Nhà cổ Tấn Ký"
  category: attraction
  kind: Historic house
  lat: 15.87646
  lon: 108.32776
  address: "101 Nguyen Thai Hoc St, Hoi An"
  sourceId: "wikivoyage:a3ba7c2f33"
  summary: "A merchant's home where flood heights are marked on the wall; it uses one coupon of the Old Town ticket."

- id: hoi-an-fujian-assembly-hall
  name: "Fujian Assembly Hall"
  localName: "Hội quán Phúc Kiến"
  category: attraction
  kind: Assembly hall
  lat: 15.87806
  lon: 108.33095
  address: "46 Tran Phu St, Hoi An"
  sourceId: "wikivoyage:e0d5b73391"
  summary: "The most ornate of the Chinese halls, hung with incense coils for the sea goddess Thien Hau."

- id: hoi-an-precious-heritage-museum
  name: "Precious Heritage Museum"
  category: attraction
  kind: Museum
  lat: 15.87718
  lon: 108.33424
  address: "26 Phan Bội Châu, Hoi An"
  sourceId: "osm:n12344125229"
  summary: "Portraits and costumes of Vietnam's ethnic groups, open until 20:00."
  cover: museum

- id: hoi-an-my-son-sanctuary
  name: "My Son Sanctuary"
  localName: "Thánh địa Mỹ Sơn"
  category: attraction
  kind: Ruins
  lat: 15.7648
  lon: 108.124
  address: "25 km south-west of Hoi An"
  sourceId: "wikivoyage:6f1fe73d11"
  summary: "Brick Cham temples in a jungle valley about an hour inland; take the earliest trip, before the heat."

- id: hoi-an-an-bang-beach
  name: "An Bang Beach"
  localName: "Bãi biển An Bàng"
  category: thingsToDo
  kind: Beach
  lat: 15.9137
  lon: 108.34074
  address: "4 km north of Hoi An"
  sourceId: "wikivoyage:fe4be53b6f"
  summary: "A 20-minute cycle through paddies from town, with calm water from spring to late summer."
  cover: island-beach

- id: hoi-an-cam-thanh-basket-boats
  name: "Cam Thanh Basket Boats"
  category: thingsToDo
  kind: Boat trip
  lat: 15.87648
  lon: 108.37363
  address: "Cẩm Thanh, Hoi An"
  sourceId: "osm:n13797708575"
  summary: "Round bamboo boats spin through the water palms; expect loud music unless you ask for a quiet channel."

- id: hoi-an-night-market
  name: "Hoi An Night Market"
  localName: "Chợ Đêm"
  category: thingsToDo
  kind: Night market
  lat: 15.87578
  lon: 108.32593
  address: "Nguyễn Hoàng, Hoi An"
  sourceId: "osm:n6099308589"
  summary: "Lantern stalls and snacks across the footbridge from 18:00; sellers may charge for posed photographs."
  cover: lantern-town

- id: hoi-an-quan-cong-temple
  name: "Quan Cong Temple"
  category: attraction
  kind: Temple
  lat: 15.87753
  lon: 108.33106
  address: "24 Tran Phu St, Hoi An"
  sourceId: "wikivoyage:902ff0145c"
  summary: "A red-and-gold shrine to a Chinese general, opposite the market and quick to see."

- id: hoi-an-museum-of-trade-ceramics
  name: "Museum of Trade Ceramics"
  category: attraction
  kind: Museum
  lat: 15.87735
  lon: 108.32944
  address: "80 Tran Phu St, Hoi An"
  sourceId: "wikivoyage:56533d8867"
  summary: "Come as much for the timber house and its upstairs balcony as for the shipwreck pottery."
  cover: museum

- id: hoi-an-central-market
  name: "Hoi An Central Market"
  localName: "Chợ Hội An"
  category: food
  kind: Market
  lat: 15.87679
  lon: 108.33137
  address: "Hoi An"
  sourceId: "osm:w35952504"
  summary: "The food hall lets you try cao lầu and mì Quảng side by side at simple counters."

- id: hoi-an-banh-mi-phuong
  name: "Banh Mi Phuong"
  category: food
  kind: Banh mi
  lat: 15.87848
  lon: 108.33201
  address: "2B Phan Châu Trinh, Hoi An"
  sourceId: "osm:n4279536690"
  summary: A sandwich shop with vegetarian fillings, open from 06:30 for an early start in the old town.

- id: hoi-an-madam-khanh
  name: "Madam Khanh"
  category: food
  kind: Banh mi
  lat: 15.8806
  lon: 108.32795
  address: "115 Trần Cao Vân, Hoi An"
  priceHint: "₫25,000–30,000"
  sourceId: "wikivoyage:03bfa3844d"
  summary: "The self-styled Banh Mi Queen is known for her pâté and chilli sauce, and makes a vegetarian version."

- id: hoi-an-cao-lau-khong-gian-xanh
  name: "Cao Lau Khong Gian Xanh"
  localName: "Cao lầu Không Gian Xanh"
  category: food
  kind: Noodle shop
  lat: 15.87728
  lon: 108.32678
  address: "687 Hai Bà Trưng, Hoi An"
  priceHint: "₫40,000"
  sourceId: "wikivoyage:512785b745"
  summary: "Chewy cao lầu noodles, wontons and chicken rice on one menu, in modest portions."
  cover: noodle-bowl

- id: hoi-an-white-rose
  name: "White Rose"
  category: food
  kind: Dumplings
  lat: 15.88297
  lon: 108.32496
  address: "533 Hai Ba Trung, Hoi An"
  sourceId: "wikivoyage:c47e4e6b7c"
  summary: "This workshop folds most of the town's shrimp dumplings; go by lunchtime."

- id: hoi-an-le-hoi-banh-mi-chay
  name: "Le Hoi Banh Mi Chay"
  localName: "Lê Hội Bánh Mí Chay"
  category: food
  kind: Vegetarian
  lat: 15.87862
  lon: 108.33128
  address: "62 Đường Nguyễn Huệ, Hoi An"
  sourceId: "osm:n7118673485"
  summary: "Meat-free bánh mì from early morning, with no need to negotiate over the pâté."

- id: hoi-an-tribee-hostel
  name: "Tribee Hostel"
  category: stay
  kind: Hostel
  lat: 15.8815
  lon: 108.32511
  address: "58 Bà Triệu, Hoi An"
  sourceId: "osm:n4196943089"
  summary: "On Ba Trieu, a street of hostels about ten minutes' walk north of the old town."
  cover: hostel-dorm

- id: hoi-an-harmony-old-town-hostel-pool-bar
  name: "Harmony Old Town Hostel & Pool Bar"
  category: stay
  kind: Hostel
  lat: 15.88115
  lon: 108.32622
  address: "107 Bà Triệu, Hoi An"
  sourceId: "osm:n13622701901"
  summary: "The pool is the draw in the middle of the day, when the old streets are too hot to enjoy."
  cover: hostel-dorm

- id: hoi-an-sang-experience-hostel
  name: "Sang Experience Hostel"
  category: stay
  kind: Hostel
  lat: 15.88077
  lon: 108.32867
  address: "Hoi An"
  sourceId: "osm:n13893157701"
  summary: "Close enough to the old town to see it at sunrise and go back to bed."
  cover: hostel-dorm

- id: hoi-an-hoang-trinh-hotel
  name: "Hoang Trinh Hotel"
  category: stay
  kind: Hotel
  lat: 15.87975
  lon: 108.32362
  address: "45 Le Quy Don St, Hoi An"
  priceHint: "₫500,000"
  sourceId: "wikivoyage:wv-vn-448e6def4a"
  summary: "Air-conditioned en-suite rooms at the edge of the old town, with bicycle hire next door."
  cover: guesthouse

- id: hoi-an-melody-boutique-villa
  name: "Melody Boutique Villa"
  category: stay
  kind: Hostel
  lat: 15.89505
  lon: 108.31773
  address: "Hoi An"
  priceHint: "from ₫90,000"
  sourceId: "wikivoyage:wv-vn-6bda0cd2bd"
  summary: "Four-bed dorms, a pool and free bicycles make up for being 2 km out."
  cover: hostel-dorm

- id: hoi-an-red-bridge-cooking-school
  name: "Red Bridge Cooking School"
  category: tour
  kind: Cooking class
  lat: 15.87405
  lon: 108.35818
  address: "Thon 4, Cam Thanh, Hoi An"
  sourceId: "wikivoyage:bac06ce66e"
  summary: "Classes start with a morning market visit and move to a garden beside the Thu Bon River."
  cover: rice-plate

- id: hoi-an-gioan-cooking-class
  name: "Gioan Cooking Class"
  category: tour
  kind: Cooking class
  lat: 15.88378
  lon: 108.33143
  address: "Lý Thường Kiệt, Hoi An"
  sourceId: "osm:n4394718612"
  summary: "A cookery school in town, and a good use of a rainy half-day; mention any diet when you book."
  cover: noodle-bowl
