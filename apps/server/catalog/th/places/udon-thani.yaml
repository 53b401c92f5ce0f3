- id: udon-thani-red-lotus-lake
  name: Red Lotus Lake
  category: thingsToDo
  kind: Boat trip
  lat: 17.21238
  lon: 103.03447
  address: Tambon Chiang Haeo, Kumphawapi District, Udon Thani
  sourceId: "wikivoyage:e40ece4b72"
  summary: Share a boat at dawn between December and February, because the pink lilies close by late morning.

- id: udon-thani-ud-town
  name: UD Town
  localName: ยูดีทาวน์
  category: food
  kind: Food and bars
  lat: 17.40344
  lon: 102.8047
  address: By the railway station, Udon Thani
  sourceId: "osm:w668488526"
  summary: An open-air strip of food and bars that fills the wait for the night train.
  cover: night-market

- id: udon-thani-oldie-and-sleepy-hostel
  name: Oldie and Sleepy Hostel
  category: stay
  kind: Hostel
  lat: 17.40592
  lon: 102.797
  address: 35/26 Adulyadech Road, Udon Thani
  sourceId: "osm:n4527677689"
  summary: Under 500 m from the central bus terminal, handy for a morning bus to Vientiane.
  cover: hostel-dorm
