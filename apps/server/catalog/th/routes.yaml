- id: bangkok-chiang-mai-train-9
  fromStopId: bangkok-krung-thep-aphiwat
  toStopId: chiang-mai-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 755
  departures: ["18:40"]
  fareMin: 938
  fareMax: 1646
  currency: THB
  notes: Special Express 9. Sleeper. Second class is ฿938 upper and ฿1,038 lower; the top fare is a first-class lower berth. Book weeks ahead.
  source:
    name: State Railway of Thailand timetable (third-party copy)
    date: "2026-10-28"

- id: chiang-mai-bangkok-train-10
  fromStopId: chiang-mai-railway-station
  toStopId: bangkok-krung-thep-aphiwat
  mode: train
  operator: State Railway of Thailand
  durationMin: 730
  departures: ["18:20"]
  fareMin: 938
  fareMax: 1646
  currency: THB
  notes: Special Express 10. Sleeper. Second class is ฿938 upper and ฿1,038 lower; the top fare is a first-class lower berth. Book weeks ahead.
  source:
    name: State Railway of Thailand timetable (third-party copy)
    date: "2026-10-28"

- id: bangkok-chiang-mai-train-13
  fromStopId: bangkok-krung-thep-aphiwat
  toStopId: chiang-mai-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 760
  departures: ["20:05"]
  fareMin: 768
  fareMax: 1446
  currency: THB
  notes: Special Express 13. Sleeper that crosses the northern hills after sunrise. Second class is ฿768 upper and ฿838 lower.
  source:
    name: State Railway of Thailand timetable (third-party copy)
    date: "2026-10-28"

- id: chiang-mai-bangkok-train-14
  fromStopId: chiang-mai-railway-station
  toStopId: bangkok-krung-thep-aphiwat
  mode: train
  operator: State Railway of Thailand
  durationMin: 770
  departures: ["17:05"]
  fareMin: 768
  fareMax: 1446
  currency: THB
  notes: Special Express 14. Sleeper. Second class is ฿768 upper and ฿838 lower.
  source:
    name: State Railway of Thailand timetable (third-party copy)
    date: "2026-10-28"

- id: bangkok-chiang-mai-train-51
  fromStopId: bangkok-krung-thep-aphiwat
  toStopId: chiang-mai-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 790
  departures: ["22:30"]
  fareMin: 728
  fareMax: 798
  currency: THB
  notes: Express 51. Second-class upper and lower berths. Try this train when the earlier sleepers are full.
  source:
    name: State Railway of Thailand timetable (third-party copy)
    date: "2026-10-28"

- id: chiang-mai-bangkok-train-52
  fromStopId: chiang-mai-railway-station
  toStopId: bangkok-krung-thep-aphiwat
  mode: train
  operator: State Railway of Thailand
  durationMin: 820
  departures: ["15:30"]
  fareMin: 728
  fareMax: 798
  currency: THB
  notes: Express 52. Second-class upper and lower berths. Reaches Bangkok at 05:10.
  source:
    name: State Railway of Thailand timetable (third-party copy)
    date: "2026-10-28"

- id: bangkok-nong-khai-train-25
  fromStopId: bangkok-krung-thep-aphiwat
  toStopId: nong-khai-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 600
  departures: ["20:25"]
  fareMin: 894
  fareMax: 1550
  currency: THB
  notes: Special Express 25. Sleeper to the Lao border. Second class is ฿894 upper and ฿994 lower.
  source:
    name: State Railway of Thailand timetable (third-party copy)
    date: "2026-10-28"

- id: nong-khai-bangkok-train-26
  fromStopId: nong-khai-railway-station
  toStopId: bangkok-krung-thep-aphiwat
  mode: train
  operator: State Railway of Thailand
  durationMin: 590
  departures: ["19:40"]
  fareMin: 894
  fareMax: 1550
  currency: THB
  notes: Special Express 26. Sleeper. Second class is ฿894 upper and ฿994 lower. Leave Vientiane by mid-afternoon to clear the border.
  source:
    name: State Railway of Thailand timetable (third-party copy)
    date: "2026-10-28"

- id: bangkok-nong-khai-train-133
  fromStopId: bangkok-krung-thep-aphiwat
  toStopId: nong-khai-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 630
  departures: ["21:25"]
  fareMin: 664
  fareMax: 754
  currency: THB
  notes: Rapid 133. The cheaper sleeper; fares are second-class upper and lower berths.
  source:
    name: State Railway of Thailand timetable (third-party copy)
    date: "2026-10-28"

- id: nong-khai-bangkok-train-134
  fromStopId: nong-khai-railway-station
  toStopId: bangkok-krung-thep-aphiwat
  mode: train
  operator: State Railway of Thailand
  durationMin: 665
  departures: ["20:15"]
  fareMin: 664
  fareMax: 754
  currency: THB
  notes: Rapid 134. The cheaper sleeper; fares are second-class upper and lower berths.
  source:
    name: State Railway of Thailand timetable (third-party copy)
    date: "2026-10-28"

- id: bangkok-ubon-ratchathani-train-23
  fromStopId: bangkok-krung-thep-aphiwat
  toStopId: ubon-ratchathani-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 535
  departures: ["21:05"]
  fareMin: 879
  fareMax: 1517
  currency: THB
  notes: Special Express 23. Sleeper. Second class is ฿879 upper and ฿979 lower. Buses to Pakse leave from the far side of Ubon.
  source:
    name: State Railway of Thailand timetable (third-party copy)
    date: "2026-10-28"

- id: ubon-ratchathani-bangkok-train-24
  fromStopId: ubon-ratchathani-railway-station
  toStopId: bangkok-krung-thep-aphiwat
  mode: train
  operator: State Railway of Thailand
  durationMin: 575
  departures: ["19:15"]
  fareMin: 879
  fareMax: 1517
  currency: THB
  notes: Special Express 24. Sleeper. Second class is ฿879 upper and ฿979 lower. The station is south of the river, in Warin Chamrap.
  source:
    name: State Railway of Thailand timetable (third-party copy)
    date: "2026-10-28"

- id: bangkok-ubon-ratchathani-train-139
  fromStopId: bangkok-krung-thep-aphiwat
  toStopId: ubon-ratchathani-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 600
  departures: ["19:40"]
  fareMin: 629
  fareMax: 699
  currency: THB
  notes: Rapid 139. The cheaper sleeper; fares are second-class upper and lower berths.
  source:
    name: State Railway of Thailand timetable (third-party copy)
    date: "2026-10-28"

- id: ubon-ratchathani-bangkok-train-140
  fromStopId: ubon-ratchathani-railway-station
  toStopId: bangkok-krung-thep-aphiwat
  mode: train
  operator: State Railway of Thailand
  durationMin: 620
  departures: ["20:30"]
  fareMin: 629
  fareMax: 699
  currency: THB
  notes: Rapid 140. The cheaper sleeper; fares are second-class upper and lower berths.
  source:
    name: State Railway of Thailand timetable (third-party copy)
    date: "2026-10-28"

- id: bangkok-hat-yai-train-31
  fromStopId: bangkok-krung-thep-aphiwat
  toStopId: hat-yai-junction
  mode: train
  operator: State Railway of Thailand
  durationMin: 855
  departures: ["16:50"]
  fareMin: 1003
  fareMax: 1790
  currency: THB
  notes: Special Express 31. Sleeper. Second class is ฿1,003 upper and ฿1,103 lower.
  source:
    name: State Railway of Thailand timetable (third-party copy)
    date: "2026-10-28"

- id: hat-yai-bangkok-train-32
  fromStopId: hat-yai-junction
  toStopId: bangkok-krung-thep-aphiwat
  mode: train
  operator: State Railway of Thailand
  durationMin: 865
  departures: ["17:45"]
  fareMin: 1003
  fareMax: 1790
  currency: THB
  notes: Special Express 32. Sleeper. Second class is ฿1,003 upper and ฿1,103 lower.
  source:
    name: State Railway of Thailand timetable (third-party copy)
    date: "2026-10-28"

- id: bangkok-surat-thani-train
  fromStopId: bangkok-krung-thep-aphiwat
  toStopId: surat-thani-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 690
  departures: ["18:50", "19:50"]
  fareMin: 600
  fareMax: 1800
  currency: THB
  notes: Express 83 and 85. Sleepers. Departures are from the timetable; duration and fare are estimates. The Donsak piers are about 90 minutes from the station by bus.
  source:
    name: State Railway of Thailand timetable (third-party copy)
    date: "2026-10-28"
  isEstimate: true

- id: surat-thani-bangkok-train
  fromStopId: surat-thani-railway-station
  toStopId: bangkok-krung-thep-aphiwat
  mode: train
  operator: State Railway of Thailand
  durationMin: 690
  departures: []
  fareMin: 600
  fareMax: 1800
  currency: THB
  notes: Evening sleepers. The station is at Phun Phin, 12 km west of town; leave the islands in the morning.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: bangkok-chumphon-train
  fromStopId: bangkok-krung-thep-aphiwat
  toStopId: chumphon-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 480
  departures: ["19:50", "20:30"]
  fareMin: 600
  fareMax: 1300
  currency: THB
  notes: Express 85 and Rapid 167. Sleepers that arrive before dawn, ahead of the first Koh Tao boats. Duration and fare are estimates.
  source:
    name: State Railway of Thailand timetable (third-party copy)
    date: "2026-10-28"
  isEstimate: true

- id: chumphon-bangkok-train
  fromStopId: chumphon-railway-station
  toStopId: bangkok-krung-thep-aphiwat
  mode: train
  operator: State Railway of Thailand
  durationMin: 480
  departures: []
  fareMin: 600
  fareMax: 1300
  currency: THB
  notes: Sleepers from the south call in the evening and at night.
  isEstimate: true

- id: bangkok-udon-thani-train
  fromStopId: bangkok-krung-thep-aphiwat
  toStopId: udon-thani-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 570
  departures: ["20:25", "21:25"]
  fareMin: 500
  fareMax: 1500
  currency: THB
  notes: Special Express 25 and Rapid 133. Sleepers bound for Nong Khai, so set an alarm. Duration and fare are estimates.
  source:
    name: State Railway of Thailand timetable (third-party copy)
    date: "2026-10-28"
  isEstimate: true

- id: udon-thani-bangkok-train
  fromStopId: udon-thani-railway-station
  toStopId: bangkok-krung-thep-aphiwat
  mode: train
  operator: State Railway of Thailand
  durationMin: 570
  departures: []
  fareMin: 500
  fareMax: 1500
  currency: THB
  notes: Sleepers from Nong Khai call in the evening.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: bangkok-ayutthaya-train
  fromStopId: bangkok-krung-thep-aphiwat
  toStopId: ayutthaya-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 90
  departures: []
  fareMin: 15
  fareMax: 350
  currency: THB
  notes: Trains run all day, and third-class tickets are sold on the spot. A small ferry links Ayutthaya station with the old city.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: ayutthaya-bangkok-train
  fromStopId: ayutthaya-railway-station
  toStopId: bangkok-krung-thep-aphiwat
  mode: train
  operator: State Railway of Thailand
  durationMin: 90
  departures: []
  fareMin: 15
  fareMax: 350
  currency: THB
  notes: Trains run all day, and third-class tickets are sold on the spot. A small ferry links Ayutthaya station with the old city.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: bangkok-ayutthaya-van
  fromStopId: bangkok-mo-chit
  toStopId: ayutthaya-van-terminal
  mode: van
  operator: Several operators
  durationMin: 90
  departures: []
  fareMin: 70
  fareMax: 100
  currency: THB
  notes: Vans leave when full from the minibus station opposite the main terminal.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: ayutthaya-bangkok-van
  fromStopId: ayutthaya-van-terminal
  toStopId: bangkok-mo-chit
  mode: van
  operator: Several operators
  durationMin: 90
  departures: []
  fareMin: 70
  fareMax: 100
  currency: THB
  notes: Vans leave when full. A large backpack may be charged as a second seat.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: ayutthaya-chiang-mai-train
  fromStopId: ayutthaya-railway-station
  toStopId: chiang-mai-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 720
  departures: []
  fareMin: 700
  fareMax: 1600
  currency: THB
  notes: The Bangkok sleepers call here roughly an hour after they set off. Reserve your berth from Ayutthaya.
  isEstimate: true

- id: chiang-mai-ayutthaya-train
  fromStopId: chiang-mai-railway-station
  toStopId: ayutthaya-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 720
  departures: []
  fareMin: 700
  fareMax: 1600
  currency: THB
  notes: The sleepers reach Ayutthaya before dawn, so set an alarm.
  isEstimate: true

- id: ayutthaya-phitsanulok-train
  fromStopId: ayutthaya-railway-station
  toStopId: phitsanulok-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 270
  departures: []
  fareMin: 60
  fareMax: 500
  currency: THB
  notes: Change to a bus at Phitsanulok for Sukhothai.
  isEstimate: true

- id: phitsanulok-ayutthaya-train
  fromStopId: phitsanulok-railway-station
  toStopId: ayutthaya-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 270
  departures: []
  fareMin: 60
  fareMax: 500
  currency: THB
  notes: "The fare depends on the train: third-class fan seats are cheapest, and the air-conditioned railcar is fastest."
  isEstimate: true

- id: bangkok-phitsanulok-train
  fromStopId: bangkok-krung-thep-aphiwat
  toStopId: phitsanulok-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 260
  departures: ["07:30"]
  fareMin: 471
  fareMax: 1450
  currency: THB
  notes: Special Express 7. The fastest day train. Rapid trains take about 6 hours and cost ฿206–299 for a fan seat.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: phitsanulok-bangkok-train
  fromStopId: phitsanulok-railway-station
  toStopId: bangkok-krung-thep-aphiwat
  mode: train
  operator: State Railway of Thailand
  durationMin: 300
  departures: []
  fareMin: 471
  fareMax: 1450
  currency: THB
  notes: Express fares. Rapid trains take about 6 hours and cost ฿206–299 for a fan seat.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: phitsanulok-chiang-mai-train
  fromStopId: phitsanulok-railway-station
  toStopId: chiang-mai-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 420
  departures: []
  fareMin: 65
  fareMax: 650
  currency: THB
  notes: Go by day for the forested climb to the Khun Tan tunnel.
  isEstimate: true

- id: chiang-mai-phitsanulok-train
  fromStopId: chiang-mai-railway-station
  toStopId: phitsanulok-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 420
  departures: []
  fareMin: 65
  fareMax: 650
  currency: THB
  notes: Go by day for the forested climb to the Khun Tan tunnel.
  isEstimate: true

- id: phitsanulok-sukhothai-bus
  fromStopId: phitsanulok-bus-terminal
  toStopId: sukhothai-bus-terminal
  mode: bus
  operator: Several operators
  durationMin: 75
  departures: []
  fareMin: 50
  fareMax: 100
  currency: THB
  notes: About hourly by day. Ask whether your bus continues to the historical park.
  isEstimate: true

- id: sukhothai-phitsanulok-bus
  fromStopId: sukhothai-bus-terminal
  toStopId: phitsanulok-bus-terminal
  mode: bus
  operator: Several operators
  durationMin: 75
  departures: []
  fareMin: 50
  fareMax: 100
  currency: THB
  notes: About hourly by day. Get off at terminal 1 for the railway station.
  isEstimate: true

- id: bangkok-sukhothai-bus
  fromStopId: bangkok-mo-chit
  toStopId: sukhothai-bus-terminal
  mode: bus
  operator: Win Tour
  durationMin: 435
  departures: []
  fareMin: 360
  fareMax: 550
  currency: THB
  notes: Day and night coaches. The terminal is in New Sukhothai, 12 km from the ruins.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: sukhothai-bangkok-bus
  fromStopId: sukhothai-bus-terminal
  toStopId: bangkok-mo-chit
  mode: bus
  operator: Win Tour
  durationMin: 435
  departures: []
  fareMin: 360
  fareMax: 550
  currency: THB
  notes: Day and night coaches. The terminal is in New Sukhothai, 12 km from the ruins.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: chiang-mai-sukhothai-bus
  fromStopId: chiang-mai-arcade
  toStopId: sukhothai-bus-terminal
  mode: bus
  operator: Several operators
  durationMin: 330
  departures: []
  fareMin: 230
  fareMax: 400
  currency: THB
  notes: Several a day. Ask to be set down at the historical park if you are staying there.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: sukhothai-chiang-mai-bus
  fromStopId: sukhothai-bus-terminal
  toStopId: chiang-mai-arcade
  mode: bus
  operator: Several operators
  durationMin: 330
  departures: []
  fareMin: 230
  fareMax: 400
  currency: THB
  notes: Several a day; some also pick up near the historical park.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: bangkok-kanchanaburi-train
  fromStopId: bangkok-thonburi
  toStopId: kanchanaburi-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 180
  departures: []
  fareMin: 100
  fareMax: 100
  currency: THB
  notes: Two third-class trains a day. They use Thonburi station on Bangkok's west bank, not the central terminal.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true
  bookable: false

- id: kanchanaburi-bangkok-train
  fromStopId: kanchanaburi-railway-station
  toStopId: bangkok-thonburi
  mode: train
  operator: State Railway of Thailand
  durationMin: 180
  departures: []
  fareMin: 100
  fareMax: 100
  currency: THB
  notes: Two third-class trains a day. They use Thonburi station on Bangkok's west bank, not the central terminal.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true
  bookable: false

- id: bangkok-kanchanaburi-bus
  fromStopId: bangkok-sai-tai-mai
  toStopId: kanchanaburi-bus-station
  mode: bus
  operator: Several operators
  durationMin: 180
  departures: []
  fareMin: 130
  fareMax: 200
  currency: THB
  notes: Every hour or two through the day.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: kanchanaburi-bangkok-bus
  fromStopId: kanchanaburi-bus-station
  toStopId: bangkok-sai-tai-mai
  mode: bus
  operator: Several operators
  durationMin: 180
  departures: []
  fareMin: 130
  fareMax: 200
  currency: THB
  notes: Every hour or two through the day.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: kanchanaburi-ayutthaya-van
  fromStopId: kanchanaburi-bus-station
  toStopId: ayutthaya-van-terminal
  mode: van
  operator: Several operators
  durationMin: 210
  departures: []
  fareMin: 200
  fareMax: 500
  currency: THB
  notes: Guesthouses sell a direct tourist van; the cheaper public service changes at Suphan Buri.
  isEstimate: true

- id: ayutthaya-kanchanaburi-van
  fromStopId: ayutthaya-van-terminal
  toStopId: kanchanaburi-bus-station
  mode: van
  operator: Several operators
  durationMin: 210
  departures: []
  fareMin: 200
  fareMax: 500
  currency: THB
  notes: Guesthouses sell a direct tourist van; the cheaper public service changes at Suphan Buri.
  isEstimate: true

- id: bangkok-chiang-mai-bus
  fromStopId: bangkok-mo-chit
  toStopId: chiang-mai-arcade
  mode: bus
  operator: Nakhonchai Air, Transport Co. and others
  durationMin: 600
  departures: ["07:00", "08:00", "09:00", "10:15", "14:00", "18:10", "19:15", "20:00", "21:00", "22:00"]
  fareMin: 650
  fareMax: 1100
  currency: THB
  notes: Reclining seats, not beds. Departures are a selection from the timetable; duration and fare are estimates.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2026-10-02"
  isEstimate: true

- id: chiang-mai-bangkok-bus
  fromStopId: chiang-mai-arcade
  toStopId: bangkok-mo-chit
  mode: bus
  operator: Nakhonchai Air, Transport Co. and others
  durationMin: 600
  departures: ["07:00", "09:00", "10:00", "13:30", "17:30", "18:30", "19:00", "20:00", "21:15", "22:00"]
  fareMin: 650
  fareMax: 1100
  currency: THB
  notes: Reclining seats, not beds. Departures are a selection from the timetable; duration and fare are estimates.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2026-10-02"
  isEstimate: true

- id: bangkok-chiang-rai-bus
  fromStopId: bangkok-mo-chit
  toStopId: chiang-rai-bus-terminal
  mode: bus
  operator: Several operators
  durationMin: 690
  departures: []
  fareMin: 650
  fareMax: 1200
  currency: THB
  notes: Evening coaches with reclining seats. Most use Chiang Rai's terminal 2, 5 km south of the centre.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: chiang-rai-bangkok-bus
  fromStopId: chiang-rai-bus-terminal
  toStopId: bangkok-mo-chit
  mode: bus
  operator: Several operators
  durationMin: 690
  departures: []
  fareMin: 650
  fareMax: 1200
  currency: THB
  notes: Evening coaches with reclining seats. Most use Chiang Rai's terminal 2, 5 km south of the centre.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: chiang-mai-pai-van
  fromStopId: chiang-mai-arcade
  toStopId: pai-bus-station
  mode: van
  operator: Aya Service and others
  durationMin: 210
  departures: []
  fareMin: 150
  fareMax: 360
  currency: THB
  notes: About hourly from 06:30 to 17:30. Ask for a front seat if you get travel-sick.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: pai-chiang-mai-van
  fromStopId: pai-bus-station
  toStopId: chiang-mai-arcade
  mode: van
  operator: Aya Service and others
  durationMin: 210
  departures: []
  fareMin: 150
  fareMax: 360
  currency: THB
  notes: Vans run through the day. Book a day ahead from November to February.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: chiang-mai-chiang-rai-bus
  fromStopId: chiang-mai-arcade
  toStopId: chiang-rai-bus-terminal
  mode: bus
  operator: Greenbus
  durationMin: 210
  departures: []
  fareMin: 170
  fareMax: 350
  currency: THB
  notes: About hourly. Stay on past terminal 2 to reach the town centre.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: chiang-rai-chiang-mai-bus
  fromStopId: chiang-rai-bus-terminal
  toStopId: chiang-mai-arcade
  mode: bus
  operator: Greenbus
  durationMin: 210
  departures: []
  fareMin: 170
  fareMax: 350
  currency: THB
  notes: About hourly. Seats are numbered and sell out in high season.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: chiang-rai-chiang-khong-bus
  fromStopId: chiang-rai-bus-terminal
  toStopId: chiang-khong-bus-station
  mode: bus
  operator: Several operators
  durationMin: 135
  departures: []
  fareMin: 70
  fareMax: 150
  currency: THB
  notes: Local bus. For Laos, ask to get off at the turning for the Friendship Bridge and take a tuk-tuk.
  isEstimate: true

- id: chiang-khong-chiang-rai-bus
  fromStopId: chiang-khong-bus-station
  toStopId: chiang-rai-bus-terminal
  mode: bus
  operator: Several operators
  durationMin: 135
  departures: []
  fareMin: 70
  fareMax: 150
  currency: THB
  notes: Local buses run from early morning until mid-afternoon; pay on board.
  isEstimate: true

- id: chiang-mai-chiang-khong-bus
  fromStopId: chiang-mai-arcade
  toStopId: chiang-khong-bus-station
  mode: bus
  operator: Greenbus
  durationMin: 360
  departures: []
  fareMin: 12
  fareMax: 12
  currency: USD
  notes: Runs through Chiang Rai, where you may have to change.
  source:
    name: doug-commits/Trains
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: chiang-khong-chiang-mai-bus
  fromStopId: chiang-khong-bus-station
  toStopId: chiang-mai-arcade
  mode: bus
  operator: Greenbus
  durationMin: 360
  departures: []
  fareMin: 12
  fareMax: 12
  currency: USD
  notes: Runs through Chiang Rai, where you may have to change.
  source:
    name: doug-commits/Trains
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: udon-thani-nong-khai-van
  fromStopId: udon-thani-bus-station
  toStopId: nong-khai-bus-station
  mode: van
  operator: Several operators
  durationMin: 60
  departures: []
  fareMin: 50
  fareMax: 80
  currency: THB
  notes: Vans leave when full. Take a tuk-tuk from Nong Khai's terminal to the Friendship Bridge.
  isEstimate: true
  bookable: false

- id: nong-khai-udon-thani-van
  fromStopId: nong-khai-bus-station
  toStopId: udon-thani-bus-station
  mode: van
  operator: Several operators
  durationMin: 60
  departures: []
  fareMin: 50
  fareMax: 80
  currency: THB
  notes: Vans leave when full through the day.
  isEstimate: true
  bookable: false

- id: bangkok-nong-khai-bus
  fromStopId: bangkok-mo-chit
  toStopId: nong-khai-bus-station
  mode: bus
  operator: Nakhonchai Air
  durationMin: 570
  departures: ["10:15", "19:50", "20:30"]
  fareMin: 651
  fareMax: 851
  currency: THB
  notes: Reclining seats. The 19:50 is the dearer first-class coach.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: nong-khai-bangkok-bus
  fromStopId: nong-khai-bus-station
  toStopId: bangkok-mo-chit
  mode: bus
  operator: Nakhonchai Air
  durationMin: 570
  departures: []
  fareMin: 651
  fareMax: 851
  currency: THB
  notes: Day and night coaches with reclining seats.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: chiang-mai-udon-thani-bus
  fromStopId: chiang-mai-arcade
  toStopId: udon-thani-bus-station
  mode: bus
  operator: Several operators
  durationMin: 720
  departures: []
  fareMin: 650
  fareMax: 1000
  currency: THB
  notes: Overnight coach on winding roads; it links the north with Isan without a return to Bangkok.
  isEstimate: true

- id: udon-thani-chiang-mai-bus
  fromStopId: udon-thani-bus-station
  toStopId: chiang-mai-arcade
  mode: bus
  operator: Several operators
  durationMin: 720
  departures: []
  fareMin: 650
  fareMax: 1000
  currency: THB
  notes: Overnight coach on winding roads; it links the north with Isan without a return to Bangkok.
  isEstimate: true

- id: udon-thani-ubon-ratchathani-bus
  fromStopId: udon-thani-bus-station
  toStopId: ubon-ratchathani-bus-station
  mode: bus
  operator: Several operators
  durationMin: 450
  departures: []
  fareMin: 300
  fareMax: 500
  currency: THB
  notes: A day's ride across Isan; some services need a change at Khon Kaen.
  isEstimate: true

- id: ubon-ratchathani-udon-thani-bus
  fromStopId: ubon-ratchathani-bus-station
  toStopId: udon-thani-bus-station
  mode: bus
  operator: Several operators
  durationMin: 450
  departures: []
  fareMin: 300
  fareMax: 500
  currency: THB
  notes: A day's ride across Isan; some services need a change at Khon Kaen.
  isEstimate: true

- id: bangkok-aranyaprathet-train
  fromStopId: bangkok-hua-lamphong
  toStopId: aranyaprathet-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 330
  departures: []
  fareMin: 48
  fareMax: 100
  currency: THB
  notes: The Cambodian border is closed, and the UK advises against all but essential travel within 20 km of it. Check that trains run this far.
  isEstimate: true

- id: aranyaprathet-bangkok-train
  fromStopId: aranyaprathet-railway-station
  toStopId: bangkok-hua-lamphong
  mode: train
  operator: State Railway of Thailand
  durationMin: 330
  departures: []
  fareMin: 48
  fareMax: 100
  currency: THB
  notes: Third-class seats. Services near the closed Cambodian border may be cut back, so check at the station.
  isEstimate: true

- id: bangkok-pattaya-bus
  fromStopId: bangkok-ekkamai
  toStopId: pattaya-bus-terminal
  mode: bus
  operator: Roong Reuang Coach
  durationMin: 150
  departures: ["07:00", "08:00", "10:00", "10:20"]
  fareMin: 130
  fareMax: 300
  currency: THB
  notes: More buses run through the afternoon. Duration and fare are estimates; confirm which Pattaya stop yours uses.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2026-10-02"
  isEstimate: true

- id: pattaya-bangkok-bus
  fromStopId: pattaya-bus-terminal
  toStopId: bangkok-ekkamai
  mode: bus
  operator: Roong Reuang Coach
  durationMin: 150
  departures: ["05:00", "06:00", "09:20", "09:40"]
  fareMin: 130
  fareMax: 300
  currency: THB
  notes: More buses run through the afternoon. Duration and fare are estimates; confirm which Pattaya stop yours uses.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2026-10-02"
  isEstimate: true

- id: pattaya-trat-van
  fromStopId: pattaya-bus-terminal
  toStopId: trat-bus-terminal
  mode: van
  operator: Several operators
  durationMin: 270
  departures: []
  fareMin: 300
  fareMax: 600
  currency: THB
  notes: Most vans collect from hotels or Sukhumvit Road, so confirm the pickup point.
  isEstimate: true

- id: trat-pattaya-van
  fromStopId: trat-bus-terminal
  toStopId: pattaya-bus-terminal
  mode: van
  operator: Several operators
  durationMin: 270
  departures: []
  fareMin: 300
  fareMax: 600
  currency: THB
  notes: Most vans set down on Sukhumvit Road, inland from the beach.
  isEstimate: true

- id: bangkok-trat-bus
  fromStopId: bangkok-ekkamai
  toStopId: trat-bus-terminal
  mode: bus
  operator: Cherdchai Tour
  durationMin: 330
  departures: ["11:30", "15:30", "17:30", "19:30", "23:30"]
  fareMin: 315
  fareMax: 324
  currency: THB
  notes: Afternoon departures miss the last Koh Chang ferry, so plan a night in Trat.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-09"
  isEstimate: true

- id: trat-bangkok-bus
  fromStopId: trat-bus-terminal
  toStopId: bangkok-ekkamai
  mode: bus
  operator: Cherdchai Tour
  durationMin: 330
  departures: ["08:00", "10:00", "12:00", "22:30"]
  fareMin: 315
  fareMax: 324
  currency: THB
  notes: Coaches to Mo Chit leave at 09:00 and 17:30.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-09"
  isEstimate: true

- id: trat-koh-chang-ferry
  fromStopId: trat-ao-thammachat-pier
  toStopId: koh-chang-ao-sapparot-pier
  mode: ferry
  operator: Ferry Koh Chang
  durationMin: 40
  departures: []
  fareMin: 90
  fareMax: 90
  currency: THB
  notes: Car ferries run from 06:30 to 18:30. Allow 45 minutes by shared pickup between Trat town and the pier.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-09"
  isEstimate: true

- id: koh-chang-trat-ferry
  fromStopId: koh-chang-ao-sapparot-pier
  toStopId: trat-ao-thammachat-pier
  mode: ferry
  operator: Ferry Koh Chang
  durationMin: 40
  departures: []
  fareMin: 90
  fareMax: 90
  currency: THB
  notes: Car ferries run from 06:30 to 18:30. Allow 45 minutes by shared pickup between Trat town and the pier.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-09"
  isEstimate: true

- id: bangkok-koh-chang-bus
  fromStopId: bangkok-ekkamai
  toStopId: koh-chang-ao-sapparot-pier
  mode: bus
  operator: Transport Co. (999) and Ferry Koh Chang
  durationMin: 420
  departures: ["07:45"]
  fareMin: 350
  fareMax: 420
  currency: THB
  notes: Bus to Ao Thammachat pier, then the car ferry. The fare shown includes the ฿90 ferry ticket, bought separately.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-09"
  isEstimate: true

- id: koh-chang-bangkok-bus
  fromStopId: koh-chang-ao-sapparot-pier
  toStopId: bangkok-ekkamai
  mode: bus
  operator: Transport Co. (999) and Ferry Koh Chang
  durationMin: 480
  departures: []
  fareMin: 350
  fareMax: 420
  currency: THB
  notes: Be on a ferry by 13:00 for the 14:30 bus from the mainland pier. The fare shown covers both tickets.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-09"
  isEstimate: true

- id: bangkok-hua-hin-train
  fromStopId: bangkok-krung-thep-aphiwat
  toStopId: hua-hin-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 240
  departures: []
  fareMin: 100
  fareMax: 500
  currency: THB
  notes: Several a day. Hua Hin's station is within walking distance of the night market and beach.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: hua-hin-bangkok-train
  fromStopId: hua-hin-railway-station
  toStopId: bangkok-krung-thep-aphiwat
  mode: train
  operator: State Railway of Thailand
  durationMin: 240
  departures: []
  fareMin: 100
  fareMax: 500
  currency: THB
  notes: Several a day. Hua Hin's station is within walking distance of the night market and beach.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: bangkok-hua-hin-van
  fromStopId: bangkok-sai-tai-mai
  toStopId: hua-hin-bus-terminal
  mode: van
  operator: Several operators
  durationMin: 195
  departures: []
  fareMin: 180
  fareMax: 250
  currency: THB
  notes: Vans leave when full through the day.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: hua-hin-bangkok-van
  fromStopId: hua-hin-bus-terminal
  toStopId: bangkok-sai-tai-mai
  mode: van
  operator: Several operators
  durationMin: 195
  departures: []
  fareMin: 180
  fareMax: 250
  currency: THB
  notes: Vans leave when full through the day.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-06"
  isEstimate: true

- id: hua-hin-chumphon-train
  fromStopId: hua-hin-railway-station
  toStopId: chumphon-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 240
  departures: []
  fareMin: 50
  fareMax: 450
  currency: THB
  notes: Choose a day train; most expresses cover this stretch at night.
  isEstimate: true

- id: chumphon-hua-hin-train
  fromStopId: chumphon-railway-station
  toStopId: hua-hin-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 240
  departures: []
  fareMin: 50
  fareMax: 450
  currency: THB
  notes: Choose a day train; most expresses cover this stretch at night.
  isEstimate: true

- id: chumphon-surat-thani-train
  fromStopId: chumphon-railway-station
  toStopId: surat-thani-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 180
  departures: []
  fareMin: 35
  fareMax: 400
  currency: THB
  notes: Surat Thani's station is at Phun Phin, 12 km west of town.
  isEstimate: true

- id: surat-thani-chumphon-train
  fromStopId: surat-thani-railway-station
  toStopId: chumphon-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 180
  departures: []
  fareMin: 35
  fareMax: 400
  currency: THB
  notes: Surat Thani's station is at Phun Phin, 12 km west of town.
  isEstimate: true

- id: surat-thani-hat-yai-train
  fromStopId: surat-thani-railway-station
  toStopId: hat-yai-junction
  mode: train
  operator: State Railway of Thailand
  durationMin: 330
  departures: []
  fareMin: 60
  fareMax: 550
  currency: THB
  notes: Most southbound expresses call between midnight and dawn.
  isEstimate: true

- id: hat-yai-surat-thani-train
  fromStopId: hat-yai-junction
  toStopId: surat-thani-railway-station
  mode: train
  operator: State Railway of Thailand
  durationMin: 330
  departures: []
  fareMin: 60
  fareMax: 550
  currency: THB
  notes: The Bangkok expresses leave in the afternoon and early evening.
  isEstimate: true

- id: surat-thani-hat-yai-van
  fromStopId: surat-thani-bus-terminal
  toStopId: hat-yai-bus-terminal
  mode: van
  operator: Several operators
  durationMin: 300
  departures: []
  fareMin: 250
  fareMax: 400
  currency: THB
  notes: The daytime alternative to the night trains.
  isEstimate: true

- id: hat-yai-surat-thani-van
  fromStopId: hat-yai-bus-terminal
  toStopId: surat-thani-bus-terminal
  mode: van
  operator: Several operators
  durationMin: 300
  departures: []
  fareMin: 250
  fareMax: 400
  currency: THB
  notes: The daytime alternative to the night trains.
  isEstimate: true

- id: bangkok-koh-tao-bus
  fromStopId: bangkok-khao-san
  toStopId: koh-tao-mae-haad-pier
  mode: bus
  operator: Lomprayah
  durationMin: 645
  departures: ["06:00", "22:00"]
  fareMin: 1250
  fareMax: 1550
  currency: THB
  notes: One ticket for coach and catamaran. The 22:00 arrives at 08:45; the 06:00 is quicker and arrives at 15:00.
  source:
    name: Lomprayah, relayed by Mekonging
    url: https://lomprayah.com/time-table
    date: "2026-09"

- id: koh-tao-bangkok-bus
  fromStopId: koh-tao-mae-haad-pier
  toStopId: bangkok-khao-san
  mode: bus
  operator: Lomprayah
  durationMin: 600
  departures: []
  fareMin: 1250
  fareMax: 1550
  currency: THB
  notes: One ticket for catamaran and coach. Duration and fare are estimated from the outward trip.
  source:
    name: Lomprayah, relayed by Mekonging
    url: https://lomprayah.com/time-table
    date: "2026-09"
  isEstimate: true

- id: bangkok-koh-phangan-bus
  fromStopId: bangkok-khao-san
  toStopId: koh-phangan-thong-sala-pier
  mode: bus
  operator: Lomprayah
  durationMin: 750
  departures: ["06:00", "22:00"]
  fareMin: 1350
  fareMax: 1850
  currency: THB
  notes: One ticket for coach and catamaran via Chumphon. The duration is the longer of the two services.
  source:
    name: Lomprayah, relayed by Mekonging
    url: https://lomprayah.com/time-table
    date: "2026-09"

- id: koh-phangan-bangkok-bus
  fromStopId: koh-phangan-thong-sala-pier
  toStopId: bangkok-khao-san
  mode: bus
  operator: Lomprayah
  durationMin: 750
  departures: []
  fareMin: 1350
  fareMax: 1850
  currency: THB
  notes: One ticket for catamaran and coach. Duration and fare are estimated from the outward trip.
  source:
    name: Lomprayah, relayed by Mekonging
    url: https://lomprayah.com/time-table
    date: "2026-09"
  isEstimate: true

- id: bangkok-koh-samui-bus
  fromStopId: bangkok-khao-san
  toStopId: koh-samui-pralarn-pier
  mode: bus
  operator: Lomprayah
  durationMin: 810
  departures: ["06:00", "22:00"]
  fareMin: 1450
  fareMax: 1900
  currency: THB
  notes: One ticket for coach and catamaran via Chumphon. Check which Samui pier your ticket names.
  source:
    name: Lomprayah, relayed by Mekonging
    url: https://lomprayah.com/time-table
    date: "2026-09"

- id: koh-samui-bangkok-bus
  fromStopId: koh-samui-pralarn-pier
  toStopId: bangkok-khao-san
  mode: bus
  operator: Lomprayah
  durationMin: 810
  departures: []
  fareMin: 1450
  fareMax: 1900
  currency: THB
  notes: One ticket for catamaran and coach. Duration and fare are estimated from the outward trip.
  source:
    name: Lomprayah, relayed by Mekonging
    url: https://lomprayah.com/time-table
    date: "2026-09"
  isEstimate: true

- id: chumphon-koh-tao-ferry
  fromStopId: chumphon-thung-makham-noi-pier
  toStopId: koh-tao-mae-haad-pier
  mode: ferry
  operator: Lomprayah
  durationMin: 105
  departures: ["07:00", "13:15"]
  fareMin: 750
  fareMax: 750
  currency: THB
  notes: Catamaran; the transfer from the railway station adds ฿150. A slower 05:45 boat costs ฿450.
  source:
    name: Lomprayah, relayed by Mekonging
    url: https://lomprayah.com/time-table
    date: "2026-09"

- id: koh-tao-chumphon-ferry
  fromStopId: koh-tao-mae-haad-pier
  toStopId: chumphon-thung-makham-noi-pier
  mode: ferry
  operator: Lomprayah
  durationMin: 105
  departures: []
  fareMin: 750
  fareMax: 750
  currency: THB
  notes: Catamaran. Add the transfer to Chumphon town when you book, as the pier is remote.
  source:
    name: Lomprayah, relayed by Mekonging
    url: https://lomprayah.com/time-table
    date: "2026-09"
  isEstimate: true

- id: koh-phangan-koh-tao-ferry
  fromStopId: koh-phangan-thong-sala-pier
  toStopId: koh-tao-mae-haad-pier
  mode: ferry
  operator: Lomprayah
  durationMin: 135
  departures: ["07:30", "07:45", "12:00", "12:05", "15:45"]
  fareMin: 800
  fareMax: 800
  currency: THB
  notes: Times and duration start at hotel pickup; the boat sails later.
  source:
    name: Lomprayah, relayed by Mekonging
    url: https://lomprayah.com/time-table
    date: "2026-09"

- id: koh-tao-koh-phangan-ferry
  fromStopId: koh-tao-mae-haad-pier
  toStopId: koh-phangan-thong-sala-pier
  mode: ferry
  operator: Lomprayah
  durationMin: 90
  departures: []
  fareMin: 800
  fareMax: 800
  currency: THB
  notes: Several a day. Boats fill up before the Full Moon Party.
  source:
    name: Lomprayah, relayed by Mekonging
    url: https://lomprayah.com/time-table
    date: "2026-09"
  isEstimate: true

- id: koh-samui-koh-phangan-ferry
  fromStopId: koh-samui-pralarn-pier
  toStopId: koh-phangan-thong-sala-pier
  mode: ferry
  operator: Lomprayah
  durationMin: 135
  departures: ["06:30", "10:30"]
  fareMin: 500
  fareMax: 700
  currency: THB
  notes: Times and duration start at hotel pickup; the crossing itself is short. Confirm the pier if you make your own way.
  source:
    name: Lomprayah, relayed by Mekonging
    url: https://lomprayah.com/time-table
    date: "2026-09"

- id: koh-phangan-koh-samui-ferry
  fromStopId: koh-phangan-thong-sala-pier
  toStopId: koh-samui-pralarn-pier
  mode: ferry
  operator: Lomprayah
  durationMin: 40
  departures: []
  fareMin: 550
  fareMax: 700
  currency: THB
  notes: Boats run through the day to Pralarn, Nathon or Bangrak pier. The higher fare includes a hotel drop-off.
  source:
    name: Lomprayah, relayed by Mekonging
    url: https://lomprayah.com/time-table
    date: "2026-09"
  isEstimate: true

- id: koh-samui-koh-tao-ferry
  fromStopId: koh-samui-pralarn-pier
  toStopId: koh-tao-mae-haad-pier
  mode: ferry
  operator: Lomprayah
  durationMin: 210
  departures: ["06:30", "10:30"]
  fareMin: 850
  fareMax: 850
  currency: THB
  notes: Times and duration start at hotel pickup. Confirm the pier if you make your own way.
  source:
    name: Lomprayah, relayed by Mekonging
    url: https://lomprayah.com/time-table
    date: "2026-09"

- id: koh-tao-koh-samui-ferry
  fromStopId: koh-tao-mae-haad-pier
  toStopId: koh-samui-pralarn-pier
  mode: ferry
  operator: Lomprayah
  durationMin: 135
  departures: []
  fareMin: 850
  fareMax: 850
  currency: THB
  notes: Usually calls at Koh Phangan. Check which Samui pier your ticket names.
  source:
    name: Lomprayah, relayed by Mekonging
    url: https://lomprayah.com/time-table
    date: "2026-09"
  isEstimate: true

- id: surat-thani-koh-samui-ferry-raja
  fromStopId: surat-thani-donsak-raja-pier
  toStopId: koh-samui-lipa-noi-pier
  mode: ferry
  operator: Raja Ferry
  durationMin: 90
  departures: ["05:00", "06:00", "07:00", "08:00", "09:00", "10:00", "11:00", "12:00", "13:00", "14:00", "15:00", "16:00", "17:00", "18:00", "19:00"]
  fareMin: 210
  fareMax: 210
  currency: THB
  notes: Car ferry. Donsak is about an hour by road from Surat Thani, and the bus is extra.
  source:
    name: Raja Ferry, relayed by Mekonging
    url: https://www.rajaferryport.com/sailing-schedule
    date: "2026-09"

- id: koh-samui-surat-thani-ferry-raja
  fromStopId: koh-samui-lipa-noi-pier
  toStopId: surat-thani-donsak-raja-pier
  mode: ferry
  operator: Raja Ferry
  durationMin: 90
  departures: ["05:00", "06:00", "07:00", "08:00", "09:00", "10:00", "11:00", "12:00", "13:00", "14:00", "15:00", "16:00", "17:00", "18:00", "19:00"]
  fareMin: 210
  fareMax: 210
  currency: THB
  notes: Car ferry. Donsak is about an hour by road from Surat Thani, and the bus is extra.
  source:
    name: Raja Ferry, relayed by Mekonging
    url: https://www.rajaferryport.com/sailing-schedule
    date: "2026-09"

- id: surat-thani-koh-samui-ferry-lomprayah
  fromStopId: surat-thani-donsak-lomprayah-pier
  toStopId: koh-samui-nathon-pier
  mode: ferry
  operator: Lomprayah
  durationMin: 45
  departures: ["11:00", "15:00"]
  fareMin: 450
  fareMax: 600
  currency: THB
  notes: Catamaran. Donsak is about an hour by road from Surat Thani.
  source:
    name: Lomprayah, relayed by Mekonging
    url: https://lomprayah.com/time-table
    date: "2026-09"

- id: koh-samui-surat-thani-ferry-lomprayah
  fromStopId: koh-samui-nathon-pier
  toStopId: surat-thani-donsak-lomprayah-pier
  mode: ferry
  operator: Lomprayah
  durationMin: 45
  departures: []
  fareMin: 450
  fareMax: 600
  currency: THB
  notes: Catamaran. Donsak is about an hour by road from Surat Thani.
  source:
    name: Lomprayah, relayed by Mekonging
    url: https://lomprayah.com/time-table
    date: "2026-09"
  isEstimate: true

- id: surat-thani-koh-phangan-ferry-raja
  fromStopId: surat-thani-donsak-raja-pier
  toStopId: koh-phangan-thong-sala-pier
  mode: ferry
  operator: Raja Ferry
  durationMin: 150
  departures: []
  fareMin: 280
  fareMax: 280
  currency: THB
  notes: Car ferry, several a day, and steadier than the catamaran in a swell. Donsak is about an hour by road from Surat Thani.
  source:
    name: Raja Ferry, relayed by Mekonging
    url: https://www.rajaferryport.com/sailing-schedule
    date: "2026-09"

- id: koh-phangan-surat-thani-ferry-raja
  fromStopId: koh-phangan-thong-sala-pier
  toStopId: surat-thani-donsak-raja-pier
  mode: ferry
  operator: Raja Ferry
  durationMin: 150
  departures: []
  fareMin: 280
  fareMax: 280
  currency: THB
  notes: Car ferry, several a day, and steadier than the catamaran in a swell. Donsak is about an hour by road from Surat Thani.
  source:
    name: Raja Ferry, relayed by Mekonging
    url: https://www.rajaferryport.com/sailing-schedule
    date: "2026-09"
  isEstimate: true

- id: surat-thani-koh-phangan-ferry-lomprayah
  fromStopId: surat-thani-donsak-lomprayah-pier
  toStopId: koh-phangan-thong-sala-pier
  mode: ferry
  operator: Lomprayah
  durationMin: 105
  departures: ["11:00", "15:00"]
  fareMin: 550
  fareMax: 750
  currency: THB
  notes: Catamaran; the higher fare includes a hotel transfer on the island. Donsak is about an hour by road from Surat Thani.
  source:
    name: Lomprayah, relayed by Mekonging
    url: https://lomprayah.com/time-table
    date: "2026-09"

- id: koh-phangan-surat-thani-ferry-lomprayah
  fromStopId: koh-phangan-thong-sala-pier
  toStopId: surat-thani-donsak-lomprayah-pier
  mode: ferry
  operator: Lomprayah
  durationMin: 105
  departures: []
  fareMin: 550
  fareMax: 750
  currency: THB
  notes: Catamaran; the higher fare includes a hotel transfer on the island. Donsak is about an hour by road from Surat Thani.
  source:
    name: Lomprayah, relayed by Mekonging
    url: https://lomprayah.com/time-table
    date: "2026-09"
  isEstimate: true

- id: surat-thani-koh-tao-ferry
  fromStopId: surat-thani-night-boat-pier
  toStopId: koh-tao-mae-haad-pier
  mode: ferry
  operator: Several operators
  durationMin: 480
  departures: []
  fareMin: 600
  fareMax: 800
  currency: THB
  notes: Overnight cargo boat with basic bunks or mattresses. It does not sail every night or in rough weather.
  isEstimate: true

- id: koh-tao-surat-thani-ferry
  fromStopId: koh-tao-mae-haad-pier
  toStopId: surat-thani-night-boat-pier
  mode: ferry
  operator: Several operators
  durationMin: 480
  departures: []
  fareMin: 600
  fareMax: 800
  currency: THB
  notes: Overnight cargo boat with basic bunks or mattresses. It does not sail every night or in rough weather.
  isEstimate: true

- id: bangkok-surat-thani-bus
  fromStopId: bangkok-sai-tai-mai
  toStopId: surat-thani-bus-terminal
  mode: bus
  operator: Krungsiam Tour, Transport Co. and others
  durationMin: 600
  departures: ["07:30", "16:00", "18:35", "19:00", "19:15", "19:30", "20:00"]
  fareMin: 600
  fareMax: 1000
  currency: THB
  notes: Reclining seats. Departures are from the timetable; duration and fare are estimates.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2026-10-02"
  isEstimate: true

- id: surat-thani-bangkok-bus
  fromStopId: surat-thani-bus-terminal
  toStopId: bangkok-sai-tai-mai
  mode: bus
  operator: Krungsiam Tour, Transport Co. and others
  durationMin: 600
  departures: ["07:30", "17:41", "19:00", "19:15", "19:40", "20:30"]
  fareMin: 600
  fareMax: 1000
  currency: THB
  notes: Reclining seats. Departures are from the timetable; duration and fare are estimates.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2026-10-02"
  isEstimate: true

- id: bangkok-krabi-bus
  fromStopId: bangkok-sai-tai-mai
  toStopId: krabi-bus-terminal
  mode: bus
  operator: Lignite Tour and Transport Co.
  durationMin: 720
  departures: ["16:20", "17:30", "19:00", "19:45", "20:00"]
  fareMin: 675
  fareMax: 1050
  currency: THB
  notes: Reclining seats. Fares date from March 2025, and the duration is an estimate.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2026-10-02"
  isEstimate: true

- id: krabi-bangkok-bus
  fromStopId: krabi-bus-terminal
  toStopId: bangkok-sai-tai-mai
  mode: bus
  operator: Lignite Tour and Transport Co.
  durationMin: 720
  departures: ["16:00", "17:00", "17:10", "19:30"]
  fareMin: 675
  fareMax: 1050
  currency: THB
  notes: Reclining seats. Fares date from March 2025, and the duration is an estimate.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2026-10-02"
  isEstimate: true

- id: bangkok-phuket-bus
  fromStopId: bangkok-mo-chit
  toStopId: phuket-bus-terminal-2
  mode: bus
  operator: Transport Co. and Suntivich Tour
  durationMin: 780
  departures: ["06:45", "16:45", "17:25", "18:00"]
  fareMin: 700
  fareMax: 1200
  currency: THB
  notes: Reclining seats. Departures are from the timetable; duration and fare are estimates.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2026-10-02"
  isEstimate: true

- id: phuket-bangkok-bus
  fromStopId: phuket-bus-terminal-2
  toStopId: bangkok-mo-chit
  mode: bus
  operator: Transport Co. and Suntivich Tour
  durationMin: 780
  departures: ["07:30", "15:40", "16:00", "16:30", "18:00", "18:20"]
  fareMin: 700
  fareMax: 1200
  currency: THB
  notes: Reclining seats. Departures are from the timetable; duration and fare are estimates.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2026-10-02"
  isEstimate: true

- id: bangkok-hat-yai-bus
  fromStopId: bangkok-sai-tai-mai
  toStopId: hat-yai-bus-terminal
  mode: bus
  operator: Transport Co. and others
  durationMin: 800
  departures: ["15:00", "15:30"]
  fareMin: 698
  fareMax: 1150
  currency: THB
  notes: Reclining seats. Departures are from the timetable; duration and fare are estimates.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2026-10-02"
  isEstimate: true

- id: hat-yai-bangkok-bus
  fromStopId: hat-yai-bus-terminal
  toStopId: bangkok-sai-tai-mai
  mode: bus
  operator: Transport Co. and others
  durationMin: 800
  departures: ["15:00", "15:30", "16:00", "17:11", "18:30"]
  fareMin: 698
  fareMax: 1150
  currency: THB
  notes: Reclining seats. Departures are from the timetable; duration and fare are estimates.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2026-10-02"
  isEstimate: true

- id: surat-thani-khao-sok-van
  fromStopId: surat-thani-bus-terminal
  toStopId: khao-sok-village
  mode: van
  operator: Several operators
  durationMin: 135
  departures: ["06:40", "09:40", "14:00"]
  fareMin: 250
  fareMax: 300
  currency: THB
  notes: "Express vans; slower ones run in between. Times vary with the pickup point: town, airport or railway station."
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: khao-sok-surat-thani-van
  fromStopId: khao-sok-village
  toStopId: surat-thani-bus-terminal
  mode: van
  operator: Several operators
  durationMin: 135
  departures: []
  fareMin: 250
  fareMax: 300
  currency: THB
  notes: Vans run through the day and can drop you at the railway station.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: khao-sok-krabi-van
  fromStopId: khao-sok-village
  toStopId: krabi-bus-terminal
  mode: van
  operator: Several operators
  durationMin: 215
  departures: []
  fareMin: 350
  fareMax: 550
  currency: THB
  notes: Book through your guesthouse the day before. The fare is an estimate.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2025-03-24"
  isEstimate: true

- id: krabi-khao-sok-van
  fromStopId: krabi-bus-terminal
  toStopId: khao-sok-village
  mode: van
  operator: Several operators
  durationMin: 215
  departures: []
  fareMin: 350
  fareMax: 550
  currency: THB
  notes: Book through your guesthouse the day before. The fare is an estimate.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2025-03-24"
  isEstimate: true

- id: khao-sok-phuket-bus
  fromStopId: khao-sok-village
  toStopId: phuket-bus-terminal-2
  mode: bus
  operator: Several operators
  durationMin: 270
  departures: []
  fareMin: 250
  fareMax: 450
  currency: THB
  notes: Buses from Surat Thani stop on the main road, about 2 km from the park gate.
  isEstimate: true

- id: phuket-khao-sok-bus
  fromStopId: phuket-bus-terminal-2
  toStopId: khao-sok-village
  mode: bus
  operator: Several operators
  durationMin: 270
  departures: []
  fareMin: 250
  fareMax: 450
  currency: THB
  notes: Take a Surat Thani bus that goes through Takua Pa, and ask for the Khao Sok turning.
  isEstimate: true

- id: surat-thani-krabi-van
  fromStopId: surat-thani-bus-terminal
  toStopId: krabi-bus-terminal
  mode: van
  operator: Several operators
  durationMin: 190
  departures: ["04:30", "06:00", "07:30", "09:00", "10:30", "12:00", "13:30", "15:00", "16:30"]
  fareMin: 200
  fareMax: 300
  currency: THB
  notes: The public van between the two coasts. The fare is an estimate.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2026-10-02"
  isEstimate: true

- id: krabi-surat-thani-van
  fromStopId: krabi-bus-terminal
  toStopId: surat-thani-bus-terminal
  mode: van
  operator: Several operators
  durationMin: 190
  departures: ["04:30", "06:00", "07:30", "09:00", "10:30", "12:00", "13:30", "15:00", "16:30"]
  fareMin: 200
  fareMax: 300
  currency: THB
  notes: The public van between the two coasts. The fare is an estimate.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2026-10-02"
  isEstimate: true

- id: krabi-koh-samui-bus
  fromStopId: krabi-bus-terminal
  toStopId: koh-samui-nathon-pier
  mode: bus
  operator: Several operators
  durationMin: 365
  departures: []
  fareMin: 550
  fareMax: 950
  currency: THB
  notes: Combined bus and ferry ticket via Donsak. The fare is an estimate; confirm the pickup point and pier.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2025-03-24"
  isEstimate: true

- id: koh-samui-krabi-bus
  fromStopId: koh-samui-nathon-pier
  toStopId: krabi-bus-terminal
  mode: bus
  operator: Several operators
  durationMin: 345
  departures: []
  fareMin: 550
  fareMax: 950
  currency: THB
  notes: Combined bus and ferry ticket via Donsak. The fare is an estimate; confirm the pickup point and pier.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2025-03-24"
  isEstimate: true

- id: krabi-phuket-van
  fromStopId: krabi-bus-terminal
  toStopId: phuket-bus-terminal-1
  mode: van
  operator: Transport Co.
  durationMin: 180
  departures: ["07:00", "08:20", "09:00", "10:20", "11:00", "12:20", "13:00", "14:20", "15:00", "16:20", "17:00"]
  fareMin: 148
  fareMax: 300
  currency: THB
  notes: Departures are a selection from the timetable. The duration and upper fare are estimates.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2026-10-02"
  isEstimate: true

- id: phuket-krabi-van
  fromStopId: phuket-bus-terminal-1
  toStopId: krabi-bus-terminal
  mode: van
  operator: Transport Co.
  durationMin: 180
  departures: ["06:00", "07:20", "08:00", "09:20", "10:00", "11:20", "12:00", "13:20", "14:00", "15:20", "16:00"]
  fareMin: 148
  fareMax: 300
  currency: THB
  notes: Departures are a selection from the timetable. The duration and upper fare are estimates.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2026-10-02"
  isEstimate: true

- id: krabi-hat-yai-van
  fromStopId: krabi-bus-terminal
  toStopId: hat-yai-bus-terminal
  mode: van
  operator: Transport Co.
  durationMin: 270
  departures: ["07:00", "09:00", "10:00", "11:00", "12:00", "15:00", "17:00"]
  fareMin: 250
  fareMax: 400
  currency: THB
  notes: Take the first van to reach Malaysia the same day. Duration and fare are estimates.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2026-10-02"
  isEstimate: true

- id: hat-yai-krabi-van
  fromStopId: hat-yai-bus-terminal
  toStopId: krabi-bus-terminal
  mode: van
  operator: Transport Co.
  durationMin: 270
  departures: ["08:00", "09:00", "10:00", "11:00", "12:00", "15:00", "17:00"]
  fareMin: 250
  fareMax: 400
  currency: THB
  notes: Departures are from the timetable; duration and fare are estimates.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2026-10-02"
  isEstimate: true

- id: phuket-hat-yai-bus
  fromStopId: phuket-bus-terminal-2
  toStopId: hat-yai-bus-terminal
  mode: bus
  operator: Several operators
  durationMin: 450
  departures: []
  fareMin: 380
  fareMax: 650
  currency: THB
  notes: Day and night coaches, through Krabi and Trang.
  isEstimate: true

- id: hat-yai-phuket-bus
  fromStopId: hat-yai-bus-terminal
  toStopId: phuket-bus-terminal-2
  mode: bus
  operator: Several operators
  durationMin: 450
  departures: []
  fareMin: 380
  fareMax: 650
  currency: THB
  notes: Day and night coaches, through Trang and Krabi.
  isEstimate: true

- id: krabi-koh-lanta-van
  fromStopId: krabi-bus-terminal
  toStopId: koh-lanta-saladan-pier
  mode: van
  operator: Several operators
  durationMin: 180
  departures: []
  fareMin: 350
  fareMax: 450
  currency: THB
  notes: Runs all year, usually door to door. The fare includes the short car ferry.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: koh-lanta-krabi-van
  fromStopId: koh-lanta-saladan-pier
  toStopId: krabi-bus-terminal
  mode: van
  operator: Several operators
  durationMin: 180
  departures: []
  fareMin: 350
  fareMax: 450
  currency: THB
  notes: Runs all year, usually door to door. The fare includes the short car ferry.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: krabi-koh-lanta-ferry
  fromStopId: krabi-klong-jilad-pier
  toStopId: koh-lanta-saladan-pier
  mode: ferry
  operator: Lanta Superconcord
  durationMin: 135
  departures: ["11:15", "13:45"]
  fareMin: 400
  fareMax: 500
  currency: THB
  notes: High season only, roughly October to April. Duration and fare are estimates.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2025-03-24"
  isEstimate: true

- id: koh-lanta-krabi-ferry
  fromStopId: koh-lanta-saladan-pier
  toStopId: krabi-klong-jilad-pier
  mode: ferry
  operator: Several operators
  durationMin: 135
  departures: []
  fareMin: 400
  fareMax: 500
  currency: THB
  notes: High season only, roughly October to April.
  source:
    name: Mekonging
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-10"
  isEstimate: true

- id: krabi-koh-phi-phi-ferry
  fromStopId: krabi-klong-jilad-pier
  toStopId: koh-phi-phi-tonsai-pier
  mode: ferry
  operator: Andaman Wave Master and others
  durationMin: 120
  departures: ["09:00", "10:30", "12:00", "13:30", "15:00"]
  fareMin: 400
  fareMax: 550
  currency: THB
  notes: High-season times; fewer boats run from May to October. Duration and fare are estimates.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2025-03-24"
  isEstimate: true

- id: koh-phi-phi-krabi-ferry
  fromStopId: koh-phi-phi-tonsai-pier
  toStopId: krabi-klong-jilad-pier
  mode: ferry
  operator: Andaman Wave Master and others
  durationMin: 120
  departures: ["09:00", "10:30", "12:00", "13:30", "15:30"]
  fareMin: 400
  fareMax: 550
  currency: THB
  notes: High-season times; fewer boats run from May to October. Duration and fare are estimates.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2025-03-24"
  isEstimate: true

- id: koh-phi-phi-phuket-ferry
  fromStopId: koh-phi-phi-tonsai-pier
  toStopId: phuket-rassada-pier
  mode: ferry
  operator: Phi Phi Cruiser, Chaokoh and others
  durationMin: 120
  departures: ["09:00", "11:00", "14:30", "15:00"]
  fareMin: 450
  fareMax: 600
  currency: THB
  notes: High-season times. Speedboats take about half as long and cost more.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2025-03-24"
  isEstimate: true

- id: phuket-koh-phi-phi-ferry
  fromStopId: phuket-rassada-pier
  toStopId: koh-phi-phi-tonsai-pier
  mode: ferry
  operator: Phi Phi Cruiser, Chaokoh and others
  durationMin: 120
  departures: []
  fareMin: 450
  fareMax: 600
  currency: THB
  notes: Morning and early-afternoon sailings. Duration and fare are estimated from the opposite direction.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2025-03-24"
  isEstimate: true

- id: koh-lanta-koh-phi-phi-ferry
  fromStopId: koh-lanta-saladan-pier
  toStopId: koh-phi-phi-tonsai-pier
  mode: ferry
  operator: Chaokoh, Bundhaya and others
  durationMin: 60
  departures: ["08:00", "10:00", "13:00", "15:30", "16:30"]
  fareMin: 500
  fareMax: 600
  currency: THB
  notes: High-season times. Speedboats take about 30 minutes and ferries up to 90.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2025-03-24"
  isEstimate: true

- id: koh-phi-phi-koh-lanta-ferry
  fromStopId: koh-phi-phi-tonsai-pier
  toStopId: koh-lanta-saladan-pier
  mode: ferry
  operator: Chaokoh
  durationMin: 60
  departures: ["11:30", "15:00"]
  fareMin: 500
  fareMax: 600
  currency: THB
  notes: High-season times. Speedboats take about 30 minutes and ferries up to 90.
  source:
    name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
    date: "2025-03-24"
  isEstimate: true
