- id: ubon-ratchathani-wat-thung-si-muang
  name: Wat Thung Si Muang
  localName: วัดทุ่งศรีเมือง
  category: attraction
  kind: Temple
  lat: 15.23003
  lon: 104.86081
  address: 95 Luang Alley, Nai Mueang, Ubon Ratchathani
  sourceId: "osm:w1465437230"
  summary: Its wooden scripture library stands on stilts in a pond to keep termites from the manuscripts.
  cover: golden-temple

- id: ubon-ratchathani-national-museum
  name: Ubon Ratchathani National Museum
  localName: พิพิธภัณฑสถานแห่งชาติ อุบลราชธานี
  category: attraction
  kind: Museum
  lat: 15.22768
  lon: 104.85775
  address: Nai Mueang, Ubon Ratchathani
  sourceId: "osm:r19977094"
  summary: Khmer carvings and Isan textiles in the old provincial hall fill an hour between the sleeper and the Pakse bus.
  cover: museum

- id: ubon-ratchathani-28-rachabutr-hostel
  name: 28 Rachabutr Hostel
  category: stay
  kind: Guesthouse
  lat: 15.2242
  lon: 104.85932
  address: Nai Mueang, Ubon Ratchathani
  sourceId: "osm:n11575749518"
  summary: In the old centre near the Mun River, between the railway station to the south and the bus terminal to the north.
  cover: guesthouse
