- id: ipoh-kek-lok-tong
  name: Kek Lok Tong
  category: attraction
  kind: Cave temple
  lat: 4.5592
  lon: 101.1294
  address: Pesiaran Sepakat 3, Tmn Endah Jaya
  sourceId: wikivoyage:7cdcbdac7a
  summary: Walk straight through the cavern to a garden enclosed by cliffs; you will need a ride from town.

- id: ipoh-concubine-lane
  name: Concubine Lane
  category: thingsToDo
  kind: Old street
  lat: 4.5962
  lon: 101.07836
  address: Old town
  sourceId: osm:w1300905706
  summary: A narrow lane of snack stalls that is packed at weekends; the murals are in the streets around it.

- id: ipoh-sin-yoon-loong
  name: Sin Yoon Loong
  category: food
  kind: Kopitiam
  lat: 4.59328
  lon: 101.07698
  address: 1 Jalan Bandar Timah
  priceHint: from RM3
  sourceId: wikivoyage:7ec0a5aeed
  summary: An old town coffee shop within a walk of the station; in Ipoh, ask for white coffee.
  cover: coffee

- id: ipoh-lou-wong
  name: Lou Wong
  localName: Restoran Tauge Ayam Lou Wong
  category: food
  kind: Restaurant
  lat: 4.5939
  lon: 101.0842
  address: 49 Jln Yau Tet Shin
  priceHint: RM20–30
  sourceId: wikivoyage:0fb78cd24a
  summary: 'The dish is tauge ayam: poached chicken with the fat bean sprouts that Ipoh is proud of.'
  cover: rice-plate

- id: ipoh-the-brownstone-hostel
  name: The Brownstone Hostel
  category: stay
  kind: Hostel
  lat: 4.60074
  lon: 101.08539
  address: Jalan Dato Onn Jaafar No. 139
  sourceId: osm:n13267228546
  summary: On the new town side of the river, about ten minutes' walk from bean sprout chicken at Lou Wong.
