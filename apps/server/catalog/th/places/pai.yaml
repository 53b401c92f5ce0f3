- id: pai-canyon
  name: Pai Canyon
  category: thingsToDo
  kind: Viewpoint
  lat: 19.3047
  lon: 98.4529
  address: Route 1095, south of town, Pai
  priceHint: Free
  sourceId: "wikivoyage:441e606547"
  summary: "Narrow, crumbly ridges with unfenced drops: wear proper shoes, and be back at the steps before the sunset fades."

- id: pai-white-buddha
  name: White Buddha
  category: attraction
  kind: Temple
  lat: 19.34978
  lon: 98.45415
  address: Mae Yen, Pai
  priceHint: Free
  sourceId: "wikivoyage:7d228089e0"
  summary: A half-hour walk east of town and a long staircase earn a view over the whole valley.

- id: pai-bamboo-bridge
  name: Bamboo Bridge
  category: attraction
  kind: Walkway
  lat: 19.32255
  lon: 98.39325
  address: Pam Bok, Pai
  priceHint: ฿30
  sourceId: "wikivoyage:3243ec8c67"
  summary: A springy walkway over rice fields, green from about July to October and dry stubble by winter.

- id: pai-tha-pai-hot-springs
  name: Tha Pai Hot Springs
  category: thingsToDo
  kind: Hot springs
  lat: 19.3009
  lon: 98.485
  address: Mae Hi, Pai
  sourceId: "wikivoyage:a147c1c1d2"
  summary: Warm forest pools that feel best on a cold morning; national park entry fees apply.

- id: pai-night-market
  name: Pai Night Market
  category: food
  kind: Night market
  lat: 19.36049
  lon: 98.44071
  address: Walking Street, Pai
  sourceId: "osm:w547025366"
  summary: The main street turns into a food market from 18:00, with plenty for vegetarians.
  cover: night-market

- id: pai-nas-kitchen
  name: Na's Kitchen
  category: food
  kind: Thai restaurant
  lat: 19.35762
  lon: 98.44148
  address: Town centre, Pai
  priceHint: ฿60–150
  sourceId: "wikivoyage:640ed2487b"
  summary: A sit-down Thai meal in the centre for when you have had enough of eating from skewers.
  cover: rice-plate

- id: pai-riverjam-hostel
  name: Pai RiverJam Hostel
  category: stay
  kind: Hostel
  lat: 19.35537
  lon: 98.44368
  address: South-east of the centre, Pai
  sourceId: "osm:w1040730481"
  summary: About 550 m from the bus station, so you can stay here without hiring a scooter.
  cover: hostel-dorm

- id: pai-back-trax-tours
  name: Back Trax Tours
  category: tour
  kind: Tour agency
  lat: 19.35948
  lon: 98.4424
  address: 135 Moo 3, Walking Street, Pai
  sourceId: osm:n11405542251
  summary: Open until 22:00 on Walking Street; ask about a day trip if you would rather not ride a scooter.

- id: pai-ever-green-guest-house
  name: "Ever Green Guest House"
  category: stay
  kind: Guesthouse
  lat: 19.35805
  lon: 98.44146
  address: "220 Moo 4, Wanchalerm Rd, Pai"
  priceHint: "฿200–350 (2017)"
  sourceId: "wikivoyage:wv-th-4e185c2db1"
  summary: "Singles and doubles in town, so you need no scooter to get home at night."
  cover: guesthouse
