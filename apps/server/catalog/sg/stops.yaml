- id: singapore-woodlands
  name: Woodlands Train Checkpoint
  destinationId: singapore
  lat: 1.44503
  lon: 103.76999
  sourceId: osm:n2014918590

- id: singapore-queen-street
  name: Queen Street Bus Terminal
  destinationId: singapore
  lat: 1.30345
  lon: 103.85661
  sourceId: osm:n4426007148

- id: singapore-city-centre
  name: Singapore city centre (pickup varies)
  destinationId: singapore
  lat: 1.30118
  lon: 103.859
