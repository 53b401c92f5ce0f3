- id: jakarta
  name: Jakarta
  aliases: [Batavia]
  region: Java
  lat: -6.18893
  lon: 106.82717
  timeZone: Asia/Jakarta
  bookingSlug: jakarta
  summary: A vast, traffic-bound city with a Dutch old town, good museums and food from every island. Trains across Java leave from two stations, Gambir and Pasar Senen, so check your ticket.
  suggestedNights: 2
  dailyCostUsd: {min: 22, max: 40}
  bestMonths: [6, 7, 8, 9]
  cover: city-skyline
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Jakarta

- id: bandung
  name: Bandung
  aliases: []
  region: Java
  lat: -6.92
  lon: 107.62
  timeZone: Asia/Jakarta
  summary: A cooler university city of art deco streets and coffee shops, ringed by craters and tea estates. Visit midweek, before Jakarta arrives for the weekend.
  suggestedNights: 2
  dailyCostUsd: {min: 18, max: 32}
  bestMonths: [6, 7, 8, 9]
  cover: coffee
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Bandung

- id: yogyakarta
  name: Yogyakarta
  aliases: [Jogja, Yogya, Jogjakarta, Borobudur]
  region: Java
  lat: -7.80139
  lon: 110.36475
  timeZone: Asia/Jakarta
  bookingSlug: yogyakarta
  summary: Java's cultural centre is still ruled by a sultan and is the base for Borobudur and Prambanan. Food and beds are very cheap; temple tickets will be your main expense.
  suggestedNights: 4
  dailyCostUsd: {min: 16, max: 32}
  bestMonths: [5, 6, 7, 8, 9]
  cover: volcano
  isMain: true
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Yogyakarta

- id: surabaya
  name: Surabaya
  aliases: []
  region: Java
  lat: -7.26528
  lon: 112.7425
  timeZone: Asia/Jakarta
  bookingSlug: surabaya
  summary: East Java's port city and rail junction. With a night between trains, see the Arab quarter and try rawon, the local black beef soup.
  suggestedNights: 1
  dailyCostUsd: {min: 18, max: 32}
  bestMonths: [5, 6, 7, 8, 9]
  cover: city-skyline
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Surabaya

- id: malang
  name: Malang
  aliases: []
  region: Java
  lat: -7.98
  lon: 112.62
  timeZone: Asia/Jakarta
  bookingSlug: malang
  summary: A mild hill city with painted riverside neighbourhoods, and the most pleasant base for Bromo jeep trips and Tumpak Sewu waterfall.
  suggestedNights: 2
  dailyCostUsd: {min: 16, max: 30}
  bestMonths: [5, 6, 7, 8, 9]
  cover: jungle-waterfall
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Malang

- id: probolinggo
  name: Probolinggo
  aliases: []
  region: Java
  lat: -7.75
  lon: 113.2167
  timeZone: Asia/Jakarta
  summary: The railhead for Mount Bromo. Arrive in the morning, when there are still enough travellers to fill a shared van up to Cemoro Lawang.
  suggestedNights: 1
  dailyCostUsd: {min: 15, max: 28}
  bestMonths: [5, 6, 7, 8, 9]
  cover: coastal-train
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Probolinggo

- id: bromo
  name: Mount Bromo
  localName: Gunung Bromo
  aliases: [Bromo, Cemoro Lawang, Cemara Lawang]
  region: Java
  lat: -7.92161
  lon: 112.96486
  timeZone: Asia/Jakarta
  summary: A smoking cone in a sea of volcanic sand. Sleep on the rim at Cemoro Lawang to walk to sunrise, bring warm layers and check the volcano's alert level before you go.
  suggestedNights: 1
  dailyCostUsd: {min: 25, max: 55}
  bestMonths: [5, 6, 7, 8, 9]
  cover: volcano
  source:
    name: Wikivoyage contributors; coordinates from OpenStreetMap contributors
    url: https://en.wikivoyage.org/wiki/Bromo-Tengger-Semeru_National_Park

- id: banyuwangi
  name: Banyuwangi
  aliases: [Ketapang, Ijen, Kawah Ijen]
  region: Java
  lat: -8.21861
  lon: 114.36694
  timeZone: Asia/Jakarta
  summary: The last town on Java and the base for the night climb to Ijen's acid lake. Ketapang station, north of town, is a short walk from the Bali ferry.
  suggestedNights: 2
  dailyCostUsd: {min: 16, max: 35}
  bestMonths: [5, 6, 7, 8, 9]
  cover: volcano
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Banyuwangi

- id: gilimanuk
  name: Gilimanuk
  aliases: [West Bali]
  region: Bali
  lat: -8.1689
  lon: 114.435
  timeZone: Asia/Makassar
  summary: Bali's western ferry port, beside West Bali National Park. Clocks go forward an hour from Java, and Denpasar buses wait outside the harbour.
  suggestedNights: 1
  dailyCostUsd: {min: 16, max: 30}
  bestMonths: [5, 6, 7, 8, 9]
  cover: river-slowboat
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Gilimanuk

- id: denpasar
  name: Denpasar
  aliases: [Bali, Sanur, Mengwi]
  region: Bali
  lat: -8.65
  lon: 115.2167
  timeZone: Asia/Makassar
  bookingSlug: bali
  summary: Bali's working capital has the island's big markets and bus terminals. Most travellers sleep by the sea in Sanur, where boats leave for Nusa Penida.
  suggestedNights: 2
  dailyCostUsd: {min: 22, max: 42}
  bestMonths: [5, 6, 7, 8, 9]
  cover: night-market
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Denpasar

- id: ubud
  name: Ubud
  aliases: []
  region: Bali
  lat: -8.50688
  lon: 115.26236
  timeZone: Asia/Makassar
  bookingSlug: ubud
  summary: Temples, nightly dance and yoga studios among ravines and rice fields. The main streets jam by late morning, so stay in a family compound and walk early.
  suggestedNights: 4
  dailyCostUsd: {min: 25, max: 48}
  bestMonths: [4, 5, 6, 7, 8, 9]
  cover: rice-terraces
  isMain: true
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Ubud

- id: padang-bai
  name: Padang Bai
  aliases: [Padangbai]
  region: Bali
  lat: -8.53244
  lon: 115.5101
  timeZone: Asia/Makassar
  bookingSlug: padang-bai
  summary: The harbour village for Lombok ferries and Gili fast boats, with a snorkelling cove over one headland and a white beach over the other.
  suggestedNights: 1
  dailyCostUsd: {min: 20, max: 38}
  bestMonths: [5, 6, 7, 8, 9]
  cover: island-beach
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Padang_Bai

- id: nusa-penida
  name: Nusa Penida
  aliases: [Penida]
  region: Bali
  lat: -8.67963
  lon: 115.48743
  timeZone: Asia/Makassar
  bookingSlug: nusa-penida
  summary: Sheer sea cliffs and manta rays a short boat ride from Bali. Roads are steep and broken in places, so hire a driver unless you ride well.
  suggestedNights: 3
  dailyCostUsd: {min: 24, max: 45}
  bestMonths: [5, 6, 7, 8, 9, 10]
  cover: island-beach
  source:
    name: Wikivoyage contributors; coordinates from OpenStreetMap contributors
    url: https://en.wikivoyage.org/wiki/Nusa_Penida

- id: gili-trawangan
  name: Gili Trawangan
  aliases: [Gili T, Gili Islands, Gilis]
  region: Nusa Tenggara
  lat: -8.35028
  lon: 116.03586
  timeZone: Asia/Makassar
  bookingSlug: gili-trawangan
  summary: The largest and loudest of the three Gilis has turtles off the beach, dive schools and no motor traffic. Avoid cheap local spirits, which have caused methanol poisoning.
  suggestedNights: 3
  dailyCostUsd: {min: 28, max: 55}
  bestMonths: [5, 6, 7, 8, 9, 10]
  cover: bungalow
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Gili_Trawangan

- id: lombok
  name: Lombok
  aliases: [Mataram, Kuta Lombok, Lembar, Bangsal, Senggigi]
  region: Nusa Tenggara
  lat: -8.5833
  lon: 116.1167
  timeZone: Asia/Makassar
  bookingSlug: lombok
  summary: Surf bays around Kuta in the south, Mount Rinjani in the north and far less traffic than Bali. Public ferries use Lembar; Gili boats use Bangsal.
  suggestedNights: 4
  dailyCostUsd: {min: 20, max: 40}
  bestMonths: [5, 6, 7, 8, 9]
  cover: volcano
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Lombok

- id: labuan-bajo
  name: Labuan Bajo
  aliases: [Komodo, Flores, Labuanbajo]
  region: Nusa Tenggara
  lat: -8.5
  lon: 119.88333
  timeZone: Asia/Makassar
  bookingSlug: labuan-bajo
  summary: The harbour town for Komodo National Park's dragons, mantas and ridge viewpoints. Ask whether park fees are included before you compare boat prices.
  suggestedNights: 3
  dailyCostUsd: {min: 30, max: 70}
  bestMonths: [4, 5, 6, 7, 8, 9, 10]
  cover: karst-bay
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Labuan_Bajo
