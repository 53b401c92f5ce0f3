- id: vinh-ho-chi-minh-square
  name: "Ho Chi Minh Square"
  category: thingsToDo
  kind: Square
  lat: 18.67127
  lon: 105.69173
  address: "Vinh"
  priceHint: "Free"
  sourceId: "wikivoyage:682988e75d"
  summary: "The city comes out to stroll under the giant statue once the heat fades."

- id: vinh-ho-chi-minhs-childhood-home
  name: "Ho Chi Minh's Childhood Home"
  category: attraction
  kind: Historic site
  lat: 18.67683
  lon: 105.56895
  address: "11 km west of Vinh"
  sourceId: "wikivoyage:f2616b8e11"
  summary: "Thatched family houses at Kim Lien, visited by Vietnamese pilgrims and very few foreigners."

- id: vinh-artisan-bakery-cafe
  name: "Artisan Bakery & Cafe"
  category: food
  kind: Bakery
  lat: 18.67726
  lon: 105.68661
  address: "136 Nguyễn Văn Cừ, Vinh"
  sourceId: "osm:w1164093644"
  summary: "Coffee, cake and Wi-Fi from 06:00 to 22:00, for the hours between connections."
  cover: coffee

- id: vinh-than-dat-2-hotel
  name: "Than Dat 2 Hotel"
  category: stay
  kind: Hotel
  lat: 18.6944
  lon: 105.66561
  address: "Vinh"
  sourceId: "osm:n13235851601"
  summary: "A stopover hotel with Wi-Fi; its listed hours end at 23:00, so warn it of a late train."
  cover: guesthouse
