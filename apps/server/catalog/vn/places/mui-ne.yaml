- id: mui-ne-white-sand-dunes
  name: "White Sand Dunes"
  localName: "Đồi Cát Trắng"
  category: attraction
  kind: Sand dunes
  lat: 11.0703
  lon: 108.43
  address: "27 km north-east of Mui Ne"
  sourceId: "wikivoyage:0440eb35f1"
  summary: "The larger dunes are the goal of the sunrise jeep trips, and you can walk up without hiring a quad bike."

- id: mui-ne-red-sand-dunes
  name: "Red Sand Dunes"
  localName: "Đồi cát bay Mũi Né"
  category: attraction
  kind: Sand dunes
  lat: 10.9487
  lon: 108.296
  address: "9 km east of Mui Ne"
  sourceId: "wikivoyage:740a578c0c"
  summary: "Roadside dunes best at sunset; agree the price before taking a plastic sledge."

- id: mui-ne-fairy-stream
  name: "Fairy Stream"
  localName: "Suối Tiên"
  category: thingsToDo
  kind: Walk
  lat: 10.9583
  lon: 108.2625
  address: "5 km east of Mui Ne"
  sourceId: "wikivoyage:cd9709cabc"
  summary: "Wade barefoot up an ankle-deep stream between red and white sand cliffs."

- id: mui-ne-fishing-harbour
  name: "Mui Ne Fishing Harbour"
  category: attraction
  kind: Harbour
  lat: 10.9407
  lon: 108.2793
  address: "7 km east of Mui Ne"
  sourceId: "wikivoyage:2eec66efd4"
  summary: "Come soon after dawn to see the catch brought ashore in round basket boats."

- id: mui-ne-bo-ke-street
  name: "Bo Ke Street"
  category: food
  kind: Seafood
  lat: 10.95444
  lon: 108.2219
  address: "122 Nguyễn Đình Chiểu, Mui Ne"
  sourceId: "wikivoyage:9f45561b01"
  summary: "A row of basic barbecue places where you choose from the tanks; try the scallops and watch the weighing."

- id: mui-ne-pit-stop-food-court
  name: "Pit Stop Food Court"
  category: food
  kind: Food court
  lat: 10.95489
  lon: 108.22357
  address: "193 Nguyễn Đình Chiểu, Mui Ne"
  sourceId: "osm:n5358969221"
  summary: "Several cuisines around one beer garden, which settles a group's argument over dinner."

- id: mui-ne-hills-backpackers
  name: "Mui Ne Hills Backpackers"
  category: stay
  kind: Hostel
  lat: 10.94922
  lon: 108.19914
  address: "Mui Ne"
  sourceId: "osm:n6518167187"
  summary: "Up the slope behind the coast road, towards the western end of the strip."
  cover: hostel-dorm

- id: mui-ne-miami-hostel
  name: "Miami Hostel"
  category: stay
  kind: Hostel
  lat: 10.95322
  lon: 108.21485
  address: "137 Nguyễn Đình Chiểu, Mui Ne"
  sourceId: "osm:n6887837086"
  summary: "Midway along the strip, with places to eat on either side and the seafood row a walk away."
  cover: hostel-dorm

- id: mui-ne-thien-son-guesthouse
  name: "Thien Son Guesthouse"
  category: stay
  kind: Guesthouse
  lat: 10.95322
  lon: 108.21634
  address: "102 Nguyen Dinh Chieu, Mui Ne"
  priceHint: "from ₫250,000"
  sourceId: "wikivoyage:wv-vn-ea5f5d94a1"
  summary: "Large private rooms on the main road; have a translation app ready."
  cover: guesthouse

- id: mui-ne-dima-tour
  name: "Dima-Tour"
  category: tour
  kind: Tour agency
  lat: 10.9444
  lon: 108.19537
  address: "45D Nguyễn Đình Chiểu, Mui Ne"
  sourceId: "osm:n7094728185"
  summary: "One of the agency's several offices on the coast road. It opens at noon, so arrange an early start the day before."
