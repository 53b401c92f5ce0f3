- id: kuala-lumpur-padang-besar-train
  fromStopId: kuala-lumpur-sentral
  toStopId: padang-besar-railway-station
  mode: train
  operator: KTM ETS
  durationMin: 337
  departures: ["07:20", "09:55", "12:16", "13:20", "15:40", "17:00", "18:00", "21:15", "22:50"]
  fareMin: 80
  fareMax: 140
  currency: MYR
  notes: Both passport controls are inside Padang Besar station, and Thailand is an hour behind. The fare is an estimate.
  source:
    name: KTMB timetable via data.gov.my
    url: https://data.gov.my
    date: "2026-08"
  isEstimate: true

- id: padang-besar-kuala-lumpur-train
  fromStopId: padang-besar-railway-station
  toStopId: kuala-lumpur-sentral
  mode: train
  operator: KTM ETS
  durationMin: 345
  departures: ["07:20", "08:15", "09:45", "11:05", "12:05", "13:50", "15:00", "15:20", "17:00", "19:50"]
  fareMin: 80
  fareMax: 140
  currency: MYR
  notes: Times are Malaysian, an hour ahead of Thailand. Reserve ahead and allow an hour for passport control. The fare is an estimate.
  source:
    name: KTMB timetable via data.gov.my
    url: https://data.gov.my
    date: "2026-08"
  isEstimate: true

- id: kuala-lumpur-penang-train
  fromStopId: kuala-lumpur-sentral
  toStopId: penang-sentral
  mode: train
  operator: KTM ETS
  durationMin: 260
  departures: ["08:05", "11:40", "13:40", "14:10", "14:45", "15:55", "18:22", "19:55", "20:15"]
  fareMin: 63
  fareMax: 94
  currency: MYR
  notes: The train ends at Butterworth. The 10-minute ferry to George Town costs RM2 more and takes cards only.
  source:
    name: KTMB timetable via data.gov.my; fare from The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Malaysia.htm
    date: "2026-08"

- id: penang-kuala-lumpur-train
  fromStopId: penang-sentral
  toStopId: kuala-lumpur-sentral
  mode: train
  operator: KTM ETS
  durationMin: 260
  departures: ["05:15", "06:10", "06:30", "07:00", "07:50", "10:00", "13:05", "16:05", "18:45"]
  fareMin: 63
  fareMax: 94
  currency: MYR
  notes: Take the ferry from George Town to Butterworth first (RM2, cards only) and allow an hour for the connection.
  source:
    name: KTMB timetable via data.gov.my; fare from The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Malaysia.htm
    date: "2026-08"

- id: kuala-lumpur-ipoh-train
  fromStopId: kuala-lumpur-sentral
  toStopId: ipoh-railway-station
  mode: train
  operator: KTM ETS
  durationMin: 152
  departures: ["07:20", "08:05", "09:55", "10:50", "11:40", "12:00", "12:16", "13:20", "13:40", "14:10", "14:45", "15:40", "15:55", "17:00", "18:00", "18:22", "19:55", "20:15", "21:15", "22:50"]
  fareMin: 29
  fareMax: 44
  currency: MYR
  notes: Ipoh station is a short walk from the old town, unlike the bus terminal.
  source:
    name: KTMB timetable via data.gov.my; fare from Wikivoyage, relayed by the SEA-Trip project
    url: https://en.wikivoyage.org/wiki/Ipoh
    date: "2026-08"

- id: ipoh-kuala-lumpur-train
  fromStopId: ipoh-railway-station
  toStopId: kuala-lumpur-sentral
  mode: train
  operator: KTM ETS
  durationMin: 154
  departures: ["05:00", "06:56", "07:45", "08:11", "08:41", "09:00", "09:36", "10:21", "11:16", "11:41", "12:05", "12:46", "14:05", "14:40", "15:10", "15:55", "16:37", "17:25", "17:46", "18:20", "19:00", "20:00", "20:26", "22:50"]
  fareMin: 29
  fareMax: 44
  currency: MYR
  notes: Seats are reserved; book ahead for Sundays and holidays.
  source:
    name: KTMB timetable via data.gov.my; fare from Wikivoyage, relayed by the SEA-Trip project
    url: https://en.wikivoyage.org/wiki/Ipoh
    date: "2026-08"

- id: kuala-lumpur-johor-bahru-train
  fromStopId: kuala-lumpur-sentral
  toStopId: johor-bahru-sentral
  mode: train
  operator: KTM ETS
  durationMin: 265
  departures: ["05:45", "07:45", "07:55", "09:05", "11:10", "11:55", "13:45", "15:15", "16:20", "17:35", "20:00", "21:10", "23:00"]
  fareMin: 88
  fareMax: 156
  currency: MYR
  notes: The shuttle on to Singapore needs a separate ticket.
  source:
    name: KTMB timetable via data.gov.my; fare from The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Malaysia.htm
    date: "2026-08"

- id: johor-bahru-kuala-lumpur-train
  fromStopId: johor-bahru-sentral
  toStopId: kuala-lumpur-sentral
  mode: train
  operator: KTM ETS
  durationMin: 276
  departures: ["07:00", "07:35", "08:40", "09:55", "10:45", "11:25", "12:45", "15:00", "16:20", "17:30", "20:30", "21:25"]
  fareMin: 88
  fareMax: 156
  currency: MYR
  notes: Coming from Singapore, leave at least an hour between the shuttle and this train.
  source:
    name: KTMB timetable via data.gov.my; fare from The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Malaysia.htm
    date: "2026-08"

- id: kuala-lumpur-kuala-perlis-train
  fromStopId: kuala-lumpur-sentral
  toStopId: kuala-perlis-arau
  mode: train
  operator: KTM ETS
  durationMin: 318
  departures: ["07:20", "09:55", "12:16", "13:20", "15:40", "17:00", "18:00", "21:15", "22:50"]
  fareMin: 75
  fareMax: 135
  currency: MYR
  notes: From Arau it is about 30 minutes by taxi to the Langkawi ferry. The fare is an estimate.
  source:
    name: KTMB timetable via data.gov.my
    url: https://data.gov.my
    date: "2026-08"
  isEstimate: true

- id: kuala-perlis-kuala-lumpur-train
  fromStopId: kuala-perlis-arau
  toStopId: kuala-lumpur-sentral
  mode: train
  operator: KTM ETS
  durationMin: 327
  departures: ["07:38", "08:33", "10:03", "11:23", "12:23", "14:07", "15:18", "15:38", "17:18", "20:08"]
  fareMin: 75
  fareMax: 135
  currency: MYR
  notes: Arau is about 30 minutes by taxi from the ferry terminal. The fare is an estimate.
  source:
    name: KTMB timetable via data.gov.my
    url: https://data.gov.my
    date: "2026-08"
  isEstimate: true

- id: ipoh-penang-train
  fromStopId: ipoh-railway-station
  toStopId: penang-sentral
  mode: train
  operator: KTM ETS
  durationMin: 106
  departures: ["10:29", "13:41", "16:04", "16:34", "17:09", "18:19", "20:56", "21:59", "22:39"]
  fareMin: 30
  fareMax: 55
  currency: MYR
  notes: Reserved seats; change to the George Town ferry at Butterworth. The fare is an estimate.
  source:
    name: KTMB timetable via data.gov.my
    url: https://data.gov.my
    date: "2026-08"
  isEstimate: true

- id: penang-ipoh-train
  fromStopId: penang-sentral
  toStopId: ipoh-railway-station
  mode: train
  operator: KTM ETS
  durationMin: 104
  departures: ["05:15", "06:10", "06:30", "07:00", "07:50", "10:00", "13:05", "16:05", "18:45"]
  fareMin: 30
  fareMax: 55
  currency: MYR
  notes: Reserved seats, from Butterworth on the mainland. The fare is an estimate.
  source:
    name: KTMB timetable via data.gov.my
    url: https://data.gov.my
    date: "2026-08"
  isEstimate: true

- id: ipoh-penang-train-komuter
  fromStopId: ipoh-railway-station
  toStopId: penang-sentral
  mode: train
  operator: KTM Komuter
  durationMin: 123
  departures: ["04:40", "05:45", "06:20", "07:50", "08:55", "10:55", "12:55", "14:55", "16:50", "17:45", "18:45", "19:45"]
  fareMin: 15
  fareMax: 22
  currency: MYR
  bookable: false
  notes: A cheaper commuter train with no reservations, so you may have to stand. The fare is an estimate.
  source:
    name: KTMB timetable via data.gov.my
    url: https://data.gov.my
    date: "2026-08"
  isEstimate: true

- id: penang-ipoh-train-komuter
  fromStopId: penang-sentral
  toStopId: ipoh-railway-station
  mode: train
  operator: KTM Komuter
  durationMin: 121
  departures: ["05:30", "06:00", "07:05", "08:00", "09:10", "12:10", "14:10", "16:10", "17:40", "18:25", "19:10", "20:10"]
  fareMin: 15
  fareMax: 22
  currency: MYR
  bookable: false
  notes: A cheaper commuter train with no reservations, so you may have to stand. The fare is an estimate.
  source:
    name: KTMB timetable via data.gov.my
    url: https://data.gov.my
    date: "2026-08"
  isEstimate: true

- id: ipoh-padang-besar-train
  fromStopId: ipoh-railway-station
  toStopId: padang-besar-railway-station
  mode: train
  operator: KTM ETS
  durationMin: 187
  departures: ["01:14", "09:44", "12:19", "14:48", "15:44", "18:04", "19:24", "20:04", "23:39", "23:53"]
  fareMin: 50
  fareMax: 85
  currency: MYR
  notes: Change at the border for Hat Yai and Bangkok. The fare is an estimate.
  source:
    name: KTMB timetable via data.gov.my
    url: https://data.gov.my
    date: "2026-08"
  isEstimate: true

- id: padang-besar-ipoh-train
  fromStopId: padang-besar-railway-station
  toStopId: ipoh-railway-station
  mode: train
  operator: KTM ETS
  durationMin: 183
  departures: ["07:20", "08:15", "09:45", "11:05", "12:05", "13:50", "15:00", "15:20", "17:00", "19:50"]
  fareMin: 50
  fareMax: 85
  currency: MYR
  notes: Times are Malaysian, an hour ahead of Thailand. The fare is an estimate.
  source:
    name: KTMB timetable via data.gov.my
    url: https://data.gov.my
    date: "2026-08"
  isEstimate: true

- id: penang-padang-besar-train
  fromStopId: penang-sentral
  toStopId: padang-besar-railway-station
  mode: train
  operator: KTM Komuter
  durationMin: 118
  departures: ["05:20", "06:25", "06:55", "07:35", "08:35", "10:35", "12:35", "14:35", "15:05", "15:35", "16:35", "17:05", "17:35", "18:05", "18:40", "19:05", "19:35", "20:45", "21:40"]
  fareMin: 12
  fareMax: 12
  currency: MYR
  bookable: false
  notes: 'No reservations: buy at Butterworth station. Add the ferry crossing from George Town.'
  source:
    name: KTMB timetable via data.gov.my; fare from The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Malaysia.htm
    date: "2026-08"

- id: padang-besar-penang-train
  fromStopId: padang-besar-railway-station
  toStopId: penang-sentral
  mode: train
  operator: KTM Komuter
  durationMin: 116
  departures: ["05:20", "05:40", "06:00", "06:20", "07:35", "08:35", "10:35", "12:35", "14:35", "15:05", "15:35", "16:35", "17:05", "17:35", "18:05", "18:35", "19:05", "20:05", "21:35"]
  fareMin: 12
  fareMax: 12
  currency: MYR
  bookable: false
  notes: No reservations, so a late arrival from Thailand costs you nothing. Times are Malaysian.
  source:
    name: KTMB timetable via data.gov.my; fare from The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Malaysia.htm
    date: "2026-08"

- id: penang-kuala-perlis-train
  fromStopId: penang-sentral
  toStopId: kuala-perlis-arau
  mode: train
  operator: KTM Komuter
  durationMin: 91
  departures: ["05:20", "06:25", "06:55", "07:35", "08:35", "10:35", "12:35", "14:35", "15:05", "15:35", "16:35", "17:05", "17:35", "18:05", "18:40", "19:05", "20:45", "21:40"]
  fareMin: 9
  fareMax: 12
  currency: MYR
  bookable: false
  notes: 'The way to Langkawi now that the direct ferry has ended: take a taxi from Arau to the jetty. The fare is an estimate.'
  source:
    name: KTMB timetable via data.gov.my
    url: https://data.gov.my
    date: "2026-08"
  isEstimate: true

- id: kuala-perlis-penang-train
  fromStopId: kuala-perlis-arau
  toStopId: penang-sentral
  mode: train
  operator: KTM Komuter
  durationMin: 97
  departures: ["05:39", "05:59", "06:19", "06:39", "07:54", "08:54", "10:54", "12:54", "14:54", "15:24", "15:54", "16:54", "17:24", "17:54", "18:24", "18:54", "19:24", "20:24", "21:54"]
  fareMin: 9
  fareMax: 12
  currency: MYR
  bookable: false
  notes: Take a taxi from the jetty to Arau, about 30 minutes. The fare is an estimate.
  source:
    name: KTMB timetable via data.gov.my
    url: https://data.gov.my
    date: "2026-08"
  isEstimate: true

- id: padang-besar-kuala-perlis-train
  fromStopId: padang-besar-railway-station
  toStopId: kuala-perlis-arau
  mode: train
  operator: KTM Komuter
  durationMin: 18
  departures: ["05:20", "05:40", "06:00", "06:20", "07:35", "08:35", "10:35", "12:35", "14:35", "15:05", "15:35", "16:35", "17:05", "17:35", "18:05", "18:35", "19:05", "20:05", "21:35"]
  fareMin: 3
  fareMax: 6
  currency: MYR
  bookable: false
  notes: Get off at Arau for a taxi to the Langkawi ferry. The fare is an estimate.
  source:
    name: KTMB timetable via data.gov.my
    url: https://data.gov.my
    date: "2026-08"
  isEstimate: true

- id: kuala-perlis-padang-besar-train
  fromStopId: kuala-perlis-arau
  toStopId: padang-besar-railway-station
  mode: train
  operator: KTM Komuter
  durationMin: 19
  departures: ["06:52", "07:57", "08:27", "09:07", "10:07", "12:07", "14:07", "16:07", "16:37", "17:07", "18:07", "18:37", "19:07", "19:37", "20:12", "20:37", "21:14", "22:17", "23:12"]
  fareMin: 3
  fareMax: 6
  currency: MYR
  bookable: false
  notes: Board at Arau, about 30 minutes by taxi from the jetty. The fare is an estimate.
  source:
    name: KTMB timetable via data.gov.my
    url: https://data.gov.my
    date: "2026-08"
  isEstimate: true

- id: johor-bahru-singapore-train
  fromStopId: johor-bahru-sentral
  toStopId: singapore-woodlands
  mode: train
  operator: KTM Shuttle Tebrau
  durationMin: 5
  departures: ["05:00", "05:30", "06:00", "06:30", "07:00", "07:30", "08:45", "10:00", "11:30", "12:45", "14:00", "15:15", "16:30", "17:45", "19:00", "20:15", "21:30", "22:45"]
  fareMin: 5
  fareMax: 5
  currency: MYR
  bookable: false
  borderCrossingId: johor-causeway
  notes: Arrive 30 minutes early for passport control. The shuttle is due to end after the RTS Link opens, so check that it still runs. The fare is an estimate.
  source:
    name: KTMB timetable via data.gov.my
    url: https://data.gov.my
    date: "2026-08"
  isEstimate: true

- id: singapore-johor-bahru-train
  fromStopId: singapore-woodlands
  toStopId: johor-bahru-sentral
  mode: train
  operator: KTM Shuttle Tebrau
  durationMin: 5
  departures: ["08:30", "09:45", "11:00", "12:30", "13:45", "15:00", "16:15", "17:30", "18:45", "20:00", "21:15", "22:30", "23:45"]
  fareMin: 16.1
  fareMax: 16.1
  currency: MYR
  bookable: false
  borderCrossingId: johor-causeway
  notes: Book ahead and arrive 30 minutes early for passport control. The shuttle is due to end after the RTS Link opens, so check that it still runs.
  source:
    name: KTMB timetable via data.gov.my; fare from The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Malaysia.htm
    date: "2026-08"

- id: johor-bahru-singapore-bus
  fromStopId: johor-bahru-sentral
  toStopId: singapore-queen-street
  mode: bus
  operator: Several operators
  durationMin: 90
  departures: []
  fareMin: 4
  fareMax: 6
  currency: MYR
  bookable: false
  borderCrossingId: johor-causeway
  notes: Get off with your bags at each checkpoint and keep your ticket for the next bus. Queues can add hours at weekends. Time and fare are estimates.
  isEstimate: true

- id: singapore-johor-bahru-bus
  fromStopId: singapore-queen-street
  toStopId: johor-bahru-sentral
  mode: bus
  operator: Several operators
  durationMin: 90
  departures: []
  fareMin: 4
  fareMax: 6
  currency: SGD
  bookable: false
  borderCrossingId: johor-causeway
  notes: Get off with your bags at each checkpoint and keep your ticket for the next bus. Queues can add hours at weekends. Time and fare are estimates.
  isEstimate: true

- id: singapore-malacca-bus
  fromStopId: singapore-city-centre
  toStopId: malacca-sentral
  mode: bus
  operator: Several operators
  durationMin: 300
  departures: []
  fareMin: 25
  fareMax: 40
  currency: SGD
  borderCrossingId: tuas-second-link
  notes: Allow 4½ to 5½ hours. Each company has its own pickup point, and some use the Causeway. The fare is an estimate.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Malaysia.htm
    date: "2026-11-22"
  isEstimate: true

- id: malacca-singapore-bus
  fromStopId: malacca-sentral
  toStopId: singapore-city-centre
  mode: bus
  operator: Several operators
  durationMin: 300
  departures: []
  fareMin: 30
  fareMax: 55
  currency: MYR
  borderCrossingId: tuas-second-link
  notes: Check the drop-off point in Singapore when you book. The fare is an estimate and the time is that of the opposite direction.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Malaysia.htm
    date: "2026-11-22"
  isEstimate: true

- id: singapore-kuala-lumpur-bus
  fromStopId: singapore-city-centre
  toStopId: kuala-lumpur-tbs
  mode: bus
  operator: Several operators
  durationMin: 360
  departures: []
  fareMin: 25
  fareMax: 50
  currency: SGD
  borderCrossingId: tuas-second-link
  notes: Each company has its own pickup point, and some use the Causeway. Time and fare are estimates.
  isEstimate: true

- id: kuala-lumpur-singapore-bus
  fromStopId: kuala-lumpur-tbs
  toStopId: singapore-city-centre
  mode: bus
  operator: Several operators
  durationMin: 360
  departures: []
  fareMin: 45
  fareMax: 90
  currency: MYR
  borderCrossingId: tuas-second-link
  notes: Take all luggage through Singapore's checkpoint. Time and fare are estimates.
  isEstimate: true

- id: johor-bahru-kota-bharu-train
  fromStopId: johor-bahru-sentral
  toStopId: kota-bharu-wakaf-bharu
  mode: train
  operator: KTM Ekspres Rakyat Timuran
  durationMin: 935
  departures: ["19:30"]
  fareMin: 45
  fareMax: 70
  currency: MYR
  notes: The overnight Jungle Railway train; book a berth early. Wakaf Bharu is a short taxi ride from Kota Bharu. The fare is an estimate.
  source:
    name: KTMB timetable via data.gov.my
    url: https://data.gov.my
    date: "2026-08"
  isEstimate: true

- id: kota-bharu-johor-bahru-train
  fromStopId: kota-bharu-wakaf-bharu
  toStopId: johor-bahru-sentral
  mode: train
  operator: KTM Ekspres Rakyat Timuran
  durationMin: 925
  departures: ["21:15"]
  fareMin: 45
  fareMax: 70
  currency: MYR
  notes: The overnight Jungle Railway train; book a berth early. Wakaf Bharu is a short taxi ride from Kota Bharu. The fare is an estimate.
  source:
    name: KTMB timetable via data.gov.my
    url: https://data.gov.my
    date: "2026-08"
  isEstimate: true

- id: kuala-lumpur-malacca-bus
  fromStopId: kuala-lumpur-tbs
  toStopId: malacca-sentral
  mode: bus
  operator: Several operators
  durationMin: 165
  departures: []
  fareMin: 10
  fareMax: 14
  currency: MYR
  notes: Two or three buses an hour. Melaka Sentral is about 3 km from the old town.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Malaysia.htm
    date: "2026-11-22"

- id: malacca-kuala-lumpur-bus
  fromStopId: malacca-sentral
  toStopId: kuala-lumpur-tbs
  mode: bus
  operator: Several operators
  durationMin: 165
  departures: []
  fareMin: 10
  fareMax: 14
  currency: MYR
  notes: Buses run through the day. Time and fare are those of the opposite direction.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Malaysia.htm
    date: "2026-11-22"
  isEstimate: true

- id: kuala-lumpur-cameron-highlands-bus
  fromStopId: kuala-lumpur-tbs
  toStopId: cameron-highlands-tanah-rata
  mode: bus
  operator: Several operators
  durationMin: 285
  departures: []
  fareMin: 48
  fareMax: 48
  currency: MYR
  notes: Buses leave between 08:30 and 15:30. The last stretch is very winding.
  source:
    name: Wikivoyage, relayed by the SEA-Trip project
    url: https://en.wikivoyage.org/wiki/Cameron_Highlands
    date: "2026-11-22"

- id: cameron-highlands-kuala-lumpur-bus
  fromStopId: cameron-highlands-tanah-rata
  toStopId: kuala-lumpur-tbs
  mode: bus
  operator: Several operators
  durationMin: 285
  departures: []
  fareMin: 48
  fareMax: 48
  currency: MYR
  notes: Sit near the front for the descent. Time and fare are those of the opposite direction.
  source:
    name: Wikivoyage, relayed by the SEA-Trip project
    url: https://en.wikivoyage.org/wiki/Cameron_Highlands
    date: "2026-11-22"
  isEstimate: true

- id: kuala-lumpur-penang-bus
  fromStopId: kuala-lumpur-tbs
  toStopId: penang-sungai-nibong
  mode: bus
  operator: Several operators
  durationMin: 300
  departures: []
  fareMin: 35
  fareMax: 55
  currency: MYR
  notes: Sungai Nibong is on the island, about 9 km south of George Town. Time and fare are estimates.
  isEstimate: true

- id: penang-kuala-lumpur-bus
  fromStopId: penang-sungai-nibong
  toStopId: kuala-lumpur-tbs
  mode: bus
  operator: Several operators
  durationMin: 300
  departures: []
  fareMin: 35
  fareMax: 55
  currency: MYR
  notes: Sungai Nibong is on the island, about 9 km south of George Town. Time and fare are estimates.
  isEstimate: true

- id: kuala-lumpur-kuala-perlis-bus
  fromStopId: kuala-lumpur-tbs
  toStopId: kuala-perlis-bus-terminal
  mode: bus
  operator: Several operators
  durationMin: 450
  departures: []
  fareMin: 50
  fareMax: 70
  currency: MYR
  notes: The terminal is a short walk from the Langkawi ferry. Time and fare are estimates.
  isEstimate: true

- id: kuala-perlis-kuala-lumpur-bus
  fromStopId: kuala-perlis-bus-terminal
  toStopId: kuala-lumpur-tbs
  mode: bus
  operator: Several operators
  durationMin: 450
  departures: []
  fareMin: 50
  fareMax: 70
  currency: MYR
  notes: The terminal is a short walk from the Langkawi ferry. Time and fare are estimates.
  isEstimate: true

- id: kuala-lumpur-kuala-besut-bus
  fromStopId: kuala-lumpur-tbs
  toStopId: kuala-besut-bus-terminal
  mode: bus
  operator: Several operators
  durationMin: 510
  departures: []
  fareMin: 48
  fareMax: 70
  currency: MYR
  notes: Take a night bus to catch a morning boat to the Perhentians. Time and fare are estimates.
  isEstimate: true

- id: kuala-besut-kuala-lumpur-bus
  fromStopId: kuala-besut-bus-terminal
  toStopId: kuala-lumpur-tbs
  mode: bus
  operator: Several operators
  durationMin: 510
  departures: []
  fareMin: 48
  fareMax: 70
  currency: MYR
  notes: Leave a wide margin after the boat from the islands. Time and fare are estimates.
  isEstimate: true

- id: kuala-lumpur-kota-bharu-bus
  fromStopId: kuala-lumpur-tbs
  toStopId: kota-bharu-bus-terminal
  mode: bus
  operator: Several operators
  durationMin: 510
  departures: []
  fareMin: 45
  fareMax: 70
  currency: MYR
  notes: Sells out well before Hari Raya. Time and fare are estimates.
  isEstimate: true

- id: kota-bharu-kuala-lumpur-bus
  fromStopId: kota-bharu-bus-terminal
  toStopId: kuala-lumpur-tbs
  mode: bus
  operator: Several operators
  durationMin: 510
  departures: []
  fareMin: 45
  fareMax: 70
  currency: MYR
  notes: Sells out well before Hari Raya. Time and fare are estimates.
  isEstimate: true

- id: malacca-johor-bahru-bus
  fromStopId: malacca-sentral
  toStopId: johor-bahru-larkin
  mode: bus
  operator: Several operators
  durationMin: 180
  departures: []
  fareMin: 20
  fareMax: 30
  currency: MYR
  notes: Larkin is about 4 km from JB Sentral and the Causeway. Time and fare are estimates.
  isEstimate: true

- id: johor-bahru-malacca-bus
  fromStopId: johor-bahru-larkin
  toStopId: malacca-sentral
  mode: bus
  operator: Several operators
  durationMin: 180
  departures: []
  fareMin: 20
  fareMax: 30
  currency: MYR
  notes: Larkin is about 4 km from JB Sentral and the Causeway. Time and fare are estimates.
  isEstimate: true

- id: ipoh-cameron-highlands-bus
  fromStopId: ipoh-meru-raya
  toStopId: cameron-highlands-tanah-rata
  mode: bus
  operator: Several operators
  durationMin: 135
  departures: []
  fareMin: 20
  fareMax: 30
  currency: MYR
  notes: Ipoh's terminal is 8 km north of the old town. Time and fare are estimates.
  isEstimate: true

- id: cameron-highlands-ipoh-bus
  fromStopId: cameron-highlands-tanah-rata
  toStopId: ipoh-meru-raya
  mode: bus
  operator: Several operators
  durationMin: 135
  departures: []
  fareMin: 20
  fareMax: 30
  currency: MYR
  notes: Ipoh's terminal is 8 km north of the old town. Time and fare are estimates.
  isEstimate: true

- id: cameron-highlands-penang-bus
  fromStopId: cameron-highlands-tanah-rata
  toStopId: penang-sungai-nibong
  mode: bus
  operator: Several operators
  durationMin: 285
  departures: []
  fareMin: 38
  fareMax: 50
  currency: MYR
  notes: If your bus calls at Butterworth, the ferry from there is the quicker way into George Town. Time and fare are estimates.
  isEstimate: true

- id: penang-cameron-highlands-bus
  fromStopId: penang-sungai-nibong
  toStopId: cameron-highlands-tanah-rata
  mode: bus
  operator: Several operators
  durationMin: 285
  departures: []
  fareMin: 38
  fareMax: 50
  currency: MYR
  notes: Keep a warm layer out of the hold for your arrival. Time and fare are estimates.
  isEstimate: true

- id: cameron-highlands-kuala-besut-van
  fromStopId: cameron-highlands-tanah-rata
  toStopId: kuala-besut-jetty
  mode: van
  operator: Several operators
  durationMin: 360
  departures: []
  fareMin: 90
  fareMax: 140
  currency: MYR
  notes: A tourist shuttle in the island season only; ask whether the boat is included. Time and fare are estimates.
  isEstimate: true

- id: kuala-besut-cameron-highlands-van
  fromStopId: kuala-besut-jetty
  toStopId: cameron-highlands-tanah-rata
  mode: van
  operator: Several operators
  durationMin: 360
  departures: []
  fareMin: 90
  fareMax: 140
  currency: MYR
  notes: A tourist shuttle in the island season only; ask whether the boat is included. Time and fare are estimates.
  isEstimate: true

- id: kota-bharu-kuala-besut-bus
  fromStopId: kota-bharu-bus-station
  toStopId: kuala-besut-bus-terminal
  mode: bus
  operator: Several operators
  durationMin: 110
  departures: []
  fareMin: 5
  fareMax: 10
  currency: MYR
  notes: A slow local bus; start early to make the last boat. Time and fare are estimates.
  isEstimate: true
  bookable: false

- id: kuala-besut-kota-bharu-bus
  fromStopId: kuala-besut-bus-terminal
  toStopId: kota-bharu-bus-station
  mode: bus
  operator: Several operators
  durationMin: 110
  departures: []
  fareMin: 5
  fareMax: 10
  currency: MYR
  notes: A slow local bus; take a taxi if you have a flight. Time and fare are estimates.
  isEstimate: true
  bookable: false

- id: kuala-besut-perhentian-islands-ferry
  fromStopId: kuala-besut-jetty
  toStopId: perhentian-islands-long-beach
  mode: ferry
  operator: Several operators
  durationMin: 45
  departures: []
  fareMin: 23
  fareMax: 35
  currency: MYR
  notes: 30 to 90 minutes by boat type. The fare is half the RM45–70 return; a RM30 park fee is extra. Mostly suspended from November to February.
  source:
    name: Wikivoyage, relayed by the SEA-Trip project
    url: https://en.wikivoyage.org/wiki/Perhentian_Islands
    date: "2026-11-22"
  isEstimate: true

- id: perhentian-islands-kuala-besut-ferry
  fromStopId: perhentian-islands-long-beach
  toStopId: kuala-besut-jetty
  mode: ferry
  operator: Several operators
  durationMin: 45
  departures: []
  fareMin: 23
  fareMax: 35
  currency: MYR
  notes: Confirm your pickup the day before. The fare is half the RM45–70 return. Mostly suspended from November to February.
  source:
    name: Wikivoyage, relayed by the SEA-Trip project
    url: https://en.wikivoyage.org/wiki/Perhentian_Islands
    date: "2026-11-22"
  isEstimate: true

- id: kuala-perlis-langkawi-ferry
  fromStopId: kuala-perlis-ferry-terminal
  toStopId: langkawi-kuah
  mode: ferry
  operator: Langkawi Ferry Line
  durationMin: 75
  departures: []
  fareMin: 35
  fareMax: 35
  currency: MYR
  notes: This is the fare for foreigners. Pantai Cenang is a further taxi ride from Kuah.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Malaysia.htm
    date: "2026-11-22"

- id: langkawi-kuala-perlis-ferry
  fromStopId: langkawi-kuah
  toStopId: kuala-perlis-ferry-terminal
  mode: ferry
  operator: Langkawi Ferry Line
  durationMin: 75
  departures: []
  fareMin: 35
  fareMax: 35
  currency: MYR
  notes: Time and fare are those of the opposite direction. Take a taxi to Arau for trains.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Malaysia.htm
    date: "2026-11-22"
  isEstimate: true

- id: kuching-miri-bus
  fromStopId: kuching-sentral
  toStopId: miri-sentral
  mode: bus
  operator: Several operators
  durationMin: 840
  departures: []
  fareMin: 80
  fareMax: 110
  currency: MYR
  notes: Mostly overnight, in seats. Compare the flight before booking. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: miri-kuching-bus
  fromStopId: miri-sentral
  toStopId: kuching-sentral
  mode: bus
  operator: Several operators
  durationMin: 840
  departures: []
  fareMin: 80
  fareMax: 110
  currency: MYR
  notes: Mostly overnight, in seats. Compare the flight before booking. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: miri-bandar-seri-begawan-van
  fromStopId: miri-sentral
  toStopId: bandar-seri-begawan-city-centre
  mode: van
  operator: Several operators
  durationMin: 240
  departures: []
  fareMin: 60
  fareMax: 100
  currency: MYR
  borderCrossingId: sungai-tujuh
  notes: Scheduled coaches come and go, so ask your hostel to book a shared van. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: bandar-seri-begawan-miri-van
  fromStopId: bandar-seri-begawan-city-centre
  toStopId: miri-sentral
  mode: van
  operator: Several operators
  durationMin: 240
  departures: []
  fareMin: 20
  fareMax: 30
  currency: BND
  borderCrossingId: sungai-tujuh
  notes: Scheduled coaches come and go, so ask your hostel to book a shared van. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: miri-kota-kinabalu-bus
  fromStopId: miri-sentral
  toStopId: kota-kinabalu-city-centre
  mode: bus
  operator: Several operators
  durationMin: 660
  departures: []
  fareMin: 100
  fareMax: 150
  currency: MYR
  notes: The road crosses Brunei twice, so you must be eligible to enter it and have spare passport pages. Confirm that the bus runs on your day. Time and fare are estimates.
  isEstimate: true

- id: kota-kinabalu-miri-bus
  fromStopId: kota-kinabalu-city-centre
  toStopId: miri-sentral
  mode: bus
  operator: Several operators
  durationMin: 660
  departures: []
  fareMin: 100
  fareMax: 150
  currency: MYR
  notes: The road crosses Brunei twice, so you must be eligible to enter it and have spare passport pages. Confirm that the bus runs on your day. Time and fare are estimates.
  isEstimate: true
