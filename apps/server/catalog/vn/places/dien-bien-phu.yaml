- id: dien-bien-phu-a1-hill
  name: "A1 Hill"
  localName: "Đồi A1"
  category: attraction
  kind: Battlefield
  lat: 21.38322
  lon: 103.01599
  address: "Dien Bien Phu"
  sourceId: "osm:n3294335515"
  summary: "Trenches and a huge mine crater survive on the most fought-over French position."

- id: dien-bien-phu-victory-museum
  name: "Dien Bien Phu Victory Museum"
  category: attraction
  kind: Museum
  lat: 21.38074
  lon: 103.01519
  address: "Dien Bien Phu"
  sourceId: "osm:n3294335517"
  summary: "Start here, where a wraparound painting of the siege makes sense of the sites outside."

- id: dien-bien-phu-victory-monument
  name: "Victory Monument"
  localName: "Tượng đài chiến thắng Điện Biên Phủ"
  category: thingsToDo
  kind: Viewpoint
  lat: 21.39211
  lon: 103.01888
  address: "Dien Bien Phu"
  sourceId: "osm:n4275610390"
  summary: "Climb the long staircase to see how completely the hills overlook the valley the French chose to hold."

- id: dien-bien-phu-yen-ninh
  name: "Yen Ninh"
  category: food
  kind: Restaurant
  lat: 21.39605
  lon: 103.02051
  address: "Dien Bien Phu"
  sourceId: "osm:n4693157590"
  summary: Vegetarian Vietnamese cooking until 22:00, for a proper meal the night before the long bus to Laos.

- id: dien-bien-phu-frontier-hostel-tours
  name: "Frontier Hostel & Tours"
  category: stay
  kind: Hostel
  lat: 21.39295
  lon: 103.01101
  address: "Dien Bien Phu"
  sourceId: "osm:n11002829005"
  summary: "A rare hostel this far west, and a good place to ask for recent news of the Tay Trang border."
  cover: hostel-dorm

- id: dien-bien-phu-tam-tam-travel
  name: "Tam Tam Travel"
  category: tour
  kind: Travel agency
  lat: 21.40251
  lon: 103.02397
  address: "Võ Nguyên Giáp, Dien Bien Phu"
  sourceId: "osm:n4487124289"
  summary: "A place to ask about a guide or driver for the battlefield sites. Its listing dates from 2016, so confirm that it is still open."
