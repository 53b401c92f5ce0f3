- id: dong-hoi-tam-toa-church
  name: "Tam Toa Church"
  category: attraction
  kind: Ruin
  lat: 17.47498
  lon: 106.62336
  address: "Nguyen Du, Dong Hoi"
  sourceId: "wikivoyage:9bedd08c98"
  summary: "Only the bombed bell tower stands, kept beside the river as a war memorial."

- id: dong-hoi-nhat-le-beach
  name: "Nhat Le Beach"
  localName: "Bãi biển Nhật Lệ"
  category: thingsToDo
  kind: Beach
  lat: 17.49105
  lon: 106.62715
  address: "Dong Hoi"
  sourceId: "osm:n9946489226"
  summary: "Long, open sand north of the river mouth; currents are strong when the surf is up."

- id: dong-hoi-tree-hugger-cafe
  name: "Tree Hugger Cafe"
  category: food
  kind: Cafe
  lat: 17.47606
  lon: 106.6232
  address: "30 Nguyen Du, Dong Hoi"
  sourceId: "wikivoyage:11fe0c2ae9"
  summary: "A cafe by the river promenade in which to sit out the wait for a train."
  cover: coffee

- id: dong-hoi-banh-xeo-18-qb
  name: "Banh Xeo 18 QB"
  localName: "Bánh Xèo 18 QB"
  category: food
  kind: Street food
  lat: 17.48049
  lon: 106.62061
  address: "18 Đường Đồng Hải (Phố đi bộ TP. Đồng Hới)"
  sourceId: "osm:n11553757569"
  summary: "Crisp rice pancakes to wrap in herbs, on the town's walking street."

- id: dong-hoi-riverview-homestay
  name: "Riverview Homestay"
  category: stay
  kind: Homestay
  lat: 17.48395
  lon: 106.6259
  address: "93 Trương Pháp, Dong Hoi"
  sourceId: "osm:n11144002405"
  summary: "On the waterside road between the centre and the beach, a taxi ride from the station."
  cover: guesthouse

- id: dong-hoi-cagina-boutique-hostel
  name: "Cagina Boutique Hostel"
  category: stay
  kind: Hostel
  lat: 17.48496
  lon: 106.62494
  address: "Dong Hoi"
  sourceId: "osm:n11353487610"
  summary: "A bed in town for when your train gets in too late to go on to Phong Nha."
  cover: hostel-dorm

- id: dong-hoi-phongnha-discovery-tours
  name: "Phongnha Discovery Tours"
  category: tour
  kind: Tour agency
  lat: 17.47642
  lon: 106.62075
  address: "Dong Hoi"
  sourceId: "osm:n4805692022"
  summary: "Ask here about a day at the Phong Nha caves if you would rather sleep in town."
