- id: sihanoukville-otres-beach
  name: Otres Beach
  category: thingsToDo
  kind: Beach
  lat: 10.58144
  lon: 103.54567
  address: South-east of the centre, Sihanoukville
  sourceId: "wikivoyage:e847527e0f"
  summary: The better stretch of mainland sand if weather or timing strands you before the ferry.
  cover: island-beach

- id: sihanoukville-onederz
  name: Onederz Sihanoukville
  category: stay
  kind: Hostel
  lat: 10.61113
  lon: 103.52381
  address: City centre, Sihanoukville
  priceHint: dorms about US$10
  sourceId: "wikivoyage:wv-kh-d648391565"
  summary: One of the few hostels in a city of casino hotels; confirm that it is open before you count on it.
  cover: hostel-dorm

- id: sihanoukville-wonderful-travel-tours
  name: "Wonderful Travel & Tours"
  category: tour
  kind: Tour agency
  lat: 10.60881
  lon: 103.52249
  address: "Sihanoukville"
  sourceId: "osm:n3939763850"
  summary: "Ask here about island day trips, but confirm that it is open: businesses in this city change fast."
