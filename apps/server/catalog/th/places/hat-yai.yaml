- id: hat-yai-kim-yong-market
  name: Kim Yong Market
  localName: ตลาดกิมหยง
  category: thingsToDo
  kind: Market
  lat: 7.00776
  lon: 100.46979
  address: Supasarn Rungsan Rd, Hat Yai
  sourceId: "wikivoyage:3aead138e3"
  summary: Buy nuts, dried fruit and roast chestnuts here for the ride to Malaysia.

- id: hat-yai-chok-dee-tae-tiam
  name: Chok Dee Tae Tiam
  localName: โชคดีแต่เตี้ยม
  category: food
  kind: Dim sum
  lat: 7.00191
  lon: 100.47569
  address: 58/25 Lamaisongkrew Rd, Hat Yai
  sourceId: "wikivoyage:62c7e6f00a"
  summary: Dim sum from 06:00, just right after the sleeper from Bangkok; it closes for the afternoon.
  cover: rice-plate

- id: hat-yai-hatyai-backpackers-hostel
  name: Hatyai Backpackers Hostel
  category: stay
  kind: Hostel
  lat: 7.00122
  lon: 100.46975
  address: City centre, Hat Yai
  sourceId: "osm:n4270887092"
  summary: About 400 m from Hat Yai Junction, for the morning train to Padang Besar.
  cover: hostel-dorm

- id: hat-yai-sunny-tours
  name: "Sunny Tours"
  category: tour
  kind: Travel agency
  lat: 7.00361
  lon: 100.46837
  address: "Hat Yai"
  sourceId: "osm:n3349814593"
  summary: "Beside the railway station, so you can ask about day trips between trains."
