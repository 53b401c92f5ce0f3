- id: hue-imperial-city
  name: "Imperial City"
  localName: "Hoàng thành Huế"
  category: attraction
  kind: Citadel
  lat: 16.46955
  lon: 107.57782
  address: "Hue"
  priceHint: "₫200,000"
  sourceId: "wikivoyage:cb8185f8b8"
  summary: "The Nguyen emperors' walled palace takes three hours and has little shade, so start at opening time."
  cover: imperial-gate

- id: hue-thien-mu-pagoda
  name: "Thien Mu Pagoda"
  localName: "Chùa Thiên Mụ"
  category: attraction
  kind: Pagoda
  lat: 16.45355
  lon: 107.54461
  address: "6 km west of Hue"
  sourceId: "wikivoyage:bbe10f54c9"
  summary: "A seven-storey tower above the Perfume River, reached by a flat cycle along the north bank."

- id: hue-tomb-of-khai-dinh
  name: "Tomb of Khai Dinh"
  localName: "Lăng Khải Định"
  category: attraction
  kind: Royal tomb
  lat: 16.39892
  lon: 107.59028
  address: "8 km south of Hue"
  sourceId: "wikivoyage:9d961d53f0"
  summary: "Blackened concrete outside and a blaze of glass and porcelain mosaic within: the quickest tomb to visit."

- id: hue-tomb-of-tu-duc
  name: "Tomb of Tu Duc"
  localName: "Lăng Tự Đức"
  category: attraction
  kind: Royal tomb
  lat: 16.4332
  lon: 107.5653
  address: "5 km south-west of Hue"
  sourceId: "wikivoyage:e959339f83"
  summary: "Pines and a lakeside pavilion where the emperor wrote poetry, close enough to reach by bicycle."

- id: hue-tomb-of-minh-mang
  name: "Tomb of Minh Mang"
  localName: "Lăng Minh Mạng"
  category: attraction
  kind: Royal tomb
  lat: 16.3877
  lon: 107.5682
  address: "9 km south of Hue"
  sourceId: "wikivoyage:4d5fd16135"
  summary: "The most formal tomb, a line of gates and lakes that pairs well with Khai Dinh's across the river."

- id: hue-thuy-tien-lake
  name: "Thuy Tien Lake"
  localName: "Hồ Thủy Tiên"
  category: thingsToDo
  kind: Abandoned park
  lat: 16.40903
  lon: 107.57621
  address: "7 km south of Hue"
  sourceId: "wikivoyage:871383c553"
  summary: "A concrete dragon looms over a failed water park; access changes, so ask in town before riding out."

- id: hue-truong-tien-bridge
  name: "Truong Tien Bridge"
  localName: "Cầu Trường Tiền"
  category: attraction
  kind: Bridge
  lat: 16.46889
  lon: 107.58886
  address: "Hue"
  priceHint: "Free"
  sourceId: "wikivoyage:ae7e4cf06a"
  summary: "The steel bridge is your walking route from the hostel streets to the citadel, and is lit up at night."

- id: hue-thanh-toan-bridge
  name: "Thanh Toan Bridge"
  localName: "Cầu ngói Thanh Toàn"
  category: attraction
  kind: Bridge
  lat: 16.46687
  lon: 107.64266
  address: "5 km east of Hue"
  sourceId: "osm:w683524977"
  summary: "A tile-roofed village footbridge at the end of a flat cycle through rice fields."

- id: hue-museum-of-royal-fine-arts
  name: "Museum of Royal Fine Arts"
  localName: "Bảo tàng Mỹ thuật Cung đình Huế"
  category: attraction
  kind: Museum
  lat: 16.4713
  lon: 107.5819
  address: "Hue"
  sourceId: "wikivoyage:4eeca7ffc3"
  summary: "Court robes and furniture in a carved wooden hall, a few streets from the Imperial City's east exit."
  cover: museum

- id: hue-dong-ba-market
  name: "Dong Ba Market"
  localName: "Chợ Đông Ba"
  category: food
  kind: Market
  lat: 16.47253
  lon: 107.58869
  address: "Hue"
  sourceId: "osm:w161714451"
  summary: "Graze on Hue's little rice cakes and sweet soups, asking each price before you sit."

- id: hue-hanh
  name: "Hanh"
  localName: "Quán Bánh Khoái Hạnh"
  category: food
  kind: Restaurant
  lat: 16.46635
  lon: 107.59524
  address: "11 Phó Đức Chinh, Hue"
  sourceId: "wikivoyage:ba2686c163"
  summary: A pancake restaurant on the south bank, a short walk from most of the hostels.

- id: hue-lien-hoa
  name: "Lien Hoa"
  category: food
  kind: Vegetarian
  lat: 16.46497
  lon: 107.59721
  address: "Số 03 Lê Quý Đôn, Hue"
  sourceId: "wikivoyage:1e2b0f7441"
  summary: "Buddhist vegetarian cooking, with monks and nuns among the lunchtime regulars."

- id: hue-banh-mi-truong-tien-o-tho
  name: "Banh Mi Truong Tien O Tho"
  localName: "Bánh Mì Trường Tiền O Tho"
  category: food
  kind: Banh mi
  lat: 16.46553
  lon: 107.59184
  address: "14 Trần Cao Vân, Hue"
  sourceId: "osm:n11747862869"
  summary: "Open from late afternoon until about 04:00, for after the bars or before a night train."

- id: hue-com-hen-17
  name: "Com Hen 17"
  category: food
  kind: Street food
  lat: 16.47395
  lon: 107.59689
  address: "Hue"
  sourceId: "osm:n13412748001"
  summary: "Cơm hến is cool rice with tiny clams, peanuts and a lot of chilli; say so if you want it mild."

- id: hue-o-thuong
  name: "O Thuong"
  category: food
  kind: Noodle shop
  lat: 16.4713
  lon: 107.5972
  address: "36 Nguyễn Công Trứ, Hue"
  sourceId: "osm:n13912397701"
  summary: "Bún bò, the city's lemongrass beef noodle soup, a few streets from the hostels."
  cover: noodle-bowl

- id: hue-ca-phe-muoi
  name: "Ca Phe Muoi"
  localName: "Cà phê muối"
  category: food
  kind: Cafe
  lat: 16.47112
  lon: 107.5729
  address: "142 Đặng Thái Thân, Hue"
  sourceId: "osm:n6403425082"
  summary: "Stop inside the citadel walls for salt coffee, Hue's invention with a salted cream top."
  cover: coffee

- id: hue-banh-canh-ca-loc-a-tai
  name: "Banh Canh Ca Loc A Tai"
  localName: "Bánh canh cá lóc A Tài"
  category: food
  kind: Noodle shop
  lat: 16.46628
  lon: 107.59548
  address: "36 Trần Quang Khải, Hue"
  sourceId: "osm:n14026565802"
  summary: "Thick noodles with snakehead fish, an afternoon and evening dish served from 15:00."
  cover: noodle-bowl

- id: hue-amy-2-hostel
  name: "Amy 2 Hostel"
  category: stay
  kind: Hostel
  lat: 16.47021
  lon: 107.59658
  address: "10/26 Võ Thị Sáu, Hue"
  sourceId: "osm:n5483805522"
  summary: "Down an alley off Vo Thi Sau, one of the streets that turn into a weekend walking zone."
  cover: hostel-dorm

- id: hue-new-life-homestay
  name: "New Life Homestay"
  category: stay
  kind: Hostel
  lat: 16.46934
  lon: 107.59636
  address: "35/10 Chu Văn An, Hue"
  sourceId: "osm:n5175808704"
  summary: "In a lane behind the nightlife streets, and listed as open round the clock."
  cover: hostel-dorm

- id: hue-poetic-hue-hostel
  name: "Poetic Hue Hostel"
  category: stay
  kind: Hostel
  lat: 16.47004
  lon: 107.59666
  address: "Hue"
  sourceId: "osm:n4857908521"
  summary: "A south-bank hostel with Wi-Fi, about half an hour's walk from the Imperial City."
  cover: hostel-dorm

- id: hue-imperial-hostel
  name: "Hue Imperial Hostel"
  category: stay
  kind: Hostel
  lat: 16.46965
  lon: 107.59468
  address: "Hue"
  sourceId: "osm:n13653730217"
  summary: "In the thick of the bar and restaurant quarter, so expect noise at weekends."
  cover: hostel-dorm

- id: hue-the-sinh-tourist
  name: "The Sinh Tourist Hue"
  category: tour
  kind: Tour agency
  lat: 16.46823
  lon: 107.59775
  address: "37 Nguyễn Thái Học, Hue"
  sourceId: "osm:n4806984621"
  summary: Open from 06:30 until 20:30, so there is time to compare its day-trip prices with your hostel's.

- id: hue-gems-rider
  name: "Gem's Rider"
  category: tour
  kind: Motorbike hire
  lat: 16.46438
  lon: 107.59292
  address: "Hue"
  sourceId: "osm:n6873083991"
  summary: "Ask here about crossing the Hai Van Pass one way, and whether your pack can be sent ahead."
  cover: mountain-pass

- id: hue-homeland-hotel
  name: "Homeland Hotel"
  category: stay
  kind: Hotel
  lat: 16.46974
  lon: 107.59709
  address: "35/42 Nguyễn Công Trứ, Hue"
  priceHint: "₫325,000 (2015)"
  sourceId: "wikivoyage:wv-vn-fec83d3af9"
  summary: "A budget hotel in the same south-bank lanes as the hostels, for when you want a room of your own."
