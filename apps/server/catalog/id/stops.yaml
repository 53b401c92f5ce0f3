- id: jakarta-gambir
  name: Gambir Station
  destinationId: jakarta
  lat: -6.17666
  lon: 106.83065
  sourceId: osm:n4891132084

- id: jakarta-pasar-senen
  name: Pasar Senen Station
  destinationId: jakarta
  lat: -6.17442
  lon: 106.84457
  sourceId: osm:n4849162195

- id: bandung-railway-station
  name: Bandung Station
  destinationId: bandung
  lat: -6.91426
  lon: 107.60212
  sourceId: osm:n10693460294

- id: yogyakarta-tugu
  name: Yogyakarta (Tugu) Station
  destinationId: yogyakarta
  lat: -7.78924
  lon: 110.36346
  sourceId: osm:n12035065368

- id: yogyakarta-lempuyangan
  name: Lempuyangan Station
  destinationId: yogyakarta
  lat: -7.79007
  lon: 110.37534
  sourceId: osm:n12032622389

- id: surabaya-gubeng
  name: Surabaya Gubeng Station
  destinationId: surabaya
  lat: -7.26532
  lon: 112.75221
  sourceId: osm:n7991949185

- id: surabaya-pasarturi
  name: Surabaya Pasarturi Station
  destinationId: surabaya
  lat: -7.2481
  lon: 112.73096
  sourceId: osm:n4192774537

- id: malang-railway-station
  name: Malang Station
  destinationId: malang
  lat: -7.97778
  lon: 112.6374
  sourceId: osm:n4271141287

- id: probolinggo-railway-station
  name: Probolinggo Station
  destinationId: probolinggo
  lat: -7.74271
  lon: 113.21598
  sourceId: osm:n1360653435

- id: probolinggo-bayuangga
  name: Bayuangga Bus Terminal
  destinationId: probolinggo
  lat: -7.76615
  lon: 113.17454
  sourceId: osm:w233171210

- id: bromo-cemoro-lawang
  name: Cemoro Lawang van stop
  destinationId: bromo
  lat: -7.92161
  lon: 112.96486
  sourceId: osm:n5377691222

- id: banyuwangi-ketapang-station
  name: Ketapang Station
  destinationId: banyuwangi
  lat: -8.14117
  lon: 114.39713
  sourceId: osm:n274807794

- id: banyuwangi-ketapang-port
  name: Ketapang Ferry Port
  destinationId: banyuwangi
  lat: -8.14285
  lon: 114.40016
  sourceId: osm:w710502710

- id: gilimanuk-port
  name: Gilimanuk Ferry Port
  destinationId: gilimanuk
  lat: -8.1621
  lon: 114.43667
  sourceId: osm:w247742372

- id: gilimanuk-bus-terminal
  name: Gilimanuk Bus Terminal
  destinationId: gilimanuk
  lat: -8.16383
  lon: 114.43673
  sourceId: osm:w247742937

- id: denpasar-mengwi
  name: Mengwi Bus Terminal
  destinationId: denpasar
  lat: -8.56004
  lon: 115.16815
  sourceId: osm:n4423257730

- id: denpasar-sanur
  name: Sanur (harbour area)
  destinationId: denpasar
  lat: -8.6739
  lon: 115.2603

- id: ubud-perama
  name: Perama shuttle office, Ubud
  destinationId: ubud
  lat: -8.51966
  lon: 115.26329
  sourceId: osm:n600488312

- id: padang-bai-perama
  name: Perama shuttle office, Padang Bai
  destinationId: padang-bai
  lat: -8.53236
  lon: 115.50688
  sourceId: osm:n2972699284

- id: padang-bai-port
  name: Padang Bai Ferry Port
  destinationId: padang-bai
  lat: -8.53388
  lon: 115.50894
  sourceId: osm:n1668113859

- id: padang-bai-fast-boat-pier
  name: Padang Bai Fast Boat Pier
  destinationId: padang-bai
  lat: -8.53156
  lon: 115.50976
  sourceId: osm:n1443522738

- id: nusa-penida-toyapakeh
  name: Toyapakeh harbour
  destinationId: nusa-penida
  lat: -8.67963
  lon: 115.48743
  sourceId: osm:n4614809699

- id: gili-trawangan-harbour
  name: Gili Trawangan harbour area
  destinationId: gili-trawangan
  lat: -8.3525
  lon: 116.0428

- id: lombok-lembar
  name: Lembar Ferry Port
  destinationId: lombok
  lat: -8.73045
  lon: 116.07316
  sourceId: osm:w612116272

- id: lombok-bangsal
  name: Bangsal Harbour
  destinationId: lombok
  lat: -8.39358
  lon: 116.10038
  sourceId: osm:n2905365290

- id: lombok-mandalika
  name: Mandalika Bus Terminal, Mataram
  destinationId: lombok
  lat: -8.59524
  lon: 116.15634
  sourceId: osm:n2690663663

- id: labuan-bajo-port
  name: Labuan Bajo Ferry Port
  destinationId: labuan-bajo
  lat: -8.49209
  lon: 119.87508
  sourceId: osm:n9477334483
