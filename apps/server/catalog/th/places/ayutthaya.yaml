- id: ayutthaya-wat-mahathat
  name: Wat Mahathat
  localName: วัดมหาธาตุ
  category: attraction
  kind: Temple ruins
  lat: 14.35697
  lon: 100.56743
  address: Naresuan Rd, Ayutthaya
  priceHint: ฿80
  sourceId: "wikivoyage:a3dd5cbff5"
  summary: The Buddha head held in fig roots is here; crouch for photographs so that your head is no higher than his.

- id: ayutthaya-wat-phra-si-sanphet
  name: Wat Phra Si Sanphet
  localName: วัดพระศรีสรรเพชญ์
  category: attraction
  kind: Temple ruins
  lat: 14.35595
  lon: 100.55852
  address: Sri Sanphet Rd, Ayutthaya
  sourceId: "wikivoyage:c74d5f5859"
  summary: Three bell-shaped royal stupas mark the old palace temple, a short ride from Wat Mahathat.

- id: ayutthaya-wat-chaiwatthanaram
  name: Wat Chaiwatthanaram
  localName: วัดไชยวัฒนาราม
  category: attraction
  kind: Temple ruins
  lat: 14.343
  lon: 100.54182
  address: West bank of the Chao Phraya, Ayutthaya
  sourceId: "osm:w40152529"
  summary: Save these Khmer-style riverside towers for sunset, and bring bicycle lights for the ride back to the island.

- id: ayutthaya-chankasem-night-market
  name: Chankasem Night Market
  category: food
  kind: Night market
  lat: 14.36588
  lon: 100.57478
  address: Uthong Rd, Ayutthaya
  sourceId: "wikivoyage:829a3cf5b7"
  summary: Riverside food stalls in front of the old Chankasem Palace, at the north-east corner of the island.
  cover: night-market

- id: ayutthaya-baan-are-gong-riverside-homestay
  name: Baan Are Gong Riverside Homestay
  localName: โฮมสเตย์ บ้านอากง
  category: stay
  kind: Guesthouse
  lat: 14.35634
  lon: 100.58169
  address: Near the railway station, Ayutthaya
  sourceId: "osm:w751960837"
  summary: Under 200 m from the station, so it suits an early train or a late arrival.
  cover: guesthouse

- id: ayutthaya-baan-mee-suk
  name: Baan Mee Suk
  category: stay
  kind: Hostel
  lat: 14.3589
  lon: 100.56895
  address: Near Wat Ratchaburana, Ayutthaya
  sourceId: "osm:n11297459069"
  summary: Close enough to the central ruins to walk there before the day trips arrive.
  cover: hostel-dorm

- id: ayutthaya-baan-lotus
  name: "Baan Lotus"
  category: stay
  kind: Guesthouse
  lat: 14.36156
  lon: 100.57556
  address: "20 Pa Maphrao Rd, Ayutthaya"
  priceHint: "฿500–600 (undated)"
  sourceId: "wikivoyage:wv-th-c580b8b45e"
  summary: "Fan or air-conditioned rooms within walking distance of Wat Mahathat."
  cover: guesthouse

- id: ayutthaya-ayutthaya-boat-travel
  name: "Ayutthaya Boat & Travel"
  category: tour
  kind: Boat tour
  lat: 14.35557
  lon: 100.58034
  address: "Ayutthaya"
  sourceId: "osm:n4556957889"
  summary: "The boarding point for its river cruises, on the east side of the old city. Confirm the pier when you book."
