- id: malang-jodipan-rainbow-village
  name: Jodipan Rainbow Village
  localName: Kampung Warna Warni Jodipan
  category: attraction
  kind: Neighbourhood
  lat: -7.9834
  lon: 112.63778
  address: Jodipan
  sourceId: osm:w1455902426
  summary: A riverside kampung painted in every colour, walkable from the station; remember that the houses are homes.

- id: malang-toko-oen
  name: Toko Oen
  category: food
  kind: Restaurant
  lat: -7.9807
  lon: 112.63022
  address: Jalan Jenderal Basuki Rahmat No. 5
  sourceId: osm:n6440455585
  summary: A Western menu near the central square, served from 08:00 until 21:30.

- id: malang-tumpak-sewu-waterfall
  name: Tumpak Sewu Waterfall
  category: thingsToDo
  kind: Waterfall
  lat: -8.23031
  lon: 112.91656
  address: Malang–Lumajang road
  sourceId: wikivoyage:6a6f142cd1
  summary: See the horseshoe of falls from the rim, or descend wet ladders to the bottom in shoes that grip.
  cover: jungle-waterfall

- id: malang-woodloft-hostel
  name: Woodloft Hostel
  category: stay
  kind: Hostel
  lat: -7.98016
  lon: 112.63109
  address: Jalan MGR. Sugiyopranoto No. 3A
  sourceId: osm:n5305864551
  summary: Near the central square, around the corner from Toko Oen.

- id: malang-tx-travel
  name: TX Travel
  category: tour
  kind: Travel agency
  lat: -7.97511
  lon: 112.61851
  address: Malang
  sourceId: osm:w1362592888
  summary: A city agency to compare with your hostel's Bromo quote; check that the price covers the park ticket.
