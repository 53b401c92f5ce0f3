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

- id: surat-thani-ban-don-hotel
  name: "Ban Don Hotel"
  category: stay
  kind: Hotel
  lat: 9.14211
  lon: 99.3238
  address: "268/2 Na Muang Rd, Surat Thani"
  priceHint: "฿250–350 (undated)"
  sourceId: "wikivoyage:wv-th-3c1b6184ae"
  summary: "A cheap downtown room for a night between a bus and a ferry."

- id: surat-thani-phantip-travel
  name: "Phantip Travel"
  category: tour
  kind: Travel agency
  lat: 9.14453
  lon: 99.32891
  address: "293/6-8 Talat Mai Rd, Surat Thani"
  sourceId: "osm:n10839182805"
  summary: "A downtown agency open daily from 06:00 until 18:00; ask about Khao Sok and the Gulf islands."
