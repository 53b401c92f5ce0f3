- id: du-gia-waterfall
  name: "Du Gia Waterfall"
  localName: "Thác Du Già"
  category: thingsToDo
  kind: Waterfall
  lat: 22.92548
  lon: 105.19765
  address: "Du Gia"
  sourceId: "osm:n5447121623"
  summary: "The loop's favourite swimming hole; check the depth yourself and stay out when the water runs brown."
  cover: jungle-waterfall

- id: du-gia-lung-ho-fort
  name: "Lung Ho Fort"
  localName: "Di tích đồn Pháp"
  category: attraction
  kind: Ruin
  lat: 22.9923
  lon: 105.21771
  address: "7 km north of Du Gia"
  sourceId: "wikivoyage:b96e8ee9c5"
  summary: "The remains of a French post make a natural break on the mountain road in from Mau Due."

- id: du-gia-hmong-restaurant
  name: "H'mong Restaurant"
  category: food
  kind: Restaurant
  lat: 22.93073
  lon: 105.22292
  address: "Du Gia"
  sourceId: "osm:n13521508841"
  summary: "A village option for lunch, or for dinner if your homestay does not cook."

- id: du-gia-wooden-homestay
  name: "Du Gia Wooden Homestay"
  category: stay
  kind: Homestay
  lat: 22.93264
  lon: 105.22237
  address: "TL 176, Du Gia"
  sourceId: "osm:n12083333248"
  summary: "On the through road in the village, which spares you a dirt track at the end of a long day."
  cover: guesthouse

- id: du-gia-stream-lodge
  name: "Du Gia Stream Lodge"
  category: stay
  kind: Hostel
  lat: 22.93177
  lon: 105.22298
  address: "Du Gia"
  sourceId: "osm:n8548840525"
  summary: "Hostel beds with Wi-Fi near the village centre, about 3 km from the waterfall."
  cover: guesthouse
