- id: pattaya-sanctuary-of-truth
  name: Sanctuary of Truth
  localName: ปราสาทสัจธรรม
  category: attraction
  kind: Wooden monument
  lat: 12.97261
  lon: 100.88897
  address: 206/2 Moo 5, Soi 12, Naklua Rd, Pattaya
  priceHint: ฿500
  sourceId: "wikivoyage:fb63c54e21"
  summary: A seafront hall carved entirely from wood and still being built, so you tour it in a hard hat.

- id: pattaya-tawaen-beach
  name: Tawaen Beach
  localName: หาดตาแหวน
  category: thingsToDo
  kind: Beach
  lat: 12.92495
  lon: 100.77807
  address: Koh Larn, Pattaya
  sourceId: "wikivoyage:7c725086bc"
  summary: Take the public ferry from Bali Hai pier for much clearer water than the city beach, and walk on if it is crowded.
  cover: island-beach

- id: pattaya-thepprasit-market
  name: Thepprasit Market
  category: food
  kind: Night market
  lat: 12.9086
  lon: 100.893
  address: South Pattaya
  sourceId: "wikivoyage:7d6d655f39"
  summary: A big weekend night market with grilled seafood at local prices.
  cover: night-market

- id: pattaya-sleep-cafe-hostel
  name: Sleep Cafe Hostel
  category: stay
  kind: Hostel
  lat: 12.94772
  lon: 100.88944
  address: North Pattaya
  sourceId: "osm:w259504173"
  summary: About 1.5 km from the Bangkok bus terminal, at the opposite end of the bay from Walking Street.
  cover: hostel-dorm

- id: pattaya-malee-house
  name: "Malee House"
  category: stay
  kind: Hotel
  lat: 12.92834
  lon: 100.88587
  address: "312/51-52 Moo 9, Soi Leng Kee 1, Pattaya"
  priceHint: "฿400 (2016)"
  sourceId: "wikivoyage:wv-th-583693cf8a"
  summary: "Budget rooms off Third Road, several blocks back from the beach."

- id: pattaya-adventure-divers
  name: "Adventure Divers"
  category: tour
  kind: Dive centre
  lat: 12.91358
  lon: 100.87081
  address: "Pattaya"
  sourceId: "osm:n3558985681"
  summary: "A dive centre at the south end of town; ask which islands its boat is visiting that day."
