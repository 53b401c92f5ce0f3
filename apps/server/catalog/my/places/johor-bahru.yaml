- id: johor-bahru-hiap-joo-bakery
  name: Hiap Joo Bakery
  category: food
  kind: Bakery
  lat: 1.45672
  lon: 103.76443
  address: No. 13, Jalan Tan Hiok Nee
  sourceId: wikivoyage:bcb941d0af
  summary: A bakery on the heritage street, for something to take on the train.

- id: johor-bahru-glass-temple
  name: Glass Temple
  localName: Kuil Kaca Arulmigu Sri Rajakaliamman
  category: attraction
  kind: Temple
  lat: 1.4685
  lon: 103.75976
  address: No. 22, Susur 1, Jalan Tebrau
  sourceId: wikivoyage:9fcbf45376
  summary: A Hindu temple lined from floor to dome in coloured glass mosaic, a short ride from JB Sentral.

- id: johor-bahru-meldrum-hotel
  name: Meldrum Hotel
  category: stay
  kind: Hotel
  lat: 1.45895
  lon: 103.76548
  address: Johor Bahru
  sourceId: osm:n1704471525
  summary: Within ten minutes' walk of JB Sentral, which helps with an early train or border crossing.
