- id: ubud-monkey-forest
  name: Monkey Forest
  category: attraction
  kind: Temple forest
  lat: -8.51874
  lon: 115.25859
  address: Jl Monkey Forest
  priceHint: Rp130,000
  sourceId: wikivoyage:36bae3e991
  summary: Hundreds of macaques live among mossy shrines; zip away food and sunglasses, and have any bite treated the same day.

- id: ubud-campuhan-ridge-walk
  name: Campuhan Ridge Walk
  category: thingsToDo
  kind: Walk
  lat: -8.50366
  lon: 115.2547
  address: Campuhan
  sourceId: wikivoyage:d9f198a759
  summary: A paved path along a grassy ridge with no shade, so go soon after sunrise.

- id: ubud-saraswati-temple
  name: Saraswati Temple
  localName: Pura Taman Saraswati
  category: attraction
  kind: Temple
  lat: -8.50595
  lon: 115.26149
  address: Jl. Raya Ubud No. 4
  priceHint: Rp60,000
  sourceId: wikivoyage:1ddf71d868
  summary: A carved gateway behind lotus ponds, a few steps off the main road.

- id: ubud-palace
  name: Ubud Palace
  localName: Istana Ubud
  category: attraction
  kind: Palace
  lat: -8.50673
  lon: 115.26262
  address: Ubud
  priceHint: Free by day
  sourceId: wikivoyage:f7e1ce7b67
  summary: The front courtyard is free by day and becomes a ticketed dance stage in the evening.

- id: ubud-ibu-oka
  name: Ibu Oka
  localName: Warung Babi Guling Ibu Oka 1
  category: food
  kind: Warung
  lat: -8.50595
  lon: 115.26434
  address: Jl Suweta
  priceHint: from Rp25,000
  sourceId: wikivoyage:104831036b
  summary: Balinese spit-roast pig beside the palace, served at lunchtime only.
  cover: rice-plate

- id: ubud-tegallalang-rice-terraces
  name: Tegallalang Rice Terraces
  category: attraction
  kind: Rice terraces
  lat: -8.43296
  lon: 115.2802
  address: Jl. Raya Tagallalang
  sourceId: osm:w123203251
  summary: Arrive at opening time and carry small notes, as farmers ask for a fee to cross their plots.
  cover: rice-terraces

- id: ubud-goa-gajah
  name: Goa Gajah
  category: attraction
  kind: Cave temple
  lat: -8.52339
  lon: 115.28633
  address: Jalan Goa Gajah
  priceHint: Rp50,000
  sourceId: wikivoyage:fb2f721054
  summary: Enter a meditation cave through a demon's mouth; the ticket includes a sarong.

- id: ubud-the-yoga-barn
  name: The Yoga Barn
  category: thingsToDo
  kind: Yoga studio
  lat: -8.51939
  lon: 115.26609
  address: Jl Hanoman, Pengosekan
  priceHint: from Rp150,000
  sourceId: wikivoyage:31beacb37a
  summary: Pay by the class to try Ubud's yoga scene without booking a retreat.

- id: ubud-warung-biah-biah
  name: Warung Biah Biah
  category: food
  kind: Warung
  lat: -8.50931
  lon: 115.26422
  address: Jl. Goutama No.13
  priceHint: Rp20,000–30,000
  sourceId: wikivoyage:aca0a89c7a
  summary: Inexpensive meals on Jalan Goutama, a lane that is good for dinner on a budget.
  cover: rice-plate

- id: ubud-museum-puri-lukisan
  name: Museum Puri Lukisan
  category: attraction
  kind: Art museum
  lat: -8.5051
  lon: 115.26028
  address: Jl Raya Ubud
  priceHint: from Rp40,000
  sourceId: wikivoyage:5d74f80db5
  summary: Balinese painting and woodcarving in garden pavilions, a calm hour away from the traffic.
  cover: museum

- id: ubud-gusti-backpackers-house
  name: Gusti Backpackers House
  category: stay
  kind: Hostel
  lat: -8.509
  lon: 115.26519
  address: Jalan Hanoman No. 6
  sourceId: osm:n6279907085
  summary: At the top of Jalan Hanoman, an easy walk home from an evening dance at the palace.

- id: ubud-kayuni-hostel
  name: Kayuni Hostel
  category: stay
  kind: Hostel
  lat: -8.50986
  lon: 115.26295
  address: Jalan Dewi Sita, No. 1
  sourceId: osm:n4837985923
  summary: On Jalan Dewi Sita, around the corner from the warungs of Jalan Goutama.

- id: ubud-new-ubud-hostel
  name: New Ubud Hostel
  category: stay
  kind: Hostel
  lat: -8.50748
  lon: 115.26174
  address: Jalan Arjuna No. 2B
  sourceId: osm:n4803485322
  summary: In a side street two minutes from the palace, so you can manage without a scooter.

- id: ubud-budget-hostel
  name: Ubud Budget Hostel
  category: stay
  kind: Hostel
  lat: -8.50108
  lon: 115.26259
  address: Jalan Kajeng No. 77
  sourceId: osm:w661667201
  summary: Also known as Coconut Ubud Hostel, it lies up Jalan Kajeng, away from the main road's traffic.

- id: ubud-sahana-muwa-hostel
  name: Sahana Muwa Hostel
  category: stay
  kind: Hostel
  lat: -8.51768
  lon: 115.26281
  address: Jalan Monkey Forest
  sourceId: osm:n4947201823
  summary: At the Monkey Forest end of town, close to the Perama shuttle office.

- id: ubud-bali-sunrise-trekking-tours
  name: Bali Sunrise Trekking Tours
  category: tour
  kind: Trekking agency
  lat: -8.5243
  lon: 115.2634
  address: Ubud
  sourceId: osm:n6383115785
  summary: Ask here about a sunrise volcano climb, and expect to be collected in the middle of the night.
  cover: volcano

- id: ubud-puri-garden-hotel-hostel
  name: "Puri Garden Hotel & Hostel"
  category: stay
  kind: Hostel
  lat: -8.52093
  lon: 115.26309
  address: "Ubud"
  # priceHint source: https://tomjlewington.medium.com/the-nicest-hostel-ive-stayed-at-in-ubud-c99cd3ff70b9
  priceHint: "about US$20 (undated)"
  sourceId: "osm:n14161875701"
  summary: "Dorms with double-width bunks south of the centre, at a higher price than most Bali hostels."
  cover: hostel-dorm
