- id: manila-banaue-bus
  fromStopId: manila-ohayami
  toStopId: banaue-ohayami
  mode: bus
  operator: Ohayami Trans
  durationMin: 540
  departures: []
  fareMin: 800
  fareMax: 1100
  currency: PHP
  notes: Overnight only, with fierce air conditioning. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: banaue-manila-bus
  fromStopId: banaue-ohayami
  toStopId: manila-ohayami
  mode: bus
  operator: Ohayami Trans
  durationMin: 540
  departures: []
  fareMin: 800
  fareMax: 1100
  currency: PHP
  notes: Reserve your seat as soon as you reach Banaue. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: manila-banaue-bus-coda-lines
  fromStopId: manila-coda-lines
  toStopId: banaue-coda-lines
  mode: bus
  operator: Coda Lines
  durationMin: 540
  departures: []
  fareMin: 900
  fareMax: 1300
  currency: PHP
  notes: This night bus goes on to Sagada, so tell the crew you want Banaue. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: banaue-manila-bus-coda-lines
  fromStopId: banaue-coda-lines
  toStopId: manila-coda-lines
  mode: bus
  operator: Coda Lines
  durationMin: 540
  departures: []
  fareMin: 900
  fareMax: 1300
  currency: PHP
  notes: The bus comes from Sagada and can arrive full, so reserve. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: manila-cebu-ferry
  fromStopId: manila-north-port
  toStopId: cebu-pier-4
  mode: ferry
  operator: 2GO
  durationMin: 1320
  departures: []
  fareMin: 2000
  fareMax: 3500
  currency: PHP
  notes: Two or three sailings a week, with bunks. Check-in closes hours before departure. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: cebu-manila-ferry
  fromStopId: cebu-pier-4
  toStopId: manila-north-port
  mode: ferry
  operator: 2GO
  durationMin: 1320
  departures: []
  fareMin: 2000
  fareMax: 3500
  currency: PHP
  notes: Two or three sailings a week, with bunks. Check-in closes hours before departure. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: manila-coron-ferry
  fromStopId: manila-north-port
  toStopId: coron-port
  mode: ferry
  operator: 2GO
  durationMin: 840
  departures: []
  fareMin: 1600
  fareMax: 3200
  currency: PHP
  notes: One or two sailings a week, with bunks; fix this date first. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: coron-manila-ferry
  fromStopId: coron-port
  toStopId: manila-north-port
  mode: ferry
  operator: 2GO
  durationMin: 840
  departures: []
  fareMin: 1600
  fareMax: 3200
  currency: PHP
  notes: One or two sailings a week, with bunks; fix this date first. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: coron-el-nido-ferry
  fromStopId: coron-port
  toStopId: el-nido-port
  mode: ferry
  operator: Montenegro Lines or Jomalia
  durationMin: 240
  departures: []
  fareMin: 1800
  fareMax: 3000
  currency: PHP
  notes: About one sailing a day in season, cancelled in rough weather. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: el-nido-coron-ferry
  fromStopId: el-nido-port
  toStopId: coron-port
  mode: ferry
  operator: Montenegro Lines or Jomalia
  durationMin: 240
  departures: []
  fareMin: 1800
  fareMax: 3000
  currency: PHP
  notes: About one sailing a day in season, cancelled in rough weather. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: puerto-princesa-el-nido-van
  fromStopId: puerto-princesa-irawan
  toStopId: el-nido-transport-terminal
  mode: van
  operator: Several operators
  durationMin: 360
  departures: []
  fareMin: 600
  fareMax: 900
  currency: PHP
  notes: Irawan is well outside town; ask for an airport or hotel pickup. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: el-nido-puerto-princesa-van
  fromStopId: el-nido-transport-terminal
  toStopId: puerto-princesa-irawan
  mode: van
  operator: Several operators
  durationMin: 360
  departures: []
  fareMin: 600
  fareMax: 900
  currency: PHP
  notes: Travel the day before a flight from Puerto Princesa. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: cebu-bohol-ferry
  fromStopId: cebu-pier-1
  toStopId: bohol-tagbilaran-port
  mode: ferry
  operator: OceanJet
  durationMin: 120
  departures: []
  fareMin: 800
  fareMax: 1400
  currency: PHP
  notes: About hourly through the day. Terminal and luggage fees are extra; the fare is an estimate.
  source:
    name: Pamasahe, relayed by a third-party project
    url: https://pamasahe.com/routes/cebu-tagbilaran-oceanjet-schedule-fares
    date: "2026"
  isEstimate: true

- id: bohol-cebu-ferry
  fromStopId: bohol-tagbilaran-port
  toStopId: cebu-pier-1
  mode: ferry
  operator: OceanJet
  durationMin: 120
  departures: []
  fareMin: 800
  fareMax: 1400
  currency: PHP
  notes: About hourly through the day. Terminal and luggage fees are extra; the fare is an estimate.
  source:
    name: Pamasahe, relayed by a third-party project
    url: https://pamasahe.com/routes/cebu-tagbilaran-oceanjet-schedule-fares
    date: "2026"
  isEstimate: true

- id: cebu-moalboal-bus
  fromStopId: cebu-south-bus-terminal
  toStopId: moalboal-bus-stop
  mode: bus
  operator: Several operators
  durationMin: 210
  departures: []
  fareMin: 170
  fareMax: 260
  currency: PHP
  notes: Take a bus marked Bato via Barili, then a tricycle to Panagsama. Time and fare are estimates.
  isEstimate: true

- id: moalboal-cebu-bus
  fromStopId: moalboal-bus-stop
  toStopId: cebu-south-bus-terminal
  mode: bus
  operator: Several operators
  durationMin: 210
  departures: []
  fareMin: 170
  fareMax: 260
  currency: PHP
  notes: Flag the bus down on the highway and allow for city traffic. Time and fare are estimates.
  isEstimate: true

- id: cebu-dumaguete-bus
  fromStopId: cebu-south-bus-terminal
  toStopId: dumaguete-bus-terminal
  mode: bus
  operator: Several operators
  durationMin: 360
  departures: []
  fareMin: 400
  fareMax: 600
  currency: PHP
  notes: The bus crosses by car ferry, whose fare may be collected separately. Time and fare are estimates.
  isEstimate: true

- id: dumaguete-cebu-bus
  fromStopId: dumaguete-bus-terminal
  toStopId: cebu-south-bus-terminal
  mode: bus
  operator: Several operators
  durationMin: 360
  departures: []
  fareMin: 400
  fareMax: 600
  currency: PHP
  notes: The bus crosses by car ferry, whose fare may be collected separately. Time and fare are estimates.
  isEstimate: true

- id: bohol-siquijor-ferry
  fromStopId: bohol-tagbilaran-port
  toStopId: siquijor-port
  mode: ferry
  operator: OceanJet
  durationMin: 90
  departures: []
  fareMin: 650
  fareMax: 1200
  currency: PHP
  notes: Only a couple of sailings a day, so book ahead. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: siquijor-bohol-ferry
  fromStopId: siquijor-port
  toStopId: bohol-tagbilaran-port
  mode: ferry
  operator: OceanJet
  durationMin: 90
  departures: []
  fareMin: 650
  fareMax: 1200
  currency: PHP
  notes: Only a couple of sailings a day, so book ahead. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: dumaguete-siquijor-ferry
  fromStopId: dumaguete-port
  toStopId: siquijor-port
  mode: ferry
  operator: OceanJet
  durationMin: 60
  departures: []
  fareMin: 350
  fareMax: 580
  currency: PHP
  notes: Slower car ferries also cross and cost less. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: siquijor-dumaguete-ferry
  fromStopId: siquijor-port
  toStopId: dumaguete-port
  mode: ferry
  operator: OceanJet
  durationMin: 60
  departures: []
  fareMin: 350
  fareMax: 580
  currency: PHP
  notes: Slower car ferries also cross and cost less. Time and fare are estimates.
  source:
    name: Trains route network (doug-commits)
    url: https://github.com/doug-commits/Trains
  isEstimate: true
