- id: huay-xai-luang-prabang-ferry
  fromStopId: huay-xai-slow-boat-pier
  toStopId: luang-prabang-slow-boat-transfer
  mode: ferry
  operator: Mekong slow boat
  durationMin: 1920
  departures: ["08:30"]
  fareMin: 23
  fareMax: 34
  currency: USD
  notes: "Two days, with a night ashore in Pakbeng that you pay for separately. The time is approximate: boats often leave mid-morning. The pier is a tuk-tuk ride outside Luang Prabang."
  source:
    name: GoAsia, relayed by the SEA-Trip project
    url: https://goasia.cc/en/laos/huay-xai-to-luang-prabang
    date: "2026-11-18"

- id: luang-prabang-huay-xai-ferry
  fromStopId: luang-prabang-slow-boat-transfer
  toStopId: huay-xai-slow-boat-pier
  mode: ferry
  operator: Mekong slow boat
  durationMin: 2010
  departures: []
  fareMin: 23
  fareMax: 34
  currency: USD
  notes: Two long days upstream, with a night in Pakbeng at your own cost. Take a tuk-tuk to the out-of-town pier soon after dawn.
  source:
    name: GoAsia, relayed by the SEA-Trip project
    url: https://goasia.cc/en/laos/huay-xai-to-luang-prabang
    date: "2026-11-18"
  isEstimate: true

- id: huay-xai-pakbeng-ferry
  fromStopId: huay-xai-slow-boat-pier
  toStopId: pakbeng-village
  mode: ferry
  operator: Mekong slow boat
  durationMin: 510
  departures: ["08:30"]
  fareMin: 200000
  fareMax: 300000
  currency: LAK
  notes: Day one of the slow boat. The time is approximate, as boats often wait until mid-morning; duration and fare are estimates.
  source:
    name: GoAsia, relayed by the SEA-Trip project
    url: https://goasia.cc/en/laos/huay-xai-to-luang-prabang
    date: "2026-11-18"
  isEstimate: true

- id: pakbeng-huay-xai-ferry
  fromStopId: pakbeng-village
  toStopId: huay-xai-slow-boat-pier
  mode: ferry
  operator: Mekong slow boat
  durationMin: 540
  departures: []
  fareMin: 200000
  fareMax: 300000
  currency: LAK
  notes: Leaves in the morning and may arrive after the border bridge shuts, so plan a night in Huay Xai.
  isEstimate: true

- id: pakbeng-luang-prabang-ferry
  fromStopId: pakbeng-village
  toStopId: luang-prabang-slow-boat-transfer
  mode: ferry
  operator: Mekong slow boat
  durationMin: 480
  departures: []
  fareMin: 200000
  fareMax: 300000
  currency: LAK
  notes: Day two leaves in the morning; ask the crew for the time when you land. It ends at a pier outside town, where tuk-tuks wait.
  isEstimate: true

- id: luang-prabang-pakbeng-ferry
  fromStopId: luang-prabang-slow-boat-transfer
  toStopId: pakbeng-village
  mode: ferry
  operator: Mekong slow boat
  durationMin: 600
  departures: ["08:30"]
  fareMin: 200000
  fareMax: 300000
  currency: LAK
  notes: Upstream from a pier outside town. The time comes from a 2016 trip report and the fare is an estimate, so confirm both the day before.
  source:
    name: angusmccoll.blog
    url: https://angusmccoll.blog/2016/08/03/monday-1-august-2016
    date: "2016-08-03"
  isEstimate: true

- id: vientiane-vang-vieng-train
  fromStopId: vientiane-railway-station
  toStopId: vang-vieng-railway-station
  mode: train
  operator: Laos–China Railway
  durationMin: 60
  departures: []
  fareMin: 150000
  fareMax: 260000
  currency: LAK
  notes: Several a day; sales open 7 days ahead. Vientiane's station is 15 km from the centre, and you need your passport.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: vang-vieng-vientiane-train
  fromStopId: vang-vieng-railway-station
  toStopId: vientiane-railway-station
  mode: train
  operator: Laos–China Railway
  durationMin: 60
  departures: []
  fareMin: 150000
  fareMax: 260000
  currency: LAK
  notes: Several a day; sales open 7 days ahead. Vientiane's station is 15 km from the centre, and you need your passport.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: vang-vieng-luang-prabang-train
  fromStopId: vang-vieng-railway-station
  toStopId: luang-prabang-railway-station
  mode: train
  operator: Laos–China Railway
  durationMin: 60
  departures: []
  fareMin: 130000
  fareMax: 220000
  currency: LAK
  notes: Several a day; sales open 7 days ahead. Shared vans cover the 12 km between Luang Prabang and its station.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: luang-prabang-vang-vieng-train
  fromStopId: luang-prabang-railway-station
  toStopId: vang-vieng-railway-station
  mode: train
  operator: Laos–China Railway
  durationMin: 60
  departures: []
  fareMin: 130000
  fareMax: 220000
  currency: LAK
  notes: Several a day; sales open 7 days ahead. Shared vans cover the 12 km between Luang Prabang and its station.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: vientiane-luang-prabang-train
  fromStopId: vientiane-railway-station
  toStopId: luang-prabang-railway-station
  mode: train
  operator: Laos–China Railway
  durationMin: 120
  departures: []
  fareMin: 330000
  fareMax: 522000
  currency: LAK
  notes: Second- and first-class fares; the ordinary train takes about 2 h 40. Both stations are far out of town and have security checks.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Laos.htm
    date: "2026-11-18"

- id: luang-prabang-vientiane-train
  fromStopId: luang-prabang-railway-station
  toStopId: vientiane-railway-station
  mode: train
  operator: Laos–China Railway
  durationMin: 120
  departures: []
  fareMin: 330000
  fareMax: 522000
  currency: LAK
  notes: Second- and first-class fares; the ordinary train takes about 2 h 40. Both stations are far out of town and have security checks.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Laos.htm
    date: "2026-11-18"
  isEstimate: true

- id: vientiane-luang-prabang-van
  fromStopId: vientiane-northern-bus-station
  toStopId: luang-prabang-bus-station
  mode: van
  operator: Chitpasong
  durationMin: 390
  departures: ["08:00", "11:00", "13:00", "16:00"]
  fareMin: 280000
  fareMax: 280000
  currency: LAK
  notes: The fallback when trains are full. The mountain road can add hours after rain; confirm the pickup point.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Laos.htm
    date: "2026-11-18"

- id: luang-prabang-vientiane-van
  fromStopId: luang-prabang-bus-station
  toStopId: vientiane-northern-bus-station
  mode: van
  operator: Chitpasong
  durationMin: 390
  departures: []
  fareMin: 280000
  fareMax: 280000
  currency: LAK
  notes: The fallback when trains are full. The mountain road can add hours after rain; confirm the pickup point.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Laos.htm
    date: "2026-11-18"
  isEstimate: true

- id: vientiane-vang-vieng-van
  fromStopId: vientiane-central-bus-station
  toStopId: vang-vieng-bus-station
  mode: van
  operator: Several operators
  durationMin: 120
  departures: []
  fareMin: 130000
  fareMax: 230000
  currency: LAK
  notes: Expressway vans collect from central guesthouses, so door to door they rival the train.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: vang-vieng-vientiane-van
  fromStopId: vang-vieng-bus-station
  toStopId: vientiane-central-bus-station
  mode: van
  operator: Several operators
  durationMin: 120
  departures: []
  fareMin: 130000
  fareMax: 230000
  currency: LAK
  notes: Expressway vans collect from central guesthouses, so door to door they rival the train.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: vang-vieng-luang-prabang-van
  fromStopId: vang-vieng-bus-station
  toStopId: luang-prabang-minivan-station
  mode: van
  operator: Several operators
  durationMin: 345
  departures: []
  fareMin: 350000
  fareMax: 450000
  currency: LAK
  notes: A rough, winding mountain road; worth it only when the train is full.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: luang-prabang-vang-vieng-van
  fromStopId: luang-prabang-minivan-station
  toStopId: vang-vieng-bus-station
  mode: van
  operator: Several operators
  durationMin: 345
  departures: []
  fareMin: 350000
  fareMax: 450000
  currency: LAK
  notes: A rough, winding mountain road; worth it only when the train is full.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: luang-prabang-nong-khiaw-van
  fromStopId: luang-prabang-minivan-station
  toStopId: nong-khiaw-bus-station
  mode: van
  operator: Several operators
  durationMin: 240
  departures: []
  fareMin: 8
  fareMax: 12
  currency: USD
  notes: Morning departures; book the day before.
  source:
    name: Bookaway, relayed by the SEA-Trip project
    url: https://bookaway.com/routes/laos/luang-prabang-to-nong-khiaw
    date: "2026-11-18"

- id: nong-khiaw-luang-prabang-van
  fromStopId: nong-khiaw-bus-station
  toStopId: luang-prabang-minivan-station
  mode: van
  operator: Several operators
  durationMin: 240
  departures: []
  fareMin: 8
  fareMax: 12
  currency: USD
  notes: A few vans a day, mostly before early afternoon.
  source:
    name: Bookaway, relayed by the SEA-Trip project
    url: https://bookaway.com/routes/laos/luang-prabang-to-nong-khiaw
    date: "2026-11-18"
  isEstimate: true

- id: nong-khiaw-muang-khua-ferry
  fromStopId: nong-khiaw-pier
  toStopId: muang-khua-town-centre
  mode: ferry
  operator: Nam Ou river boats
  durationMin: 360
  departures: []
  fareMin: 350000
  fareMax: 600000
  currency: LAK
  notes: Runs only with enough passengers, and involves a change of boat at a dam. A small group pays more each.
  isEstimate: true

- id: muang-khua-nong-khiaw-ferry
  fromStopId: muang-khua-town-centre
  toStopId: nong-khiaw-pier
  mode: ferry
  operator: Nam Ou river boats
  durationMin: 300
  departures: []
  fareMin: 350000
  fareMax: 600000
  currency: LAK
  notes: Runs only with enough passengers, and involves a change of boat at a dam. A small group pays more each.
  isEstimate: true

- id: muang-khua-luang-prabang-bus
  fromStopId: muang-khua-bus-station
  toStopId: luang-prabang-bus-station
  mode: bus
  operator: Several operators
  durationMin: 540
  departures: []
  fareMin: 250000
  fareMax: 400000
  currency: LAK
  notes: Take the morning bus to Oudomxay and change. From there the train is much quicker than the road.
  isEstimate: true

- id: luang-prabang-muang-khua-bus
  fromStopId: luang-prabang-bus-station
  toStopId: muang-khua-bus-station
  mode: bus
  operator: Several operators
  durationMin: 540
  departures: []
  fareMin: 250000
  fareMax: 400000
  currency: LAK
  notes: Change at Oudomxay, and start early for the last connection. Confirm which Luang Prabang terminal the bus uses.
  isEstimate: true

- id: muang-khua-luang-namtha-bus
  fromStopId: muang-khua-bus-station
  toStopId: luang-namtha-bus-station
  mode: bus
  operator: Several operators
  durationMin: 450
  departures: []
  fareMin: 180000
  fareMax: 300000
  currency: LAK
  notes: Two local buses with a change at Oudomxay; take the first of the morning.
  isEstimate: true

- id: luang-namtha-muang-khua-bus
  fromStopId: luang-namtha-bus-station
  toStopId: muang-khua-bus-station
  mode: bus
  operator: Several operators
  durationMin: 450
  departures: []
  fareMin: 180000
  fareMax: 300000
  currency: LAK
  notes: Two local buses with a change at Oudomxay; take the first of the morning.
  isEstimate: true

- id: nong-khiaw-luang-namtha-bus
  fromStopId: nong-khiaw-bus-station
  toStopId: luang-namtha-bus-station
  mode: bus
  operator: Several operators
  durationMin: 480
  departures: ["11:00"]
  fareMin: 200000
  fareMax: 230000
  currency: LAK
  notes: Change at Oudomxay, where the last onward bus is at about 15:00.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: luang-namtha-nong-khiaw-bus
  fromStopId: luang-namtha-bus-station
  toStopId: nong-khiaw-bus-station
  mode: bus
  operator: Several operators
  durationMin: 480
  departures: []
  fareMin: 200000
  fareMax: 230000
  currency: LAK
  notes: Leave in the morning and change at Oudomxay.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: huay-xai-luang-namtha-van
  fromStopId: huay-xai-bus-station
  toStopId: luang-namtha-bus-station
  mode: van
  operator: Several operators
  durationMin: 240
  departures: []
  fareMin: 24
  fareMax: 31
  currency: USD
  notes: About four a day on Route 3. Compare the bus station's price before booking online.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: luang-namtha-huay-xai-van
  fromStopId: luang-namtha-bus-station
  toStopId: huay-xai-bus-station
  mode: van
  operator: Several operators
  durationMin: 240
  departures: []
  fareMin: 24
  fareMax: 31
  currency: USD
  notes: About four a day on Route 3. Compare the bus station's price before booking online.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: luang-prabang-luang-namtha-train
  fromStopId: luang-prabang-railway-station
  toStopId: luang-namtha-bus-station
  mode: train
  operator: Laos–China Railway and connecting van
  durationMin: 180
  departures: []
  fareMin: 200000
  fareMax: 450000
  currency: LAK
  notes: Luang Namtha has no station. Book the train to Nateuy, where vans meet it for the last 30 km or so.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: luang-namtha-luang-prabang-train
  fromStopId: luang-namtha-bus-station
  toStopId: luang-prabang-railway-station
  mode: train
  operator: Laos–China Railway and connecting van
  durationMin: 180
  departures: []
  fareMin: 200000
  fareMax: 450000
  currency: LAK
  notes: Take a van to Nateuy station, then the train. Buy the train ticket first and allow time for security.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: luang-prabang-phonsavan-van
  fromStopId: luang-prabang-minivan-station
  toStopId: phonsavan-bus-station
  mode: van
  operator: Several operators
  durationMin: 480
  departures: []
  fareMin: 250000
  fareMax: 400000
  currency: LAK
  notes: A morning departure and a full day of mountain bends.
  isEstimate: true

- id: phonsavan-luang-prabang-van
  fromStopId: phonsavan-bus-station
  toStopId: luang-prabang-minivan-station
  mode: van
  operator: Several operators
  durationMin: 480
  departures: []
  fareMin: 250000
  fareMax: 400000
  currency: LAK
  notes: A morning departure and a full day of mountain bends.
  isEstimate: true

- id: vang-vieng-phonsavan-van
  fromStopId: vang-vieng-bus-station
  toStopId: phonsavan-bus-station
  mode: van
  operator: Several operators
  durationMin: 420
  departures: []
  fareMin: 250000
  fareMax: 400000
  currency: LAK
  notes: A morning van through Phou Khoun; slower in the rains.
  isEstimate: true

- id: phonsavan-vang-vieng-van
  fromStopId: phonsavan-bus-station
  toStopId: vang-vieng-bus-station
  mode: van
  operator: Several operators
  durationMin: 420
  departures: []
  fareMin: 250000
  fareMax: 400000
  currency: LAK
  notes: A morning van through Phou Khoun; slower in the rains.
  isEstimate: true

- id: vientiane-phonsavan-sleeper-bus
  fromStopId: vientiane-northern-bus-station
  toStopId: phonsavan-bus-station
  mode: sleeperBus
  operator: Several operators
  durationMin: 690
  departures: []
  fareMin: 150000
  fareMax: 250000
  currency: LAK
  notes: "Ask which road it takes: the UK advises against all but essential travel to Xaisomboun Province, which the shorter one crosses."
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: phonsavan-vientiane-sleeper-bus
  fromStopId: phonsavan-bus-station
  toStopId: vientiane-northern-bus-station
  mode: sleeperBus
  operator: Several operators
  durationMin: 690
  departures: []
  fareMin: 150000
  fareMax: 250000
  currency: LAK
  notes: "Ask which road it takes: the UK advises against all but essential travel to Xaisomboun Province, which the shorter one crosses."
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: vientiane-thakhek-bus
  fromStopId: vientiane-southern-bus-station
  toStopId: thakhek-bus-station
  mode: bus
  operator: Several operators
  durationMin: 420
  departures: []
  fareMin: 80000
  fareMax: 230000
  currency: LAK
  notes: Several buses and vans a day, mostly before early afternoon. Online fares run higher.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: thakhek-vientiane-bus
  fromStopId: thakhek-bus-station
  toStopId: vientiane-southern-bus-station
  mode: bus
  operator: Several operators
  durationMin: 420
  departures: []
  fareMin: 80000
  fareMax: 230000
  currency: LAK
  notes: Several buses and vans a day, mostly before early afternoon. Online fares run higher.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: thakhek-savannakhet-van
  fromStopId: thakhek-bus-station
  toStopId: savannakhet-bus-station
  mode: van
  operator: Several operators
  durationMin: 165
  departures: []
  fareMin: 80000
  fareMax: 150000
  currency: LAK
  notes: Vans leave when full, most often in the morning.
  isEstimate: true
  bookable: false

- id: savannakhet-thakhek-van
  fromStopId: savannakhet-bus-station
  toStopId: thakhek-bus-station
  mode: van
  operator: Several operators
  durationMin: 165
  departures: []
  fareMin: 80000
  fareMax: 150000
  currency: LAK
  notes: Vans leave when full, most often in the morning.
  isEstimate: true
  bookable: false

- id: vientiane-savannakhet-sleeper-bus
  fromStopId: vientiane-southern-bus-station
  toStopId: savannakhet-bus-station
  mode: sleeperBus
  operator: Several operators
  durationMin: 630
  departures: []
  fareMin: 18
  fareMax: 29
  currency: USD
  notes: Overnight on Route 13; it can arrive before dawn.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: savannakhet-vientiane-sleeper-bus
  fromStopId: savannakhet-bus-station
  toStopId: vientiane-southern-bus-station
  mode: sleeperBus
  operator: Several operators
  durationMin: 630
  departures: []
  fareMin: 18
  fareMax: 29
  currency: USD
  notes: Overnight on Route 13; it can arrive before dawn.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: vientiane-pakse-sleeper-bus
  fromStopId: vientiane-southern-bus-station
  toStopId: pakse-bus-station
  mode: sleeperBus
  operator: Kriangkai and others
  durationMin: 735
  departures: ["20:30"]
  fareMin: 17
  fareMax: 33
  currency: USD
  notes: "Berths are often narrow doubles: solo travellers share with a stranger or buy both halves."
  source:
    name: North Vietnam Travel, relayed by the SEA-Trip project
    url: https://north-vietnam.com/how-to-get-from-vientiane-to-pakse-laos
    date: "2026-11-18"

- id: pakse-vientiane-sleeper-bus
  fromStopId: pakse-bus-station
  toStopId: vientiane-southern-bus-station
  mode: sleeperBus
  operator: Kriangkai and others
  durationMin: 735
  departures: []
  fareMin: 17
  fareMax: 33
  currency: USD
  notes: Leaves in the evening; Pakse has several terminals, so check yours. Berths are often shared doubles.
  source:
    name: North Vietnam Travel, relayed by the SEA-Trip project
    url: https://north-vietnam.com/how-to-get-from-vientiane-to-pakse-laos
    date: "2026-11-18"
  isEstimate: true

- id: pakse-savannakhet-bus
  fromStopId: pakse-bus-station
  toStopId: savannakhet-bus-station
  mode: bus
  operator: Several operators
  durationMin: 345
  departures: []
  fareMin: 120000
  fareMax: 250000
  currency: LAK
  notes: Check that the bus serves Savannakhet town and not only the highway junction, and which Pakse terminal it uses.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: savannakhet-pakse-bus
  fromStopId: savannakhet-bus-station
  toStopId: pakse-bus-station
  mode: bus
  operator: Several operators
  durationMin: 345
  departures: []
  fareMin: 120000
  fareMax: 250000
  currency: LAK
  notes: Check that the bus serves Savannakhet town and not only the highway junction, and which Pakse terminal it uses.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: pakse-thakhek-bus
  fromStopId: pakse-bus-station
  toStopId: thakhek-bus-station
  mode: bus
  operator: Several operators
  durationMin: 450
  departures: []
  fareMin: 150000
  fareMax: 300000
  currency: LAK
  notes: Usually a through bus between Pakse and Vientiane, with many stops. Confirm the terminal at each end.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: thakhek-pakse-bus
  fromStopId: thakhek-bus-station
  toStopId: pakse-bus-station
  mode: bus
  operator: Several operators
  durationMin: 450
  departures: []
  fareMin: 150000
  fareMax: 300000
  currency: LAK
  notes: Usually a through bus between Pakse and Vientiane, with many stops. Confirm the terminal at each end.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: pakse-don-det-van
  fromStopId: pakse-bus-station
  toStopId: don-det-nakasang
  mode: van
  operator: Several operators
  durationMin: 180
  departures: ["08:30"]
  fareMin: 155000
  fareMax: 155000
  currency: LAK
  notes: The time is approximate. Walk from Nakasang's bus station to the river for the short boat to Don Det.
  source:
    name: GoAsia, relayed by the SEA-Trip project
    url: https://goasia.cc/en/laos/pakse-to-don-det
    date: "2026-11-18"

- id: don-det-pakse-van
  fromStopId: don-det-nakasang
  toStopId: pakse-bus-station
  mode: van
  operator: Several operators
  durationMin: 180
  departures: []
  fareMin: 155000
  fareMax: 155000
  currency: LAK
  notes: Take a late-morning boat from Don Det to Nakasang; island guesthouses sell the combined ticket.
  source:
    name: GoAsia, relayed by the SEA-Trip project
    url: https://goasia.cc/en/laos/pakse-to-don-det
    date: "2026-11-18"
  isEstimate: true
