- id: phonsavan-plain-of-jars-site-1
  name: Plain of Jars Site 1
  category: attraction
  kind: Archaeological site
  lat: 19.42958
  lon: 103.15423
  address: South-west of town, Phonsavan
  sourceId: "osm:w1564547715"
  summary: The largest and nearest site has about 300 stone jars among bomb craters; stay between the clearance markers.

- id: phonsavan-plain-of-jars-site-2
  name: Plain of Jars Site 2
  category: attraction
  kind: Archaeological site
  lat: 19.31908
  lon: 103.15377
  address: South of town, Phonsavan
  sourceId: "osm:w1564547716"
  summary: Jars under trees on two small hills, far quieter than Site 1.

- id: phonsavan-mag-uxo-visitor-centre
  name: MAG UXO Visitor Centre
  category: attraction
  kind: Exhibition
  lat: 19.45012
  lon: 103.22021
  address: Main street, Phonsavan
  sourceId: "osm:n2815736333"
  summary: Open until 20:00, so you can learn about bomb clearance on the evening before you visit the jars.

- id: phonsavan-kong-keo-guesthouse
  name: Kong Keo Guesthouse
  category: stay
  kind: Guesthouse
  lat: 19.45077
  lon: 103.22139
  address: Town centre, Phonsavan
  sourceId: "osm:n4349770617"
  summary: A central base for sharing transport to the jars; the bus station is over 4 km away.
  cover: guesthouse

- id: phonsavan-sousath-travel
  name: Sousath Travel
  category: tour
  kind: Tour agency
  lat: 19.45036
  lon: 103.21875
  address: Phonsavan
  sourceId: osm:n6387066087
  summary: A central office to ask about the jar sites. The listing dates from 2019, so check that it is open.
