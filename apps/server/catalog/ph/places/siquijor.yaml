- id: siquijor-cambugahay-falls
  name: Cambugahay Falls
  category: thingsToDo
  kind: Waterfall
  lat: 9.1399
  lon: 123.62448
  address: Lazi
  sourceId: wikivoyage:34eee33269
  summary: Three tiers of turquoise pools with rope swings; come early to beat the day tours.
  cover: jungle-waterfall

- id: siquijor-old-balete-tree
  name: Old Balete Tree
  category: attraction
  kind: Landmark
  lat: 9.12089
  lon: 123.57344
  address: Lazi
  sourceId: wikivoyage:92613e8e57
  summary: A spring runs from under this huge fig, with fish that nibble your feet.

- id: siquijor-salagdoong-beach
  name: Salagdoong Beach
  category: attraction
  kind: Beach
  lat: 9.2134
  lon: 123.682
  address: 6 km northeast of Maria
  sourceId: wikivoyage:57355de463
  summary: Twin coves on the east coast that make a good swim stop on a loop of the island.
  cover: island-beach

- id: siquijor-nakabalo-guesthouse
  name: Nakabalo Guesthouse
  category: stay
  kind: Guesthouse
  lat: 9.15331
  lon: 123.50921
  address: Tubod
  sourceId: osm:n12617628594
  summary: A guesthouse with a restaurant near San Juan, about 7 km across the island from the port.
