- id: banaue-hungduan-rice-terraces
  name: Hungduan Rice Terraces
  category: attraction
  kind: Rice terraces
  lat: 16.88381
  lon: 121.00889
  address: Hungduan
  sourceId: wikivoyage:5a6fa55971
  summary: Stone-walled World Heritage terraces in a river valley, with gentler walking than Batad.
  cover: rice-terraces

- id: banaue-batad-pension-house
  name: Batad Pension House
  category: stay
  kind: Guesthouse
  lat: 16.93064
  lon: 121.1361
  address: Batad
  sourceId: osm:n7284131669
  summary: A pension and restaurant in Batad, which is reached on foot, so carry only an overnight bag and cash.

- id: banaue-sanafe-lodge
  name: Sanafe Lodge
  category: stay
  kind: Lodge
  lat: 16.9119
  lon: 121.06188
  address: Banaue Trade Center
  sourceId: wikivoyage:d6c71a3fdc
  summary: A lodge in the town centre whose restaurant opens at 06:00, in time for the night bus.
