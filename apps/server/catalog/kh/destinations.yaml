- id: phnom-penh
  name: Phnom Penh
  localName: ភ្នំពេញ
  aliases: [Phnum Penh, PP]
  region: Central Cambodia
  lat: 11.56522
  lon: 104.92124
  timeZone: Asia/Phnom_Penh
  bookingSlug: phnom-penh
  summary: A fast-growing riverside capital of markets and palace roofs, where Tuol Sleng and Choeung Ek explain the Khmer Rouge years. Keep phones and bags away from the open side of a tuk-tuk.
  suggestedNights: 3
  dailyCostUsd: {min: 22, max: 42}
  bestMonths: [1, 2, 11, 12]
  cover: golden-temple
  isMain: true
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Phnom_Penh
    date: "2024-07"

- id: siem-reap
  name: Siem Reap
  localName: សៀមរាប
  aliases: [Angkor, Angkor Wat, Siemreap]
  region: North-west Cambodia
  lat: 13.36222
  lon: 103.85972
  timeZone: Asia/Phnom_Penh
  bookingSlug: siem-reap
  summary: The base for Angkor, with some of the region's best-value hostels. Spread the temples over three early mornings; the Thai land border is closed, so arrive from Phnom Penh, from Laos or by air.
  suggestedNights: 4
  dailyCostUsd: {min: 25, max: 55}
  bestMonths: [1, 2, 11, 12]
  cover: khmer-temple
  isMain: true
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Siem_Reap
    date: "2024-07"

- id: battambang
  name: Battambang
  localName: បាត់ដំបង
  aliases: [Batdambang, Battambong]
  region: North-west Cambodia
  lat: 13.1
  lon: 103.2
  timeZone: Asia/Phnom_Penh
  bookingSlug: battambang
  summary: A river town of old shophouses, a circus school and a nightly river of bats at Phnom Sampeau. The town lies well outside the 20 km warning zone along the closed Thai border.
  suggestedNights: 2
  dailyCostUsd: {min: 16, max: 30}
  bestMonths: [1, 2, 11, 12]
  cover: guesthouse
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Battambang
    date: "2024-07"

- id: kampot
  name: Kampot
  localName: កំពត
  aliases: [Bokor]
  region: Cambodian coast
  lat: 10.6089
  lon: 104.17971
  timeZone: Asia/Phnom_Penh
  bookingSlug: kampot
  summary: Pepper farms, river bungalows and a small old quarter under Bokor mountain. Stay in town for the cafés, or upriver to swim and kayak from the deck.
  suggestedNights: 3
  dailyCostUsd: {min: 18, max: 35}
  bestMonths: [1, 2, 3, 11, 12]
  cover: kayak
  source:
    name: OpenStreetMap contributors
    url: https://www.openstreetmap.org/copyright
    date: "2026-11"

- id: kep
  name: Kep
  localName: កែប
  aliases: [Kaeb, Rabbit Island, Koh Tonsay]
  region: Cambodian coast
  lat: 10.4897
  lon: 104.29488
  timeZone: Asia/Phnom_Penh
  bookingSlug: kep
  summary: A sleepy, spread-out resort known for crab fried with green pepper. Add a forest walk or a boat to Rabbit Island before the short ride to the Vietnamese border at Ha Tien.
  suggestedNights: 1
  dailyCostUsd: {min: 20, max: 38}
  bestMonths: [1, 2, 3, 11, 12]
  cover: island-beach
  source:
    name: OpenStreetMap contributors
    url: https://www.openstreetmap.org/copyright
    date: "2026-11"

- id: sihanoukville
  name: Sihanoukville
  localName: ក្រុងព្រះសីហនុ
  aliases: [Kampong Som, Preah Sihanouk]
  region: Cambodian coast
  lat: 10.61435
  lon: 103.52236
  timeZone: Asia/Phnom_Penh
  bookingSlug: sihanoukville
  summary: A port city of casinos and unfinished towers that most backpackers use only for the island ferries. Arrive by late morning and you should not need to spend the night.
  suggestedNights: 1
  dailyCostUsd: {min: 25, max: 45}
  bestMonths: [1, 2, 3, 11, 12]
  cover: city-skyline
  source:
    name: OpenStreetMap contributors
    url: https://www.openstreetmap.org/copyright
    date: "2026-11"

- id: koh-rong
  name: Koh Rong
  localName: កោះរ៉ុង
  aliases: [Kaoh Rong, Koh Touch, Koh Toch]
  region: Cambodian coast
  lat: 10.66627
  lon: 103.27272
  timeZone: Asia/Phnom_Penh
  bookingSlug: koh-rong
  summary: White sand, glowing plankton and a strip of hostels at Koh Touch, with quieter beaches around the coast. Bring cash and sandfly repellent, and keep a spare day for rough seas.
  suggestedNights: 3
  dailyCostUsd: {min: 25, max: 45}
  bestMonths: [1, 2, 3, 4, 11, 12]
  cover: island-beach
  source:
    name: OpenStreetMap contributors
    url: https://www.openstreetmap.org/copyright
    date: "2026-11"

- id: kratie
  name: Kratie
  localName: ក្រចេះ
  aliases: [Kracheh, Kratié]
  region: North-east Cambodia
  lat: 12.48521
  lon: 106.01757
  timeZone: Asia/Phnom_Penh
  summary: A Mekong market town near the pools where rare Irrawaddy dolphins surface. It splits the long ride between Laos and Phnom Penh, with an island to cycle just offshore.
  suggestedNights: 2
  dailyCostUsd: {min: 15, max: 30}
  bestMonths: [1, 2, 3, 12]
  cover: river-slowboat
  source:
    name: OpenStreetMap contributors
    url: https://www.openstreetmap.org/copyright
    date: "2026-11"

- id: stung-treng
  name: Stung Treng
  localName: ស្ទឹងត្រែង
  aliases: [Stoeng Treng, Steung Treng]
  region: North-east Cambodia
  lat: 13.52941
  lon: 105.97069
  timeZone: Asia/Phnom_Penh
  summary: The first town south of the Lao border, where vans divide for Siem Reap and Phnom Penh. Stay a night to paddle through the Mekong's flooded forest.
  suggestedNights: 1
  dailyCostUsd: {min: 14, max: 28}
  bestMonths: [1, 2, 11, 12]
  cover: river-slowboat
  source:
    name: OpenStreetMap contributors
    url: https://www.openstreetmap.org/copyright
    date: "2026-11"
