- id: con-dao-phu-hai-prison
  name: "Phu Hai Prison"
  localName: "Trại Phú Hải"
  category: attraction
  kind: Historic site
  lat: 8.68422
  lon: 106.61003
  address: "Con Dao"
  sourceId: "osm:w751056578"
  summary: "The oldest of the island's jails stands in the middle of town, with shackled figures in its cells."

- id: con-dao-museum
  name: "Con Dao Museum"
  localName: "Bảo tàng Côn Đảo"
  category: attraction
  kind: Museum
  lat: 8.68739
  lon: 106.61379
  address: "10 Nguyễn Huệ, Con Dao"
  sourceId: "osm:w751056607"
  summary: "Come here before the prisons, which have little explanation of their own."
  cover: museum

- id: con-dao-dam-trau-beach
  name: "Dam Trau Beach"
  localName: "Bãi Đầm Trầu"
  category: thingsToDo
  kind: Beach
  lat: 8.73432
  lon: 106.62352
  address: "6 km north of Con Son town"
  sourceId: "osm:n8591412033"
  summary: "A sandy cove beside the runway, where arriving planes pass just overhead."
  cover: island-beach

- id: con-dao-ong-dung-bay
  name: "Ong Dung Bay"
  localName: "Bãi Ông Đụng"
  category: thingsToDo
  kind: Hike
  lat: 8.70651
  lon: 106.59044
  address: "Con Dao"
  sourceId: "osm:n7040229642"
  summary: "A short national park trail descends through forest to a rocky shore; check the tide if you want to snorkel."

- id: con-dao-infiniti
  name: "Infiniti"
  category: food
  kind: Restaurant
  lat: 8.68549
  lon: 106.60933
  address: "Trần Phú, Con Dao"
  sourceId: "osm:n6964595385"
  summary: "Western and Asian dishes in the centre, with a break in service during the afternoon."

- id: con-dao-ngoc-lan-hotel
  name: "Ngoc Lan Hotel"
  category: stay
  kind: Hotel
  lat: 8.68202
  lon: 106.60453
  address: "Con Dao"
  sourceId: "osm:n6920077788"
  summary: "A town hotel with Wi-Fi; reserve for weekends, when pilgrims fill the island's rooms."
  cover: guesthouse

- id: con-dao-dive-center
  name: "Con Dao Dive Center"
  category: tour
  kind: Diving
  lat: 8.6849
  lon: 106.60806
  address: "25 Trần Phú, Con Dao"
  sourceId: "osm:n13513720101"
  summary: "Call in on your first day, as boats depend on the sea and on numbers."
  cover: island-beach
