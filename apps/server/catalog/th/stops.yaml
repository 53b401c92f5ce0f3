- id: bangkok-krung-thep-aphiwat
  name: Krung Thep Aphiwat Central Terminal (Bang Sue)
  destinationId: bangkok
  lat: 13.80414
  lon: 100.53996
  sourceId: "osm:n1724588735"

- id: bangkok-mo-chit
  name: Mo Chit bus terminal (Chatuchak)
  destinationId: bangkok
  lat: 13.81238
  lon: 100.54789
  sourceId: "osm:w31151623"

- id: bangkok-sai-tai-mai
  name: Southern bus terminal (Sai Tai Mai)
  destinationId: bangkok
  lat: 13.7804
  lon: 100.42305
  sourceId: "osm:n2822566466"

- id: bangkok-ekkamai
  name: Ekkamai bus terminal
  destinationId: bangkok
  lat: 13.71984
  lon: 100.58402

- id: bangkok-thonburi
  name: Thonburi railway station
  destinationId: bangkok
  lat: 13.7607
  lon: 100.47877
  sourceId: "osm:n7769630267"

- id: bangkok-khao-san
  name: Lomprayah office, Khao San
  destinationId: bangkok
  lat: 13.75938
  lon: 100.49861
  sourceId: "osm:n2428628558"

- id: bangkok-hua-lamphong
  name: Hua Lamphong railway station
  destinationId: bangkok
  lat: 13.73985
  lon: 100.51628
  sourceId: "osm:n10998234682"

- id: ayutthaya-railway-station
  name: Ayutthaya railway station
  destinationId: ayutthaya
  lat: 14.35671
  lon: 100.5832
  sourceId: "osm:n237445803"

- id: ayutthaya-van-terminal
  name: Ayutthaya van terminal
  destinationId: ayutthaya
  lat: 14.35845
  lon: 100.57367
  sourceId: "osm:w746174525"

- id: kanchanaburi-railway-station
  name: Kanchanaburi railway station
  destinationId: kanchanaburi
  lat: 14.03421
  lon: 99.52561
  sourceId: "osm:n528735648"

- id: kanchanaburi-bus-station
  name: Kanchanaburi bus station
  destinationId: kanchanaburi
  lat: 14.0209
  lon: 99.53441
  sourceId: "osm:w1353553318"

- id: sukhothai-bus-terminal
  name: Sukhothai bus terminal
  destinationId: sukhothai
  lat: 17.01457
  lon: 99.81308
  sourceId: "osm:w434328280"

- id: phitsanulok-railway-station
  name: Phitsanulok railway station
  destinationId: phitsanulok
  lat: 16.81498
  lon: 100.2657
  sourceId: "osm:n249364693"

- id: phitsanulok-bus-terminal
  name: Phitsanulok bus terminal 1
  destinationId: phitsanulok
  lat: 16.81851
  lon: 100.279
  sourceId: "osm:w246644683"

- id: chiang-mai-railway-station
  name: Chiang Mai railway station
  destinationId: chiang-mai
  lat: 18.78352
  lon: 99.01682
  sourceId: "osm:n8797855637"

- id: chiang-mai-arcade
  name: Chiang Mai Arcade bus terminal
  destinationId: chiang-mai
  lat: 18.80079
  lon: 99.01724
  sourceId: "osm:n1572587486"

- id: pai-bus-station
  name: Pai bus station
  destinationId: pai
  lat: 19.36005
  lon: 98.44191
  sourceId: "osm:n820318332"

- id: chiang-rai-bus-terminal
  name: Chiang Rai bus terminal 1
  destinationId: chiang-rai
  lat: 19.90466
  lon: 99.83447
  sourceId: "osm:w105137199"

- id: chiang-khong-bus-station
  name: Chiang Khong bus terminal
  destinationId: chiang-khong
  lat: 20.22751
  lon: 100.40358
  sourceId: "osm:w541279304"

- id: nong-khai-bus-station
  name: Nong Khai bus terminal
  destinationId: nong-khai
  lat: 17.88488
  lon: 102.75491
  sourceId: "osm:w334828643"

- id: nong-khai-railway-station
  name: Nong Khai railway station
  destinationId: nong-khai
  lat: 17.86446
  lon: 102.73097
  sourceId: "osm:n675449145"

- id: udon-thani-bus-station
  name: Udon Thani bus terminal 1
  destinationId: udon-thani
  lat: 17.40315
  lon: 102.80015
  sourceId: "osm:n757483068"

- id: udon-thani-railway-station
  name: Udon Thani railway station
  destinationId: udon-thani
  lat: 17.40417
  lon: 102.80557
  sourceId: "osm:n675458495"

- id: ubon-ratchathani-bus-station
  name: Ubon Ratchathani bus terminal
  destinationId: ubon-ratchathani
  lat: 15.27293
  lon: 104.83711
  sourceId: "osm:w196820551"

- id: ubon-ratchathani-railway-station
  name: Ubon Ratchathani railway station
  destinationId: ubon-ratchathani
  lat: 15.20067
  lon: 104.85855
  sourceId: "osm:n324255698"

- id: aranyaprathet-railway-station
  name: Aranyaprathet railway station
  destinationId: aranyaprathet
  lat: 13.69271
  lon: 102.5052
  sourceId: "osm:n2160903074"

- id: pattaya-bus-terminal
  name: North Pattaya bus terminal
  destinationId: pattaya
  lat: 12.94973
  lon: 100.9034
  sourceId: "osm:w195004474"

- id: trat-bus-terminal
  name: Trat bus terminal
  destinationId: trat
  lat: 12.25311
  lon: 102.51357
  sourceId: "osm:w232881185"

- id: trat-ao-thammachat-pier
  name: Ao Thammachat pier, Trat
  destinationId: trat
  lat: 12.18713
  lon: 102.3014
  sourceId: "osm:n325802036"

- id: koh-chang-ao-sapparot-pier
  name: Ao Sapparot pier, Koh Chang
  destinationId: koh-chang
  lat: 12.14155
  lon: 102.28044
  sourceId: "osm:n2507757433"

- id: hua-hin-railway-station
  name: Hua Hin railway station
  destinationId: hua-hin
  lat: 12.56462
  lon: 99.95517
  sourceId: "osm:n2415640455"

- id: hua-hin-bus-terminal
  name: Hua Hin bus terminal
  destinationId: hua-hin
  lat: 12.55042
  lon: 99.96193
  sourceId: "osm:w485639781"

- id: chumphon-railway-station
  name: Chumphon railway station
  destinationId: chumphon
  lat: 10.50336
  lon: 99.17593
  sourceId: "osm:n259775569"

- id: chumphon-thung-makham-noi-pier
  name: Thung Makham Noi pier, Chumphon
  destinationId: chumphon
  lat: 10.35835
  lon: 99.26712
  sourceId: "osm:n5338850021"

- id: koh-tao-mae-haad-pier
  name: Mae Haad pier, Koh Tao
  destinationId: koh-tao
  lat: 10.08421
  lon: 99.82365
  sourceId: "osm:n1207365518"

- id: koh-phangan-thong-sala-pier
  name: Thong Sala pier, Koh Phangan
  destinationId: koh-phangan
  lat: 9.70848
  lon: 99.98349
  sourceId: "osm:n3267509123"

- id: koh-samui-nathon-pier
  name: Nathon pier, Koh Samui
  destinationId: koh-samui
  lat: 9.53643
  lon: 99.93204
  sourceId: "osm:n4775993796"

- id: koh-samui-lipa-noi-pier
  name: Lipa Noi pier, Koh Samui
  destinationId: koh-samui
  lat: 9.48167
  lon: 99.92541
  sourceId: "osm:n4703394110"

- id: koh-samui-pralarn-pier
  name: Pralarn pier (Mae Nam), Koh Samui
  destinationId: koh-samui
  lat: 9.58444
  lon: 99.98517
  sourceId: "osm:n1587252583"

- id: surat-thani-railway-station
  name: Surat Thani railway station (Phun Phin)
  destinationId: surat-thani
  lat: 9.10415
  lon: 99.23042
  sourceId: "osm:n8684768130"

- id: surat-thani-bus-terminal
  name: Surat Thani bus terminal
  destinationId: surat-thani
  lat: 9.11164
  lon: 99.29829
  sourceId: "osm:w167158042"

- id: surat-thani-night-boat-pier
  name: Surat Thani night boat pier
  destinationId: surat-thani
  lat: 9.14356
  lon: 99.32145
  sourceId: "osm:n5884923535"

- id: surat-thani-donsak-raja-pier
  name: Raja Ferry pier, Donsak
  destinationId: surat-thani
  lat: 9.32916
  lon: 99.74496
  sourceId: "osm:n4704126649"

- id: surat-thani-donsak-lomprayah-pier
  name: Lomprayah pier, Donsak
  destinationId: surat-thani
  lat: 9.34009
  lon: 99.67805
  sourceId: "osm:n4704126719"

- id: khao-sok-village
  name: Khao Sok minivan station
  destinationId: khao-sok
  lat: 8.90099
  lon: 98.52129
  sourceId: "osm:n2426943825"

- id: krabi-bus-terminal
  name: Krabi bus terminal
  destinationId: krabi
  lat: 8.09953
  lon: 98.9058
  sourceId: "osm:w572862424"

- id: krabi-klong-jilad-pier
  name: Klong Jilad pier, Krabi
  destinationId: krabi
  lat: 8.04585
  lon: 98.90586
  sourceId: "osm:n260742650"

- id: phuket-bus-terminal-1
  name: Phuket bus terminal 1
  destinationId: phuket
  lat: 7.88408
  lon: 98.39576
  sourceId: "osm:w418244690"

- id: phuket-bus-terminal-2
  name: Phuket bus terminal 2
  destinationId: phuket
  lat: 7.91762
  lon: 98.39592
  sourceId: "osm:w418244688"

- id: phuket-rassada-pier
  name: Rassada pier, Phuket
  destinationId: phuket
  lat: 7.87287
  lon: 98.41478
  sourceId: "osm:n260742667"

- id: koh-phi-phi-tonsai-pier
  name: Tonsai pier, Koh Phi Phi
  destinationId: koh-phi-phi
  lat: 7.73737
  lon: 98.77045
  sourceId: "osm:n3233091096"

- id: koh-lanta-saladan-pier
  name: Saladan pier, Koh Lanta
  destinationId: koh-lanta
  lat: 7.64875
  lon: 99.04116
  sourceId: "osm:n260742654"

- id: hat-yai-junction
  name: Hat Yai Junction
  destinationId: hat-yai
  lat: 7.00387
  lon: 100.46732
  sourceId: "osm:n8820285515"

- id: hat-yai-bus-terminal
  name: Hat Yai bus terminal
  destinationId: hat-yai
  lat: 6.9947
  lon: 100.48192
  sourceId: "osm:w148939909"
