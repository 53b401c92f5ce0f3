- id: da-nang-hai-van-pass
  name: "Hai Van Pass"
  localName: "Đèo Hải Vân"
  category: thingsToDo
  kind: Mountain pass
  lat: 16.18729
  lon: 108.1307
  address: "17 km north-west of Da Nang"
  sourceId: "wikivoyage:a6765afdaf"
  summary: "The old coast road climbs to a fortified gate between Da Nang and Hue; buses miss it by using the tunnel."
  cover: mountain-pass

- id: da-nang-my-khe-beach
  name: "My Khe Beach"
  localName: "Bãi biển Mỹ Khê"
  category: thingsToDo
  kind: Beach
  lat: 16.07035
  lon: 108.24623
  address: "Hoang Sa Rd, Da Nang"
  priceHint: "Free"
  sourceId: "wikivoyage:0c14fcc02a"
  summary: "Locals swim at sunrise and after 16:00; stay between the flags, as rip currents are common in winter."

- id: da-nang-marble-mountains
  name: "Marble Mountains"
  localName: "Ngũ Hành Sơn"
  category: attraction
  kind: Cave temples
  lat: 16.00333
  lon: 108.2637
  address: "8 km south-east of Da Nang"
  sourceId: "wikivoyage:c44f8a99cd"
  summary: "Shrines fill sunlit caves in a limestone hill beside the road to Hoi An; the polished steps are slippery."

- id: da-nang-dragon-bridge
  name: "Dragon Bridge"
  localName: "Cầu Rồng"
  category: attraction
  kind: Bridge
  lat: 16.06111
  lon: 108.22667
  address: "Da Nang"
  priceHint: "Free"
  sourceId: "wikivoyage:52d1b79963"
  summary: "The dragon breathes fire and then water on weekend nights, so stand upwind."

- id: da-nang-museum-of-cham-sculpture
  name: "Museum of Cham Sculpture"
  localName: "Bảo tàng Nghệ thuật điêu khắc Chăm Đà Nẵng"
  category: attraction
  kind: Museum
  lat: 16.06006
  lon: 108.22307
  address: "2 Đường 2 Tháng 9, Da Nang"
  priceHint: "₫60,000"
  sourceId: "wikivoyage:7899ef23c1"
  summary: "The best carvings from My Son are here, which makes it worth seeing before the ruins."
  cover: museum

- id: da-nang-linh-ung-pagoda
  name: "Linh Ung Pagoda"
  localName: "Chùa Linh Ứng"
  category: attraction
  kind: Pagoda
  lat: 16.10032
  lon: 108.27799
  address: "Hoang Sa Rd, Da Nang"
  sourceId: "wikivoyage:0fbb727a28"
  summary: "The white Lady Buddha on Son Tra peninsula looks back over the whole bay; hide food from the monkeys."

- id: da-nang-golden-bridge
  name: "Golden Bridge"
  localName: "Cầu Vàng"
  category: attraction
  kind: Landmark
  lat: 15.99486
  lon: 107.99625
  address: "25 km west of Da Nang"
  sourceId: "wikivoyage:f77d485610"
  summary: "The bridge held by giant hands is inside the Ba Na Hills theme park, whose ticket can exceed a day's budget."

- id: da-nang-han-river-promenade
  name: "Han River Promenade"
  category: thingsToDo
  kind: Walk
  lat: 16.06491
  lon: 108.22464
  address: "Bạch Đằng, Da Nang"
  priceHint: "Free"
  sourceId: "wikivoyage:5a9bd2d495"
  summary: "A breezy evening walk past the illuminated bridges and outdoor dance classes."
  cover: city-skyline

- id: da-nang-han-market
  name: "Han Market"
  localName: "Chợ Hàn"
  category: thingsToDo
  kind: Market
  lat: 16.06827
  lon: 108.22427
  address: "119 Trần Phú, Da Nang"
  sourceId: "osm:w204885903"
  summary: "Dried fruit and coffee downstairs, cheap clothing upstairs, and bargaining expected on both floors."

- id: da-nang-son-tra-peninsula
  name: "Son Tra Peninsula"
  localName: "Bán đảo Sơn Trà"
  category: thingsToDo
  kind: Scenic ride
  lat: 16.1014
  lon: 108.26529
  address: "6 km north-east of Da Nang"
  sourceId: "wikivoyage:3353648fd5"
  summary: "Forest roads with a chance of seeing red-shanked douc langurs; the steepest are unsafe on an automatic scooter."
  cover: mountain-pass

- id: da-nang-con-market
  name: "Con Market"
  localName: "Chợ Cồn"
  category: food
  kind: Market
  lat: 16.06821
  lon: 108.21453
  address: "290 Đường Hùng Vương, Da Nang"
  sourceId: "osm:w204790989"
  summary: "The better of the two central markets for eating, with rows of snack and dessert counters."

- id: da-nang-mi-quang-1a
  name: "Mi Quang 1A"
  category: food
  kind: Noodle shop
  lat: 16.07245
  lon: 108.21905
  address: "1 Hải Phòng, Hải Châu 1, Q. Hải Châu, Da Nang"
  sourceId: "wikivoyage:4f6ca985bc"
  summary: "A well-known stop for the region's turmeric noodles; check the number, since a lookalike trades next door."
  cover: noodle-bowl

- id: da-nang-com-ga-a-hai
  name: "Com Ga A Hai"
  localName: "Cơm gà A.Hải"
  category: food
  kind: Rice shop
  lat: 16.06531
  lon: 108.21975
  address: "100 Thái Phiên, Phước Ninh, Hải Châu, Da Nang"
  sourceId: "wikivoyage:7babcbfd02"
  summary: "Plain surroundings and chicken rice, roast or steamed, with soup to start."
  cover: rice-plate

- id: da-nang-bun-cha-ca-ba-hoa
  name: "Bun Cha Ca Ba Hoa"
  localName: "Bún Chả Cá Bà Hoa"
  category: food
  kind: Noodle shop
  lat: 16.06393
  lon: 108.2215
  address: "Da Nang"
  sourceId: "osm:n12372824403"
  summary: "Fishcake noodle soup, Da Nang's everyday breakfast, served from 06:00."
  cover: noodle-bowl

- id: da-nang-bep-hen
  name: "Bep Hen"
  localName: "Bếp Hên"
  category: food
  kind: Restaurant
  lat: 16.06399
  lon: 108.22104
  address: "47 Lê Hồng Phong, Da Nang"
  sourceId: "osm:n10111546117"
  summary: "Regional dishes to share over rice; it shuts between 15:00 and 17:00."

- id: da-nang-son-tra-night-market
  name: "Son Tra Night Market"
  localName: "Chợ Đêm Sơn Trà"
  category: food
  kind: Night market
  lat: 16.06188
  lon: 108.23168
  address: "Da Nang"
  sourceId: "wikivoyage:425b42a17f"
  summary: "Grills and snack stalls near the east end of Dragon Bridge, easy to combine with the fire show."
  cover: night-market

- id: da-nang-seahorse-hostel
  name: "Seahorse Hostel"
  category: stay
  kind: Hostel
  lat: 16.0678
  lon: 108.22466
  address: "Da Nang"
  sourceId: "osm:n12175071927"
  summary: "A city-side hostel, better placed for markets and the river than for the sand."
  cover: hostel-dorm

- id: da-nang-secret-garden
  name: "Secret Garden"
  category: stay
  kind: Hostel
  lat: 16.06528
  lon: 108.22417
  address: "Da Nang"
  sourceId: "osm:n12412721201"
  summary: "Dorm beds in the centre, with the noodle shops on foot and the station a short taxi ride away."
  cover: hostel-dorm

- id: da-nang-chin-stays
  name: "Chin Stays"
  category: stay
  kind: Hotel
  lat: 16.0706
  lon: 108.22389
  address: "60 Trần Phú, Da Nang"
  sourceId: "osm:n12600753809"
  summary: "Rooms with Wi-Fi on Tran Phu, one block back from the river promenade."
  cover: guesthouse

- id: da-nang-dai-a-hotel
  name: "Dai A Hotel"
  category: stay
  kind: Hotel
  lat: 16.0661
  lon: 108.2224
  address: "51, Yen Bai St, Hai Chau District, Da Nang"
  priceHint: "US$17–30"
  sourceId: "wikivoyage:wv-vn-01906934e6"
  summary: "A downtown hotel whose room rate, split between two, is not far above a pair of dorm beds."
  cover: guesthouse

- id: da-nang-rom-casa-hostel
  name: "Rom Casa Hostel"
  category: stay
  kind: Hostel
  lat: 16.04844
  lon: 108.2466
  address: "47 Đường An Thượng 4, Da Nang"
  # priceHint source: wikivoyage:wv-vn-dbbff148cb
  priceHint: "dorms US$12 (2018)"
  sourceId: "osm:n10747827206"
  summary: "In An Thuong, the cafe and bar quarter a few blocks from My Khe Beach."
  cover: hostel-dorm

- id: da-nang-beebikehub
  name: "BeeBikeHub"
  category: tour
  kind: Bicycle tour
  lat: 16.05528
  lon: 108.24511
  address: "Da Nang"
  sourceId: "wikivoyage:wv-vn-c44856760b"
  summary: "Join a bicycle tour or rent a bike of your own, on the beach side of the river."

- id: da-nang-viet-lao-travel
  name: "Viet Lao Travel"
  category: tour
  kind: Tour agency
  lat: 16.06111
  lon: 108.21831
  address: "28 Đường Huỳnh Thúc Kháng, Da Nang"
  sourceId: "osm:n13854758901"
  summary: "A downtown travel office to ask about day trips; check whether entry tickets are in the price."
