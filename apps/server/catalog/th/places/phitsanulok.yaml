- id: phitsanulok-wat-phra-si-rattana-mahathat
  name: Wat Phra Si Rattana Mahathat
  localName: วัดพระศรีรัตนมหาธาตุ
  category: attraction
  kind: Temple
  lat: 16.82361
  lon: 100.2625
  address: East bank of the Nan River, Phitsanulok
  sourceId: "wikivoyage:586c9d3a4e"
  summary: The flame-haloed Phra Buddha Chinnarat is a 15-minute walk from the station; cover shoulders and knees.
  cover: golden-temple

- id: phitsanulok-railway-station-night-market
  name: Railway Station Night Market
  localName: ตลาดกลางคืนสถานีรถไฟพิษณุโลก
  category: food
  kind: Night market
  lat: 16.8141
  lon: 100.26497
  address: Sairueathai, Nai Mueang, Phitsanulok
  sourceId: "osm:n13358664057"
  summary: Stock up here between 17:00 and 22:00 before a night train.
  cover: night-market

- id: phitsanulok-polkadot-hostel
  name: Polkadot Hostel
  category: stay
  kind: Hostel
  lat: 16.82035
  lon: 100.26664
  address: Nai Mueang, Phitsanulok
  sourceId: "osm:n5405005624"
  summary: About 600 m from the station and open all night, useful when your train arrives in the small hours.
  cover: hostel-dorm
