- id: lao-cai-thuong-temple
  name: "Thuong Temple"
  localName: "Đền Thượng"
  category: attraction
  kind: Temple
  lat: 22.50961
  lon: 103.96816
  address: "Lao Cai"
  sourceId: "osm:n3087560032"
  summary: "A hillside temple under a huge banyan, looking across the river into China."

- id: lao-cai-bac-ha-sunday-market
  name: "Bac Ha Sunday Market"
  localName: "Chợ Bắc Hà"
  category: thingsToDo
  kind: Market
  lat: 22.53519
  lon: 104.2923
  address: "Bắc Hà"
  sourceId: "osm:w234956885"
  summary: "Flower Hmong families trade cloth, buffalo and corn wine on Sunday morning; set off early, as the mountain road takes about two hours."

- id: lao-cai-coc-leu-market
  name: "Coc Leu Market"
  localName: "Chợ Cốc Lếu"
  category: food
  kind: Market
  lat: 22.50088
  lon: 103.9678
  address: "Lao Cai"
  sourceId: "osm:w1452788357"
  summary: "Stock up on fruit and snacks for the night train at the town's main market."

- id: lao-cai-thien-hai-hotel
  name: "Thien Hai Hotel"
  category: stay
  kind: Hotel
  lat: 22.49158
  lon: 103.97841
  address: "306 Phố Khánh Yên, Lao Cai"
  sourceId: "osm:n977780903"
  summary: "Beside the railway station, for when you miss the last ride up to Sa Pa."
  cover: guesthouse
