- id: kuala-lumpur
  name: Kuala Lumpur
  aliases: [KL]
  region: Klang Valley
  lat: 3.1441
  lon: 101.69666
  timeZone: Asia/Kuala_Lumpur
  bookingSlug: kuala-lumpur
  summary: Malay, Chinese and Indian neighbourhoods sit a few metro stops apart under the Petronas Towers. Sleep in Chinatown, eat all day and use the city as the hub for trains, buses and cheap flights.
  suggestedNights: 3
  dailyCostUsd: {min: 25, max: 45}
  bestMonths: [1, 2, 6, 7, 8]
  cover: city-skyline
  isMain: true
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Kuala_Lumpur

- id: penang
  name: Penang
  localName: Pulau Pinang
  aliases: [George Town, Georgetown, Butterworth]
  region: Penang
  lat: 5.41646
  lon: 100.33041
  timeZone: Asia/Kuala_Lumpur
  summary: George Town's World Heritage streets hold clan houses, murals and the hawker stalls that Malaysians cross the country for. Trains stop at Butterworth, a short ferry ride away.
  suggestedNights: 4
  dailyCostUsd: {min: 22, max: 40}
  bestMonths: [1, 2, 3, 12]
  cover: noodle-bowl
  isMain: true
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/George_Town_(Malaysia)

- id: ipoh
  name: Ipoh
  aliases: []
  region: Perak
  lat: 4.5965
  lon: 101.0806
  timeZone: Asia/Kuala_Lumpur
  bookingSlug: ipoh
  summary: A former tin-mining capital with white coffee, a walkable old town and temples built into limestone caves. It breaks the train ride between Kuala Lumpur and Penang neatly in two.
  suggestedNights: 2
  dailyCostUsd: {min: 20, max: 35}
  bestMonths: [1, 2, 6, 7, 8]
  cover: coffee
  source:
    name: Wikivoyage contributors; coordinates from OpenStreetMap contributors
    url: https://en.wikivoyage.org/wiki/Ipoh

- id: cameron-highlands
  name: Cameron Highlands
  localName: Tanah Tinggi Cameron
  aliases: [Tanah Rata, Brinchang]
  region: Pahang
  lat: 4.4704
  lon: 101.3762
  timeZone: Asia/Kuala_Lumpur
  summary: Tea estates and mossy forest about 1,500 m up, where you will want a jumper at night. Buses, hostels and most trailheads are in Tanah Rata.
  suggestedNights: 2
  dailyCostUsd: {min: 20, max: 35}
  bestMonths: [2, 3, 6, 7, 8]
  cover: highland-lake
  source:
    name: Wikivoyage contributors; coordinates from OpenStreetMap contributors
    url: https://en.wikivoyage.org/wiki/Cameron_Highlands

- id: malacca
  name: Malacca
  localName: Melaka
  aliases: [Melaka]
  region: Malacca
  lat: 2.196
  lon: 102.2481
  timeZone: Asia/Kuala_Lumpur
  bookingSlug: malacca
  summary: Portuguese, Dutch, British and Peranakan layers crowd around one small river. Come from Friday to Sunday for the Jonker Street night market, or midweek for quiet lanes.
  suggestedNights: 2
  dailyCostUsd: {min: 20, max: 35}
  bestMonths: [1, 2, 3, 6, 7]
  cover: night-market
  isMain: true
  source:
    name: Wikivoyage contributors; coordinates from OpenStreetMap contributors
    url: https://en.wikivoyage.org/wiki/Malacca

- id: johor-bahru
  name: Johor Bahru
  aliases: [JB, Johor Baru]
  region: Johor
  lat: 1.4593
  lon: 103.7639
  timeZone: Asia/Kuala_Lumpur
  bookingSlug: johor-bahru
  summary: The southern end of Malaysia's railway, one causeway from Singapore. Rooms and meals cost far less on this side, so it makes a sensible last night before crossing.
  suggestedNights: 1
  dailyCostUsd: {min: 25, max: 40}
  bestMonths: [2, 3, 6, 7]
  cover: city-skyline
  source:
    name: Wikivoyage contributors; coordinates from OpenStreetMap contributors
    url: https://en.wikivoyage.org/wiki/Johor_Bahru

- id: padang-besar
  name: Padang Besar
  aliases: []
  region: Perlis
  lat: 6.66138
  lon: 100.3211
  timeZone: Asia/Kuala_Lumpur
  bookingSlug: padang-besar
  summary: The rail border with Thailand, with both countries' passport controls inside one station. Most people only change trains here; clocks go forward an hour on entering Malaysia.
  suggestedNights: 1
  dailyCostUsd: {min: 18, max: 30}
  bestMonths: [1, 2, 3, 12]
  cover: coastal-train
  source:
    name: OpenStreetMap contributors
    url: https://www.openstreetmap.org/copyright
    date: "2026-11"

- id: kuala-perlis
  name: Kuala Perlis
  aliases: [Arau]
  region: Perlis
  lat: 6.4
  lon: 100.1333
  timeZone: Asia/Kuala_Lumpur
  bookingSlug: kuala-perlis
  summary: A fishing port with the shortest ferry crossing to Langkawi. The nearest railway station is Arau, a taxi ride inland.
  suggestedNights: 1
  dailyCostUsd: {min: 18, max: 30}
  bestMonths: [1, 2, 3, 12]
  cover: river-slowboat
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Kuala_Perlis

- id: langkawi
  name: Langkawi
  aliases: [Pantai Cenang, Kuah]
  region: Kedah
  lat: 6.2938
  lon: 99.727
  timeZone: Asia/Kuala_Lumpur
  bookingSlug: langkawi
  summary: A duty-free island of beaches, mangroves and rainforest peaks. Ferries dock at Kuah, hostels cluster at Pantai Cenang, and you need a scooter or ride app for everything between.
  suggestedNights: 3
  dailyCostUsd: {min: 25, max: 45}
  bestMonths: [1, 2, 3, 12]
  cover: island-beach
  source:
    name: Wikivoyage contributors; coordinates from OpenStreetMap contributors
    url: https://en.wikivoyage.org/wiki/Langkawi

- id: kota-bharu
  name: Kota Bharu
  aliases: [Kota Baharu, Wakaf Bharu]
  region: Kelantan
  lat: 6.12815
  lon: 102.23952
  timeZone: Asia/Kuala_Lumpur
  bookingSlug: kota-bharu
  summary: Kelantan's conservative capital is the place for blue rice, kite makers and a huge central market. Much of it shuts on Fridays; the Perhentian jetty is a bus ride south.
  suggestedNights: 1
  dailyCostUsd: {min: 18, max: 30}
  bestMonths: [3, 4, 5, 6, 7, 8]
  cover: rice-plate
  source:
    name: Wikivoyage contributors; coordinates from OpenStreetMap contributors
    url: https://en.wikivoyage.org/wiki/Kota_Bharu

- id: kuala-besut
  name: Kuala Besut
  aliases: [Besut]
  region: Terengganu
  lat: 5.83068
  lon: 102.55831
  timeZone: Asia/Kuala_Lumpur
  bookingSlug: kuala-besut
  summary: The fishing town where boats leave for the Perhentians. Night buses arrive around dawn; withdraw all the cash you need before boarding.
  suggestedNights: 1
  dailyCostUsd: {min: 18, max: 30}
  bestMonths: [3, 4, 5, 6, 7, 8, 9]
  cover: river-slowboat
  source:
    name: Wikivoyage contributors; coordinates from OpenStreetMap contributors
    url: https://en.wikivoyage.org/wiki/Kuala_Besut

- id: perhentian-islands
  name: Perhentian Islands
  localName: Pulau Perhentian
  aliases: [Perhentians, Perhentian Kecil, Perhentian Besar]
  region: Terengganu
  lat: 5.9167
  lon: 102.7333
  timeZone: Asia/Kuala_Lumpur
  bookingSlug: perhentian-islands
  summary: Two car-free islands with turtles, clear water and inexpensive dive courses. Backpackers head for Kecil; boats and most rooms stop for the monsoon from November to February.
  suggestedNights: 4
  dailyCostUsd: {min: 28, max: 55}
  bestMonths: [4, 5, 6, 7, 8, 9]
  cover: island-beach
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Perhentian_Islands

- id: kuching
  name: Kuching
  aliases: []
  region: Sarawak
  lat: 1.56
  lon: 110.345
  timeZone: Asia/Kuching
  summary: Sarawak's easygoing river capital puts orangutans and the proboscis monkeys of Bako within a day trip. Start each morning with a bowl of Sarawak laksa.
  suggestedNights: 4
  dailyCostUsd: {min: 22, max: 40}
  bestMonths: [4, 5, 6, 7, 8, 9]
  cover: jungle-waterfall
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Kuching

- id: miri
  name: Miri
  aliases: []
  region: Sarawak
  lat: 4.40278
  lon: 113.99333
  timeZone: Asia/Kuching
  summary: An oil town that works as a base for the Niah caves, flights to Mulu and the road into Brunei.
  suggestedNights: 2
  dailyCostUsd: {min: 22, max: 40}
  bestMonths: [2, 3, 4, 5, 6, 7, 8]
  cover: cave-river
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Miri

- id: kota-kinabalu
  name: Kota Kinabalu
  aliases: [KK]
  region: Sabah
  lat: 5.98044
  lon: 116.07621
  timeZone: Asia/Kuching
  summary: Sabah's capital has snorkelling islands just offshore and grilled fish on the waterfront at sunset. Mount Kinabalu climbs start from here and need booking months ahead.
  suggestedNights: 3
  dailyCostUsd: {min: 25, max: 45}
  bestMonths: [1, 2, 3, 4]
  cover: island-beach
  source:
    name: Wikivoyage contributors; coordinates from OpenStreetMap contributors
    url: https://en.wikivoyage.org/wiki/Kota_Kinabalu
