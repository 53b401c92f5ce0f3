id: mekong-to-angkor
title: Up the Mekong to Angkor
summary: From Ho Chi Minh City through the delta's floating markets, into Cambodia by river boat, and on to the temples of Angkor.
cover: khmer-temple
days:
  - destinationId: ho-chi-minh-city
    title: Start in Saigon
    items:
      - placeId: ho-chi-minh-city-phan-anh-backpackers-hostel
        nightCount: 1
      - placeId: ho-chi-minh-city-war-remnants-museum
        time: "14:00"
      - placeId: ho-chi-minh-city-pho-quynh
        time: "19:00"
  - destinationId: can-tho
    title: Into the delta
    items:
      - routeId: ho-chi-minh-city-can-tho-bus
      - placeId: can-tho-mekong-delta-inn-hostel
        nightCount: 1
      - placeId: can-tho-ninh-kieu-wharf
        time: "17:00"
        note: Agree a boat for tomorrow's market.
      - placeId: can-tho-ninh-kieu-night-market
        time: "19:00"
  - destinationId: chau-doc
    title: The floating market at dawn
    items:
      - placeId: can-tho-cai-rang-floating-market
        time: "05:30"
      - routeId: can-tho-chau-doc-bus
      - placeId: chau-doc-hero-hostel
        nightCount: 1
      - title: Get ready for the Cambodian border
        kind: text
        note: The river crossing is not listed for the e-visa. If you need a visa, bring US dollars and a passport photo.
  - destinationId: phnom-penh
    title: By boat into Cambodia
    items:
      - routeId: chau-doc-phnom-penh-ferry
      - placeId: phnom-penh-onederz
        nightCount: 3
      - placeId: phnom-penh-davids-restaurant
        time: "19:00"
  - destinationId: phnom-penh
    title: The Khmer Rouge years
    items:
      - placeId: phnom-penh-tuol-sleng-genocide-museum
        time: "09:00"
      - placeId: phnom-penh-choeung-ek-killing-fields
        time: "13:30"
  - destinationId: phnom-penh
    title: The royal quarter
    items:
      - placeId: phnom-penh-royal-palace-and-silver-pagoda
        time: "08:30"
      - placeId: phnom-penh-central-market
        time: "12:00"
      - placeId: phnom-penh-national-museum-of-cambodia
        time: "14:30"
  - destinationId: siem-reap
    title: The road to Siem Reap
    items:
      - routeId: phnom-penh-siem-reap-bus
      - placeId: siem-reap-onederz
        nightCount: 3
      - title: Buy an Angkor pass and book a tuk-tuk
        kind: activity
        note: The three-day pass covers both temple days. Cover your shoulders and knees.
  - destinationId: siem-reap
    title: Sunrise at Angkor Wat
    items:
      - placeId: siem-reap-angkor-wat
        time: "05:30"
      - placeId: siem-reap-bayon
        time: "09:30"
      - placeId: siem-reap-ta-prohm
        time: "15:30"
  - destinationId: siem-reap
    title: The outer temples
    items:
      - placeId: siem-reap-banteay-srei
        time: "08:30"
      - placeId: siem-reap-preah-khan
        time: "13:30"
      - placeId: siem-reap-pre-rup
        time: "16:30"
      - placeId: siem-reap-phare-the-cambodian-circus
  - destinationId: siem-reap
    title: Rats and markets
    items:
      - placeId: siem-reap-apopo-visitor-centre
        time: "09:30"
      - placeId: siem-reap-old-market
        time: "12:00"
