- id: kratie-kampi-dolphin-pool
  name: Kampi Dolphin Pool
  category: thingsToDo
  kind: Dolphin watching
  lat: 12.60896
  lon: 106.00226
  address: Kampi, Kratie
  priceHint: about US$7–12
  sourceId: "osm:n7081342085"
  summary: Irrawaddy dolphins are easiest to see at low water, early or late in the day; ask your boatman to cut the engine.
  cover: river-slowboat

- id: kratie-koh-trong-community-centre
  name: Koh Trong Community Centre
  category: tour
  kind: Bicycle hire
  lat: 12.48447
  lon: 106.00545
  address: Koh Trong, Kratie
  sourceId: "osm:w954473322"
  summary: Take the little ferry from town and hire a bicycle here to circle an island of pomelo orchards.

- id: kratie-wat-phnom-sambok
  name: Wat Phnom Sambok
  category: attraction
  kind: Temple
  lat: 12.56276
  lon: 106.0202
  address: Road to Kampi, Kratie
  sourceId: "osm:n613272106"
  summary: A hilltop meditation temple that breaks the ride to the dolphins.
  cover: golden-temple

- id: kratie-le-tonle-guesthouse
  name: Le Tonlé Guesthouse
  category: stay
  kind: Guesthouse
  lat: 12.49304
  lon: 106.01577
  address: North of the market, Kratie
  sourceId: "osm:n11897000769"
  summary: Near the river about 1 km from the bus station, on the side of town that leads to Kampi.
  cover: guesthouse

- id: kratie-morokot-guest-house
  name: "Morokot Guest House"
  category: stay
  kind: Guesthouse
  lat: 12.48381
  lon: 106.01754
  address: "Kratie"
  priceHint: "US$5 (2023)"
  sourceId: "wikivoyage:wv-kh-14c35bd195"
  summary: "Low-priced rooms in the town centre, a short walk from the Mekong."
  cover: guesthouse
