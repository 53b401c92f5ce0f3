- id: lombok-tiu-kelep-waterfall
  name: Tiu Kelep Waterfall
  category: thingsToDo
  kind: Waterfall
  lat: -8.3113
  lon: 116.40373
  address: Senaru
  priceHint: Rp20,000
  sourceId: wikivoyage:a9d1c0e4a3
  summary: Wade upstream to a powerful fall on Rinjani's slopes; the ticket also covers Sindang Gila.
  cover: jungle-waterfall

- id: lombok-merese-hill
  name: Merese Hill
  category: attraction
  kind: Viewpoint
  lat: -8.91395
  lon: 116.31897
  address: Jl. Kuta-Lombok, Pujut District, Central Lombok Regency
  sourceId: wikivoyage:575e7115d8
  summary: A grassy headland east of Kuta for sunset; ride back before it is fully dark.

- id: lombok-selong-belanak-beach
  name: Selong Belanak Beach
  localName: Pantai Selong Belanak
  category: thingsToDo
  kind: Surf beach
  lat: -8.87024
  lon: 116.15973
  address: Selong Belanak
  sourceId: osm:r3898338
  summary: Gentle waves over sand make this the place for a first surf lesson.
  cover: island-beach

- id: lombok-mad-monkey-kuta
  name: Mad Monkey Kuta
  category: stay
  kind: Hostel
  lat: -8.89059
  lon: 116.27863
  address: Jalan Mawun
  sourceId: osm:n9965519625
  summary: In the middle of Kuta, on the road that leads west to the surf bays.

- id: lombok-bukit-senaru-homestay
  name: Bukit Senaru Homestay
  category: stay
  kind: Homestay
  lat: -8.30321
  lon: 116.40228
  address: Senaru
  sourceId: osm:w1132703985
  summary: In Senaru, for the waterfalls or the night before a Rinjani trek.

- id: lombok-wanua-adventure
  name: Wanua Adventure
  category: tour
  kind: Tour agency
  lat: -8.57791
  lon: 116.07527
  address: Mataram
  sourceId: osm:n6741523885
  summary: A tour office about 5 km from central Mataram; confirm the meeting point when you book.
