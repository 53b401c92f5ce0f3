- id: bohol-chocolate-hills
  name: Chocolate Hills
  localName: Tsokolateng burol
  category: attraction
  kind: Landscape
  lat: 9.91667
  lon: 124.16667
  address: Central Bohol
  sourceId: wikivoyage:8e1e7d8608
  summary: More than a thousand mounds that turn brown in the dry season; they cover a wide area, so ask for the viewpoint at Carmen.

- id: bohol-tarsier-sanctuary
  name: Tarsier Sanctuary
  category: thingsToDo
  kind: Wildlife sanctuary
  lat: 9.69049
  lon: 123.951
  address: Corella
  sourceId: wikivoyage:f464c1611c
  summary: Guides point out tarsiers asleep in the forest; keep silent, switch off your flash and arrive by 15:30.

- id: bohol-loboc-river-cruise
  name: Loboc River Cruise
  category: tour
  kind: River cruise
  lat: 9.63498
  lon: 124.02975
  address: Loboc
  sourceId: wikivoyage:337d0a868d
  summary: Floating restaurants drift up a green river at lunchtime, on the way to the Chocolate Hills.
  cover: river-slowboat

- id: bohol-loboc-riverside-inn
  name: Loboc Riverside Inn
  category: stay
  kind: Inn
  lat: 9.63978
  lon: 124.02889
  address: Alegria
  sourceId: osm:n13427682002
  summary: An inland base at Loboc, much nearer the hills than Panglao's beaches are.
