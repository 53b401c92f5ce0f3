- id: luang-prabang-wat-xieng-thong
  name: Wat Xieng Thong
  localName: ວັດຊຽງທອງ
  category: attraction
  kind: Temple
  lat: 19.8975
  lon: 102.14306
  address: Tip of the peninsula, Luang Prabang
  priceHint: ₭30,000
  sourceId: "wikivoyage:db5411ada8"
  summary: The town's finest monastery has roofs that sweep almost to the ground and a glass tree of life on its back wall.
  cover: golden-temple

- id: luang-prabang-phou-si-hill
  name: Phou Si Hill
  localName: ພູສີ
  category: thingsToDo
  kind: Viewpoint
  lat: 19.8904
  lon: 102.1369
  address: Opposite the Royal Palace, Luang Prabang
  priceHint: ₭30,000
  sourceId: "wikivoyage:c4543f5a17"
  summary: Some 300 steps lead to a view over both rivers, packed at sunset and nearly empty at sunrise.

- id: luang-prabang-royal-palace-museum
  name: Royal Palace Museum
  localName: ຫໍຄຳ
  category: attraction
  kind: Museum
  lat: 19.8921
  lon: 102.1356
  address: Sisavangvong Road, Luang Prabang
  priceHint: from ₭30,000
  sourceId: "wikivoyage:9a3ad53802"
  summary: The last king's rooms are much as he left them; cover shoulders and knees, and avoid the long lunch closure.
  cover: museum

- id: luang-prabang-kuang-si-falls
  name: Kuang Si Falls
  localName: ຕາດ ກວາງຊີ
  category: attraction
  kind: Waterfall
  lat: 19.74917
  lon: 101.99167
  address: Ban Tha Pene, Luang Prabang
  priceHint: ₭60,000
  sourceId: "wikivoyage:3fd9d8d07e"
  summary: Share a van for the 08:00 opening to have the turquoise pools to yourself, passing the rescued moon bears on the way in.
  cover: jungle-waterfall

- id: luang-prabang-pak-ou-caves
  name: Pak Ou Caves
  category: attraction
  kind: Cave shrine
  lat: 20.0487
  lon: 102.2105
  address: Opposite Ban Pak Ou, Luang Prabang
  priceHint: ₭30,000
  sourceId: "wikivoyage:bb483bc857"
  summary: Two riverside caves crowded with old Buddha images; the boat trip repeats the last stretch of the slow boat.
  cover: cave-river

- id: luang-prabang-uxo-lao-visitor-centre
  name: UXO Lao Visitor Centre
  category: attraction
  kind: Exhibition
  lat: 19.88197
  lon: 102.13636
  address: Near the Souphanouvong memorial, Luang Prabang
  priceHint: Free
  sourceId: "wikivoyage:e549ef6767"
  summary: A small weekday-only exhibition on unexploded bombs that is worth seeing before any trek.

- id: luang-prabang-traditional-arts-and-ethnology-centre
  name: Traditional Arts and Ethnology Centre
  category: attraction
  kind: Museum
  lat: 19.8886
  lon: 102.1353
  address: Ban Khamyong, Luang Prabang
  priceHint: ₭30,000
  sourceId: "wikivoyage:199fb639c4"
  summary: An hour here explains the Akha, Hmong and Khmu communities you will meet further north.
  cover: museum

- id: luang-prabang-big-brother-mouse
  name: Big Brother Mouse
  category: thingsToDo
  kind: English practice
  lat: 19.89508
  lon: 102.14074
  address: Old town, Luang Prabang
  sourceId: "wikivoyage:851c0b0de4"
  summary: Drop in at 09:00 or 17:00 to chat with young Lao people who are practising their English.

- id: luang-prabang-garavek-storytelling
  name: Garavek Storytelling
  category: thingsToDo
  kind: Theatre
  lat: 19.89622
  lon: 102.14056
  address: Old town, Luang Prabang
  sourceId: "osm:w392485627"
  summary: Traditional storytelling in a theatre on the peninsula; ask about the day's show time as you pass.

- id: luang-prabang-night-market
  name: Night Market
  localName: ຕະຫຼາດກາງຄືນ
  category: food
  kind: Night market
  lat: 19.89044
  lon: 102.13526
  address: Sisavangvong Road, Luang Prabang
  sourceId: "osm:w203194598"
  summary: Textile stalls take over the main street from 17:00, with the food gathered at the south-west end.
  cover: night-market

- id: luang-prabang-morning-market
  name: Morning Market
  category: food
  kind: Market
  lat: 19.8904
  lon: 102.13395
  address: Lanes beside the Royal Palace, Luang Prabang
  sourceId: "osm:n6518162093"
  summary: Go straight from the alms round for coconut pancakes and noodle soup among the produce sellers.
  cover: noodle-bowl

- id: luang-prabang-tamarind
  name: Tamarind
  category: food
  kind: Restaurant
  lat: 19.89467
  lon: 102.14163
  address: Kingkitsarath Road, Luang Prabang
  sourceId: "wikivoyage:a48e9c2959"
  summary: A sit-down meal on the Nam Khan side of the peninsula, on the walk back from Wat Xieng Thong.
  cover: rice-plate

- id: luang-prabang-saffron-coffee
  name: Saffron Coffee
  category: food
  kind: Café
  lat: 19.89508
  lon: 102.13795
  address: Mekong riverfront, Luang Prabang
  sourceId: "osm:w374233693"
  summary: Coffee and breakfast on the Mekong road, with Wi-Fi and vegetarian choices.
  cover: coffee

- id: luang-prabang-mandalao
  name: MandaLao
  category: tour
  kind: Sanctuary
  lat: 19.89221
  lon: 102.13742
  address: Sisavangvong Road, Luang Prabang
  sourceId: "osm:n4739136721"
  summary: The main-street office of a sanctuary; ask how the animals are kept before you book a visit.

- id: luang-prabang-white-elephant-adventures
  name: White Elephant Adventures
  category: tour
  kind: Adventure tours
  lat: 19.89234
  lon: 102.13757
  address: Old town, Luang Prabang
  sourceId: "osm:n4711354390"
  summary: Open into the evening, so you can ask about joining the next day's group after sightseeing.
  cover: kayak

- id: luang-prabang-aurora-hostel
  name: Aurora Hostel
  category: stay
  kind: Hostel
  lat: 19.89155
  lon: 102.13388
  address: Souvannabanlang Road, Luang Prabang
  sourceId: "osm:n4680258490"
  summary: On the Mekong side of the old town, about 200 m from the Royal Palace and the morning market.
  cover: hostel-dorm

- id: luang-prabang-city-hostel
  name: City Hostel Luang Prabang
  category: stay
  kind: Hostel
  lat: 19.88803
  lon: 102.1344
  address: Kitsalat Road, Luang Prabang
  sourceId: "osm:n7207525085"
  summary: About 250 m from where the slow boat tuk-tuks stop, and close to the night market.
  cover: hostel-dorm

- id: luang-prabang-funny-riverside-backpostel
  name: Funny Riverside Backpostel
  category: stay
  kind: Hostel
  lat: 19.8882
  lon: 102.13955
  address: Off Phommathat Road, Luang Prabang
  sourceId: "osm:n5242312023"
  summary: On the Nam Khan side of Phou Si, and open all night in a town that shuts early.
  cover: hostel-dorm

- id: luang-prabang-barn-laos-hostel
  name: Barn Laos Luangprabang Hostel
  category: stay
  kind: Hostel
  lat: 19.89558
  lon: 102.14263
  address: Old town peninsula, Luang Prabang
  sourceId: "osm:w374248236"
  summary: Near the tip of the peninsula, about 200 m from Wat Xieng Thong, which shortens a dawn start for the alms round.
  cover: hostel-dorm

- id: luang-prabang-mad-monkey
  name: Mad Monkey Luang Prabang
  category: stay
  kind: Hostel
  lat: 19.87794
  lon: 102.13769
  address: South of the old town, Luang Prabang
  sourceId: "osm:n7078918085"
  summary: Over 1 km from the peninsula, so allow 20 minutes' walk for the alms round.
  cover: hostel-dorm
