- id: ho-chi-minh-city-phnom-penh-bus
  fromStopId: ho-chi-minh-city-pham-ngu-lao
  toStopId: phnom-penh-bus-station
  mode: bus
  operator: Giant Ibis
  durationMin: 420
  departures: ["08:00", "09:45"]
  fareMin: 25
  fareMax: 35
  currency: USD
  borderCrossingId: moc-bai-bavet
  notes: The crew helps with the paperwork at Moc Bai. Departure times are approximate.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: phnom-penh-ho-chi-minh-city-bus
  fromStopId: phnom-penh-bus-station
  toStopId: ho-chi-minh-city-pham-ngu-lao
  mode: bus
  operator: Giant Ibis
  durationMin: 420
  departures: ["08:00", "09:45"]
  fareMin: 25
  fareMax: 35
  currency: USD
  borderCrossingId: moc-bai-bavet
  notes: "Vietnam issues no visa at the border: if you need an e-visa, name Moc Bai as your entry point. Departure times are approximate."
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: ho-chi-minh-city-phnom-penh-bus-budget
  fromStopId: ho-chi-minh-city-pham-ngu-lao
  toStopId: phnom-penh-bus-station
  mode: bus
  operator: Several operators
  durationMin: 450
  departures: []
  fareMin: 15
  fareMax: 25
  currency: USD
  borderCrossingId: moc-bai-bavet
  notes: Several companies run through the day. Ask what the crew charges to arrange a visa before you hand over your passport.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: phnom-penh-ho-chi-minh-city-bus-budget
  fromStopId: phnom-penh-bus-station
  toStopId: ho-chi-minh-city-pham-ngu-lao
  mode: bus
  operator: Several operators
  durationMin: 450
  departures: []
  fareMin: 15
  fareMax: 25
  currency: USD
  borderCrossingId: moc-bai-bavet
  notes: "Each company leaves from its own office. Vietnam issues no visa at the border: if you need an e-visa, name Moc Bai as your entry point."
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: chau-doc-phnom-penh-ferry
  fromStopId: chau-doc-pier
  toStopId: phnom-penh-river-port
  mode: ferry
  operator: Hang Chau
  durationMin: 300
  departures: []
  fareMin: 35
  fareMax: 35
  currency: USD
  borderCrossingId: vinh-xuong-kaam-samnor
  notes: A morning boat up the Mekong; confirm the pier when you book. The Cambodian e-visa is not accepted, so bring US dollars for a visa on arrival.
  source:
    name: Trains overland planner
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: phnom-penh-chau-doc-ferry
  fromStopId: phnom-penh-river-port
  toStopId: chau-doc-pier
  mode: ferry
  operator: Hang Chau
  durationMin: 300
  departures: []
  fareMin: 35
  fareMax: 35
  currency: USD
  borderCrossingId: vinh-xuong-kaam-samnor
  notes: "Vietnam issues no visa at the border: if you need an e-visa, name Vinh Xuong as your entry point. Duration and fare are estimated from the opposite direction."
  source:
    name: Trains overland planner
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: kampot-ha-tien-van
  fromStopId: kampot-bus-station
  toStopId: ha-tien-bus-station
  mode: van
  operator: Several operators
  durationMin: 165
  departures: []
  fareMin: 12
  fareMax: 20
  currency: USD
  borderCrossingId: ha-tien-prek-chak
  notes: "One or two vans a day; take the early one for a Phu Quoc ferry. Vietnam issues no visa at the border: if you need an e-visa, name Ha Tien as your entry point."
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: ha-tien-kampot-van
  fromStopId: ha-tien-bus-station
  toStopId: kampot-bus-station
  mode: van
  operator: Several operators
  durationMin: 165
  departures: []
  fareMin: 12
  fareMax: 20
  currency: USD
  borderCrossingId: ha-tien-prek-chak
  notes: Bring US dollars and a photo for the Cambodian visa on arrival. Duration and fare are estimated from the opposite direction.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: kep-ha-tien-van
  fromStopId: kep-bus-station
  toStopId: ha-tien-bus-station
  mode: van
  operator: Several operators
  durationMin: 120
  departures: []
  fareMin: 10
  fareMax: 18
  currency: USD
  borderCrossingId: ha-tien-prek-chak
  notes: "The van from Kampot usually collects in Kep. Vietnam issues no visa at the border: if you need an e-visa, name Ha Tien as your entry point. Duration and fare are estimates."
  isEstimate: true

- id: ha-tien-kep-van
  fromStopId: ha-tien-bus-station
  toStopId: kep-bus-station
  mode: van
  operator: Several operators
  durationMin: 120
  departures: []
  fareMin: 10
  fareMax: 18
  currency: USD
  borderCrossingId: ha-tien-prek-chak
  notes: Ask for Kep when you book the Kampot van. Duration and fare are estimates.
  isEstimate: true

- id: hanoi-vientiane-sleeper-bus
  fromStopId: hanoi-nuoc-ngam-bus-station
  toStopId: vientiane-southern-bus-station
  mode: sleeperBus
  operator: Several operators
  durationMin: 1380
  departures: ["18:00"]
  fareMin: 800000
  fareMax: 900000
  currency: VND
  borderCrossingId: cau-treo-nam-phao
  notes: May run only three days a week, and the time is approximate. Laos issues no visa at this border and refuses its e-visa, so get one from an embassy if you need it.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: vientiane-hanoi-sleeper-bus
  fromStopId: vientiane-southern-bus-station
  toStopId: hanoi-nuoc-ngam-bus-station
  mode: sleeperBus
  operator: Several operators
  durationMin: 1320
  departures: []
  fareMin: 30
  fareMax: 42
  currency: USD
  borderCrossingId: cau-treo-nam-phao
  notes: "The bus station is about 30 minutes from the centre. Vietnam issues no visa at the border: if you need an e-visa, name Cau Treo as your entry point."
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: vinh-vientiane-sleeper-bus
  fromStopId: vinh-bus-station
  toStopId: vientiane-southern-bus-station
  mode: sleeperBus
  operator: Several operators
  durationMin: 840
  departures: []
  fareMin: 25
  fareMax: 35
  currency: USD
  borderCrossingId: cau-treo-nam-phao
  notes: Confirm which of Vinh's bus stations it leaves from. Laos issues no visa at this border and refuses its e-visa, so get one from an embassy if you need it. Duration and fare are estimates.
  isEstimate: true

- id: vientiane-vinh-sleeper-bus
  fromStopId: vientiane-southern-bus-station
  toStopId: vinh-bus-station
  mode: sleeperBus
  operator: Several operators
  durationMin: 840
  departures: []
  fareMin: 25
  fareMax: 35
  currency: USD
  borderCrossingId: cau-treo-nam-phao
  notes: "Change to the railway at Vinh for Hanoi or Hue. Vietnam issues no visa at the border: if you need an e-visa, name Cau Treo as your entry point. Duration and fare are estimates."
  isEstimate: true

- id: hanoi-luang-prabang-sleeper-bus
  fromStopId: hanoi-nuoc-ngam-bus-station
  toStopId: luang-prabang-bus-station
  mode: sleeperBus
  operator: Several operators
  durationMin: 1500
  departures: []
  fareMin: 54
  fareMax: 54
  currency: USD
  borderCrossingId: nam-can-nam-kan
  notes: More than a day on mountain roads. Ask the operator which crossing it uses; none of the northern ones issues a Lao visa or accepts the e-visa.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Laos.htm
    date: "2026-11-18"
  isEstimate: true

- id: luang-prabang-hanoi-sleeper-bus
  fromStopId: luang-prabang-bus-station
  toStopId: hanoi-nuoc-ngam-bus-station
  mode: sleeperBus
  operator: Several operators
  durationMin: 1500
  departures: []
  fareMin: 54
  fareMax: 54
  currency: USD
  borderCrossingId: nam-can-nam-kan
  notes: Ask the operator which crossing it uses before you apply for a Vietnamese e-visa. Duration and fare are estimated from the opposite direction.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Laos.htm
    date: "2026-11-18"
  isEstimate: true

- id: vinh-phonsavan-bus
  fromStopId: vinh-bus-station
  toStopId: phonsavan-bus-station
  mode: bus
  operator: Several operators
  durationMin: 720
  departures: []
  fareMin: 20
  fareMax: 30
  currency: USD
  borderCrossingId: nam-can-nam-kan
  notes: Does not run every day. Laos issues no visa at this border and refuses its e-visa, so get one from an embassy if you need it. Duration and fare are estimates.
  isEstimate: true

- id: phonsavan-vinh-bus
  fromStopId: phonsavan-bus-station
  toStopId: vinh-bus-station
  mode: bus
  operator: Several operators
  durationMin: 720
  departures: []
  fareMin: 20
  fareMax: 30
  currency: USD
  borderCrossingId: nam-can-nam-kan
  notes: "Does not run every day. Vietnam issues no visa at the border: if you need an e-visa, name Nam Can as your entry point. Duration and fare are estimates."
  isEstimate: true

- id: dien-bien-phu-muang-khua-bus
  fromStopId: dien-bien-phu-bus-station
  toStopId: muang-khua-bus-station
  mode: bus
  operator: Several operators
  durationMin: 360
  departures: []
  fareMin: 7
  fareMax: 15
  currency: USD
  borderCrossingId: tay-trang-pang-hok
  notes: An early minibus that also delivers freight; buy a seat the day before. Laos issues no visa at this border and refuses its e-visa, so get one from an embassy if you need it. The fare is an estimate.
  source:
    name: Rusty Compass
    url: https://rustycompass.com/blog/road-trip-dien-bien-phu-vietnam-to-muang-khua-laos-249
  isEstimate: true

- id: muang-khua-dien-bien-phu-bus
  fromStopId: muang-khua-bus-station
  toStopId: dien-bien-phu-bus-station
  mode: bus
  operator: Several operators
  durationMin: 360
  departures: []
  fareMin: 7
  fareMax: 15
  currency: USD
  borderCrossingId: tay-trang-pang-hok
  notes: "Vietnam issues no visa at the border: if you need an e-visa, name Tay Trang as your entry point. Duration and fare are estimated from the opposite direction."
  source:
    name: Rusty Compass
    url: https://rustycompass.com/blog/road-trip-dien-bien-phu-vietnam-to-muang-khua-laos-249
  isEstimate: true

- id: hue-savannakhet-bus
  fromStopId: hue-southern-bus-station
  toStopId: savannakhet-bus-station
  mode: bus
  operator: Several operators
  durationMin: 540
  departures: []
  fareMin: 250000
  fareMax: 400000
  currency: VND
  borderCrossingId: lao-bao-dansavanh
  notes: A morning bus through the only crossing from Vietnam that issues a Lao visa on arrival.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: savannakhet-hue-bus
  fromStopId: savannakhet-bus-station
  toStopId: hue-southern-bus-station
  mode: bus
  operator: Several operators
  durationMin: 690
  departures: []
  fareMin: 30
  fareMax: 45
  currency: USD
  borderCrossingId: lao-bao-dansavanh
  notes: "May not run every day. Vietnam issues no visa at the border: if you need an e-visa, name Lao Bao as your entry point."
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: kon-tum-pakse-bus
  fromStopId: kon-tum-bus-station
  toStopId: pakse-bus-station
  mode: bus
  operator: Several operators
  durationMin: 600
  departures: []
  fareMin: 18
  fareMax: 28
  currency: USD
  borderCrossingId: bo-y-phou-keua
  notes: Runs by way of Attapeu; confirm the pickup point. Laos issues no visa at this border and refuses its e-visa, so get one from an embassy if you need it. Duration and fare are estimates.
  isEstimate: true

- id: pakse-kon-tum-bus
  fromStopId: pakse-bus-station
  toStopId: kon-tum-bus-station
  mode: bus
  operator: Several operators
  durationMin: 600
  departures: []
  fareMin: 18
  fareMax: 28
  currency: USD
  borderCrossingId: bo-y-phou-keua
  notes: "Runs by way of Attapeu. Vietnam issues no visa at the border: if you need an e-visa, name Bo Y as your entry point. Duration and fare are estimates."
  isEstimate: true

- id: bangkok-vientiane-train
  fromStopId: bangkok-krung-thep-aphiwat
  toStopId: vientiane-khamsavath
  mode: train
  operator: State Railway of Thailand
  durationMin: 750
  departures: ["21:25"]
  fareMin: 784
  fareMax: 874
  currency: THB
  borderCrossingId: nong-khai-khamsavath
  notes: Train 133; fares are for second-class bunks. Trains to Luang Prabang use a different station across the city, so allow two hours to change.
  source:
    name: State Railway of Thailand timetable (third-party copy) and The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Laos.htm
    date: "2026-11-18"

- id: vientiane-bangkok-train
  fromStopId: vientiane-khamsavath
  toStopId: bangkok-krung-thep-aphiwat
  mode: train
  operator: State Railway of Thailand
  durationMin: 780
  departures: []
  fareMin: 574
  fareMax: 900
  currency: THB
  borderCrossingId: nong-khai-khamsavath
  notes: Train 134 runs overnight from Khamsavath, not the Laos–China Railway station. Arrive early to clear Lao immigration.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: bangkok-vientiane-bus
  fromStopId: bangkok-mo-chit
  toStopId: vientiane-central-bus-station
  mode: bus
  operator: Several operators
  durationMin: 720
  departures: []
  fareMin: 600
  fareMax: 1100
  currency: THB
  borderCrossingId: friendship-bridge-1
  notes: A night coach with reclining seats. Everyone gets off at both ends of the bridge.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: vientiane-bangkok-bus
  fromStopId: vientiane-central-bus-station
  toStopId: bangkok-mo-chit
  mode: bus
  operator: Several operators
  durationMin: 720
  departures: []
  fareMin: 600
  fareMax: 1100
  currency: THB
  borderCrossingId: friendship-bridge-1
  notes: A night coach with reclining seats. Complete the Thai digital arrival card before you board.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: nong-khai-vientiane-bus
  fromStopId: nong-khai-bus-station
  toStopId: vientiane-central-bus-station
  mode: bus
  operator: Thai–Lao International Bus
  durationMin: 90
  departures: []
  fareMin: 55
  fareMax: 100
  currency: THB
  bookable: false
  borderCrossingId: friendship-bridge-1
  notes: The bus may not wait for a visa on arrival; the bridge shuttle and a tuk-tuk are the fallback. Duration and fare are estimates.
  isEstimate: true

- id: vientiane-nong-khai-bus
  fromStopId: vientiane-central-bus-station
  toStopId: nong-khai-bus-station
  mode: bus
  operator: Thai–Lao International Bus
  durationMin: 90
  departures: []
  fareMin: 55
  fareMax: 100
  currency: THB
  bookable: false
  borderCrossingId: friendship-bridge-1
  notes: Show your passport to buy a ticket at the counter. Duration and fare are estimates.
  isEstimate: true

- id: udon-thani-vientiane-bus
  fromStopId: udon-thani-bus-station
  toStopId: vientiane-central-bus-station
  mode: bus
  operator: Thai–Lao International Bus
  durationMin: 150
  departures: []
  fareMin: 80
  fareMax: 150
  currency: THB
  bookable: false
  borderCrossingId: friendship-bridge-1
  notes: Ask at the counter whether the bus waits for a visa on arrival. Duration and fare are estimates.
  isEstimate: true

- id: vientiane-udon-thani-bus
  fromStopId: vientiane-central-bus-station
  toStopId: udon-thani-bus-station
  mode: bus
  operator: Thai–Lao International Bus
  durationMin: 150
  departures: []
  fareMin: 80
  fareMax: 150
  currency: THB
  bookable: false
  borderCrossingId: friendship-bridge-1
  notes: Useful for Udon Thani's trains and domestic flights. Duration and fare are estimates.
  isEstimate: true

- id: huay-xai-chiang-khong-bus
  fromStopId: huay-xai-bus-station
  toStopId: chiang-khong-bus-station
  mode: bus
  operator: Friendship Bridge IV shuttle
  durationMin: 90
  departures: []
  fareMin: 20
  fareMax: 40
  currency: THB
  bookable: false
  borderCrossingId: friendship-bridge-4
  notes: "The fare covers only the bridge shuttle: add a tuk-tuk on each side. The duration allows for both border posts."
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: chiang-khong-huay-xai-bus
  fromStopId: chiang-khong-bus-station
  toStopId: huay-xai-bus-station
  mode: bus
  operator: Friendship Bridge IV shuttle
  durationMin: 90
  departures: []
  fareMin: 20
  fareMax: 40
  currency: THB
  bookable: false
  borderCrossingId: friendship-bridge-4
  notes: "The fare covers only the bridge shuttle: add a tuk-tuk on each side. Bring US dollars and a photo for a Lao visa on arrival. Duration and fare are estimated from the opposite direction."
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: ubon-ratchathani-pakse-bus
  fromStopId: ubon-ratchathani-bus-station
  toStopId: pakse-bus-station
  mode: bus
  operator: Thai–Lao International Bus
  durationMin: 210
  departures: []
  fareMin: 200
  fareMax: 350
  currency: THB
  borderCrossingId: chong-mek-vang-tao
  notes: About two buses a day. The Lao e-visa is not accepted, so bring cash and a photo for a visa on arrival.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: pakse-ubon-ratchathani-bus
  fromStopId: pakse-bus-station
  toStopId: ubon-ratchathani-bus-station
  mode: bus
  operator: Thai–Lao International Bus
  durationMin: 210
  departures: []
  fareMin: 200
  fareMax: 350
  currency: THB
  borderCrossingId: chong-mek-vang-tao
  notes: About two buses a day. Confirm which Pakse terminal yours leaves from.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: pakse-bangkok-bus
  fromStopId: pakse-bus-station
  toStopId: bangkok-mo-chit
  mode: bus
  operator: Several operators
  durationMin: 870
  departures: []
  fareMin: 700
  fareMax: 1100
  currency: THB
  borderCrossingId: chong-mek-vang-tao
  notes: A night coach that saves the change in Ubon Ratchathani.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: bangkok-pakse-bus
  fromStopId: bangkok-mo-chit
  toStopId: pakse-bus-station
  mode: bus
  operator: Several operators
  durationMin: 870
  departures: []
  fareMin: 700
  fareMax: 1100
  currency: THB
  borderCrossingId: chong-mek-vang-tao
  notes: A night coach, and the start of the overland way round to Cambodia. Duration and fare are estimated from the opposite direction.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: don-det-stung-treng-van
  fromStopId: don-det-nakasang
  toStopId: stung-treng-bus-station
  mode: van
  operator: Several operators
  durationMin: 240
  departures: []
  fareMin: 20
  fareMax: 20
  currency: USD
  borderCrossingId: nong-nok-khiene-trapeang-kriel
  notes: A morning service sold by island agents. Check that the ticket includes the boat to Nakasang, and expect to change vans at the border.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: stung-treng-don-det-van
  fromStopId: stung-treng-bus-station
  toStopId: don-det-nakasang
  mode: van
  operator: Several operators
  durationMin: 240
  departures: []
  fareMin: 18
  fareMax: 30
  currency: USD
  borderCrossingId: nong-nok-khiene-trapeang-kriel
  notes: About one van each morning. Buy a ticket that includes the boat from Nakasang; the Lao e-visa is not accepted.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: siem-reap-pakse-van
  fromStopId: siem-reap-bus-station
  toStopId: pakse-bus-station
  mode: van
  operator: Several operators
  durationMin: 570
  departures: []
  fareMin: 40
  fareMax: 50
  currency: USD
  borderCrossingId: nong-nok-khiene-trapeang-kriel
  notes: An early start and a full day by way of Stung Treng. The Lao e-visa is not accepted, so bring cash for a visa on arrival.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: pakse-siem-reap-van
  fromStopId: pakse-bus-station
  toStopId: siem-reap-bus-station
  mode: van
  operator: Several operators
  durationMin: 570
  departures: []
  fareMin: 40
  fareMax: 50
  currency: USD
  borderCrossingId: nong-nok-khiene-trapeang-kriel
  notes: A full day, usually with a change of van at the border or in Stung Treng. Duration and fare are estimated from the opposite direction.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: don-det-siem-reap-van
  fromStopId: don-det-nakasang
  toStopId: siem-reap-bus-station
  mode: van
  operator: Several operators
  durationMin: 510
  departures: []
  fareMin: 28
  fareMax: 40
  currency: USD
  borderCrossingId: nong-nok-khiene-trapeang-kriel
  notes: Usually changes van in Stung Treng and arrives after dark. Duration and fare are estimates.
  isEstimate: true

- id: siem-reap-don-det-van
  fromStopId: siem-reap-bus-station
  toStopId: don-det-nakasang
  mode: van
  operator: Several operators
  durationMin: 510
  departures: []
  fareMin: 28
  fareMax: 40
  currency: USD
  borderCrossingId: nong-nok-khiene-trapeang-kriel
  notes: Check that you will reach Nakasang in time for a boat to the island. Duration and fare are estimates.
  isEstimate: true

- id: don-det-phnom-penh-van
  fromStopId: don-det-nakasang
  toStopId: phnom-penh-bus-station
  mode: van
  operator: Several operators
  durationMin: 660
  departures: []
  fareMin: 30
  fareMax: 42
  currency: USD
  borderCrossingId: nong-nok-khiene-trapeang-kriel
  notes: A very long day; Kratie makes a good halfway stop. Duration and fare are estimates.
  isEstimate: true

- id: phnom-penh-don-det-van
  fromStopId: phnom-penh-bus-station
  toStopId: don-det-nakasang
  mode: van
  operator: Several operators
  durationMin: 660
  departures: []
  fareMin: 30
  fareMax: 42
  currency: USD
  borderCrossingId: nong-nok-khiene-trapeang-kriel
  notes: Check that you will reach Nakasang in time for a boat to the island. Duration and fare are estimates.
  isEstimate: true

- id: bangkok-siem-reap-bus
  fromStopId: bangkok-mo-chit
  toStopId: siem-reap-bus-station
  mode: bus
  operator: Giant Ibis, Nattakan
  durationMin: 570
  departures: []
  fareMin: 25
  fareMax: 40
  currency: USD
  bookable: false
  borderCrossingId: aranyaprathet-poipet
  notes: Suspended while the Thailand–Cambodia land border is closed. Do not buy a ticket.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: siem-reap-bangkok-bus
  fromStopId: siem-reap-bus-station
  toStopId: bangkok-mo-chit
  mode: bus
  operator: Giant Ibis, Nattakan
  durationMin: 570
  departures: []
  fareMin: 25
  fareMax: 40
  currency: USD
  bookable: false
  borderCrossingId: aranyaprathet-poipet
  notes: Suspended while the Thailand–Cambodia land border is closed. Do not buy a ticket.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: bangkok-phnom-penh-bus
  fromStopId: bangkok-mo-chit
  toStopId: phnom-penh-bus-station
  mode: bus
  operator: Giant Ibis, Virak Buntham
  durationMin: 810
  departures: []
  fareMin: 30
  fareMax: 50
  currency: USD
  bookable: false
  borderCrossingId: aranyaprathet-poipet
  notes: Suspended while the Thailand–Cambodia land border is closed. Do not buy a ticket.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: phnom-penh-bangkok-bus
  fromStopId: phnom-penh-bus-station
  toStopId: bangkok-mo-chit
  mode: bus
  operator: Giant Ibis, Virak Buntham
  durationMin: 810
  departures: []
  fareMin: 30
  fareMax: 50
  currency: USD
  bookable: false
  borderCrossingId: aranyaprathet-poipet
  notes: Suspended while the Thailand–Cambodia land border is closed. Do not buy a ticket.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: bangkok-battambang-bus
  fromStopId: bangkok-mo-chit
  toStopId: battambang-bus-station
  mode: bus
  operator: Several operators
  durationMin: 510
  departures: []
  fareMin: 20
  fareMax: 35
  currency: USD
  bookable: false
  borderCrossingId: aranyaprathet-poipet
  notes: Suspended while the Thailand–Cambodia land border is closed. Do not buy a ticket. Duration and fare are estimates.
  isEstimate: true

- id: battambang-bangkok-bus
  fromStopId: battambang-bus-station
  toStopId: bangkok-mo-chit
  mode: bus
  operator: Several operators
  durationMin: 510
  departures: []
  fareMin: 20
  fareMax: 35
  currency: USD
  bookable: false
  borderCrossingId: aranyaprathet-poipet
  notes: Suspended while the Thailand–Cambodia land border is closed. Do not buy a ticket. Duration and fare are estimates.
  isEstimate: true

- id: aranyaprathet-siem-reap-van
  fromStopId: aranyaprathet-railway-station
  toStopId: siem-reap-bus-station
  mode: van
  operator: Several operators
  durationMin: 270
  departures: []
  fareMin: 10
  fareMax: 18
  currency: USD
  bookable: false
  borderCrossingId: aranyaprathet-poipet
  notes: Suspended while the Thailand–Cambodia land border is closed. Do not buy a ticket. Duration and fare are estimates.
  isEstimate: true

- id: siem-reap-aranyaprathet-van
  fromStopId: siem-reap-bus-station
  toStopId: aranyaprathet-railway-station
  mode: van
  operator: Several operators
  durationMin: 270
  departures: []
  fareMin: 10
  fareMax: 18
  currency: USD
  bookable: false
  borderCrossingId: aranyaprathet-poipet
  notes: Suspended while the Thailand–Cambodia land border is closed. Do not buy a ticket. Duration and fare are estimates.
  isEstimate: true

- id: trat-sihanoukville-van
  fromStopId: trat-bus-terminal
  toStopId: sihanoukville-bus-station
  mode: van
  operator: Several operators
  durationMin: 480
  departures: []
  fareMin: 20
  fareMax: 35
  currency: USD
  bookable: false
  borderCrossingId: hat-lek-cham-yeam
  notes: Suspended while the Thailand–Cambodia land border is closed. Do not buy a ticket. Duration and fare are estimates.
  isEstimate: true

- id: sihanoukville-trat-van
  fromStopId: sihanoukville-bus-station
  toStopId: trat-bus-terminal
  mode: van
  operator: Several operators
  durationMin: 480
  departures: []
  fareMin: 20
  fareMax: 35
  currency: USD
  bookable: false
  borderCrossingId: hat-lek-cham-yeam
  notes: Suspended while the Thailand–Cambodia land border is closed. Do not buy a ticket. Duration and fare are estimates.
  isEstimate: true

- id: bangkok-padang-besar-train
  fromStopId: bangkok-krung-thep-aphiwat
  toStopId: padang-besar-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 955
  departures: ["16:10"]
  fareMin: 848
  fareMax: 918
  currency: THB
  borderCrossingId: padang-besar
  notes: Train 45; fares are for second-class bunks. It is due at 08:05 Thai time, which is 09:05 in Malaysia. Allow two hours before an onward train.
  source:
    name: State Railway of Thailand timetable (third-party copy)
    date: "2026-10-28"

- id: padang-besar-bangkok-train
  fromStopId: padang-besar-railway-station
  toStopId: bangkok-krung-thep-aphiwat
  mode: train
  operator: State Railway of Thailand
  durationMin: 965
  departures: ["18:00"]
  fareMin: 848
  fareMax: 918
  currency: THB
  borderCrossingId: padang-besar
  notes: Train 46; fares are for second-class bunks. It leaves at 18:00 Malaysian time, which the Thai timetable shows as 17:00. Clear both passport controls first.
  source:
    name: State Railway of Thailand timetable (third-party copy)
    date: "2026-10-28"

- id: hat-yai-padang-besar-train
  fromStopId: hat-yai-junction
  toStopId: padang-besar-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 55
  departures: ["07:30", "14:00"]
  fareMin: 50
  fareMax: 50
  currency: THB
  bookable: false
  borderCrossingId: padang-besar
  notes: Shuttle trains 947 and 949. These times date from 2022, so check at the station. Malaysia is an hour ahead.
  source:
    name: MGR Online
    url: https://mgronline.com/columnist/detail/9650000096213
    date: "2022"
  isEstimate: true

- id: padang-besar-hat-yai-train
  fromStopId: padang-besar-railway-station
  toStopId: hat-yai-junction
  mode: train
  operator: State Railway of Thailand
  durationMin: 55
  departures: []
  fareMin: 50
  fareMax: 50
  currency: THB
  bookable: false
  borderCrossingId: padang-besar
  notes: Buy a ticket at the station. Thai timetables show Thai time, an hour behind the station clocks. Duration and fare are estimated from the opposite direction.
  source:
    name: MGR Online
    url: https://mgronline.com/columnist/detail/9650000096213
    date: "2022"
  isEstimate: true

- id: hat-yai-penang-van
  fromStopId: hat-yai-bus-terminal
  toStopId: penang-komtar
  mode: van
  operator: Several operators
  durationMin: 270
  departures: []
  fareMin: 15
  fareMax: 25
  currency: USD
  borderCrossingId: sadao-bukit-kayu-hitam
  notes: Several vans a day go straight to George Town; confirm the pickup and drop-off. Complete Malaysia's digital arrival card first.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: penang-hat-yai-van
  fromStopId: penang-komtar
  toStopId: hat-yai-bus-terminal
  mode: van
  operator: Several operators
  durationMin: 270
  departures: []
  fareMin: 15
  fareMax: 25
  currency: USD
  borderCrossingId: sadao-bukit-kayu-hitam
  notes: Confirm the pickup point, and complete Thailand's digital arrival card first. Duration and fare are estimated from the opposite direction.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: hat-yai-kuala-lumpur-bus
  fromStopId: hat-yai-bus-terminal
  toStopId: kuala-lumpur-tbs
  mode: bus
  operator: Several operators
  durationMin: 600
  departures: []
  fareMin: 25
  fareMax: 45
  currency: USD
  borderCrossingId: sadao-bukit-kayu-hitam
  notes: Some companies leave from their own offices in town. Complete Malaysia's digital arrival card first.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: kuala-lumpur-hat-yai-bus
  fromStopId: kuala-lumpur-tbs
  toStopId: hat-yai-bus-terminal
  mode: bus
  operator: Several operators
  durationMin: 600
  departures: []
  fareMin: 25
  fareMax: 45
  currency: USD
  borderCrossingId: sadao-bukit-kayu-hitam
  notes: Border queues are longest at weekends. Complete Thailand's digital arrival card first. Duration and fare are estimated from the opposite direction.
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true
