- id: dumaguete-sans-rival
  name: Sans Rival
  category: food
  kind: Restaurant
  lat: 9.3085
  lon: 123.30949
  address: Dumaguete
  sourceId: wikivoyage:e4eb8803be
  summary: A place to eat by the seafront promenade, for the wait before a ferry.
  cover: coffee

- id: dumaguete-silliman-anthropology-museum
  name: Silliman Anthropology Museum
  category: attraction
  kind: Museum
  lat: 9.3105
  lon: 123.3068
  address: Rizal Boulevard
  sourceId: wikivoyage:67f84f0837
  summary: The university's collection gives useful background on island cultures before you cross to Siquijor.
  cover: museum

- id: dumaguete-eldorado-beach-resort
  name: Eldorado Beach Resort
  category: stay
  kind: Beach resort
  lat: 9.19229
  lon: 123.27151
  address: Lipayo, Dauin
  sourceId: osm:n1191398444
  summary: On the Dauin coast, about 13 km south of the city and on the same shore as the Apo Island boats.
  cover: bungalow
