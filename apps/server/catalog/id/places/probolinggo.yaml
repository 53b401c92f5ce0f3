- id: probolinggo-museum
  name: Museum Probolinggo
  category: attraction
  kind: Museum
  lat: -7.75106
  lon: 113.21569
  address: Jl. Suroyo No. 25, Kanigaran
  sourceId: wikivoyage:2e6b7d74eb
  summary: A small town museum that fills an hour's wait for a train.
  cover: museum

- id: probolinggo-sancaka-hostel
  name: Sancaka Hostel
  category: stay
  kind: Hostel
  lat: -7.74048
  lon: 113.21835
  address: Jalan Ikan Kerapu No. 26
  sourceId: osm:n6780739085
  summary: Close to the railway station, for when you arrive too late to share a van to Bromo.

- id: probolinggo-bromo-sunrise-shuttle-service
  name: "Bromo Sunrise Shuttle Service"
  category: tour
  kind: Tour agency
  lat: -7.74641
  lon: 113.21103
  address: "Jalan R.A. Kartini 69, Probolinggo"
  sourceId: "osm:n5634430921"
  summary: "An agency in the town centre. Get in writing whether its Bromo price covers the jeep and the park ticket."
