id: northern-thailand
title: Bangkok to the northern hills
summary: Follow Thailand's old capitals north through Ayutthaya and Sukhothai to Chiang Mai, then take the mountain road to Pai.
cover: golden-temple
days:
  - destinationId: bangkok
    title: Arrive in Bangkok
    items:
      - placeId: bangkok-sloth-hostel-khaosan
        nightCount: 2
      - placeId: bangkok-wat-saket-and-the-golden-mount
        time: "16:30"
      - placeId: bangkok-thip-samai
        time: "18:30"
  - destinationId: bangkok
    title: The river and Chinatown
    items:
      - placeId: bangkok-grand-palace
        time: "09:00"
      - placeId: bangkok-wat-traimit
        time: "15:00"
      - placeId: bangkok-kuay-jab-nai-ek
        time: "18:00"
  - destinationId: ayutthaya
    title: The ruined capital
    items:
      - routeId: bangkok-ayutthaya-train
      - placeId: ayutthaya-baan-are-gong-riverside-homestay
        nightCount: 1
      - placeId: ayutthaya-wat-mahathat
        time: "14:00"
      - placeId: ayutthaya-wat-chaiwatthanaram
        time: "16:30"
  - destinationId: sukhothai
    title: North across the plains
    items:
      - routeId: ayutthaya-phitsanulok-train
        note: Take a morning train, as Sukhothai buses stop in the early evening.
      - routeId: phitsanulok-sukhothai-bus
      - placeId: sukhothai-if-you-want-hostel
        nightCount: 2
  - destinationId: sukhothai
    title: Temples by bicycle
    items:
      - placeId: sukhothai-wat-mahathat
        time: "08:00"
      - placeId: sukhothai-wat-si-chum
        time: "10:30"
      - placeId: sukhothai-wat-saphan-hin
        time: "15:00"
  - destinationId: chiang-mai
    title: On to Chiang Mai
    items:
      - routeId: sukhothai-chiang-mai-bus
      - placeId: chiang-mai-baan-klang-vieng
        nightCount: 2
      - placeId: chiang-mai-gate-food-market
        time: "19:00"
  - destinationId: chiang-mai
    title: The monks' trail
    items:
      - placeId: chiang-mai-wat-pha-lat
        time: "08:00"
      - placeId: chiang-mai-wat-phra-that-doi-suthep
        time: "10:30"
      - placeId: chiang-mai-wat-chedi-luang
        time: "16:30"
  - destinationId: pai
    title: The winding road to Pai
    items:
      - routeId: chiang-mai-pai-van
      - placeId: pai-riverjam-hostel
        nightCount: 2
      - placeId: pai-night-market
        time: "19:00"
  - destinationId: pai
    title: Hot springs and the canyon
    items:
      - placeId: pai-tha-pai-hot-springs
        time: "09:00"
      - placeId: pai-bamboo-bridge
        time: "14:00"
      - placeId: pai-canyon
        time: "17:00"
  - destinationId: chiang-mai
    title: Back down the mountain
    items:
      - routeId: pai-chiang-mai-van
