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
