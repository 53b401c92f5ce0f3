- id: singapore-gardens-by-the-bay
  name: Gardens by the Bay
  localName: 濱海灣花園
  category: attraction
  kind: Gardens
  lat: 1.28332
  lon: 103.86527
  address: 18 Marina Gardens Dr
  priceHint: Free outdoors
  sourceId: wikivoyage:4f6a780c90
  summary: The outdoor gardens and the evening Supertree light show are free; the domes and walkways need tickets.

- id: singapore-buddha-tooth-relic-temple
  name: Buddha Tooth Relic Temple
  localName: 新加坡佛牙寺龙华院
  category: attraction
  kind: Temple
  lat: 1.28155
  lon: 103.844
  address: 288 South Bridge Rd
  priceHint: Free
  sourceId: wikivoyage:cbd854c83c
  summary: Go up past the main hall to the museum floors and a quiet roof garden; cover shoulders and knees.

- id: singapore-botanic-gardens
  name: Botanic Gardens
  category: thingsToDo
  kind: Gardens
  lat: 1.31409
  lon: 103.81597
  address: Cluny Road No. 1
  sourceId: osm:w47257476
  summary: A World Heritage park with its own metro station, open from 05:00 so you can beat the heat.

- id: singapore-tekka-market
  name: Tekka Market
  category: food
  kind: Hawker centre
  lat: 1.3062
  lon: 103.8508
  address: 665 Buffalo Road
  sourceId: wikivoyage:9cbadd45c1
  summary: Little India's hawker centre is the place for biryani, dosa and pulled tea.
  cover: rice-plate

- id: singapore-lau-pa-sat
  name: Lau Pa Sat
  localName: 老巴剎
  category: food
  kind: Hawker centre
  lat: 1.28061
  lon: 103.85
  address: 18 Raffles Quay
  sourceId: wikivoyage:2f9066c740
  summary: A Victorian iron market among the bank towers, with satay grills in the street outside at night.
  cover: night-market

- id: singapore-sultan-mosque
  name: Sultan Mosque
  localName: Masjid Sultan
  category: attraction
  kind: Mosque
  lat: 1.30214
  lon: 103.859
  address: 3 Muscat St
  priceHint: Free
  sourceId: wikivoyage:f7de493e06
  summary: Kampong Glam's golden-domed landmark admits visitors between prayers, with shorter hours on Fridays.

- id: singapore-sri-mariamman-temple
  name: Sri Mariamman Temple
  localName: 马里安曼兴都庙
  category: attraction
  kind: Temple
  lat: 1.28261
  lon: 103.845
  address: 244 South Bridge Rd
  priceHint: Free
  sourceId: wikivoyage:2c935af638
  summary: Singapore's oldest Hindu temple stands in the middle of Chinatown under a tower of painted gods.

- id: singapore-thian-hock-keng-temple
  name: Thian Hock Keng Temple
  localName: 天福宮
  category: attraction
  kind: Temple
  lat: 1.28106
  lon: 103.84753
  address: 158 Telok Ayer St
  priceHint: Free
  sourceId: wikivoyage:ad42734d02
  summary: Hokkien migrants gave thanks here for a safe voyage, back when this street was the shoreline.

- id: singapore-henderson-waves
  name: Henderson Waves
  category: thingsToDo
  kind: Walk
  lat: 1.27605
  lon: 103.81541
  address: Southern Ridges
  sourceId: osm:n5486212721
  summary: A rippling timber footbridge high above the road, on the Southern Ridges trail from Mount Faber.

- id: singapore-zam-zam
  name: Zam Zam
  category: food
  kind: Restaurant
  lat: 1.30214
  lon: 103.85852
  address: 699 North Bridge Rd
  priceHint: from S$5
  sourceId: wikivoyage:54e3e7aa06
  summary: Meals from about S$5, across the road from Sultan Mosque.
  cover: rice-plate

- id: singapore-merlion
  name: Merlion
  localName: 鱼尾狮
  category: attraction
  kind: Landmark
  lat: 1.28678
  lon: 103.85451
  address: Merlion Park
  priceHint: Free
  sourceId: wikivoyage:3ded8a1224
  summary: Start a walk around Marina Bay here at dusk, as the skyline lights up.

- id: singapore-fort-canning-park
  name: Fort Canning Park
  category: thingsToDo
  kind: Park
  lat: 1.29438
  lon: 103.84659
  address: Singapore
  sourceId: osm:w16892550
  summary: A shady hill of old gates and spice gardens directly above Clarke Quay.

- id: singapore-hipstercity-hostel
  name: HipsterCity Hostel
  category: stay
  kind: Hostel
  lat: 1.28781
  lon: 103.84896
  address: Circular Road No. 9
  sourceId: osm:n13685200901
  summary: Just behind Boat Quay's bars; its listed hours end at 19:00, so arrange a later arrival.

- id: singapore-wink-hostel
  name: Wink Hostel
  category: stay
  kind: Hostel
  lat: 1.28395
  lon: 103.84414
  address: Mosque Street No. 8A, 9A & 9B
  sourceId: osm:n4302906621
  summary: On Mosque Street in Chinatown, a few minutes from the metro and the temples.

- id: singapore-heritage-hostel
  name: Heritage Hostel
  category: stay
  kind: Hostel
  lat: 1.28137
  lon: 103.845
  address: South Bridge Road No. 293
  sourceId: osm:n4302905955
  summary: Across the road from the Buddha Tooth Relic Temple, with Chinatown's hawker centres close by.

- id: singapore-beat-capsule-hostel
  name: BEAT. Capsule Hostel
  category: stay
  kind: Capsule hostel
  lat: 1.28698
  lon: 103.84933
  address: Boat Quay No. 50
  sourceId: osm:n13300970201
  summary: Capsules on the river at Boat Quay, within walking distance of the Merlion.

- id: singapore-shophouse-the-social-hostel
  name: Shophouse The Social Hostel
  category: stay
  kind: Hostel
  lat: 1.30079
  lon: 103.85968
  address: Arab Street No. 48
  sourceId: osm:n4302906085
  summary: On Arab Street, handy for Sultan Mosque and the Queen Street buses to Malaysia.

- id: singapore-amoy-street-food-centre
  name: Amoy Street Food Centre
  category: food
  kind: Hawker centre
  lat: 1.27935
  lon: 103.84667
  address: Maxwell Road No. 7
  sourceId: osm:n1829443947
  summary: Office workers eat here, so come on a weekday just before noon; many stalls shut after lunch.
  cover: noodle-bowl

- id: singapore-song-fa-bak-kut-teh
  name: Song Fa Bak Kut Teh
  category: food
  kind: Restaurant
  lat: 1.28902
  lon: 103.84771
  address: New Bridge Road No. 11
  sourceId: osm:n5698916957
  summary: Peppery pork rib soup by Clarke Quay, a small step up in price from a hawker meal.
  cover: noodle-bowl

- id: singapore-city-gallery
  name: Singapore City Gallery
  localName: 新加坡城市展览馆
  category: attraction
  kind: Museum
  lat: 1.27945
  lon: 103.84517
  address: 45 Maxwell Rd
  priceHint: Free
  sourceId: wikivoyage:8133a43604
  summary: A huge scale model of the city helps you get your bearings out of the heat; closed on Sundays.
  cover: museum

- id: singapore-asian-civilisations-museum
  name: Asian Civilisations Museum
  category: attraction
  kind: Museum
  lat: 1.28741
  lon: 103.8514
  address: Empress Place No. 1
  sourceId: osm:w46595390
  summary: See the cargo of a ninth-century shipwreck beside the river; it stays open until 21:00 on Fridays.
  cover: museum

- id: singapore-galaxy-pods-chinatown
  name: "Galaxy Pods Chinatown"
  category: stay
  kind: Hostel
  lat: 1.28345
  lon: 103.84553
  address: "27 Mosque Street, Singapore"
  # priceHint source: https://news.yahoo.com/paid-45-stay-capsule-hostel-042332705.html
  priceHint: "double pod US$45 (2022)"
  sourceId: "osm:n6211090286"
  summary: "Space-themed capsules five minutes from Chinatown station. A double pod is a squeeze for two."
  cover: hostel-dorm

- id: singapore-rmg-tours
  name: "RMG Tours"
  category: tour
  kind: Tour agency
  lat: 1.28192
  lon: 103.84759
  address: "109 Amoy Street, Singapore"
  sourceId: "osm:n3758967896"
  summary: "An agency near Thian Hock Keng Temple; ask what guided trips it has that week."
