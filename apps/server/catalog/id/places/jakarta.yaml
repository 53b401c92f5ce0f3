- id: jakarta-national-monument
  name: National Monument
  localName: Monumen Nasional
  category: attraction
  kind: Landmark
  lat: -6.1754
  lon: 106.82718
  address: Merdeka Square
  sourceId: osm:w1159084257
  summary: The gold-tipped column known as Monas is next to Gambir station and closes on Mondays.

- id: jakarta-istiqlal-mosque
  name: Istiqlal Mosque
  localName: Masjid Istiqlal
  category: attraction
  kind: Mosque
  lat: -6.16972
  lon: 106.83083
  address: Jl. Taman Wijaya Kusuma, DKI Jakarta
  sourceId: wikivoyage:36b1efe859
  summary: Southeast Asia's largest mosque faces the Catholic cathedral; visit outside prayer times.

- id: jakarta-history-museum
  name: Jakarta History Museum
  localName: Museum Sejarah Jakarta
  category: attraction
  kind: Museum
  lat: -6.13515
  lon: 106.81329
  address: Jalan Taman Fatahillah No. 1
  sourceId: osm:n4243812179
  summary: The Dutch town hall overlooks Kota Tua's main square; it closes at 15:00 and all day on Mondays.
  cover: museum

- id: jakarta-sabang-16
  name: Sabang 16
  category: food
  kind: Coffee shop
  lat: -6.18358
  lon: 106.82457
  address: Jalan Haji Agus Salim No. 16
  sourceId: osm:w492902097
  summary: A coffee stop on Jalan Sabang, a street that fills with satay carts in the evening.
  cover: coffee

- id: jakarta-wonderloft
  name: Wonderloft
  category: stay
  kind: Hostel
  lat: -6.13656
  lon: 106.8126
  address: Kota Tua
  sourceId: osm:n4780218922
  summary: In Kota Tua, a couple of minutes' walk from the old town square.

- id: jakarta-konko-hostel
  name: Konko Hostel
  category: stay
  kind: Hostel
  lat: -6.18305
  lon: 106.83253
  address: Central Jakarta
  sourceId: osm:n10554223948
  summary: Under a kilometre from Gambir, so traffic cannot make you miss a morning train.
