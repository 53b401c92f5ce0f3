- id: chumphon-thung-wua-laen-beach
  name: Thung Wua Laen Beach
  localName: หาดทุ่งวัวแล่น
  category: thingsToDo
  kind: Beach
  lat: 10.56667
  lon: 99.27635
  address: Saphli, Chumphon
  sourceId: "osm:w208504216"
  summary: A long, quiet mainland beach north of town, worth the ride if you have a day before the night train.
  cover: island-beach

- id: chumphon-night-market
  name: Chumphon Night Market
  localName: ตลาดกลางคืนชุมพร
  category: food
  kind: Night market
  lat: 10.50118
  lon: 99.17912
  address: Town centre, Chumphon
  sourceId: "osm:n14335909293"
  summary: Food stalls run until midnight, which suits a late train.
  cover: night-market

- id: chumphon-salsa-hostel
  name: Salsa Hostel
  category: stay
  kind: Hostel
  lat: 10.50098
  lon: 99.18037
  address: 25/42 Krommaluang Road, Chumphon
  priceHint: dorms from ฿280
  sourceId: "wikivoyage:wv-th-7ae4851738"
  summary: Air-conditioned six-bed dorms within walking distance of the station, for the night before an early ferry.
  cover: hostel-dorm

- id: chumphon-fame-tour-and-service
  name: "Fame Tour and Service"
  category: tour
  kind: Tour agency
  lat: 10.50008
  lon: 99.17725
  address: "Chumphon"
  sourceId: "osm:n2576560942"
  summary: "Listed as open from 05:30 until 20:00, which helps if your train arrives at dawn."
