- id: manila-ohayami
  name: Ohayami Terminal, Sampaloc
  destinationId: manila
  lat: 14.60725
  lon: 120.99477
  sourceId: osm:w256019273

- id: manila-coda-lines
  name: Coda Lines Terminal, Cubao
  destinationId: manila
  lat: 14.62333
  lon: 121.04874
  sourceId: osm:n10100751717

- id: manila-north-port
  name: North Port Passenger Terminal
  destinationId: manila
  lat: 14.60319
  lon: 120.96061
  sourceId: osm:w247583536

- id: banaue-ohayami
  name: Ohayami Terminal, Banaue
  destinationId: banaue
  lat: 16.90703
  lon: 121.06161
  sourceId: osm:n10966514806

- id: banaue-coda-lines
  name: Coda Lines stop, Banaue
  destinationId: banaue
  lat: 16.91107
  lon: 121.06107
  sourceId: osm:n4876750595

- id: cebu-pier-1
  name: Cebu Pier 1
  destinationId: cebu
  lat: 10.29254
  lon: 123.90891
  sourceId: osm:n281446272

- id: cebu-pier-4
  name: Cebu Pier 4
  destinationId: cebu
  lat: 10.30139
  lon: 123.91391
  sourceId: osm:n412464358

- id: cebu-south-bus-terminal
  name: Cebu South Bus Terminal
  destinationId: cebu
  lat: 10.2979
  lon: 123.89346
  sourceId: osm:w611864337

- id: moalboal-bus-stop
  name: Moalboal highway bus stop
  destinationId: moalboal
  lat: 9.93779
  lon: 123.393
  sourceId: osm:n5286875722

- id: bohol-tagbilaran-port
  name: Tagbilaran Port
  destinationId: bohol
  lat: 9.64979
  lon: 123.84669
  sourceId: osm:n959785483

- id: dumaguete-port
  name: Dumaguete Port
  destinationId: dumaguete
  lat: 9.31315
  lon: 123.3114
  sourceId: osm:n582448189

- id: dumaguete-bus-terminal
  name: Dumaguete Transport Terminal
  destinationId: dumaguete
  lat: 9.29846
  lon: 123.30582
  sourceId: osm:n11378919787

- id: siquijor-port
  name: Siquijor Port
  destinationId: siquijor
  lat: 9.21891
  lon: 123.51204
  sourceId: osm:n268430782

- id: puerto-princesa-irawan
  name: Irawan Bus Terminal
  destinationId: puerto-princesa
  lat: 9.79975
  lon: 118.69066
  sourceId: osm:w1189411316

- id: el-nido-transport-terminal
  name: El Nido Transport Terminal
  destinationId: el-nido
  lat: 11.17148
  lon: 119.39542
  sourceId: osm:n10740520505

- id: el-nido-port
  name: El Nido Port
  destinationId: el-nido
  lat: 11.18169
  lon: 119.38689
  sourceId: osm:n540663077

- id: coron-port
  name: Coron Ferry Terminal
  destinationId: coron
  lat: 11.99172
  lon: 120.21114
  sourceId: osm:w1221863306
