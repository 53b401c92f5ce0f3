- id: nusa-penida-kelingking-beach
  name: Kelingking Beach
  category: attraction
  kind: Viewpoint
  lat: -8.75
  lon: 115.474
  address: Bunga Mekar Village
  sourceId: wikivoyage:0630f68bd1
  summary: The dinosaur-shaped headland is best from the top; the descent is steep and the surf below has drowned swimmers.
  cover: island-beach

- id: nusa-penida-crystal-bay
  name: Crystal Bay
  category: thingsToDo
  kind: Snorkelling
  lat: -8.7155
  lon: 115.4594
  address: Sakti
  sourceId: wikivoyage:dbdfe42081
  summary: A sunset beach with coral in the bay; stay inside it, as the channel current is fierce.
  cover: island-beach

- id: nusa-penida-diamond-beach
  name: Diamond Beach
  category: attraction
  kind: Beach
  lat: -8.77615
  lon: 115.61857
  address: Pejukutan
  sourceId: wikivoyage:41d3275cd1
  summary: Stairs cut into a white cliff on the far side of the island, so give the east coast its own day.
  cover: island-beach

- id: nusa-penida-hostel-bukit-sangcure
  name: Hostel Bukit Sangcure
  category: stay
  kind: Hostel
  lat: -8.68769
  lon: 115.49002
  address: Nusa Penida
  sourceId: osm:n7157689685
  summary: About a kilometre inland from Toyapakeh harbour, on the Crystal Bay side of the island.

- id: nusa-penida-time-divers-penida
  name: Time Divers Penida
  category: tour
  kind: Dive centre
  lat: -8.67275
  lon: 115.49773
  address: Jalan Raya Toyapakeh
  sourceId: osm:n13504594812
  summary: A dive centre about 1.5 km from the Toyapakeh boats; ask which sites suit your experience.
  cover: island-beach
