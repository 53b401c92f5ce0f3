- id: kep-crab-market
  name: Crab Market
  category: food
  kind: Seafood market
  lat: 10.48913
  lon: 104.28897
  address: West seafront, Kep
  priceHint: about US$7–10 a plate
  sourceId: "wikivoyage:428833e36b"
  summary: Crab comes out of baskets in the sea and into a wok with green pepper; agree the price by weight first.
  cover: rice-plate

- id: kep-national-park
  name: Kep National Park
  localName: ឧទ្យានជាតិកែប
  category: thingsToDo
  kind: Forest walk
  lat: 10.50615
  lon: 104.308
  address: Hill behind town, Kep
  sourceId: "wikivoyage:dc8a8cd3e3"
  summary: An easy 8 km track circles the hill, with views across to Phu Quoc.

- id: kep-jungle-house
  name: Jungle House Kep
  category: stay
  kind: Guesthouse
  lat: 10.48501
  lon: 104.29434
  address: Above Kep Beach
  sourceId: "osm:n11534029169"
  summary: The bus stop, beach and crab market are each under 1 km away, which is rare in this spread-out town.
  cover: guesthouse

- id: kep-bird-of-paradise-bungalows
  name: "Bird of Paradise Bungalows"
  category: stay
  kind: Guesthouse
  lat: 10.49075
  lon: 104.29213
  address: "Kep"
  priceHint: "from about US$20 (2020)"
  sourceId: "wikivoyage:wv-kh-f54a1adf0f"
  summary: "Private bungalows set back from the shore, best split between two."
  cover: guesthouse

- id: kep-anna-tour
  name: "Anna Tour"
  category: tour
  kind: Tour agency
  lat: 10.4802
  lon: 104.29398
  address: "Kep"
  sourceId: "osm:n4624472490"
  summary: "An agency by the bus stop; ask about trips to Rabbit Island or a pepper farm."
