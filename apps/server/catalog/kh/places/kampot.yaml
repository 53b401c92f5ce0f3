- id: kampot-la-plantation
  name: La Plantation
  category: tour
  kind: Pepper farm
  lat: 10.61195
  lon: 104.31607
  address: Countryside east of Kampot
  sourceId: "osm:n4613042191"
  summary: A farm at which to see Kampot pepper growing; share a tuk-tuk for the bumpy ride out.

- id: kampot-bokor-hill-station
  name: Bokor Hill Station
  category: attraction
  kind: Hill station
  lat: 10.6237
  lon: 104.02762
  address: Bokor National Park, Kampot
  sourceId: "wikivoyage:05786357c3"
  summary: A winding road climbs about 1,000 m to French-era buildings in the mist; take a jacket and a full tank.
  cover: mountain-pass

- id: kampot-green-cathedral
  name: Green Cathedral
  category: thingsToDo
  kind: Kayaking
  lat: 10.64761
  lon: 104.18003
  address: Upriver from town, Kampot
  sourceId: "osm:n6109117486"
  summary: Paddle a narrow loop of the river under arching nipa palms, early or late for shade.
  cover: kayak

- id: kampot-epic-arts-cafe
  name: Epic Arts Cafe
  category: food
  kind: Café
  lat: 10.60747
  lon: 104.18425
  address: Old town, Kampot
  sourceId: "osm:n1608161638"
  summary: Cakes and sandwiches from a café that a charity runs to help local disabled people.
  cover: coffee

- id: kampot-monkey-republic
  name: Monkey Republic
  category: stay
  kind: Hostel
  lat: 10.60742
  lon: 104.18409
  address: Street 730, Kampot
  sourceId: "osm:n4123577989"
  summary: About 300 m from the bus offices, and walkable to the old town.
  cover: hostel-dorm

- id: kampot-karma-traders
  name: Karma Traders Kampot
  category: stay
  kind: Hostel
  lat: 10.62279
  lon: 104.17209
  address: Makprang Road, Kampot
  sourceId: "osm:w1056873814"
  summary: Nearly 2 km north of the centre on the way upriver, so count on a bicycle or tuk-tuk.
  cover: hostel-dorm

- id: kampot-birds-nest-bar-backpackers
  name: "Birds Nest Bar & Backpackers"
  category: stay
  kind: Hostel
  lat: 10.60807
  lon: 104.17932
  address: "Old Market Street, Kampot"
  priceHint: "dorms US$3 (2017)"
  sourceId: "wikivoyage:wv-kh-6c3147216a"
  summary: "A bar with dorms and double rooms in the old centre; confirm that it is open before you count on it."
  cover: hostel-dorm
