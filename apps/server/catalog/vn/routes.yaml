- id: hanoi-sa-pa-sleeper-bus
  fromStopId: hanoi-old-quarter
  toStopId: sa-pa-town-centre
  mode: sleeperBus
  operator: Sao Viet
  durationMin: 375
  departures: ["06:30", "08:30", "09:30", "12:30", "16:30", "19:00", "22:00"]
  fareMin: 400000
  fareMax: 400000
  currency: VND
  notes: Boards at 114 Tran Nhat Duat, on the edge of the Old Quarter. Evening buses reach Sa Pa before dawn, so keep a warm layer with you.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"

- id: sa-pa-hanoi-sleeper-bus
  fromStopId: sa-pa-town-centre
  toStopId: hanoi-old-quarter
  mode: sleeperBus
  operator: Sao Viet
  durationMin: 375
  departures: []
  fareMin: 400000
  fareMax: 400000
  currency: VND
  notes: Leaves from the operator's Sa Pa office. Ask for the Tran Nhat Duat stop if you are staying in the Old Quarter. Duration and fare are estimated from the opposite direction.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"
  isEstimate: true

- id: hanoi-sa-pa-sleeper-bus-king-express
  fromStopId: hanoi-old-quarter
  toStopId: sa-pa-town-centre
  mode: sleeperBus
  operator: King Express Bus
  durationMin: 365
  departures: ["07:00", "22:00"]
  fareMin: 230000
  fareMax: 340000
  currency: VND
  notes: Boards at 210 Tran Quang Khai and ends at 458 Dien Bien Phu in Sa Pa.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"

- id: hanoi-sa-pa-van
  fromStopId: hanoi-old-quarter
  toStopId: sa-pa-town-centre
  mode: van
  operator: Cuong Phat Limousine
  durationMin: 330
  departures: ["06:30", "07:00", "14:00", "14:30"]
  fareMin: 380000
  fareMax: 380000
  currency: VND
  notes: An 11-seat daytime van. Confirm the pickup address when you book; the last hour is all bends.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"

- id: sa-pa-hanoi-van
  fromStopId: sa-pa-town-centre
  toStopId: hanoi-old-quarter
  mode: van
  operator: Cuong Phat Limousine
  durationMin: 330
  departures: []
  fareMin: 380000
  fareMax: 380000
  currency: VND
  notes: Take a front seat for the winding descent to Lao Cai. Duration and fare are estimated from the opposite direction.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"
  isEstimate: true

- id: hanoi-lao-cai-train
  fromStopId: hanoi-railway-station
  toStopId: lao-cai-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 470
  departures: ["22:00"]
  fareMin: 230000
  fareMax: 460000
  currency: VND
  notes: "Sa Pa has no station: vans meet the train at Lao Cai. Fares run from a top bunk in a six-berth cabin to a lower bunk in a four-berth. Train SP3."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"

- id: lao-cai-hanoi-train
  fromStopId: lao-cai-railway-station
  toStopId: hanoi-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 470
  departures: ["21:50"]
  fareMin: 170000
  fareMax: 355000
  currency: VND
  notes: Leave Sa Pa at least two hours before the train. Fares run from a top bunk in a six-berth cabin to a lower bunk in a four-berth. Train SP4.
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"

- id: lao-cai-sa-pa-van
  fromStopId: lao-cai-railway-station
  toStopId: sa-pa-town-centre
  mode: van
  operator: Shared station vans
  durationMin: 60
  departures: []
  fareMin: 55000
  fareMax: 100000
  currency: VND
  bookable: false
  notes: Vans wait outside the station for the night trains and leave when full. Agree the fare before your bag goes in. Duration and fare are estimates.
  isEstimate: true

- id: sa-pa-lao-cai-van
  fromStopId: sa-pa-town-centre
  toStopId: lao-cai-railway-station
  mode: van
  operator: Shared station vans
  durationMin: 60
  departures: []
  fareMin: 55000
  fareMax: 100000
  currency: VND
  bookable: false
  notes: Ask your guesthouse to book a pickup, and allow extra time in fog. Duration and fare are estimates.
  isEstimate: true

- id: hanoi-ha-giang-sleeper-bus
  fromStopId: hanoi-gia-lam-bus-station
  toStopId: ha-giang-bus-station
  mode: sleeperBus
  operator: Bang Phan
  durationMin: 360
  departures: ["09:30", "11:31", "12:30", "21:00", "23:00"]
  fareMin: 300000
  fareMax: 350000
  currency: VND
  notes: "Gia Lam is across the Red River from the Old Quarter. Night buses arrive in the small hours: sleep before you start riding. Listed journey times range from 5 h 30 min to 7 h 45 min."
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"

- id: ha-giang-hanoi-sleeper-bus
  fromStopId: ha-giang-bus-station
  toStopId: hanoi-gia-lam-bus-station
  mode: sleeperBus
  operator: Bang Phan
  durationMin: 360
  departures: []
  fareMin: 300000
  fareMax: 350000
  currency: VND
  notes: Ends at Gia Lam, a short taxi ride across the river from the Old Quarter. Duration and fare are estimated from the opposite direction.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"
  isEstimate: true

- id: hanoi-ha-giang-sleeper-bus-ngoc-son
  fromStopId: hanoi-my-dinh-bus-station
  toStopId: ha-giang-bus-station
  mode: sleeperBus
  operator: Ngoc Son
  durationMin: 330
  departures: ["07:00", "11:15", "12:30", "18:15", "20:45"]
  fareMin: 350000
  fareMax: 350000
  currency: VND
  notes: A cabin bus from My Dinh, about 8 km west of the Old Quarter. It ends at the operator's Ha Giang office.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"

- id: hanoi-ha-giang-van
  fromStopId: hanoi-old-quarter
  toStopId: ha-giang-bus-station
  mode: van
  operator: Several operators
  durationMin: 390
  departures: []
  fareMin: 280000
  fareMax: 450000
  currency: VND
  notes: Mostly daytime vans, which leave you a proper night's sleep before the loop.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: ha-giang-hanoi-van
  fromStopId: ha-giang-bus-station
  toStopId: hanoi-old-quarter
  mode: van
  operator: Several operators
  durationMin: 390
  departures: []
  fareMin: 280000
  fareMax: 450000
  currency: VND
  notes: Loop hostels can book a seat and arrange the pickup. Duration and fare are estimated from the opposite direction.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: sa-pa-ha-giang-bus
  fromStopId: sa-pa-town-centre
  toStopId: ha-giang-bus-station
  mode: bus
  operator: Several operators
  durationMin: 390
  departures: []
  fareMin: 250000
  fareMax: 400000
  currency: VND
  notes: Links the two mountain regions without a return to Hanoi. Book a day ahead. Duration and fare are estimates.
  isEstimate: true

- id: ha-giang-sa-pa-bus
  fromStopId: ha-giang-bus-station
  toStopId: sa-pa-town-centre
  mode: bus
  operator: Several operators
  durationMin: 390
  departures: []
  fareMin: 250000
  fareMax: 400000
  currency: VND
  notes: A winding cross-country road by way of Lao Cai. Book a day ahead. Duration and fare are estimates.
  isEstimate: true

- id: ha-giang-yen-minh-bus
  fromStopId: ha-giang-bus-station
  toStopId: yen-minh-town-centre
  mode: bus
  operator: Local minibuses
  durationMin: 210
  departures: []
  fareMin: 100000
  fareMax: 150000
  currency: VND
  bookable: false
  notes: The Dong Van minibus drops passengers in Yen Minh after the Quan Ba pass. Pay on board. Duration and fare are estimates.
  isEstimate: true

- id: yen-minh-ha-giang-bus
  fromStopId: yen-minh-town-centre
  toStopId: ha-giang-bus-station
  mode: bus
  operator: Local minibuses
  durationMin: 210
  departures: []
  fareMin: 100000
  fareMax: 150000
  currency: VND
  bookable: false
  notes: Flag down a minibus from Dong Van or Meo Vac on the main street. Duration and fare are estimates.
  isEstimate: true

- id: yen-minh-dong-van-bus
  fromStopId: yen-minh-town-centre
  toStopId: dong-van-bus-station
  mode: bus
  operator: Local minibuses
  durationMin: 105
  departures: []
  fareMin: 50000
  fareMax: 80000
  currency: VND
  bookable: false
  notes: Ask your guesthouse to ring the driver, since the bus comes through from Ha Giang and may be full. Duration and fare are estimates.
  isEstimate: true

- id: dong-van-yen-minh-bus
  fromStopId: dong-van-bus-station
  toStopId: yen-minh-town-centre
  mode: bus
  operator: Local minibuses
  durationMin: 105
  departures: []
  fareMin: 50000
  fareMax: 80000
  currency: VND
  bookable: false
  notes: Any Ha Giang minibus passes through Yen Minh. Duration and fare are estimates.
  isEstimate: true

- id: ha-giang-dong-van-bus
  fromStopId: ha-giang-bus-station
  toStopId: dong-van-bus-station
  mode: bus
  operator: Local minibuses
  durationMin: 315
  departures: []
  fareMin: 150000
  fareMax: 220000
  currency: VND
  bookable: false
  notes: The way to see the karst plateau without a motorbike. Go in the morning for the views. Duration and fare are estimates.
  isEstimate: true

- id: dong-van-ha-giang-bus
  fromStopId: dong-van-bus-station
  toStopId: ha-giang-bus-station
  mode: bus
  operator: Local minibuses
  durationMin: 315
  departures: []
  fareMin: 150000
  fareMax: 220000
  currency: VND
  bookable: false
  notes: Check the last departure the day before; services thin out after midday. Duration and fare are estimates.
  isEstimate: true

- id: ha-giang-meo-vac-bus
  fromStopId: ha-giang-bus-station
  toStopId: meo-vac-bus-station
  mode: bus
  operator: Local minibuses
  durationMin: 330
  departures: []
  fareMin: 150000
  fareMax: 220000
  currency: VND
  bookable: false
  notes: Buses take the low road and miss the Ma Pi Leng pass; hire a motorbike taxi from Meo Vac to see it. Duration and fare are estimates.
  isEstimate: true

- id: meo-vac-ha-giang-bus
  fromStopId: meo-vac-bus-station
  toStopId: ha-giang-bus-station
  mode: bus
  operator: Local minibuses
  durationMin: 330
  departures: []
  fareMin: 150000
  fareMax: 220000
  currency: VND
  bookable: false
  notes: Takes the low road through Yen Minh. Ask about times the evening before. Duration and fare are estimates.
  isEstimate: true

- id: ha-giang-du-gia-bus
  fromStopId: ha-giang-bus-station
  toStopId: du-gia-village
  mode: bus
  operator: Local minibuses
  durationMin: 240
  departures: []
  fareMin: 100000
  fareMax: 180000
  currency: VND
  bookable: false
  notes: An infrequent service on rough roads. Have your homestay confirm that it is running. Duration and fare are estimates.
  isEstimate: true

- id: du-gia-ha-giang-bus
  fromStopId: du-gia-village
  toStopId: ha-giang-bus-station
  mode: bus
  operator: Local minibuses
  durationMin: 240
  departures: []
  fareMin: 100000
  fareMax: 180000
  currency: VND
  bookable: false
  notes: "Infrequent: ask your homestay to reserve a seat the day before. Duration and fare are estimates."
  isEstimate: true

- id: cao-bang-ha-giang-bus
  fromStopId: cao-bang-bus-station
  toStopId: ha-giang-bus-station
  mode: bus
  operator: Local minibuses
  durationMin: 720
  departures: []
  fareMin: 300000
  fareMax: 450000
  currency: VND
  bookable: false
  notes: "Not a through service: expect to change minibus at Bao Lac and Bao Lam, and start at dawn. The fare is an estimate."
  source:
    name: A Million Travels
    url: https://amilliontravels.com/cao-bang-ha-giang-minivan/
  isEstimate: true

- id: ha-giang-cao-bang-bus
  fromStopId: ha-giang-bus-station
  toStopId: cao-bang-bus-station
  mode: bus
  operator: Local minibuses
  durationMin: 720
  departures: []
  fareMin: 300000
  fareMax: 450000
  currency: VND
  bookable: false
  notes: Start at dawn and expect to change minibus at Bao Lam and Bao Lac. Duration and fare are estimates.
  source:
    name: A Million Travels
    url: https://amilliontravels.com/cao-bang-ha-giang-minivan/
  isEstimate: true

- id: hanoi-cao-bang-sleeper-bus
  fromStopId: hanoi-my-dinh-bus-station
  toStopId: cao-bang-bus-station
  mode: sleeperBus
  operator: Several operators
  durationMin: 420
  departures: []
  fareMin: 250000
  fareMax: 450000
  currency: VND
  notes: Cao Bang's bus station is about 6 km west of the centre; ask whether a transfer is included. Duration and fare are estimates.
  isEstimate: true

- id: cao-bang-hanoi-sleeper-bus
  fromStopId: cao-bang-bus-station
  toStopId: hanoi-my-dinh-bus-station
  mode: sleeperBus
  operator: Several operators
  durationMin: 420
  departures: []
  fareMin: 250000
  fareMax: 450000
  currency: VND
  notes: Allow time to reach the bus station, about 6 km west of town. Duration and fare are estimates.
  isEstimate: true

- id: hanoi-mai-chau-van
  fromStopId: hanoi-old-quarter
  toStopId: mai-chau-bus-station
  mode: van
  operator: Several operators
  durationMin: 225
  departures: []
  fareMin: 250000
  fareMax: 350000
  currency: VND
  notes: Only a few vans run each day. Give the driver your homestay's village.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-09"
  isEstimate: true

- id: mai-chau-hanoi-van
  fromStopId: mai-chau-bus-station
  toStopId: hanoi-old-quarter
  mode: van
  operator: Several operators
  durationMin: 225
  departures: []
  fareMin: 250000
  fareMax: 350000
  currency: VND
  notes: Ask your homestay to arrange the pickup. Duration and fare are estimated from the opposite direction.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-09"
  isEstimate: true

- id: hanoi-mai-chau-bus
  fromStopId: hanoi-my-dinh-bus-station
  toStopId: mai-chau-bus-station
  mode: bus
  operator: Several operators
  durationMin: 240
  departures: []
  fareMin: 80000
  fareMax: 100000
  currency: VND
  notes: Some buses leave from Yen Nghia instead. Check that yours enters the valley and does not drop you at the highway junction.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-09"
  isEstimate: true

- id: mai-chau-hanoi-bus
  fromStopId: mai-chau-bus-station
  toStopId: hanoi-my-dinh-bus-station
  mode: bus
  operator: Several operators
  durationMin: 240
  departures: []
  fareMin: 80000
  fareMax: 100000
  currency: VND
  notes: Check whether the bus ends at My Dinh or at Yen Nghia, which is further out. Duration and fare are estimated from the opposite direction.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-09"
  isEstimate: true

- id: mai-chau-ninh-binh-van
  fromStopId: mai-chau-bus-station
  toStopId: ninh-binh-tam-coc
  mode: van
  operator: Several operators
  durationMin: 225
  departures: []
  fareMin: 250000
  fareMax: 350000
  currency: VND
  notes: A tourist shuttle that saves going back through Hanoi. Book a day ahead. Duration and fare are estimates.
  isEstimate: true

- id: ninh-binh-mai-chau-van
  fromStopId: ninh-binh-tam-coc
  toStopId: mai-chau-bus-station
  mode: van
  operator: Several operators
  durationMin: 225
  departures: []
  fareMin: 250000
  fareMax: 350000
  currency: VND
  notes: Few shuttles run, so book a day ahead. Duration and fare are estimates.
  isEstimate: true

- id: hanoi-dien-bien-phu-sleeper-bus
  fromStopId: hanoi-my-dinh-bus-station
  toStopId: dien-bien-phu-bus-station
  mode: sleeperBus
  operator: Several operators
  durationMin: 720
  departures: []
  fareMin: 350000
  fareMax: 550000
  currency: VND
  notes: A long mountain ride over the Pha Din pass. Landslides cause delays in the rainy season. Duration and fare are estimates.
  isEstimate: true

- id: dien-bien-phu-hanoi-sleeper-bus
  fromStopId: dien-bien-phu-bus-station
  toStopId: hanoi-my-dinh-bus-station
  mode: sleeperBus
  operator: Several operators
  durationMin: 720
  departures: []
  fareMin: 350000
  fareMax: 550000
  currency: VND
  notes: A lower berth sways less on the mountain bends. Duration and fare are estimates.
  isEstimate: true

- id: sa-pa-dien-bien-phu-van
  fromStopId: sa-pa-town-centre
  toStopId: dien-bien-phu-bus-station
  mode: van
  operator: Several operators
  durationMin: 480
  departures: []
  fareMin: 250000
  fareMax: 400000
  currency: VND
  notes: A full day in a crowded minibus, and the usual approach to northern Laos. The report is old and the fare is an estimate.
  source:
    name: Travel to Asia and Back
    url: https://www.traveltoasiaandback.com/blog/sa-pa-to-dien-bien-phu
    date: "2016-07-13"
  isEstimate: true

- id: dien-bien-phu-sa-pa-van
  fromStopId: dien-bien-phu-bus-station
  toStopId: sa-pa-town-centre
  mode: van
  operator: Several operators
  durationMin: 480
  departures: []
  fareMin: 250000
  fareMax: 400000
  currency: VND
  notes: A full day of mountain road through Lai Chau. Duration and fare are estimates.
  source:
    name: Travel to Asia and Back
    url: https://www.traveltoasiaandback.com/blog/sa-pa-to-dien-bien-phu
    date: "2016-07-13"
  isEstimate: true

- id: hanoi-ha-long-van
  fromStopId: hanoi-old-quarter
  toStopId: ha-long-bai-chay-bus-station
  mode: van
  operator: Several operators
  durationMin: 180
  departures: []
  fareMin: 250000
  fareMax: 700000
  currency: VND
  notes: Most vans go in the morning to meet the cruises. Name your pier or hotel when booking, since they are far apart.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: ha-long-hanoi-van
  fromStopId: ha-long-bai-chay-bus-station
  toStopId: hanoi-old-quarter
  mode: van
  operator: Several operators
  durationMin: 180
  departures: []
  fareMin: 250000
  fareMax: 700000
  currency: VND
  notes: Vans collect from the piers and hotels when the cruises return. Duration and fare are estimated from the opposite direction.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: hanoi-ha-long-bus
  fromStopId: hanoi-my-dinh-bus-station
  toStopId: ha-long-bai-chay-bus-station
  mode: bus
  operator: Several operators
  durationMin: 225
  departures: []
  fareMin: 150000
  fareMax: 600000
  currency: VND
  notes: About hourly from 05:00 to 19:00. Bai Chay bus station is a taxi ride from the waterfront.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: ha-long-hanoi-bus
  fromStopId: ha-long-bai-chay-bus-station
  toStopId: hanoi-my-dinh-bus-station
  mode: bus
  operator: Several operators
  durationMin: 225
  departures: []
  fareMin: 150000
  fareMax: 600000
  currency: VND
  notes: Ask for a bus that takes the expressway. Duration and fare are estimated from the opposite direction.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: hanoi-cat-ba-bus
  fromStopId: hanoi-old-quarter
  toStopId: cat-ba-town-bus-stop
  mode: bus
  operator: Daiichi Travel
  durationMin: 190
  departures: ["06:01", "08:00", "08:30", "11:00", "12:30", "14:30", "15:30"]
  fareMin: 250000
  fareMax: 320000
  currency: VND
  notes: Boards at 172 Tran Quang Khai. One ticket takes you through to Cat Ba town, with a short boat crossing on the way.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"

- id: cat-ba-hanoi-bus
  fromStopId: cat-ba-town-bus-stop
  toStopId: hanoi-old-quarter
  mode: bus
  operator: Daiichi Travel
  durationMin: 190
  departures: []
  fareMin: 250000
  fareMax: 320000
  currency: VND
  notes: One ticket covers the island road, the boat and the coach to the Old Quarter. Duration and fare are estimated from the opposite direction.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"
  isEstimate: true

- id: hanoi-hai-phong-bus
  fromStopId: hanoi-gia-lam-bus-station
  toStopId: hai-phong-vinh-niem-bus-station
  mode: bus
  operator: Hai Au
  durationMin: 70
  departures: ["08:00", "09:30", "10:00", "13:30", "14:00", "15:00", "15:30", "17:00", "18:00"]
  fareMin: 130000
  fareMax: 150000
  currency: VND
  notes: A seated coach between bus stations. Vinh Niem is about 4 km south of central Hai Phong.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"

- id: hai-phong-hanoi-bus
  fromStopId: hai-phong-vinh-niem-bus-station
  toStopId: hanoi-gia-lam-bus-station
  mode: bus
  operator: Hai Au
  durationMin: 70
  departures: []
  fareMin: 130000
  fareMax: 150000
  currency: VND
  notes: Ends at Gia Lam, across the river from the Old Quarter. Duration and fare are estimated from the opposite direction.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"
  isEstimate: true

- id: hanoi-hai-phong-train
  fromStopId: hanoi-railway-station
  toStopId: hai-phong-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 150
  departures: []
  fareMin: 100000
  fareMax: 150000
  currency: VND
  notes: "About four trains a day. Check your ticket: some start from Long Bien station. The fare is an estimate."
  source:
    name: Trains overland planner
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: hai-phong-hanoi-train
  fromStopId: hai-phong-railway-station
  toStopId: hanoi-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 150
  departures: []
  fareMin: 100000
  fareMax: 150000
  currency: VND
  notes: About four trains a day; some end at Long Bien station, beside the Old Quarter. Duration and fare are estimates.
  source:
    name: Trains overland planner
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: hai-phong-cat-ba-ferry
  fromStopId: hai-phong-ben-binh-pier
  toStopId: cat-ba-town-harbour
  mode: ferry
  operator: Several operators
  durationMin: 60
  departures: []
  fareMin: 200000
  fareMax: 300000
  currency: VND
  notes: Some tickets combine a bus with a short boat crossing in place of the direct fast boat. The fare is an estimate.
  source:
    name: Trains overland planner
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: cat-ba-hai-phong-ferry
  fromStopId: cat-ba-town-harbour
  toStopId: hai-phong-ben-binh-pier
  mode: ferry
  operator: Several operators
  durationMin: 60
  departures: []
  fareMin: 200000
  fareMax: 300000
  currency: VND
  notes: Ask whether your ticket is for the direct boat or a bus and boat combination. Duration and fare are estimates.
  source:
    name: Trains overland planner
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: ha-long-cat-ba-ferry
  fromStopId: ha-long-tuan-chau-pier
  toStopId: cat-ba-gia-luan-pier
  mode: ferry
  operator: Tuan Chau car ferry
  durationMin: 60
  departures: []
  fareMin: 60000
  fareMax: 100000
  currency: VND
  bookable: false
  notes: A cheap ride through the karsts, with few sailings in winter. Gia Luan is at the far north of the island, so arrange a ride to Cat Ba town. Duration and fare are estimates.
  isEstimate: true

- id: cat-ba-ha-long-ferry
  fromStopId: cat-ba-gia-luan-pier
  toStopId: ha-long-tuan-chau-pier
  mode: ferry
  operator: Tuan Chau car ferry
  durationMin: 60
  departures: []
  fareMin: 60000
  fareMax: 100000
  currency: VND
  bookable: false
  notes: Allow about 45 minutes by road from Cat Ba town to the pier, and check the last sailing. Duration and fare are estimates.
  isEstimate: true

- id: cat-ba-ninh-binh-bus
  fromStopId: cat-ba-town-bus-stop
  toStopId: ninh-binh-tam-coc
  mode: bus
  operator: Several operators
  durationMin: 270
  departures: []
  fareMin: 250000
  fareMax: 350000
  currency: VND
  notes: A through ticket with the boat crossing that bypasses Hanoi. Duration and fare are estimates.
  isEstimate: true

- id: ninh-binh-cat-ba-bus
  fromStopId: ninh-binh-tam-coc
  toStopId: cat-ba-town-bus-stop
  mode: bus
  operator: Several operators
  durationMin: 270
  departures: []
  fareMin: 250000
  fareMax: 350000
  currency: VND
  notes: A through ticket to Cat Ba town that includes the boat crossing. Duration and fare are estimates.
  isEstimate: true

- id: ha-long-ninh-binh-van
  fromStopId: ha-long-bai-chay-bus-station
  toStopId: ninh-binh-tam-coc
  mode: van
  operator: Several operators
  durationMin: 225
  departures: []
  fareMin: 250000
  fareMax: 400000
  currency: VND
  notes: Shuttles are timed for cruises that return around midday. Duration and fare are estimates.
  isEstimate: true

- id: ninh-binh-ha-long-van
  fromStopId: ninh-binh-tam-coc
  toStopId: ha-long-bai-chay-bus-station
  mode: van
  operator: Several operators
  durationMin: 225
  departures: []
  fareMin: 250000
  fareMax: 400000
  currency: VND
  notes: Take an early shuttle if you are joining a cruise the same day. Duration and fare are estimates.
  isEstimate: true

- id: sa-pa-ninh-binh-sleeper-bus
  fromStopId: sa-pa-town-centre
  toStopId: ninh-binh-tam-coc
  mode: sleeperBus
  operator: Several operators
  durationMin: 510
  departures: []
  fareMin: 400000
  fareMax: 600000
  currency: VND
  notes: Ask whether you stay on the same bus through Hanoi. Duration and fare are estimates.
  isEstimate: true

- id: ninh-binh-sa-pa-sleeper-bus
  fromStopId: ninh-binh-tam-coc
  toStopId: sa-pa-town-centre
  mode: sleeperBus
  operator: Several operators
  durationMin: 510
  departures: []
  fareMin: 400000
  fareMax: 600000
  currency: VND
  notes: Usually a night ride; ask whether it involves a change in Hanoi. Duration and fare are estimates.
  isEstimate: true

- id: ha-giang-ninh-binh-sleeper-bus
  fromStopId: ha-giang-bus-station
  toStopId: ninh-binh-tam-coc
  mode: sleeperBus
  operator: Several operators
  durationMin: 480
  departures: []
  fareMin: 350000
  fareMax: 550000
  currency: VND
  notes: Usually an evening bus, which suits the last day of the loop. Duration and fare are estimates.
  isEstimate: true

- id: ninh-binh-ha-giang-sleeper-bus
  fromStopId: ninh-binh-tam-coc
  toStopId: ha-giang-bus-station
  mode: sleeperBus
  operator: Several operators
  durationMin: 480
  departures: []
  fareMin: 350000
  fareMax: 550000
  currency: VND
  notes: Usually a night ride that arrives before dawn. Duration and fare are estimates.
  isEstimate: true

- id: hanoi-ninh-binh-van
  fromStopId: hanoi-old-quarter
  toStopId: ninh-binh-town-centre
  mode: van
  operator: Binh Minh Limousine
  durationMin: 90
  departures: ["07:00", "08:00", "09:00", "13:00", "14:00", "15:00", "16:00"]
  fareMin: 140000
  fareMax: 140000
  currency: VND
  notes: Runs between the operator's offices; confirm the Hanoi pickup address. Tam Coc is about 6 km from the drop-off.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"

- id: ninh-binh-hanoi-van
  fromStopId: ninh-binh-town-centre
  toStopId: hanoi-old-quarter
  mode: van
  operator: Binh Minh Limousine
  durationMin: 90
  departures: []
  fareMin: 140000
  fareMax: 140000
  currency: VND
  notes: Leaves from the operator's office in Ninh Binh town. Duration and fare are estimated from the opposite direction.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"
  isEstimate: true

- id: hanoi-ninh-binh-van-tam-coc
  fromStopId: hanoi-old-quarter
  toStopId: ninh-binh-tam-coc
  mode: van
  operator: Ninh Binh Discovery Bus
  durationMin: 90
  departures: ["07:30", "08:30", "09:30", "10:30", "11:30", "12:30", "13:30", "14:30", "15:30", "16:30", "17:30"]
  fareMin: 250000
  fareMax: 250000
  currency: VND
  notes: Boards at the Central Circus, about 2 km south of the Old Quarter, and goes straight to Tam Coc village.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"

- id: ninh-binh-hanoi-van-tam-coc
  fromStopId: ninh-binh-tam-coc
  toStopId: hanoi-old-quarter
  mode: van
  operator: Ninh Binh Discovery Bus
  durationMin: 90
  departures: []
  fareMin: 250000
  fareMax: 250000
  currency: VND
  notes: Leaves from Tam Coc village, which saves a taxi into Ninh Binh town. Duration and fare are estimated from the opposite direction.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"
  isEstimate: true

- id: hanoi-ninh-binh-train
  fromStopId: hanoi-railway-station
  toStopId: ninh-binh-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 135
  departures: ["06:00", "08:00", "19:20", "19:45", "21:45"]
  fareMin: 100000
  fareMax: 250000
  currency: VND
  notes: "Tam Coc and Trang An are each a short taxi ride from Ninh Binh station. Trains in order of departure: SE7, SE5, SE3, SE19, SE1. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: ninh-binh-hanoi-train
  fromStopId: ninh-binh-railway-station
  toStopId: hanoi-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 172
  departures: ["02:14", "03:24", "08:18", "13:59", "16:55"]
  fareMin: 100000
  fareMax: 250000
  currency: VND
  notes: "These trains come from the far south and can run late. Trains in order of departure: SE4, SE2, SE20, SE8, SE6. The quickest arrives 34 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: hanoi-vinh-train
  fromStopId: hanoi-railway-station
  toStopId: vinh-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 352
  departures: ["06:00", "08:00", "19:20", "19:45", "21:45"]
  fareMin: 250000
  fareMax: 600000
  currency: VND
  notes: "Vinh is the change point for buses to Phonsavan in Laos. Trains in order of departure: SE7, SE5, SE3, SE19, SE1. The quickest arrives 19 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: vinh-hanoi-train
  fromStopId: vinh-railway-station
  toStopId: hanoi-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 399
  departures: ["04:35", "10:12", "12:35", "22:27", "23:08"]
  fareMin: 250000
  fareMax: 600000
  currency: VND
  notes: "Trains in order of departure: SE20, SE8, SE6, SE4, SE2. The quickest arrives 31 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: hanoi-vinh-sleeper-bus
  fromStopId: hanoi-nuoc-ngam-bus-station
  toStopId: vinh-bus-station
  mode: sleeperBus
  operator: Nam Quynh Anh
  durationMin: 365
  departures: ["00:30", "00:50", "09:20", "12:05", "13:20", "14:20", "15:20", "16:50", "19:15", "21:30", "22:30", "23:30", "23:50"]
  fareMin: 280000
  fareMax: 350000
  currency: VND
  notes: A cabin bus to the northern bus station, about 6 km from central Vinh. Listed journey times range from 5 h 55 min to 6 h 30 min.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"

- id: vinh-hanoi-sleeper-bus
  fromStopId: vinh-bus-station
  toStopId: hanoi-nuoc-ngam-bus-station
  mode: sleeperBus
  operator: Nam Quynh Anh
  durationMin: 365
  departures: []
  fareMin: 280000
  fareMax: 350000
  currency: VND
  notes: Ends at Nuoc Ngam, about 8 km south of the Old Quarter. Duration and fare are estimated from the opposite direction.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"
  isEstimate: true

- id: hanoi-dong-hoi-train
  fromStopId: hanoi-railway-station
  toStopId: dong-hoi-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 576
  departures: ["19:20", "19:45", "21:45"]
  fareMin: 450000
  fareMax: 1050000
  currency: VND
  notes: "Dong Hoi is the station for Phong Nha, about 45 km inland. Trains in order of departure: SE3, SE19, SE1. The quickest arrives 11 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: hanoi-dong-hoi-train-se7-se5
  fromStopId: hanoi-railway-station
  toStopId: dong-hoi-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 615
  departures: ["06:00", "08:00"]
  fareMin: 450000
  fareMax: 1050000
  currency: VND
  notes: "Dong Hoi is the station for Phong Nha, about 45 km inland. Trains in order of departure: SE7, SE5. The quickest arrives 16 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: dong-hoi-hanoi-train
  fromStopId: dong-hoi-railway-station
  toStopId: hanoi-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 649
  departures: ["05:34", "08:25", "18:18", "19:08"]
  fareMin: 450000
  fareMax: 1050000
  currency: VND
  notes: "Allow 90 minutes to reach the station from Phong Nha by bus. Trains in order of departure: SE8, SE6, SE4, SE2. The quickest arrives 31 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: dong-hoi-hanoi-train-se20
  fromStopId: dong-hoi-railway-station
  toStopId: hanoi-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 676
  departures: ["23:54"]
  fareMin: 450000
  fareMax: 1050000
  currency: VND
  notes: Allow 90 minutes to reach the station from Phong Nha by bus. Train SE20. Times are from the timetable; the fare is an estimate.
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: hanoi-hue-train
  fromStopId: hanoi-railway-station
  toStopId: hue-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 780
  departures: ["19:20", "19:45", "21:45"]
  fareMin: 569000
  fareMax: 1218000
  currency: VND
  notes: "Fares run from a soft seat to a lower bunk in a four-berth cabin. Trains in order of departure: SE3, SE19, SE1. The quickest arrives 30 minutes sooner than shown."
  source:
    name: Vietnam Railways timetable (third-party copy), fares relayed from The Man in Seat 61
    url: https://dsvn.vn/
    date: "2026-10-26"

- id: hanoi-hue-train-se7-se5
  fromStopId: hanoi-railway-station
  toStopId: hue-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 818
  departures: ["06:00", "08:00"]
  fareMin: 569000
  fareMax: 1218000
  currency: VND
  notes: "Fares run from a soft seat to a lower bunk in a four-berth cabin. Trains in order of departure: SE7, SE5."
  source:
    name: Vietnam Railways timetable (third-party copy), fares relayed from The Man in Seat 61
    url: https://dsvn.vn/
    date: "2026-10-26"

- id: hue-hanoi-train
  fromStopId: hue-railway-station
  toStopId: hanoi-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 806
  departures: ["15:10"]
  fareMin: 569000
  fareMax: 1218000
  currency: VND
  notes: Lower bunks sell out first. Train SE4. Times are from the timetable; the fare is an estimate.
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: hue-hanoi-train-se8-se6-se2-se20
  fromStopId: hue-railway-station
  toStopId: hanoi-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 865
  departures: ["02:17", "04:49", "15:54", "20:48"]
  fareMin: 569000
  fareMax: 1218000
  currency: VND
  notes: "Lower bunks sell out first. Trains in order of departure: SE8, SE6, SE2, SE20. The quickest arrives 37 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: hanoi-da-nang-train
  fromStopId: hanoi-railway-station
  toStopId: da-nang-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 950
  departures: ["19:20", "19:45", "21:45"]
  fareMin: 651000
  fareMax: 1294000
  currency: VND
  notes: "Da Nang is the station for Hoi An. Fares run from a soft seat to a lower bunk in a four-berth cabin. Trains in order of departure: SE3, SE19, SE1. The quickest arrives 42 minutes sooner than shown."
  source:
    name: Vietnam Railways timetable (third-party copy), fares relayed from The Man in Seat 61
    url: https://dsvn.vn/
    date: "2026-10-26"

- id: hanoi-da-nang-train-se7-se5
  fromStopId: hanoi-railway-station
  toStopId: da-nang-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 981
  departures: ["06:00", "08:00"]
  fareMin: 651000
  fareMax: 1294000
  currency: VND
  notes: "Da Nang is the station for Hoi An. Fares run from a soft seat to a lower bunk in a four-berth cabin. Trains in order of departure: SE7, SE5."
  source:
    name: Vietnam Railways timetable (third-party copy), fares relayed from The Man in Seat 61
    url: https://dsvn.vn/
    date: "2026-10-26"

- id: da-nang-hanoi-train
  fromStopId: da-nang-railway-station
  toStopId: hanoi-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 999
  departures: ["12:28", "13:21", "23:41"]
  fareMin: 651000
  fareMax: 1294000
  currency: VND
  notes: "The line climbs the Hai Van pass soon after departure, with the sea on the right. Trains in order of departure: SE4, SE2, SE8. The quickest arrives 31 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: da-nang-hanoi-train-se6-se20
  fromStopId: da-nang-railway-station
  toStopId: hanoi-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 1033
  departures: ["02:01", "18:00"]
  fareMin: 651000
  fareMax: 1294000
  currency: VND
  notes: "The line climbs the Hai Van pass soon after departure, with the sea on the right. Trains in order of departure: SE6, SE20. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: hanoi-ho-chi-minh-city-train
  fromStopId: hanoi-railway-station
  toStopId: ho-chi-minh-city-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 1965
  departures: ["21:45"]
  fareMin: 1225000
  fareMax: 1792000
  currency: VND
  notes: The whole 1,726 km Reunification line. Fares are for six-berth and four-berth cabins; a ticket allows no stopovers. Train SE1.
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"

- id: hanoi-ho-chi-minh-city-train-se7-se5-se3
  fromStopId: hanoi-railway-station
  toStopId: ho-chi-minh-city-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 2100
  departures: ["06:00", "08:00", "19:20"]
  fareMin: 1225000
  fareMax: 1792000
  currency: VND
  notes: "The whole 1,726 km Reunification line. Fares are for six-berth and four-berth cabins; a ticket allows no stopovers. Trains in order of departure: SE7, SE5, SE3. The quickest arrives 50 minutes sooner than shown."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"

- id: ho-chi-minh-city-hanoi-train
  fromStopId: ho-chi-minh-city-railway-station
  toStopId: hanoi-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 2069
  departures: ["06:00", "08:45", "19:20", "20:35"]
  fareMin: 1225000
  fareMax: 1792000
  currency: VND
  notes: "The whole 1,726 km Reunification line. Fares are for six-berth and four-berth cabins; bring food and water. Trains in order of departure: SE8, SE6, SE4, SE2. The quickest arrives 82 minutes sooner than shown."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"

- id: ninh-binh-vinh-train
  fromStopId: ninh-binh-railway-station
  toStopId: vinh-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 216
  departures: ["00:03", "08:16", "10:16", "21:36", "21:57"]
  fareMin: 150000
  fareMax: 400000
  currency: VND
  notes: "Trains in order of departure: SE1, SE7, SE5, SE3, SE19. The quickest arrives 19 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: vinh-ninh-binh-train
  fromStopId: vinh-railway-station
  toStopId: ninh-binh-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 224
  departures: ["04:35", "10:12", "22:27"]
  fareMin: 150000
  fareMax: 400000
  currency: VND
  notes: "Trains in order of departure: SE20, SE8, SE4. The quickest arrives 20 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: vinh-ninh-binh-train-se6-se2
  fromStopId: vinh-railway-station
  toStopId: ninh-binh-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 257
  departures: ["12:35", "23:08"]
  fareMin: 150000
  fareMax: 400000
  currency: VND
  notes: "Trains in order of departure: SE6, SE2. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: ninh-binh-dong-hoi-train
  fromStopId: ninh-binh-railway-station
  toStopId: dong-hoi-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 439
  departures: ["00:03", "21:36", "21:57"]
  fareMin: 350000
  fareMax: 900000
  currency: VND
  notes: "Change at Dong Hoi for the bus to Phong Nha. Trains in order of departure: SE1, SE3, SE19. The quickest arrives 10 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: ninh-binh-dong-hoi-train-se7-se5
  fromStopId: ninh-binh-railway-station
  toStopId: dong-hoi-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 479
  departures: ["08:16", "10:16"]
  fareMin: 350000
  fareMax: 900000
  currency: VND
  notes: "Change at Dong Hoi for the bus to Phong Nha. Trains in order of departure: SE7, SE5. The quickest arrives 16 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: dong-hoi-ninh-binh-train
  fromStopId: dong-hoi-railway-station
  toStopId: ninh-binh-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 507
  departures: ["05:34", "08:25", "18:18", "19:08", "23:54"]
  fareMin: 350000
  fareMax: 900000
  currency: VND
  notes: "Set an alarm: the train stops at Ninh Binh for only a few minutes. Trains in order of departure: SE8, SE6, SE4, SE2, SE20. The quickest arrives 34 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: ninh-binh-hue-train
  fromStopId: ninh-binh-railway-station
  toStopId: hue-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 648
  departures: ["00:03", "21:36", "21:57"]
  fareMin: 500000
  fareMax: 1150000
  currency: VND
  notes: "Book a bunk for an evening departure. Trains in order of departure: SE1, SE3, SE19. The quickest arrives 34 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: ninh-binh-hue-train-se7-se5
  fromStopId: ninh-binh-railway-station
  toStopId: hue-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 682
  departures: ["08:16", "10:16"]
  fareMin: 500000
  fareMax: 1150000
  currency: VND
  notes: "Book a bunk for an evening departure. Trains in order of departure: SE7, SE5. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: hue-ninh-binh-train
  fromStopId: hue-railway-station
  toStopId: ninh-binh-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 699
  departures: ["02:17", "15:10", "15:54", "20:48"]
  fareMin: 500000
  fareMax: 1150000
  currency: VND
  notes: "Set an alarm: the train stops at Ninh Binh for only a few minutes. Trains in order of departure: SE8, SE4, SE2, SE20. The quickest arrives 38 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: hue-ninh-binh-train-se6
  fromStopId: hue-railway-station
  toStopId: ninh-binh-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 723
  departures: ["04:49"]
  fareMin: 500000
  fareMax: 1150000
  currency: VND
  notes: "Set an alarm: the train stops at Ninh Binh for only a few minutes. Train SE6. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: vinh-dong-hoi-train
  fromStopId: vinh-railway-station
  toStopId: dong-hoi-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 256
  departures: ["01:00", "01:29", "03:28", "11:59", "13:49"]
  fareMin: 150000
  fareMax: 400000
  currency: VND
  notes: "Trains in order of departure: SE3, SE19, SE1, SE7, SE5. The quickest arrives 31 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: dong-hoi-vinh-train
  fromStopId: dong-hoi-railway-station
  toStopId: vinh-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 274
  departures: ["05:34", "08:25", "18:18", "19:08", "23:54"]
  fareMin: 150000
  fareMax: 400000
  currency: VND
  notes: "Trains in order of departure: SE8, SE6, SE4, SE2, SE20. The quickest arrives 41 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: dong-hoi-dong-ha-train
  fromStopId: dong-hoi-railway-station
  toStopId: dong-ha-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 121
  departures: ["04:57", "05:28", "07:33", "16:27", "18:11"]
  fareMin: 80000
  fareMax: 200000
  currency: VND
  notes: "Dong Ha is the base for the former Demilitarised Zone. Trains in order of departure: SE3, SE19, SE1, SE7, SE5. The quickest arrives 24 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: dong-ha-dong-hoi-train
  fromStopId: dong-ha-railway-station
  toStopId: dong-hoi-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 129
  departures: ["03:31", "06:04", "16:25", "17:09", "22:02"]
  fareMin: 80000
  fareMax: 200000
  currency: VND
  notes: "Trains in order of departure: SE8, SE6, SE4, SE2, SE20. The quickest arrives 29 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: dong-ha-hue-train
  fromStopId: dong-ha-railway-station
  toStopId: hue-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 89
  departures: ["06:38", "07:32", "09:13", "18:25", "20:06"]
  fareMin: 60000
  fareMax: 150000
  currency: VND
  notes: "A seat is enough for this short ride. Trains in order of departure: SE3, SE19, SE1, SE7, SE5. The quickest arrives 17 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: hue-dong-ha-train
  fromStopId: hue-railway-station
  toStopId: dong-ha-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 72
  departures: ["02:17", "04:49", "15:10", "15:54", "20:48"]
  fareMin: 60000
  fareMax: 150000
  currency: VND
  notes: "Get off here for Vinh Moc, Khe Sanh and the road to Laos. Trains in order of departure: SE8, SE6, SE4, SE2, SE20. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: dong-hoi-hue-train
  fromStopId: dong-hoi-railway-station
  toStopId: hue-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 204
  departures: ["04:57", "05:28", "07:33", "16:27", "18:11"]
  fareMin: 150000
  fareMax: 350000
  currency: VND
  notes: "A seat is enough by day. Trains in order of departure: SE3, SE19, SE1, SE7, SE5. The quickest arrives 32 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: hue-dong-hoi-train
  fromStopId: hue-railway-station
  toStopId: dong-hoi-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 204
  departures: ["02:17", "04:49", "15:10", "15:54", "20:48"]
  fareMin: 150000
  fareMax: 350000
  currency: VND
  notes: "Change at Dong Hoi for the bus to Phong Nha. Trains in order of departure: SE8, SE6, SE4, SE2, SE20. The quickest arrives 30 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: hue-da-nang-train
  fromStopId: hue-railway-station
  toStopId: da-nang-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 165
  departures: ["07:55", "08:50", "10:30", "19:43", "21:40"]
  fareMin: 106000
  fareMax: 265000
  currency: VND
  notes: "Go by day and sit on the left for the sea below the Hai Van pass. Trains in order of departure: SE3, SE19, SE1, SE7, SE5. The quickest arrives 13 minutes sooner than shown."
  source:
    name: Vietnam Railways timetable (third-party copy), fares relayed from The Man in Seat 61
    url: https://dsvn.vn/
    date: "2026-10-26"

- id: da-nang-hue-train
  fromStopId: da-nang-railway-station
  toStopId: hue-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 163
  departures: ["02:01", "12:28", "13:21", "18:00", "23:41"]
  fareMin: 106000
  fareMax: 265000
  currency: VND
  notes: "Go by day and sit on the right for the sea below the Hai Van pass. Trains in order of departure: SE6, SE4, SE2, SE20, SE8. The quickest arrives 15 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: da-nang-quy-nhon-train
  fromStopId: da-nang-railway-station
  toStopId: quy-nhon-dieu-tri-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 330
  departures: ["00:36", "13:29", "22:30"]
  fareMin: 250000
  fareMax: 600000
  currency: VND
  notes: "Dieu Tri is about 10 km from Quy Nhon; finish by taxi. Trains in order of departure: SE5, SE1, SE7. The quickest arrives 21 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: da-nang-quy-nhon-train-se21-se3
  fromStopId: da-nang-railway-station
  toStopId: quy-nhon-dieu-tri-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 376
  departures: ["07:55", "10:43"]
  fareMin: 250000
  fareMax: 600000
  currency: VND
  notes: "Dieu Tri is about 10 km from Quy Nhon; finish by taxi. Trains in order of departure: SE21, SE3. The quickest arrives 17 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: quy-nhon-da-nang-train
  fromStopId: quy-nhon-dieu-tri-railway-station
  toStopId: da-nang-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 322
  departures: ["06:51", "08:02", "18:07", "20:39"]
  fareMin: 250000
  fareMax: 600000
  currency: VND
  notes: "Dieu Tri is about 10 km from Quy Nhon; allow 30 minutes by taxi. Trains in order of departure: SE4, SE2, SE8, SE6. The quickest arrives 18 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: quy-nhon-da-nang-train-se22
  fromStopId: quy-nhon-dieu-tri-railway-station
  toStopId: da-nang-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 375
  departures: ["23:25"]
  fareMin: 250000
  fareMax: 600000
  currency: VND
  notes: Dieu Tri is about 10 km from Quy Nhon; allow 30 minutes by taxi. Train SE22. Times are from the timetable; the fare is an estimate.
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: da-nang-nha-trang-train
  fromStopId: da-nang-railway-station
  toStopId: nha-trang-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 546
  departures: ["13:29"]
  fareMin: 350000
  fareMax: 900000
  currency: VND
  notes: From Hoi An, allow an hour to reach Da Nang station. Train SE1. Times are from the timetable; the fare is an estimate.
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: da-nang-nha-trang-train-se5-se3-se7
  fromStopId: da-nang-railway-station
  toStopId: nha-trang-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 622
  departures: ["00:36", "10:43", "22:30"]
  fareMin: 350000
  fareMax: 900000
  currency: VND
  notes: "From Hoi An, allow an hour to reach Da Nang station. Trains in order of departure: SE5, SE3, SE7. The quickest arrives 41 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: da-nang-nha-trang-train-se21
  fromStopId: da-nang-railway-station
  toStopId: nha-trang-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 683
  departures: ["07:55"]
  fareMin: 350000
  fareMax: 900000
  currency: VND
  notes: From Hoi An, allow an hour to reach Da Nang station. Train SE21. Times are from the timetable; the fare is an estimate.
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: nha-trang-da-nang-train
  fromStopId: nha-trang-railway-station
  toStopId: da-nang-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 573
  departures: ["02:47", "03:51", "14:03", "16:13"]
  fareMin: 350000
  fareMax: 900000
  currency: VND
  notes: "Da Nang is the station for Hoi An, about an hour on by road. Trains in order of departure: SE4, SE2, SE8, SE6. The quickest arrives 18 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: nha-trang-da-nang-train-se22
  fromStopId: nha-trang-railway-station
  toStopId: da-nang-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 688
  departures: ["18:12"]
  fareMin: 350000
  fareMax: 900000
  currency: VND
  notes: Da Nang is the station for Hoi An, about an hour on by road. Train SE22. Times are from the timetable; the fare is an estimate.
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: da-nang-ho-chi-minh-city-train
  fromStopId: da-nang-railway-station
  toStopId: ho-chi-minh-city-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 1064
  departures: ["00:36", "13:29"]
  fareMin: 671000
  fareMax: 1250000
  currency: VND
  notes: "Long enough to be worth a bunk. Trains in order of departure: SE5, SE1. The quickest arrives 43 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: da-nang-ho-chi-minh-city-train-se3-se7
  fromStopId: da-nang-railway-station
  toStopId: ho-chi-minh-city-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 1127
  departures: ["10:43", "22:30"]
  fareMin: 671000
  fareMax: 1250000
  currency: VND
  notes: "Long enough to be worth a bunk. Trains in order of departure: SE3, SE7. The quickest arrives 17 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: da-nang-ho-chi-minh-city-train-se21
  fromStopId: da-nang-railway-station
  toStopId: ho-chi-minh-city-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 1240
  departures: ["07:55"]
  fareMin: 671000
  fareMax: 1250000
  currency: VND
  notes: Long enough to be worth a bunk. Train SE21. Times are from the timetable; the fare is an estimate.
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: ho-chi-minh-city-da-nang-train
  fromStopId: ho-chi-minh-city-railway-station
  toStopId: da-nang-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 991
  departures: ["20:35"]
  fareMin: 694000
  fareMax: 1250000
  currency: VND
  notes: Long enough to be worth a bunk. Train SE2. Times are from the timetable; the fare is an estimate.
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: ho-chi-minh-city-da-nang-train-se8-se6-se4
  fromStopId: ho-chi-minh-city-railway-station
  toStopId: da-nang-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 1041
  departures: ["06:00", "08:45", "19:20"]
  fareMin: 694000
  fareMax: 1250000
  currency: VND
  notes: "Long enough to be worth a bunk. Trains in order of departure: SE8, SE6, SE4. The quickest arrives 28 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: ho-chi-minh-city-da-nang-train-se22
  fromStopId: ho-chi-minh-city-railway-station
  toStopId: da-nang-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 1165
  departures: ["10:15"]
  fareMin: 694000
  fareMax: 1250000
  currency: VND
  notes: Long enough to be worth a bunk. Train SE22. Times are from the timetable; the fare is an estimate.
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: quy-nhon-tuy-hoa-train
  fromStopId: quy-nhon-dieu-tri-railway-station
  toStopId: tuy-hoa-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 140
  departures: ["04:12", "06:02", "14:23", "16:54", "18:50"]
  fareMin: 80000
  fareMax: 200000
  currency: VND
  notes: "Dieu Tri is about 10 km from Quy Nhon. Trains in order of departure: SE7, SE5, SE21, SE3, SE1. The quickest arrives 35 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: tuy-hoa-quy-nhon-train
  fromStopId: tuy-hoa-railway-station
  toStopId: quy-nhon-dieu-tri-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 116
  departures: ["04:55", "05:57", "16:10", "18:32", "21:17"]
  fareMin: 80000
  fareMax: 200000
  currency: VND
  notes: "Dieu Tri is about 10 km from Quy Nhon. Trains in order of departure: SE4, SE2, SE8, SE6, SE22. The quickest arrives 12 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: tuy-hoa-nha-trang-train
  fromStopId: tuy-hoa-railway-station
  toStopId: nha-trang-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 152
  departures: ["06:34", "08:12", "16:46", "19:08", "20:38"]
  fareMin: 90000
  fareMax: 220000
  currency: VND
  notes: "By day, sit on the left for Vung Ro bay. Trains in order of departure: SE7, SE5, SE21, SE3, SE1. The quickest arrives 35 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: nha-trang-tuy-hoa-train
  fromStopId: nha-trang-railway-station
  toStopId: tuy-hoa-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 136
  departures: ["02:47", "03:51", "14:03", "16:13"]
  fareMin: 90000
  fareMax: 220000
  currency: VND
  notes: "By day, sit on the right for Vung Ro bay. Trains in order of departure: SE4, SE2, SE8, SE6. The quickest arrives 13 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: nha-trang-tuy-hoa-train-se22
  fromStopId: nha-trang-railway-station
  toStopId: tuy-hoa-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 182
  departures: ["18:12"]
  fareMin: 90000
  fareMax: 220000
  currency: VND
  notes: By day, sit on the right for Vung Ro bay. Train SE22. Times are from the timetable; the fare is an estimate.
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: quy-nhon-nha-trang-train
  fromStopId: quy-nhon-dieu-tri-railway-station
  toStopId: nha-trang-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 268
  departures: ["04:12", "06:02", "16:54", "18:50"]
  fareMin: 170000
  fareMax: 400000
  currency: VND
  notes: "Dieu Tri is about 10 km from Quy Nhon; allow 30 minutes by taxi. Trains in order of departure: SE7, SE5, SE3, SE1. The quickest arrives 43 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: quy-nhon-nha-trang-train-se21
  fromStopId: quy-nhon-dieu-tri-railway-station
  toStopId: nha-trang-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 295
  departures: ["14:23"]
  fareMin: 170000
  fareMax: 400000
  currency: VND
  notes: Dieu Tri is about 10 km from Quy Nhon; allow 30 minutes by taxi. Train SE21. Times are from the timetable; the fare is an estimate.
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: nha-trang-quy-nhon-train
  fromStopId: nha-trang-railway-station
  toStopId: quy-nhon-dieu-tri-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 254
  departures: ["02:47", "03:51", "14:03", "16:13"]
  fareMin: 170000
  fareMax: 400000
  currency: VND
  notes: "Dieu Tri is about 10 km from Quy Nhon; finish by taxi. Trains in order of departure: SE4, SE2, SE8, SE6. The quickest arrives 22 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: nha-trang-quy-nhon-train-se22
  fromStopId: nha-trang-railway-station
  toStopId: quy-nhon-dieu-tri-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 301
  departures: ["18:12"]
  fareMin: 170000
  fareMax: 400000
  currency: VND
  notes: Dieu Tri is about 10 km from Quy Nhon; finish by taxi. Train SE22. Times are from the timetable; the fare is an estimate.
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: ho-chi-minh-city-nha-trang-train
  fromStopId: ho-chi-minh-city-railway-station
  toStopId: nha-trang-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 441
  departures: ["08:45", "19:20", "20:35"]
  fareMin: 404000
  fareMax: 869000
  currency: VND
  notes: "Saigon station is in District 3, about 3 km from Pham Ngu Lao. Trains in order of departure: SE6, SE4, SE2. The quickest arrives 12 minutes sooner than shown."
  source:
    name: Vietnam Railways timetable (third-party copy), fares relayed from The Man in Seat 61
    url: https://dsvn.vn/
    date: "2026-10-26"

- id: ho-chi-minh-city-nha-trang-train-se8-se22-snt2
  fromStopId: ho-chi-minh-city-railway-station
  toStopId: nha-trang-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 475
  departures: ["06:00", "10:15", "21:45"]
  fareMin: 404000
  fareMax: 869000
  currency: VND
  notes: "Saigon station is in District 3, about 3 km from Pham Ngu Lao. Trains in order of departure: SE8, SE22, SNT2. The quickest arrives 12 minutes sooner than shown."
  source:
    name: Vietnam Railways timetable (third-party copy), fares relayed from The Man in Seat 61
    url: https://dsvn.vn/
    date: "2026-10-26"

- id: nha-trang-ho-chi-minh-city-train
  fromStopId: nha-trang-railway-station
  toStopId: ho-chi-minh-city-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 498
  departures: ["08:47", "10:25", "21:12", "22:42"]
  fareMin: 404000
  fareMax: 869000
  currency: VND
  notes: "Saigon station is in District 3, about 3 km from Pham Ngu Lao. Trains in order of departure: SE7, SE5, SE3, SE1. The quickest arrives 30 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: nha-trang-ho-chi-minh-city-train-se21-snt1
  fromStopId: nha-trang-railway-station
  toStopId: ho-chi-minh-city-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 537
  departures: ["19:38", "20:20"]
  fareMin: 404000
  fareMax: 869000
  currency: VND
  notes: "Saigon station is in District 3, about 3 km from Pham Ngu Lao. Trains in order of departure: SE21, SNT1. The quickest arrives 17 minutes sooner than shown. Times are from the timetable; the fare is an estimate."
  source:
    name: Vietnam Railways timetable (third-party copy)
    url: https://dsvn.vn/
    date: "2026-10-26"
  isEstimate: true

- id: mui-ne-ho-chi-minh-city-train
  fromStopId: mui-ne-phan-thiet-railway-station
  toStopId: ho-chi-minh-city-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 270
  departures: []
  fareMin: 132000
  fareMax: 250000
  currency: VND
  notes: The station is about 30 minutes by taxi from Mui Ne. Check that the train runs on your date.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: ho-chi-minh-city-mui-ne-train
  fromStopId: ho-chi-minh-city-railway-station
  toStopId: mui-ne-phan-thiet-railway-station
  mode: train
  operator: Vietnam Railways
  durationMin: 270
  departures: []
  fareMin: 132000
  fareMax: 250000
  currency: VND
  notes: Mui Ne is about 30 minutes by taxi from Phan Thiet station. Check that the train runs on your date. Duration and fare are estimated from the opposite direction.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: hanoi-phong-nha-sleeper-bus
  fromStopId: hanoi-old-quarter
  toStopId: phong-nha-village
  mode: sleeperBus
  operator: Hung Thanh
  durationMin: 600
  departures: []
  fareMin: 400000
  fareMax: 700000
  currency: VND
  notes: Mostly evening buses that reach the village before dawn; tell your hostel when to expect you.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: phong-nha-hanoi-sleeper-bus
  fromStopId: phong-nha-village
  toStopId: hanoi-old-quarter
  mode: sleeperBus
  operator: Hung Thanh
  durationMin: 600
  departures: []
  fareMin: 400000
  fareMax: 700000
  currency: VND
  notes: Mostly evening buses from the village's main street. Duration and fare are estimated from the opposite direction.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: ninh-binh-phong-nha-sleeper-bus
  fromStopId: ninh-binh-tam-coc
  toStopId: phong-nha-village
  mode: sleeperBus
  operator: Several operators
  durationMin: 450
  departures: []
  fareMin: 300000
  fareMax: 550000
  currency: VND
  notes: The night bus comes through from Hanoi and reaches Phong Nha before dawn. Duration and fare are estimates.
  isEstimate: true

- id: phong-nha-ninh-binh-sleeper-bus
  fromStopId: phong-nha-village
  toStopId: ninh-binh-tam-coc
  mode: sleeperBus
  operator: Several operators
  durationMin: 450
  departures: []
  fareMin: 300000
  fareMax: 550000
  currency: VND
  notes: The night bus reaches Tam Coc before dawn; arrange an early check-in. Duration and fare are estimates.
  isEstimate: true

- id: dong-hoi-phong-nha-bus
  fromStopId: dong-hoi-nam-ly-bus-station
  toStopId: phong-nha-village
  mode: bus
  operator: Local bus
  durationMin: 80
  departures: []
  fareMin: 40000
  fareMax: 70000
  currency: VND
  bookable: false
  notes: Daytime only. The stop is about 500 m east of the railway station; pay on board. Duration and fare are estimates.
  isEstimate: true

- id: phong-nha-dong-hoi-bus
  fromStopId: phong-nha-village
  toStopId: dong-hoi-nam-ly-bus-station
  mode: bus
  operator: Local bus
  durationMin: 80
  departures: []
  fareMin: 40000
  fareMax: 70000
  currency: VND
  bookable: false
  notes: Daytime only. Flag the bus down on the main street and ask for the railway station. Duration and fare are estimates.
  isEstimate: true

- id: phong-nha-hue-sleeper-bus
  fromStopId: phong-nha-village
  toStopId: hue-city-centre
  mode: sleeperBus
  operator: Several operators
  durationMin: 240
  departures: ["04:00", "07:00"]
  fareMin: 220000
  fareMax: 220000
  currency: VND
  notes: The times and fare come from an undated report, so confirm them at your hostel.
  source:
    name: Hopping About
    url: https://hoppingabout.com/asia/vietnam/sleeper-bus-phong-nha
  isEstimate: true

- id: hue-phong-nha-sleeper-bus
  fromStopId: hue-city-centre
  toStopId: phong-nha-village
  mode: sleeperBus
  operator: Several operators
  durationMin: 240
  departures: []
  fareMin: 220000
  fareMax: 220000
  currency: VND
  notes: Goes straight to the village with no change at Dong Hoi. Duration and fare are estimated from the opposite direction.
  source:
    name: Hopping About
    url: https://hoppingabout.com/asia/vietnam/sleeper-bus-phong-nha
  isEstimate: true

- id: hanoi-hue-sleeper-bus
  fromStopId: hanoi-old-quarter
  toStopId: hue-city-centre
  mode: sleeperBus
  operator: Several operators
  durationMin: 780
  departures: []
  fareMin: 350000
  fareMax: 600000
  currency: VND
  notes: A night ride. Tall travellers should pay extra for a cabin berth.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: hue-hanoi-sleeper-bus
  fromStopId: hue-city-centre
  toStopId: hanoi-old-quarter
  mode: sleeperBus
  operator: Several operators
  durationMin: 780
  departures: []
  fareMin: 350000
  fareMax: 600000
  currency: VND
  notes: A night ride; check that it ends near the Old Quarter. Duration and fare are estimated from the opposite direction.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: da-nang-hanoi-sleeper-bus
  fromStopId: da-nang-central-bus-station
  toStopId: hanoi-nuoc-ngam-bus-station
  mode: sleeperBus
  operator: Tan Kim Chi
  durationMin: 630
  departures: ["20:00", "20:15", "20:30", "20:45"]
  fareMin: 450000
  fareMax: 700000
  currency: VND
  notes: Boards at the operator's depot at 46 Nam Tran, a few streets from the central bus station.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"

- id: hanoi-da-nang-sleeper-bus
  fromStopId: hanoi-nuoc-ngam-bus-station
  toStopId: da-nang-central-bus-station
  mode: sleeperBus
  operator: Tan Kim Chi
  durationMin: 630
  departures: []
  fareMin: 450000
  fareMax: 700000
  currency: VND
  notes: Ends at the operator's depot near Da Nang's central bus station. Duration and fare are estimated from the opposite direction.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"
  isEstimate: true

- id: da-nang-ninh-binh-sleeper-bus
  fromStopId: da-nang-central-bus-station
  toStopId: ninh-binh-tam-coc
  mode: sleeperBus
  operator: Quang Dung TQD
  durationMin: 780
  departures: ["14:45", "15:00", "17:00", "18:30"]
  fareMin: 600000
  fareMax: 650000
  currency: VND
  notes: Goes into Tam Coc itself, where many other buses stop on the highway. The later departures avoid a pre-dawn arrival. Listed journey times range from 12 h to 13 h 15 min.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"

- id: ninh-binh-da-nang-sleeper-bus
  fromStopId: ninh-binh-tam-coc
  toStopId: da-nang-central-bus-station
  mode: sleeperBus
  operator: Quang Dung TQD
  durationMin: 780
  departures: []
  fareMin: 600000
  fareMax: 650000
  currency: VND
  notes: A night ride; confirm the pickup point in Tam Coc. Duration and fare are estimated from the opposite direction.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"
  isEstimate: true

- id: da-nang-hue-van
  fromStopId: da-nang-city-centre
  toStopId: hue-city-centre
  mode: van
  operator: Hung Thinh Phat Limousine
  durationMin: 120
  departures: ["06:00", "07:00", "08:00", "09:00", "10:00", "12:00", "13:00", "14:00", "15:00", "16:00", "17:00", "18:00", "19:00"]
  fareMin: 150000
  fareMax: 150000
  currency: VND
  notes: A nine-seat van from the operator's Da Nang office to 25 Ben Nghe, among Hue's hostels.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"

- id: hue-da-nang-van
  fromStopId: hue-city-centre
  toStopId: da-nang-city-centre
  mode: van
  operator: Hung Thinh Phat Limousine
  durationMin: 120
  departures: []
  fareMin: 150000
  fareMax: 150000
  currency: VND
  notes: Leaves from 25 Ben Nghe. Vans use the tunnel, so take the train for the Hai Van views. Duration and fare are estimated from the opposite direction.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"
  isEstimate: true

- id: hue-da-nang-bus
  fromStopId: hue-southern-bus-station
  toStopId: da-nang-central-bus-station
  mode: bus
  operator: Several operators
  durationMin: 195
  departures: []
  fareMin: 120000
  fareMax: 300000
  currency: VND
  notes: Frequent buses that use the tunnel under the Hai Van pass.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: da-nang-hue-bus
  fromStopId: da-nang-central-bus-station
  toStopId: hue-southern-bus-station
  mode: bus
  operator: Several operators
  durationMin: 195
  departures: []
  fareMin: 120000
  fareMax: 300000
  currency: VND
  notes: Uses the tunnel and ends about 2 km south-east of Hue's hostel streets. Duration and fare are estimated from the opposite direction.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: hue-hoi-an-van
  fromStopId: hue-city-centre
  toStopId: hoi-an-bus-offices
  mode: van
  operator: Hai Van Limousine, HAV
  durationMin: 210
  departures: []
  fareMin: 200000
  fareMax: 300000
  currency: VND
  notes: Several vans a day, with no change in Da Nang.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: hoi-an-hue-van
  fromStopId: hoi-an-bus-offices
  toStopId: hue-city-centre
  mode: van
  operator: Hai Van Limousine, HAV
  durationMin: 210
  departures: []
  fareMin: 200000
  fareMax: 300000
  currency: VND
  notes: Ask for a hotel pickup when you book. Duration and fare are estimated from the opposite direction.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: da-nang-hoi-an-van
  fromStopId: da-nang-city-centre
  toStopId: hoi-an-bus-offices
  mode: van
  operator: VietNam Explore
  durationMin: 50
  departures: ["06:55", "08:25", "10:25", "11:25", "13:25", "14:25", "16:25", "17:25", "19:25"]
  fareMin: 130000
  fareMax: 130000
  currency: VND
  notes: A 16-seat shuttle from the Museum of Cham Sculpture to the Hoi An Ivy Hotel.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"

- id: hoi-an-da-nang-van
  fromStopId: hoi-an-bus-offices
  toStopId: da-nang-city-centre
  mode: van
  operator: VietNam Explore
  durationMin: 50
  departures: []
  fareMin: 130000
  fareMax: 130000
  currency: VND
  notes: Confirm the pickup point, and say whether you want central Da Nang or the airport. Duration and fare are estimated from the opposite direction.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"
  isEstimate: true

- id: da-nang-hoi-an-bus
  fromStopId: da-nang-central-bus-station
  toStopId: hoi-an-local-bus-station
  mode: bus
  operator: Local bus
  durationMin: 90
  departures: []
  fareMin: 30000
  fareMax: 50000
  currency: VND
  bookable: false
  notes: About every 30 minutes from 05:30 to 18:00. Check the current stop locally and pay the conductor in small notes.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: hoi-an-da-nang-bus
  fromStopId: hoi-an-local-bus-station
  toStopId: da-nang-central-bus-station
  mode: bus
  operator: Local bus
  durationMin: 90
  departures: []
  fareMin: 30000
  fareMax: 50000
  currency: VND
  bookable: false
  notes: Daytime only. Check the current stop locally and pay the conductor in small notes. Duration and fare are estimated from the opposite direction.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: da-nang-nha-trang-sleeper-bus
  fromStopId: da-nang-central-bus-station
  toStopId: nha-trang-city-centre
  mode: sleeperBus
  operator: Cuc Tung
  durationMin: 675
  departures: ["17:30", "19:00", "19:30", "19:45", "20:30"]
  fareMin: 503000
  fareMax: 626000
  currency: VND
  notes: A night bus that ends at the operator's Nha Trang office. Listed journey times range from 10 h 50 min to 11 h 45 min.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"

- id: nha-trang-da-nang-sleeper-bus
  fromStopId: nha-trang-city-centre
  toStopId: da-nang-central-bus-station
  mode: sleeperBus
  operator: Cuc Tung
  durationMin: 675
  departures: []
  fareMin: 503000
  fareMax: 626000
  currency: VND
  notes: Confirm where in Nha Trang the bus boards. Duration and fare are estimated from the opposite direction.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"
  isEstimate: true

- id: hoi-an-nha-trang-sleeper-bus
  fromStopId: hoi-an-bus-offices
  toStopId: nha-trang-city-centre
  mode: sleeperBus
  operator: Several operators
  durationMin: 660
  departures: []
  fareMin: 350000
  fareMax: 600000
  currency: VND
  notes: A night bus that saves going back to Da Nang for the train. Duration and fare are estimates.
  isEstimate: true

- id: nha-trang-hoi-an-sleeper-bus
  fromStopId: nha-trang-city-centre
  toStopId: hoi-an-bus-offices
  mode: sleeperBus
  operator: Several operators
  durationMin: 660
  departures: []
  fareMin: 350000
  fareMax: 600000
  currency: VND
  notes: Check that the bus enters Hoi An and does not drop you on the highway. Duration and fare are estimates.
  isEstimate: true

- id: hoi-an-quy-nhon-bus
  fromStopId: hoi-an-bus-offices
  toStopId: quy-nhon-bus-station
  mode: bus
  operator: Several operators
  durationMin: 360
  departures: []
  fareMin: 250000
  fareMax: 450000
  currency: VND
  notes: Some tickets start with a shuttle out to the highway. Duration and fare are estimates.
  isEstimate: true

- id: quy-nhon-hoi-an-bus
  fromStopId: quy-nhon-bus-station
  toStopId: hoi-an-bus-offices
  mode: bus
  operator: Several operators
  durationMin: 360
  departures: []
  fareMin: 250000
  fareMax: 450000
  currency: VND
  notes: Check that the bus enters Hoi An and does not drop you on the highway. Duration and fare are estimates.
  isEstimate: true

- id: da-nang-da-lat-sleeper-bus
  fromStopId: da-nang-central-bus-station
  toStopId: da-lat-bus-station
  mode: sleeperBus
  operator: Several operators
  durationMin: 750
  departures: []
  fareMin: 350000
  fareMax: 600000
  currency: VND
  notes: A night ride. Keep a jumper out for the cool morning in Da Lat.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: da-lat-da-nang-sleeper-bus
  fromStopId: da-lat-bus-station
  toStopId: da-nang-central-bus-station
  mode: sleeperBus
  operator: Several operators
  durationMin: 750
  departures: []
  fareMin: 350000
  fareMax: 600000
  currency: VND
  notes: A night ride that begins with a winding descent to the coast. Duration and fare are estimated from the opposite direction.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: da-nang-kon-tum-bus
  fromStopId: da-nang-central-bus-station
  toStopId: kon-tum-bus-station
  mode: bus
  operator: Several operators
  durationMin: 420
  departures: []
  fareMin: 220000
  fareMax: 350000
  currency: VND
  notes: Follows the Ho Chi Minh Road into the highlands; go by day for the forest scenery. Duration and fare are estimates.
  isEstimate: true

- id: kon-tum-da-nang-bus
  fromStopId: kon-tum-bus-station
  toStopId: da-nang-central-bus-station
  mode: bus
  operator: Several operators
  durationMin: 420
  departures: []
  fareMin: 220000
  fareMax: 350000
  currency: VND
  notes: A mountain road most of the way, and slow after heavy rain. Duration and fare are estimates.
  isEstimate: true

- id: quy-nhon-kon-tum-van
  fromStopId: quy-nhon-bus-station
  toStopId: kon-tum-bus-station
  mode: van
  operator: Several operators
  durationMin: 270
  departures: []
  fareMin: 150000
  fareMax: 250000
  currency: VND
  notes: Climbs from the coast by way of Pleiku. Duration and fare are estimates.
  isEstimate: true

- id: kon-tum-quy-nhon-van
  fromStopId: kon-tum-bus-station
  toStopId: quy-nhon-bus-station
  mode: van
  operator: Several operators
  durationMin: 270
  departures: []
  fareMin: 150000
  fareMax: 250000
  currency: VND
  notes: Descends to the coast by way of Pleiku. Duration and fare are estimates.
  isEstimate: true

- id: kon-tum-buon-ma-thuot-bus
  fromStopId: kon-tum-bus-station
  toStopId: buon-ma-thuot-northern-bus-station
  mode: bus
  operator: Several operators
  durationMin: 300
  departures: []
  fareMin: 150000
  fareMax: 250000
  currency: VND
  notes: Runs south along the plateau through Pleiku. Duration and fare are estimates.
  isEstimate: true

- id: buon-ma-thuot-kon-tum-bus
  fromStopId: buon-ma-thuot-northern-bus-station
  toStopId: kon-tum-bus-station
  mode: bus
  operator: Several operators
  durationMin: 300
  departures: []
  fareMin: 150000
  fareMax: 250000
  currency: VND
  notes: Some services need a change in Pleiku. Duration and fare are estimates.
  isEstimate: true

- id: buon-ma-thuot-da-lat-bus
  fromStopId: buon-ma-thuot-southern-bus-station
  toStopId: da-lat-bus-station
  mode: bus
  operator: Several operators
  durationMin: 300
  departures: []
  fareMin: 150000
  fareMax: 250000
  currency: VND
  notes: The road passes Lak Lake, where you can break the journey. Duration and fare are estimates.
  isEstimate: true

- id: da-lat-buon-ma-thuot-bus
  fromStopId: da-lat-bus-station
  toStopId: buon-ma-thuot-southern-bus-station
  mode: bus
  operator: Several operators
  durationMin: 300
  departures: []
  fareMin: 150000
  fareMax: 250000
  currency: VND
  notes: A winding road past Lak Lake. Duration and fare are estimates.
  isEstimate: true

- id: buon-ma-thuot-nha-trang-bus
  fromStopId: buon-ma-thuot-northern-bus-station
  toStopId: nha-trang-city-centre
  mode: bus
  operator: Several operators
  durationMin: 270
  departures: []
  fareMin: 150000
  fareMax: 250000
  currency: VND
  notes: Ask whether a transfer into central Nha Trang is included. Duration and fare are estimates.
  isEstimate: true

- id: nha-trang-buon-ma-thuot-bus
  fromStopId: nha-trang-city-centre
  toStopId: buon-ma-thuot-northern-bus-station
  mode: bus
  operator: Several operators
  durationMin: 270
  departures: []
  fareMin: 150000
  fareMax: 250000
  currency: VND
  notes: Ask whether the bus collects in the centre or at the northern bus station. Duration and fare are estimates.
  isEstimate: true

- id: nha-trang-da-lat-bus
  fromStopId: nha-trang-city-centre
  toStopId: da-lat-bus-station
  mode: bus
  operator: FUTA (Phuong Trang)
  durationMin: 210
  departures: []
  fareMin: 170000
  fareMax: 170000
  currency: VND
  notes: A long climb over the Khanh Le pass. Confirm the boarding point when you book.
  source:
    name: redBus, relayed by the SEA-Trip project
    url: https://www.redbus.vn/en/bus-tickets/routes/nha-trang-to-da-lat
    date: "2026-11-18"

- id: da-lat-nha-trang-bus
  fromStopId: da-lat-bus-station
  toStopId: nha-trang-city-centre
  mode: bus
  operator: FUTA (Phuong Trang)
  durationMin: 210
  departures: []
  fareMin: 170000
  fareMax: 170000
  currency: VND
  notes: Heavy rain can close the Khanh Le pass and force a longer way round. Duration and fare are estimated from the opposite direction.
  source:
    name: redBus, relayed by the SEA-Trip project
    url: https://www.redbus.vn/en/bus-tickets/routes/nha-trang-to-da-lat
    date: "2026-11-18"
  isEstimate: true

- id: nha-trang-da-lat-van
  fromStopId: nha-trang-city-centre
  toStopId: da-lat-bus-station
  mode: van
  operator: Lac Hong, Hoang Minh
  durationMin: 210
  departures: []
  fareMin: 170000
  fareMax: 290000
  currency: VND
  notes: About 12 vans a day between 05:30 and 16:30.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: da-lat-nha-trang-van
  fromStopId: da-lat-bus-station
  toStopId: nha-trang-city-centre
  mode: van
  operator: Lac Hong, Hoang Minh
  durationMin: 210
  departures: []
  fareMin: 170000
  fareMax: 290000
  currency: VND
  notes: Take a front seat if bends make you queasy. Duration and fare are estimated from the opposite direction.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: da-lat-mui-ne-bus
  fromStopId: da-lat-bus-station
  toStopId: mui-ne-ham-tien
  mode: bus
  operator: Several operators
  durationMin: 285
  departures: []
  fareMin: 200000
  fareMax: 350000
  currency: VND
  notes: Several a day, in seated or sleeper vehicles, down a narrow mountain road.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: mui-ne-da-lat-bus
  fromStopId: mui-ne-ham-tien
  toStopId: da-lat-bus-station
  mode: bus
  operator: Several operators
  durationMin: 285
  departures: []
  fareMin: 200000
  fareMax: 350000
  currency: VND
  notes: Most operators collect from hotels along the beach road. Duration and fare are estimated from the opposite direction.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: nha-trang-mui-ne-sleeper-bus
  fromStopId: nha-trang-city-centre
  toStopId: mui-ne-ham-tien
  mode: sleeperBus
  operator: Several operators
  durationMin: 270
  departures: []
  fareMin: 200000
  fareMax: 350000
  currency: VND
  notes: Check that the bus serves the Mui Ne beach road and not only Phan Thiet. Duration and fare are estimates.
  isEstimate: true

- id: mui-ne-nha-trang-sleeper-bus
  fromStopId: mui-ne-ham-tien
  toStopId: nha-trang-city-centre
  mode: sleeperBus
  operator: Several operators
  durationMin: 270
  departures: []
  fareMin: 200000
  fareMax: 350000
  currency: VND
  notes: Confirm whether the bus collects from your hotel. Duration and fare are estimates.
  isEstimate: true

- id: ho-chi-minh-city-mui-ne-sleeper-bus
  fromStopId: ho-chi-minh-city-pham-ngu-lao
  toStopId: mui-ne-ham-tien
  mode: sleeperBus
  operator: Nam Hai Limousine
  durationMin: 200
  departures: ["05:30", "08:00", "09:00", "10:00", "10:15", "11:00", "12:00", "14:00", "19:30", "22:20", "22:45"]
  fareMin: 200000
  fareMax: 260000
  currency: VND
  notes: Choose the Ham Tien drop-off for the beach hostels; the Mui Ne stop is the fishing village further east.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"

- id: mui-ne-ho-chi-minh-city-sleeper-bus
  fromStopId: mui-ne-ham-tien
  toStopId: ho-chi-minh-city-pham-ngu-lao
  mode: sleeperBus
  operator: Nam Hai Limousine
  durationMin: 200
  departures: []
  fareMin: 200000
  fareMax: 260000
  currency: VND
  notes: Leaves from the operator's Ham Tien office and ends on Pham Ngu Lao. Duration and fare are estimated from the opposite direction.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"
  isEstimate: true

- id: ho-chi-minh-city-nha-trang-sleeper-bus
  fromStopId: ho-chi-minh-city-pham-ngu-lao
  toStopId: nha-trang-city-centre
  mode: sleeperBus
  operator: Khanh Phong
  durationMin: 370
  departures: ["05:00", "09:00", "10:00", "10:30", "11:15", "12:05", "13:05", "14:25", "15:15", "16:50", "17:30", "20:00", "21:05", "22:15", "22:30", "23:01", "23:20", "23:35"]
  fareMin: 270000
  fareMax: 480000
  currency: VND
  notes: Quicker than the train. Take one of the last departures to avoid arriving in the middle of the night.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"

- id: nha-trang-ho-chi-minh-city-sleeper-bus
  fromStopId: nha-trang-city-centre
  toStopId: ho-chi-minh-city-pham-ngu-lao
  mode: sleeperBus
  operator: Khanh Phong
  durationMin: 370
  departures: []
  fareMin: 270000
  fareMax: 480000
  currency: VND
  notes: Boards at the operator's office, north of the main beach strip. Duration and fare are estimated from the opposite direction.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"
  isEstimate: true

- id: ho-chi-minh-city-da-lat-sleeper-bus
  fromStopId: ho-chi-minh-city-pham-ngu-lao
  toStopId: da-lat-bus-station
  mode: sleeperBus
  operator: An Anh Limousine
  durationMin: 450
  departures: ["04:00", "04:20", "22:00", "22:30", "23:05", "23:20", "23:50"]
  fareMin: 299000
  fareMax: 350000
  currency: VND
  notes: Boards at the operator's District 5 office, about 2 km west of Pham Ngu Lao, and ends at its Da Lat office. Listed journey times range from 6 h to 8 h 50 min.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"

- id: da-lat-ho-chi-minh-city-sleeper-bus
  fromStopId: da-lat-bus-station
  toStopId: ho-chi-minh-city-pham-ngu-lao
  mode: sleeperBus
  operator: An Anh Limousine
  durationMin: 450
  departures: []
  fareMin: 299000
  fareMax: 350000
  currency: VND
  notes: Runs from the operator's Da Lat office to District 5, about 2 km west of Pham Ngu Lao. Duration and fare are estimated from the opposite direction.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"
  isEstimate: true

- id: ho-chi-minh-city-buon-ma-thuot-sleeper-bus
  fromStopId: ho-chi-minh-city-mien-dong-bus-station
  toStopId: buon-ma-thuot-southern-bus-station
  mode: sleeperBus
  operator: Tien Oanh
  durationMin: 480
  departures: ["12:15", "12:30", "20:15", "21:45", "22:00"]
  fareMin: 320000
  fareMax: 350000
  currency: VND
  notes: Leaves from the old Mien Dong station in Binh Thanh, not the new one in Thu Duc. Confirm the drop-off, since most buses end at the operator's office.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"

- id: buon-ma-thuot-ho-chi-minh-city-sleeper-bus
  fromStopId: buon-ma-thuot-southern-bus-station
  toStopId: ho-chi-minh-city-mien-dong-bus-station
  mode: sleeperBus
  operator: Tien Oanh
  durationMin: 480
  departures: []
  fareMin: 320000
  fareMax: 350000
  currency: VND
  notes: "Confirm the drop-off: the operator has several stops across Ho Chi Minh City. Duration and fare are estimated from the opposite direction."
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"
  isEstimate: true

- id: ho-chi-minh-city-kon-tum-sleeper-bus
  fromStopId: ho-chi-minh-city-mien-dong-bus-station
  toStopId: kon-tum-bus-station
  mode: sleeperBus
  operator: Minh Quoc
  durationMin: 690
  departures: ["18:00", "18:30"]
  fareMin: 400000
  fareMax: 550000
  currency: VND
  notes: Check in at ticket counter 79. The bus ends at the operator's Kon Tum office.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"

- id: kon-tum-ho-chi-minh-city-sleeper-bus
  fromStopId: kon-tum-bus-station
  toStopId: ho-chi-minh-city-mien-dong-bus-station
  mode: sleeperBus
  operator: Minh Quoc
  durationMin: 690
  departures: []
  fareMin: 400000
  fareMax: 550000
  currency: VND
  notes: A long ride down the length of the Central Highlands. Duration and fare are estimated from the opposite direction.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"
  isEstimate: true

- id: ho-chi-minh-city-tuy-hoa-sleeper-bus
  fromStopId: ho-chi-minh-city-mien-dong-bus-station
  toStopId: tuy-hoa-southern-bus-station
  mode: sleeperBus
  operator: Hong Son
  durationMin: 660
  departures: ["18:01", "19:00"]
  fareMin: 290000
  fareMax: 405000
  currency: VND
  notes: Ends at the southern bus station, about 6 km from central Tuy Hoa.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"

- id: tuy-hoa-ho-chi-minh-city-sleeper-bus
  fromStopId: tuy-hoa-southern-bus-station
  toStopId: ho-chi-minh-city-mien-dong-bus-station
  mode: sleeperBus
  operator: Hong Son
  durationMin: 660
  departures: []
  fareMin: 290000
  fareMax: 405000
  currency: VND
  notes: Check whether your bus ends at the old or the new Mien Dong station. Duration and fare are estimated from the opposite direction.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"
  isEstimate: true

- id: ho-chi-minh-city-vung-tau-van
  fromStopId: ho-chi-minh-city-pham-ngu-lao
  toStopId: vung-tau-bus-station
  mode: van
  operator: Vie Limousine
  durationMin: 120
  departures: ["05:00", "05:30", "06:00", "06:30", "07:00", "08:00", "09:00", "09:30", "10:00", "10:30", "11:00", "11:30", "12:00", "12:30", "13:00", "13:30", "13:45", "14:00", "14:30", "15:00", "15:30", "16:00", "16:30", "17:00", "17:30", "18:00", "18:30", "19:00", "19:30", "20:00", "20:30"]
  fareMin: 190000
  fareMax: 190000
  currency: VND
  notes: A nine-seat van between the operator's District 1 and Vung Tau offices. Travel the day before a Con Dao ferry.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"

- id: vung-tau-ho-chi-minh-city-van
  fromStopId: vung-tau-bus-station
  toStopId: ho-chi-minh-city-pham-ngu-lao
  mode: van
  operator: Vie Limousine
  durationMin: 120
  departures: []
  fareMin: 190000
  fareMax: 190000
  currency: VND
  notes: Book ahead for Sunday afternoon, when weekenders head home. Duration and fare are estimated from the opposite direction.
  source:
    name: Vexere coach listings (third-party copy)
    date: "2025-11"
  isEstimate: true

- id: ho-chi-minh-city-vung-tau-ferry
  fromStopId: ho-chi-minh-city-bach-dang-pier
  toStopId: vung-tau-ho-may-pier
  mode: ferry
  operator: Greenlines DP
  durationMin: 120
  departures: []
  fareMin: 300000
  fareMax: 380000
  currency: VND
  notes: A fast boat down the Saigon River; confirm that it sails on your date. Duration and fare are estimates.
  source:
    name: Trains overland planner
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: vung-tau-ho-chi-minh-city-ferry
  fromStopId: vung-tau-ho-may-pier
  toStopId: ho-chi-minh-city-bach-dang-pier
  mode: ferry
  operator: Greenlines DP
  durationMin: 120
  departures: []
  fareMin: 300000
  fareMax: 380000
  currency: VND
  notes: Lands in central District 1; confirm that it sails on your date. Duration and fare are estimates.
  source:
    name: Trains overland planner
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: vung-tau-con-dao-ferry
  fromStopId: vung-tau-cau-da-pier
  toStopId: con-dao-ben-dam-pier
  mode: ferry
  operator: Con Dao Express
  durationMin: 240
  departures: []
  fareMin: 700000
  fareMax: 1200000
  currency: VND
  notes: Sails about every other day and stops in rough seas, so confirm the date first. The fare is an estimate.
  source:
    name: Vietnam Coracle
    url: https://www.vietnamcoracle.com/vung-tau-con-dao-express-ferry/
    date: "2024-04"
  isEstimate: true

- id: con-dao-vung-tau-ferry
  fromStopId: con-dao-ben-dam-pier
  toStopId: vung-tau-cau-da-pier
  mode: ferry
  operator: Con Dao Express
  durationMin: 240
  departures: []
  fareMin: 700000
  fareMax: 1200000
  currency: VND
  notes: Sails about every other day; keep a spare day before any flight. The fare is an estimate.
  source:
    name: Vietnam Coracle
    url: https://www.vietnamcoracle.com/vung-tau-con-dao-express-ferry/
    date: "2024-04"
  isEstimate: true

- id: ho-chi-minh-city-ben-tre-bus
  fromStopId: ho-chi-minh-city-mien-tay-bus-station
  toStopId: ben-tre-bus-station
  mode: bus
  operator: Several operators
  durationMin: 120
  departures: []
  fareMin: 90000
  fareMax: 150000
  currency: VND
  notes: The nearest delta town to the city. Mien Tay is about 9 km west of District 1. Duration and fare are estimates.
  isEstimate: true

- id: ben-tre-ho-chi-minh-city-bus
  fromStopId: ben-tre-bus-station
  toStopId: ho-chi-minh-city-mien-tay-bus-station
  mode: bus
  operator: Several operators
  durationMin: 120
  departures: []
  fareMin: 90000
  fareMax: 150000
  currency: VND
  notes: Ends at Mien Tay, about 9 km west of District 1. Duration and fare are estimates.
  isEstimate: true

- id: ben-tre-can-tho-bus
  fromStopId: ben-tre-bus-station
  toStopId: can-tho-bus-station
  mode: bus
  operator: Several operators
  durationMin: 180
  departures: []
  fareMin: 100000
  fareMax: 180000
  currency: VND
  notes: Few direct buses run; ask your homestay to reserve a seat. Duration and fare are estimates.
  isEstimate: true

- id: can-tho-ben-tre-bus
  fromStopId: can-tho-bus-station
  toStopId: ben-tre-bus-station
  mode: bus
  operator: Several operators
  durationMin: 180
  departures: []
  fareMin: 100000
  fareMax: 180000
  currency: VND
  notes: Few direct buses run; otherwise change at My Tho. Duration and fare are estimates.
  isEstimate: true

- id: ho-chi-minh-city-can-tho-bus
  fromStopId: ho-chi-minh-city-mien-tay-bus-station
  toStopId: can-tho-bus-station
  mode: bus
  operator: FUTA (Phuong Trang)
  durationMin: 180
  departures: []
  fareMin: 165000
  fareMax: 400000
  currency: VND
  notes: Every 30 to 60 minutes. Arrive the day before a dawn trip to the floating market.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: can-tho-ho-chi-minh-city-bus
  fromStopId: can-tho-bus-station
  toStopId: ho-chi-minh-city-mien-tay-bus-station
  mode: bus
  operator: FUTA (Phuong Trang)
  durationMin: 180
  departures: []
  fareMin: 165000
  fareMax: 400000
  currency: VND
  notes: Frequent all day. Mien Tay is about 9 km west of District 1. Duration and fare are estimated from the opposite direction.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: ho-chi-minh-city-chau-doc-bus
  fromStopId: ho-chi-minh-city-mien-tay-bus-station
  toStopId: chau-doc-bus-station
  mode: bus
  operator: Several operators
  durationMin: 360
  departures: []
  fareMin: 220000
  fareMax: 320000
  currency: VND
  notes: Stay the night in Chau Doc before the boat to Phnom Penh. The fare is an estimate.
  source:
    name: Trains overland planner
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: chau-doc-ho-chi-minh-city-bus
  fromStopId: chau-doc-bus-station
  toStopId: ho-chi-minh-city-mien-tay-bus-station
  mode: bus
  operator: Several operators
  durationMin: 360
  departures: []
  fareMin: 220000
  fareMax: 320000
  currency: VND
  notes: The bus station is about 2.5 km south-east of the riverfront. Duration and fare are estimates.
  source:
    name: Trains overland planner
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: can-tho-chau-doc-bus
  fromStopId: can-tho-bus-station
  toStopId: chau-doc-bus-station
  mode: bus
  operator: Several operators
  durationMin: 210
  departures: []
  fareMin: 120000
  fareMax: 180000
  currency: VND
  notes: Follows the Hau River through Long Xuyen. Duration and fare are estimates.
  isEstimate: true

- id: chau-doc-can-tho-bus
  fromStopId: chau-doc-bus-station
  toStopId: can-tho-bus-station
  mode: bus
  operator: Several operators
  durationMin: 210
  departures: []
  fareMin: 120000
  fareMax: 180000
  currency: VND
  notes: Follows the Hau River through Long Xuyen. Duration and fare are estimates.
  isEstimate: true

- id: can-tho-rach-gia-bus
  fromStopId: can-tho-bus-station
  toStopId: rach-gia-bus-station
  mode: bus
  operator: Several operators
  durationMin: 165
  departures: []
  fareMin: 120000
  fareMax: 180000
  currency: VND
  notes: The bus station is about 10 km from the Phu Quoc pier; ask for a transfer. Duration and fare are estimates.
  isEstimate: true

- id: rach-gia-can-tho-bus
  fromStopId: rach-gia-bus-station
  toStopId: can-tho-bus-station
  mode: bus
  operator: Several operators
  durationMin: 165
  departures: []
  fareMin: 120000
  fareMax: 180000
  currency: VND
  notes: The bus station is about 10 km south of the ferry pier. Duration and fare are estimates.
  isEstimate: true

- id: chau-doc-ha-tien-bus
  fromStopId: chau-doc-bus-station
  toStopId: ha-tien-bus-station
  mode: bus
  operator: Several operators
  durationMin: 180
  departures: []
  fareMin: 120000
  fareMax: 200000
  currency: VND
  notes: A slow local road beside the Cambodian border. Go early to catch a Phu Quoc ferry. Duration and fare are estimates.
  isEstimate: true

- id: ha-tien-chau-doc-bus
  fromStopId: ha-tien-bus-station
  toStopId: chau-doc-bus-station
  mode: bus
  operator: Several operators
  durationMin: 180
  departures: []
  fareMin: 120000
  fareMax: 200000
  currency: VND
  notes: A slow local road beside the Cambodian border, with few buses a day. Duration and fare are estimates.
  isEstimate: true

- id: rach-gia-ha-tien-bus
  fromStopId: rach-gia-bus-station
  toStopId: ha-tien-bus-station
  mode: bus
  operator: Several operators
  durationMin: 150
  departures: []
  fareMin: 70000
  fareMax: 130000
  currency: VND
  bookable: false
  notes: A stopping bus along the coast road. Duration and fare are estimates.
  isEstimate: true

- id: ha-tien-rach-gia-bus
  fromStopId: ha-tien-bus-station
  toStopId: rach-gia-bus-station
  mode: bus
  operator: Several operators
  durationMin: 150
  departures: []
  fareMin: 70000
  fareMax: 130000
  currency: VND
  bookable: false
  notes: A stopping bus along the coast road. Duration and fare are estimates.
  isEstimate: true

- id: ho-chi-minh-city-rach-gia-sleeper-bus
  fromStopId: ho-chi-minh-city-mien-tay-bus-station
  toStopId: rach-gia-bus-station
  mode: sleeperBus
  operator: Several operators
  durationMin: 390
  departures: []
  fareMin: 180000
  fareMax: 280000
  currency: VND
  notes: "Take a night or dawn bus: the last Phu Quoc ferry leaves at about 13:00. The fare is converted from euros."
  source:
    name: Phu Quoc Island Guide (relayed)
    url: https://phuquocislandguide.com/plan/ferries/
    date: "2026-11-19"
  isEstimate: true

- id: rach-gia-ho-chi-minh-city-sleeper-bus
  fromStopId: rach-gia-bus-station
  toStopId: ho-chi-minh-city-mien-tay-bus-station
  mode: sleeperBus
  operator: Several operators
  durationMin: 390
  departures: []
  fareMin: 180000
  fareMax: 280000
  currency: VND
  notes: The bus station is about 10 km south of the ferry pier. Duration and fare are estimated from the opposite direction.
  source:
    name: Phu Quoc Island Guide (relayed)
    url: https://phuquocislandguide.com/plan/ferries/
    date: "2026-11-19"
  isEstimate: true

- id: ho-chi-minh-city-ha-tien-sleeper-bus
  fromStopId: ho-chi-minh-city-mien-tay-bus-station
  toStopId: ha-tien-bus-station
  mode: sleeperBus
  operator: Several operators
  durationMin: 450
  departures: []
  fareMin: 220000
  fareMax: 350000
  currency: VND
  notes: A night bus connects with the morning ferries to Phu Quoc. Duration and fare are estimates.
  isEstimate: true

- id: ha-tien-ho-chi-minh-city-sleeper-bus
  fromStopId: ha-tien-bus-station
  toStopId: ho-chi-minh-city-mien-tay-bus-station
  mode: sleeperBus
  operator: Several operators
  durationMin: 450
  departures: []
  fareMin: 220000
  fareMax: 350000
  currency: VND
  notes: The bus station is about 1 km from the ferry pier. Duration and fare are estimates.
  isEstimate: true

- id: rach-gia-phu-quoc-ferry
  fromStopId: rach-gia-pier
  toStopId: phu-quoc-bai-vong-pier
  mode: ferry
  operator: Phu Quoc Express
  durationMin: 150
  departures: []
  fareMin: 315000
  fareMax: 315000
  currency: VND
  notes: Economy fare. The last sailing is at about 13:00, and Bai Vong is across the island from Duong Dong.
  source:
    name: Phu Quoc Express (relayed)
    url: https://online.phuquocexpress.com/
    date: "2026-09-21"

- id: phu-quoc-rach-gia-ferry
  fromStopId: phu-quoc-bai-vong-pier
  toStopId: rach-gia-pier
  mode: ferry
  operator: Phu Quoc Express
  durationMin: 150
  departures: []
  fareMin: 315000
  fareMax: 315000
  currency: VND
  notes: Rough seas cancel sailings, so keep a spare day before a flight. Duration and fare are estimated from the opposite direction.
  source:
    name: Phu Quoc Express (relayed)
    url: https://online.phuquocexpress.com/
    date: "2026-09-21"
  isEstimate: true

- id: ha-tien-phu-quoc-ferry
  fromStopId: ha-tien-pier
  toStopId: phu-quoc-bai-vong-pier
  mode: ferry
  operator: Phu Quoc Express
  durationMin: 90
  departures: []
  fareMin: 216000
  fareMax: 216000
  currency: VND
  notes: Economy fare for the shortest crossing to the island. The duration is an estimate.
  source:
    name: Phu Quoc Express (relayed)
    url: https://online.phuquocexpress.com/
    date: "2026-09-21"
  isEstimate: true

- id: phu-quoc-ha-tien-ferry
  fromStopId: phu-quoc-bai-vong-pier
  toStopId: ha-tien-pier
  mode: ferry
  operator: Phu Quoc Express
  durationMin: 90
  departures: []
  fareMin: 216000
  fareMax: 216000
  currency: VND
  notes: Take a morning boat to reach Kampot in Cambodia the same day. Duration and fare are estimated from the opposite direction.
  source:
    name: Phu Quoc Express (relayed)
    url: https://online.phuquocexpress.com/
    date: "2026-09-21"
  isEstimate: true
