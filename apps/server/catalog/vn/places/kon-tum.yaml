- id: kon-tum-wooden-cathedral
  name: "Kon Tum Wooden Cathedral"
  localName: "Nhà thờ chính tòa Kon Tum"
  category: attraction
  kind: Cathedral
  lat: 14.34512
  lon: 108.01326
  address: "Nguyễn Huệ, Kon Tum"
  sourceId: "osm:w464462559"
  summary: "A dark timber church raised on stilts, mixing Romanesque arches with Bahnar building methods."

- id: kon-tum-kon-klor-rong-house
  name: "Kon Klor Rong House"
  localName: "Nhà rông Kon Klor"
  category: attraction
  kind: Communal house
  lat: 14.34824
  lon: 108.03442
  address: "Kon Tum"
  sourceId: "osm:n4133919102"
  summary: "A Bahnar meeting house with a towering thatched roof, next to the suspension bridge; ask before going in."

- id: kon-tum-eva-cafe
  name: "Eva Cafe"
  category: food
  kind: Cafe
  lat: 14.35248
  lon: 108.0191
  address: "Kon Tum"
  sourceId: "osm:n4259774495"
  summary: "A stop for highland coffee on the walk east from the cathedral."
  cover: coffee

- id: kon-tum-banh-xeo-209-le-hong-phong
  name: "Banh Xeo 209 Le Hong Phong"
  localName: "Bánh xèo bún thịt nướng"
  category: food
  kind: Street food
  lat: 14.35184
  lon: 108.00281
  address: "209 Lê Hồng Phong, Kon Tum"
  sourceId: "osm:n12590144867"
  summary: "Crisp pancakes and grilled pork over noodles, close to the centre."

- id: kon-tum-konklor-hotel
  name: "Konklor Hotel"
  category: stay
  kind: Hotel
  lat: 14.34986
  lon: 108.03351
  address: "38 Bắc Cạn, Kon Tum"
  sourceId: "osm:n11245967229"
  summary: "At the village end of town, near the communal house and the river."
  cover: guesthouse

- id: kon-tum-highland-eco-tours
  name: "Highland Eco Tours"
  category: tour
  kind: Tour agency
  lat: 14.35337
  lon: 108.01784
  address: "Hồ Tùng Mậu, Kon Tum"
  sourceId: "osm:n5800116755"
  summary: "A local guide matters here, as village visits go better with an introduction."
