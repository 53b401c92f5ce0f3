- id: koh-chang-lonely-beach
  name: Lonely Beach
  category: thingsToDo
  kind: Beach
  lat: 12.0037
  lon: 102.2942
  address: West coast, Koh Chang
  sourceId: "wikivoyage:da2ec41ed0"
  summary: The backpacker beach is ten minutes' walk north of its bars and huts; beware of rip currents in the rainy season.
  cover: island-beach

- id: koh-chang-khlong-phlu-waterfall
  name: Khlong Phlu Waterfall
  localName: น้ำตกคลองพลู
  category: attraction
  kind: Waterfall
  lat: 12.06468
  lon: 102.31289
  address: Inland from Khlong Prao, Koh Chang
  sourceId: "wikivoyage:5ce20d9da1"
  summary: A short forest path ends at a deep swimming hole; national park entry fees apply.
  cover: jungle-waterfall

- id: koh-chang-bb-divers
  name: BB Divers
  category: tour
  kind: Dive centre
  lat: 11.97037
  lon: 102.31329
  address: Bang Bao, Koh Chang
  sourceId: "osm:n11181205488"
  summary: A dive centre in the stilt village where boats leave for the reefs south of the island.

- id: koh-chang-beach-jungle
  name: Beach Jungle
  category: stay
  kind: Hostel
  lat: 12.00001
  lon: 102.29811
  address: Lonely Beach village, Koh Chang
  sourceId: "osm:n13340888156"
  summary: In the middle of the village, about 600 m from the sand and close to the late-night bars.
  cover: hostel-dorm

- id: koh-chang-kachapura-resort
  name: "Kachapura Resort"
  category: stay
  kind: Guesthouse
  lat: 12.00006
  lon: 102.29688
  address: "4/20 Moo 1, Koh Chang Tai"
  priceHint: "฿500–700 (undated)"
  sourceId: "wikivoyage:wv-th-98dbf304e4"
  summary: "A low-priced resort on the island's south-west coast, by Lonely Beach."
  cover: guesthouse
