- id: moc-bai-bavet
  name: Moc Bai – Bavet
  status: open
  lat: 11.0768
  lon: 106.1752
  hours: About 06:00–22:00
  notes: The main road between Ho Chi Minh City and Phnom Penh, and the only crossing from Vietnam listed for the Cambodian e-visa. Carry a printed copy, or US dollars and a photo for a visa on arrival. Some reports say it shuts at 20:00.
  sides:
    - country: "VN"
      name: Moc Bai
      destinationId: ho-chi-minh-city
      eVisa: accepted
      visaOnArrival: refused
    - country: "KH"
      name: Bavet
      destinationId: phnom-penh
      eVisa: accepted
      visaOnArrival: accepted
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-12-17"
  isEstimate: true

- id: vinh-xuong-kaam-samnor
  name: Vinh Xuong – Kaam Samnor
  status: open
  lat: 10.9126
  lon: 105.1788
  hours: About 06:00–18:00
  notes: The Mekong boat waits while you visit a post on each side. Cambodia does not list this crossing for its e-visa, so bring US dollars and a photo for a visa on arrival.
  sides:
    - country: "VN"
      name: Vinh Xuong
      destinationId: chau-doc
      eVisa: accepted
      visaOnArrival: refused
    - country: "KH"
      name: Kaam Samnor
      destinationId: phnom-penh
      eVisa: refused
      visaOnArrival: accepted
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-12-17"
  isEstimate: true

- id: ha-tien-prek-chak
  name: Ha Tien – Prek Chak
  status: open
  lat: 10.4245
  lon: 104.4552
  hours: About 07:00–18:00
  notes: Also called Xa Xia, this links Phu Quoc with Kep and Kampot. It is not listed for the Cambodian e-visa. Ask for a receipt if you are charged more than the official visa fee.
  sides:
    - country: "VN"
      name: Ha Tien
      destinationId: ha-tien
      eVisa: accepted
      visaOnArrival: refused
    - country: "KH"
      name: Prek Chak
      destinationId: kep
      eVisa: refused
      visaOnArrival: accepted
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-12-17"
  isEstimate: true

- id: tinh-bien-phnom-den
  name: Tinh Bien – Phnom Den
  status: open
  lat: 10.6026
  lon: 104.9309
  hours: About 07:00–17:00
  notes: A quiet road crossing west of Chau Doc with little transport waiting on either side. It is not listed for the Cambodian e-visa.
  sides:
    - country: "VN"
      name: Tinh Bien
      destinationId: chau-doc
      eVisa: accepted
      visaOnArrival: refused
    - country: "KH"
      name: Phnom Den
      destinationId: kep
      eVisa: refused
      visaOnArrival: accepted
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-12-17"
  isEstimate: true

- id: le-thanh-o-yadav
  name: Le Thanh – O Yadav
  status: open
  lat: 13.7687
  lon: 107.5003
  hours: About 07:00–17:00
  notes: Joins Pleiku to Banlung and has taken the Vietnamese e-visa since December 2025. The post is remote and quiet, so confirm the Cambodian visa on arrival before you make the long trip.
  sides:
    - country: "VN"
      name: Le Thanh
      destinationId: kon-tum
      eVisa: accepted
      visaOnArrival: refused
    - country: "KH"
      name: O Yadav
      destinationId: stung-treng
      eVisa: refused
      visaOnArrival: accepted
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-12-17"
  isEstimate: true

- id: lao-bao-dansavanh
  name: Lao Bao – Dansavanh
  status: open
  lat: 16.6228
  lon: 106.5879
  hours: 07:00–22:00 (Lao post)
  notes: The only crossing from Vietnam that issues a Lao visa on arrival. Bring US dollars and a photo; the Lao e-visa is not accepted.
  sides:
    - country: "VN"
      name: Lao Bao
      destinationId: dong-ha
      eVisa: accepted
      visaOnArrival: refused
    - country: "LA"
      name: Dansavanh
      destinationId: savannakhet
      eVisa: refused
      visaOnArrival: accepted
  source:
    name: Lao Department of Immigration, relayed by Mekonging
    url: https://immigration.gov.la/en/checkpoints/detail/dansavan-international-border-gate
    date: "2026-12-17"

- id: cau-treo-nam-phao
  name: Cau Treo – Nam Phao
  status: open
  lat: 18.3882
  lon: 105.1592
  hours: 07:00–19:00 (Lao post)
  notes: "The mountain pass used by buses between Hanoi and Vientiane. Laos accepts no e-visa and issues no visa on arrival here: unless your passport is exempt, get a visa from a Lao embassy first."
  sides:
    - country: "VN"
      name: Cau Treo
      destinationId: vinh
      eVisa: accepted
      visaOnArrival: refused
    - country: "LA"
      name: Nam Phao
      destinationId: thakhek
      eVisa: refused
      visaOnArrival: refused
  source:
    name: Lao Department of Immigration, relayed by Mekonging
    url: https://immigration.gov.la/en/checkpoints/detail/namphao-international-checkpoint
    date: "2026-12-17"

- id: nam-can-nam-kan
  name: Nam Can – Nam Kan
  status: open
  lat: 19.4691
  lon: 104.087
  hours: 07:00–19:00 (Lao post)
  notes: "On the road from Vinh to the Plain of Jars, near Nong Haet. Laos accepts no e-visa and issues no visa on arrival here: unless your passport is exempt, get a visa from a Lao embassy first."
  sides:
    - country: "VN"
      name: Nam Can
      destinationId: vinh
      eVisa: accepted
      visaOnArrival: refused
    - country: "LA"
      name: Nam Kan
      destinationId: phonsavan
      eVisa: refused
      visaOnArrival: refused
  source:
    name: Lao Department of Immigration, relayed by Mekonging
    url: https://immigration.gov.la/en/checkpoints/detail/namkan-international-checkpoint
    date: "2026-12-17"

- id: tay-trang-pang-hok
  name: Tay Trang – Pang Hok
  status: open
  lat: 21.2233
  lon: 102.921
  hours: 07:00–19:00 (Lao post)
  notes: "The back road from Sa Pa to the Nam Ou river, also known as Sop Hun. Laos accepts no e-visa and issues no visa on arrival here: unless your passport is exempt, get a visa from a Lao embassy first."
  sides:
    - country: "VN"
      name: Tay Trang
      destinationId: dien-bien-phu
      eVisa: accepted
      visaOnArrival: refused
    - country: "LA"
      name: Pang Hok
      destinationId: muang-khua
      eVisa: refused
      visaOnArrival: refused
  source:
    name: Lao Department of Immigration, relayed by Mekonging
    url: https://immigration.gov.la/en/checkpoints/detail/panghok
    date: "2026-12-17"

- id: cha-lo-na-phao
  name: Cha Lo – Na Phao
  status: open
  lat: 17.6785
  lon: 105.7663
  hours: 07:00–20:00 (Lao post)
  notes: "The shortest way between Phong Nha and Thakhek, with little public transport. Laos accepts no e-visa and issues no visa on arrival here: unless your passport is exempt, get a visa from a Lao embassy first."
  sides:
    - country: "VN"
      name: Cha Lo
      destinationId: phong-nha
      eVisa: accepted
      visaOnArrival: refused
    - country: "LA"
      name: Na Phao
      destinationId: thakhek
      eVisa: refused
      visaOnArrival: refused
  source:
    name: Lao Department of Immigration, relayed by Mekonging
    url: https://immigration.gov.la/en/checkpoints/detail/naphao-international-border-checkpoint
    date: "2026-12-17"

- id: bo-y-phou-keua
  name: Bo Y – Phou Keua
  status: open
  lat: 14.707
  lon: 107.5527
  hours: 07:00–19:00 (Lao post)
  notes: "Links the Central Highlands with Attapeu and the Bolaven Plateau. Laos accepts no e-visa and issues no visa on arrival here: unless your passport is exempt, get a visa from a Lao embassy first."
  sides:
    - country: "VN"
      name: Bo Y
      destinationId: kon-tum
      eVisa: accepted
      visaOnArrival: refused
    - country: "LA"
      name: Phou Keua
      destinationId: pakse
      eVisa: refused
      visaOnArrival: refused
  source:
    name: Lao Department of Immigration, relayed by Mekonging
    url: https://immigration.gov.la/en/checkpoints/detail/phoukeua-international-border-check-point
    date: "2026-12-17"

- id: long-sap-pa-hang
  name: Long Sap – Pa Hang
  status: open
  lat: 20.7241
  lon: 104.4924
  hours: 07:00–19:00 (Lao post)
  notes: "International since November 2024, between Moc Chau and Xam Neua, with no confirmed bus. Laos accepts no e-visa and issues no visa on arrival here: unless your passport is exempt, get a visa from a Lao embassy first."
  sides:
    - country: "VN"
      name: Long Sap
      destinationId: mai-chau
      eVisa: accepted
      visaOnArrival: refused
    - country: "LA"
      name: Pa Hang
      destinationId: phonsavan
      eVisa: refused
      visaOnArrival: refused
  source:
    name: Lao Department of Immigration, relayed by Mekonging
    url: https://immigration.gov.la/en/checkpoints/detail/pahang-international-border-checkpoint
    date: "2026-12-17"

- id: friendship-bridge-1
  name: Nong Khai – Vientiane (Friendship Bridge I)
  status: open
  lat: 17.8801
  lon: 102.7151
  hours: 06:00–22:00
  notes: "You cannot walk across: take the shuttle bus between the posts. Laos asks for its digital immigration form on entry and exit. To enter Thailand, complete the digital arrival card first; most passports get only two visa-exempt land entries a calendar year."
  sides:
    - country: "TH"
      name: Nong Khai
      destinationId: nong-khai
      eVisa: notRequired
      visaOnArrival: notRequired
    - country: "LA"
      name: Vientiane
      destinationId: vientiane
      eVisa: accepted
      visaOnArrival: accepted
  source:
    name: Lao Department of Immigration, relayed by Mekonging
    url: https://immigration.gov.la/en/checkpoints/detail/friendship-bridge-1
    date: "2026-12-17"

- id: nong-khai-khamsavath
  name: Nong Khai – Khamsavath (railway)
  status: open
  notes: Rail passengers clear Thai immigration at Nong Khai and Lao immigration at Khamsavath. The official list accepts the Lao e-visa here, though older reports describe refusals, so carry cash for a visa on arrival. To enter Thailand, complete the digital arrival card first; most passports get only two visa-exempt land entries a calendar year.
  sides:
    - country: "TH"
      name: Nong Khai station
      destinationId: nong-khai
      eVisa: notRequired
      visaOnArrival: notRequired
    - country: "LA"
      name: Khamsavath station
      destinationId: vientiane
      eVisa: accepted
      visaOnArrival: accepted
  source:
    name: Lao Department of Immigration, relayed by Mekonging
    url: https://immigration.gov.la/en/checkpoints/detail/khamsavath-station
    date: "2026-12-17"

- id: friendship-bridge-2
  name: Mukdahan – Savannakhet (Friendship Bridge II)
  status: open
  lat: 16.6004
  lon: 104.7422
  hours: 06:00–22:00
  notes: The start of the straight road across Laos to Lao Bao and Hue. To enter Thailand, complete the digital arrival card first; most passports get only two visa-exempt land entries a calendar year.
  sides:
    - country: "TH"
      name: Mukdahan
      destinationId: ubon-ratchathani
      eVisa: notRequired
      visaOnArrival: notRequired
    - country: "LA"
      name: Savannakhet
      destinationId: savannakhet
      eVisa: accepted
      visaOnArrival: accepted
  source:
    name: Lao Department of Immigration, relayed by Mekonging
    url: https://immigration.gov.la/en/checkpoints/detail/friendship-bridge-2
    date: "2026-12-17"

- id: friendship-bridge-3
  name: Nakhon Phanom – Thakhek (Friendship Bridge III)
  status: open
  lat: 17.4854
  lon: 104.7312
  hours: 06:00–22:00
  notes: The way in for the Thakhek motorbike loop. Laos issues a visa on arrival here but does not accept its e-visa. To enter Thailand, complete the digital arrival card first; most passports get only two visa-exempt land entries a calendar year.
  sides:
    - country: "TH"
      name: Nakhon Phanom
      destinationId: udon-thani
      eVisa: notRequired
      visaOnArrival: notRequired
    - country: "LA"
      name: Thakhek
      destinationId: thakhek
      eVisa: refused
      visaOnArrival: accepted
  source:
    name: Lao Department of Immigration, relayed by Mekonging
    url: https://immigration.gov.la/en/checkpoints/detail/friendship-bridge-3
    date: "2026-12-17"

- id: friendship-bridge-4
  name: Chiang Khong – Huay Xai (Friendship Bridge IV)
  status: open
  lat: 20.2165
  lon: 100.448
  hours: 06:00–22:00
  notes: The bridge is a tuk-tuk ride from both towns. Cross the day before the slow boat, so that a visa queue cannot make you miss it. To enter Thailand, complete the digital arrival card first; most passports get only two visa-exempt land entries a calendar year.
  sides:
    - country: "TH"
      name: Chiang Khong
      destinationId: chiang-khong
      eVisa: notRequired
      visaOnArrival: notRequired
    - country: "LA"
      name: Huay Xai
      destinationId: huay-xai
      eVisa: accepted
      visaOnArrival: accepted
  source:
    name: Lao Department of Immigration, relayed by Mekonging
    url: https://immigration.gov.la/en/checkpoints/detail/friendship-bridge-4
    date: "2026-12-17"

- id: friendship-bridge-5
  name: Bueng Kan – Paksan (Friendship Bridge V)
  status: open
  lat: 18.4052
  lon: 103.5675
  hours: 06:00–22:00
  notes: "Opened in December 2025. Laos accepts no e-visa and issues no visa on arrival here: unless your passport is exempt, get a visa from a Lao embassy first. To enter Thailand, complete the digital arrival card first; most passports get only two visa-exempt land entries a calendar year."
  sides:
    - country: "TH"
      name: Bueng Kan
      destinationId: nong-khai
      eVisa: notRequired
      visaOnArrival: notRequired
    - country: "LA"
      name: Paksan
      destinationId: vientiane
      eVisa: refused
      visaOnArrival: refused
  source:
    name: Lao Department of Immigration, relayed by Mekonging
    url: https://immigration.gov.la/en/checkpoints/detail/the-fifth-lao-thai-friendship-bridge
    date: "2026-12-17"

- id: chong-mek-vang-tao
  name: Chong Mek – Vang Tao
  status: open
  lat: 15.1333
  lon: 105.4674
  hours: 06:00–20:00
  notes: The crossing for Pakse and the 4,000 Islands. Laos issues a visa on arrival here but does not accept its e-visa. To enter Thailand, complete the digital arrival card first; most passports get only two visa-exempt land entries a calendar year.
  sides:
    - country: "TH"
      name: Chong Mek
      destinationId: ubon-ratchathani
      eVisa: notRequired
      visaOnArrival: notRequired
    - country: "LA"
      name: Vang Tao
      destinationId: pakse
      eVisa: refused
      visaOnArrival: accepted
  source:
    name: Lao Department of Immigration, relayed by Mekonging
    url: https://immigration.gov.la/en/checkpoints/detail/vangtao-international-border-checkpoint
    date: "2026-12-17"

- id: huay-kon-nam-ngeun
  name: Huay Kon – Nam Ngeun
  status: open
  lat: 19.5963
  lon: 101.086
  hours: 08:00–20:00 (Lao post)
  notes: "A remote crossing north of Nan with little onward transport. Laos accepts no e-visa and issues no visa on arrival here: unless your passport is exempt, get a visa from a Lao embassy first. To enter Thailand, complete the digital arrival card first; most passports get only two visa-exempt land entries a calendar year."
  sides:
    - country: "TH"
      name: Huay Kon
      destinationId: chiang-khong
      eVisa: notRequired
      visaOnArrival: notRequired
    - country: "LA"
      name: Nam Ngeun
      destinationId: pakbeng
      eVisa: refused
      visaOnArrival: refused
  source:
    name: Lao Department of Immigration, relayed by Mekonging
    url: https://immigration.gov.la/en/checkpoints/detail/namngeun-international-checkpoint
    date: "2026-12-17"

- id: nong-nok-khiene-trapeang-kriel
  name: Nong Nok Khiene – Trapeang Kriel
  status: open
  lat: 13.9255
  lon: 106.0285
  hours: 06:00–18:00 (Lao post)
  notes: The only crossing between Laos and Cambodia. Buy a through ticket, because little transport waits here. The Lao e-visa is not accepted, and travellers report unofficial stamp fees of US$1 to US$3.
  sides:
    - country: "LA"
      name: Nong Nok Khiene
      destinationId: don-det
      eVisa: refused
      visaOnArrival: accepted
    - country: "KH"
      name: Trapeang Kriel
      destinationId: stung-treng
      eVisa: accepted
      visaOnArrival: accepted
  source:
    name: Lao Department of Immigration, relayed by Mekonging
    url: https://immigration.gov.la/en/checkpoints/detail/nongnokkheane-international-border-checkpoint
    date: "2026-12-17"

- id: aranyaprathet-poipet
  name: Aranyaprathet – Poipet
  status: closed
  lat: 13.6614
  lon: 102.5498
  notes: Normally the main road between Bangkok and Siem Reap. The whole Thailand–Cambodia land border has been closed since June 2025, and the UK advises against all but essential travel within 20 km of it. Fly, or go round through southern Laos.
  sides:
    - country: "TH"
      name: Aranyaprathet
      destinationId: aranyaprathet
      eVisa: unknown
      visaOnArrival: unknown
    - country: "KH"
      name: Poipet
      destinationId: battambang
      eVisa: unknown
      visaOnArrival: unknown
  source:
    name: UK Foreign Office travel advice, relayed by Mekonging
    url: https://www.gov.uk/foreign-travel-advice/cambodia
    date: "2026-12-17"

- id: hat-lek-cham-yeam
  name: Hat Lek – Cham Yeam
  status: closed
  lat: 11.6509
  lon: 102.9097
  notes: Normally the coast road between Koh Chang and Sihanoukville. The whole Thailand–Cambodia land border has been closed since June 2025, and the UK advises against all but essential travel within 20 km of it. Fly, or go round through southern Laos.
  sides:
    - country: "TH"
      name: Hat Lek
      destinationId: trat
      eVisa: unknown
      visaOnArrival: unknown
    - country: "KH"
      name: Cham Yeam
      destinationId: sihanoukville
      eVisa: unknown
      visaOnArrival: unknown
  source:
    name: UK Foreign Office travel advice, relayed by Mekonging
    url: https://www.gov.uk/foreign-travel-advice/cambodia
    date: "2026-12-17"

- id: chong-chom-o-smach
  name: Chong Chom – O Smach
  status: closed
  lat: 14.435
  lon: 103.7002
  notes: Normally links Surin with Siem Reap. The whole Thailand–Cambodia land border has been closed since June 2025, and the UK advises against all but essential travel within 20 km of it. Fly, or go round through southern Laos.
  sides:
    - country: "TH"
      name: Chong Chom
      destinationId: ubon-ratchathani
      eVisa: unknown
      visaOnArrival: unknown
    - country: "KH"
      name: O Smach
      destinationId: siem-reap
      eVisa: unknown
      visaOnArrival: unknown
  source:
    name: UK Foreign Office travel advice, relayed by Mekonging
    url: https://www.gov.uk/foreign-travel-advice/cambodia
    date: "2026-12-17"

- id: ban-pakard-psar-pruhm
  name: Ban Pakard – Psar Pruhm
  status: closed
  lat: 12.9263
  lon: 102.4932
  notes: Normally links Chanthaburi with Pailin and Battambang. The whole Thailand–Cambodia land border has been closed since June 2025, and the UK advises against all but essential travel within 20 km of it. Fly, or go round through southern Laos.
  sides:
    - country: "TH"
      name: Ban Pakard
      destinationId: trat
      eVisa: unknown
      visaOnArrival: unknown
    - country: "KH"
      name: Psar Pruhm
      destinationId: battambang
      eVisa: unknown
      visaOnArrival: unknown
  source:
    name: UK Foreign Office travel advice, relayed by Mekonging
    url: https://www.gov.uk/foreign-travel-advice/cambodia
    date: "2026-12-17"

- id: chong-sa-ngam-choam
  name: Chong Sa-Ngam – Choam
  status: closed
  lat: 14.3456
  lon: 104.0583
  notes: Normally the road to Anlong Veng. The whole Thailand–Cambodia land border has been closed since June 2025, and the UK advises against all but essential travel within 20 km of it. Fly, or go round through southern Laos.
  sides:
    - country: "TH"
      name: Chong Sa-Ngam
      destinationId: ubon-ratchathani
      eVisa: unknown
      visaOnArrival: unknown
    - country: "KH"
      name: Choam
      destinationId: siem-reap
      eVisa: unknown
      visaOnArrival: unknown
  source:
    name: UK Foreign Office travel advice, relayed by Mekonging
    url: https://www.gov.uk/foreign-travel-advice/cambodia
    date: "2026-12-17"

- id: sadao-bukit-kayu-hitam
  name: Sadao – Bukit Kayu Hitam
  status: open
  lat: 6.528
  lon: 100.4307
  hours: 05:00–23:00 Thai time
  notes: The motorway crossing used by vans and buses from Hat Yai. Malaysia is an hour ahead and has its own digital arrival card. To enter Thailand, complete the digital arrival card first; most passports get only two visa-exempt land entries a calendar year.
  sides:
    - country: "TH"
      name: Sadao
      destinationId: hat-yai
      eVisa: notRequired
      visaOnArrival: notRequired
    - country: "MY"
      name: Bukit Kayu Hitam
      destinationId: padang-besar
      eVisa: notRequired
      visaOnArrival: notRequired
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-12-17"

- id: padang-besar
  name: Padang Besar (railway)
  status: open
  lat: 6.66268
  lon: 100.3202
  notes: Both countries stamp passports inside the station. Thai timetables use Thai time here and Malaysian ones use Malaysian time, an hour ahead. To enter Thailand, complete the digital arrival card first; most passports get only two visa-exempt land entries a calendar year.
  sides:
    - country: "TH"
      name: Padang Besar
      destinationId: hat-yai
      eVisa: notRequired
      visaOnArrival: notRequired
    - country: "MY"
      name: Padang Besar
      destinationId: padang-besar
      eVisa: notRequired
      visaOnArrival: notRequired
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Malaysia.htm
    date: "2026-11-22"

- id: sungai-kolok-rantau-panjang
  name: Sungai Kolok – Rantau Panjang
  status: restricted
  lat: 6.02254
  lon: 101.96918
  notes: Crossed on foot, but the Thai approach runs through Narathiwat, where many governments advise against non-essential travel, which can void your insurance. Padang Besar is the usual alternative.
  sides:
    - country: "TH"
      name: Sungai Kolok
      destinationId: hat-yai
      eVisa: notRequired
      visaOnArrival: notRequired
    - country: "MY"
      name: Rantau Panjang
      destinationId: kota-bharu
      eVisa: notRequired
      visaOnArrival: notRequired
  source:
    name: Trains overland planner
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: koh-lipe-langkawi
  name: Koh Lipe – Langkawi
  status: open
  lat: 6.48502
  lon: 99.30566
  notes: A sea crossing between two islands. Check that the ferries are in season before you rely on it.
  sides:
    - country: "TH"
      name: Koh Lipe
      destinationId: hat-yai
      eVisa: notRequired
      visaOnArrival: notRequired
    - country: "MY"
      name: Langkawi
      destinationId: langkawi
      eVisa: notRequired
      visaOnArrival: notRequired
  source:
    name: Wikivoyage, relayed by the SEA-Trip project
    url: https://en.wikivoyage.org/wiki/Langkawi
    date: "2026-11-22"

- id: tammalang-kuah
  name: Tammalang (Satun) – Kuah (Langkawi)
  status: open
  lat: 6.53
  lon: 100.06
  notes: Passports are stamped in the ferry terminal at each end. Sailings are few, so confirm one before you travel to Satun.
  sides:
    - country: "TH"
      name: Tammalang (Satun)
      destinationId: hat-yai
      eVisa: notRequired
      visaOnArrival: notRequired
    - country: "MY"
      name: Kuah (Langkawi)
      destinationId: langkawi
      eVisa: notRequired
      visaOnArrival: notRequired
  source:
    name: Trains overland planner
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: johor-causeway
  name: Johor Bahru – Woodlands (Causeway)
  status: open
  lat: 1.44503
  lon: 103.76999
  notes: Book the five-minute shuttle train early, because road queues can last hours. Both countries have an online arrival card to complete first.
  sides:
    - country: "MY"
      name: Johor Bahru
      destinationId: johor-bahru
      eVisa: notRequired
      visaOnArrival: notRequired
    - country: "SG"
      name: Woodlands
      destinationId: singapore
      eVisa: notRequired
      visaOnArrival: notRequired
  source:
    name: The Man in Seat 61, relayed by the SEA-Trip project
    url: https://www.seat61.com/Malaysia.htm
    date: "2026-11-22"

- id: tuas-second-link
  name: Tanjung Kupang – Tuas (Second Link)
  status: open
  lat: 1.34801
  lon: 103.63533
  notes: The bridge used by many long-distance coaches. Take your luggage through the checkpoint, note your bus's number plate and complete the online arrival card first.
  sides:
    - country: "MY"
      name: Tanjung Kupang
      destinationId: johor-bahru
      eVisa: notRequired
      visaOnArrival: notRequired
    - country: "SG"
      name: Tuas
      destinationId: singapore
      eVisa: notRequired
      visaOnArrival: notRequired
  isEstimate: true

- id: sungai-tujuh
  name: Sungai Tujuh (Miri – Brunei)
  status: open
  notes: The coast road between Miri and Brunei. If your passport needs a visa for Brunei, confirm beforehand that this post issues it.
  sides:
    - country: "MY"
      name: Sungai Tujuh
      destinationId: miri
      eVisa: notRequired
      visaOnArrival: notRequired
    - country: "BN"
      name: Sungai Tujoh
      destinationId: bandar-seri-begawan
      eVisa: unknown
      visaOnArrival: unknown
  source:
    name: Trains overland planner
    url: https://github.com/doug-commits/Trains
  isEstimate: true

- id: tebedu-entikong
  name: Tebedu – Entikong
  status: open
  lat: 0.98892
  lon: 110.35331
  notes: The road used by through buses between Kuching and Pontianak. Confirm with Indonesian immigration that your type of visa is accepted here.
  sides:
    - country: "MY"
      name: Tebedu
      destinationId: kuching
      eVisa: notRequired
      visaOnArrival: notRequired
    - country: "ID"
      name: Entikong
      eVisa: unknown
      visaOnArrival: unknown
  source:
    name: Wikivoyage, relayed by the SEA-Trip project
    url: https://en.wikivoyage.org/wiki/Kuching
    date: "2026-11-22"
  isEstimate: true

- id: mae-sai-tachileik
  name: Mae Sai – Tachileik
  status: restricted
  lat: 20.4437
  lon: 99.8808
  notes: Reports disagree on whether foreigners may cross, and travel beyond the border zone is often refused. Do not plan a route through here; read your government's Myanmar warnings.
  sides:
    - country: "TH"
      name: Mae Sai
      destinationId: chiang-rai
      eVisa: notRequired
      visaOnArrival: notRequired
    - country: "MM"
      name: Tachileik
      eVisa: unknown
      visaOnArrival: unknown
  source:
    name: Mekonging travel guide
    url: https://github.com/SamuelLClemens/Mekonging
    date: "2026-12-17"
  isEstimate: true

- id: mae-sot-myawaddy
  name: Mae Sot – Myawaddy
  status: restricted
  notes: No recent report confirms that tourists can cross, and governments warn against all travel to parts of Myanmar. Do not plan a route through here.
  sides:
    - country: "TH"
      name: Mae Sot
      destinationId: sukhothai
      eVisa: notRequired
      visaOnArrival: notRequired
    - country: "MM"
      name: Myawaddy
      eVisa: unknown
      visaOnArrival: unknown
  isEstimate: true
