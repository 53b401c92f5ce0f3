- id: yen-minh-tham-ma-pass
  name: "Tham Ma Pass"
  localName: "Dốc Thẩm Mã"
  category: attraction
  kind: Mountain pass
  lat: 23.16892
  lon: 105.19415
  address: "8 km north-east of Yen Minh"
  priceHint: "Free"
  sourceId: "osm:n5516812423"
  summary: "Stop at the top and look back for the much-photographed stack of hairpins."
  cover: mountain-pass

- id: yen-minh-lung-khuy-cave
  name: "Lung Khuy Cave"
  localName: "Động Lùng Khúy"
  category: thingsToDo
  kind: Cave
  lat: 23.07877
  lon: 105.01992
  address: "13 km west of Yen Minh"
  sourceId: "osm:n4518601444"
  summary: "An uphill walk from the road leads to a lit cave, a good leg-stretch on the loop's first day."

- id: yen-minh-lung-tam-linen-cooperative
  name: "Lung Tam Linen Cooperative"
  category: thingsToDo
  kind: Workshop
  lat: 23.04869
  lon: 105.04302
  address: "13 km south-west of Yen Minh"
  sourceId: "osm:n5417771221"
  summary: "Watch Hmong weavers turn hemp into indigo-dyed cloth, and buy from the people who made it."

- id: yen-minh-market
  name: "Yen Minh Market"
  localName: "Chợ Yên Minh"
  category: food
  kind: Market
  lat: 23.11945
  lon: 105.14066
  address: "Yen Minh"
  sourceId: "osm:n8042146303"
  summary: "Buy fruit and water in the middle of town before the climb towards Dong Van."

- id: yen-minh-bong-bang-homestay
  name: "Bong Bang Homestay"
  category: stay
  kind: Homestay
  lat: 23.11699
  lon: 105.13822
  address: "Yen Minh"
  sourceId: "osm:n6119359087"
  summary: "In Yen Minh itself, so fuel and breakfast are close when you set off on day two."
  cover: guesthouse

- id: yen-minh-milk-milk-homestay
  name: "Milk Milk Homestay"
  category: stay
  kind: Homestay
  lat: 23.11686
  lon: 105.1378
  address: "Yen Minh"
  sourceId: "osm:n12809567801"
  summary: "A hostel-style loop stop that can be lively at night; ask for a bed away from the common area."
  cover: guesthouse
