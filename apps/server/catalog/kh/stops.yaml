- id: phnom-penh-bus-station
  name: Phnom Penh bus offices (Giant Ibis)
  destinationId: phnom-penh
  lat: 11.57724
  lon: 104.91953
  sourceId: "osm:n5558714621"

- id: phnom-penh-railway-station
  name: Phnom Penh railway station
  destinationId: phnom-penh
  lat: 11.57246
  lon: 104.91604
  sourceId: "osm:n11519736545"

- id: siem-reap-bus-station
  name: Siem Reap bus offices (Giant Ibis)
  destinationId: siem-reap
  lat: 13.36939
  lon: 103.85526
  sourceId: "osm:n2886946720"

- id: battambang-bus-station
  name: Battambang bus offices (Boeung Chhuk)
  destinationId: battambang
  lat: 13.10676
  lon: 103.19516
  sourceId: "osm:n1827765274"

- id: kampot-bus-station
  name: Kampot bus offices
  destinationId: kampot
  lat: 10.60895
  lon: 104.18193
  sourceId: "osm:n13272724511"

- id: kampot-railway-station
  name: Kampot railway station
  destinationId: kampot
  lat: 10.62701
  lon: 104.18911
  sourceId: "osm:n11521391133"

- id: kep-bus-station
  name: Kep bus stop
  destinationId: kep
  lat: 10.47967
  lon: 104.29405
  sourceId: "osm:n1568872087"

- id: sihanoukville-bus-station
  name: Sihanoukville bus offices
  destinationId: sihanoukville
  lat: 10.6427
  lon: 103.50211
  sourceId: "osm:n13272793679"

- id: sihanoukville-railway-station
  name: Sihanoukville railway station
  destinationId: sihanoukville
  lat: 10.64367
  lon: 103.51542
  sourceId: "osm:n1061432118"

- id: sihanoukville-ferry-pier
  name: Sihanoukville island ferry pier
  destinationId: sihanoukville
  lat: 10.64401
  lon: 103.50117
  sourceId: "osm:n9537470550"

- id: koh-rong-koh-touch-pier
  name: Koh Touch pier, Koh Rong
  destinationId: koh-rong
  lat: 10.66563
  lon: 103.27442
  sourceId: "osm:n1947615929"

- id: kratie-bus-station
  name: Kratie bus station
  destinationId: kratie
  lat: 12.48403
  lon: 106.01695
  sourceId: "osm:n4059503594"

- id: stung-treng-bus-station
  name: Stung Treng bus offices
  destinationId: stung-treng
  lat: 13.51734
  lon: 105.96457
  sourceId: "osm:n12422395401"
