- id: langkawi-skycab
  name: SkyCab
  category: thingsToDo
  kind: Cable car
  lat: 6.38644
  lon: 99.66241
  address: Gunung Machinchang
  sourceId: wikivoyage:907d366dc3
  summary: A very steep ride up Gunung Machinchang to the Sky Bridge; go on a clear morning, as wind stops it.

- id: langkawi-kilim-karst-geoforest-park
  name: Kilim Karst Geoforest Park
  category: thingsToDo
  kind: Mangroves
  lat: 6.39054
  lon: 99.88392
  address: Langkawi
  sourceId: osm:w987444012
  summary: Boats wind between mangroves and limestone towers; choose an operator that does not feed the eagles.
  cover: kayak

- id: langkawi-seven-wells-waterfall
  name: Seven Wells Waterfall
  category: thingsToDo
  kind: Waterfall
  lat: 6.38176
  lon: 99.67289
  address: Langkawi
  sourceId: wikivoyage:166326bb05
  summary: A long staircase leads to rock pools above the falls, near enough to the cable car to do both in a day.
  cover: jungle-waterfall

- id: langkawi-pantai-cenang
  name: Pantai Cenang
  localName: Pantai Chenang
  category: attraction
  kind: Beach
  lat: 6.29576
  lon: 99.72239
  address: Pantai Cenang
  sourceId: wikivoyage:94f9284f2b
  summary: The main beach faces the sunset; keep clear of the jet ski lanes and heed jellyfish warnings.
  cover: island-beach

- id: langkawi-arch-dormitorio-cenang
  name: Arch Dormitorio Cenang
  category: stay
  kind: Hostel
  lat: 6.28851
  lon: 99.72881
  address: Jalan Pantai Chenang No. 1-2
  sourceId: osm:n13019269002
  summary: On Cenang's main strip, so you can reach the beach and dinner without a scooter.

- id: langkawi-love-island-tours
  name: Love Island Tours
  category: tour
  kind: Tour agency
  lat: 6.29079
  lon: 99.72782
  address: Pantai Cenang
  sourceId: osm:n4400709844
  summary: One of several Cenang desks within a few minutes of each other, so compare boat trip prices on foot.
