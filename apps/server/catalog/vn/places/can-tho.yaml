- id: can-tho-cai-rang-floating-market
  name: "Cai Rang Floating Market"
  localName: "Chợ nổi Cái Răng"
  category: thingsToDo
  kind: Floating market
  lat: 10.00284
  lon: 105.74477
  address: "5 km south-west of Can Tho"
  sourceId: "osm:w1455066447"
  summary: "Wholesale boats trade from about 05:00, each with a sample of its produce on a pole, and have mostly gone by 09:30."
  cover: river-slowboat

- id: can-tho-ninh-kieu-wharf
  name: "Ninh Kieu Wharf"
  localName: "Bến Ninh Kiều"
  category: thingsToDo
  kind: Waterfront
  lat: 10.03314
  lon: 105.78862
  address: "Can Tho"
  sourceId: "wikivoyage:de41fe578a"
  summary: "Stroll here in the evening and agree tomorrow's boat, including its hours and route."
  cover: river-slowboat

- id: can-tho-binh-thuy-ancient-house
  name: "Binh Thuy Ancient House"
  localName: "Nhà cổ Bình Thủy"
  category: attraction
  kind: Historic house
  lat: 10.06715
  lon: 105.74952
  address: "5 km north-west of Can Tho"
  sourceId: "osm:n4375003793"
  summary: "A French-fronted family mansion that appeared in the film The Lover."

- id: can-tho-ong-temple
  name: "Ong Temple"
  localName: "Chùa Ông"
  category: attraction
  kind: Temple
  lat: 10.03413
  lon: 105.78859
  address: "32 Hai Ba Trung Rd, Can Tho"
  sourceId: "wikivoyage:730e0caa7a"
  summary: "A Cantonese temple on the waterfront, its ceiling hung with smouldering incense coils."

- id: can-tho-banh-cong-co-ut
  name: "Banh Cong Co Ut"
  localName: "Bánh Cống Cô Út Nguyễn Trãi"
  category: food
  kind: Street food
  lat: 10.03414
  lon: 105.78161
  address: "38 Đề Thám, Can Tho"
  sourceId: "osm:n6543876652"
  summary: "Bánh cống are deep-fried mung bean and prawn cakes, sold here from early afternoon."

- id: can-tho-ninh-kieu-night-market
  name: "Ninh Kieu Night Market"
  localName: "Khu ăn uống chợ đêm bến Ninh Kiều"
  category: food
  kind: Night market
  lat: 10.03153
  lon: 105.78757
  address: "Can Tho"
  sourceId: "osm:n4547623589"
  summary: "Skewers, grilled rice paper and fruit drinks make a quick dinner before an early alarm."
  cover: night-market

- id: can-tho-mekong-delta-inn-hostel
  name: "Mekong Delta Inn Hostel"
  category: stay
  kind: Hostel
  lat: 10.04856
  lon: 105.77063
  address: "Can Tho"
  sourceId: "osm:n4358233296"
  summary: "About 2 km from the centre, so arrange a lift to the dawn boat the night before."
  cover: hostel-dorm

- id: can-tho-enjoy-mekong-hostel
  name: "Enjoy Mekong Hostel"
  category: stay
  kind: Hostel
  lat: 10.03365
  lon: 105.78598
  address: "1 1/4 Ngô Văn Sở, Can Tho"
  sourceId: "osm:n5442006923"
  summary: "Central enough to walk to the wharf in the dark for the floating market."
  cover: hostel-dorm

- id: can-tho-bike-tours
  name: "Can Tho Bike Tours"
  category: tour
  kind: Bicycle tour
  lat: 10.03713
  lon: 105.78375
  address: "Can Tho"
  sourceId: "osm:n11632589169"
  summary: "Cycling reaches the canal paths and orchards that the market boats pass by."

- id: can-tho-hotel-31
  name: "Hotel 31"
  category: stay
  kind: Hotel
  lat: 10.03021
  lon: 105.78694
  address: "31 Ngô Đức Kế, Can Tho"
  priceHint: "₫150,000 (2017)"
  sourceId: "wikivoyage:wv-vn-d551fbda90"
  summary: "Cheap rooms close to the riverfront, which helps when a floating-market boat leaves before dawn."
