- id: rach-gia-nguyen-trung-truc-shrine
  name: "Nguyen Trung Truc Shrine"
  localName: "Mộ Nguyễn Trung Trực"
  category: attraction
  kind: Shrine
  lat: 10.01151
  lon: 105.07937
  address: "Rach Gia"
  sourceId: "osm:n6413511939"
  summary: "Honours the resistance leader whom the French executed here in 1868, a short walk from the ferries."

- id: rach-gia-kien-giang-museum
  name: "Kien Giang Museum"
  localName: "Bảo tàng tỉnh Kiên Giang"
  category: attraction
  kind: Museum
  lat: 10.00945
  lon: 105.08496
  address: "Rach Gia"
  sourceId: "osm:w684802066"
  summary: "A small collection in an old landowner's house, enough for the wait before a sailing."
  cover: museum

- id: rach-gia-quan-an-binh-dan-kim-qanh
  name: "Quan An Binh Dan Kim Qanh"
  category: food
  kind: Rice shop
  lat: 10.01229
  lon: 105.07751
  address: "84 Lý Thường Kiệt, Rach Gia"
  sourceId: "osm:n13022911910"
  summary: "Bình dân means an everyday canteen, the cheap way to fill up before the island."
  cover: rice-plate

- id: rach-gia-stay-2-hotel
  name: "Stay 2 Hotel"
  category: stay
  kind: Hotel
  lat: 10.00923
  lon: 105.07997
  address: "Nguyễn Thượng Hiền, Rach Gia"
  sourceId: "osm:n13629328601"
  summary: "Near the ferry ticket offices, for when you arrive after the day's last boat."
  cover: guesthouse

- id: rach-gia-vietravel
  name: "Vietravel Rach Gia"
  localName: "Vietravel Rạch Giá"
  category: tour
  kind: Tour agency
  lat: 9.99695
  lon: 105.09175
  address: "Rach Gia"
  sourceId: "osm:n7205407880"
  summary: "A travel office about 2 km south-east of the ferry ticket counters, to ask about island packages."
