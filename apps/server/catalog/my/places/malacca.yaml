- id: malacca-a-famosa
  name: A Famosa
  localName: Kota A Famosa
  category: attraction
  kind: Ruined fort
  lat: 2.19237
  lon: 102.24962
  address: Malacca
  sourceId: osm:w599113639
  summary: One gate survives from the Portuguese fortress; the steps behind it climb to the roofless St Paul's Church.

- id: malacca-stadthuys
  name: Stadthuys
  category: attraction
  kind: Museum
  lat: 2.19411
  lon: 102.24931
  address: Jalan Gereja
  priceHint: RM10
  sourceId: wikivoyage:117ad10308
  summary: The red Dutch town hall anchors the main square and houses the city's history museum.

- id: malacca-baba-nyonya-heritage-museum
  name: Baba Nyonya Heritage Museum
  localName: Muzium Warisan Baba Nyonya
  category: attraction
  kind: Museum
  lat: 2.19602
  lon: 102.2457
  address: 48-50 Jalan Tun Tan Cheng Lock
  priceHint: RM16
  sourceId: wikivoyage:e03679f526
  summary: A Peranakan family home kept as it was lived in; it closes on Mondays.
  cover: museum

- id: malacca-jonker-walk
  name: Jonker Walk
  category: food
  kind: Night market
  lat: 2.19613
  lon: 102.24711
  address: Jalan Hang Jebat
  sourceId: wikivoyage:7524a612ec
  summary: Chinatown's main street fills with food stalls on Friday, Saturday and Sunday evenings.
  cover: night-market

- id: malacca-cheng-hoon-teng-temple
  name: Cheng Hoon Teng Temple
  category: attraction
  kind: Temple
  lat: 2.19747
  lon: 102.247
  address: 25, Jalan Tokong
  sourceId: wikivoyage:e619f2efca
  summary: Malaysia's oldest working Chinese temple shares a street with a mosque and a Hindu shrine.

- id: malacca-jonker-88
  name: Jonker 88
  category: food
  kind: Restaurant
  lat: 2.19667
  lon: 102.24664
  address: Jalan Hang Jebat No. 88
  sourceId: osm:n2645016487
  summary: A daytime stop for Malaccan dishes on Jonker Street, useful when the night market is not on.
  cover: noodle-bowl

- id: malacca-dragons-tale-hostel
  name: Dragon's Tale Hostel
  category: stay
  kind: Hostel
  lat: 2.20043
  lon: 102.24531
  address: Jalan Tan Chay Yan 91A No. 91A
  sourceId: osm:n6536539286
  summary: About ten minutes' walk from the Stadthuys; its listed hours end at 22:00, so warn them of a late bus.

- id: malacca-vintage-inn
  name: Vintage Inn
  category: stay
  kind: Hostel
  lat: 2.19988
  lon: 102.24903
  address: Jalan Munshi Abdullah No. 30
  sourceId: osm:n11034509271
  summary: On the northern edge of the old town, close enough to walk home from the night market.

- id: malacca-ringos-foyer-guest-house
  name: Ringo's Foyer Guest House
  category: stay
  kind: Hostel
  lat: 2.19946
  lon: 102.24664
  address: Jalan Portugis No. 46-A
  sourceId: osm:n1331046118
  summary: A few streets north of Jonker Walk, so the weekend crowds are near but not under your window.

- id: malacca-ola-hostel
  name: Ola Hostel
  category: stay
  kind: Hostel
  lat: 2.19582
  lon: 102.24829
  address: Malacca
  sourceId: osm:n12633499162
  summary: In the heart of the old town, a few minutes from both Jonker Walk and the Stadthuys.

- id: malacca-jalan-jalan-guest-house
  name: "Jalan Jalan Guest House"
  category: stay
  kind: Guesthouse
  lat: 2.19656
  lon: 102.24802
  address: "8 Jalan Tukang Emas, Malacca"
  # priceHint source: http://ranselahok.com/2015/10/jalan-jalan-guesthouse-murah-di-malaka.html
  priceHint: "dorms RM18–22 (2015)"
  sourceId: "osm:n4550175392"
  summary: "Fan and air-conditioned dorms a street away from Jonker Walk."
  cover: guesthouse

- id: malacca-duck-tour
  name: "Duck Tour"
  category: tour
  kind: City tour
  lat: 2.19084
  lon: 102.24746
  address: "Jalan Merdeka, Malacca"
  priceHint: "RM30–40 (2026)"
  sourceId: "wikivoyage:9f9e9543d3"
  summary: "A sightseeing ride that starts on Jalan Merdeka, a short walk from A Famosa."
