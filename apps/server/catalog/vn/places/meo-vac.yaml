- id: meo-vac-nho-que-river
  name: "Nho Que River"
  localName: "Sông Nho Quế"
  category: thingsToDo
  kind: Boat trip
  lat: 23.23732
  lon: 105.41842
  address: "8 km north of Meo Vac"
  # priceHint source: https://tuoitrenews.vn/news/ttnewsstyle/20230918/vietnams-ha-giang-halts-tourist-boat-service-on-famous-nho-que-river/75648.html
  priceHint: "₫100,000 (2023)"
  sourceId: "osm:n264318945"
  summary: "Boats run along the green water into Tu San gorge; allow half a day with the steep descent from the road."

- id: meo-vac-pa-vi
  name: "Pa Vi"
  localName: "Pả Vi"
  category: attraction
  kind: Village
  lat: 23.205
  lon: 105.40167
  address: "5 km north of Meo Vac"
  sourceId: "wikivoyage:ded0cce4db"
  summary: "A purpose-built cluster of Hmong-style lodgings and restaurants at the foot of Ma Pi Leng."

- id: meo-vac-market
  name: "Meo Vac Market"
  localName: "Chợ trung tâm huyện Mèo Vạc"
  category: food
  kind: Market
  lat: 23.16447
  lon: 105.4087
  address: "Meo Vac"
  sourceId: "osm:w1327813922"
  summary: "Sunday morning brings noodle stalls, corn wine and a cattle sale next door."

- id: meo-vac-little-bean
  name: "Little Bean"
  category: food
  kind: Cafe
  lat: 23.16536
  lon: 105.4089
  address: "Meo Vac"
  sourceId: "osm:n13339448688"
  summary: "Open until 22:00 in a town with little else to do after dinner."
  cover: coffee

- id: meo-vac-thu-nu-guesthouse
  name: "Thu Nu Guesthouse"
  localName: "Nhà Nghỉ Thu Nụ"
  category: stay
  kind: Guesthouse
  lat: 23.16445
  lon: 105.40823
  address: "Meo Vac"
  sourceId: "osm:n12809566703"
  summary: "A local guesthouse with Wi-Fi, close enough to the market to be there at first light."
  cover: guesthouse

- id: meo-vac-tien-dat-hotel
  name: "Tien Dat Hotel"
  category: stay
  kind: Hotel
  lat: 23.16247
  lon: 105.40775
  address: "Meo Vac"
  sourceId: "osm:n13519670108"
  summary: "A central hotel for a night with your own door after the loop's shared sleeping floors."
  cover: guesthouse
