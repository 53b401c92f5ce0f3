- id: muang-khua-suspension-bridge
  name: Suspension Bridge
  category: attraction
  kind: Footbridge
  lat: 21.07984
  lon: 102.50543
  address: Town centre, Muang Khua
  sourceId: "osm:n11645209871"
  summary: A swaying footbridge over the Nam Phak gives the best view of the town.

- id: muang-khua-khao-soi-stalls
  name: Khao Soi Stalls
  category: food
  kind: Noodle stalls
  lat: 21.08172
  lon: 102.50481
  address: Town centre, Muang Khua
  priceHint: about ₭30,000
  sourceId: "osm:n11629612969"
  summary: Lao khao soi is a clear noodle soup topped with pork and fermented bean paste, nothing like the Thai curry.
  cover: noodle-bowl

- id: muang-khua-bouainkok
  name: BouaInKok
  category: stay
  kind: Guesthouse
  lat: 21.08081
  lon: 102.50575
  address: Town centre, Muang Khua
  sourceId: "osm:n5637635822"
  summary: Beside the stop for the morning minibus to Oudomxay.
  cover: guesthouse
