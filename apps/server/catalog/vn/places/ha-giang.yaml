- id: ha-giang-kilometre-zero-marker
  name: "Kilometre Zero Marker"
  localName: "Km0 Hà Giang"
  category: attraction
  kind: Landmark
  lat: 22.82733
  lon: 104.98417
  address: "Ha Giang"
  priceHint: "Free"
  sourceId: "osm:n7958012224"
  summary: "The milestone where loop groups take their starting photograph before heading north."

- id: ha-giang-quan-ba-heavens-gate
  name: "Quan Ba Heaven's Gate"
  localName: "Cổng Trời Quản Bạ"
  category: attraction
  kind: Mountain pass
  lat: 23.04932
  lon: 104.99302
  address: "25 km north of Ha Giang"
  sourceId: "osm:n5724377221"
  summary: "The first great view of the loop, at the top of the climb before Tam Son and its twin hills."
  cover: mountain-pass

- id: ha-giang-khau-lan-waterfall
  name: "Khau Lan Waterfall"
  category: thingsToDo
  kind: Waterfall
  lat: 23.02011
  lon: 104.93808
  address: "22 km north of Ha Giang"
  sourceId: "osm:n11868866769"
  summary: "A side trip for a swim on the way to Quan Ba; skip the steep access road after heavy rain."
  cover: jungle-waterfall

- id: ha-giang-bong-restaurant
  name: "Bong Restaurant"
  category: food
  kind: Restaurant
  lat: 22.8175
  lon: 104.98783
  address: "115 Minh Khai, Ha Giang"
  sourceId: "osm:n5696333524"
  summary: "Vietnamese dishes and burgers until about 23:00, handy if your van from Hanoi gets in late."

- id: ha-giang-pizza-here
  name: "Pizza Here"
  category: food
  kind: Restaurant
  lat: 22.82595
  lon: 104.98572
  address: "137 Đường Nguyễn Thái Học, Ha Giang"
  sourceId: "osm:n8730374517"
  summary: "Central pizza for the evening you return from four days of rice and spring rolls."

- id: ha-giang-safari-hostel
  name: "Ha Giang Safari Hostel"
  category: stay
  kind: Hostel
  lat: 22.80155
  lon: 104.97958
  address: "75 Cau Me, Ha Giang"
  sourceId: "osm:n10559360909"
  summary: "Beds and a tour desk outside the centre, listed as open round the clock for night-bus arrivals."
  cover: hostel-dorm

- id: ha-giang-bong-hostel
  name: "Bong Hostel"
  category: stay
  kind: Hostel
  lat: 22.82127
  lon: 104.9846
  address: "55 Nguyễn Thái Học, Ha Giang"
  sourceId: "osm:n6801570785"
  summary: "A central bed, so you can reach cash machines and dinner on foot."
  cover: hostel-dorm

- id: ha-giang-hong-hao-hostel-and-motorbikes
  name: "Hong Hao Hostel and Motorbikes"
  category: stay
  kind: Hostel
  lat: 22.82403
  lon: 104.98972
  address: "Ha Giang"
  sourceId: "osm:n12809568102"
  summary: "Hires out bikes as well as beds, which lets you test the brakes the evening before you leave."
  cover: hostel-dorm

- id: ha-giang-rabbit-hostel-loop-tours
  name: "Rabbit Hostel Loop Tours"
  category: tour
  kind: Loop tour
  lat: 22.80966
  lon: 104.97834
  address: "Đường Nguyễn Trãi, Ha Giang"
  sourceId: "osm:w1206410078"
  summary: "A hostel that runs loop tours and rents motorbikes; ask about group size before you commit."
  cover: mountain-pass

- id: ha-giang-vision-travel
  name: "Vision Travel"
  category: tour
  kind: Tour agency
  lat: 22.83878
  lon: 105.01198
  address: "N.69 Đường Lý Thường Kiệt, Lane 487, Ha Giang"
  sourceId: "osm:n5025728122"
  summary: An agency in town, useful for a quote to set against the hostels' group tours.
  cover: mountain-pass

- id: ha-giang-huong-tra-hotel
  name: "Huong Tra Hotel"
  category: stay
  kind: Hotel
  lat: 22.6968
  lon: 104.9695
  address: "Km 17, Vị Xuyên"
  priceHint: "from ₫250,000 (2016)"
  sourceId: "wikivoyage:wv-vn-562e2aed76"
  summary: "Well south of Ha Giang city, so it only suits riders with their own bike. Confirm that it is open first."
