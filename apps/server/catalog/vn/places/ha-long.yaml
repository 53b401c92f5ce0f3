- id: ha-long-bay
  name: "Ha Long Bay"
  localName: "Vịnh Hạ Long"
  category: thingsToDo
  kind: Boat trip
  lat: 20.90844
  lon: 107.06828
  address: "6 km south of Ha Long"
  sourceId: "osm:n2707025319"
  summary: "Day boats follow fixed routes among the islands; an overnight cruise buys you the quiet hours after they leave."
  cover: karst-bay

- id: ha-long-sung-sot-cave
  name: "Sung Sot Cave"
  localName: "Hang Sửng Sốt"
  category: attraction
  kind: Cave
  lat: 20.844
  lon: 107.09126
  address: "13 km south of Ha Long"
  sourceId: "osm:n3494812595"
  summary: "The bay's biggest show cave is a standard cruise stop, with many steps and a one-way path."

- id: ha-long-luon-cave
  name: "Luon Cave"
  localName: "Hang Luồn"
  category: thingsToDo
  kind: Kayaking
  lat: 20.85309
  lon: 107.09487
  address: "12 km south of Ha Long"
  sourceId: "osm:n3560283504"
  summary: "Paddle or be rowed under a low arch into a lagoon enclosed by cliffs."
  cover: kayak

- id: ha-long-quang-ninh-museum
  name: "Quang Ninh Museum"
  localName: "Bảo tàng Quảng Ninh"
  category: attraction
  kind: Museum
  lat: 20.94868
  lon: 107.09756
  address: "5 km east of Ha Long"
  sourceId: "osm:n5395107122"
  summary: "A black glass box on the Hon Gai waterfront, and the best fallback when weather cancels the boats."

- id: ha-long-hong-hanh-3
  name: "Hong Hanh 3"
  localName: "Nhà hàng Hồng Hạnh 3"
  category: food
  kind: Seafood
  lat: 20.95667
  lon: 107.05585
  address: "50 Đường Hạ Long, Ha Long"
  sourceId: "osm:n12998514201"
  summary: "A seafood restaurant on the Bai Chay coast road; confirm the price by weight before anything is cooked."

- id: ha-long-halong-aroma-hostel
  name: "Halong Aroma Hostel"
  category: stay
  kind: Hostel
  lat: 20.94667
  lon: 107.03294
  address: "Ha Long"
  sourceId: "osm:n11050448405"
  summary: "One of the few hostels in a city of large hotels, for the night before an early boat."
  cover: hostel-dorm

- id: ha-long-retro-homestay
  name: "Retro Homestay Ha Long"
  category: stay
  kind: Homestay
  lat: 20.95819
  lon: 107.04627
  address: "74 Bãi Cháy, Ha Long"
  sourceId: "osm:n13608638001"
  summary: "Rooms with Wi-Fi in central Bai Chay, within walking distance of the seafront restaurants."
  cover: guesthouse

- id: ha-long-bhaya-cruises
  name: "Bhaya Cruises"
  category: tour
  kind: Bay cruise
  lat: 20.92004
  lon: 106.98557
  address: "Tuan Chau, Ha Long"
  sourceId: "osm:n4741038322"
  summary: "The company's check-in lounge is at Tuan Chau, about 8 km from central Bai Chay, so allow time for the transfer."
  cover: karst-bay

- id: ha-long-venus-cruises
  name: "Venus Cruises"
  category: tour
  kind: Bay cruise
  lat: 20.92054
  lon: 106.98527
  address: "Lô 11A, Cảng Tuần Châu, Ha Long"
  sourceId: "osm:n14357737101"
  summary: "A cruise company at Tuan Chau port; ask which route the boat takes and whether bay fees are included."
  cover: karst-bay

- id: ha-long-v-spirit-cruises
  name: "V Spirit Cruises"
  category: tour
  kind: Bay cruise
  lat: 20.92217
  lon: 106.98302
  address: "Tuan Chau, Ha Long"
  sourceId: "osm:n4741055521"
  summary: "Guests check in at this lounge at Tuan Chau; get the name of your boat in writing when you book."
  cover: karst-bay
