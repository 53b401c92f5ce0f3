- id: puerto-princesa-underground-river
  name: Underground River
  localName: Pambansang Liwasang Ilog sa Ilalim ng Lupa ng Puerto Princesa
  category: attraction
  kind: Cave
  lat: 10.16667
  lon: 118.91667
  address: Sabang
  priceHint: from ₱600
  sourceId: wikivoyage:0bea7ee2ff
  summary: Paddle boats enter a World Heritage river cave near Sabang; permits are limited, so book a few days ahead.
  cover: cave-river

- id: puerto-princesa-kalui
  name: KaLui
  category: food
  kind: Restaurant
  lat: 9.74003
  lon: 118.74782
  address: 369, Rizal Ave
  sourceId: wikivoyage:92ad572c7f
  summary: Dinner on Rizal Avenue from 18:00; check ahead on public holidays.
  cover: rice-plate

- id: puerto-princesa-honda-bay
  name: Honda Bay
  category: thingsToDo
  kind: Island hopping
  lat: 9.9
  lon: 118.78333
  address: Honda Bay
  sourceId: wikivoyage:c9bb430332
  summary: Sandbars and shallow reefs north of town; team up at the wharf to share a boat.
  cover: island-beach

- id: puerto-princesa-carpe-diem-villas-resort
  name: Carpe Diem Villas & Resort
  category: stay
  kind: Resort
  lat: 9.76056
  lon: 118.7678
  address: F. Ponce de Leon Road, San Pedro
  sourceId: wikivoyage:592ce69653
  summary: About 5 km north-east of the centre, with its own restaurant; count on a tricycle into town.
  cover: bungalow
