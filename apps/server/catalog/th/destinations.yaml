- id: bangkok
  name: Bangkok
  localName: กรุงเทพมหานคร
  aliases: [Krung Thep, BKK, Khao San]
  region: Central Thailand
  lat: 13.75222
  lon: 100.49389
  timeZone: Asia/Bangkok
  bookingSlug: bangkok
  summary: Royal temples, canal boats and street food at every hour, and the start of nearly every train and bus line in Thailand. Stay in Banglamphu to walk to the old city, and use the river to dodge the traffic.
  suggestedNights: 3
  dailyCostUsd: {min: 25, max: 50}
  bestMonths: [1, 2, 11, 12]
  cover: golden-temple
  isMain: true
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Bangkok
    date: "2024-07"

- id: ayutthaya
  name: Ayutthaya
  localName: พระนครศรีอยุธยา
  aliases: [Phra Nakhon Si Ayutthaya, Ayudhya]
  region: Central Thailand
  lat: 14.355
  lon: 100.565
  timeZone: Asia/Bangkok
  bookingSlug: ayutthaya
  summary: Siam's capital until 1767, now an island town full of brick towers and headless Buddhas. It is flat enough to cycle, and a night here lets you see the ruins before the day trips and the heat arrive.
  suggestedNights: 1
  dailyCostUsd: {min: 20, max: 35}
  bestMonths: [1, 2, 11, 12]
  cover: golden-temple
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Ayutthaya
    date: "2024-07"

- id: kanchanaburi
  name: Kanchanaburi
  localName: กาญจนบุรี
  aliases: [River Kwai, Erawan]
  region: Central Thailand
  lat: 14.01944
  lon: 99.53111
  timeZone: Asia/Bangkok
  bookingSlug: kanchanaburi
  summary: A river town of cheap raft rooms and sobering Death Railway history. Give one day to the bridge, museum and cemetery, and another to the seven pools of Erawan Falls.
  suggestedNights: 2
  dailyCostUsd: {min: 18, max: 35}
  bestMonths: [1, 2, 11, 12]
  cover: jungle-waterfall
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Kanchanaburi
    date: "2024-07"

- id: sukhothai
  name: Sukhothai
  localName: สุโขทัย
  aliases: [Old Sukhothai, New Sukhothai]
  region: Northern Thailand
  lat: 17.01417
  lon: 99.82194
  timeZone: Asia/Bangkok
  bookingSlug: sukhothai
  summary: Thirteenth-century temples among lotus ponds, quieter and greener than Ayutthaya. The historical park is 12 km west of the new town, so check which of the two your bed is in.
  suggestedNights: 2
  dailyCostUsd: {min: 18, max: 32}
  bestMonths: [1, 2, 11, 12]
  cover: golden-temple
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Sukhothai
    date: "2024-07"

- id: phitsanulok
  name: Phitsanulok
  localName: พิษณุโลก
  aliases: [Pitsanulok, Philok]
  region: Northern Thailand
  lat: 16.81583
  lon: 100.26361
  timeZone: Asia/Bangkok
  bookingSlug: phitsanulok
  summary: The railway stop for Sukhothai, halfway between Bangkok and Chiang Mai. Allow an hour between train and bus for Phra Buddha Chinnarat, one of the country's most revered images.
  suggestedNights: 1
  dailyCostUsd: {min: 16, max: 30}
  bestMonths: [1, 2, 11, 12]
  cover: golden-temple
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Phitsanulok
    date: "2024-07"

- id: chiang-mai
  name: Chiang Mai
  localName: เชียงใหม่
  aliases: [Chiangmai, CNX]
  region: Northern Thailand
  lat: 18.78782
  lon: 98.99015
  timeZone: Asia/Bangkok
  bookingSlug: chiang-mai
  summary: A moated old city of teak temples, cookery schools and night markets, with mountains at the end of the road. Crop-burning smoke makes the air unhealthy from about February to April.
  suggestedNights: 4
  dailyCostUsd: {min: 20, max: 40}
  bestMonths: [1, 11, 12]
  cover: golden-temple
  isMain: true
  source:
    name: OpenStreetMap contributors
    url: https://www.openstreetmap.org/copyright
    date: "2026-11"

- id: pai
  name: Pai
  localName: ปาย
  aliases: [Mae Hong Son loop]
  region: Northern Thailand
  lat: 19.35889
  lon: 98.43667
  timeZone: Asia/Bangkok
  bookingSlug: pai
  summary: "A small valley town of bamboo huts, hot springs and live music, where two nights tend to become a week. The road from Chiang Mai has 762 bends: take a travel-sickness pill and do not learn to ride on it."
  suggestedNights: 3
  dailyCostUsd: {min: 18, max: 35}
  bestMonths: [1, 11, 12]
  cover: mountain-pass
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Pai
    date: "2024-07"

- id: chiang-rai
  name: Chiang Rai
  localName: เชียงราย
  aliases: [Chiangrai, Golden Triangle]
  region: Northern Thailand
  lat: 19.90241
  lon: 99.83875
  timeZone: Asia/Bangkok
  bookingSlug: chiang-rai
  summary: "Home to three artists' fantasies: the White Temple, the Blue Temple and the Black House. It is also the last city before the Lao border and the slow boat."
  suggestedNights: 2
  dailyCostUsd: {min: 18, max: 35}
  bestMonths: [1, 11, 12]
  cover: golden-temple
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Chiang_Rai
    date: "2024-07"

- id: chiang-khong
  name: Chiang Khong
  localName: เชียงของ
  aliases: [Chiangkhong, Friendship Bridge IV]
  region: Northern Thailand
  lat: 20.2667
  lon: 100.4
  timeZone: Asia/Bangkok
  summary: One long street on the Mekong, facing Huay Xai in Laos. The border bridge is well south of town, so cross the afternoon before if you want a calm start on the slow boat.
  suggestedNights: 1
  dailyCostUsd: {min: 15, max: 28}
  bestMonths: [1, 2, 11, 12]
  cover: river-slowboat
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Chiang_Khong
    date: "2024-07"

- id: nong-khai
  name: Nong Khai
  localName: หนองคาย
  aliases: [Nongkhai, Friendship Bridge I]
  region: Isan
  lat: 17.88028
  lon: 102.745
  timeZone: Asia/Bangkok
  bookingSlug: nong-khai
  summary: The sleeper train's last Thai stop before Vientiane. Its Mekong promenade and the giant concrete sculptures of Sala Keoku justify a night before the border.
  suggestedNights: 1
  dailyCostUsd: {min: 15, max: 30}
  bestMonths: [1, 2, 11, 12]
  cover: river-slowboat
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Nong_Khai
    date: "2024-07"

- id: udon-thani
  name: Udon Thani
  localName: อุดรธานี
  aliases: [Udon, Udorn]
  region: Isan
  lat: 17.40526
  lon: 102.79995
  timeZone: Asia/Bangkok
  bookingSlug: udon-thani
  summary: An Isan transport hub with big night markets beside the station and direct buses to Vientiane. From December to February, go at dawn to the lake of pink water lilies at Kumphawapi.
  suggestedNights: 1
  dailyCostUsd: {min: 18, max: 32}
  bestMonths: [1, 2, 12]
  cover: night-market
  source:
    name: OpenStreetMap contributors
    url: https://www.openstreetmap.org/copyright
    date: "2026-11"

- id: ubon-ratchathani
  name: Ubon Ratchathani
  localName: อุบลราชธานี
  aliases: [Ubon, Ubol]
  region: Isan
  lat: 15.22806
  lon: 104.85944
  timeZone: Asia/Bangkok
  bookingSlug: ubon-ratchathani
  summary: The end of the north-eastern railway and the place to change for Pakse in southern Laos. Few travellers linger, except in July for the Candle Festival's carved wax floats.
  suggestedNights: 1
  dailyCostUsd: {min: 16, max: 30}
  bestMonths: [1, 2, 11, 12]
  cover: golden-temple
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Ubon_Ratchathani
    date: "2024-07"

- id: aranyaprathet
  name: Aranyaprathet
  localName: อรัญประเทศ
  aliases: [Aran, Poipet border]
  region: Eastern Thailand
  lat: 13.7
  lon: 102.5
  timeZone: Asia/Bangkok
  summary: The border to Poipet in Cambodia has been closed since June 2025, and in November 2026 the UK advised against all but essential travel within 20 km of it, which includes this town. Reach Cambodia by air or through Laos instead.
  suggestedNights: 1
  dailyCostUsd: {min: 15, max: 28}
  bestMonths: [1, 2, 11, 12]
  cover: guesthouse
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Aranyaprathet
    date: "2024-07"

- id: pattaya
  name: Pattaya
  localName: พัทยา
  aliases: [Jomtien, Koh Larn]
  region: Eastern Thailand
  lat: 12.95
  lon: 100.8833
  timeZone: Asia/Bangkok
  bookingSlug: pattaya
  summary: A high-rise resort a couple of hours from Bangkok, best known for its adult nightlife. Backpackers come for the carved Sanctuary of Truth and the ferry to the clearer water of Koh Larn.
  suggestedNights: 1
  dailyCostUsd: {min: 25, max: 50}
  bestMonths: [1, 2, 11, 12]
  cover: city-skyline
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Pattaya
    date: "2024-07"

- id: trat
  name: Trat
  localName: ตราด
  aliases: [Trad, Laem Ngop]
  region: Eastern Thailand
  lat: 12.24167
  lon: 102.5125
  timeZone: Asia/Bangkok
  bookingSlug: trat
  summary: A town of wooden shophouses and cheap guesthouses on the way to Koh Chang. The Cambodian border nearby is closed and carries a 20 km travel warning, so check your government's map before you come.
  suggestedNights: 1
  dailyCostUsd: {min: 15, max: 30}
  bestMonths: [1, 2, 3, 11, 12]
  cover: guesthouse
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Trat
    date: "2024-07"

- id: koh-chang
  name: Koh Chang
  localName: เกาะช้าง
  aliases: [Ko Chang, Lonely Beach]
  region: Eastern Thailand
  lat: 11.99997
  lon: 102.2978
  timeZone: Asia/Bangkok
  bookingSlug: koh-chang
  summary: A big, jungle-covered island with waterfalls inland and beaches down the west side; budget huts cluster at Lonely Beach. The coast road is very steep, and it is worth checking current border warnings for Trat province.
  suggestedNights: 4
  dailyCostUsd: {min: 22, max: 45}
  bestMonths: [1, 2, 3, 11, 12]
  cover: island-beach
  source:
    name: OpenStreetMap contributors
    url: https://www.openstreetmap.org/copyright
    date: "2026-11"

- id: hua-hin
  name: Hua Hin
  localName: หัวหิน
  aliases: [Huahin]
  region: Gulf coast
  lat: 12.5667
  lon: 99.9667
  timeZone: Asia/Bangkok
  bookingSlug: hua-hin
  summary: Thailand's oldest seaside resort, with a long beach and seafood night markets a short walk from the railway. It makes an easy break in the journey south.
  suggestedNights: 2
  dailyCostUsd: {min: 25, max: 45}
  bestMonths: [1, 2, 3, 4, 12]
  cover: coastal-train
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Hua_Hin
    date: "2024-07"

- id: chumphon
  name: Chumphon
  localName: ชุมพร
  aliases: [Chumporn]
  region: Gulf coast
  lat: 10.49389
  lon: 99.18
  timeZone: Asia/Bangkok
  bookingSlug: chumphon
  summary: The closest mainland town to Koh Tao. Night trains from Bangkok arrive in the small hours and the piers are well out of town, so buy a ferry ticket that includes the transfer.
  suggestedNights: 1
  dailyCostUsd: {min: 16, max: 30}
  bestMonths: [1, 2, 3, 4]
  cover: coastal-train
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Chumphon
    date: "2024-07"

- id: koh-tao
  name: Koh Tao
  localName: เกาะเต่า
  aliases: [Ko Tao, Sairee, Mae Haad]
  region: Gulf islands
  lat: 10.0925
  lon: 99.83568
  timeZone: Asia/Bangkok
  bookingSlug: koh-tao
  summary: The island where backpackers learn to dive, with sheltered bays for those who would rather snorkel. Allow three or four days for an Open Water course; November brings the roughest seas.
  suggestedNights: 5
  dailyCostUsd: {min: 28, max: 55}
  bestMonths: [2, 3, 4, 5, 6, 7, 8, 9]
  cover: island-beach
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Ko_Tao
    date: "2024-07"

- id: koh-phangan
  name: Koh Phangan
  localName: เกาะพะงัน
  aliases: [Ko Pha-ngan, Koh Pha Ngan, Haad Rin, Thong Sala, Full Moon Party]
  region: Gulf islands
  lat: 9.7089
  lon: 99.99239
  timeZone: Asia/Bangkok
  bookingSlug: koh-phangan
  summary: The Full Moon Party fills Haad Rin once a month; the rest of the island is yoga, jungle and quiet coves. Beds cost more and often need a minimum stay in party week.
  suggestedNights: 4
  dailyCostUsd: {min: 25, max: 50}
  bestMonths: [1, 2, 3, 4, 7, 8]
  cover: bungalow
  source:
    name: OpenStreetMap contributors
    url: https://www.openstreetmap.org/copyright
    date: "2026-11"

- id: koh-samui
  name: Koh Samui
  localName: เกาะสมุย
  aliases: [Ko Samui, Samui, Chaweng, Lamai]
  region: Gulf islands
  lat: 9.53141
  lon: 100.06054
  timeZone: Asia/Bangkok
  bookingSlug: koh-samui
  summary: The largest and dearest of the three Gulf islands, with an airport and big hospitals. Hostels gather at Chaweng and Lamai; ferries use several piers, so check yours before you take a taxi.
  suggestedNights: 2
  dailyCostUsd: {min: 30, max: 60}
  bestMonths: [1, 2, 3, 4, 7, 8]
  cover: island-beach
  source:
    name: OpenStreetMap contributors
    url: https://www.openstreetmap.org/copyright
    date: "2026-11"

- id: surat-thani
  name: Surat Thani
  localName: สุราษฎร์ธานี
  aliases: [Suratthani, Surat, Donsak, Don Sak, Phun Phin]
  region: Gulf coast
  lat: 9.14142
  lon: 99.32945
  timeZone: Asia/Bangkok
  bookingSlug: surat-thani
  summary: The junction for the Gulf islands, Khao Sok and Krabi. The railway station is 12 km west of town and the Donsak piers about an hour east, so leave room in any connection.
  suggestedNights: 1
  dailyCostUsd: {min: 16, max: 30}
  bestMonths: [1, 2, 3, 4]
  cover: night-market
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Surat_Thani
    date: "2024-07"

- id: khao-sok
  name: Khao Sok
  localName: เขาสก
  aliases: [Khao Sok National Park, Cheow Lan Lake, Khlong Sok]
  region: Andaman coast
  lat: 8.90407
  lon: 98.535
  timeZone: Asia/Bangkok
  bookingSlug: khao-sok
  summary: Ancient rainforest and limestone towers between the two coasts. Sleep in the village by the park gate, then join a trip to the floating huts on Cheow Lan Lake, more than an hour away.
  suggestedNights: 3
  dailyCostUsd: {min: 25, max: 55}
  bestMonths: [1, 2, 3, 4, 12]
  cover: karst-bay
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Khao_Sok_National_Park
    date: "2024-07"

- id: krabi
  name: Krabi
  localName: กระบี่
  aliases: [Krabi Town, Ao Nang, Railay, Tonsai]
  region: Andaman coast
  lat: 8.05917
  lon: 98.91889
  timeZone: Asia/Bangkok
  bookingSlug: krabi
  summary: A riverside town with cheap beds and good night markets, a longtail ride from the cliffs and beaches of Railay. Choose Ao Nang instead if you want sand on the doorstep.
  suggestedNights: 3
  dailyCostUsd: {min: 22, max: 45}
  bestMonths: [1, 2, 3, 11, 12]
  cover: karst-bay
  isMain: true
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Krabi_Town
    date: "2024-07"

- id: phuket
  name: Phuket
  localName: ภูเก็ต
  aliases: [Phuket Town, Patong, Kata, HKT]
  region: Andaman coast
  lat: 7.88806
  lon: 98.3975
  timeZone: Asia/Bangkok
  bookingSlug: phuket
  summary: Thailand's largest island is costly on the coast and good value in the Old Town, where hostels fill tin-boom shophouses. Red flags on the west-coast beaches mean dangerous rip currents, mostly from May to October.
  suggestedNights: 2
  dailyCostUsd: {min: 30, max: 60}
  bestMonths: [1, 2, 3, 11, 12]
  cover: island-beach
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Phuket_Town
    date: "2024-07"

- id: koh-phi-phi
  name: Koh Phi Phi
  localName: เกาะพีพี
  aliases: [Ko Phi Phi, Phi Phi Don, Maya Bay]
  region: Andaman coast
  lat: 7.73897
  lon: 98.77035
  timeZone: Asia/Bangkok
  bookingSlug: koh-phi-phi
  summary: Twin bays under sheer cliffs, with a car-free village that parties late. Take the earliest boat to Phi Phi Leh, and sleep away from Loh Dalum beach if you want quiet.
  suggestedNights: 2
  dailyCostUsd: {min: 30, max: 60}
  bestMonths: [1, 2, 3, 4, 11, 12]
  cover: karst-bay
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Ko_Phi_Phi
    date: "2024-07"

- id: koh-lanta
  name: Koh Lanta
  localName: เกาะลันตา
  aliases: [Ko Lanta, Lanta Yai, Saladan]
  region: Andaman coast
  lat: 7.65
  lon: 99.05
  timeZone: Asia/Bangkok
  bookingSlug: koh-lanta
  summary: A long, unhurried island whose sunset beaches get emptier as you go south. Many boats and businesses stop from May to October, when the van from Krabi is the dependable way in.
  suggestedNights: 4
  dailyCostUsd: {min: 22, max: 45}
  bestMonths: [1, 2, 3, 4, 11, 12]
  cover: bungalow
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Ko_Lanta
    date: "2024-07"

- id: hat-yai
  name: Hat Yai
  localName: หาดใหญ่
  aliases: [Hatyai, Haad Yai]
  region: Far south
  lat: 7.00394
  lon: 100.47194
  timeZone: Asia/Bangkok
  bookingSlug: hat-yai
  summary: The southern rail hub for Malaysia, known for dim sum breakfasts and fried chicken. Travel warnings cover Pattani, Yala, Narathiwat and parts of Songkhla, so cross at Padang Besar or Sadao and check current advice.
  suggestedNights: 1
  dailyCostUsd: {min: 18, max: 32}
  bestMonths: [1, 2, 3, 4]
  cover: night-market
  source:
    name: OpenStreetMap contributors
    url: https://www.openstreetmap.org/copyright
    date: "2026-11"
