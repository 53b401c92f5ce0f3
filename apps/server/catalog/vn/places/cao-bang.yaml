- id: cao-bang-ban-gioc-waterfall
  name: "Ban Gioc Waterfall"
  localName: "Thác Bản Giốc"
  category: attraction
  kind: Waterfall
  lat: 22.8539
  lon: 106.72329
  address: "52 km north-east of Cao Bang"
  sourceId: "osm:n4759574761"
  summary: "Broad tiers of water on the Chinese border, at their best around the September and October harvest; carry your passport."
  cover: jungle-waterfall

- id: cao-bang-nguom-ngao-cave
  name: "Nguom Ngao Cave"
  localName: "Động Ngườm Ngao"
  category: thingsToDo
  kind: Cave
  lat: 22.84567
  lon: 106.7057
  address: "50 km north-east of Cao Bang"
  sourceId: "osm:n4527762070"
  summary: "A lit walk through large limestone chambers, only a few kilometres from Ban Gioc."

- id: cao-bang-gods-eye-mountain
  name: "God's Eye Mountain"
  localName: "Núi Mắt Thần"
  category: attraction
  kind: Mountain
  lat: 22.77421
  lon: 106.31766
  address: "14 km north-east of Cao Bang"
  sourceId: "wikivoyage:93d25f05cf"
  summary: "A peak with a round hole right through it, above a grazing valley that floods in the wet months."

- id: cao-bang-pac-bo
  name: "Pac Bo"
  localName: "Hang Pác Bó"
  category: attraction
  kind: Historic site
  lat: 22.978
  lon: 106.054
  address: "41 km north-west of Cao Bang"
  sourceId: "wikivoyage:43999c52c2"
  summary: "The cave where Ho Chi Minh hid on his return in 1941, beside a startlingly blue stream."

- id: cao-bang-banh-cuon-co-lan
  name: "Banh Cuon Co Lan"
  localName: "Bánh cuốn Cô Lan Pháo Đài"
  category: food
  kind: Street food
  lat: 22.65878
  lon: 106.26098
  address: "QL4, Cao Bang"
  sourceId: "osm:n13124377901"
  summary: "Try the Cao Bang way with steamed rice rolls, which come in a bowl of broth instead of with a dip."

- id: cao-bang-ap-chao-co-ngan
  name: "Ap Chao Co Ngan"
  localName: "Áp Chao Cô Ngân"
  category: food
  kind: Street food
  lat: 22.66276
  lon: 106.25726
  address: "138 Phố Cũ, Cao Bang"
  sourceId: "osm:n12662262233"
  summary: "Named for áp chao, the deep-fried duck-filled cakes that the town eats in cold weather."

- id: cao-bang-green-riders-house
  name: "Green Riders House"
  category: stay
  kind: Hostel
  lat: 22.65973
  lon: 106.26408
  address: "Cao Bang"
  sourceId: "osm:n11625829769"
  summary: "A hostel a little outside the centre, for the nights either side of the Ban Gioc ride."
  cover: hostel-dorm

- id: cao-bang-primrose-homestay
  name: "Primrose Homestay"
  category: stay
  kind: Homestay
  lat: 22.6635
  lon: 106.25965
  address: "18 Phố Hồng Việt, Cao Bang"
  sourceId: "osm:n4978783824"
  summary: "Right in the centre; its listed hours start at 06:00, so message ahead if your night bus is earlier."
  cover: guesthouse

- id: cao-bang-eco-travel
  name: "Cao Bang Eco Travel"
  category: tour
  kind: Tour agency
  lat: 22.66032
  lon: 106.26376
  address: "234 Đường 3 Tháng 10, Cao Bang"
  sourceId: "osm:n11436329569"
  summary: "Ask here about a driver if you want to reach the waterfall without riding yourself."
