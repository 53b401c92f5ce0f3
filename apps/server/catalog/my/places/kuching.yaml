- id: kuching-semenggoh-wildlife-centre
  name: Semenggoh Wildlife Centre
  category: thingsToDo
  kind: Wildlife reserve
  lat: 1.4002
  lon: 110.3248
  address: Semenggoh
  sourceId: wikivoyage:7dd6dfcd2c
  summary: Semi-wild orangutans come to morning and afternoon feedings, though they may stay away when the forest is in fruit.

- id: kuching-bako-national-park
  name: Bako National Park
  localName: Taman Negara Bako
  category: thingsToDo
  kind: National park
  lat: 1.7167
  lon: 110.4667
  address: Bako
  sourceId: wikivoyage:35fcd8bb40
  summary: A bus and a boat bring you to proboscis monkeys and coastal trails; agree your return boat on arrival.

- id: kuching-borneo-cultures-museum
  name: Borneo Cultures Museum
  category: attraction
  kind: Museum
  lat: 1.55548
  lon: 110.34234
  address: Kuching
  sourceId: osm:w835977956
  summary: Several floors on Sarawak's peoples, best seen before any longhouse visit.
  cover: museum

- id: kuching-top-spot-food-court
  name: Top Spot Food Court
  category: food
  kind: Food court
  lat: 1.55612
  lon: 110.35245
  address: Jl. Bukit Mata, Jln Padungan
  sourceId: wikivoyage:ad599a569e
  summary: A food court near Jalan Padungan; look for midin, Sarawak's jungle fern, and ask the price of anything sold by weight.
  cover: night-market

- id: kuching-choon-hui-cafe
  name: Choon Hui Cafe
  category: food
  kind: Cafe
  lat: 1.55279
  lon: 110.35433
  address: 34, Jalan Ban Hock
  sourceId: wikivoyage:4d8cc78bd7
  summary: A cafe on Jalan Ban Hock; if you are hunting for Sarawak laksa, start early, as the city eats it for breakfast.
  cover: noodle-bowl

- id: kuching-upspot-kuching-hostel
  name: Upspot Kuching Hostel
  category: stay
  kind: Hostel
  lat: 1.55819
  lon: 110.34777
  address: Kuching
  sourceId: osm:n12058434169
  summary: Central enough to walk to the waterfront and the Borneo Cultures Museum.

- id: kuching-paradesa-borneo
  name: Paradesa Borneo
  category: tour
  kind: Tour agency
  lat: 1.55771
  lon: 110.34805
  address: Kuching
  sourceId: osm:n11752135102
  summary: A town centre agency at which to ask about guided days beyond the reach of Kuching's buses.
