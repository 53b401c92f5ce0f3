- id: hai-phong-opera-house
  name: "Hai Phong Opera House"
  localName: "Nhà hát Thành phố Hải Phòng"
  category: attraction
  kind: Landmark
  lat: 20.85752
  lon: 106.68194
  address: "Hai Phong"
  sourceId: "osm:w242055606"
  summary: "The yellow French theatre marks the centre, and is a good start for a walk along the old boulevards."

- id: hai-phong-museum
  name: "Hai Phong Museum"
  localName: "Bảo tàng Hải Phòng"
  category: attraction
  kind: Museum
  lat: 20.8619
  lon: 106.68236
  address: "66 Phố Điện Biên Phủ, Hai Phong"
  sourceId: "osm:w1049831208"
  summary: "Local history in a colonial building, enough to fill an hour between train and ferry."
  cover: museum

- id: hai-phong-banh-da-cua
  name: "Banh Da Cua Hai Phong"
  category: food
  kind: Noodle shop
  lat: 20.85708
  lon: 106.68594
  address: "Hai Phong"
  sourceId: "osm:n12025044845"
  summary: "Serves the city's own dish, wide brown rice noodles in a crab broth."
  cover: noodle-bowl

- id: hai-phong-banh-my-cay-ong-cuong
  name: "Banh My Cay Ong Cuong"
  category: food
  kind: Banh mi
  lat: 20.8481
  lon: 106.68557
  address: "184 Phố Hàng Kênh, Hai Phong"
  sourceId: "osm:n14068669905"
  summary: "Hai Phong's pâté and chilli baguettes are only finger-sized, so order several."

- id: hai-phong-hoang-hai-hotel
  name: "Hoang Hai Hotel"
  category: stay
  kind: Hotel
  lat: 20.85427
  lon: 106.68362
  address: "109 Phố Cầu Đất, Hai Phong"
  sourceId: "osm:n2446005797"
  summary: "A central hotel within walking distance of the railway station."
  cover: guesthouse

- id: hai-phong-saigon-tourist
  name: "Saigon Tourist"
  category: tour
  kind: Tour agency
  lat: 20.86028
  lon: 106.68512
  address: "Hai Phong"
  sourceId: "osm:n14081298558"
  summary: "A travel office a few minutes' walk from the centre, where you can ask about outings to the coast."
