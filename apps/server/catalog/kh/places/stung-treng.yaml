- id: stung-treng-asia-van-transfer
  name: Asia Van Transfer
  category: tour
  kind: Van office and restaurant
  lat: 13.53044
  lon: 105.97766
  address: Riverside, Stung Treng
  sourceId: "osm:n11882575069"
  summary: A van company's office and restaurant, at which to ask about seats to Siem Reap or the Lao border.

- id: stung-treng-sun-tha-guest-house
  name: Sun Tha Guest House
  category: stay
  kind: Guesthouse
  lat: 13.52882
  lon: 105.97138
  address: Town centre, Stung Treng
  sourceId: "osm:n2145521840"
  summary: A central bed for breaking the border journey; ask your driver to drop you in town, as some bus offices are 1.5 km out.
  cover: guesthouse
