- id: manila
  name: Manila
  localName: Maynila
  aliases: [Metro Manila, Makati]
  region: Luzon
  lat: 14.59083
  lon: 120.975
  timeZone: Asia/Manila
  bookingSlug: manila
  summary: Give the capital a day for walled Intramuros, the national museums and Binondo's dumplings. Allow hours, not minutes, to reach any airport, pier or bus terminal.
  suggestedNights: 2
  dailyCostUsd: {min: 25, max: 45}
  bestMonths: [1, 2, 3, 12]
  cover: city-skyline
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Manila

- id: banaue
  name: Banaue
  aliases: [Batad]
  region: Luzon
  lat: 16.91177
  lon: 121.0615
  timeZone: Asia/Manila
  summary: A mountain town among the Ifugao rice terraces, one night bus from Manila. Leave your big bag here and walk in to sleep at Batad.
  suggestedNights: 3
  dailyCostUsd: {min: 20, max: 38}
  bestMonths: [3, 4, 5, 6]
  cover: rice-terraces
  source:
    name: Wikivoyage contributors; coordinates from OpenStreetMap contributors
    url: https://en.wikivoyage.org/wiki/Banaue

- id: cebu
  name: Cebu City
  localName: Sugbo
  aliases: [Cebu]
  region: Visayas
  lat: 10.3093
  lon: 123.8931
  timeZone: Asia/Manila
  bookingSlug: cebu
  summary: The ferry and flight hub of the Visayas. See the Spanish quarter, eat lechon, then move on by bus to Moalboal or by boat to Bohol.
  suggestedNights: 1
  dailyCostUsd: {min: 22, max: 40}
  bestMonths: [1, 2, 3, 4, 5]
  cover: city-skyline
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Cebu_City

- id: moalboal
  name: Moalboal
  aliases: [Panagsama]
  region: Visayas
  lat: 9.94
  lon: 123.393
  timeZone: Asia/Manila
  summary: A huge shoal of sardines lives a short swim off Panagsama, so a mask is all you need. Canyoning at Kawasan Falls fills the second day.
  suggestedNights: 3
  dailyCostUsd: {min: 25, max: 45}
  bestMonths: [1, 2, 3, 4, 5]
  cover: island-beach
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Moalboal

- id: bohol
  name: Bohol
  aliases: [Tagbilaran, Panglao, Alona Beach]
  region: Visayas
  lat: 9.65
  lon: 123.85
  timeZone: Asia/Manila
  bookingSlug: tagbilaran
  summary: Tarsiers and the Chocolate Hills inland, beaches and reefs on Panglao. Ferries arrive at Tagbilaran, between the two.
  suggestedNights: 3
  dailyCostUsd: {min: 25, max: 45}
  bestMonths: [1, 2, 3, 4, 5]
  cover: jungle-waterfall
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Bohol

- id: dumaguete
  name: Dumaguete
  aliases: []
  region: Visayas
  lat: 9.3081
  lon: 123.3056
  timeZone: Asia/Manila
  bookingSlug: dumaguete
  summary: A relaxed university town with a seafront promenade, handy for Apo Island's turtles and the short ferry to Siquijor.
  suggestedNights: 2
  dailyCostUsd: {min: 20, max: 38}
  bestMonths: [2, 3, 4, 5]
  cover: coffee
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Dumaguete

- id: siquijor
  name: Siquijor
  aliases: []
  region: Visayas
  lat: 9.21891
  lon: 123.51204
  timeZone: Asia/Manila
  bookingSlug: siquijor
  summary: A small island of waterfalls and folk healers that you can circle by scooter in a day. Most beds are along the sunset coast at San Juan.
  suggestedNights: 3
  dailyCostUsd: {min: 22, max: 40}
  bestMonths: [1, 2, 3, 4, 5]
  cover: jungle-waterfall
  source:
    name: Wikivoyage contributors; coordinates from OpenStreetMap contributors
    url: https://en.wikivoyage.org/wiki/Siquijor

- id: puerto-princesa
  name: Puerto Princesa
  aliases: [Palawan]
  region: Palawan
  lat: 9.7333
  lon: 118.7333
  timeZone: Asia/Manila
  bookingSlug: puerto-princesa
  summary: Palawan's capital and main airport, and the place to arrange an Underground River permit. Stock up on cash before heading north.
  suggestedNights: 2
  dailyCostUsd: {min: 22, max: 40}
  bestMonths: [1, 2, 3, 4]
  cover: cave-river
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Puerto_Princesa

- id: el-nido
  name: El Nido
  aliases: [Bacuit]
  region: Palawan
  lat: 11.1795
  lon: 119.3914
  timeZone: Asia/Manila
  bookingSlug: el-nido
  summary: Limestone islands, lagoons and hidden beaches, visited on four fixed boat circuits. Keep a spare day, as the coastguard stops sailings in rough weather.
  suggestedNights: 4
  dailyCostUsd: {min: 35, max: 65}
  bestMonths: [1, 2, 3, 4, 12]
  cover: karst-bay
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/El_Nido

- id: coron
  name: Coron
  aliases: [Busuanga]
  region: Palawan
  lat: 12.0
  lon: 120.2
  timeZone: Asia/Manila
  bookingSlug: coron
  summary: Dive Second World War wrecks and swim in cliff-ringed lakes. The town has no beach, so budget for a boat on most days.
  suggestedNights: 3
  dailyCostUsd: {min: 32, max: 60}
  bestMonths: [1, 2, 3, 4, 12]
  cover: kayak
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Coron
