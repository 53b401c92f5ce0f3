- id: vung-tau-christ-the-king-statue
  name: "Christ the King Statue"
  localName: "Tượng Chúa Kitô Vua"
  category: attraction
  kind: Monument
  lat: 10.32639
  lon: 107.08444
  address: "Vung Tau"
  sourceId: "wikivoyage:cf3a93810c"
  summary: "Climb some 800 steps, then on up inside to the shoulders; vests and short shorts are turned away."

- id: vung-tau-lighthouse
  name: "Vung Tau Lighthouse"
  localName: "Hải đăng Vũng Tàu"
  category: thingsToDo
  kind: Viewpoint
  lat: 10.33411
  lon: 107.07766
  address: "Vung Tau"
  priceHint: "₫4,000"
  sourceId: "wikivoyage:c37dc9ff1b"
  summary: "A shaded road winds up Small Mountain to views of both sides of the peninsula."

- id: vung-tau-back-beach
  name: "Back Beach"
  localName: "Bãi Sau"
  category: thingsToDo
  kind: Beach
  lat: 10.3427
  lon: 107.0959
  address: "Vung Tau"
  sourceId: "wikivoyage:48b4c0966a"
  summary: "The main swimming beach is quiet on weekdays; black flags mark dangerous currents."

- id: vung-tau-banh-khot-368
  name: "Banh Khot 368"
  localName: "Bánh Khọt 368"
  category: food
  kind: Street food
  lat: 10.34745
  lon: 107.0791
  address: "Vung Tau"
  priceHint: "₫40,000"
  sourceId: "wikivoyage:57b0ee92b3"
  summary: "Wrap the town's crisp little prawn pancakes in leaves and dip them in fish sauce."

- id: vung-tau-hung-hu-tieu-muc
  name: "Hung Hu Tieu Muc"
  localName: "Hùng - Hủ Tiếu Mực"
  category: food
  kind: Noodle shop
  lat: 10.34169
  lon: 107.0819
  address: "Vung Tau"
  priceHint: "₫50,000"
  sourceId: "wikivoyage:de67c574fa"
  summary: "Squid noodle soup, a seaside take on the south's favourite breakfast."
  cover: noodle-bowl

- id: vung-tau-surf-hostel
  name: "Vung Tau Surf Hostel"
  category: stay
  kind: Hostel
  lat: 10.3335
  lon: 107.08633
  address: "Vung Tau"
  sourceId: "osm:n11409720979"
  summary: "One of very few hostels in a town geared to family hotels."
  cover: hostel-dorm

- id: vung-tau-saigon-tourist
  name: "Saigon Tourist"
  category: tour
  kind: Tour agency
  lat: 10.34739
  lon: 107.07602
  address: "Vung Tau"
  sourceId: "osm:n5606335898"
  summary: "A travel office in the town centre. The listing dates from 2018, so check that it is open."
