- id: pakse-vat-phou
  name: Vat Phou
  localName: ຜາສາດຫີນວັດພູ
  category: attraction
  kind: Khmer ruins
  lat: 14.84814
  lon: 105.82264
  address: Champasak, Pakse
  priceHint: from ₭50,000
  sourceId: "osm:w476480088"
  summary: A mountainside Khmer sanctuary older than Angkor Wat; climb its frangipani-lined steps before the heat.

- id: pakse-tad-fane
  name: Tad Fane
  category: attraction
  kind: Waterfall
  lat: 15.18137
  lon: 106.12982
  address: Bolaven Plateau, Pakse
  sourceId: "osm:n1215282841"
  summary: Twin falls drop more than 100 m into a gorge; take a warm layer, as the plateau is much cooler than Pakse.
  cover: jungle-waterfall

- id: pakse-tad-yuang
  name: Tad Yuang
  category: thingsToDo
  kind: Waterfall
  lat: 15.18035
  lon: 106.13854
  address: Bolaven Plateau, Pakse
  sourceId: "osm:n653299804"
  summary: Slippery steps lead right down into the spray, a few minutes' ride from Tad Fane.
  cover: jungle-waterfall

- id: pakse-phou-salao
  name: Phou Salao
  localName: ພູສະເລົາ
  category: thingsToDo
  kind: Viewpoint
  lat: 15.09555
  lon: 105.81176
  address: Across the Mekong bridge, Pakse
  priceHint: Free
  sourceId: "osm:n1336191447"
  summary: Join the golden Buddha on the hill for a late-afternoon view of the town and river.

- id: pakse-naihom-coffee
  name: Naihom Coffee
  category: food
  kind: Café
  lat: 15.11498
  lon: 105.80191
  address: Road 10, Pakse
  sourceId: "osm:n14242416583"
  summary: Coffee and noodles from 07:30, before you ride up to the plateau.
  cover: coffee

- id: pakse-sanga-hostel
  name: Sanga Hostel
  category: stay
  kind: Hostel
  lat: 15.11987
  lon: 105.79894
  address: Road 5, Pakse
  sourceId: "osm:n6182556385"
  summary: Central, and under 300 m from the in-town bus station.
  cover: hostel-dorm

- id: pakse-green-adventure-travel
  name: Pakse Green Adventure Travel
  category: tour
  kind: Tour agency
  lat: 15.12261
  lon: 105.79938
  address: Pakse
  sourceId: osm:n4755785124
  summary: Open daily from 07:00 in the centre; ask about the Bolaven Plateau if you would rather not ride there.
