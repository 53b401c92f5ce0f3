- id: manila-fort-santiago
  name: Fort Santiago
  localName: Kutang Santiago
  category: attraction
  kind: Fort
  lat: 14.595
  lon: 120.96944
  address: Santa Clara
  sourceId: wikivoyage:74c1855f1f
  summary: The Spanish citadel where José Rizal spent his last night is the best starting point for Intramuros.

- id: manila-san-agustin-church
  name: San Agustín Church
  localName: Simbahan ng San Agustin
  category: attraction
  kind: Church
  lat: 14.58886
  lon: 120.97535
  address: General Luna (Calle Real del Palacio) cor. Real
  sourceId: wikivoyage:c0bcb53eaa
  summary: Finished in 1607, it was almost the only building in the walled city to survive 1945.

- id: manila-national-museum-of-fine-arts
  name: National Museum of Fine Arts
  category: attraction
  kind: Museum
  lat: 14.587
  lon: 120.9811
  address: Padre Burgos Avenue
  sourceId: wikivoyage:ff84e7fa1a
  summary: Go for Juan Luna's enormous Spoliarium, a short walk from the Intramuros walls.
  cover: museum

- id: manila-dong-bei-dumplings
  name: Dong Bei Dumplings
  category: food
  kind: Dumpling shop
  lat: 14.60119
  lon: 120.97519
  address: 642 Yuchengco St
  sourceId: wikivoyage:ac353bcd24
  summary: A good first stop on an eating walk through Binondo, Manila's Chinatown.

- id: manila-aristocrat
  name: Aristocrat
  category: food
  kind: Restaurant
  lat: 14.56836
  lon: 120.98374
  address: 423 San Andres St
  sourceId: wikivoyage:a0aeffcd85
  summary: A restaurant in Malate, close enough to the bay to eat after sunset.
  cover: rice-plate

- id: manila-white-knight-hotel-intramuros
  name: White Knight Hotel Intramuros
  category: stay
  kind: Hotel
  lat: 14.58959
  lon: 120.97569
  address: Plaza San Luis Complex, General Luna Street, Intramuros
  sourceId: osm:n1038011236
  summary: Air-conditioned rooms in a colonial-style house across from San Agustín Church, and usually cheaper than the Bayleaf.

- id: manila-the-bayleaf-intramuros
  name: The Bayleaf Intramuros
  category: stay
  kind: Hotel
  lat: 14.59
  lon: 120.97873
  address: Muralla cor. Victoria Street, Intramuros
  sourceId: osm:w89568405
  summary: A 57-room hotel by the eastern wall, priced for a treat on a first or last night.
