- id: phuket-thalang-road
  name: Thalang Road
  localName: ถนนถลาง
  category: attraction
  kind: Historic street
  lat: 7.88478
  lon: 98.38914
  address: Phuket Old Town
  sourceId: "osm:w235838574"
  summary: The best run of painted tin-boom shophouses, closed to traffic for a market on Sunday evenings.

- id: phuket-kata-beach
  name: Kata Beach
  localName: หาดกะตะน้อย
  category: thingsToDo
  kind: Beach
  lat: 7.81939
  lon: 98.29603
  address: Karon, Phuket
  sourceId: "osm:r4235947"
  summary: Calm for swimming in the dry season and a beginners' surf beach in the wet; obey the red flags.
  cover: island-beach

- id: phuket-lock-tien
  name: Lock Tien
  category: food
  kind: Food court
  lat: 7.88619
  lon: 98.38754
  address: 40 Debuk Rd, Phuket
  sourceId: "osm:n1415685604"
  summary: An Old Town food court for breakfast or lunch; it shuts at 17:00 and all day on Tuesdays.
  cover: noodle-bowl

- id: phuket-the-neighbors-hostel
  name: The Neighbors Hostel
  category: stay
  kind: Hostel
  lat: 7.88377
  lon: 98.3899
  address: Phuket Old Town
  sourceId: "osm:n5330969121"
  summary: In the Old Town, about 650 m from the terminal for vans to Krabi.
  cover: hostel-dorm

- id: phuket-roam-phuket-tour
  name: Roam Phuket Tour
  category: tour
  kind: Tour agency
  lat: 7.88882
  lon: 98.38477
  address: 5/55 Mae Luan Road, Phuket Town
  sourceId: osm:n11424060762
  summary: An agency in Phuket Town; for a boat trip, ask whether the pier transfer and park fees are included.

- id: phuket-anchalee-inn
  name: "Anchalee Inn"
  category: stay
  kind: Hotel
  lat: 7.88419
  lon: 98.29308
  address: "Patong, Phuket"
  priceHint: "from ฿600 (undated)"
  sourceId: "wikivoyage:wv-th-47dbc5450d"
  summary: "At the south end of Patong, across the island from Phuket Town."
