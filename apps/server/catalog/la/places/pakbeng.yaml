- id: pakbeng-mekong-elephant-park
  name: Mekong Elephant Park
  category: tour
  kind: Elephant park
  lat: 19.8886
  lon: 101.12939
  address: Across the Mekong from the village, Pakbeng
  priceHint: from US$58
  sourceId: "osm:w654728718"
  summary: Open from 11:00 to 16:30, when the slow boats are on the river, so a visit needs a second night.

- id: pakbeng-wat-kok-kor
  name: Wat Kok Kor
  category: attraction
  kind: Temple
  lat: 19.89327
  lon: 101.1325
  address: Above the village, Pakbeng
  sourceId: "osm:n4059892480"
  summary: Stretch your legs after the boat with a short climb for the river view.
  cover: golden-temple

- id: pakbeng-ounhoan
  name: Ounhoan
  category: food
  kind: Restaurant
  lat: 19.8944
  lon: 101.13163
  address: Main street, Pakbeng
  sourceId: "osm:n2425131941"
  summary: A dinner stop a few minutes up the main street from the landing.
  cover: rice-plate

- id: pakbeng-inn-riverside-hostel
  name: INN Riverside Hostel
  category: stay
  kind: Hostel
  lat: 19.89209
  lon: 101.12784
  address: River road, Pakbeng
  sourceId: "osm:n13273210101"
  summary: One of the few hostels in a village of guesthouses, so reserve if you want a dorm.
  cover: hostel-dorm

- id: pakbeng-monsavanh-guesthouse
  name: Monsavanh Guesthouse
  category: stay
  kind: Guesthouse
  lat: 19.89369
  lon: 101.13032
  address: Main street, Pakbeng
  sourceId: "osm:n2425131944"
  summary: Low on the main street, which keeps the uphill carry from the boat short.
  cover: guesthouse
