- id: ninh-binh-trang-an
  name: "Trang An"
  localName: "Tràng An"
  category: thingsToDo
  kind: Boat trip
  lat: 20.25287
  lon: 105.9178
  address: "6 km west of Ninh Binh"
  sourceId: "wikivoyage:7efdd83c9d"
  summary: "About three hours in a rowing boat through low caves and past temples, on one of several fixed routes; take a hat."
  cover: cave-river

- id: ninh-binh-tam-coc
  name: "Tam Coc"
  localName: "Tam Cốc - Bích Động"
  category: thingsToDo
  kind: Boat trip
  lat: 20.2159
  lon: 105.9368
  address: "Tam Cốc, Ninh Binh"
  sourceId: "wikivoyage:2edd0d36e3"
  summary: "Rowers use their feet to take you through three caves, between paddies that turn gold in late May."
  cover: cave-river

- id: ninh-binh-mua-cave
  name: "Mua Cave"
  localName: "Hang Múa"
  category: attraction
  kind: Viewpoint
  lat: 20.23055
  lon: 105.93684
  address: "Khe Dau Ha, Hoa Lu, Ninh Binh"
  sourceId: "wikivoyage:622e369ad1"
  summary: "Some 500 unshaded steps lead to a stone dragon above the Tam Coc river, so climb early or late."

- id: ninh-binh-bich-dong-pagoda
  name: "Bich Dong Pagoda"
  localName: "Chùa Bích Động"
  category: attraction
  kind: Pagoda
  lat: 20.21795
  lon: 105.91621
  address: "7 km south-west of Ninh Binh"
  sourceId: "wikivoyage:06c1f18acf"
  summary: "Three shrines climb a cliff behind a lotus pond, an easy flat cycle from Tam Coc."

- id: ninh-binh-hoa-lu-ancient-capital
  name: "Hoa Lu Ancient Capital"
  localName: "Cố đô Hoa Lư"
  category: attraction
  kind: Historic site
  lat: 20.28492
  lon: 105.90434
  address: "8 km north-west of Ninh Binh"
  sourceId: "wikivoyage:d29c5267b9"
  summary: "Two royal temples mark Vietnam's tenth-century capital, just up the road from Trang An."

- id: ninh-binh-bai-dinh-pagoda
  name: "Bai Dinh Pagoda"
  localName: "Chùa Bái Đính"
  category: attraction
  kind: Pagoda
  lat: 20.27553
  lon: 105.8628
  address: "12 km west of Ninh Binh"
  sourceId: "wikivoyage:233bac37ba"
  summary: "A vast modern complex with 500 stone arhats along its corridors; it needs half a day."

- id: ninh-binh-van-long-nature-reserve
  name: "Van Long Nature Reserve"
  localName: "Đầm Vân Long"
  category: thingsToDo
  kind: Nature reserve
  lat: 20.37312
  lon: 105.87312
  address: "17 km north-west of Ninh Binh"
  sourceId: "wikivoyage:188fb95449"
  summary: "The quietest of the area's boat rides, with a chance of seeing rare langurs on the cliffs near dusk."
  cover: cave-river

- id: ninh-binh-cuc-phuong-national-park
  name: "Cuc Phuong National Park"
  localName: "Vườn quốc gia Cúc Phương"
  category: thingsToDo
  kind: National park
  lat: 20.31667
  lon: 105.60833
  address: "39 km west of Ninh Binh"
  sourceId: "wikivoyage:64b8b8ce70"
  summary: "Vietnam's first national park combines old forest with primate and turtle rescue centres, and takes a full day."

- id: ninh-binh-thai-vi-temple
  name: "Thai Vi Temple"
  category: attraction
  kind: Temple
  lat: 20.22422
  lon: 105.92991
  address: "Tam Cốc, Ninh Binh"
  sourceId: "osm:w772057039"
  summary: "A small stone temple at the end of a lane through the paddies, and a peaceful evening walk from Tam Coc."

- id: ninh-binh-thung-nham-bird-park
  name: "Thung Nham Bird Park"
  category: thingsToDo
  kind: Bird park
  lat: 20.218
  lon: 105.89234
  address: "Hai Nham, Ninh Hai, Tam Coc"
  priceHint: "₫150,000"
  sourceId: "wikivoyage:2ebe4539c3"
  summary: "Time your visit for the hour before dusk, when storks and egrets fly in to roost."

- id: ninh-binh-bear-sanctuary
  name: "Bear Sanctuary Ninh Binh"
  category: thingsToDo
  kind: Wildlife sanctuary
  lat: 20.20787
  lon: 105.76272
  address: "Cuc Phuong - Bai Dinh Rd, Ky Phu commune, Nho Quan district"
  sourceId: "wikivoyage:90b3d4bac3"
  summary: "Bears rescued from bile farms live in large enclosures here, on the way to Cuc Phuong."

- id: ninh-binh-chookies-beer-garden
  name: "Chookie's Beer Garden"
  category: food
  kind: Beer garden
  lat: 20.21679
  lon: 105.94107
  address: "Tam Coc - Bich Dong Road, Ninh Binh"
  sourceId: "wikivoyage:80d6782e81"
  summary: "Burgers, salads and vegan choices in a garden set apart from the main strip."

- id: ninh-binh-pho-kitchen-tam-coc
  name: "Pho Kitchen Tam Coc"
  category: food
  kind: Noodle shop
  lat: 20.21669
  lon: 105.94092
  address: "02 Tam Coc Rd, Ninh Binh"
  sourceId: "osm:n13794646731"
  summary: "Noodles and coffee from 07:00, before you cycle out to the boats."
  cover: noodle-bowl

- id: ninh-binh-banh-mi-tam-coc
  name: "Banh Mi Tam Coc"
  category: food
  kind: Banh mi
  lat: 20.21667
  lon: 105.93824
  address: "Thai Vi, Tam Cốc, Ninh Binh"
  sourceId: "osm:n6968357485"
  summary: "Get a sandwich for your bicycle basket, as the sights are spread out between villages."

- id: ninh-binh-la-miette-bakery-bistro
  name: "La Miette Bakery & Bistro"
  category: food
  kind: Bakery
  lat: 20.21512
  lon: 105.93678
  address: "Thai Vi, Tam Cốc, Ninh Binh"
  sourceId: "osm:w1168226656"
  summary: "Baking, coffee and pizza until 22:00, with Wi-Fi for the wait before a night bus."
  cover: coffee

- id: ninh-binh-com-nieu-viet-xua
  name: "Com Nieu Viet Xua"
  localName: "Cơm Niêu Việt Xưa"
  category: food
  kind: Restaurant
  lat: 20.21395
  lon: 105.9338
  address: "Tam Cốc, Ninh Binh"
  sourceId: "osm:n13686486701"
  summary: "Cơm niêu is rice cooked to a crust in a clay pot, eaten with shared dishes."

- id: ninh-binh-trung-tuyet
  name: "Trung Tuyet"
  category: food
  kind: Restaurant
  lat: 20.25164
  lon: 105.97876
  address: "14 Hoang Hoa Tham, Ninh Binh"
  sourceId: "wikivoyage:210d3f9d41"
  summary: "A few pavement tables in the city where even the small portions are large."

- id: ninh-binh-the-banana-tree-hostel
  name: "The Banana Tree Hostel"
  category: stay
  kind: Hostel
  lat: 20.21745
  lon: 105.93691
  address: "Thai Vi, Tam Cốc, Ninh Binh"
  # priceHint source: https://www.vietnam.vn/hi/4-nha-nghi-gia-re-tai-viet-nam-duoc-khach-tay-yeu-thich
  priceHint: "from ₫165,000 (undated)"
  sourceId: "osm:n11896714869"
  summary: "On the lane to Thai Vi temple, a few minutes' walk from the Tam Coc boat dock."
  cover: hostel-dorm

- id: ninh-binh-tam-coc-sunshine-hostel
  name: "Tam Coc Sunshine Hostel"
  category: stay
  kind: Hostel
  lat: 20.21389
  lon: 105.93424
  address: "Tam Cốc, Ninh Binh"
  sourceId: "osm:n13310279428"
  summary: "A village base that puts the restaurants within a walk and Bich Dong within a short ride."
  cover: hostel-dorm

- id: ninh-binh-thang-loan-tam-coc-hostel
  name: "Thang Loan Tam Coc Hostel"
  category: stay
  kind: Hostel
  lat: 20.21584
  lon: 105.93823
  address: "Tam Cốc, Ninh Binh"
  sourceId: "osm:n11602006169"
  summary: "In the very middle of the village, so there is little distance to carry a pack."
  cover: hostel-dorm

- id: ninh-binh-ngoc-minh-homestay
  name: "Ngoc Minh Homestay"
  category: stay
  kind: Homestay
  lat: 20.21574
  lon: 105.93793
  address: "Tam Cốc, Ninh Binh"
  sourceId: "osm:n5362811022"
  summary: "A central guesthouse listed as open all night, which matters when northbound buses arrive before dawn."
  cover: guesthouse

- id: ninh-binh-golden-bell-backpacker-hostel
  name: "Golden Bell Backpacker Hostel"
  category: stay
  kind: Hostel
  lat: 20.25735
  lon: 105.97066
  address: "34 Nguyễn Thái Học, Ninh Binh"
  sourceId: "osm:n5083653922"
  summary: "In Ninh Binh city, a better fit than Tam Coc if you have a late or early train."
  cover: hostel-dorm

- id: ninh-binh-tam-coc-holiday-travel
  name: "Tam Coc Holiday Travel"
  category: tour
  kind: Tour agency
  lat: 20.2158
  lon: 105.93776
  address: "Tam Cốc, Ninh Binh"
  sourceId: "osm:n10285502009"
  summary: "A village desk to ask about sharing transport to the farther sights, such as Cuc Phuong."
