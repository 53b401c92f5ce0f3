- id: da-lat-crazy-house
  name: "Crazy House"
  category: attraction
  kind: Architecture
  lat: 11.93454
  lon: 108.43069
  address: "3 Huỳnh Thúc Kháng, Da Lat"
  sourceId: "osm:r20657435"
  summary: "A guesthouse shaped like a melting tree, with narrow rooftop walkways that test a head for heights."

- id: da-lat-railway-station
  name: "Da Lat Railway Station"
  localName: "Ga Đà Lạt"
  category: attraction
  kind: Railway station
  lat: 11.942
  lon: 108.455
  address: "Da Lat"
  sourceId: "wikivoyage:03cd6c5c36"
  summary: "An Art Deco terminus whose only train is a short tourist run to Trai Mat and its mosaic pagoda."

- id: da-lat-bao-dai-summer-palace
  name: "Bao Dai Summer Palace"
  localName: "Dinh III Bảo Đại"
  category: attraction
  kind: Palace
  lat: 11.93005
  lon: 108.42967
  address: "1 Triệu Việt Vương, Da Lat"
  sourceId: "osm:n5274759821"
  summary: "The last emperor's 1930s villa, left with its furniture in place among the pines."

- id: da-lat-datanla-waterfall
  name: "Datanla Waterfall"
  localName: "Thác Datanla"
  category: thingsToDo
  kind: Waterfall
  lat: 11.90118
  lon: 108.44884
  address: "5 km south of Da Lat"
  sourceId: "osm:n4502225092"
  summary: "Ride an alpine coaster down to the falls; canyoning groups use the gorge below."
  cover: jungle-waterfall

- id: da-lat-pongour-waterfall
  name: "Pongour Waterfall"
  localName: "Thác Pongour"
  category: attraction
  kind: Waterfall
  lat: 11.68817
  lon: 108.26508
  address: "34 km south-west of Da Lat"
  sourceId: "osm:n11847045481"
  summary: "A broad staircase of rock more than an hour south, at its fullest late in the rainy season."
  cover: jungle-waterfall

- id: da-lat-lang-biang-trail
  name: "Lang Biang Trail"
  category: thingsToDo
  kind: Hike
  lat: 12.02898
  lon: 108.40206
  address: "10 km north of Da Lat"
  sourceId: "osm:n7959462165"
  summary: "A half-day climb through pines and cloud forest; start early and check locally whether the trail is open."

- id: da-lat-linh-son-pagoda
  name: "Linh Son Pagoda"
  localName: "Chùa Linh Sơn"
  category: attraction
  kind: Pagoda
  lat: 11.95026
  lon: 108.43699
  address: "Da Lat"
  sourceId: "osm:w361851927"
  summary: "A calm hillside temple within walking distance of the market."

- id: da-lat-maze-bar
  name: "Maze Bar"
  category: thingsToDo
  kind: Bar
  lat: 11.94461
  lon: 108.43756
  address: "57 Phan Bội Châu, Da Lat"
  sourceId: "osm:n4589456390"
  summary: A bar within a walk of the night market; go by the name and note the way out.

- id: da-lat-central-market
  name: "Da Lat Central Market"
  localName: "Chợ Đà Lạt"
  category: thingsToDo
  kind: Market
  lat: 11.94288
  lon: 108.43688
  address: "Nguyễn Thị Minh Khai, Da Lat"
  sourceId: "wikivoyage:21311720cd"
  summary: "Buy strawberries, avocados and dried fruit for the winding bus ride down to the coast."

- id: da-lat-night-market
  name: "Da Lat Night Market"
  localName: "Chợ đêm Đà Lạt"
  category: food
  kind: Night market
  lat: 11.94211
  lon: 108.4371
  address: "Da Lat"
  sourceId: "osm:w407704132"
  summary: "Eat grilled rice paper with egg on the steps, with a glass of hot soya milk against the chill."
  cover: night-market

- id: da-lat-banh-can-ut-cung
  name: "Banh Can Ut Cung"
  localName: "Bánh Căn Út Cưng"
  category: food
  kind: Street food
  lat: 11.94388
  lon: 108.4343
  address: "54/5 Phan Đình Phùng, Da Lat"
  sourceId: "osm:n13420664201"
  summary: "Small rice cakes hot from the mould are Da Lat's favourite cold-morning breakfast."

- id: da-lat-lau-bo-quan-go
  name: "Lau Bo Quan Go"
  localName: "Lẩu bò Quán Gỗ"
  category: food
  kind: Hotpot
  lat: 11.94138
  lon: 108.42948
  address: "29/1 Hoàng Diệu, Da Lat"
  sourceId: "osm:n4375004390"
  summary: "Beef hotpot is made for sharing, so gather a few people from the dorm."
  cover: noodle-bowl

- id: da-lat-com-chay-thanh-dam
  name: "Com Chay Thanh Dam"
  category: food
  kind: Vegetarian
  lat: 11.94947
  lon: 108.43793
  address: "97C Nguyen Van Troi, Da Lat"
  sourceId: "osm:n5963217089"
  summary: "Meat-free rice plates in Vietnam's vegetable-growing capital; it closes by 19:30."

- id: da-lat-me-linh-coffee-garden
  name: "Me Linh Coffee Garden"
  category: food
  kind: Cafe
  lat: 11.9001
  lon: 108.3467
  address: "Tà Nung, Da Lat"
  sourceId: "wikivoyage:2a585caa17"
  summary: A coffee garden at Ta Nung, on the countryside ride towards Elephant Waterfall.
  cover: coffee

- id: da-lat-vegan-heaven
  name: "Vegan Heaven"
  category: food
  kind: Vegetarian
  lat: 11.93945
  lon: 108.43335
  address: "43 Nguyễn Văn Cừ, Da Lat"
  sourceId: "osm:n7092963885"
  summary: "Vietnamese dishes without animal products; the kitchen takes a break in mid-afternoon."

- id: da-lat-banh-canh-ca-loc
  name: "Banh Canh Ca Loc"
  category: food
  kind: Noodle shop
  lat: 11.93624
  lon: 108.43503
  address: "2 Hẻm 23 Trần Phú, Da Lat"
  sourceId: "osm:n14302301501"
  summary: "Fish soup with thick noodles, down an alley and ready from 06:00 on a cold morning."
  cover: noodle-bowl

- id: da-lat-cafe-84
  name: "Cafe 84"
  category: food
  kind: Cafe
  lat: 11.93991
  lon: 108.43375
  address: "84 Nguyễn Chí Thanh, Da Lat"
  sourceId: "osm:n12573440922"
  summary: "Coffee and breakfast in the centre, before a day on the back of a motorbike."
  cover: coffee

- id: da-lat-dalat-note-hostel
  name: "Dalat Note Hostel"
  category: stay
  kind: Hostel
  lat: 11.93738
  lon: 108.43429
  address: "33 Bà Triệu, Da Lat"
  sourceId: "osm:n12607154101"
  summary: "Listed as open all night, which helps when the bus from Saigon arrives in the cold before dawn."
  cover: hostel-dorm

- id: da-lat-dalat-central-stay-hostel
  name: "Dalat Central Stay Hostel"
  category: stay
  kind: Hostel
  lat: 11.94038
  lon: 108.43319
  address: "Da Lat"
  sourceId: "osm:n12992300801"
  summary: "Near enough to the night market to avoid a long uphill walk home."
  cover: hostel-dorm

- id: da-lat-pi-hostel
  name: "Pi Hostel"
  category: stay
  kind: Hostel
  lat: 11.94023
  lon: 108.43317
  address: "Da Lat"
  sourceId: "osm:n4817256624"
  summary: "A central bed from which the street food and bars are all reachable on foot."
  cover: hostel-dorm

- id: da-lat-tiny-tigers-hostel
  name: "Tiny Tigers Hostel"
  category: stay
  kind: Hostel
  lat: 11.93741
  lon: 108.42919
  address: "4 Khu quy hoạch Hoàng Văn Thụ, Da Lat"
  sourceId: "osm:n12882413805"
  summary: "Set back from the market crowds, about 15 minutes' walk from the centre."
  cover: hostel-dorm

- id: da-lat-mookas-home
  name: "Mooka's Home"
  category: stay
  kind: Hostel
  lat: 11.95495
  lon: 108.43551
  address: "02 Co Loa, Xuan Huong ward, Da Lat"
  priceHint: "from ₫150,000"
  sourceId: "wikivoyage:wv-vn-03f5506cfc"
  summary: "Curtained capsule beds with lockers, and a desk that books canyoning and motorbike tours."
  cover: hostel-dorm

- id: da-lat-viet-challenge
  name: "Viet Challenge"
  localName: "Du Lịch Thử Thách Việt"
  category: tour
  kind: Adventure tour
  lat: 11.94433
  lon: 108.43489
  address: "Da Lat"
  sourceId: "osm:n4746797222"
  summary: "A central office to ask about outdoor trips; for canyoning, see the operator's licence and equipment first."
  cover: jungle-waterfall
