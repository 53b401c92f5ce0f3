id: singapore-to-penang
title: Singapore to Penang
summary: Eat your way up the Malay peninsula through Malacca, Kuala Lumpur and Ipoh, with a cool break among the tea estates.
cover: night-market
days:
  - destinationId: singapore
    title: Arrive in Singapore
    items:
      - placeId: singapore-wink-hostel
        nightCount: 2
      - placeId: singapore-lau-pa-sat
        time: "17:30"
      - placeId: singapore-gardens-by-the-bay
        time: "19:30"
  - destinationId: singapore
    title: Three quarters in a day
    items:
      - placeId: singapore-buddha-tooth-relic-temple
        time: "09:30"
      - placeId: singapore-tekka-market
        time: "12:00"
      - placeId: singapore-sultan-mosque
        time: "15:00"
      - title: Complete Malaysia's digital arrival card
        kind: text
        note: It is free on the official immigration site. Do it before tomorrow's bus.
  - destinationId: malacca
    title: Over the strait
    items:
      - routeId: singapore-malacca-bus
      - placeId: malacca-ringos-foyer-guest-house
        nightCount: 2
  - destinationId: malacca
    title: The old port
    items:
      - placeId: malacca-a-famosa
        time: "09:00"
      - placeId: malacca-jonker-88
        time: "12:00"
      - placeId: malacca-baba-nyonya-heritage-museum
        time: "14:00"
        note: Closed on Mondays.
  - destinationId: kuala-lumpur
    title: On to the capital
    items:
      - routeId: malacca-kuala-lumpur-bus
      - placeId: kuala-lumpur-mingle-chinatown-hostel
        nightCount: 2
      - placeId: kuala-lumpur-petronas-twin-towers
        time: "18:00"
      - placeId: kuala-lumpur-jalan-alor
        time: "20:00"
  - destinationId: kuala-lumpur
    title: Batu Caves
    items:
      - placeId: kuala-lumpur-batu-caves
        time: "08:00"
      - placeId: kuala-lumpur-islamic-arts-museum
        time: "14:00"
      - placeId: kuala-lumpur-kim-lian-kee
        time: "19:00"
  - destinationId: cameron-highlands
    title: Up to the tea hills
    items:
      - routeId: kuala-lumpur-cameron-highlands-bus
      - placeId: cameron-highlands-traveller-bunker-hostel
        nightCount: 2
      - placeId: cameron-highlands-sri-brinchang
        time: "19:30"
  - destinationId: cameron-highlands
    title: Cloud forest and tea
    items:
      - placeId: cameron-highlands-mossy-forest
        time: "09:00"
      - placeId: cameron-highlands-boh-sungai-palas-tea-centre
        time: "12:00"
  - destinationId: ipoh
    title: Down to Ipoh
    items:
      - routeId: cameron-highlands-ipoh-bus
      - placeId: ipoh-the-brownstone-hostel
        nightCount: 1
      - placeId: ipoh-concubine-lane
        time: "15:30"
      - placeId: ipoh-lou-wong
        time: "18:30"
  - destinationId: penang
    title: The train to Penang
    items:
      - placeId: ipoh-sin-yoon-loong
        time: "08:00"
      - routeId: ipoh-penang-train
        departure: "10:29"
        note: The train ends at Butterworth, where the ferry crosses to George Town.
      - placeId: penang-the-80s-guesthouse
        nightCount: 1
      - placeId: penang-chew-jetty
        time: "17:00"
      - placeId: penang-red-garden
        time: "19:30"
  - destinationId: penang
    title: Clan houses and the hill
    items:
      - placeId: penang-khoo-kongsi
        time: "09:30"
      - placeId: penang-kek-lok-si
        time: "13:00"
      - placeId: penang-hill
        time: "16:00"
