- id: denpasar-pasar-badung
  name: Pasar Badung
  category: thingsToDo
  kind: Market
  lat: -8.65655
  lon: 115.21248
  address: Jalan Gajah Mada
  sourceId: osm:w847886880
  summary: Bali's biggest market is busiest soon after dawn, with fruit, spices and temple offerings.

- id: denpasar-bajra-sandhi-monument
  name: Bajra Sandhi Monument
  localName: Monumen Bajra Sandhi
  category: attraction
  kind: Monument
  lat: -8.67167
  lon: 115.23389
  address: Jl. Raya Puputan No.142, Panjer, Kec. Denpasar Sel
  priceHint: Rp100,000
  sourceId: wikivoyage:8febc34431
  summary: A bell-shaped tower of history dioramas, in a park where the city comes to jog.

- id: denpasar-warung-mak-beng
  name: Warung Mak Beng
  category: food
  kind: Warung
  lat: -8.67364
  lon: 115.263
  address: Sanur
  sourceId: osm:n4182767353
  summary: A warung close to Sanur's harbour, well placed for a meal off the Penida boat.
  cover: rice-plate

- id: denpasar-kubu-tako-sanur-homestay
  name: Kubu Tako Sanur Homestay
  category: stay
  kind: Homestay
  lat: -8.70822
  lon: 115.2544
  address: Jalan Belanjong No. 17
  sourceId: osm:n14060452047
  summary: At the southern end of Sanur; allow for a 4 km ride to the Nusa Penida boats.

- id: denpasar-nine-dollar-hostel
  name: "Nine Dollar Hostel"
  category: stay
  kind: Hostel
  lat: -8.71194
  lon: 115.175
  address: "Jalan Pattimura 9, Legian"
  # priceHint source: https://www.hijabtraveler.com/2018/07/12/nginep-seru-rp70-000-doang-di-nine-dollar-hostel-bali/
  priceHint: "Rp70,000 (2018)"
  sourceId: "osm:n4921633022"
  summary: "Capsule beds in the busy resort area of Legian rather than in the city."
  cover: hostel-dorm

- id: denpasar-aquamarine-diving-bali
  name: "Aquamarine Diving Bali"
  category: tour
  kind: Dive centre
  lat: -8.67227
  lon: 115.16394
  address: "Jalan Petitenget"
  sourceId: "osm:n13992623201"
  summary: "Its office is about 6 km west of the city centre, so ask about pick-up before you travel there."
