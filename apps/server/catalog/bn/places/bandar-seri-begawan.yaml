- id: bandar-seri-begawan-omar-ali-saifuddien-mosque
  name: Omar Ali Saifuddien Mosque
  localName: Masjid Omar Ali Saifuddien
  category: attraction
  kind: Mosque
  lat: 4.88958
  lon: 114.93914
  address: Jalan Elizabeth II
  priceHint: Free
  sourceId: wikivoyage:664b636c91
  summary: White marble and a gold dome mirrored in a lagoon; non-Muslims may enter outside prayer times.

- id: bandar-seri-begawan-kampong-ayer
  name: Kampong Ayer
  category: thingsToDo
  kind: Water village
  lat: 4.88049
  lon: 114.94368
  address: Bandar Seri Begawan
  priceHint: Free
  sourceId: wikivoyage:005404abaf
  summary: Wave down a water taxi, agree the fare and wander the boardwalks of a whole town on stilts.

- id: bandar-seri-begawan-royal-regalia-museum
  name: Royal Regalia Museum
  localName: Muzium Alat Kebesaran Diraja
  category: attraction
  kind: Museum
  lat: 4.89288
  lon: 114.94156
  address: Jalan Sultan Omar Ali Saifuddien
  sourceId: wikivoyage:b4e03d25cf
  summary: The sultan's chariots and gifts from other heads of state; closed on Fridays.
  cover: museum

- id: bandar-seri-begawan-gadong-night-market
  name: Gadong Night Market
  category: food
  kind: Night market
  lat: 4.90415
  lon: 114.9195
  address: Simpang 37, Gadong
  sourceId: wikivoyage:5e9582924f
  summary: The cheap way to eat dinner in Brunei, but plan your ride back, as buses stop early.
  cover: night-market
