- id: padang-bai-blue-lagoon-beach
  name: Blue Lagoon Beach
  category: thingsToDo
  kind: Snorkelling
  lat: -8.53016
  lon: 115.51349
  address: Padang Bai
  sourceId: wikivoyage:288e826ada
  summary: A tiny cove over the eastern headland with reef close in; the sand disappears at high tide.
  cover: island-beach

- id: padang-bai-bias-tugel-beach
  name: Bias Tugel Beach
  category: attraction
  kind: Beach
  lat: -8.53624
  lon: 115.50903
  address: Padang Bai
  sourceId: osm:w256163823
  summary: A steep path beyond the ferry port leads to white sand and a strong shore break.
  cover: island-beach

- id: padang-bai-bay-view-house
  name: Bay View House
  category: stay
  kind: Guesthouse
  lat: -8.53117
  lon: 115.50826
  address: Padang Bai
  sourceId: osm:n11405020269
  summary: Close enough to the pier to walk to a morning boat.

- id: padang-bai-geko-dive-bali
  name: "Geko Dive Bali"
  category: tour
  kind: Dive centre
  lat: -8.53028
  lon: 115.511
  address: "Jalan Pantai Silayukti, Padang Bai"
  priceHint: "2 dives US$100 (undated)"
  sourceId: "wikivoyage:159ccd12c4"
  summary: "One of three neighbouring dive centres on the beach road, which makes prices easy to compare."
