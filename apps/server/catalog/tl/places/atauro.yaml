- id: atauro-beloi
  name: Beloi
  category: thingsToDo
  kind: Village and reef
  lat: -8.22111
  lon: 125.60528
  address: Beloi
  sourceId: wikivoyage:c572cee60d
  summary: Boats from Dili land here, and the reef offshore is the easiest snorkelling to arrange.
  cover: island-beach

- id: atauro-adara
  name: Adara
  category: thingsToDo
  kind: Village and reef
  lat: -8.19639
  lon: 125.56472
  address: Adara
  sourceId: wikivoyage:c0fcbcc111
  summary: A west coast village known for its women spearfishers, reached by boat or a hot walk across the island.
  cover: bungalow
