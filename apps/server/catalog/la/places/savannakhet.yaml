- id: savannakhet-dinosaur-museum
  name: Dinosaur Museum
  category: attraction
  kind: Museum
  lat: 16.5626
  lon: 104.7455
  address: Town centre, Savannakhet
  priceHint: from ₭10,000
  sourceId: "wikivoyage:1b9fe35709"
  summary: A couple of rooms of fossils dug up in the province; it closes for lunch.
  cover: museum

- id: savannakhet-that-ing-hang
  name: That Ing Hang
  category: attraction
  kind: Stupa
  lat: 16.6088
  lon: 104.8512
  address: North-east of town, Savannakhet
  sourceId: "wikivoyage:8c8a407234"
  summary: One of southern Laos's holiest stupas makes a half-day cycle; women are asked to wear a Lao skirt.

- id: savannakhet-night-market
  name: Night Market
  category: food
  kind: Night market
  lat: 16.55717
  lon: 104.74711
  address: Town centre, Savannakhet
  sourceId: "osm:w1474749630"
  summary: The liveliest spot in a quiet town for grilled skewers and papaya salad.
  cover: night-market

- id: savannakhet-pilgrims-kitchen-and-inn
  name: Pilgrim's Kitchen and Inn
  category: stay
  kind: Guesthouse
  lat: 16.56753
  lon: 104.74461
  address: North of the old quarter, Savannakhet
  sourceId: "osm:n5132647722"
  summary: Rooms with an Indian and Western kitchen, a little over 1 km from the bus station; check ahead on Sundays.
  cover: guesthouse
