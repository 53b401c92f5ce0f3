- id: jakarta-bandung-train
  fromStopId: jakarta-gambir
  toStopId: bandung-railway-station
  mode: train
  operator: KAI
  durationMin: 192
  departures: ["05:35", "07:35", "10:25", "23:00"]
  fareMin: 80000
  fareMax: 100000
  currency: IDR
  notes: The conventional line through the hills; executive seats cost more. Confirm the time and fare with KAI.
  source:
    name: Unofficial copy of the KAI intercity timetable
    date: "2026"
  isEstimate: true

- id: bandung-jakarta-train
  fromStopId: bandung-railway-station
  toStopId: jakarta-gambir
  mode: train
  operator: KAI
  durationMin: 198
  departures: ["05:00", "10:30", "14:54", "21:54"]
  fareMin: 80000
  fareMax: 100000
  currency: IDR
  notes: The conventional line through the hills; executive seats cost more. Confirm the time and fare with KAI.
  source:
    name: Unofficial copy of the KAI intercity timetable
    date: "2026"
  isEstimate: true

- id: jakarta-yogyakarta-train
  fromStopId: jakarta-gambir
  toStopId: yogyakarta-tugu
  mode: train
  operator: KAI
  durationMin: 390
  departures: ["06:20", "07:45", "08:50"]
  fareMin: 400000
  fareMax: 750000
  currency: IDR
  notes: Executive class; later and overnight trains also run. Confirm the time with KAI; fares move with demand and are estimated.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Indonesia.htm
    date: "2026-11-22"
  isEstimate: true

- id: yogyakarta-jakarta-train
  fromStopId: yogyakarta-tugu
  toStopId: jakarta-gambir
  mode: train
  operator: KAI
  durationMin: 421
  departures: ["08:45", "15:40", "21:15", "23:26"]
  fareMin: 400000
  fareMax: 750000
  currency: IDR
  notes: Executive class. Confirm the time with KAI; fares move with demand and are estimated.
  source:
    name: Unofficial copy of the KAI intercity timetable
    date: "2026"
  isEstimate: true

- id: jakarta-yogyakarta-train-economy
  fromStopId: jakarta-pasar-senen
  toStopId: yogyakarta-lempuyangan
  mode: train
  operator: KAI
  durationMin: 489
  departures: ["07:40", "11:10", "17:45", "23:45"]
  fareMin: 180000
  fareMax: 360000
  currency: IDR
  notes: Cheaper trains use Pasar Senen and Lempuyangan, not the main stations. Confirm the time with KAI; the fare is an estimate.
  source:
    name: Unofficial copy of the KAI intercity timetable
    date: "2026"
  isEstimate: true

- id: yogyakarta-jakarta-train-economy
  fromStopId: yogyakarta-lempuyangan
  toStopId: jakarta-pasar-senen
  mode: train
  operator: KAI
  durationMin: 491
  departures: ["08:50", "13:30", "19:05", "21:45"]
  fareMin: 180000
  fareMax: 360000
  currency: IDR
  notes: Cheaper trains use Pasar Senen and Lempuyangan, not the main stations. Confirm the time with KAI; the fare is an estimate.
  source:
    name: Unofficial copy of the KAI intercity timetable
    date: "2026"
  isEstimate: true

- id: jakarta-surabaya-train
  fromStopId: jakarta-gambir
  toStopId: surabaya-pasarturi
  mode: train
  operator: KAI
  durationMin: 537
  departures: ["08:00", "09:10", "19:55", "23:25"]
  fareMin: 500000
  fareMax: 900000
  currency: IDR
  notes: The north coast line. Most onward trains leave from Gubeng, across town. Confirm the time with KAI; the fare is an estimate.
  source:
    name: Unofficial copy of the KAI intercity timetable
    date: "2026"
  isEstimate: true

- id: surabaya-jakarta-train
  fromStopId: surabaya-pasarturi
  toStopId: jakarta-gambir
  mode: train
  operator: KAI
  durationMin: 534
  departures: ["07:20", "10:00", "19:45", "21:30"]
  fareMin: 500000
  fareMax: 900000
  currency: IDR
  notes: Leaves from Pasarturi, not Gubeng. Confirm the time with KAI; the fare is an estimate.
  source:
    name: Unofficial copy of the KAI intercity timetable
    date: "2026"
  isEstimate: true

- id: bandung-yogyakarta-train
  fromStopId: bandung-railway-station
  toStopId: yogyakarta-tugu
  mode: train
  operator: KAI
  durationMin: 426
  departures: ["06:20", "09:15", "18:15", "20:05"]
  fareMin: 230000
  fareMax: 550000
  currency: IDR
  notes: Travel by day for the mountain section east of Bandung. Confirm the time with KAI; the fare is an estimate.
  source:
    name: Unofficial copy of the KAI intercity timetable
    date: "2026"
  isEstimate: true

- id: yogyakarta-bandung-train
  fromStopId: yogyakarta-tugu
  toStopId: bandung-railway-station
  mode: train
  operator: KAI
  durationMin: 413
  departures: ["11:19", "20:10", "22:03", "23:49"]
  fareMin: 230000
  fareMax: 550000
  currency: IDR
  notes: Travel by day for the mountain section east of Bandung. Confirm the time with KAI; the fare is an estimate.
  source:
    name: Unofficial copy of the KAI intercity timetable
    date: "2026"
  isEstimate: true

- id: yogyakarta-surabaya-train
  fromStopId: yogyakarta-tugu
  toStopId: surabaya-gubeng
  mode: train
  operator: KAI
  durationMin: 242
  departures: ["06:35", "12:51", "17:00", "23:27"]
  fareMin: 190000
  fareMax: 450000
  currency: IDR
  notes: Change at Gubeng for Probolinggo and the Bali ferry. Confirm the time with KAI; the fare is an estimate.
  source:
    name: Unofficial copy of the KAI intercity timetable
    date: "2026"
  isEstimate: true

- id: surabaya-yogyakarta-train
  fromStopId: surabaya-gubeng
  toStopId: yogyakarta-tugu
  mode: train
  operator: KAI
  durationMin: 242
  departures: ["06:45", "11:05", "18:00", "20:55"]
  fareMin: 190000
  fareMax: 450000
  currency: IDR
  notes: Tugu station is at the top of Malioboro. Confirm the time with KAI; the fare is an estimate.
  source:
    name: Unofficial copy of the KAI intercity timetable
    date: "2026"
  isEstimate: true

- id: yogyakarta-malang-train
  fromStopId: yogyakarta-tugu
  toStopId: malang-railway-station
  mode: train
  operator: KAI
  durationMin: 387
  departures: ["10:35", "16:26", "21:24"]
  fareMin: 190000
  fareMax: 480000
  currency: IDR
  notes: Night trains have seats, not berths. Confirm the time with KAI; the fare is an estimate.
  source:
    name: Unofficial copy of the KAI intercity timetable
    date: "2026"
  isEstimate: true

- id: malang-yogyakarta-train
  fromStopId: malang-railway-station
  toStopId: yogyakarta-tugu
  mode: train
  operator: KAI
  durationMin: 372
  departures: ["05:10", "08:30", "16:45", "18:35"]
  fareMin: 190000
  fareMax: 480000
  currency: IDR
  notes: Night trains have seats, not berths. Confirm the time with KAI; the fare is an estimate.
  source:
    name: Unofficial copy of the KAI intercity timetable
    date: "2026"
  isEstimate: true

- id: surabaya-malang-train
  fromStopId: surabaya-gubeng
  toStopId: malang-railway-station
  mode: train
  operator: KAI
  durationMin: 118
  departures: ["08:07"]
  fareMin: 35000
  fareMax: 90000
  currency: IDR
  notes: Slower local trains also run and cost less. Confirm the time with KAI; the fare is an estimate.
  source:
    name: Unofficial copy of the KAI intercity timetable
    date: "2026"
  isEstimate: true

- id: malang-surabaya-train
  fromStopId: malang-railway-station
  toStopId: surabaya-gubeng
  mode: train
  operator: KAI
  durationMin: 120
  departures: ["13:50"]
  fareMin: 35000
  fareMax: 90000
  currency: IDR
  notes: Slower local trains also run and cost less. Confirm the time with KAI; the fare is an estimate.
  source:
    name: Unofficial copy of the KAI intercity timetable
    date: "2026"
  isEstimate: true

- id: surabaya-probolinggo-train
  fromStopId: surabaya-gubeng
  toStopId: probolinggo-railway-station
  mode: train
  operator: KAI
  durationMin: 105
  departures: ["06:32", "13:06", "16:52", "23:47"]
  fareMin: 30000
  fareMax: 200000
  currency: IDR
  notes: Take a morning train if you want a shared van up to Bromo. Confirm the time with KAI; the fare is an estimate.
  source:
    name: Unofficial copy of the KAI intercity timetable
    date: "2026"
  isEstimate: true

- id: probolinggo-surabaya-train
  fromStopId: probolinggo-railway-station
  toStopId: surabaya-gubeng
  mode: train
  operator: KAI
  durationMin: 108
  departures: ["09:43", "11:33", "17:28", "19:46"]
  fareMin: 30000
  fareMax: 200000
  currency: IDR
  notes: The station is 5 km from the Bromo van stand. Confirm the time with KAI; the fare is an estimate.
  source:
    name: Unofficial copy of the KAI intercity timetable
    date: "2026"
  isEstimate: true

- id: surabaya-banyuwangi-train
  fromStopId: surabaya-gubeng
  toStopId: banyuwangi-ketapang-station
  mode: train
  operator: KAI
  durationMin: 375
  departures: ["09:24"]
  fareMin: 88000
  fareMax: 290000
  currency: IDR
  notes: Stay on to Ketapang, a five-minute walk from the Bali ferry. An overnight train also runs. Confirm the time with KAI.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Indonesia.htm
    date: "2026-11-22"

- id: banyuwangi-surabaya-train
  fromStopId: banyuwangi-ketapang-station
  toStopId: surabaya-gubeng
  mode: train
  operator: KAI
  durationMin: 369
  departures: ["06:30", "11:00", "15:00", "22:05"]
  fareMin: 88000
  fareMax: 290000
  currency: IDR
  notes: Times are Java time, an hour behind Bali. Confirm the time and fare with KAI.
  source:
    name: Unofficial copy of the KAI intercity timetable
    date: "2026"
  isEstimate: true

- id: probolinggo-banyuwangi-train
  fromStopId: probolinggo-railway-station
  toStopId: banyuwangi-ketapang-station
  mode: train
  operator: KAI
  durationMin: 237
  departures: ["05:07", "11:36"]
  fareMin: 30000
  fareMax: 250000
  currency: IDR
  notes: Get off at Banyuwangi Kota for the town, or Ketapang for the ferry. Confirm the time with KAI; the fare is an estimate.
  source:
    name: Unofficial copy of the KAI intercity timetable
    date: "2026"
  isEstimate: true

- id: banyuwangi-probolinggo-train
  fromStopId: banyuwangi-ketapang-station
  toStopId: probolinggo-railway-station
  mode: train
  operator: KAI
  durationMin: 265
  departures: ["05:00", "07:00", "15:00", "22:05"]
  fareMin: 30000
  fareMax: 250000
  currency: IDR
  notes: Times are Java time, an hour behind Bali. Confirm the time with KAI; the fare is an estimate.
  source:
    name: Unofficial copy of the KAI intercity timetable
    date: "2026"
  isEstimate: true

- id: yogyakarta-banyuwangi-train
  fromStopId: yogyakarta-lempuyangan
  toStopId: banyuwangi-ketapang-station
  mode: train
  operator: KAI
  durationMin: 795
  departures: []
  fareMin: 95000
  fareMax: 450000
  currency: IDR
  notes: A very long day with no change of train; check which Yogyakarta station your ticket names. The fare is an estimate.
  source:
    name: Wikivoyage, relayed by the SEA-Trip project
    url: https://en.wikivoyage.org/wiki/Banyuwangi
    date: "2026-11-22"
  isEstimate: true

- id: banyuwangi-yogyakarta-train
  fromStopId: banyuwangi-ketapang-station
  toStopId: yogyakarta-lempuyangan
  mode: train
  operator: KAI
  durationMin: 795
  departures: []
  fareMin: 95000
  fareMax: 450000
  currency: IDR
  notes: A very long day with no change of train; check which Yogyakarta station your ticket names. The fare is an estimate.
  source:
    name: Wikivoyage, relayed by the SEA-Trip project
    url: https://en.wikivoyage.org/wiki/Banyuwangi
    date: "2026-11-22"
  isEstimate: true

- id: probolinggo-bromo-van
  fromStopId: probolinggo-bayuangga
  toStopId: bromo-cemoro-lawang
  mode: van
  operator: Several operators
  durationMin: 90
  departures: []
  fareMin: 50000
  fareMax: 100000
  currency: IDR
  notes: Vans wait outside the terminal and leave when full, or when passengers pay for the empty seats. Time and fare are estimates.
  isEstimate: true

- id: bromo-probolinggo-van
  fromStopId: bromo-cemoro-lawang
  toStopId: probolinggo-bayuangga
  mode: van
  operator: Several operators
  durationMin: 90
  departures: []
  fareMin: 50000
  fareMax: 100000
  currency: IDR
  notes: Vans fill most easily in mid-morning, after the sunrise crowd returns. Time and fare are estimates.
  isEstimate: true

- id: banyuwangi-gilimanuk-ferry
  fromStopId: banyuwangi-ketapang-port
  toStopId: gilimanuk-port
  mode: ferry
  operator: ASDP
  durationMin: 45
  departures: []
  fareMin: 10000
  fareMax: 16000
  currency: IDR
  bookable: false
  notes: Sails every 15 to 20 minutes, day and night. Bali is an hour ahead of Java. The fare is an estimate.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Indonesia.htm
    date: "2026-11-22"
  isEstimate: true

- id: gilimanuk-banyuwangi-ferry
  fromStopId: gilimanuk-port
  toStopId: banyuwangi-ketapang-port
  mode: ferry
  operator: ASDP
  durationMin: 45
  departures: []
  fareMin: 10000
  fareMax: 16000
  currency: IDR
  bookable: false
  notes: Sails day and night. Java is an hour behind Bali, so you land earlier than you left. The fare is an estimate.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Indonesia.htm
    date: "2026-11-22"
  isEstimate: true

- id: gilimanuk-denpasar-bus
  fromStopId: gilimanuk-bus-terminal
  toStopId: denpasar-mengwi
  mode: bus
  operator: Several operators
  durationMin: 210
  departures: []
  fareMin: 30000
  fareMax: 50000
  currency: IDR
  notes: Ask whether the bus ends at Mengwi, north-west of the city, or goes on to Ubung.
  source:
    name: Wikivoyage, relayed by the SEA-Trip project
    url: https://en.wikivoyage.org/wiki/Gilimanuk
    date: "2026-11-22"

- id: denpasar-gilimanuk-bus
  fromStopId: denpasar-mengwi
  toStopId: gilimanuk-bus-terminal
  mode: bus
  operator: Several operators
  durationMin: 210
  departures: []
  fareMin: 30000
  fareMax: 50000
  currency: IDR
  notes: Mengwi is 11 km north-west of central Denpasar. Time and fare are those of the opposite direction.
  source:
    name: Wikivoyage, relayed by the SEA-Trip project
    url: https://en.wikivoyage.org/wiki/Gilimanuk
    date: "2026-11-22"
  isEstimate: true

- id: denpasar-ubud-van
  fromStopId: denpasar-sanur
  toStopId: ubud-perama
  mode: van
  operator: Several operators
  durationMin: 75
  departures: []
  fareMin: 60000
  fareMax: 120000
  currency: IDR
  notes: A tourist shuttle; for two or more, a car may cost the same. Time and fare are estimates.
  isEstimate: true

- id: ubud-denpasar-van
  fromStopId: ubud-perama
  toStopId: denpasar-sanur
  mode: van
  operator: Several operators
  durationMin: 75
  departures: []
  fareMin: 60000
  fareMax: 120000
  currency: IDR
  notes: A tourist shuttle; for two or more, a car may cost the same. Time and fare are estimates.
  isEstimate: true

- id: denpasar-padang-bai-van
  fromStopId: denpasar-sanur
  toStopId: padang-bai-perama
  mode: van
  operator: Several operators
  durationMin: 90
  departures: []
  fareMin: 90000
  fareMax: 150000
  currency: IDR
  notes: Many fast boat tickets include this transfer. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: padang-bai-denpasar-van
  fromStopId: padang-bai-perama
  toStopId: denpasar-sanur
  mode: van
  operator: Several operators
  durationMin: 90
  departures: []
  fareMin: 90000
  fareMax: 150000
  currency: IDR
  notes: Many fast boat tickets include this transfer. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: ubud-padang-bai-van
  fromStopId: ubud-perama
  toStopId: padang-bai-perama
  mode: van
  operator: Several operators
  durationMin: 75
  departures: []
  fareMin: 75000
  fareMax: 130000
  currency: IDR
  notes: Book an early shuttle the day before to meet the morning boats. Time and fare are estimates.
  isEstimate: true

- id: padang-bai-ubud-van
  fromStopId: padang-bai-perama
  toStopId: ubud-perama
  mode: van
  operator: Several operators
  durationMin: 75
  departures: []
  fareMin: 75000
  fareMax: 130000
  currency: IDR
  notes: Reserve a seat before you land to avoid haggling at the pier. Time and fare are estimates.
  isEstimate: true

- id: denpasar-nusa-penida-ferry
  fromStopId: denpasar-sanur
  toStopId: nusa-penida-toyapakeh
  mode: ferry
  operator: Several operators
  durationMin: 45
  departures: []
  fareMin: 100000
  fareMax: 250000
  currency: IDR
  notes: Fast boats use several piers near Toyapakeh; check yours. Time and fare are estimates.
  source:
    name: Days ferry list (catgeot)
    url: https://github.com/catgeot/Days
  isEstimate: true

- id: nusa-penida-denpasar-ferry
  fromStopId: nusa-penida-toyapakeh
  toStopId: denpasar-sanur
  mode: ferry
  operator: Several operators
  durationMin: 45
  departures: []
  fareMin: 100000
  fareMax: 250000
  currency: IDR
  notes: Swell can cancel boats, so do not cross on the day of a flight. Time and fare are estimates.
  source:
    name: Days ferry list (catgeot)
    url: https://github.com/catgeot/Days
  isEstimate: true

- id: padang-bai-gili-trawangan-ferry
  fromStopId: padang-bai-fast-boat-pier
  toStopId: gili-trawangan-harbour
  mode: ferry
  operator: Several operators
  durationMin: 90
  departures: []
  fareMin: 300000
  fareMax: 650000
  currency: IDR
  notes: Fast boats mostly leave in the morning and stop in rough seas. The time is from a 2019 report and the fare is an estimate.
  source:
    name: A traveller's report on helloiamaris.blogspot.com
    url: https://helloiamaris.blogspot.com/2019/06/pengalaman-naik-fast-boat-dari-gili.html
    date: "2019-06"
  isEstimate: true

- id: gili-trawangan-padang-bai-ferry
  fromStopId: gili-trawangan-harbour
  toStopId: padang-bai-fast-boat-pier
  mode: ferry
  operator: Several operators
  durationMin: 90
  departures: []
  fareMin: 300000
  fareMax: 650000
  currency: IDR
  notes: Calls at Gili Air and Lombok can add an hour. The time is from a 2019 report and the fare is an estimate.
  source:
    name: A traveller's report on helloiamaris.blogspot.com
    url: https://helloiamaris.blogspot.com/2019/06/pengalaman-naik-fast-boat-dari-gili.html
    date: "2019-06"
  isEstimate: true

- id: padang-bai-lombok-ferry
  fromStopId: padang-bai-port
  toStopId: lombok-lembar
  mode: ferry
  operator: ASDP
  durationMin: 270
  departures: []
  fareMin: 60000
  fareMax: 75000
  currency: IDR
  bookable: false
  notes: The car ferry sails every hour or two, day and night; waiting for a berth can add an hour. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: lombok-padang-bai-ferry
  fromStopId: lombok-lembar
  toStopId: padang-bai-port
  mode: ferry
  operator: ASDP
  durationMin: 270
  departures: []
  fareMin: 60000
  fareMax: 75000
  currency: IDR
  bookable: false
  notes: The car ferry sails every hour or two, day and night; waiting for a berth can add an hour. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: lombok-gili-trawangan-ferry
  fromStopId: lombok-bangsal
  toStopId: gili-trawangan-harbour
  mode: ferry
  operator: Public boat
  durationMin: 30
  departures: []
  fareMin: 20000
  fareMax: 50000
  currency: IDR
  bookable: false
  notes: Leaves when full, roughly 08:00 to 17:00. Buy at the harbour office. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: gili-trawangan-lombok-ferry
  fromStopId: gili-trawangan-harbour
  toStopId: lombok-bangsal
  mode: ferry
  operator: Public boat
  durationMin: 30
  departures: []
  fareMin: 20000
  fareMax: 50000
  currency: IDR
  bookable: false
  notes: Leaves when full, in daylight only. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: lombok-labuan-bajo-bus
  fromStopId: lombok-mandalika
  toStopId: labuan-bajo-port
  mode: bus
  operator: Several operators
  durationMin: 1560
  departures: []
  fareMin: 400000
  fareMax: 600000
  currency: IDR
  notes: Buses across Sumbawa with two ferries and a change at Bima. Confirm that the Sape ferry sails on your day. Time and fare are estimates.
  isEstimate: true

- id: labuan-bajo-lombok-bus
  fromStopId: labuan-bajo-port
  toStopId: lombok-mandalika
  mode: bus
  operator: Several operators
  durationMin: 1560
  departures: []
  fareMin: 400000
  fareMax: 600000
  currency: IDR
  notes: Starts with the ferry to Sape, which may not sail daily, then buses across Sumbawa. Time and fare are estimates.
  isEstimate: true
