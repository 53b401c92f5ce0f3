- id: sa-pa-muong-hoa-valley
  name: "Muong Hoa Valley"
  localName: "Thung lũng Mường Hoa"
  category: thingsToDo
  kind: Trek
  lat: 22.31449
  lon: 103.87737
  address: "4 km south-east of Sa Pa"
  sourceId: "osm:n11377884269"
  summary: "The main walk from Sa Pa drops through rice terraces to Lao Chai and Ta Van; the clay is very slippery after rain."
  cover: rice-terraces

- id: sa-pa-fansipan
  name: "Fansipan"
  localName: "Phan Si Păng"
  category: thingsToDo
  kind: Mountain
  lat: 22.30333
  lon: 103.775
  address: "8 km south-west of Sa Pa"
  sourceId: "wikivoyage:871e88b7be"
  summary: "Vietnam's highest summit is a cable-car ride or a hard guided climb; check that the top is clear of cloud before you pay."

- id: sa-pa-cat-cat-village
  name: "Cat Cat Village"
  localName: "Cát Cát"
  category: attraction
  kind: Village
  lat: 22.32853
  lon: 103.83468
  address: "Sa Pa"
  sourceId: "osm:n991996791"
  summary: "A ticketed, heavily staged Hmong village below town that suits a spare two hours more than a search for village life."

- id: sa-pa-ham-rong-mountain
  name: "Ham Rong Mountain"
  localName: "Núi Hàm Rồng"
  category: thingsToDo
  kind: Viewpoint
  lat: 22.33335
  lon: 103.84881
  address: "Sa Pa"
  sourceId: "osm:n12785182901"
  summary: "Stone steps climb from the centre through gardens to a view over the town, with no guide needed."

- id: sa-pa-silver-waterfall
  name: "Silver Waterfall"
  localName: "Thác Bạc"
  category: attraction
  kind: Waterfall
  lat: 22.36324
  lon: 103.77683
  address: "7 km north-west of Sa Pa"
  sourceId: "osm:n13043101392"
  summary: "A tall cascade right beside the road to the pass, fullest in summer and seen in 20 minutes."
  cover: jungle-waterfall

- id: sa-pa-love-waterfall
  name: "Love Waterfall"
  localName: "Thác Tình Yêu"
  category: thingsToDo
  kind: Waterfall
  lat: 22.34734
  lon: 103.77243
  address: "7 km west of Sa Pa"
  sourceId: "osm:n2440165325"
  summary: "A forest path follows a stream to this fall, so it makes more of an outing than its roadside neighbour."
  cover: jungle-waterfall

- id: sa-pa-o-quy-ho-pass
  name: "O Quy Ho Pass"
  localName: "Đèo Ô Quy Hồ"
  category: attraction
  kind: Mountain pass
  lat: 22.35174
  lon: 103.76489
  address: "8 km west of Sa Pa"
  sourceId: "osm:n14364181201"
  summary: "The far side of the pass is often sunny when Sa Pa sits in fog; take a warm layer for the ride back."
  cover: mountain-pass

- id: sa-pa-ta-phin-monastery
  name: "Ta Phin Monastery"
  localName: "Tu viện Tả Phìn"
  category: attraction
  kind: Ruin
  lat: 22.37738
  lon: 103.85132
  address: "5 km north of Sa Pa"
  sourceId: "osm:n2024643568"
  summary: "A roofless French monastery on the way to Ta Phin, the Red Dao village known for herbal baths."

- id: sa-pa-museum
  name: "Sa Pa Museum"
  localName: "Bảo Tàng Sapa"
  category: attraction
  kind: Museum
  lat: 22.33554
  lon: 103.8401
  address: "103 Xuân Vien, Sa Pa"
  sourceId: "osm:n3668724311"
  summary: "Half an hour here helps you tell Hmong, Dao and Giay dress apart before you trek."
  cover: museum

- id: sa-pa-stone-church
  name: "Sa Pa Stone Church"
  localName: "Nhà thờ đá Sa Pa"
  category: attraction
  kind: Church
  lat: 22.3353
  lon: 103.84212
  address: "Sa Pa"
  sourceId: "osm:n14369374001"
  summary: "The French-built church on the main square is the landmark to steer by when the mist comes down."

- id: sa-pa-market
  name: "Sa Pa Market"
  localName: "Chợ Sa Pa"
  category: food
  kind: Market
  lat: 22.33899
  lon: 103.85227
  address: "Sa Pa"
  sourceId: "osm:w1419391643"
  summary: "Walk out past the lake for fruit, trail snacks and stalls of warm clothing."

- id: sa-pa-hoa-tam
  name: "Hoa Tam"
  category: food
  kind: Vegetarian
  lat: 22.33406
  lon: 103.84101
  address: "Sa Pa"
  sourceId: "wikivoyage:928be45b70"
  summary: "One of the town's few meat-free kitchens, down a flight of steps near the church."

- id: sa-pa-the-mist-sapa
  name: "The Mist Sapa"
  category: food
  kind: Cafe
  lat: 22.33565
  lon: 103.83822
  address: "11A Phố Thác Bạc, Sa Pa"
  sourceId: "osm:n14229686401"
  summary: "Serves breakfast and coffee from 07:30, in time for a trek's morning start."
  cover: coffee

- id: sa-pa-pho-sach-bac-ha
  name: "Pho Sach Bac Ha"
  localName: "Phở Sạch Bắc Hà"
  category: food
  kind: Noodle shop
  lat: 22.34029
  lon: 103.84073
  address: "685 Đường Điện Biên Phủ, Sa Pa"
  sourceId: "osm:n13276702875"
  summary: "A quick bowl of regional phở on the main road, welcome on a cold morning."
  cover: noodle-bowl

- id: sa-pa-banh-mi-911
  name: "Banh Mi 911"
  category: food
  kind: Banh mi
  lat: 22.33731
  lon: 103.84779
  address: "15b Phố Kim Đồng, Sa Pa"
  sourceId: "osm:n14121779101"
  summary: "Pick up a filled baguette here if your walk does not include lunch."

- id: sa-pa-tree-vegan-food-drink
  name: "Tree Vegan Food & Drink"
  category: food
  kind: Vegetarian
  lat: 22.29948
  lon: 103.89518
  address: "1 Tan Van Giay, Sa Pa"
  sourceId: "osm:n13154793644"
  summary: "A plant-based lunch stop down in Ta Van, at the end of the valley walk."

- id: sa-pa-venus-sapa-hostel
  name: "Venus Sapa Hostel"
  category: stay
  kind: Hostel
  lat: 22.33929
  lon: 103.84398
  address: "04 Quy Don, Sa Pa"
  sourceId: "osm:n5398197222"
  summary: "Within about ten minutes' walk of the square, for the night before or after a trek."
  cover: hostel-dorm

- id: sa-pa-enjoy-sapa-hostel
  name: "Enjoy Sapa Hostel"
  category: stay
  kind: Hostel
  lat: 22.33299
  lon: 103.83992
  address: "044 Phan Xi Pang Str., Sa Pa"
  sourceId: "osm:n2506824901"
  summary: "On the road that descends to Cat Cat, so you can start walking from the door."
  cover: hostel-dorm

- id: sa-pa-go-sapa-hostel
  name: "Go Sapa Hostel"
  category: stay
  kind: Hostel
  lat: 22.33471
  lon: 103.83778
  address: "Sa Pa"
  sourceId: "osm:n4266480589"
  summary: "A town hostel with Wi-Fi; on winter nights, ask about heating or an electric blanket before you take a bed."
  cover: hostel-dorm

- id: sa-pa-mountain-clouds-sapa-hostel
  name: "Mountain Clouds Sapa Hostel"
  category: stay
  kind: Hostel
  lat: 22.33308
  lon: 103.8401
  address: "Sa Pa"
  sourceId: "osm:n5459024630"
  summary: "Close enough to the centre to walk out for dinner; ask whether it will hold your big bag while you trek."
  cover: hostel-dorm

- id: sa-pa-golden-rice-garden
  name: "Golden Rice Garden"
  category: stay
  kind: Guesthouse
  lat: 22.30456
  lon: 103.88411
  address: "Lao Chai road, Sa Pa"
  sourceId: "osm:n5579972021"
  summary: "Sleep down in the valley by Ta Van and wake among the terraces, away from the town's traffic."
  cover: rice-terraces

- id: sa-pa-sapa-sisters
  name: "Sapa Sisters"
  category: tour
  kind: Tour agency
  lat: 22.33441
  lon: 103.84087
  address: "11 Đường Fan Si Pan, Sa Pa"
  sourceId: "osm:n7170660712"
  summary: A tour office on the road to Cat Cat, where you can ask about guides and talk through routes.
  cover: rice-terraces

- id: sa-pa-sapa-ochau
  name: "Sapa O'Chau"
  category: tour
  kind: Tour agency
  lat: 22.33578
  lon: 103.83975
  address: "08 Thac Bac Road, Sa Pa"
  sourceId: "osm:n5297289721"
  summary: Describes its work as sustainable tourism; call in before 18:00 to ask about treks and village stays.
  cover: rice-terraces

- id: sa-pa-little-view-homestay
  name: "Little View Homestay"
  category: stay
  kind: Guesthouse
  lat: 22.33214
  lon: 103.84278
  address: "42 Cầu Mây alley, Sa Pa"
  priceHint: "US$17 (2017)"
  sourceId: "wikivoyage:wv-vn-951315e2ba"
  summary: "A homestay in town rather than in the valley, down an alley off Cau May street."
  cover: guesthouse
