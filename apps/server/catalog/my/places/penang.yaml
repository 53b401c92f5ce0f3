- id: penang-khoo-kongsi
  name: Khoo Kongsi
  localName: Leong San Tong Khoo Kongsi
  category: attraction
  kind: Clan house
  lat: 5.41485
  lon: 100.3369
  address: 18 Cannon Street
  sourceId: wikivoyage:4222c3724e
  summary: The most ornate of George Town's clan temples hides in a courtyard reached by narrow alleys.

- id: penang-chew-jetty
  name: Chew Jetty
  category: attraction
  kind: Stilt village
  lat: 5.41197
  lon: 100.3401
  address: Weld Quay
  sourceId: osm:r13314976
  summary: Families still live along this boardwalk, so come in daylight and keep your camera out of their doorways.

- id: penang-kek-lok-si
  name: Kek Lok Si
  category: attraction
  kind: Temple
  lat: 5.39996
  lon: 100.27382
  address: Air Itam
  sourceId: wikivoyage:fb4b28b9b3
  summary: A hillside of pagodas under a giant bronze Guanyin; pair it with Penang Hill, which is in the same suburb.

- id: penang-hill
  name: Penang Hill
  category: thingsToDo
  kind: Viewpoint
  lat: 5.42458
  lon: 100.26903
  address: Air Itam
  sourceId: wikivoyage:97ea556553
  summary: Take the funicular early, before the queues build, or hike up and ride down.

- id: penang-pinang-peranakan-mansion
  name: Pinang Peranakan Mansion
  category: attraction
  kind: Museum
  lat: 5.41795
  lon: 100.34097
  address: 29, Church Street (Lebuh Gereja)
  sourceId: wikivoyage:6f7eca4cdf
  summary: A mint-green merchant's house crammed with the furniture, beadwork and jewellery of the Straits Chinese.
  cover: museum

- id: penang-national-park
  name: Penang National Park
  localName: Taman Negara Pulau Pinang
  category: thingsToDo
  kind: Hike
  lat: 5.4607
  lon: 100.2039
  address: Teluk Bahang
  priceHint: RM50
  sourceId: wikivoyage:15e2e7a36b
  summary: Jungle trails lead to a turtle beach; ask at the gate which are open and arrange any boat back before you set off.

- id: penang-sup-hameed
  name: Sup Hameed
  category: food
  kind: Indian restaurant
  lat: 5.42189
  lon: 100.33396
  address: George Town
  sourceId: osm:n4207514690
  summary: Indian dishes at any hour, late enough to catch you off an evening train.
  cover: rice-plate

- id: penang-red-garden
  name: Red Garden
  category: food
  kind: Restaurant
  lat: 5.42098
  lon: 100.33439
  address: 20, Lebuh Leith
  sourceId: wikivoyage:cf6ea7ade2
  summary: A place to eat on Lebuh Leith, a few minutes' walk from the Love Lane hostels.
  cover: night-market

- id: penang-cheong-fatt-tze-mansion
  name: Cheong Fatt Tze Mansion
  category: attraction
  kind: Historic house
  lat: 5.42151
  lon: 100.33518
  address: 14 Leith Street
  priceHint: from RM16
  sourceId: wikivoyage:c23c94aa08
  summary: An indigo courtyard house built on feng shui principles; check tour times before you walk over.

- id: penang-tipsy-tiger-party-hostel
  name: Tipsy Tiger Party Hostel
  category: stay
  kind: Hostel
  lat: 5.41916
  lon: 100.33788
  address: Lorong Stewart
  sourceId: osm:n5663712876
  summary: 'The name is fair warning: book it for company, a few steps from the Love Lane bars.'

- id: penang-the-80s-guesthouse
  name: The 80's Guesthouse
  category: stay
  kind: Hostel
  lat: 5.41977
  lon: 100.33689
  address: Love Lane No. 46
  sourceId: osm:n4844821927
  summary: On Love Lane itself, in the middle of the heritage zone; pack earplugs for the street.

- id: penang-tido-hostel
  name: Tido Hostel
  category: stay
  kind: Hostel
  lat: 5.42147
  lon: 100.33107
  address: Jalan Argyll No. 106
  # priceHint source: https://triptofun.id/tido-hostel-penang
  priceHint: "dorms RM30 (2019)"
  sourceId: osm:n13686008601
  summary: On Jalan Argyll, outside the busiest heritage streets but a short walk from Red Garden's stalls.

- id: penang-b-l-islanders-hostel
  name: B&L Islanders Hostel
  category: stay
  kind: Hostel
  lat: 5.41818
  lon: 100.33801
  address: Lorong Muda No. 34
  sourceId: osm:n6917437585
  summary: Down a small lane in the heritage zone, within ten minutes' walk of both Khoo Kongsi and the Peranakan Mansion.

- id: penang-my-hostel-muntri
  name: My Hostel Muntri
  category: stay
  kind: Hostel
  lat: 5.41994
  lon: 100.33615
  address: George Town
  sourceId: osm:n5004364885
  summary: Among the shophouses between Love Lane and the Cheong Fatt Tze Mansion.

- id: penang-banana-travel-tours
  name: Banana Travel & Tours
  category: tour
  kind: Tour agency
  lat: 5.41855
  lon: 100.33604
  address: Lebuh Chulia, George Town
  sourceId: osm:n4107256495
  summary: A travel office on Chulia Street, to ask about day trips beyond George Town.
