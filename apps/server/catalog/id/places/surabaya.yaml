- id: surabaya-pasar-ampel
  name: Pasar Ampel
  category: thingsToDo
  kind: Bazaar
  lat: -7.23169
  lon: 112.74394
  address: Ampel
  sourceId: wikivoyage:8a8e19b4ed
  summary: A covered lane of dates and perfume leads to one of Java's holiest mosques; dress modestly.

- id: surabaya-rawon-setan
  name: Rawon Setan
  category: food
  kind: Restaurant
  lat: -7.25919
  lon: 112.73519
  address: Jl. Embong Malang No.78/I, Genteng
  sourceId: wikivoyage:9c01d78421
  summary: Named for rawon, East Java's black beef soup, and open until 23:00 or later.
  cover: noodle-bowl

- id: surabaya-livinn-hostel
  name: Livinn Hostel
  category: stay
  kind: Hostel
  lat: -7.26327
  lon: 112.75116
  address: Gubeng
  sourceId: osm:w448437258
  summary: A few minutes' walk from Gubeng station, where trains leave for Bromo and the Bali ferry.
