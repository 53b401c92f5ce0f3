- id: hanoi-hoan-kiem-lake
  name: "Hoan Kiem Lake"
  localName: "Hồ Hoàn Kiếm"
  category: thingsToDo
  kind: Lake walk
  lat: 21.02889
  lon: 105.8525
  address: "Hanoi"
  priceHint: "Free"
  sourceId: "wikivoyage:81234f4585"
  summary: "Circle it at dawn with the tai chi groups, or at the weekend when the surrounding roads close to traffic."
  cover: old-quarter

- id: hanoi-temple-of-literature
  name: "Temple of Literature"
  localName: "Văn Miếu – Quốc Tử Giám"
  category: attraction
  kind: Temple
  lat: 21.0291
  lon: 105.8361
  address: "Quốc Tử Giám St, Hanoi"
  sourceId: "wikivoyage:8adcab2750"
  summary: "Five walled courtyards of Vietnam's first university, where graduates' names stand on stone turtles; arrive at opening to beat the groups."

- id: hanoi-hoa-lo-prison
  name: "Hoa Lo Prison"
  localName: "Nhà tù Hỏa Lò"
  category: attraction
  kind: Museum
  lat: 21.02528
  lon: 105.84639
  address: "1 Hỏa Lò, Hoan Kiem, Hanoi"
  sourceId: "wikivoyage:8fb18077c4"
  summary: "The French colonial jail later known to American pilots as the Hanoi Hilton; allow 90 minutes with the audio guide."

- id: hanoi-ho-chi-minh-mausoleum
  name: "Ho Chi Minh Mausoleum"
  localName: "Lăng Chủ tịch Hồ Chí Minh"
  category: attraction
  kind: Mausoleum
  lat: 21.03667
  lon: 105.83472
  address: "Hanoi"
  priceHint: "Free"
  sourceId: "wikivoyage:a7b4dcf9bd"
  summary: "Viewings are on some mornings only, in a silent moving queue, with shoulders and knees covered."

- id: hanoi-thang-long-citadel
  name: "Thang Long Citadel"
  localName: "Hoàng thành Thăng Long"
  category: attraction
  kind: Citadel
  lat: 21.03741
  lon: 105.84043
  address: "Hanoi"
  sourceId: "wikivoyage:d64e3f9e71"
  summary: "A World Heritage site that layers a thousand years of palace foundations with a wartime command bunker."

- id: hanoi-vietnamese-womens-museum
  name: "Vietnamese Women's Museum"
  localName: "Bảo tàng Phụ nữ Việt Nam"
  category: attraction
  kind: Museum
  lat: 21.02346
  lon: 105.85162
  address: "36 Ly Thuong Kiet St, Hoan Kiem District, Hanoi"
  priceHint: "₫40,000"
  sourceId: "wikivoyage:2828471779"
  summary: "Street vendors, soldiers and marriage customs explained in clear English: a good choice for a wet afternoon."
  cover: museum

- id: hanoi-museum-of-ethnology
  name: "Museum of Ethnology"
  localName: "Bảo tàng Dân tộc học Việt Nam"
  category: attraction
  kind: Museum
  lat: 21.0406
  lon: 105.799
  address: "Nguyen Van Huyen St, Cau Giay District, Hanoi"
  sourceId: "wikivoyage:05b51d9a79"
  summary: "Visit before Sa Pa or Ha Giang to learn whose villages you will pass through, and leave time for the full-size houses in the garden."
  cover: museum

- id: hanoi-st-josephs-cathedral
  name: "St Joseph's Cathedral"
  localName: "Nhà thờ Lớn Hà Nội"
  category: attraction
  kind: Cathedral
  lat: 21.0286
  lon: 105.849
  address: "Nha Tho, Hoàn Kiếm District, Hanoi"
  sourceId: "wikivoyage:6ee2f900fb"
  summary: "The neo-Gothic front is an easy meeting point, faced by low stools where students drink iced lemon tea."

- id: hanoi-ngoc-son-temple
  name: "Ngoc Son Temple"
  localName: "Đền Ngọc Sơn"
  category: attraction
  kind: Temple
  lat: 21.0307
  lon: 105.85239
  address: "Hanoi"
  sourceId: "wikivoyage:5cd525d5e7"
  summary: "Cross the red bridge on Hoan Kiem Lake to see the preserved giant turtles behind the city's sword legend."
  cover: old-quarter

- id: hanoi-tran-quoc-pagoda
  name: "Tran Quoc Pagoda"
  localName: "Chùa Trấn Quốc"
  category: attraction
  kind: Pagoda
  lat: 21.0479
  lon: 105.837
  address: "46 Đ. Thanh Niên, Trúc Bạch, Tây Hồ, Hanoi"
  sourceId: "wikivoyage:68b6faf76c"
  summary: "Hanoi's oldest pagoda sits on an islet in West Lake, and its brick tower looks best in late afternoon light."

- id: hanoi-train-street
  name: "Train Street"
  localName: "Phố đường tàu"
  category: thingsToDo
  kind: Street
  lat: 21.02948
  lon: 105.84315
  address: "5 Trần Phú, Hàng Bông, Hoàn Kiếm, Hanoi"
  sourceId: "wikivoyage:a11286946d"
  summary: "Trains pass within touching distance of the houses; police close access at times, so respect the barriers and stay off the rails."

- id: hanoi-thang-long-water-puppet-theatre
  name: "Thang Long Water Puppet Theatre"
  localName: "Nhà hát Múa rối nước Thăng Long"
  category: thingsToDo
  kind: Theatre
  lat: 21.03176
  lon: 105.85367
  address: "57B Phố Đinh Tiên Hoàng, Hanoi"
  sourceId: "osm:w1190941789"
  summary: "Folk tales played out on a pool to live music need no Vietnamese; buy tickets earlier in the day for an evening show."

- id: hanoi-dong-xuan-market
  name: "Dong Xuan Market"
  localName: "Chợ Đồng Xuân"
  category: thingsToDo
  kind: Market
  lat: 21.03824
  lon: 105.84967
  address: "Hanoi"
  sourceId: "osm:w1212230635"
  summary: "The Old Quarter's big covered market is the place to replace flip-flops or buy a rain poncho before the mountains."

- id: hanoi-bia-hoi-corner
  name: "Bia Hoi Corner"
  category: thingsToDo
  kind: Nightlife
  lat: 21.03614
  lon: 105.85283
  address: "Tạ Hiện, Old Quarter, Hanoi"
  sourceId: "osm:n5523872521"
  summary: "Plastic stools spill across the junction after dark; ask for bia hơi, the day's light draught, or you will be brought a dearer bottle."
  cover: night-market

- id: hanoi-fine-arts-museum
  name: "Fine Arts Museum"
  localName: "Bảo tàng Mỹ thuật Việt Nam"
  category: attraction
  kind: Museum
  lat: 21.0306
  lon: 105.837
  address: "66 Nguyen Thai Hoc St, Hanoi"
  priceHint: "₫40,000"
  sourceId: "wikivoyage:37a7aa9507"
  summary: "Buddhist statues and revolutionary painting in a colonial building across the road from the Temple of Literature."
  cover: museum

- id: hanoi-one-pillar-pagoda
  name: "One Pillar Pagoda"
  localName: "Chùa Một Cột"
  category: attraction
  kind: Pagoda
  lat: 21.03574
  lon: 105.83343
  address: "Hanoi"
  sourceId: "wikivoyage:3ab9ccb675"
  summary: "A tiny shrine rising from a pond like a lotus, which adds ten minutes to a mausoleum visit."

- id: hanoi-vietclimb
  name: "VietClimb"
  category: thingsToDo
  kind: Climbing gym
  lat: 21.05495
  lon: 105.8399
  address: "2/76 An Duong, Hanoi"
  priceHint: "₫220,000"
  sourceId: "wikivoyage:9c6dc44381"
  summary: "An indoor climbing session is a way to meet partners before heading to Cat Ba's crags."

- id: hanoi-pho-10-ly-quoc-su
  name: "Pho 10 Ly Quoc Su"
  category: food
  kind: Noodle shop
  lat: 21.03053
  lon: 105.84882
  address: "10 P. Lý Quốc Sư, Hanoi"
  sourceId: "wikivoyage:e903f27354"
  summary: "Beef phở in several cuts and nothing for vegetarians; add fried dough sticks to dip in the broth."
  cover: noodle-bowl

- id: hanoi-bun-cha-74-hang-quat
  name: "Bun Cha 74 Hang Quat"
  localName: "Bún Chả"
  category: food
  kind: Noodle shop
  lat: 21.03246
  lon: 105.84897
  address: "74 Phố Hàng Quạt, Hanoi"
  sourceId: "osm:n7025965385"
  summary: "Grilled pork with rice noodles and herbs, served only over lunch, from about 10:30 to 14:00."
  cover: noodle-bowl

- id: hanoi-bun-cha-huong-lien
  name: "Bun Cha Huong Lien"
  localName: "Bún Chả Hương Liên"
  category: food
  kind: Noodle shop
  lat: 21.01805
  lon: 105.85388
  address: "24 Phố Lê Văn Hưu, Hanoi"
  sourceId: "osm:n4272727197"
  summary: A shop for bún chả, grilled pork with noodles and herbs, a walk south of the Old Quarter.
  cover: noodle-bowl

- id: hanoi-banh-mi-25
  name: "Banh Mi 25"
  localName: "Bánh Mì 25"
  category: food
  kind: Banh mi
  lat: 21.03608
  lon: 105.84869
  address: "25 Hàng Cá, Hanoi"
  sourceId: "osm:n3514125539"
  summary: "A sandwich counter that opens at 07:00, early enough to pick up lunch before a morning bus."

- id: hanoi-banh-cuon-thanh-van
  name: "Banh Cuon Thanh Van"
  localName: "Bánh Cuốn Gia Truyền Thanh Vân"
  category: food
  kind: Street food
  lat: 21.03605
  lon: 105.84717
  address: "14 Hàng Gà, Hanoi"
  sourceId: "osm:n4504646891"
  summary: "Come in the morning for bánh cuốn, sheets of steamed rice batter rolled round pork and mushroom."

- id: hanoi-cha-ca-thang-long
  name: "Cha Ca Thang Long"
  localName: "Chả Cá Thăng Long"
  category: food
  kind: Restaurant
  lat: 21.03297
  lon: 105.84612
  address: "6B Đường Thành, Hanoi"
  sourceId: "osm:n11491405059"
  summary: "Specialises in chả cá, turmeric fish fried with dill and spring onion, which is best shared."

- id: hanoi-cafe-giang
  name: "Cafe Giang"
  localName: "Cà Phê Giảng"
  category: food
  kind: Cafe
  lat: 21.03361
  lon: 105.85462
  address: "39 Phố Nguyễn Hữu Huân, Hanoi"
  sourceId: "osm:n4311854914"
  summary: An Old Quarter address for egg coffee, a strong shot under a thick cap of whipped yolk and sugar.
  cover: coffee

- id: hanoi-com-chay-nang-tam
  name: "Com Chay Nang Tam"
  category: food
  kind: Vegetarian
  lat: 21.02212
  lon: 105.84717
  address: "79A Pho Tran Hung Dao, Hanoi"
  sourceId: "wikivoyage:d7387f0566"
  summary: "A long meat-free menu, mock meats included, for when you tire of asking what is in the broth."

- id: hanoi-tam-vi
  name: "Tam Vi"
  localName: "Tầm Vị"
  category: food
  kind: Restaurant
  lat: 21.02946
  lon: 105.8396
  address: "4B Yên Thế St, Ba Đình, Hanoi"
  priceHint: "₫200,000–300,000"
  sourceId: "wikivoyage:ae5c17af08"
  summary: "Northern home cooking in an old villa: a manageable splurge for a group's last night."

- id: hanoi-old-quarter-view-hanoi-hostel
  name: "Old Quarter View Hanoi Hostel"
  category: stay
  kind: Hostel
  lat: 21.03464
  lon: 105.85095
  address: "3 Ngõ Nội Miếu, Hanoi"
  sourceId: "osm:n4481098089"
  summary: "On a small lane in the middle of the Old Quarter, a few minutes' walk from both the beer corner and the lake."
  cover: hostel-dorm

- id: hanoi-backpackers-hostel-downtown
  name: "Hanoi Backpackers Hostel Downtown"
  category: stay
  kind: Hostel
  lat: 21.03607
  lon: 105.85321
  address: "9 Mã Mây, Hanoi"
  sourceId: "osm:n4279278593"
  summary: "Ma May is a street of bars and tour desks, so choose this one for company and bring earplugs."
  cover: hostel-dorm

- id: hanoi-az-hanoi-hostel
  name: "AZ Hanoi Hostel"
  category: stay
  kind: Hostel
  lat: 21.03367
  lon: 105.84731
  address: "27 Bát Đàn, Hanoi"
  sourceId: "osm:n6229701186"
  summary: "On the western side of the Old Quarter and listed as open all night, which helps when a sleeper bus arrives at dawn."
  cover: hostel-dorm

- id: hanoi-feliz-hostel
  name: "Feliz Hostel"
  category: stay
  kind: Hostel
  lat: 21.03383
  lon: 105.85271
  address: "50 Phố Hàng Bạc, Hanoi"
  sourceId: "osm:n10299976921"
  summary: "On the silversmiths' street, a couple of blocks north of the lake and the water puppets."
  cover: hostel-dorm

- id: hanoi-the-one-hostel
  name: "The One Hostel"
  category: stay
  kind: Hostel
  lat: 21.03667
  lon: 105.84742
  address: "70 Phố Hàng Mã, Hanoi"
  sourceId: "osm:n11049145305"
  summary: "At the Dong Xuan Market end of the quarter, on a street of paper lantern and decoration shops."
  cover: hostel-dorm

- id: hanoi-street-food-tour
  name: "Hanoi Street Food Tour"
  category: tour
  kind: Food tour
  lat: 21.034
  lon: 105.85213
  address: "74 Hàng Bạc, Hanoi"
  sourceId: "osm:n4697048190"
  summary: "A guided eating walk is most useful on your first evening, before you know what the signs mean."

- id: hanoi-mr-linhs-adventures
  name: "Mr Linh's Adventures"
  category: tour
  kind: Tour agency
  lat: 21.03392
  lon: 105.85349
  address: "83 Ma May Street, Hanoi"
  sourceId: "osm:n6602127504"
  summary: A walk-in office on Ma May, open until 21:00, so you can compare trips after dinner.

- id: hanoi-friends-travel-vietnam
  name: "Friends Travel Vietnam"
  category: tour
  kind: Tour agency
  lat: 21.03583
  lon: 105.85139
  address: "62 Hàng Buồm, Hanoi"
  sourceId: "osm:n4748673724"
  summary: "An Old Quarter desk where you can get a second quote before accepting your hostel's price for a trip."

- id: hanoi-rose-kitchen
  name: "Rose Kitchen"
  category: tour
  kind: Cooking class
  lat: 21.0378
  lon: 105.82323
  address: "Hanoi"
  sourceId: "osm:n13415760108"
  summary: "Cooking classes about 3 km from the Old Quarter, so ask whether pickup is included."
  cover: noodle-bowl

- id: hanoi-especen-hotel
  name: "Especen Hotel"
  category: stay
  kind: Hotel
  lat: 21.02909
  lon: 105.84851
  address: "28 Thọ Xương, Hoàn Kiếm, Hanoi"
  priceHint: "from ₫300,000 (2018)"
  sourceId: "wikivoyage:wv-vn-52b0ae4850"
  summary: "Budget doubles in the lanes beside St Joseph's Cathedral, for two people who would rather not take dorm beds."
