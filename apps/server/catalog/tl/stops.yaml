- id: dili-waterfront
  name: Central Dili (port)
  destinationId: dili
  lat: -8.55861
  lon: 125.57361

- id: atauro-beloi
  name: Beloi
  destinationId: atauro
  lat: -8.22111
  lon: 125.60528
  sourceId: wikivoyage:c572cee60d
