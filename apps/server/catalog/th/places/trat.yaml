- id: trat-museum
  name: Trat Museum
  category: attraction
  kind: Museum
  lat: 12.24231
  lon: 102.51545
  address: Town centre, Trat
  sourceId: "osm:w232900212"
  summary: An hour on the province's sea trade and brief French occupation; closed on Mondays.
  cover: museum

- id: trat-np-guest-house
  name: NP Guest House
  category: stay
  kind: Hostel
  lat: 12.24206
  lon: 102.51163
  address: Old town, Trat
  sourceId: "osm:n11905273569"
  summary: An old-town bed for when you miss the last Koh Chang ferry, a little over 1 km from the bus terminal.
  cover: hostel-dorm
