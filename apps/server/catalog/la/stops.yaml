- id: vientiane-khamsavath
  name: Khamsavath railway station
  destinationId: vientiane
  lat: 17.95766
  lon: 102.67486
  sourceId: "osm:n11591757054"

- id: vientiane-railway-station
  name: Vientiane station (Laos–China Railway)
  destinationId: vientiane
  lat: 18.04705
  lon: 102.69074
  sourceId: "osm:n6892516159"

- id: vientiane-central-bus-station
  name: Vientiane central bus station (Talat Sao)
  destinationId: vientiane
  lat: 17.96381
  lon: 102.61535
  sourceId: "osm:w202809519"

- id: vientiane-southern-bus-station
  name: Vientiane southern bus station
  destinationId: vientiane
  lat: 18.03156
  lon: 102.65817
  sourceId: "osm:w451822341"

- id: vientiane-northern-bus-station
  name: Vientiane northern bus station
  destinationId: vientiane
  lat: 18.00897
  lon: 102.55227
  sourceId: "osm:w553186683"

- id: vang-vieng-railway-station
  name: Vang Vieng railway station
  destinationId: vang-vieng
  lat: 18.9539
  lon: 102.45639
  sourceId: "osm:n9811136979"

- id: vang-vieng-bus-station
  name: Vang Vieng northern bus terminal
  destinationId: vang-vieng
  lat: 18.94344
  lon: 102.44864
  sourceId: "osm:w538117287"

- id: luang-prabang-bus-station
  name: Luang Prabang southern bus terminal
  destinationId: luang-prabang
  lat: 19.86866
  lon: 102.1316
  sourceId: "osm:w1544640892"

- id: luang-prabang-minivan-station
  name: Luang Prabang minivan station
  destinationId: luang-prabang
  lat: 19.86746
  lon: 102.13295
  sourceId: "osm:n4800060121"

- id: luang-prabang-railway-station
  name: Luang Prabang railway station
  destinationId: luang-prabang
  lat: 19.86772
  lon: 102.21355
  sourceId: "osm:n6584169582"

- id: luang-prabang-slow-boat-transfer
  name: Luang Prabang (tuk-tuk stop for the slow boat)
  destinationId: luang-prabang
  lat: 19.8879
  lon: 102.13211

- id: nong-khiaw-bus-station
  name: Nong Khiaw bus station
  destinationId: nong-khiaw
  lat: 20.57493
  lon: 102.60548
  sourceId: "osm:n1066747510"

- id: nong-khiaw-pier
  name: Nong Khiaw pier
  destinationId: nong-khiaw
  lat: 20.57013
  lon: 102.61431
  sourceId: "osm:n11397982400"

- id: muang-khua-bus-station
  name: Muang Khua bus station
  destinationId: muang-khua
  lat: 21.07194
  lon: 102.49445
  sourceId: "osm:w653845883"

- id: muang-khua-town-centre
  name: Muang Khua town centre
  destinationId: muang-khua
  lat: 21.0807
  lon: 102.50601
  sourceId: "osm:n11765408370"

- id: luang-namtha-bus-station
  name: Luang Namtha bus station
  destinationId: luang-namtha
  lat: 20.92785
  lon: 101.40312
  sourceId: "osm:n702619905"

- id: huay-xai-bus-station
  name: Huay Xai bus station
  destinationId: huay-xai
  lat: 20.24999
  lon: 100.4435
  sourceId: "osm:w271053174"

- id: huay-xai-slow-boat-pier
  name: Huay Xai slow boat pier
  destinationId: huay-xai
  lat: 20.28508
  lon: 100.40664
  sourceId: "osm:n10978020630"

- id: pakbeng-village
  name: Pakbeng village (above the boat landing)
  destinationId: pakbeng
  lat: 19.89296
  lon: 101.1302

- id: phonsavan-bus-station
  name: Xieng Khouang bus station, Phonsavan
  destinationId: phonsavan
  lat: 19.46317
  lon: 103.18176
  sourceId: "osm:w571524498"

- id: thakhek-bus-station
  name: Thakhek bus station
  destinationId: thakhek
  lat: 17.40395
  lon: 104.83494
  sourceId: "osm:w239703794"

- id: savannakhet-bus-station
  name: Savannakhet bus station
  destinationId: savannakhet
  lat: 16.57589
  lon: 104.75241
  sourceId: "osm:w36328555"

- id: pakse-bus-station
  name: Pakse bus station
  destinationId: pakse
  lat: 15.11869
  lon: 105.79675
  sourceId: "osm:n779102222"

- id: don-det-nakasang
  name: Nakasang bus station (for Don Det)
  destinationId: don-det
  lat: 14.00396
  lon: 105.92216
  sourceId: "osm:w712259770"
