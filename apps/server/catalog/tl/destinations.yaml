- id: dili
  name: Dili
  localName: Díli
  aliases: []
  region: Dili
  lat: -8.55861
  lon: 125.57361
  timeZone: Asia/Dili
  summary: A low-rise seaside capital with moving museums of the independence struggle and good local coffee. Carry small US dollar notes and get around by microlet.
  suggestedNights: 3
  dailyCostUsd: {min: 30, max: 55}
  bestMonths: [5, 6, 7, 8, 9, 10]
  cover: coffee
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Dili

- id: atauro
  name: Atauro
  localName: Ataúro
  aliases: [Atauro Island, Beloi]
  region: Atauro
  lat: -8.22111
  lon: 125.60528
  timeZone: Asia/Dili
  summary: A mountainous island north of Dili with exceptionally rich reefs close to shore. Boats do not run every day, so confirm your return and bring enough cash.
  suggestedNights: 3
  dailyCostUsd: {min: 35, max: 60}
  bestMonths: [5, 6, 7, 8, 9, 10, 11]
  cover: bungalow
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Atauro
