- id: bandar-seri-begawan
  name: Bandar Seri Begawan
  aliases: [BSB, Brunei]
  region: Brunei-Muara
  lat: 4.89028
  lon: 114.94222
  timeZone: Asia/Brunei
  summary: A quiet, alcohol-free capital of gold-domed mosques facing a town on stilts. Water taxis run upriver to look for proboscis monkeys; buses stop early in the evening.
  suggestedNights: 2
  dailyCostUsd: {min: 35, max: 60}
  bestMonths: [2, 3, 4]
  cover: river-slowboat
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Bandar_Seri_Begawan
