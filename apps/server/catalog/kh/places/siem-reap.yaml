- id: siem-reap-angkor-wat
  name: Angkor Wat
  localName: ប្រាសាទអង្គរវត្ត
  category: attraction
  kind: Temple
  lat: 13.4125
  lon: 103.86667
  address: Angkor Archaeological Park, Siem Reap
  priceHint: Angkor Pass from US$37
  sourceId: "wikivoyage:6a6447bf3e"
  summary: After sunrise most people leave for breakfast, which is the moment to walk the carved galleries.
  cover: khmer-temple

- id: siem-reap-bayon
  name: Bayon
  localName: ប្រាសាទបាយ័ន
  category: attraction
  kind: Temple
  lat: 13.44125
  lon: 103.85874
  address: Angkor Thom, Siem Reap
  priceHint: Angkor Pass
  sourceId: "wikivoyage:d079a69b46"
  summary: Look up for the giant stone faces, then along the outer wall for carvings of markets, cockfights and river battles.

- id: siem-reap-ta-prohm
  name: Ta Prohm
  localName: ប្រាសាទតាព្រហ្ម
  category: attraction
  kind: Temple
  lat: 13.435
  lon: 103.88917
  address: Angkor Archaeological Park, Siem Reap
  priceHint: Angkor Pass
  sourceId: "wikivoyage:7dc0b2ae7f"
  summary: Tree roots pour over the walls and the narrow paths clog by mid-morning, so come first thing or late.

- id: siem-reap-preah-khan
  name: Preah Khan
  category: attraction
  kind: Temple
  lat: 13.46193
  lon: 103.87162
  address: Grand Circuit, Angkor, Siem Reap
  priceHint: Angkor Pass
  sourceId: "osm:r3046217"
  summary: As overgrown as Ta Prohm and much quieter; have your driver meet you at the opposite gate.

- id: siem-reap-pre-rup
  name: Pre Rup
  localName: ប្រាសាទប្រែរូប
  category: attraction
  kind: Temple
  lat: 13.43547
  lon: 103.92045
  address: Grand Circuit, Angkor, Siem Reap
  priceHint: Angkor Pass
  sourceId: "wikivoyage:7b18dfaa44"
  summary: A steep brick pyramid that glows red at the end of the day.
  cover: khmer-temple

- id: siem-reap-banteay-srei
  name: Banteay Srei
  localName: ប្រាសាទបន្ទាយស្រី
  category: attraction
  kind: Temple
  lat: 13.59888
  lon: 103.96285
  address: Banteay Srei district, Siem Reap
  priceHint: Angkor Pass
  sourceId: "wikivoyage:b2f7fac1dd"
  summary: Angkor's finest carving, in pink sandstone, is an hour away by tuk-tuk and costs extra in fare.

- id: siem-reap-phare-the-cambodian-circus
  name: Phare, the Cambodian Circus
  category: thingsToDo
  kind: Circus
  lat: 13.354
  lon: 103.84
  address: West of the centre, Siem Reap
  priceHint: US$18–38
  sourceId: "wikivoyage:234385de94"
  summary: An hour of acrobatics and Cambodian stories by graduates of Battambang's arts school; book ahead.

- id: siem-reap-apopo-visitor-centre
  name: APOPO Visitor Centre
  category: thingsToDo
  kind: Demining centre
  lat: 13.38507
  lon: 103.86107
  address: Trapeang Ses Village, Kouk Chauk Commune, Koumai Road, Siem Reap
  priceHint: US$10
  sourceId: "wikivoyage:8649809603"
  summary: Half-hourly tours show how trained rats sniff out the landmines that remain in Cambodia.

- id: siem-reap-angkor-national-museum
  name: Angkor National Museum
  localName: សារមន្ទីរជាតិអង្គរ
  category: attraction
  kind: Museum
  lat: 13.3666
  lon: 103.86
  address: 968 Charles de Gaulle Blvd, Siem Reap
  sourceId: "wikivoyage:84915f6ee9"
  summary: Spend a hot afternoon here before the temples and you will recognise the gods and kings on their walls.
  cover: museum

- id: siem-reap-wat-preah-prom-rath
  name: Wat Preah Prom Rath
  category: attraction
  kind: Temple
  lat: 13.35526
  lon: 103.85654
  address: Pokambor Ave, Siem Reap
  sourceId: "wikivoyage:8d379cdd98"
  summary: A brightly painted working monastery by the river that needs no Angkor Pass.
  cover: golden-temple

- id: siem-reap-wat-bo
  name: Wat Bo
  category: attraction
  kind: Temple
  lat: 13.3564
  lon: 103.8626
  address: Samdech Tep Vong St and St 22, Siem Reap
  sourceId: "wikivoyage:170794c044"
  summary: One of the town's oldest pagodas, with nineteenth-century murals of the Khmer Ramayana.
  cover: golden-temple

- id: siem-reap-pub-street
  name: Pub Street
  category: thingsToDo
  kind: Nightlife
  lat: 13.35483
  lon: 103.85478
  address: Street 8, Siem Reap
  sourceId: "osm:n4279278591"
  summary: Cheap draught beer and competing sound systems, best kept for a night with no sunrise after it.
  cover: night-market

- id: siem-reap-old-market
  name: Old Market
  category: food
  kind: Market
  lat: 13.35388
  lon: 103.85523
  address: By the river, town centre, Siem Reap
  sourceId: "wikivoyage:5972f40576"
  summary: Push past the souvenirs to the food counters in the middle for num banh chok noodles at breakfast.
  cover: noodle-bowl

- id: siem-reap-aaraama
  name: Aaraama
  category: food
  kind: Cambodian restaurant
  lat: 13.3531
  lon: 103.85912
  address: Wat Bo Road, Siem Reap
  sourceId: "osm:n13277194049"
  summary: Cambodian cooking with vegetarian choices on the calmer east bank, open from 06:00.
  cover: rice-plate

- id: siem-reap-sambo
  name: Sambo
  category: food
  kind: Khmer restaurant
  lat: 13.35187
  lon: 103.85534
  address: Wat Damnak Market Street, Siem Reap
  sourceId: "osm:n7208315385"
  summary: Khmer and Thai dishes across the river from Pub Street, with options for vegetarians.
  cover: rice-plate

- id: siem-reap-kko-off-track-tours
  name: KKO Off Track Tours
  category: tour
  kind: Bicycle tours
  lat: 13.35918
  lon: 103.86161
  address: St 20, Wat Bo Rd, Siem Reap
  priceHint: US$35–65 a day
  sourceId: "wikivoyage:69a275fc33"
  summary: Guided mountain bike days on country tracks make a good break between temple visits.

- id: siem-reap-kampong-phluk
  name: Kampong Phluk
  localName: ឃុំកំពង់ភ្លុក(ស្រុកប្រាសាទបាគង)
  category: tour
  kind: Boat trip
  lat: 13.2113
  lon: 103.9738
  address: Tonlé Sap lake, Siem Reap
  priceHint: about US$25
  sourceId: "wikivoyage:0f7110baff"
  summary: A village on towering stilts that is best at high water, from about September to December; agree what the price covers first.

- id: siem-reap-onederz
  name: Onederz Siem Reap
  category: stay
  kind: Hostel
  lat: 13.35631
  lon: 103.85249
  address: Angkor Night Market Street, Siem Reap
  sourceId: "osm:w1370800617"
  summary: About 400 m from the Old Market and open all night, which suits night buses and sunrise starts.
  cover: hostel-dorm

- id: siem-reap-white-rabbit-hostel
  name: White Rabbit Hostel
  category: stay
  kind: Hostel
  lat: 13.35351
  lon: 103.86032
  address: Street 26, Siem Reap
  sourceId: "osm:n5102716921"
  summary: In the Wat Bo quarter, with the river between you and the noise of Pub Street.
  cover: hostel-dorm

- id: siem-reap-mad-monkey
  name: Mad Monkey Siem Reap
  category: stay
  kind: Hostel
  lat: 13.35887
  lon: 103.85391
  address: Sivatha Boulevard, Siem Reap
  sourceId: "osm:w300088827"
  summary: A hostel on the main boulevard; ask around in the evening for people to share a temple tuk-tuk.
  cover: hostel-dorm

- id: siem-reap-the-big-easy
  name: The Big Easy Siem Reap
  category: stay
  kind: Hostel
  lat: 13.35791
  lon: 103.85204
  address: West of Sivatha Boulevard, Siem Reap
  sourceId: "osm:n11078323996"
  summary: "Roughly 450 m from Pub Street: close enough to walk home, without being on top of it."
  cover: hostel-dorm

- id: siem-reap-riversoul-residence
  name: "Riversoul Residence"
  category: stay
  kind: Hostel
  lat: 13.35847
  lon: 103.85979
  address: "Street 21, Wat Bo, Siem Reap"
  priceHint: "US$4–10 (2023)"
  sourceId: "wikivoyage:wv-kh-fff4e19152"
  summary: "In the Wat Bo neighbourhood, on the other side of the river from Pub Street."
  cover: hostel-dorm
