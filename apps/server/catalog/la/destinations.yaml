- id: vientiane
  name: Vientiane
  localName: ວຽງຈັນ
  aliases: [Viang Chan, Vieng Chan, VTE]
  region: Central Laos
  lat: 17.96631
  lon: 102.60509
  timeZone: Asia/Vientiane
  bookingSlug: vientiane
  summary: "A low-rise capital of temples, bakeries and Mekong sunsets, useful for visas and onward trains. It has two railway stations far apart: Khamsavath for Thailand, and the Laos–China Railway station for the north."
  suggestedNights: 2
  dailyCostUsd: {min: 18, max: 35}
  bestMonths: [1, 2, 11, 12]
  cover: golden-temple
  isMain: true
  source:
    name: OpenStreetMap contributors
    url: https://www.openstreetmap.org/copyright
    date: "2026-11"

- id: vang-vieng
  name: Vang Vieng
  localName: ວັງວຽງ
  aliases: [Vangvieng, Vang Viang]
  region: Central Laos
  lat: 18.92498
  lon: 102.44781
  timeZone: Asia/Vientiane
  bookingSlug: vang-vieng
  summary: "Karst peaks, caves and blue lagoons around a party town on the Nam Song. Six travellers died of methanol poisoning here in November 2024: refuse free shots and mixed spirits."
  suggestedNights: 3
  dailyCostUsd: {min: 18, max: 38}
  bestMonths: [1, 2, 11, 12]
  cover: kayak
  source:
    name: OpenStreetMap contributors
    url: https://www.openstreetmap.org/copyright
    date: "2026-11"

- id: luang-prabang
  name: Luang Prabang
  localName: ຫຼວງພະບາງ
  aliases: [Louangphabang, Luang Phabang, LPQ]
  region: Northern Laos
  lat: 19.88905
  lon: 102.13665
  timeZone: Asia/Vientiane
  bookingSlug: luang-prabang
  summary: The old royal capital, a World Heritage peninsula of monasteries and shuttered villas where the slow boat ends. Mornings start early with the alms round, and Kuang Si Falls fills half a day.
  suggestedNights: 4
  dailyCostUsd: {min: 20, max: 40}
  bestMonths: [1, 2, 11, 12]
  cover: golden-temple
  isMain: true
  source:
    name: OpenStreetMap contributors
    url: https://www.openstreetmap.org/copyright
    date: "2026-11"

- id: nong-khiaw
  name: Nong Khiaw
  localName: ໜອງຂຽວ
  aliases: [Nong Khiau, Nong Kiau, Muang Ngoi]
  region: Northern Laos
  lat: 20.5713
  lon: 102.611
  timeZone: Asia/Vientiane
  bookingSlug: nong-khiaw
  summary: A village on both banks of the Nam Ou, hemmed in by limestone peaks. Climb to a viewpoint above the morning cloud, then take the boat upriver to Muang Ngoi.
  suggestedNights: 3
  dailyCostUsd: {min: 15, max: 30}
  bestMonths: [1, 2, 10, 11, 12]
  cover: mountain-pass
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Nong_Khiaw
    date: "2024-07"

- id: muang-khua
  name: Muang Khua
  localName: ເມືອງຂວາ
  aliases: [Muang Khoua, Muong Khoa]
  region: Northern Laos
  lat: 21.08112
  lon: 102.50544
  timeZone: Asia/Vientiane
  summary: A small river town that breaks the journey between northern Laos and Dien Bien Phu in Vietnam. Transport leaves in the morning, and boats down the Nam Ou run only with enough passengers.
  suggestedNights: 1
  dailyCostUsd: {min: 12, max: 25}
  bestMonths: [1, 2, 11, 12]
  cover: river-slowboat
  source:
    name: OpenStreetMap contributors
    url: https://www.openstreetmap.org/copyright
    date: "2026-11"

- id: luang-namtha
  name: Luang Namtha
  localName: ຫຼວງນ້ຳທາ
  aliases: [Louang Namtha, Nam Ha]
  region: Northern Laos
  lat: 21.00254
  lon: 101.40923
  timeZone: Asia/Vientiane
  summary: The base for guided treks, kayaking and village stays in the Nam Ha protected forest. Prices fall as a group grows, so look at the agencies' sign-up boards on the evening you arrive.
  suggestedNights: 3
  dailyCostUsd: {min: 15, max: 35}
  bestMonths: [1, 2, 11, 12]
  cover: rice-terraces
  source:
    name: OpenStreetMap contributors
    url: https://www.openstreetmap.org/copyright
    date: "2026-11"

- id: huay-xai
  name: Huay Xai
  localName: ຫ້ວຍຊາຍ
  aliases: [Houayxay, Houei Sai, Bokeo]
  region: Northern Laos
  lat: 20.28333
  lon: 100.41667
  timeZone: Asia/Vientiane
  bookingSlug: huay-xai
  summary: The border town where the two-day slow boat to Luang Prabang begins. Get kip, a SIM and a packed lunch here, or stay on for the Gibbon Experience's tree houses.
  suggestedNights: 1
  dailyCostUsd: {min: 15, max: 28}
  bestMonths: [1, 2, 11, 12]
  cover: river-slowboat
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Huay_Xai
    date: "2024-07"

- id: pakbeng
  name: Pakbeng
  localName: ປາກແບ່ງ
  aliases: [Pak Beng]
  region: Northern Laos
  lat: 19.89296
  lon: 101.1302
  timeZone: Asia/Vientiane
  summary: "The slow boat's overnight halt: a steep street of guesthouses above the Mekong. Order tomorrow's sandwich at dinner and be back at the landing early for a good seat."
  suggestedNights: 1
  dailyCostUsd: {min: 15, max: 28}
  bestMonths: [1, 2, 11, 12]
  cover: river-slowboat
  source:
    name: OpenStreetMap contributors
    url: https://www.openstreetmap.org/copyright
    date: "2026-11"

- id: phonsavan
  name: Phonsavan
  localName: ໂພນສະຫວັນ
  aliases: [Plain of Jars, Xieng Khouang, Phonsavanh]
  region: Northern Laos
  lat: 19.45
  lon: 103.2167
  timeZone: Asia/Vientiane
  summary: A cool plateau town beside the Plain of Jars and its Iron Age stone urns. The province was heavily bombed and unexploded ordnance remains, so keep to marked paths.
  suggestedNights: 2
  dailyCostUsd: {min: 15, max: 32}
  bestMonths: [1, 2, 3, 11, 12]
  cover: highland-lake
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Phonsavan
    date: "2024-07"

- id: thakhek
  name: Thakhek
  localName: ທ່າແຂກ
  aliases: [Tha Khaek, Thakhek loop, Kong Lor]
  region: Central Laos
  lat: 17.4
  lon: 104.8
  timeZone: Asia/Vientiane
  bookingSlug: thakhek
  summary: A faded Mekong town that starts a three- or four-day motorbike loop through karst country. The prize is the boat ride through Kong Lor, a river cave 7 km long.
  suggestedNights: 4
  dailyCostUsd: {min: 15, max: 32}
  bestMonths: [1, 2, 11, 12]
  cover: cave-river
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Thakhek
    date: "2024-07"

- id: savannakhet
  name: Savannakhet
  localName: ສະຫວັນນະເຂດ
  aliases: [Savan, Kaysone Phomvihane]
  region: Southern Laos
  lat: 16.56337
  lon: 104.75124
  timeZone: Asia/Vientiane
  bookingSlug: savannakhet
  summary: A quiet grid of French-era shophouses around a church square. It is the natural overnight stop between Thailand and Hue, or on the long road south to Pakse.
  suggestedNights: 1
  dailyCostUsd: {min: 14, max: 28}
  bestMonths: [1, 2, 11, 12]
  cover: guesthouse
  source:
    name: OpenStreetMap contributors
    url: https://www.openstreetmap.org/copyright
    date: "2026-11"

- id: pakse
  name: Pakse
  localName: ປາກເຊ
  aliases: [Pakxe, Bolaven Plateau, Champasak]
  region: Southern Laos
  lat: 15.12175
  lon: 105.80095
  timeZone: Asia/Vientiane
  bookingSlug: pakse
  summary: The hub of the south, and the place to hire a motorbike for the Bolaven Plateau's waterfalls and coffee farms. The Khmer ruins of Vat Phou are an easy day trip.
  suggestedNights: 3
  dailyCostUsd: {min: 16, max: 32}
  bestMonths: [1, 2, 10, 11, 12]
  cover: coffee
  source:
    name: OpenStreetMap contributors
    url: https://www.openstreetmap.org/copyright
    date: "2026-11"

- id: don-det
  name: Don Det
  localName: ດອນເດດ
  aliases: [4000 Islands, Si Phan Don, Don Khon, Nakasang]
  region: Southern Laos
  lat: 13.9742
  lon: 105.9223
  timeZone: Asia/Vientiane
  bookingSlug: don-det
  summary: Hammocks, bicycles and riverside huts among the Mekong's Four Thousand Islands, just above Cambodia. Bring enough cash from the mainland, and never swim or tube near the falls.
  suggestedNights: 3
  dailyCostUsd: {min: 12, max: 25}
  bestMonths: [1, 2, 11, 12]
  cover: bungalow
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Don_Det
    date: "2024-07"
