- id: phnom-penh-river-port
  name: Phnom Penh passenger port (Sisowath Quay)
  destinationId: phnom-penh
  lat: 11.57555
  lon: 104.92765
  sourceId: osm:n442866264

- id: penang-komtar
  name: Komtar, George Town
  destinationId: penang
  lat: 5.4141
  lon: 100.33059
  sourceId: osm:n608415496
