- id: cameron-highlands-mossy-forest
  name: Mossy Forest
  category: thingsToDo
  kind: Cloud forest
  lat: 4.52533
  lon: 101.3805
  address: Gunung Brinchang
  sourceId: wikivoyage:8b2a395989
  summary: A boardwalk through dripping, stunted forest near the top of Gunung Brinchang; check that it is open before paying for a ride up.

- id: cameron-highlands-boh-sungai-palas-tea-centre
  name: BOH Sungai Palas Tea Centre
  category: attraction
  kind: Tea estate
  lat: 4.44838
  lon: 101.42307
  address: Sungai Palas
  priceHint: Free tours
  sourceId: wikivoyage:222c3f7c8f
  summary: A terrace juts out over the tea slopes; go on a weekday, as the single-track road jams.

- id: cameron-highlands-robinson-waterfall
  name: Robinson Waterfall
  category: thingsToDo
  kind: Walk
  lat: 4.46467
  lon: 101.38667
  address: Tanah Rata
  sourceId: wikivoyage:6259ef7c0a
  summary: An easy first walk from Tanah Rata, though the path is slippery after rain.
  cover: jungle-waterfall

- id: cameron-highlands-sri-brinchang
  name: Sri Brinchang
  category: food
  kind: Indian restaurant
  lat: 4.47059
  lon: 101.3777
  address: 25 Main Rd, Tanah Rata
  sourceId: wikivoyage:900c5c0e61
  summary: Tandoori chicken and curries on Tanah Rata's main road, welcome after a cold, wet hike.
  cover: rice-plate

- id: cameron-highlands-traveller-bunker-hostel
  name: Traveller Bunker Hostel
  category: stay
  kind: Hostel
  lat: 4.46991
  lon: 101.37521
  address: Persiaran Camellia 4
  sourceId: osm:n6387009672
  summary: In the middle of Tanah Rata, so restaurants and tour desks are a few minutes' walk away.

- id: cameron-highlands-c-s-travel-and-tours
  name: C&S Travel and Tours
  category: tour
  kind: Tour agency
  lat: 4.47068
  lon: 101.37593
  address: Tanah Rata
  sourceId: osm:n4344367067
  summary: A central desk at which to price a tea estate trip; ask whether Mossy Forest entry is included.
