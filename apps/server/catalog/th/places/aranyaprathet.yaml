- id: aranyaprathet-indochina-hotel
  name: Indochina Hotel
  category: stay
  kind: Hotel
  lat: 13.70616
  lon: 102.50927
  address: Aranyaprathet
  sourceId: "osm:n2128410771"
  summary: "A hotel in town for essential trips only: it lies inside the 20 km border warning zone, so confirm that it is open."
  cover: guesthouse
