- id: surat-thani-city-pillar-shrine
  name: City Pillar Shrine
  localName: ศาสหลีกเมือง
  category: attraction
  kind: Shrine
  lat: 9.13922
  lon: 99.3217
  address: By the Tapi River, Surat Thani
  priceHint: Free
  sourceId: "wikivoyage:8c5db409c3"
  summary: A white Srivijaya-style shrine to visit while you wait for the night boat.

- id: surat-thani-san-jao-night-market
  name: San Jao Night Market
  category: food
  kind: Night market
  lat: 9.14604
  lon: 99.32588
  address: Tri Anusonn Rd at Namuang Rd, Surat Thani
  sourceId: "wikivoyage:0966206162"
  summary: Eat southern curries and sweets here at mainland prices before you sail.
  cover: night-market

- id: surat-thani-the-port-hostel
  name: The Port Hostel
  category: stay
  kind: Hostel
  lat: 9.14154
  lon: 99.32257
  address: 4 Preedarat Road, Surat Thani
  sourceId: "osm:n11034086574"
  summary: Under 300 m from the night boat pier, in the town centre and not near the railway station.
  cover: hostel-dorm
