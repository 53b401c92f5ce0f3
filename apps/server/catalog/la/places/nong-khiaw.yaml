- id: nong-khiaw-nang-none-viewpoint
  name: Nang None Viewpoint
  localName: ທິວທັດພູນາງໂນນ 1
  category: thingsToDo
  kind: Viewpoint
  lat: 20.57552
  lon: 102.6082
  address: Above the village, Nong Khiaw
  sourceId: "osm:n4914478022"
  summary: Climb the Sleeping Woman mountain early for cloud in the valley, and never leave the path, as wartime bombs remain.

- id: nong-khiaw-pha-tok-cave
  name: Pha Tok Cave
  category: attraction
  kind: Cave
  lat: 20.55318
  lon: 102.62953
  address: East of the bridge, Nong Khiaw
  sourceId: "osm:n3294134845"
  summary: Villagers sheltered from bombing in these chambers, a 3 km walk or cycle from town; bring a torch.

- id: nong-khiaw-mama-alex-restaurant
  name: Mama Alex Restaurant
  category: food
  kind: Restaurant
  lat: 20.56885
  lon: 102.6168
  address: Ban Sop Houn, Nong Khiaw
  sourceId: "osm:n4323884695"
  summary: Open from 07:00 until late, for breakfast after a sunrise climb.
  cover: rice-plate

- id: nong-khiaw-q-adventure-tour
  name: Q Adventure Tour
  category: tour
  kind: Tour agency
  lat: 20.56927
  lon: 102.61721
  address: Nong Khiaw
  sourceId: "osm:n4059892466"
  summary: Open late, so you can arrange a river day after the afternoon van gets in.
  cover: kayak

- id: nong-khiaw-mountain-view-hostel
  name: Mountain View Hostel
  category: stay
  kind: Hostel
  lat: 20.56617
  lon: 102.61726
  address: Ban Sop Houn, Nong Khiaw
  sourceId: "osm:n13540044701"
  summary: Across the bridge from the bus station and pier, on the bank with most of the restaurants.
  cover: hostel-dorm
