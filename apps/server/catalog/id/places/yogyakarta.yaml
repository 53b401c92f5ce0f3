- id: yogyakarta-borobudur
  name: Borobudur
  localName: Candi Borobudur
  category: attraction
  kind: Temple
  lat: -7.6
  lon: 110.2
  address: Borobudur, Magelang
  sourceId: wikivoyage:a217b66603
  summary: The world's largest Buddhist monument limits how many people may climb it, so book a ticket that includes the structure.

- id: yogyakarta-prambanan
  name: Prambanan
  localName: Kompleks Candi Prambanan
  category: attraction
  kind: Temple
  lat: -7.75222
  lon: 110.49167
  address: Prambanan
  sourceId: wikivoyage:1ba79def62
  summary: Ninth-century Hindu spires that you can reach by city bus; the stone looks best in late afternoon.

- id: yogyakarta-kraton
  name: Kraton
  localName: Keraton Ngayogyakarta Hadiningrat
  category: attraction
  kind: Palace
  lat: -7.80577
  lon: 110.36411
  address: Yogyakarta
  sourceId: wikivoyage:fa2bc32b27
  summary: The sultan's palace opens only in the morning and early afternoon, often with gamelan or dance in the pavilion.

- id: yogyakarta-taman-sari
  name: Taman Sari
  category: attraction
  kind: Water palace
  lat: -7.81003
  lon: 110.35907
  address: Jl Taman, Kraton
  sourceId: wikivoyage:19e2b2be6c
  summary: The royal bathing pools sit in a maze of lived-in lanes and close at 15:00.

- id: yogyakarta-pasar-beringharjo
  name: Pasar Beringharjo
  category: thingsToDo
  kind: Market
  lat: -7.79877
  lon: 110.36563
  address: Jl Pabringan No.1
  sourceId: wikivoyage:006843d603
  summary: Batik at the front, spices at the back; hand-drawn cloth shows its pattern equally on both sides.

- id: yogyakarta-fort-vredeburg
  name: Fort Vredeburg
  localName: Benteng Vredeburg
  category: attraction
  kind: Museum
  lat: -7.8003
  lon: 110.3665
  address: Jl Jenderal Ahmad Yani No.6
  sourceId: wikivoyage:122f3e013d
  summary: A Dutch fort whose dioramas tell the story of Indonesia's fight for independence.

- id: yogyakarta-gudeg-yu-djum
  name: Gudeg Yu Djum
  category: food
  kind: Restaurant
  lat: -7.80349
  lon: 110.36669
  address: Jl. Wijilan 31
  sourceId: wikivoyage:ef023b4bac
  summary: Try gudeg, the city's sweet stewed jackfruit, on a street that sells little else.
  cover: rice-plate

- id: yogyakarta-sonobudoyo-museum
  name: Sonobudoyo Museum
  localName: Museum Sonobudoyo
  category: attraction
  kind: Museum
  lat: -7.8023
  lon: 110.36394
  address: Jl Trikora No.6
  sourceId: wikivoyage:a594bd6d16
  summary: Javanese masks, daggers and puppets; ask at the desk about evening shadow plays.
  cover: museum

- id: yogyakarta-jalan-malioboro
  name: Jalan Malioboro
  category: thingsToDo
  kind: Street
  lat: -7.79336
  lon: 110.36571
  address: Jalan Malioboro
  sourceId: wikivoyage:e61fcbe3ce
  summary: Walk the main street after dark for buskers and snacks, and decline invitations to a one-day-only batik show.
  cover: night-market

- id: yogyakarta-viavia
  name: ViaVia
  category: food
  kind: Restaurant
  lat: -7.81937
  lon: 110.37152
  address: Jalan Prawirotaman No. 30
  sourceId: osm:w459579197
  summary: Open from breakfast until late on Prawirotaman, with Wi-Fi and burgers for when you need a break from rice.

- id: yogyakarta-viavia-jogja-tour-travel
  name: ViaVia Jogja Tour & Travel
  category: tour
  kind: Tour agency
  lat: -7.82039
  lon: 110.37208
  address: Prawirotaman
  sourceId: osm:n12022677569
  summary: Price a temple day here, and ask whether entry tickets are included, as they cost more than the ride.

- id: yogyakarta-satu-dunia-tour-and-travel
  name: Satu Dunia Tour and Travel
  category: tour
  kind: Tour agency
  lat: -7.81948
  lon: 110.37308
  address: Jalan Prawirotaman No. 44
  sourceId: osm:n4403781489
  summary: Open until 21:00 on Prawirotaman, so you can get a second quote for tomorrow's trip after dinner.

- id: yogyakarta-cozy-nest-hostel
  name: Cozy Nest Hostel
  category: stay
  kind: Hostel
  lat: -7.81248
  lon: 110.36467
  address: Jalan Langenastran Kidul No. 10
  sourceId: osm:n5374661825
  summary: Inside the old palace quarter, near the southern square, and listed as open 24 hours.

- id: yogyakarta-sante-commune-hostel
  name: Sante Commune Hostel
  category: stay
  kind: Hostel
  lat: -7.80211
  lon: 110.36095
  address: Jalan Nyai Ahmad Dahlan No. 17A
  sourceId: osm:n6426324790
  summary: A few minutes west of the foot of Malioboro, with the Kraton in walking distance.

- id: yogyakarta-omah-gerjen
  name: Omah Gerjen
  category: stay
  kind: Hostel
  lat: -7.8026
  lon: 110.36098
  address: Yogyakarta
  sourceId: osm:n5977677785
  summary: In the lanes west of the Sonobudoyo Museum, well placed for an early start at the palace.

- id: yogyakarta-kpy-creativ-space
  name: KPY Creativ Space
  category: stay
  kind: Hostel
  lat: -7.80729
  lon: 110.36974
  address: Yogyakarta
  sourceId: osm:n5894541992
  summary: Listed as open round the clock, which helps with night trains and pre-dawn temple pickups.

- id: yogyakarta-dewi-hostel
  name: Dewi Hostel
  category: stay
  kind: Hostel
  lat: -7.79159
  lon: 110.36434
  address: Yogyakarta
  sourceId: osm:n10647906400
  summary: About five minutes on foot from both Tugu station and Malioboro, which suits a late train.

- id: yogyakarta-masjid-gedhe-kauman
  name: Masjid Gedhe Kauman
  category: attraction
  kind: Mosque
  lat: -7.80388
  lon: 110.36237
  address: Kauman
  sourceId: osm:w121243138
  summary: The sultan's mosque has a three-tiered Javanese roof instead of a dome; look in between prayers, modestly dressed.

- id: yogyakarta-angkringan-kr
  name: Angkringan KR
  category: food
  kind: Night stall
  lat: -7.78562
  lon: 110.36681
  address: Jalan P Mangkubumi
  sourceId: osm:n4414655896
  summary: Pavement snacks and hot drinks just north of Tugu station, open from 19:30 until dawn.
  cover: night-market

- id: yogyakarta-tugu-monument
  name: Tugu Monument
  category: attraction
  kind: Landmark
  lat: -7.78291
  lon: 110.36707
  address: Yogyakarta
  sourceId: osm:n5380216213
  summary: The white pillar stands on the line that joins Mount Merapi, the palace and the southern sea.

- id: yogyakarta-alun-alun-kidul-gate
  name: Alun-Alun Kidul gate
  category: thingsToDo
  kind: Square
  lat: -7.81153
  lon: 110.364
  address: Langenastran Lor
  sourceId: osm:n9837661568
  summary: Beyond this gate, families pedal neon cars around the southern square at night and try to walk blindfolded between two banyans.

- id: yogyakarta-pulo-kenanga
  name: Pulo Kenanga
  category: attraction
  kind: Ruin
  lat: -7.8079
  lon: 110.36055
  address: Taman Sari
  sourceId: osm:n5669763821
  summary: The tallest ruin of the water palace once stood on an artificial island; find it in the lanes north of the pools.

- id: yogyakarta-deep-purple-homestay
  name: "Deep Purple Homestay"
  category: stay
  kind: Guesthouse
  lat: -7.81402
  lon: 110.35314
  address: "Yogyakarta"
  # priceHint source: https://www.yogyes.com/id/yogyakarta-travel-guide/staying-at-the-cheapest-homestay-in-jogja/
  priceHint: "Rp50,000 (2021)"
  sourceId: "osm:w612892364"
  summary: "Very cheap private rooms south-west of the palace. Tell the owner when you will arrive."
  cover: guesthouse
