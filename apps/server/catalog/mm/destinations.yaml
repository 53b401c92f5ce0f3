- id: yangon
  name: Yangon
  localName: ရန်ကုန်
  aliases: [Rangoon, RGN]
  region: Lower Myanmar
  lat: 16.8
  lon: 96.15
  timeZone: Asia/Yangon
  summary: Myanmar is in a civil war and governments warn against travel to much or all of it; read your own government's advice and check your insurance first. Yangon, home of the Shwedagon Pagoda, is reached by air, and detention and attacks are risks here too.
  suggestedNights: 2
  dailyCostUsd: {min: 25, max: 45}
  bestMonths: [1, 2, 11, 12]
  cover: golden-temple
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Yangon
    date: "2024-07"

- id: mandalay
  name: Mandalay
  localName: မန္တလေး
  aliases: [Amarapura, MDL]
  region: Upper Myanmar
  lat: 21.975
  lon: 96.08333
  timeZone: Asia/Yangon
  summary: "Do not plan a visit without checking current travel warnings: fighting has reached Mandalay Region, and the March 2025 earthquake badly damaged the city. Monuments of the last royal capital may be closed or unsafe."
  suggestedNights: 2
  dailyCostUsd: {min: 22, max: 40}
  bestMonths: [1, 2, 11, 12]
  cover: golden-temple
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Mandalay
    date: "2024-07"

- id: bagan
  name: Bagan
  localName: ပုဂံ
  aliases: [Pagan, Nyaung-U]
  region: Upper Myanmar
  lat: 21.1667
  lon: 94.8667
  timeZone: Asia/Yangon
  summary: Bagan borders regions affected by Myanmar's civil war, and travelling against official advice can void your insurance. Its plain of more than 2,000 brick temples is one to keep for when the warnings lift.
  suggestedNights: 3
  dailyCostUsd: {min: 25, max: 45}
  bestMonths: [1, 2, 11, 12]
  cover: golden-temple
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Bagan
    date: "2024-07"

- id: inle-lake
  name: Inle Lake
  localName: အင်းလေးကန်
  aliases: [Inlay Lake, Nyaungshwe, Nyaung Shwe]
  region: Shan State
  lat: 20.55
  lon: 96.9167
  timeZone: Asia/Yangon
  summary: Shan State has active armed conflict and official travel warnings, and roads to the lake may be unsafe or closed to foreigners. Save its stilt villages and floating gardens for when your government's advice changes.
  suggestedNights: 2
  dailyCostUsd: {min: 22, max: 42}
  bestMonths: [1, 2, 11, 12]
  cover: highland-lake
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Inle_Lake
    date: "2024-07"
