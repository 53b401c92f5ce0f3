- id: dili-cristo-rei
  name: Cristo Rei
  category: attraction
  kind: Viewpoint
  lat: -8.5206
  lon: 125.6085
  address: Dili
  sourceId: wikivoyage:22c81241f1
  summary: Climb the steps to the statue late in the afternoon, then look over the back for a quieter beach.

- id: dili-resistance-archive-and-museum
  name: Resistance Archive and Museum
  category: attraction
  kind: Museum
  lat: -8.55554
  lon: 125.57776
  address: Rua Universidade
  priceHint: US$1
  sourceId: wikivoyage:0fefd12a4c
  summary: The clearest account of the 24-year occupation, open Tuesday to Saturday.
  cover: museum

- id: dili-chega-exhibition
  name: Chega! Exhibition
  category: attraction
  kind: Memorial
  lat: -8.56533
  lon: 125.57739
  address: Avenida de Balide
  sourceId: wikivoyage:3cddddcafd
  summary: The truth commission's findings, displayed in a former prison; it opens on weekdays and shuts for lunch.

- id: dili-tais-market
  name: Tais Market
  category: thingsToDo
  kind: Market
  lat: -8.55506
  lon: 125.56991
  address: Colmera
  sourceId: wikivoyage:7d52d11d62
  summary: Stalls of handwoven cloth whose patterns differ by district; ask where a piece was made.
