- id: el-nido-el-dive
  name: El Dive
  category: tour
  kind: Dive centre
  lat: 11.18212
  lon: 119.39223
  address: Hama Street
  sourceId: wikivoyage:039484b3a8
  summary: A dive shop on Hama Street, for seeing Bacuit Bay from below the tour boats.

- id: el-nido-trattoria-altrove
  name: Trattoria Altrove
  category: food
  kind: Italian restaurant
  lat: 11.18159
  lon: 119.39177
  address: El Nido town
  sourceId: osm:n4566699791
  summary: An Italian dinner in town for the evening when you cannot face more grilled fish.

- id: el-nido-artcafe
  name: Artcafe
  category: food
  kind: Cafe
  lat: 11.18008
  lon: 119.38796
  address: El Nido town
  sourceId: osm:n10956193305
  summary: A central place to eat, close to the beach where island boats board.
  cover: coffee

- id: el-nido-lally-and-abett-beach-hotel
  name: Lally and Abett Beach Hotel
  category: stay
  kind: Hotel
  lat: 11.18083
  lon: 119.39058
  address: M. Quezon Street
  sourceId: osm:n2106848911
  summary: On the town beach, so the island-hopping boats are on your doorstep.

- id: el-nido-the-cavern-pod-hotel
  name: The Cavern Pod Hotel
  category: stay
  kind: Pod hotel
  lat: 11.16712
  lon: 119.39698
  address: Puerto Princesa North Road, Corong-Corong
  sourceId: osm:n4924452421
  summary: Pods and a cafe on the highway at Corong-Corong, about 500 m from the van terminal.

- id: el-nido-frendz
  name: Frendz
  category: food
  kind: Restaurant
  lat: 11.18133
  lon: 119.39185
  address: El Nido town
  sourceId: osm:n11148374216
  summary: A place to eat in the town centre, within a walk of the island-hopping beach.

- id: el-nido-nacpan-beach-shuttle
  name: Nacpan Beach shuttle
  category: tour
  kind: Beach shuttle
  lat: 11.17854
  lon: 119.3911
  address: El Nido town
  sourceId: osm:n13518302626
  summary: Shuttles leave here several times a day for the long beach to the north, a good plan when boats are cancelled.
  cover: island-beach
