- id: vang-vieng-blue-lagoon-1
  name: Blue Lagoon 1
  category: thingsToDo
  kind: Swimming hole
  lat: 18.92669
  lon: 102.39563
  address: Ban Na Thong, Vang Vieng
  sourceId: "osm:n1530714712"
  summary: The nearest and busiest lagoon is calm only early on; bring a torch for Poukham Cave above it.

- id: vang-vieng-nam-xay-viewpoint
  name: Nam Xay Viewpoint
  category: thingsToDo
  kind: Viewpoint
  lat: 18.92368
  lon: 102.38678
  address: West of the Nam Song, Vang Vieng
  priceHint: about ₭20,000
  sourceId: "osm:n11127497437"
  summary: A steep half-hour scramble to a karst summit; it needs trainers and is treacherous after rain.

- id: vang-vieng-tham-jang
  name: Tham Jang
  category: attraction
  kind: Cave
  lat: 18.90932
  lon: 102.44211
  address: South of town, Vang Vieng
  sourceId: "osm:n653284512"
  summary: A lit cave with steps and a valley view, close enough to walk to; it shuts for lunch.

- id: vang-vieng-nam-song-tubing
  name: Nam Song Tubing
  category: thingsToDo
  kind: Tubing
  lat: 18.92626
  lon: 102.4474
  address: Town centre, Vang Vieng
  sourceId: "wikivoyage:7e6a917a84"
  summary: Start before noon, wear a life jacket and drink afterwards, as the river runs dangerously fast in the rains.

- id: vang-vieng-green-discovery
  name: Green Discovery Vang Vieng
  category: tour
  kind: Adventure tours
  lat: 18.92598
  lon: 102.44911
  address: Town centre, Vang Vieng
  sourceId: "osm:n1204189955"
  summary: Ask here about guided kayaking and caving, and what safety equipment is included.
  cover: kayak

- id: vang-vieng-veggie-tables
  name: Veggie Tables
  category: food
  kind: Vegetarian restaurant
  lat: 18.92616
  lon: 102.44946
  address: Town centre, Vang Vieng
  sourceId: "osm:n2265522650"
  summary: Lao and Thai dishes from a wholly meat-free kitchen, open all day.

- id: vang-vieng-mad-monkey
  name: Mad Monkey Vang Vieng
  category: stay
  kind: Hostel
  lat: 18.92965
  lon: 102.44879
  address: North end of the centre, Vang Vieng
  sourceId: "osm:n12709647801"
  summary: Listed as open all night, which helps when an evening train or van runs late.
  cover: hostel-dorm

- id: vang-vieng-pans-place
  name: Pan's Place
  category: stay
  kind: Hostel
  lat: 18.92222
  lon: 102.44886
  address: 123 Main Street, Vang Vieng
  sourceId: "osm:n2886422455"
  summary: On the main street, about 450 m south of the tubing office and the busiest bars.
  cover: hostel-dorm
