- id: bandung-kawah-putih
  name: Kawah Putih
  category: thingsToDo
  kind: Crater lake
  lat: -7.16667
  lon: 107.4
  address: off Jl. Raya Soreang Ciwidey
  sourceId: wikivoyage:201f9beb1c
  summary: A milky turquoise sulphur lake that takes most of a day to visit; bring a mask and a warm layer.

- id: bandung-gedung-sate
  name: Gedung Sate
  category: attraction
  kind: Landmark
  lat: -6.90246
  lon: 107.61873
  address: Jl. Diponegoro No. 22
  sourceId: wikivoyage:9f30d2c62a
  summary: The 1920s governor's office is nicknamed for the spire that looks like a satay skewer.

- id: bandung-gedung-merdeka
  name: Gedung Merdeka
  category: attraction
  kind: Historic building
  lat: -6.92096
  lon: 107.60924
  address: Jalan Asia Afrika
  sourceId: osm:w166968558
  summary: The art deco hall of the 1955 Asian-African Conference, at the foot of Braga's cafe street.
  cover: museum

- id: bandung-buton-backpacker-lodge
  name: Buton Backpacker Lodge
  category: stay
  kind: Hostel
  lat: -6.91099
  lon: 107.60004
  address: Jalan Haji Akbar No. 19
  sourceId: osm:n14023644201
  summary: A short walk from Bandung station, which suits the morning trains to Yogyakarta.
