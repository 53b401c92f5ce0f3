- id: luang-namtha-stupa
  name: Luang Namtha Stupa
  category: attraction
  kind: Stupa
  lat: 21.00787
  lon: 101.40362
  address: Hill above town, Luang Namtha
  sourceId: "osm:n5745603736"
  summary: Walk up in the late afternoon for a view across the rice plain.
  cover: golden-temple

- id: luang-namtha-the-hiker
  name: The Hiker
  category: tour
  kind: Trekking agency
  lat: 21.00218
  lon: 101.4094
  address: Main street, Luang Namtha
  sourceId: "osm:n4412720619"
  summary: One of the main-street agencies for Nam Ha treks; ask how much of the price reaches the villages.
  cover: jungle-waterfall

- id: luang-namtha-night-market
  name: Night Market
  category: food
  kind: Night market
  lat: 21.00304
  lon: 101.40993
  address: Main street, Luang Namtha
  sourceId: "osm:w505006691"
  summary: A small yard of grills and noodle stalls, and the easiest place to find others to share a trek.
  cover: night-market

- id: luang-namtha-zuela-guesthouse
  name: Zuela Guesthouse
  category: stay
  kind: Guesthouse
  lat: 21.00264
  lon: 101.40901
  address: Main street, Luang Namtha
  sourceId: "osm:n14341973440"
  summary: A guesthouse with Wi-Fi, steps from the trekking agencies and the night market.
  cover: guesthouse
