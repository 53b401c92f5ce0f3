- id: ha-tien-thach-dong-cave-pagoda
  name: "Thach Dong Cave Pagoda"
  localName: "Thạch Động"
  category: attraction
  kind: Cave
  lat: 10.41177
  lon: 104.47566
  address: "4 km north of Ha Tien"
  sourceId: "osm:n2327003316"
  summary: "A shrine inside a limestone tower, with openings that look across to Cambodia."

- id: ha-tien-mac-cuu-tombs
  name: "Mac Cuu Tombs"
  localName: "Lăng Mạc Cửu"
  category: attraction
  kind: Tombs
  lat: 10.38525
  lon: 104.48316
  address: "Ha Tien"
  sourceId: "osm:n2326969109"
  summary: "The Chinese family that founded the town lies on a wooded hill a short walk from the centre."

- id: ha-tien-lau-chay-thien-an
  name: "Lau Chay Thien An"
  localName: "Lẩu Chay Thiên Ân"
  category: food
  kind: Vegetarian
  lat: 10.38198
  lon: 104.48762
  address: "Ha Tien"
  sourceId: "osm:n13565873301"
  summary: "Vegetarian hotpot in a town that otherwise lives on seafood."

- id: ha-tien-gia-phuc-guesthouse
  name: "Gia Phuc Guesthouse"
  category: stay
  kind: Guesthouse
  lat: 10.38004
  lon: 104.48621
  address: "48 Đặng Thùy Trâm, Ha Tien"
  sourceId: "osm:n5559697222"
  summary: "A central room for the night between the border and the Phu Quoc ferry."
  cover: guesthouse

- id: ha-tien-mekong-travel
  name: "Ha Tien Mekong Travel"
  category: tour
  kind: Tour agency
  lat: 10.38208
  lon: 104.4902
  address: "56 Dong Ho, Ha Tien"
  sourceId: "osm:n4619676489"
  summary: "Ask here about onward transport to Kep and Kampot, and have any visa fee itemised."
