- id: thakhek-kong-lor-cave
  name: Kong Lor Cave
  localName: ຖ້ຳກອງລໍ
  category: attraction
  kind: River cave
  lat: 17.95609
  lon: 104.76161
  address: Kong Lor village, Khammouane
  priceHint: from ₭130,000 a boat
  sourceId: "osm:n6150289914"
  summary: A longtail carries three passengers through 7 km of darkness; it is over four hours from Thakhek by road, so sleep nearby.
  cover: cave-river

- id: thakhek-tham-nang-aen
  name: Tham Nang Aen
  category: thingsToDo
  kind: Cave
  lat: 17.44376
  lon: 104.94782
  address: Route 12, Thakhek
  sourceId: "osm:n2470204869"
  summary: A cool, brightly lit cavern that makes an easy stop on the loop's first day.
  cover: cave-river

- id: thakhek-wang-wang-motor-rental
  name: Wang Wang Motor Rental
  category: tour
  kind: Motorbike hire
  lat: 17.39484
  lon: 104.80417
  address: Town centre, Thakhek
  sourceId: "osm:n2660869167"
  summary: Hire a loop bike here, test the brakes and lights, and offer a cash deposit in place of your passport.
  cover: mountain-pass

- id: thakhek-shongtang-khong-restaurant
  name: Shongtang Khong Restaurant
  category: food
  kind: Lao restaurant
  lat: 17.39511
  lon: 104.8038
  address: Town centre, Thakhek
  sourceId: "osm:n7117213285"
  summary: Lao and Thai dishes, with Wi-Fi for downloading maps before the loop.
  cover: rice-plate

- id: thakhek-bamboo-hostel
  name: Bamboo Hostel
  category: stay
  kind: Hostel
  lat: 17.39958
  lon: 104.80229
  address: Near the Mekong, Thakhek
  sourceId: "osm:n11066280372"
  summary: Within walking distance of the bike hire shops; ask to leave your big bag while you ride.
  cover: hostel-dorm
