- id: dong-ha-vinh-moc-tunnels
  name: "Vinh Moc Tunnels"
  localName: "Địa đạo Vịnh Mốc"
  category: attraction
  kind: Tunnels
  lat: 17.0742
  lon: 107.1113
  address: "28 km north of Dong Ha"
  sourceId: "wikivoyage:bf6cbb00f7"
  summary: "A whole village lived in these coastal tunnels during the bombing, and most are high enough to walk through stooping."

- id: dong-ha-hien-luong-bridge
  name: "Hien Luong Bridge"
  localName: "Cầu Hiền Lương"
  category: attraction
  kind: Historic site
  lat: 17.0044
  lon: 107.0517
  address: "21 km north of Dong Ha"
  sourceId: "wikivoyage:68a40edf3f"
  summary: "Walk across the Ben Hai River where Vietnam was divided in 1954, on the way to Vinh Moc."

- id: dong-ha-khe-sanh-combat-base
  name: "Khe Sanh Combat Base"
  category: attraction
  kind: Battlefield
  lat: 16.6538
  lon: 106.7242
  address: "44 km south-west of Dong Ha"
  sourceId: "wikivoyage:98cfd9f67c"
  summary: "Aircraft and rebuilt bunkers stand on the old US airstrip, near the road to Laos."

- id: dong-ha-mine-action-visitor-centre
  name: "Mine Action Visitor Centre"
  category: attraction
  kind: Museum
  lat: 16.79893
  lon: 107.10517
  address: "Kid First Village, Dong Ha"
  sourceId: "wikivoyage:7abf7f097d"
  summary: "Explains the continuing work of clearing unexploded bombs, and why you keep to paths in this province."

- id: dong-ha-market
  name: "Dong Ha Market"
  localName: "Chợ Đông Hà"
  category: food
  kind: Market
  lat: 16.82392
  lon: 107.09928
  address: "Dong Ha"
  sourceId: "osm:n1633652258"
  summary: "The simplest place to find breakfast and supplies before a day among the battlefields."

- id: dong-ha-muong-thanh-grand-quang-tri
  name: "Muong Thanh Grand Quang Tri"
  category: stay
  kind: Hotel
  lat: 16.81894
  lon: 107.10545
  address: "68 Lê Duẩn, Dong Ha"
  sourceId: "osm:n4714980122"
  summary: A hotel on the main north–south road, in a town with few backpacker beds.
  cover: guesthouse

- id: dong-ha-tams-cafe
  name: "Tam's Cafe"
  category: tour
  kind: DMZ tours
  lat: 16.82859
  lon: 107.08672
  address: "Dong Ha"
  # summary source: https://intandemwetravel.com/2016/04/05/vietnam-by-moto-days-20-22-dmz-remnant-tour-to-khe-sanh/
  sourceId: "osm:n4827989021"
  summary: "Has arranged local guides for the DMZ sites. Reports date from 2016, so confirm that it is still open."
