- id: vientiane-pha-that-luang
  name: Pha That Luang
  localName: ທາດຫຼວງ
  category: attraction
  kind: Stupa
  lat: 17.97666
  lon: 102.6365
  address: That Luang, Vientiane
  priceHint: about ₭30,000
  sourceId: "osm:r273288"
  summary: The gilded national symbol is 4 km from the river, so cycle out by way of Patuxai.
  cover: golden-temple

- id: vientiane-patuxai
  name: Patuxai
  localName: ປະຕູໄຊ
  category: attraction
  kind: Monument
  lat: 17.97064
  lon: 102.61862
  address: Lane Xang Avenue, Vientiane
  sourceId: "osm:w41566774"
  summary: Climb the concrete victory arch for a view down the capital's one grand avenue.

- id: vientiane-wat-si-saket
  name: Wat Si Saket
  localName: ວັດສີສະເກດ
  category: attraction
  kind: Temple
  lat: 17.9631
  lon: 102.6114
  address: Lane Xang Avenue at Setthathirath Road, Vientiane
  sourceId: "osm:r946799"
  summary: Thousands of small Buddhas line the cloister of the temple that survived the sack of the city in the 1820s.
  cover: golden-temple

- id: vientiane-ho-phra-keo
  name: Ho Phra Keo
  localName: ຫໍພະແກ້ວ
  category: attraction
  kind: Museum
  lat: 17.96168
  lon: 102.61143
  address: Setthathirath Road, Vientiane
  sourceId: "osm:w37886433"
  summary: The former home of the Emerald Buddha now shows Lao bronzes, across the road from Wat Si Saket.

- id: vientiane-cope-visitor-centre
  name: COPE Visitor Centre
  category: attraction
  kind: Exhibition
  lat: 17.95796
  lon: 102.62037
  address: Khouvieng Road, Vientiane
  priceHint: Free
  sourceId: "osm:w202507944"
  summary: A clear, moving account of the bombs still buried in Laos and of the people fitted with new limbs here.

- id: vientiane-buddha-park
  name: Buddha Park
  category: thingsToDo
  kind: Sculpture park
  lat: 17.91211
  lon: 102.7658
  address: Thadeua Road, beyond the Friendship Bridge, Vientiane
  sourceId: "osm:w1469021301"
  summary: A meadow of giant concrete gods and demons, reached by local bus from Talat Sao.

- id: vientiane-riverside-night-market
  name: Riverside Night Market
  category: thingsToDo
  kind: Night market
  lat: 17.96399
  lon: 102.60166
  address: Mekong riverfront, Vientiane
  sourceId: "osm:n2264104954"
  summary: Come for the sunset promenade and cheap replacement clothes, then eat elsewhere.
  cover: night-market

- id: vientiane-ban-anou-night-market
  name: Ban Anou Night Market
  category: food
  kind: Street food
  lat: 17.96926
  lon: 102.60598
  address: Ban Anou, Vientiane
  sourceId: "osm:n4275697992"
  summary: Point at grilled meat, dips and sticky rice for a takeaway Lao dinner.
  cover: night-market

- id: vientiane-nuan
  name: Nuan
  localName: ນວນ
  category: food
  kind: Lao restaurant
  lat: 17.96568
  lon: 102.60869
  address: City centre, Vientiane
  sourceId: "osm:n7356521685"
  summary: A sit-down introduction to Lao cooking, with vegetarian choices; closed on Tuesdays.
  cover: rice-plate

- id: vientiane-scandinavian-bakery
  name: Scandinavian Bakery
  category: food
  kind: Bakery
  lat: 17.96499
  lon: 102.60807
  address: City centre, Vientiane
  sourceId: "osm:n535285078"
  summary: Pick up a sandwich here before the long ride out to the railway station.
  cover: coffee

- id: vientiane-green-discovery
  name: Green Discovery Vientiane
  category: tour
  kind: Adventure tours
  lat: 17.96684
  lon: 102.60557
  address: Hengboun Road, Vientiane
  sourceId: "osm:n525511717"
  summary: A tour office open daily until 20:00, at which to ask about joining a group upcountry.
  cover: kayak

- id: vientiane-sailomyen-hostel-cafe
  name: Sailomyen Hostel & Cafe
  category: stay
  kind: Hostel
  lat: 17.96873
  lon: 102.61248
  address: Saylom Road, Vientiane
  sourceId: "osm:n5274564023"
  summary: A hostel with its own café, about 600 m from the central bus station and its buses to Thailand.
  cover: hostel-dorm

- id: vientiane-dream-home-hostel
  name: Dream Home Hostel
  category: stay
  kind: Hostel
  lat: 17.96825
  lon: 102.60038
  address: Sihome, Vientiane
  # priceHint source: http://tysongibb.net/?p=282 (LAK 45,000 at its stated 8,000 per USD)
  priceHint: "about US$6 (undated)"
  sourceId: "osm:n4078248319"
  summary: On the west side of the centre, 300 m from Wat Inpeng and walkable to the riverfront.
  cover: hostel-dorm

- id: vientiane-hola-backpacker-hostel
  name: Hola Backpacker Hostel
  category: stay
  kind: Hostel
  lat: 17.96337
  lon: 102.60479
  address: Near the riverfront, Vientiane
  sourceId: "osm:n13589178301"
  summary: In the streets just behind the Mekong promenade and its night market.
  cover: hostel-dorm

- id: vientiane-house-of-jars
  name: House of Jars
  category: stay
  kind: Hostel
  lat: 17.96929
  lon: 102.60408
  address: City centre, Vientiane
  sourceId: "osm:n11853019482"
  summary: A few blocks back from the river, close to the evening food stalls of Ban Anou.
  cover: hostel-dorm
