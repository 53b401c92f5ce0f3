- id: ho-chi-minh-city-war-remnants-museum
  name: "War Remnants Museum"
  localName: "Bảo tàng Chứng tích chiến tranh"
  category: attraction
  kind: Museum
  lat: 10.7795
  lon: 106.692
  address: "28 Vo Van Tan St, Ho Chi Minh City"
  sourceId: "wikivoyage:6878754c86"
  summary: "Harrowing photographs of the war and Agent Orange; allow two hours and plan something quiet afterwards."

- id: ho-chi-minh-city-independence-palace
  name: "Independence Palace"
  localName: "Dinh Độc Lập"
  category: attraction
  kind: Palace
  lat: 10.7771
  lon: 106.69551
  address: "135 Nam Ky Khoi Nghia St, Ho Chi Minh City"
  priceHint: "₫40,000"
  sourceId: "wikivoyage:2ae3be18e9"
  summary: "South Vietnam's presidential palace is kept as it was in 1975, down to the map rooms in the basement."

- id: ho-chi-minh-city-central-post-office
  name: "Central Post Office"
  localName: "Bưu điện Trung tâm Sài Gòn"
  category: attraction
  kind: Landmark
  lat: 10.77999
  lon: 106.70001
  address: "2 Công trường Công xã Paris, Ho Chi Minh City"
  sourceId: "osm:w39514793"
  summary: "A vaulted French-era hall that still sells stamps, so bring your postcards."

- id: ho-chi-minh-city-jade-emperor-pagoda
  name: "Jade Emperor Pagoda"
  localName: "Chùa Ngọc Hoàng"
  category: attraction
  kind: Pagoda
  lat: 10.79171
  lon: 106.69786
  address: "73 Mai Thi Luu St, Ho Chi Minh City"
  sourceId: "wikivoyage:a9c0bcb0df"
  summary: "A smoky, crowded Taoist temple full of fierce statues and carved scenes of hell."

- id: ho-chi-minh-city-thien-hau-temple
  name: "Thien Hau Temple"
  localName: "Chùa Bà Thiên Hậu"
  category: attraction
  kind: Temple
  lat: 10.75418
  lon: 106.66468
  address: "710 Nguyen Trai St, Cholon, Ho Chi Minh City"
  sourceId: "wikivoyage:6bc39df09e"
  summary: "Look up for the ceramic figures along the roof of Chinatown's best-known temple."

- id: ho-chi-minh-city-museum-of-fine-arts
  name: "Museum of Fine Arts"
  localName: "Bảo tàng Mỹ thuật Thành phố Hồ Chí Minh"
  category: attraction
  kind: Museum
  lat: 10.76944
  lon: 106.7
  address: "97A Phó Đức Chính, Ho Chi Minh City"
  sourceId: "wikivoyage:71d893e607"
  summary: "Lacquer and wartime sketches in a tiled merchant's mansion, a short walk from the hostels."
  cover: museum

- id: ho-chi-minh-city-cu-chi-tunnels
  name: "Cu Chi Tunnels"
  localName: "Địa Đạo Bến Đình Củ Chi"
  category: thingsToDo
  kind: Tunnels
  lat: 11.06304
  lon: 106.52912
  address: "741 Tỉnh lộ 15, Củ Chi"
  sourceId: "osm:n1388480068"
  summary: "Ben Dinh is the section most half-day tours visit; the crawl is optional and has early exits."

- id: ho-chi-minh-city-ben-thanh-market
  name: "Ben Thanh Market"
  localName: "Chợ Bến Thành"
  category: thingsToDo
  kind: Market
  lat: 10.77257
  lon: 106.69802
  address: "Công trường Quách Thị Trang, Ho Chi Minh City"
  sourceId: "osm:w39514795"
  summary: "Good for a look and a snack, but opening prices for souvenirs are steep, so bargain or walk on."

- id: ho-chi-minh-city-binh-tay-market
  name: "Binh Tay Market"
  localName: "Chợ Bình Tây"
  category: thingsToDo
  kind: Market
  lat: 10.74933
  lon: 106.65105
  address: "57A Đường Tháp Mười, Ho Chi Minh City"
  sourceId: "osm:r2552505"
  summary: "Chinatown's wholesale market has a courtyard, a clock tower and far less sales pressure than Ben Thanh."

- id: ho-chi-minh-city-nguyen-hue-walking-street
  name: "Nguyen Hue Walking Street"
  category: thingsToDo
  kind: Walk
  lat: 10.7738
  lon: 106.7037
  address: "Ho Chi Minh City"
  priceHint: "Free"
  sourceId: "wikivoyage:d1a6837470"
  summary: "A broad promenade from City Hall to the river that fills with families and buskers after dark."
  cover: city-skyline

- id: ho-chi-minh-city-book-street
  name: "Book Street"
  localName: "Đường Sách"
  category: thingsToDo
  kind: Street
  lat: 10.78057
  lon: 106.69969
  address: "Ho Chi Minh City"
  sourceId: "osm:n11708010270"
  summary: "A shaded, traffic-free lane beside the post office, where you can find a paperback for the next bus."

- id: ho-chi-minh-city-museum-of-vietnamese-history
  name: "Museum of Vietnamese History"
  localName: "Bảo tàng Lịch sử Thành phố Hồ Chí Minh"
  category: attraction
  kind: Museum
  lat: 10.7875
  lon: 106.7051
  address: "2 Nguyễn Bỉnh Khiêm, Bến Nghé, Quận 1, Ho Chi Minh City"
  sourceId: "wikivoyage:2084726087"
  summary: "Cham and Mekong Delta sculpture that fills in the centuries before the wars."
  cover: museum

- id: ho-chi-minh-city-notre-dame-cathedral
  name: "Notre Dame Cathedral"
  localName: "Nhà thờ Đức Bà Sài Gòn"
  category: attraction
  kind: Cathedral
  lat: 10.77977
  lon: 106.69904
  address: "Han Thuyen St, Ho Chi Minh City"
  sourceId: "wikivoyage:ec5d3d1598"
  summary: "The red-brick landmark opposite the post office has been under long restoration, so expect scaffolding."

- id: ho-chi-minh-city-pho-quynh
  name: "Pho Quynh"
  category: food
  kind: Noodle shop
  lat: 10.76743
  lon: 106.6906
  address: "323 Pham Ngu Lao St, District 1, Ho Chi Minh City"
  sourceId: "wikivoyage:e6c80f70e5"
  summary: "Phở and beef stew at any hour on the backpacker street, with air conditioning upstairs."
  cover: noodle-bowl

- id: ho-chi-minh-city-banh-mi-huynh-hoa
  name: "Banh Mi Huynh Hoa"
  localName: "Bánh Mì Huỳnh Hoa"
  category: food
  kind: Banh mi
  lat: 10.77139
  lon: 106.69272
  address: "26 Đường Lê Thị Riêng, Ho Chi Minh City"
  sourceId: "osm:n4216588690"
  summary: A bánh mì shop across the park from the backpacker streets, for lunch on the way to the museums.

- id: ho-chi-minh-city-bun-thit-nuong-kieu-bao
  name: "Bun Thit Nuong Kieu Bao"
  localName: "Bún thịt nướng Kiều Bảo"
  category: food
  kind: Noodle shop
  lat: 10.76513
  lon: 106.69481
  address: "139 Đường Đề Thám, Ho Chi Minh City"
  sourceId: "osm:n5338832321"
  summary: "Grilled pork on cool noodles and herbs, the right lunch when it is too hot for soup."
  cover: noodle-bowl

- id: ho-chi-minh-city-com-tam-de-tham
  name: "Com Tam De Tham"
  localName: "Cơm tấm Đề Thám"
  category: food
  kind: Rice shop
  lat: 10.76842
  lon: 106.69327
  address: "Hẻm 269 Đề Thám, Ho Chi Minh City"
  sourceId: "osm:n12426253410"
  summary: "Broken rice, the city's everyday plate, served down an alley until about 03:00."
  cover: rice-plate

- id: ho-chi-minh-city-oc-oanh
  name: "Oc Oanh"
  localName: "Ốc Oanh 1"
  category: food
  kind: Seafood
  lat: 10.76142
  lon: 106.70283
  address: "534 Đường Vĩnh Khánh, Ho Chi Minh City"
  sourceId: "osm:n5565425321"
  summary: "Order snails and shellfish by the small plate on District 4's evening eating street."

- id: ho-chi-minh-city-ngoc-tho
  name: "Ngoc Tho"
  localName: "Nhà Hàng Chay Ngọc Thọ"
  category: food
  kind: Vegetarian
  lat: 10.76851
  lon: 106.69433
  address: "175/9 Phạm Ngũ Lão, Ho Chi Minh City"
  sourceId: "wikivoyage:9bc777863b"
  summary: "A sit-down vegetarian restaurant within a few minutes of the hostels."

- id: ho-chi-minh-city-banh-mi-37
  name: "Banh Mi 37"
  localName: "Bánh Mì 37"
  category: food
  kind: Banh mi
  lat: 10.77073
  lon: 106.69251
  address: "185 6-8, Phường Phạm Ngũ Lão, Ho Chi Minh City"
  sourceId: "wikivoyage:b9f23d45fe"
  summary: "A local favourite that departs from the usual cold-cut sandwich; be ready to queue."

- id: ho-chi-minh-city-base-backpacker
  name: "Base Backpacker"
  category: stay
  kind: Hostel
  lat: 10.76503
  lon: 106.69488
  address: "129 Đề Thám, Ho Chi Minh City"
  sourceId: "osm:n12347802901"
  summary: "On De Tham, a little south of Bui Vien: near the bars without sleeping above them."
  cover: hostel-dorm

- id: ho-chi-minh-city-saigon-chill-hostel
  name: "Saigon Chill Hostel"
  category: stay
  kind: Hostel
  lat: 10.76817
  lon: 106.69475
  address: "Hẻm 12 Bùi Viện, Ho Chi Minh City"
  sourceId: "osm:n12424554203"
  summary: "In an alley off Bui Vien and listed as open all night, for those who came for the party."
  cover: hostel-dorm

- id: ho-chi-minh-city-phan-anh-backpackers-hostel
  name: "Phan Anh Backpackers Hostel"
  category: stay
  kind: Hostel
  lat: 10.76677
  lon: 106.68944
  address: "Hẻm 373 Phạm Ngũ Lão, Ho Chi Minh City"
  sourceId: "osm:n6052692798"
  summary: "Down a lane at the western end of Pham Ngu Lao, the street where many Cambodia buses load."
  cover: hostel-dorm

- id: ho-chi-minh-city-9-hostel-suites
  name: "9 Hostel & Suites"
  category: stay
  kind: Hostel
  lat: 10.77006
  lon: 106.69369
  address: "90D Le Lai, Ho Chi Minh City"
  sourceId: "osm:n11430487156"
  summary: "Across the park from the bar streets, and a short walk from Ben Thanh Market."
  cover: hostel-dorm

- id: ho-chi-minh-city-tnk-travel
  name: "TNK Travel"
  category: tour
  kind: Tour agency
  lat: 10.76706
  lon: 106.69307
  address: "90 Bùi Viện, Ho Chi Minh City"
  sourceId: "osm:n14291917377"
  summary: "A Bui Vien office for comparing Cu Chi and Mekong trips; ask whether entry tickets are included."

- id: ho-chi-minh-city-les-rives
  name: "Les Rives"
  category: tour
  kind: Boat tour
  lat: 10.77144
  lon: 106.704
  address: "45D Hồ Tùng Mậu, Ho Chi Minh City"
  sourceId: "osm:n11072645371"
  summary: "Runs its tours on the Saigon River, an alternative to spending the morning in road traffic."
  cover: river-slowboat

- id: ho-chi-minh-city-pp-backpackers
  name: "PP Backpackers"
  category: stay
  kind: Hostel
  lat: 10.76705
  lon: 106.69084
  address: "283/41 Phạm Ngũ Lão, Ho Chi Minh City"
  priceHint: "dorms US$6 (undated)"
  sourceId: "wikivoyage:wv-vn-f51ae40e76"
  summary: "Dorm beds down an alley off Pham Ngu Lao, in the backpacker quarter."
  cover: hostel-dorm
