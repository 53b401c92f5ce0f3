- id: phnom-penh-royal-palace-and-silver-pagoda
  name: Royal Palace and Silver Pagoda
  localName: ព្រះបរមរាជវាំង
  category: attraction
  kind: Palace
  lat: 11.56368
  lon: 104.93112
  address: Sothearos Blvd, Phnom Penh
  priceHint: US$10
  sourceId: "wikivoyage:2340d3f7c1"
  summary: The king's compound closes in the middle of the day, and you need sleeves and covered knees to get in.
  cover: golden-temple

- id: phnom-penh-national-museum-of-cambodia
  name: National Museum of Cambodia
  localName: សារមន្ទីរជាតិ
  category: attraction
  kind: Museum
  lat: 11.5658
  lon: 104.929
  address: St 13, Sangkat Chey Chumneas, Khan Daun Penh, Phnom Penh
  priceHint: US$10
  sourceId: "wikivoyage:9e5d915481"
  summary: Many of the finest statues from Angkor are here, around a shady courtyard beside the palace.
  cover: museum

- id: phnom-penh-tuol-sleng-genocide-museum
  name: Tuol Sleng Genocide Museum
  localName: សារមន្ទីរទួលស្លែង
  category: attraction
  kind: Memorial
  lat: 11.54944
  lon: 104.91778
  address: St 113, Boeng Keng Kang 3, Chamkar Morn, Phnom Penh
  priceHint: about US$5
  sourceId: "wikivoyage:217662fd35"
  summary: The school that became the Khmer Rouge's S-21 prison; take the audio guide and plan nothing demanding afterwards.

- id: phnom-penh-choeung-ek-killing-fields
  name: Choeung Ek Killing Fields
  category: attraction
  kind: Memorial
  lat: 11.48439
  lon: 104.90197
  address: Dangkao, Phnom Penh
  priceHint: US$6 with audio tour
  sourceId: "wikivoyage:4b0a709474"
  summary: Survivors narrate the walk around the graves of Tuol Sleng's prisoners; visit after the museum and dress modestly.

- id: phnom-penh-wat-phnom
  name: Wat Phnom
  localName: វត្តភ្នំ
  category: attraction
  kind: Temple
  lat: 11.57604
  lon: 104.92307
  address: Norodom Blvd at St 94, Phnom Penh
  priceHint: US$1
  sourceId: "wikivoyage:c2036a2661"
  summary: The small wooded hill that gave the city its name ends a riverside walk from the palace.
  cover: golden-temple

- id: phnom-penh-wat-ounalom
  name: Wat Ounalom
  localName: វត្តឧណ្ណាលោម
  category: attraction
  kind: Temple
  lat: 11.5678
  lon: 104.93
  address: Samdech Sothearos Blvd, Phnom Penh
  sourceId: "wikivoyage:f749000d69"
  summary: The seat of Cambodian Buddhism is a quiet courtyard just off the riverfront.
  cover: golden-temple

- id: phnom-penh-central-market
  name: Central Market
  localName: ផ្សារធំថ្មី
  category: thingsToDo
  kind: Market
  lat: 11.56957
  lon: 104.92139
  address: Daun Penh, Phnom Penh
  sourceId: "wikivoyage:6f656e8b76"
  summary: Go for the yellow Art Deco dome of 1937, and stay for lunch in the food aisles.

- id: phnom-penh-russian-market
  name: Russian Market
  category: thingsToDo
  kind: Market
  lat: 11.54051
  lon: 104.91497
  address: Toul Tom Poung, Phnom Penh
  sourceId: "wikivoyage:12fab337ba"
  summary: A hot, tight maze that is the best place to replace worn-out clothes; go in the morning and bargain gently.

- id: phnom-penh-night-market
  name: Night Market
  category: food
  kind: Night market
  lat: 11.57401
  lon: 104.92695
  address: Sisowath Quay, Phnom Penh
  priceHint: from US$2
  sourceId: "wikivoyage:7c80caba4a"
  summary: Choose skewers and noodles from the stalls and eat them on mats, shoes off.
  cover: night-market

- id: phnom-penh-kandal-market
  name: Kandal Market
  category: food
  kind: Market
  lat: 11.56975
  lon: 104.92856
  address: Daun Penh, Phnom Penh
  sourceId: "osm:n12600444602"
  summary: A working market behind the riverfront for a breakfast of pork and rice or noodle soup.
  cover: noodle-bowl

- id: phnom-penh-davids-restaurant
  name: David's Restaurant
  category: food
  kind: Restaurant
  lat: 11.56681
  lon: 104.92933
  address: Daun Penh, Phnom Penh
  sourceId: "osm:n4470060891"
  summary: An easy first meal near the riverfront, with vegetarian choices.
  cover: noodle-bowl

- id: phnom-penh-msk-travel
  name: MSK Travel
  category: tour
  kind: Travel agency
  lat: 11.56041
  lon: 104.91972
  address: City centre, Phnom Penh
  sourceId: "osm:n7687189241"
  summary: A central agency at which to compare your hostel's price for trips and onward tickets.

- id: phnom-penh-onederz
  name: Onederz Phnom Penh
  category: stay
  kind: Hostel
  lat: 11.57311
  lon: 104.9284
  address: Riverside, Phnom Penh
  sourceId: "osm:n7259940485"
  summary: About 200 m from the night market, at the north end of the riverfront.
  cover: hostel-dorm

- id: phnom-penh-mad-monkey
  name: Mad Monkey Phnom Penh
  category: stay
  kind: Hostel
  lat: 11.55774
  lon: 104.92397
  address: Street 242, Phnom Penh
  sourceId: "osm:n9958882118"
  summary: A hostel with Wi-Fi on Street 242, about 500 m from Independence Monument.
  cover: hostel-dorm

- id: phnom-penh-packer-choices
  name: Packer Choices
  category: stay
  kind: Hostel
  lat: 11.56458
  lon: 104.92763
  address: Street 19, Chey Chumneas, Phnom Penh
  sourceId: "osm:n3552652916"
  summary: About 200 m from the National Museum, with the palace just beyond.
  cover: hostel-dorm

- id: phnom-penh-aura
  name: Aura
  category: stay
  kind: Hostel
  lat: 11.56281
  lon: 104.92835
  address: Street 19, Daun Penh, Phnom Penh
  sourceId: "osm:n4226241789"
  summary: In the streets behind the Royal Palace, close enough to be at the gate when it opens.
  cover: hostel-dorm

- id: phnom-penh-base-villa
  name: Base Villa
  category: stay
  kind: Hostel
  lat: 11.56001
  lon: 104.92354
  address: 29 Street 222, Phnom Penh
  sourceId: "osm:n3670849031"
  summary: Set back from the riverside bars, roughly midway between the palace and Tuol Sleng.
  cover: hostel-dorm

- id: phnom-penh-sla-boutique-hostel
  name: SLA Boutique Hostel
  category: stay
  kind: Hostel
  lat: 11.5655
  lon: 104.92463
  address: Daun Penh, Phnom Penh
  sourceId: "osm:n4160830791"
  summary: Between Central Market and the National Museum, each under ten minutes on foot.
  cover: hostel-dorm

- id: phnom-penh-dragon-guesthouse
  name: "Dragon Guesthouse"
  category: stay
  kind: Guesthouse
  lat: 11.5615
  lon: 104.91865
  address: "Street 107, Phnom Penh"
  priceHint: "from US$7 (2023)"
  sourceId: "wikivoyage:wv-kh-ed9eba638e"
  summary: "Rooms for about the price of a dorm bed, inland from the riverside strip."
  cover: guesthouse
