- id: tuy-hoa-nhan-tower
  name: "Nhan Tower"
  localName: "Tháp Nhạn"
  category: attraction
  kind: Cham tower
  lat: 13.08231
  lon: 109.3016
  address: "Tuy Hoa"
  sourceId: "osm:n4674771389"
  summary: "A single Cham tower on a hill over the river, floodlit and open in the evening."

- id: tuy-hoa-bai-xep-headland
  name: "Bai Xep Headland"
  localName: "Bãi Xép"
  category: thingsToDo
  kind: Beach
  lat: 13.19064
  lon: 109.30201
  address: "11 km north of Tuy Hoa"
  sourceId: "osm:n4172081938"
  summary: "Grassy, cactus-edged cliffs between two beaches, an easy ride north of town."
  cover: island-beach

- id: tuy-hoa-bai-mon
  name: "Bai Mon"
  localName: "Bãi Môn"
  category: thingsToDo
  kind: Beach
  lat: 12.89701
  lon: 109.45145
  address: "27 km south-east of Tuy Hoa"
  sourceId: "osm:w160203374"
  summary: "A cove beneath the Dai Lanh lighthouse, among the first places on the mainland to see the sunrise."
  cover: island-beach

- id: tuy-hoa-com-nieu
  name: "Com Nieu Tuy Hoa"
  category: food
  kind: Restaurant
  lat: 13.09192
  lon: 109.29844
  address: "Lê Thành Phương, Tuy Hoa"
  sourceId: "osm:n10356250010"
  summary: "Clay-pot rice with shared dishes, best ordered with two or three people."

- id: tuy-hoa-green-homestay
  name: "Green Homestay Tuy Hoa"
  category: stay
  kind: Homestay
  lat: 13.11756
  lon: 109.29531
  address: "35 Đường Tân Trào, Liên Trì, Tuy Hoa"
  sourceId: "osm:n11374811869"
  summary: "A guesthouse about 3 km from the centre, so it works best if you have wheels."
  cover: guesthouse
