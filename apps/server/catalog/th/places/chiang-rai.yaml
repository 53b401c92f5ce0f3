- id: chiang-rai-white-temple
  name: White Temple (Wat Rong Khun)
  category: attraction
  kind: Temple
  lat: 19.82346
  lon: 99.76409
  address: Pa O Don Chai, Chiang Rai
  priceHint: from ฿100
  sourceId: "osm:w549440967"
  summary: A mirrored white fantasy 12 km south of town; take a local bus for the 08:00 opening to beat the Chiang Mai day trips.

- id: chiang-rai-blue-temple
  name: Blue Temple (Wat Rong Suea Ten)
  localName: วัดร่องเสือเต้น
  category: attraction
  kind: Temple
  lat: 19.92344
  lon: 99.84193
  address: Rim Kok, Chiang Rai
  priceHint: Free
  sourceId: "wikivoyage:d9a80b5593"
  summary: Sapphire and gold inside and out, just across the river and easy to combine with the Black House.

- id: chiang-rai-black-house
  name: Black House (Baan Dam)
  localName: บ้านดำ
  category: attraction
  kind: Museum
  lat: 19.99214
  lon: 99.86055
  address: 414 Moo 13 Nanglae, Chiang Rai
  priceHint: ฿80
  sourceId: "wikivoyage:5d06d28959"
  summary: The artist Thawan Duchanee filled these dark timber halls with horns, hides and bones.

- id: chiang-rai-night-bazaar-food-court
  name: Night Bazaar Food Court
  localName: เชียงรายไนท์บาร์ซ่า
  category: food
  kind: Night market
  lat: 19.90536
  lon: 99.83407
  address: Beside bus terminal 1, Chiang Rai
  sourceId: "wikivoyage:ba874a065d"
  summary: Share a clay-pot hotpot in the open-air food court, steps from where the bus drops you.
  cover: night-market

- id: chiang-rai-baan-mai-kradan-hostel
  name: Baan Mai Kradan Hostel
  category: stay
  kind: Hostel
  lat: 19.91035
  lon: 99.8377
  address: Wiang, Chiang Rai
  sourceId: "osm:n11561548952"
  summary: Near the Hilltribe Museum and about 700 m from the terminal for the morning bus to the Lao border.
  cover: hostel-dorm

- id: chiang-rai-scorpions-tours
  name: Scorpions Tours
  category: tour
  kind: Tour agency
  lat: 19.90647
  lon: 99.83331
  address: Chiang Rai
  sourceId: osm:n11734326885
  summary: An office within a walk of the centre, to ask about the sights outside town.

- id: chiang-rai-mercy-hostel
  name: "Mercy Hostel"
  category: stay
  kind: Hostel
  lat: 19.90461
  lon: 99.83049
  address: "1005/22 Jet Yod Rd, Chiang Rai"
  priceHint: "฿250 (2016)"
  sourceId: "wikivoyage:wv-th-f344b51985"
  summary: "Just off Jet Yod Road, within walking distance of the night bazaar."
  cover: hostel-dorm
