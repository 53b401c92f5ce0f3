- id: kuala-lumpur-tbs
  name: Terminal Bersepadu Selatan (TBS)
  destinationId: kuala-lumpur
  lat: 3.07803
  lon: 101.7111
  sourceId: osm:w122345016

- id: kuala-lumpur-sentral
  name: KL Sentral
  destinationId: kuala-lumpur
  lat: 3.13428
  lon: 101.68638
  sourceId: osm:w638688527

- id: penang-sentral
  name: Penang Sentral (Butterworth)
  destinationId: penang
  lat: 5.39336
  lon: 100.36657
  sourceId: osm:n9942835562

- id: penang-sungai-nibong
  name: Sungai Nibong Bus Terminal
  destinationId: penang
  lat: 5.34324
  lon: 100.30031
  sourceId: osm:w992413709

- id: ipoh-railway-station
  name: Ipoh Railway Station
  destinationId: ipoh
  lat: 4.59798
  lon: 101.07338
  sourceId: osm:w299647034

- id: ipoh-meru-raya
  name: Terminal Meru Raya (Amanjaya)
  destinationId: ipoh
  lat: 4.66972
  lon: 101.07339
  sourceId: osm:w505743992

- id: cameron-highlands-tanah-rata
  name: Tanah Rata town centre
  destinationId: cameron-highlands
  lat: 4.4704
  lon: 101.3762

- id: malacca-sentral
  name: Melaka Sentral
  destinationId: malacca
  lat: 2.22118
  lon: 102.25008
  sourceId: osm:r17729433

- id: johor-bahru-sentral
  name: JB Sentral
  destinationId: johor-bahru
  lat: 1.46297
  lon: 103.76463
  sourceId: osm:n1639480363

- id: johor-bahru-larkin
  name: Larkin Sentral
  destinationId: johor-bahru
  lat: 1.49571
  lon: 103.74256
  sourceId: osm:n8927005073

- id: padang-besar-railway-station
  name: Padang Besar Railway Station
  destinationId: padang-besar
  lat: 6.66268
  lon: 100.3202
  sourceId: osm:n3311975114

- id: kuala-perlis-ferry-terminal
  name: Kuala Perlis Ferry Terminal
  destinationId: kuala-perlis
  lat: 6.39813
  lon: 100.12742
  sourceId: osm:n1787922368

- id: kuala-perlis-bus-terminal
  name: Kuala Perlis Bus Terminal
  destinationId: kuala-perlis
  lat: 6.39745
  lon: 100.13088
  sourceId: osm:w546673882

- id: kuala-perlis-arau
  name: Arau Railway Station
  destinationId: kuala-perlis
  lat: 6.43191
  lon: 100.26832
  sourceId: osm:n13854431944

- id: langkawi-kuah
  name: Kuah Ferry Terminal
  destinationId: langkawi
  lat: 6.30613
  lon: 99.85115
  sourceId: osm:w1337837458

- id: kota-bharu-bus-terminal
  name: Kota Bharu Express Bus Terminal
  destinationId: kota-bharu
  lat: 6.11239
  lon: 102.22918
  sourceId: osm:w175703863

- id: kota-bharu-bus-station
  name: Kota Bharu Central Bus Station
  destinationId: kota-bharu
  lat: 6.12815
  lon: 102.23952
  sourceId: osm:w157560553

- id: kota-bharu-wakaf-bharu
  name: Wakaf Bharu Railway Station
  destinationId: kota-bharu
  lat: 6.11825
  lon: 102.20072
  sourceId: osm:w1003938378

- id: kuala-besut-jetty
  name: Kuala Besut Jetty
  destinationId: kuala-besut
  lat: 5.83068
  lon: 102.55831
  sourceId: osm:w602971660

- id: kuala-besut-bus-terminal
  name: Kuala Besut Bus Terminal
  destinationId: kuala-besut
  lat: 5.82977
  lon: 102.55216
  sourceId: osm:w602971687

- id: perhentian-islands-long-beach
  name: Long Beach, Perhentian Kecil
  destinationId: perhentian-islands
  lat: 5.9183
  lon: 102.7219

- id: kuching-sentral
  name: Kuching Sentral
  destinationId: kuching
  lat: 1.48193
  lon: 110.33264
  sourceId: osm:n4394277355

- id: miri-sentral
  name: Miri Sentral Bus Terminal
  destinationId: miri
  lat: 4.36626
  lon: 114.00747
  sourceId: osm:w1234514963

- id: kota-kinabalu-city-centre
  name: Kota Kinabalu city centre
  destinationId: kota-kinabalu
  lat: 5.9843
  lon: 116.0768
