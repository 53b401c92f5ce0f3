- id: slow-boat-to-luang-prabang
  title: The slow boat
  category: tour
  cover: river-slowboat
  publishedAt: "2027-01-09"
  destinationIds: [huay-xai, pakbeng, luang-prabang]
  frames:
    - cover: river-slowboat
      heading: Board early at Huay Xai
      text: The good seats are at the front, far from the engine. Bring lunch, a fleece and a pack of cards.
    - cover: guesthouse
      heading: One night in Pakbeng
      text: The whole boat climbs the bank to a single street of guesthouses. Order tomorrow's sandwich at dinner.
      placeId: pakbeng-monsavanh-guesthouse
    - cover: cave-river
      heading: Look right near the end
      text: White steps in a cliff mark the Pak Ou Caves, which are crowded with old Buddha images.
      placeId: luang-prabang-pak-ou-caves
    - cover: golden-temple
      heading: Wake up in Luang Prabang
      text: Watch the dawn alms round from a distance, then walk to Wat Xieng Thong before the groups arrive.
      placeId: luang-prabang-wat-xieng-thong
    - cover: jungle-waterfall
      heading: Wash off the journey
      text: Fill a van with friends from the boat and reach Kuang Si's turquoise pools for the 08:00 opening.
      placeId: luang-prabang-kuang-si-falls
