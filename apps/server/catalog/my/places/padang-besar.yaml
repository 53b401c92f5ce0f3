- id: padang-besar-gua-kelam
  name: Gua Kelam
  category: thingsToDo
  kind: Cave
  lat: 6.64411
  lon: 100.2017
  address: Kaki Bukit
  sourceId: wikivoyage:475d252b7b
  summary: A walkway follows a stream through an old tin-mining cave; go by taxi if you have half a day between trains.
  cover: cave-river

- id: padang-besar-arked-niaga
  name: Arked Niaga
  category: thingsToDo
  kind: Market
  lat: 6.6608
  lon: 100.32442
  address: Jalan Arked Pasar
  sourceId: wikivoyage:ac72f801e2
  summary: The border bazaar is the place to buy snacks and use up your last ringgit.

- id: padang-besar-station-resort
  name: "Station Resort"
  category: stay
  kind: Hotel
  lat: 6.66804
  lon: 100.32352
  address: "Padang Besar, Thailand"
  sourceId: "osm:n3316505082"
  summary: "On the Thai side of the border, so it only works before you enter Malaysia or after you leave."
