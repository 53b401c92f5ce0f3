- id: chau-doc-sam-mountain
  name: "Sam Mountain"
  localName: "Núi Sam"
  category: thingsToDo
  kind: Viewpoint
  lat: 10.67524
  lon: 105.07635
  address: "6 km south-west of Chau Doc"
  sourceId: "wikivoyage:e1fc500971"
  summary: "The only hill for miles gives a sunset view over flat rice fields into Cambodia."

- id: chau-doc-tra-su-forest
  name: "Tra Su Forest"
  localName: "Rừng Tràm Trà Sư"
  category: thingsToDo
  kind: Boat trip
  lat: 10.57297
  lon: 105.04714
  address: "17 km south-west of Chau Doc"
  sourceId: "osm:n9992439396"
  summary: "Glide through flooded cajuput trees and duckweed, greenest from September to November."

- id: chau-doc-hang-pagoda
  name: "Hang Pagoda"
  localName: "Chùa Hang"
  category: attraction
  kind: Pagoda
  lat: 10.67701
  lon: 105.07333
  address: "6 km south-west of Chau Doc"
  sourceId: "osm:w1189409894"
  summary: "Terraces and a cave shrine climb the quieter side of Sam Mountain."

- id: chau-doc-be-hai-bun-ca
  name: "Be Hai Bun Ca"
  localName: "Bé Hai Bún Cá"
  category: food
  kind: Noodle shop
  lat: 10.70483
  lon: 105.11615
  address: "Chau Doc"
  sourceId: "osm:n14280531581"
  summary: "Chau Doc's own breakfast is bún cá, snakehead fish in a turmeric broth."
  cover: noodle-bowl

- id: chau-doc-market
  name: "Chau Doc Market"
  localName: "Chợ Châu Đốc"
  category: food
  kind: Market
  lat: 10.71107
  lon: 105.11885
  address: "Chau Doc"
  sourceId: "osm:w116866865"
  summary: "Follow your nose to the pyramids of mắm, the fermented fish that the town is known for."

- id: chau-doc-hero-hostel
  name: "Hero Hostel"
  category: stay
  kind: Hostel
  lat: 10.70696
  lon: 105.12391
  address: "Chau Doc"
  sourceId: "osm:n13518302226"
  summary: "A hostel bed in town for the night before the morning boat to Phnom Penh."
  cover: hostel-dorm

- id: chau-doc-khoa-chau-doc-homestay
  name: "Khoa Chau Doc Homestay"
  category: stay
  kind: Homestay
  lat: 10.70897
  lon: 105.11777
  address: "116 Nguyễn Văn Thoại, Chau Doc"
  sourceId: "osm:n11510670169"
  summary: "Near the central market, where you can spend your last dong on food for the journey."
  cover: guesthouse

- id: chau-doc-hoa-sen-tours
  name: "Hoa Sen Tours"
  category: tour
  kind: Tour agency
  lat: 10.70965
  lon: 105.11791
  address: "14 Nguyễn Hữu Cảnh, Chau Doc"
  sourceId: "osm:n5968520107"
  summary: "A central office to ask about river trips. The listing dates from 2018, so check that it is open."
