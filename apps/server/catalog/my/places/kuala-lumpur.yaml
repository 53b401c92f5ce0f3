- id: kuala-lumpur-petronas-twin-towers
  name: Petronas Twin Towers
  localName: Menara Berkembar Petronas
  category: attraction
  kind: Landmark
  lat: 3.15778
  lon: 101.71167
  address: Jalan Ampang and Jalan P Ramlee
  priceHint: Skybridge from RM80
  sourceId: wikivoyage:055cb6c89b
  summary: Skybridge tickets are timed and sell out, but the best view is free from the park behind, after dark.

- id: kuala-lumpur-batu-caves
  name: Batu Caves
  category: attraction
  kind: Cave temple
  lat: 3.2374
  lon: 101.68391
  address: Jalan Batu Caves, Gombak
  priceHint: Free
  sourceId: wikivoyage:43d42facb2
  summary: Climb 272 painted steps to a Hindu shrine inside a limestone hill; cover your knees and hide food from the macaques.

- id: kuala-lumpur-islamic-arts-museum
  name: Islamic Arts Museum
  localName: Muzium Kesenian Islam
  category: attraction
  kind: Museum
  lat: 3.14144
  lon: 101.68973
  address: Jalan Lembah Perdana
  priceHint: from RM14
  sourceId: wikivoyage:6f8b2f8c5e
  summary: Scale models of the world's great mosques and strong air conditioning make this the best use of a hot afternoon.
  cover: museum

- id: kuala-lumpur-jalan-alor
  name: Jalan Alor
  category: food
  kind: Food street
  lat: 3.14565
  lon: 101.70857
  address: Jalan Alor
  sourceId: wikivoyage:01ea3ddf34
  summary: A whole street of satay, grilled chicken wings and seafood after dark; ask the price of anything sold by weight.
  cover: night-market

- id: kuala-lumpur-central-market
  name: Central Market
  localName: Pasar Seni
  category: thingsToDo
  kind: Market
  lat: 3.14583
  lon: 101.69556
  address: Cnr Jl Hang Kasturi & Jl Tun Tan Cheng Lock
  sourceId: wikivoyage:18f97fae71
  summary: An art deco market hall full of batik and crafts, and a handy shelter from Chinatown's afternoon downpours.

- id: kuala-lumpur-kim-lian-kee
  name: Kim Lian Kee
  localName: 金蓮記
  category: food
  kind: Restaurant
  lat: 3.14427
  lon: 101.69739
  address: Chinatown
  sourceId: wikivoyage:9a50947e08
  summary: Open from 17:00 until 04:00, so it fits at either end of an evening walk through Chinatown.
  cover: noodle-bowl

- id: kuala-lumpur-thean-hou-temple
  name: Thean Hou Temple
  localName: Tokong Thean Hou
  category: attraction
  kind: Temple
  lat: 3.12167
  lon: 101.688
  address: 65 Persiaran Endah
  sourceId: wikivoyage:4f30543dba
  summary: A tiered hilltop temple to the sea goddess, at its best under thousands of lanterns around Chinese New Year.

- id: kuala-lumpur-kl-forest-eco-park
  name: KL Forest Eco Park
  localName: Bukit Nanas
  category: thingsToDo
  kind: Canopy walk
  lat: 3.15278
  lon: 101.7025
  address: Bukit Nanas
  sourceId: wikivoyage:ef9bc48541
  summary: A scrap of rainforest with a canopy walkway at the foot of KL Tower; it closes on Fridays.

- id: kuala-lumpur-petaling-street
  name: Petaling Street
  localName: Jalan Petaling
  category: thingsToDo
  kind: Street market
  lat: 3.14435
  lon: 101.69765
  address: Jalan Petaling
  sourceId: wikivoyage:a3f1e66650
  summary: Skip the fake labels under the green roof and look down the side alleys for the snack stalls.
  cover: night-market

- id: kuala-lumpur-yut-kee
  name: Yut Kee
  category: food
  kind: Restaurant
  lat: 3.15733
  lon: 101.69872
  address: 1, Jalan Kamunting, Medan Tuanku
  sourceId: wikivoyage:cb0608c145
  summary: A breakfast or lunch stop north of the old centre; it shuts at 15:00.
  cover: coffee

- id: kuala-lumpur-kwai-chai-hong
  name: Kwai Chai Hong
  category: attraction
  kind: Street art
  lat: 3.14152
  lon: 101.69762
  address: Chinatown
  sourceId: wikivoyage:8361c58026
  summary: A restored back lane painted with scenes of 1960s Chinatown, worth ten minutes on the way to dinner.

- id: kuala-lumpur-merdeka-square
  name: Merdeka Square
  localName: Dataran Merdeka
  category: attraction
  kind: Square
  lat: 3.14866
  lon: 101.69363
  address: Kuala Lumpur
  sourceId: osm:w23069513
  summary: The old colonial cricket ground where the flag was raised in 1957, facing the copper domes of the Sultan Abdul Samad Building.

- id: kuala-lumpur-sri-maha-mariamman-temple
  name: Sri Maha Mariamman Temple
  category: attraction
  kind: Temple
  lat: 3.14344
  lon: 101.69625
  address: Jalan Tun H.S. Lee No. 163
  sourceId: osm:w1248817862
  summary: The city's oldest Hindu temple is where the Thaipusam procession starts; leave your shoes at the gate.

- id: kuala-lumpur-mingle-chinatown-hostel
  name: Mingle Chinatown Hostel
  category: stay
  kind: Hostel
  lat: 3.14293
  lon: 101.69882
  address: Jalan Sultan No. 53
  sourceId: osm:n4461481792
  summary: On Jalan Sultan, around the corner from Petaling Street's stalls.

- id: kuala-lumpur-denai-backpackers-residence
  name: Denai Backpackers Residence
  category: stay
  kind: Hostel
  lat: 3.14324
  lon: 101.69857
  address: Jalan Sultan No. 48
  sourceId: osm:n4279991368
  summary: A Chinatown base less than ten minutes on foot from Central Market and its metro station.

- id: kuala-lumpur-reggae-mansion-hostel
  name: Reggae Mansion Hostel
  category: stay
  kind: Hostel
  lat: 3.148
  lon: 101.69712
  address: Jalan Tun H.S. Lee No. 53
  sourceId: osm:n4629611814
  summary: At the northern edge of the old centre, with Merdeka Square just across the river.

- id: kuala-lumpur-dorms-kl
  name: Dorms KL
  category: stay
  kind: Hostel
  lat: 3.14567
  lon: 101.70693
  address: Tengkat Tong Shin No. 8–10
  sourceId: osm:n4193380189
  summary: One street from Jalan Alor, so choose it for late dinners rather than early nights.

- id: kuala-lumpur-raizzys-guesthouse
  name: Raizzy's Guesthouse
  category: stay
  kind: Hostel
  lat: 3.14323
  lon: 101.69647
  address: Jalan Tun H.S. Lee No. 165G
  sourceId: osm:n4493573601
  summary: Next door to the Sri Maha Mariamman Temple, with most of Chinatown within five minutes' walk.

- id: kuala-lumpur-malaysian-harmony
  name: Malaysian Harmony
  category: tour
  kind: Tour agency
  lat: 3.14504
  lon: 101.70681
  address: 21 Jalan Tong Shin
  sourceId: osm:n4663277122
  summary: A travel office in Bukit Bintang, to ask about trips out of the city.
