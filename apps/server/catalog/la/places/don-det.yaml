- id: don-det-li-phi-falls
  name: Li Phi Falls
  category: attraction
  kind: Waterfall
  lat: 13.9548
  lon: 105.9147
  address: Don Khon, Don Det
  priceHint: ₭30,000
  sourceId: "wikivoyage:9c7686fe2d"
  summary: Cycle over to Don Khon to see the Mekong tear through a maze of rock; the current is deadly, so stay on the paths.
  cover: jungle-waterfall

- id: don-det-khone-phapheng-falls
  name: Khone Phapheng Falls
  localName: ນ້ຳຕົກຕາດຄອນພະເພັງ
  category: attraction
  kind: Waterfall
  lat: 13.95977
  lon: 105.98653
  address: Mainland, south of Nakasang, Don Det
  priceHint: from ₭55,000
  sourceId: "osm:n427599195"
  summary: The cataract that stopped French ships from reaching China needs a boat to the mainland and a ride south.
  cover: jungle-waterfall

- id: don-det-old-french-bridge
  name: Old French Bridge
  category: thingsToDo
  kind: Sunset spot
  lat: 13.96399
  lon: 105.92023
  address: Between Don Det and Don Khon
  sourceId: "osm:w36778212"
  summary: The former railway bridge links the two islands and is the natural turning point for a sunset cycle.

- id: don-det-green-paradise-travel
  name: Green Paradise Travel
  category: tour
  kind: Tour agency
  lat: 13.9861
  lon: 105.91423
  address: North end of Don Det
  sourceId: "osm:w362083411"
  summary: Ask here about a day on the river, and insist on a life jacket that fits.
  cover: kayak

- id: don-det-vixay-sunset-restaurant
  name: Vixay Sunset Restaurant
  category: food
  kind: Lao restaurant
  lat: 13.98284
  lon: 105.91495
  address: Sunset side, Don Det
  sourceId: "osm:n12615904301"
  summary: Lao dishes on the west bank; order before the sun drops, as island kitchens take their time.
  cover: rice-plate

- id: don-det-mrs-boonmy-bungalows
  name: Mrs Boonmy Bungalows
  category: stay
  kind: Bungalows
  lat: 13.9809
  lon: 105.92555
  address: Don Det
  sourceId: "osm:n4214936689"
  summary: Bungalows with their own Lao kitchen, south of the bars at the island's northern tip.
  cover: bungalow
