- id: sukhothai-wat-mahathat
  name: Wat Mahathat
  localName: วัดมหาธาตุ
  category: attraction
  kind: Temple ruins
  lat: 17.017
  lon: 99.70368
  address: Central zone, Sukhothai Historical Park
  priceHint: from ฿100
  sourceId: "osm:w242171820"
  summary: Hire a bicycle at the park gate and start here, among the lotus-bud stupas and seated Buddhas of the royal temple.

- id: sukhothai-wat-si-chum
  name: Wat Si Chum
  localName: วัดศรีชุม
  category: attraction
  kind: Temple ruins
  lat: 17.02708
  lon: 99.69329
  address: North zone, Sukhothai Historical Park
  sourceId: "wikivoyage:d02f959547"
  summary: A giant Buddha looks out through a slit in its brick chamber, a short ride beyond the old walls.

- id: sukhothai-wat-saphan-hin
  name: Wat Saphan Hin
  category: thingsToDo
  kind: Hilltop ruins
  lat: 17.02316
  lon: 99.67512
  address: West zone, Sukhothai Historical Park
  sourceId: "wikivoyage:1544272fd5"
  summary: A slate path climbs to a standing Buddha that faces the sunrise, in the emptiest part of the park.

- id: sukhothai-if-you-want-hostel
  name: If You Want Hostel
  localName: อีฟ ยู วอนท์ โฮสเทล สุโขทัย
  category: stay
  kind: Hostel
  lat: 17.0089
  lon: 99.81834
  address: New Sukhothai
  sourceId: "osm:n4500048790"
  summary: Next to the night market and under 1 km from the bus terminal; the ruins are 12 km away.
  cover: hostel-dorm

- id: sukhothai-4t-guesthouse
  name: "4T Guesthouse"
  category: stay
  kind: Guesthouse
  lat: 17.01135
  lon: 99.81428
  address: "122/7 Soi Mae Ramphan, Sukhothai"
  priceHint: "฿400–500 (2020)"
  sourceId: "wikivoyage:wv-th-32705d851c"
  summary: "In the new town, so allow for the ride out to the historical park."
  cover: guesthouse
