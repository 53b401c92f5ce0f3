- id: labuan-bajo-komodo-national-park
  name: Komodo National Park
  localName: Taman Nasional Komodo
  category: thingsToDo
  kind: National park
  lat: -8.54
  lon: 119.48
  address: Komodo Island
  sourceId: wikivoyage:6e62493519
  summary: Dragons are seen only on foot with a ranger; check your boat's life jackets and which fees are included.

- id: labuan-bajo-fish-market
  name: Fish Market
  category: food
  kind: Seafood stalls
  lat: -8.48875
  lon: 119.87586
  address: Jl. Soekarno Hatta
  sourceId: wikivoyage:bbdf89ff64
  summary: Point at a fish, agree the price and have it grilled on the waterfront.
  cover: night-market

- id: labuan-bajo-rangko-cave
  name: Rangko Cave
  category: thingsToDo
  kind: Cave
  lat: -8.43308
  lon: 119.9641
  address: Rangko
  sourceId: osm:n4984094022
  summary: Swim in a saltwater cave pool, lit by the sun in the early afternoon.
  cover: cave-river

- id: labuan-bajo-seaesta-komodo
  name: Seaesta Komodo
  category: stay
  kind: Hostel
  lat: -8.48937
  lon: 119.87778
  address: Jalan Soekarno Hatta
  sourceId: osm:n6763635485
  summary: Within walking distance of the harbour, where day boats leave around dawn.

- id: labuan-bajo-alexandra-komodo-tours
  name: Alexandra Komodo Tours
  category: tour
  kind: Tour agency
  lat: -8.49548
  lon: 119.87875
  address: Jln. Soekarno Hatta
  sourceId: osm:n5442591123
  summary: The office opens from 16:00 to 20:00; ask which boat you would be on and how many it carries.
