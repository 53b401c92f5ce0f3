id: slow-boat-into-laos
title: The slow boat into Laos
summary: From Chiang Mai to the border, then two days down the Mekong to Luang Prabang with a night in Pakbeng. The fast railway finishes the trip through Vang Vieng to Vientiane.
cover: river-slowboat
days:
  - destinationId: chiang-mai
    title: Start in the old city
    items:
      - placeId: chiang-mai-baan-klang-vieng
        nightCount: 1
      - placeId: chiang-mai-wat-chedi-luang
        time: "15:00"
      - placeId: chiang-mai-gate-food-market
        time: "18:30"
      - title: Get ready for the Lao border
        kind: text
        note: If you need a visa on arrival, bring clean US dollar notes and a passport photo.
  - destinationId: chiang-rai
    title: North to Chiang Rai
    items:
      - routeId: chiang-mai-chiang-rai-bus
      - placeId: chiang-rai-baan-mai-kradan-hostel
        nightCount: 1
      - placeId: chiang-rai-white-temple
        time: "15:00"
      - placeId: chiang-rai-night-bazaar-food-court
        time: "19:00"
  - destinationId: huay-xai
    title: Across the Mekong
    items:
      - routeId: chiang-rai-chiang-khong-bus
      - routeId: chiang-khong-huay-xai-bus
      - placeId: huay-xai-1-min-to-slow-boat-guesthouse
        nightCount: 1
      - title: Buy the boat ticket and supplies
        kind: activity
        note: Confirm tomorrow's departure at the pier, draw kip and stock up on food and water for the day.
  - destinationId: pakbeng
    title: First day on the river
    items:
      - routeId: huay-xai-pakbeng-ferry
        departure: "08:30"
        note: Board early for a seat away from the engine.
      - placeId: pakbeng-monsavanh-guesthouse
        nightCount: 1
      - placeId: pakbeng-ounhoan
        time: "19:00"
  - destinationId: luang-prabang
    title: Second day on the river
    items:
      - routeId: pakbeng-luang-prabang-ferry
      - placeId: luang-prabang-city-hostel
        nightCount: 3
      - placeId: luang-prabang-night-market
        time: "19:30"
  - destinationId: luang-prabang
    title: Temples of the peninsula
    items:
      - placeId: luang-prabang-morning-market
        time: "07:30"
      - placeId: luang-prabang-wat-xieng-thong
        time: "09:30"
      - placeId: luang-prabang-phou-si-hill
        time: "17:00"
      - title: Book the trains south
        kind: text
        note: Seats on the Laos–China Railway go on sale about a week ahead and sell out.
  - destinationId: luang-prabang
    title: Kuang Si Falls
    items:
      - placeId: luang-prabang-kuang-si-falls
        time: "08:00"
      - placeId: luang-prabang-tamarind
        time: "18:30"
  - destinationId: vang-vieng
    title: Through the mountains by train
    items:
      - routeId: luang-prabang-vang-vieng-train
      - placeId: vang-vieng-pans-place
        nightCount: 2
      - title: Be careful with spirits
        kind: text
        note: Methanol in drinks has killed travellers in Laos. Refuse free shots and choose sealed beer.
  - destinationId: vang-vieng
    title: Viewpoint and lagoon
    items:
      - placeId: vang-vieng-nam-xay-viewpoint
        time: "08:00"
      - placeId: vang-vieng-blue-lagoon-1
        time: "11:30"
      - placeId: vang-vieng-veggie-tables
        time: "18:30"
  - destinationId: vientiane
    title: On to the capital
    items:
      - routeId: vang-vieng-vientiane-train
      - placeId: vientiane-dream-home-hostel
        nightCount: 1
      - placeId: vientiane-riverside-night-market
        time: "19:00"
  - destinationId: vientiane
    title: Last day in Laos
    items:
      - placeId: vientiane-wat-si-saket
        time: "09:00"
      - placeId: vientiane-cope-visitor-centre
        time: "11:00"
      - placeId: vientiane-patuxai
        time: "15:00"
