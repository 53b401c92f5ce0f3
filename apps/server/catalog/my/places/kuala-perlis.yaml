- id: kuala-perlis-al-hussain-mosque
  name: Al-Hussain Mosque
  localName: Masjid Al-Hussain
  category: attraction
  kind: Mosque
  lat: 6.39737
  lon: 100.12698
  address: Kuala Perlis
  sourceId: wikivoyage:914111db1f
  summary: Built out over the water, it seems to float at high tide and is a short walk from the ferry.

- id: kuala-perlis-kak-su-laksa
  name: Kak Su Laksa
  category: food
  kind: Noodle shop
  lat: 6.39746
  lon: 100.13257
  address: Kuala Perlis
  sourceId: osm:n11693512967
  summary: Fill a wait for the boat with laksa, which in Perlis means thick rice noodles in sour fish broth.
  cover: noodle-bowl

- id: kuala-perlis-csh-motel
  name: CSH Motel
  category: stay
  kind: Motel
  lat: 6.39571
  lon: 100.13314
  address: Kuala Perlis
  sourceId: osm:n10613513719
  summary: A bed within walking distance of the jetty if you miss the last Langkawi ferry.
