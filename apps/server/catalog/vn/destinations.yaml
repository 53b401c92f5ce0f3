- id: hanoi
  name: Hanoi
  localName: Hà Nội
  aliases: [Ha Noi, HN, HAN, Old Quarter]
  region: Northern Vietnam
  lat: 21.0328
  lon: 105.8492
  timeZone: Asia/Ho_Chi_Minh
  bookingSlug: hanoi
  summary: "The capital packs its best noodles, egg coffee and pavement beer into the walkable Old Quarter. Nearly every northern trip starts here, so expect to pass through more than once."
  suggestedNights: 3
  dailyCostUsd: { min: 22, max: 40 }
  bestMonths: [3, 4, 10, 11, 12]
  cover: old-quarter
  isMain: true
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: sa-pa
  name: Sa Pa
  aliases: [Sapa, Fansipan, Ta Van, Muong Hoa]
  region: Northern Vietnam
  lat: 22.3356
  lon: 103.8427
  timeZone: Asia/Ho_Chi_Minh
  bookingSlug: sapa
  summary: "A busy hill resort above the rice terraces of the Muong Hoa valley. Spend a night in town, then walk down to a Hmong or Giay homestay; winters are cold and foggy."
  suggestedNights: 3
  dailyCostUsd: { min: 22, max: 42 }
  bestMonths: [3, 4, 5, 9, 10]
  cover: rice-terraces
  isMain: true
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: lao-cai
  name: Lao Cai
  localName: Lào Cai
  aliases: [Laocai]
  region: Northern Vietnam
  lat: 22.4969
  lon: 103.9678
  timeZone: Asia/Ho_Chi_Minh
  summary: "The end of the night train from Hanoi, across the river from China. Most people stay only for breakfast before the hour's ride up to Sa Pa."
  suggestedNights: 1
  dailyCostUsd: { min: 18, max: 30 }
  bestMonths: [3, 4, 9, 10, 11]
  cover: mountain-pass
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: ha-giang
  name: Ha Giang
  localName: Hà Giang
  aliases: [Hagiang, Ha Giang Loop, Ha Giang City]
  region: Northern Vietnam
  lat: 22.8243
  lon: 104.9858
  timeZone: Asia/Ho_Chi_Minh
  bookingSlug: ha-giang
  summary: "The start and finish of Vietnam's best-known motorbike loop. Find a driver, withdraw cash and leave your big bag here before three or four days in the mountains."
  suggestedNights: 1
  dailyCostUsd: { min: 20, max: 35 }
  bestMonths: [3, 4, 9, 10, 11]
  cover: mountain-pass
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: yen-minh
  name: Yen Minh
  localName: Yên Minh
  aliases: [Yenminh]
  region: Northern Vietnam
  lat: 23.1187
  lon: 105.1409
  timeZone: Asia/Ho_Chi_Minh
  summary: "The usual first night of the Ha Giang loop, about 100 km from the start by way of Heaven's Gate and the Quan Ba valley."
  suggestedNights: 1
  dailyCostUsd: { min: 25, max: 55 }
  bestMonths: [3, 4, 9, 10, 11]
  cover: mountain-pass
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: dong-van
  name: Dong Van
  localName: Đồng Văn
  aliases: [Dongvan, Lung Cu]
  region: Northern Vietnam
  lat: 23.2778
  lon: 105.3609
  timeZone: Asia/Ho_Chi_Minh
  summary: "The liveliest stop on the Ha Giang loop, with a short street of earth-walled houses under the cliffs, a Sunday market and a side road to Lung Cu on the Chinese border."
  suggestedNights: 1
  dailyCostUsd: { min: 25, max: 55 }
  bestMonths: [3, 4, 9, 10, 11]
  cover: mountain-pass
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: meo-vac
  name: Meo Vac
  localName: Mèo Vạc
  aliases: [Meovac, Ma Pi Leng]
  region: Northern Vietnam
  lat: 23.164
  lon: 105.409
  timeZone: Asia/Ho_Chi_Minh
  summary: "A market town in a bowl of limestone at the far end of the Ma Pi Leng Pass. Sleeping here leaves time for a boat through the Nho Que gorge."
  suggestedNights: 1
  dailyCostUsd: { min: 25, max: 55 }
  bestMonths: [3, 4, 9, 10, 11]
  cover: mountain-pass
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: du-gia
  name: Du Gia
  localName: Du Già
  aliases: [Dugia]
  region: Northern Vietnam
  lat: 22.9315
  lon: 105.2249
  timeZone: Asia/Ho_Chi_Minh
  summary: "A valley of stilt-house homestays and rice fields with a waterfall to swim under: the last night of the four-day Ha Giang loop."
  suggestedNights: 1
  dailyCostUsd: { min: 25, max: 55 }
  bestMonths: [4, 5, 9, 10, 11]
  cover: jungle-waterfall
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: cao-bang
  name: Cao Bang
  localName: Cao Bằng
  aliases: [Caobang, Ban Gioc]
  region: Northern Vietnam
  lat: 22.6643
  lon: 106.2599
  timeZone: Asia/Ho_Chi_Minh
  summary: "The base for Ban Gioc waterfall and a gentler, emptier motorbike loop than Ha Giang's, through river valleys and karst along the Chinese border."
  suggestedNights: 3
  dailyCostUsd: { min: 20, max: 40 }
  bestMonths: [4, 5, 9, 10, 11]
  cover: jungle-waterfall
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: ha-long
  name: Ha Long
  localName: Hạ Long
  aliases: [Halong, Ha Long Bay, Halong Bay, Bai Chay, Quang Ninh]
  region: Northern Vietnam
  lat: 20.9565
  lon: 107.0502
  timeZone: Asia/Ho_Chi_Minh
  summary: "The port city for cruises among Ha Long Bay's limestone islands. The bay is the reason to come, so put your money into the boat and keep the time ashore short."
  suggestedNights: 1
  dailyCostUsd: { min: 30, max: 80 }
  bestMonths: [3, 4, 10, 11]
  cover: karst-bay
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: cat-ba
  name: Cat Ba
  localName: Cát Bà
  aliases: [Catba, Cat Ba Island, Lan Ha Bay]
  region: Northern Vietnam
  lat: 20.7255
  lon: 107.0501
  timeZone: Asia/Ho_Chi_Minh
  bookingSlug: cat-ba-island
  summary: "The budget way into the karst seascape: sleep on the island, take a day boat around Lan Ha Bay and spend another day in the national park."
  suggestedNights: 3
  dailyCostUsd: { min: 22, max: 45 }
  bestMonths: [4, 5, 9, 10, 11]
  cover: kayak
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: hai-phong
  name: Hai Phong
  localName: Hải Phòng
  aliases: [Haiphong, HPH]
  region: Northern Vietnam
  lat: 20.8581
  lon: 106.684
  timeZone: Asia/Ho_Chi_Minh
  summary: "A port city of French-era boulevards and crab noodle soup, where the train from Hanoi connects with the crossing to Cat Ba."
  suggestedNights: 1
  dailyCostUsd: { min: 20, max: 35 }
  bestMonths: [3, 4, 10, 11, 12]
  cover: noodle-bowl
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: ninh-binh
  name: Ninh Binh
  localName: Ninh Bình
  aliases: [Ninhbinh, Tam Coc, Trang An, Hoa Lu]
  region: Northern Vietnam
  lat: 20.2542
  lon: 105.9731
  timeZone: Asia/Ho_Chi_Minh
  bookingSlug: ninh-binh
  summary: "Limestone towers rise out of rice paddies two hours south of Hanoi. Stay in Tam Coc village, outside the city, and get around by bicycle and rowing boat."
  suggestedNights: 2
  dailyCostUsd: { min: 20, max: 38 }
  bestMonths: [2, 3, 4, 5, 10, 11]
  cover: cave-river
  isMain: true
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: mai-chau
  name: Mai Chau
  localName: Mai Châu
  aliases: [Maichau, Ban Lac, Hoa Binh]
  region: Northern Vietnam
  lat: 20.6535
  lon: 105.0718
  timeZone: Asia/Ho_Chi_Minh
  summary: "A flat valley of rice fields and White Thai stilt houses, with easy cycling in place of Sa Pa's steep trails."
  suggestedNights: 2
  dailyCostUsd: { min: 18, max: 32 }
  bestMonths: [3, 4, 5, 9, 10]
  cover: rice-terraces
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: dien-bien-phu
  name: Dien Bien Phu
  localName: Điện Biên Phủ
  aliases: [Dien Bien, DBP]
  region: Northern Vietnam
  lat: 21.3921
  lon: 103.0149
  timeZone: Asia/Ho_Chi_Minh
  summary: "The valley where France lost its war in Indochina in 1954, with trenches and bunkers still in the middle of town. It is the last stop before northern Laos."
  suggestedNights: 1
  dailyCostUsd: { min: 18, max: 30 }
  bestMonths: [2, 3, 4, 10, 11, 12]
  cover: museum
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: vinh
  name: Vinh
  aliases: [Vinh City, Nghe An, Cua Lo]
  region: Central Vietnam
  lat: 18.6764
  lon: 105.6763
  timeZone: Asia/Ho_Chi_Minh
  summary: "A workaday city on the main railway, useful for breaking the journey south or catching a morning bus to Laos."
  suggestedNights: 1
  dailyCostUsd: { min: 16, max: 28 }
  bestMonths: [3, 4, 5]
  cover: sleeper-bus
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: dong-hoi
  name: Dong Hoi
  localName: Đồng Hới
  aliases: [Donghoi, Quang Binh]
  region: Central Vietnam
  lat: 17.4734
  lon: 106.6232
  timeZone: Asia/Ho_Chi_Minh
  summary: "The railway stop for Phong Nha's caves, with a river promenade and a long, quiet beach if you have hours to fill before a train."
  suggestedNights: 1
  dailyCostUsd: { min: 18, max: 30 }
  bestMonths: [3, 4, 5, 6, 7, 8]
  cover: coastal-train
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: phong-nha
  name: Phong Nha
  aliases: [Phongnha, Phong Nha-Ke Bang, Son Trach, Son Doong]
  region: Central Vietnam
  lat: 17.6101
  lon: 106.3097
  timeZone: Asia/Ho_Chi_Minh
  summary: "A one-street river village beside a national park of enormous caves, from boardwalk visits to jungle expeditions. Floods can close caves from September to November."
  suggestedNights: 3
  dailyCostUsd: { min: 22, max: 50 }
  bestMonths: [3, 4, 5, 6, 7, 8]
  cover: cave-river
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: dong-ha
  name: Dong Ha
  localName: Đông Hà
  aliases: [Dongha, DMZ, Quang Tri]
  region: Central Vietnam
  lat: 16.8187
  lon: 107.1007
  timeZone: Asia/Ho_Chi_Minh
  summary: "The nearest town to the tunnels and battlefields of the former Demilitarised Zone, at the turning for the Lao Bao border."
  suggestedNights: 1
  dailyCostUsd: { min: 16, max: 30 }
  bestMonths: [2, 3, 4, 5]
  cover: museum
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: hue
  name: Hue
  localName: Huế
  aliases: [Thua Thien Hue, Hue City]
  region: Central Vietnam
  lat: 16.4684
  lon: 107.5949
  timeZone: Asia/Ho_Chi_Minh
  bookingSlug: hue
  summary: "The last imperial capital has a walled citadel, royal tombs along the Perfume River and a cheap, distinctive cuisine. Leave for Hoi An over the Hai Van Pass."
  suggestedNights: 2
  dailyCostUsd: { min: 18, max: 35 }
  bestMonths: [2, 3, 4]
  cover: imperial-gate
  isMain: true
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: da-nang
  name: Da Nang
  localName: Đà Nẵng
  aliases: [Danang, DAD, My Khe]
  region: Central Vietnam
  lat: 16.0661
  lon: 108.2213
  timeZone: Asia/Ho_Chi_Minh
  bookingSlug: da-nang
  summary: "A modern city with a long surf beach, a forested peninsula and the central coast's main airport and railway station."
  suggestedNights: 2
  dailyCostUsd: { min: 22, max: 40 }
  bestMonths: [2, 3, 4, 5, 6, 7, 8]
  cover: coastal-train
  isMain: true
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: hoi-an
  name: Hoi An
  localName: Hội An
  aliases: [Hoian, An Bang, Quang Nam]
  region: Central Vietnam
  lat: 15.8783
  lon: 108.3277
  timeZone: Asia/Ho_Chi_Minh
  bookingSlug: hoi-an
  summary: "An old trading port of yellow shophouses, lanterns and tailors, a bicycle ride from the beach. See the streets before 08:00, when they are nearly empty."
  suggestedNights: 3
  dailyCostUsd: { min: 22, max: 42 }
  bestMonths: [2, 3, 4, 5, 6, 7]
  cover: lantern-town
  isMain: true
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: quy-nhon
  name: Quy Nhon
  localName: Quy Nhơn
  aliases: [Qui Nhon, Quynhon, Binh Dinh, Dieu Tri, Bai Xep]
  region: Central Vietnam
  lat: 13.7693
  lon: 109.2244
  timeZone: Asia/Ho_Chi_Minh
  summary: "A relaxed beach city with Cham towers, cheap seafood and fishing coves down the coast. It splits the long ride between Hoi An and Nha Trang."
  suggestedNights: 2
  dailyCostUsd: { min: 18, max: 32 }
  bestMonths: [2, 3, 4, 5, 6, 7, 8]
  cover: island-beach
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: tuy-hoa
  name: Tuy Hoa
  localName: Tuy Hòa
  aliases: [Tuyhoa, Phu Yen]
  region: Central Vietnam
  lat: 13.096
  lon: 109.3117
  timeZone: Asia/Ho_Chi_Minh
  summary: "A railway stop that few foreigners use, on a coast of basalt columns, lagoons and empty sand. The sights are far apart, so plan on wheels."
  suggestedNights: 2
  dailyCostUsd: { min: 16, max: 30 }
  bestMonths: [2, 3, 4, 5, 6, 7, 8]
  cover: coastal-train
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: kon-tum
  name: Kon Tum
  aliases: [Kontum]
  region: Central Highlands
  lat: 14.3498
  lon: 108.0054
  timeZone: Asia/Ho_Chi_Minh
  summary: "A slow highland town with a wooden cathedral and Bahnar villages within walking distance, on the way to the Bo Y crossing into Laos."
  suggestedNights: 2
  dailyCostUsd: { min: 16, max: 28 }
  bestMonths: [1, 2, 3, 11, 12]
  cover: highland-lake
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: buon-ma-thuot
  name: Buon Ma Thuot
  localName: Buôn Ma Thuột
  aliases: [Ban Me Thuot, Buon Me Thuot, BMT, Dak Lak]
  region: Central Highlands
  lat: 12.6826
  lon: 108.0441
  timeZone: Asia/Ho_Chi_Minh
  summary: "Vietnam's coffee capital, surrounded by robusta plantations, Ede longhouses and broad waterfalls."
  suggestedNights: 2
  dailyCostUsd: { min: 16, max: 30 }
  bestMonths: [1, 2, 3, 12]
  cover: coffee
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: nha-trang
  name: Nha Trang
  aliases: [Nhatrang, Cam Ranh, CXR, Khanh Hoa]
  region: Central Vietnam
  lat: 12.2379
  lon: 109.1945
  timeZone: Asia/Ho_Chi_Minh
  bookingSlug: nha-trang
  summary: "A high-rise resort on a long city beach, with island boats, mud baths and Cham towers. Trains stop in the centre, and the mountain road to Da Lat starts here."
  suggestedNights: 2
  dailyCostUsd: { min: 22, max: 40 }
  bestMonths: [2, 3, 4, 5, 6, 7, 8]
  cover: island-beach
  isMain: true
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: da-lat
  name: Da Lat
  localName: Đà Lạt
  aliases: [Dalat, Lam Dong, DLI]
  region: Central Highlands
  lat: 11.9426
  lon: 108.4347
  timeZone: Asia/Ho_Chi_Minh
  bookingSlug: da-lat
  summary: "A French-built hill station at 1,500 m, among pine woods, waterfalls and coffee farms. Come for canyoning and cool nights, and unpack your fleece."
  suggestedNights: 3
  dailyCostUsd: { min: 20, max: 38 }
  bestMonths: [1, 2, 3, 12]
  cover: highland-lake
  isMain: true
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: mui-ne
  name: Mui Ne
  localName: Mũi Né
  aliases: [Muine, Phan Thiet, Ham Tien, Binh Thuan]
  region: Southern Vietnam
  lat: 10.9534
  lon: 108.216
  timeZone: Asia/Ho_Chi_Minh
  bookingSlug: mui-ne
  summary: "One long coast road of pool hostels and kitesurfing schools, with red and white sand dunes beyond the fishing harbour."
  suggestedNights: 2
  dailyCostUsd: { min: 20, max: 38 }
  bestMonths: [1, 2, 3, 4, 11, 12]
  cover: bungalow
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: ho-chi-minh-city
  name: Ho Chi Minh City
  localName: Thành phố Hồ Chí Minh
  aliases: [Saigon, Sai Gon, HCMC, HCM, Ho Chi Minh, TPHCM, SGN]
  region: Southern Vietnam
  lat: 10.7713
  lon: 106.6961
  timeZone: Asia/Ho_Chi_Minh
  bookingSlug: ho-chi-minh
  summary: "Still Saigon to most who live here: a hot, fast city of war history, alley food and late nights. Buses leave for the Mekong Delta and Cambodia all day."
  suggestedNights: 3
  dailyCostUsd: { min: 24, max: 45 }
  bestMonths: [1, 2, 3, 12]
  cover: city-skyline
  isMain: true
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: vung-tau
  name: Vung Tau
  localName: Vũng Tàu
  aliases: [Vungtau, Ba Ria]
  region: Southern Vietnam
  lat: 10.3448
  lon: 107.0794
  timeZone: Asia/Ho_Chi_Minh
  summary: "Saigon's weekend seaside, with headland walks, tiny prawn pancakes and a fast boat to Con Dao. Rooms cost less midweek."
  suggestedNights: 1
  dailyCostUsd: { min: 20, max: 38 }
  bestMonths: [1, 2, 3, 4, 12]
  cover: island-beach
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: con-dao
  name: Con Dao
  localName: Côn Đảo
  aliases: [Condao, Con Son, Con Dao Islands]
  region: Southern Vietnam
  lat: 8.6853
  lon: 106.6082
  timeZone: Asia/Ho_Chi_Minh
  summary: "Remote former prison islands, now known for forest, reefs and nesting turtles. Rough seas can cancel the ferry in winter, so keep a spare day."
  suggestedNights: 3
  dailyCostUsd: { min: 30, max: 55 }
  bestMonths: [3, 4, 5, 6, 7, 8, 9]
  cover: island-beach
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: ben-tre
  name: Ben Tre
  localName: Bến Tre
  aliases: [Bentre]
  region: Mekong Delta
  lat: 10.2381
  lon: 106.375
  timeZone: Asia/Ho_Chi_Minh
  summary: "Coconut groves, narrow canals and garden homestays about two hours from Saigon: the easiest place to see the delta by bicycle."
  suggestedNights: 2
  dailyCostUsd: { min: 18, max: 35 }
  bestMonths: [1, 2, 3, 4, 12]
  cover: river-slowboat
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: can-tho
  name: Can Tho
  localName: Cần Thơ
  aliases: [Cantho, Cai Rang, Mekong Delta]
  region: Mekong Delta
  lat: 10.0338
  lon: 105.7833
  timeZone: Asia/Ho_Chi_Minh
  summary: "The Mekong Delta's largest city. Stay overnight so that you can be on the water before dawn for Cai Rang floating market."
  suggestedNights: 2
  dailyCostUsd: { min: 18, max: 32 }
  bestMonths: [1, 2, 3, 4, 12]
  cover: river-slowboat
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: chau-doc
  name: Chau Doc
  localName: Châu Đốc
  aliases: [Chaudoc, An Giang, Sam Mountain]
  region: Mekong Delta
  lat: 10.7088
  lon: 105.1188
  timeZone: Asia/Ho_Chi_Minh
  summary: "A river town of fish farms, Cham mosques and a pilgrimage mountain, where the boat to Phnom Penh sets off."
  suggestedNights: 1
  dailyCostUsd: { min: 16, max: 30 }
  bestMonths: [1, 2, 10, 11, 12]
  cover: river-slowboat
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: ha-tien
  name: Ha Tien
  localName: Hà Tiên
  aliases: [Hatien]
  region: Mekong Delta
  lat: 10.3805
  lon: 104.4864
  timeZone: Asia/Ho_Chi_Minh
  bookingSlug: ha-tien
  summary: "A small waterfront town with cave temples, the shortest ferry to Phu Quoc and the border for Kep and Kampot just up the road."
  suggestedNights: 1
  dailyCostUsd: { min: 16, max: 30 }
  bestMonths: [1, 2, 3, 4, 11, 12]
  cover: night-market
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: rach-gia
  name: Rach Gia
  localName: Rạch Giá
  aliases: [Rachgia, Kien Giang]
  region: Mekong Delta
  lat: 10.0102
  lon: 105.08
  timeZone: Asia/Ho_Chi_Minh
  bookingSlug: rach-gia
  summary: "A fishing port on the Gulf of Thailand, where night buses from Saigon meet the morning ferries to Phu Quoc."
  suggestedNights: 1
  dailyCostUsd: { min: 16, max: 28 }
  bestMonths: [1, 2, 3, 4, 12]
  cover: rice-plate
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }

- id: phu-quoc
  name: Phu Quoc
  localName: Phú Quốc
  aliases: [Phuquoc, Phu Quoc Island, Duong Dong, PQC]
  region: Southern Vietnam
  lat: 10.2137
  lon: 103.9625
  timeZone: Asia/Ho_Chi_Minh
  bookingSlug: phu-quoc
  summary: "Vietnam's largest island has west-facing sunset beaches between its big resorts. Budget beds cluster in the lanes behind Long Beach, south of Duong Dong."
  suggestedNights: 3
  dailyCostUsd: { min: 25, max: 50 }
  bestMonths: [1, 2, 3, 4, 11, 12]
  cover: bungalow
  source: { name: OpenStreetMap, url: "https://www.openstreetmap.org/copyright", date: "2026-11-17" }
