- id: koh-samui-big-buddha-temple
  name: Big Buddha Temple
  localName: วัดพระใหญ่
  category: attraction
  kind: Temple
  lat: 9.57083
  lon: 100.06056
  address: Bang Rak, Koh Samui
  sourceId: "wikivoyage:52362493bc"
  summary: A 12 m golden Buddha on a causeway islet; go late in the day, when the steps are cool enough for bare feet.

- id: koh-samui-na-mueang-waterfall
  name: Na Mueang Waterfall
  category: thingsToDo
  kind: Waterfall
  lat: 9.4665
  lon: 99.98407
  address: Na Mueang, Koh Samui
  sourceId: "wikivoyage:2f64774ac8"
  summary: Swim in the lower pool and keep off the slippery upper rocks, where falls have been fatal.
  cover: jungle-waterfall

- id: koh-samui-chaweng-night-market
  name: Chaweng Night Market
  category: food
  kind: Food court
  lat: 9.52211
  lon: 100.05729
  address: Chaweng, Koh Samui
  sourceId: "osm:w291067430"
  summary: Thai food stalls set back from the resort prices of the beach road.
  cover: night-market

- id: koh-samui-dk1-hostel
  name: DK1 Hostel
  category: stay
  kind: Hostel
  lat: 9.52121
  lon: 100.05432
  address: Chumchon Chaweng Yai Soi 8, Koh Samui
  sourceId: "osm:n12408844401"
  summary: In the lanes behind Chaweng, about 350 m from the night market.
  cover: hostel-dorm

- id: koh-samui-chantara-junk-boat
  name: Chantara Junk Boat
  category: tour
  kind: Boat tour
  lat: 9.55847
  lon: 100.05598
  address: 71 Moo 4, Bangrak
  sourceId: osm:n5178995122
  summary: A junk based at Bangrak, listed for Tuesdays, Thursdays and Saturdays; confirm the day before you plan around it.
  cover: island-beach
