- id: ben-tre-coconut-candy-factory
  name: "Coconut Candy Factory"
  category: thingsToDo
  kind: Workshop
  lat: 10.22766
  lon: 106.35584
  address: "379C Nguyen Van Tu, Ben Tre"
  sourceId: "wikivoyage:302e3c920a"
  summary: "See the province's chewy sweet boiled, cut and wrapped, and taste it warm."

- id: ben-tre-vinh-trang-pagoda
  name: "Vinh Trang Pagoda"
  localName: "Chùa Vĩnh Tràng"
  category: attraction
  kind: Pagoda
  lat: 10.36287
  lon: 106.37354
  address: "14 km north of Ben Tre"
  sourceId: "wikivoyage:559b2c1e47"
  summary: "Giant Buddhas and a half-European facade in My Tho, on the way from Saigon."

- id: ben-tre-market
  name: "Ben Tre Market"
  localName: "Chợ Bến Tre"
  category: food
  kind: Market
  lat: 10.23501
  lon: 106.37606
  address: "Ben Tre"
  sourceId: "osm:w230395498"
  summary: "Buy pomelo and fresh coconuts by the river before cycling into the groves."

- id: ben-tre-ba-danh-homestay
  name: "Ba Danh Homestay"
  category: stay
  kind: Homestay
  lat: 10.22161
  lon: 106.3967
  address: "Ben Tre"
  sourceId: "osm:n4561880422"
  summary: "About 3 km outside the centre, so ask for directions or a pickup before you arrive."
  cover: guesthouse

- id: ben-tre-hung-vuong-hotel
  name: "Hung Vuong Hotel"
  localName: "Khách sạn Hùng Vương"
  category: stay
  kind: Hotel
  lat: 10.23458
  lon: 106.37416
  address: "166 Hung Vuong, Ben Tre"
  sourceId: "osm:n3765138858"
  summary: "On the riverfront road in town, for those who want to walk to the market."
  cover: guesthouse

- id: ben-tre-tuan-phuong-travel
  name: "Tuan Phuong Travel"
  localName: "Cty TNHH Du Lịch và Vận Tải Tuấn Phương"
  category: tour
  kind: Tour agency
  lat: 10.27686
  lon: 106.38845
  address: "5 km north of Ben Tre"
  sourceId: "osm:n14241383967"
  summary: "A tour and transport company outside town; ask about a pickup before you make the trip."
