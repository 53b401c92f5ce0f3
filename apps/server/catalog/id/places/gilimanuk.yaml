- id: gilimanuk-museum-situs-purbakala
  name: Museum Situs Purbakala
  category: attraction
  kind: Museum
  lat: -8.16735
  lon: 114.44089
  address: Gilimanuk
  priceHint: from Rp6,000
  sourceId: wikivoyage:a90b6e7dde
  summary: Prehistoric burials dug up beside the bay, on show on weekdays a short way from the ferry.
  cover: museum

- id: gilimanuk-lestari
  name: Lestari
  category: stay
  kind: Hostel
  lat: -8.17892
  lon: 114.43782
  address: Gilimanuk
  sourceId: osm:n3775329944
  summary: About 2 km south of the ferry port, for a late crossing. The listing dates from 2015, so check that it is open.
