- id: battambang-phnom-sampeau-bat-cave
  name: Phnom Sampeau Bat Cave
  category: attraction
  kind: Bat cave
  lat: 13.02668
  lon: 103.09958
  address: Phnom Sampeau, Battambang
  sourceId: "osm:n2393687557"
  summary: Be at the foot of the hill before dusk, when bats stream out in a ribbon that lasts half an hour or more.

- id: battambang-phare-ponleu-selpak-circus
  name: Phare Ponleu Selpak Circus
  category: thingsToDo
  kind: Circus
  lat: 13.11147
  lon: 103.18534
  address: West of the centre, Battambang
  sourceId: "osm:n12133637067"
  summary: Battambang's circus; check the schedule before you fix your nights in town.

- id: battambang-soksabike
  name: Soksabike
  category: tour
  kind: Bicycle tours
  lat: 13.10103
  lon: 103.19906
  address: Town centre, Battambang
  sourceId: "osm:n4265463889"
  summary: A social enterprise whose half-day and full-day countryside rides share their takings with families along the way.

- id: battambang-jaan-bai
  name: Jaan Bai
  category: food
  kind: Restaurant
  lat: 13.10152
  lon: 103.19872
  address: Street 2, Battambang
  sourceId: "osm:n4156700490"
  summary: A restaurant among the old shophouses of Street 2, open daily for lunch and dinner.
  cover: rice-plate

- id: battambang-social-backpacker-hostel
  name: Social Backpacker Hostel
  category: stay
  kind: Hostel
  lat: 13.10257
  lon: 103.19672
  address: Town centre, Battambang
  sourceId: "osm:n13673675457"
  summary: About 500 m from the bus offices and an easy walk from the old streets by the river.
  cover: hostel-dorm

- id: battambang-the-real-place-hostel
  name: "The Real Place Hostel"
  category: stay
  kind: Hostel
  lat: 13.10067
  lon: 103.19793
  address: "Street 2.5, Battambang"
  priceHint: "from US$2 (2024)"
  sourceId: "wikivoyage:wv-kh-e5f4abcb67"
  summary: "Very cheap beds in the grid of numbered streets at the centre of town."
  cover: hostel-dorm
