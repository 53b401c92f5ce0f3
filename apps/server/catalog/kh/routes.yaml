- id: phnom-penh-siem-reap-bus
  fromStopId: phnom-penh-bus-station
  toStopId: siem-reap-bus-station
  mode: bus
  operator: Giant Ibis, Mekong Express and Vireak Buntham
  durationMin: 375
  departures: []
  fareMin: 13
  fareMax: 18
  currency: USD
  notes: Many a day. Each company leaves from its own office, so check the address on your ticket.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Cambodia.htm
    date: "2026-11-18"

- id: siem-reap-phnom-penh-bus
  fromStopId: siem-reap-bus-station
  toStopId: phnom-penh-bus-station
  mode: bus
  operator: Giant Ibis, Mekong Express and Vireak Buntham
  durationMin: 375
  departures: []
  fareMin: 13
  fareMax: 18
  currency: USD
  notes: Many a day. Each company leaves from its own office, so check the address on your ticket.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Cambodia.htm
    date: "2026-11-18"
  isEstimate: true

- id: phnom-penh-siem-reap-sleeper-bus
  fromStopId: phnom-penh-bus-station
  toStopId: siem-reap-bus-station
  mode: sleeperBus
  operator: Giant Ibis and others
  durationMin: 360
  departures: []
  fareMin: 17
  fareMax: 35
  currency: USD
  notes: Leaves late and arrives around dawn, so expect a short night. Keep valuables in your berth.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: siem-reap-phnom-penh-sleeper-bus
  fromStopId: siem-reap-bus-station
  toStopId: phnom-penh-bus-station
  mode: sleeperBus
  operator: Giant Ibis and others
  durationMin: 360
  departures: []
  fareMin: 17
  fareMax: 35
  currency: USD
  notes: Leaves late and arrives around dawn, so expect a short night. Keep valuables in your berth.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: siem-reap-battambang-bus
  fromStopId: siem-reap-bus-station
  toStopId: battambang-bus-station
  mode: bus
  operator: Several operators
  durationMin: 210
  departures: []
  fareMin: 6
  fareMax: 12
  currency: USD
  notes: Several buses and vans a day, all year.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: battambang-siem-reap-bus
  fromStopId: battambang-bus-station
  toStopId: siem-reap-bus-station
  mode: bus
  operator: Several operators
  durationMin: 210
  departures: []
  fareMin: 6
  fareMax: 12
  currency: USD
  notes: Several buses and vans a day, all year.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: phnom-penh-battambang-van
  fromStopId: phnom-penh-bus-station
  toStopId: battambang-bus-station
  mode: van
  operator: Several operators
  durationMin: 300
  departures: []
  fareMin: 9
  fareMax: 13
  currency: USD
  notes: Several a day on National Road 5, from each company's own office.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: battambang-phnom-penh-van
  fromStopId: battambang-bus-station
  toStopId: phnom-penh-bus-station
  mode: van
  operator: Several operators
  durationMin: 300
  departures: []
  fareMin: 9
  fareMax: 13
  currency: USD
  notes: Several a day on National Road 5, from each company's own office.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: phnom-penh-kampot-van
  fromStopId: phnom-penh-bus-station
  toStopId: kampot-bus-station
  mode: van
  operator: Several operators
  durationMin: 180
  departures: []
  fareMin: 8
  fareMax: 12
  currency: USD
  notes: Several a day. Larger buses cost about the same and are driven more gently.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: kampot-phnom-penh-van
  fromStopId: kampot-bus-station
  toStopId: phnom-penh-bus-station
  mode: van
  operator: Several operators
  durationMin: 180
  departures: []
  fareMin: 8
  fareMax: 12
  currency: USD
  notes: Several a day. Larger buses cost about the same and are driven more gently.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: phnom-penh-kampot-train
  fromStopId: phnom-penh-railway-station
  toStopId: kampot-railway-station
  mode: train
  operator: Royal Railway
  durationMin: 270
  departures: ["07:00"]
  fareMin: 9
  fareMax: 9
  currency: USD
  notes: The departure time is from a second-hand listing, so confirm it and the running days with Royal Railway.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Cambodia.htm
    date: "2026-11-18"
  isEstimate: true

- id: kampot-phnom-penh-train
  fromStopId: kampot-railway-station
  toStopId: phnom-penh-railway-station
  mode: train
  operator: Royal Railway
  durationMin: 270
  departures: []
  fareMin: 9
  fareMax: 9
  currency: USD
  notes: One afternoon train; confirm the time and running days with Royal Railway.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Cambodia.htm
    date: "2026-11-18"
  isEstimate: true

- id: phnom-penh-sihanoukville-train
  fromStopId: phnom-penh-railway-station
  toStopId: sihanoukville-railway-station
  mode: train
  operator: Royal Railway
  durationMin: 390
  departures: ["07:00"]
  fareMin: 10
  fareMax: 10
  currency: USD
  notes: Twice as slow as the expressway. The departure time is from a second-hand listing, so confirm it and the running days.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Cambodia.htm
    date: "2026-11-18"
  isEstimate: true

- id: sihanoukville-phnom-penh-train
  fromStopId: sihanoukville-railway-station
  toStopId: phnom-penh-railway-station
  mode: train
  operator: Royal Railway
  durationMin: 390
  departures: []
  fareMin: 10
  fareMax: 10
  currency: USD
  notes: One afternoon train that arrives after dark; confirm the time and running days.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Cambodia.htm
    date: "2026-11-18"
  isEstimate: true

- id: kampot-sihanoukville-train
  fromStopId: kampot-railway-station
  toStopId: sihanoukville-railway-station
  mode: train
  operator: Royal Railway
  durationMin: 145
  departures: []
  fareMin: 7
  fareMax: 7
  currency: USD
  notes: One train, coming from Phnom Penh. Confirm the time and running days at the station.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Cambodia.htm
    date: "2026-11-18"

- id: sihanoukville-kampot-train
  fromStopId: sihanoukville-railway-station
  toStopId: kampot-railway-station
  mode: train
  operator: Royal Railway
  durationMin: 145
  departures: []
  fareMin: 7
  fareMax: 7
  currency: USD
  notes: One afternoon train, bound for Phnom Penh. Confirm the time and running days at the station.
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Cambodia.htm
    date: "2026-11-18"
  isEstimate: true

- id: phnom-penh-sihanoukville-bus
  fromStopId: phnom-penh-bus-station
  toStopId: sihanoukville-bus-station
  mode: bus
  operator: Giant Ibis, Larryta and others
  durationMin: 210
  departures: []
  fareMin: 10
  fareMax: 25
  currency: USD
  notes: Frequent. Check that yours takes the expressway, as the old road is an hour or more slower.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: sihanoukville-phnom-penh-bus
  fromStopId: sihanoukville-bus-station
  toStopId: phnom-penh-bus-station
  mode: bus
  operator: Giant Ibis, Larryta and others
  durationMin: 210
  departures: []
  fareMin: 10
  fareMax: 25
  currency: USD
  notes: Frequent. Check that yours takes the expressway, as the old road is an hour or more slower.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: phnom-penh-kep-van
  fromStopId: phnom-penh-bus-station
  toStopId: kep-bus-station
  mode: van
  operator: Several operators
  durationMin: 210
  departures: []
  fareMin: 9
  fareMax: 13
  currency: USD
  notes: Ask whether it is direct or changes in Kampot.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: kep-phnom-penh-van
  fromStopId: kep-bus-station
  toStopId: phnom-penh-bus-station
  mode: van
  operator: Several operators
  durationMin: 210
  departures: []
  fareMin: 9
  fareMax: 13
  currency: USD
  notes: Ask whether it is direct or changes in Kampot.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: kampot-kep-van
  fromStopId: kampot-bus-station
  toStopId: kep-bus-station
  mode: van
  operator: Several operators
  durationMin: 40
  departures: []
  fareMin: 3
  fareMax: 6
  currency: USD
  notes: Frequent by day. For three or more people, a tuk-tuk costs little more.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: kep-kampot-van
  fromStopId: kep-bus-station
  toStopId: kampot-bus-station
  mode: van
  operator: Several operators
  durationMin: 40
  departures: []
  fareMin: 3
  fareMax: 6
  currency: USD
  notes: Frequent by day. For three or more people, a tuk-tuk costs little more.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: kampot-sihanoukville-van
  fromStopId: kampot-bus-station
  toStopId: sihanoukville-bus-station
  mode: van
  operator: Several operators
  durationMin: 150
  departures: []
  fareMin: 8
  fareMax: 12
  currency: USD
  notes: Take a morning van to catch an island ferry the same day.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: sihanoukville-kampot-van
  fromStopId: sihanoukville-bus-station
  toStopId: kampot-bus-station
  mode: van
  operator: Several operators
  durationMin: 150
  departures: []
  fareMin: 8
  fareMax: 12
  currency: USD
  notes: Several a day; ask for a pickup at the ferry pier.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: sihanoukville-koh-rong-ferry
  fromStopId: sihanoukville-ferry-pier
  toStopId: koh-rong-koh-touch-pier
  mode: ferry
  operator: Several operators
  durationMin: 60
  departures: []
  fareMin: 11
  fareMax: 25
  currency: USD
  notes: About seven a day from roughly 08:00. A return costs little more than a single; name your beach, as Koh Rong Sanloem is a different island.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: koh-rong-sihanoukville-ferry
  fromStopId: koh-rong-koh-touch-pier
  toStopId: sihanoukville-ferry-pier
  mode: ferry
  operator: Several operators
  durationMin: 60
  departures: []
  fareMin: 11
  fareMax: 25
  currency: USD
  notes: Reconfirm an open return the day before. Rough seas can cancel sailings.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: phnom-penh-kratie-van
  fromStopId: phnom-penh-bus-station
  toStopId: kratie-bus-station
  mode: van
  operator: Several operators
  durationMin: 300
  departures: []
  fareMin: 10
  fareMax: 14
  currency: USD
  notes: Several a day. Pay for a VIP van to get a seat to yourself.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: kratie-phnom-penh-van
  fromStopId: kratie-bus-station
  toStopId: phnom-penh-bus-station
  mode: van
  operator: Several operators
  durationMin: 300
  departures: []
  fareMin: 10
  fareMax: 14
  currency: USD
  notes: Several a day. Pay for a VIP van to get a seat to yourself.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: kratie-stung-treng-bus
  fromStopId: kratie-bus-station
  toStopId: stung-treng-bus-station
  mode: bus
  operator: Several operators
  durationMin: 150
  departures: []
  fareMin: 6
  fareMax: 8
  currency: USD
  notes: About three a day, the last in the early afternoon.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: stung-treng-kratie-bus
  fromStopId: stung-treng-bus-station
  toStopId: kratie-bus-station
  mode: bus
  operator: Several operators
  durationMin: 150
  departures: []
  fareMin: 6
  fareMax: 8
  currency: USD
  notes: Most services are bound for Phnom Penh and leave in the morning.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: phnom-penh-stung-treng-bus
  fromStopId: phnom-penh-bus-station
  toStopId: stung-treng-bus-station
  mode: bus
  operator: Vireak Buntham and others
  durationMin: 480
  departures: []
  fareMin: 14
  fareMax: 20
  currency: USD
  notes: About four a day. A night in Kratie splits the ride.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: stung-treng-phnom-penh-bus
  fromStopId: stung-treng-bus-station
  toStopId: phnom-penh-bus-station
  mode: bus
  operator: Vireak Buntham and others
  durationMin: 480
  departures: []
  fareMin: 14
  fareMax: 20
  currency: USD
  notes: About four a day. A night in Kratie splits the ride.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: stung-treng-siem-reap-van
  fromStopId: stung-treng-bus-station
  toStopId: siem-reap-bus-station
  mode: van
  operator: Several operators
  durationMin: 330
  departures: []
  fareMin: 15
  fareMax: 25
  currency: USD
  notes: Crosses Preah Vihear province well south of the Thai border; check current travel advice first.
  isEstimate: true

- id: siem-reap-stung-treng-van
  fromStopId: siem-reap-bus-station
  toStopId: stung-treng-bus-station
  mode: van
  operator: Several operators
  durationMin: 330
  departures: []
  fareMin: 15
  fareMax: 25
  currency: USD
  notes: Crosses Preah Vihear province well south of the Thai border; check current travel advice first.
  isEstimate: true

- id: kratie-siem-reap-van
  fromStopId: kratie-bus-station
  toStopId: siem-reap-bus-station
  mode: van
  operator: Several operators
  durationMin: 420
  departures: []
  fareMin: 15
  fareMax: 25
  currency: USD
  notes: A morning departure, often with a change of vehicle on the way.
  isEstimate: true

- id: siem-reap-kratie-van
  fromStopId: siem-reap-bus-station
  toStopId: kratie-bus-station
  mode: van
  operator: Several operators
  durationMin: 420
  departures: []
  fareMin: 15
  fareMax: 25
  currency: USD
  notes: A morning departure, often with a change of vehicle on the way.
  isEstimate: true
