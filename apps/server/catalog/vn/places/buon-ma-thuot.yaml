- id: buon-ma-thuot-world-coffee-museum
  name: "World Coffee Museum"
  localName: "Bảo tàng Thế giới Cà phê"
  category: attraction
  kind: Museum
  lat: 12.69086
  lon: 108.04471
  address: "Buon Ma Thuot"
  sourceId: "osm:w1545026830"
  summary: "Roasters and grinders from around the world, under curved roofs modelled on highland longhouses."
  cover: coffee

- id: buon-ma-thuot-dray-nur-waterfall
  name: "Dray Nur Waterfall"
  localName: "Thác Đray Nur"
  category: thingsToDo
  kind: Waterfall
  lat: 12.5406
  lon: 107.8906
  address: "23 km south-west of Buon Ma Thuot"
  sourceId: "wikivoyage:f48d32c9a0"
  summary: "A wide curtain of water south of the city, thunderous and brown in the rains and clearer in the dry months."
  cover: jungle-waterfall

- id: buon-ma-thuot-ako-dhong
  name: "Ako Dhong"
  localName: "Buôn Akõ Dhông"
  category: attraction
  kind: Village
  lat: 12.69646
  lon: 108.04913
  address: "Buon Ma Thuot"
  sourceId: "osm:n11052012805"
  summary: "An Ede neighbourhood on the edge of town where wooden longhouses stand among gardens and cafes."

- id: buon-ma-thuot-lak-lake
  name: "Lak Lake"
  localName: "Hồ Lắk"
  category: thingsToDo
  kind: Lake
  lat: 12.4165
  lon: 108.176
  address: "33 km south-east of Buon Ma Thuot"
  sourceId: "wikivoyage:01605a6f28"
  summary: "M'nong villages line this lake on the road to Da Lat; choose a canoe over an elephant ride."

- id: buon-ma-thuot-banh-uot-chong-dia-ban-me
  name: "Banh Uot Chong Dia Ban Me"
  localName: "Bánh ướt Chồng Dĩa Ban Mê"
  category: food
  kind: Street food
  lat: 12.69823
  lon: 108.05106
  address: "125 Nguyễn Khuyến, Buon Ma Thuot"
  sourceId: "osm:n12564764680"
  summary: "Roll your own steamed rice sheets, which come one to a plate and pile up as you eat."

- id: buon-ma-thuot-beezone-hostel
  name: "Beezone Hostel"
  category: stay
  kind: Hostel
  lat: 12.68829
  lon: 108.03789
  address: "233/21 Hẻm 233 Xô Viết Nghệ Tĩnh, Buon Ma Thuot"
  sourceId: "osm:n4133408404"
  summary: "Down an alley about a kilometre from the centre, and listed as open at all hours."
  cover: hostel-dorm

- id: buon-ma-thuot-yok-don-elephant-walk
  name: "Yok Don Elephant Walk"
  category: tour
  kind: Wildlife tour
  lat: 12.94505
  lon: 107.64788
  address: "Yok Don National Park, Krông Na, Buôn Đôn"
  # summary source: https://moitruongdulich.vn/en/index.php/item/16879
  sourceId: "osm:r15882231"
  summary: "A guide leads you into the forest to watch former riding elephants feed and bathe. The pin marks the park, not its office, so ask where to meet."
