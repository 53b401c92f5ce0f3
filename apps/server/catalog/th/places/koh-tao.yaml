- id: koh-tao-sairee-beach
  name: Sairee Beach
  localName: หาดทรายรี
  category: thingsToDo
  kind: Beach
  lat: 10.09732
  lon: 99.82712
  address: West coast, Koh Tao
  sourceId: "osm:w242648106"
  summary: The island's longest beach has the sunsets, the bars and most of the dive schools.
  cover: island-beach

- id: koh-tao-koh-nang-yuan
  name: Koh Nang Yuan
  localName: เกาะนางยวน
  category: attraction
  kind: Islets
  lat: 10.12074
  lon: 99.81287
  address: Off the north-west coast, Koh Tao
  sourceId: "osm:n6232386185"
  summary: Three islets joined by a sandbar; take an early longtail, and leave plastic bottles behind, as they are banned.
  cover: island-beach

- id: koh-tao-john-suwan-viewpoint
  name: John-Suwan Viewpoint
  category: attraction
  kind: Viewpoint
  lat: 10.06013
  lon: 99.82943
  address: Southern tip, Koh Tao
  sourceId: "osm:n1700557610"
  summary: A short, steep scramble to boulders that overlook two bays at once; wear trainers.
  cover: island-beach

- id: koh-tao-ao-leuk
  name: Ao Leuk
  category: thingsToDo
  kind: Snorkelling bay
  lat: 10.07218
  lon: 99.83913
  address: South-east coast, Koh Tao
  sourceId: "osm:w242648109"
  summary: Clear water and coral along both sides of the bay make this an easy snorkel from the sand.
  cover: island-beach

- id: koh-tao-crystal-dive
  name: Crystal Dive
  category: tour
  kind: Dive school
  lat: 10.08545
  lon: 99.82494
  address: Mae Haad, Koh Tao
  sourceId: "osm:n2713721035"
  summary: A dive school close to the ferry piers; ask how many students share an instructor before you sign up.

- id: koh-tao-995-roasted-duck
  name: 995 Roasted Duck
  category: food
  kind: Noodle shop
  lat: 10.09931
  lon: 99.83092
  address: Sairee, Koh Tao
  sourceId: "osm:n2820040207"
  summary: Roast duck is the speciality, served from morning until 21:00.
  cover: noodle-bowl

- id: koh-tao-moov-inn-garden-hostel
  name: Moov Inn Garden Hostel
  category: stay
  kind: Hostel
  lat: 10.08192
  lon: 99.82442
  address: 25 Songserm Road, Koh Tao
  sourceId: "osm:n2258444091"
  summary: Under 300 m from Mae Haad pier, so you can skip the island's costly taxis.
  cover: hostel-dorm

- id: koh-tao-big-blue-diving-resort
  name: Big Blue Diving Resort
  category: stay
  kind: Dive resort
  lat: 10.10266
  lon: 99.82817
  address: Sairee, Koh Tao
  sourceId: "osm:n4382256399"
  summary: Rooms and a dive school together at the north end of Sairee; ask whether a course includes your bed.
  cover: bungalow

- id: koh-tao-summer-guesthouse-and-hostel
  name: "Summer Guesthouse and Hostel"
  category: stay
  kind: Hostel
  lat: 10.09782
  lon: 99.83515
  address: "52/1 Moo 1, Sairee, Koh Tao"
  priceHint: "from ฿300 (2017)"
  sourceId: "wikivoyage:wv-th-be9ae54dbb"
  summary: "On the inland side of Sairee, still within walking distance of the beach."
  cover: hostel-dorm
