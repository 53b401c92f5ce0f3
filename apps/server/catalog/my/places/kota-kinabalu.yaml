- id: kota-kinabalu-manukan-island
  name: Manukan Island
  category: thingsToDo
  kind: Island
  lat: 5.97569
  lon: 116.00071
  address: Tunku Abdul Rahman Park
  sourceId: wikivoyage:008329ceae
  summary: An easy snorkelling day by speedboat; the marine park fee is on top of the boat ticket.
  cover: island-beach

- id: kota-kinabalu-gaya-street-night-market
  name: Gaya Street Night Market
  category: food
  kind: Night market
  lat: 5.98203
  lon: 116.07618
  address: Jalan Gaya
  sourceId: wikivoyage:777a54ea5e
  summary: Food stalls take over Jalan Gaya on Friday and Saturday evenings.
  cover: night-market

- id: kota-kinabalu-yee-fung-laksa
  name: Yee Fung Laksa
  category: food
  kind: Noodle shop
  lat: 5.98233
  lon: 116.07647
  address: 127 Jalan Gaya
  sourceId: osm:n4198134790
  summary: Laksa on Gaya Street from breakfast onwards; it is shut by dinner time.
  cover: noodle-bowl

- id: kota-kinabalu-jiran-hostel
  name: Jiran Hostel
  category: stay
  kind: Hostel
  lat: 5.98733
  lon: 116.07898
  address: Jalan Gaya, Pusat Bandar No. 50
  sourceId: osm:n12545602301
  summary: A city centre hostel listed as open round the clock, useful after a late flight.

- id: kota-kinabalu-excellence-eco-tours
  name: Excellence Eco Tours
  category: tour
  kind: Tour agency
  lat: 5.98307
  lon: 116.07685
  address: Jalan Gaya No. 115
  sourceId: osm:n13382572213
  summary: A Gaya Street office, open on weekdays, at which to price trips into the rest of Sabah.
