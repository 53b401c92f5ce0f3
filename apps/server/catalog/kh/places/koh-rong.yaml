- id: koh-rong-long-set-beach
  name: Long Set Beach
  category: thingsToDo
  kind: Beach
  lat: 10.68158
  lon: 103.28636
  address: North-east of Koh Touch, Koh Rong
  sourceId: "osm:w184298552"
  summary: Walk about half an hour from the pier for cleaner water, and darkness enough to see the plankton glow.
  cover: island-beach

- id: koh-rong-sok-san-beach
  name: Sok San Beach
  category: attraction
  kind: Beach
  lat: 10.6929
  lon: 103.24991
  address: West coast, Koh Rong
  sourceId: "osm:w184298543"
  summary: Kilometres of white sand face the sunset; arrange your ride back before you go.
  cover: island-beach

- id: koh-rong-palm-pepper-hostel
  name: Palm & Pepper Hostel
  category: stay
  kind: Hostel
  lat: 10.679
  lon: 103.27572
  address: Near Long Set Beach, Koh Rong
  sourceId: "osm:n13595556501"
  summary: A hostel with its own restaurant, 1.5 km from the Koh Touch bars; ask which pier is closest.
  cover: hostel-dorm

- id: koh-rong-white-beach-bungalows
  name: White Beach Bungalows
  category: stay
  kind: Bungalows
  lat: 10.66994
  lon: 103.27706
  address: Koh Touch, Koh Rong
  sourceId: "osm:n9868103517"
  summary: Close enough to the main pier to carry your bag along the sand.
  cover: bungalow

- id: koh-rong-coconut-beach-bungalows
  name: "Coconut Beach Bungalows"
  category: stay
  kind: Guesthouse
  lat: 10.7039
  lon: 103.3133
  address: "Coconut Beach, Koh Rong"
  priceHint: "from US$7 each (2018)"
  sourceId: "wikivoyage:wv-kh-5f49ce001d"
  summary: "On the east side of the island, about 6 km from the main village, so check which pier your ferry uses."
  cover: guesthouse

- id: koh-rong-bubbles-up-dive-center
  name: "Bubbles Up Dive Center"
  category: tour
  kind: Dive centre
  lat: 10.6214
  lon: 103.293
  address: "M'Pai Bay, Koh Rong Sanloem"
  sourceId: "wikivoyage:6da6b7e1b9"
  summary: "On the neighbouring island of Koh Rong Sanloem, so check the boat times before you book a dive."
