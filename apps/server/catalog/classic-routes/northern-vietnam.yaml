id: northern-vietnam
title: Sa Pa, Cat Ba and Ninh Binh
summary: "The north's three great landscapes in one circuit from Hanoi: rice terraces by night train, sea karsts by boat and river karsts by bicycle."
cover: rice-terraces
days:
  - destinationId: hanoi
    title: Arrive in the Old Quarter
    items:
      - placeId: hanoi-old-quarter-view-hanoi-hostel
        nightCount: 1
      - placeId: hanoi-hoan-kiem-lake
        time: "16:00"
      - placeId: hanoi-pho-10-ly-quoc-su
        time: "18:30"
  - destinationId: hanoi
    title: A museum and the night train
    items:
      - placeId: hanoi-cafe-giang
        time: "09:00"
      - placeId: hanoi-vietnamese-womens-museum
        time: "10:30"
      - placeId: hanoi-temple-of-literature
        time: "14:30"
      - routeId: hanoi-lao-cai-train
        departure: "22:00"
  - destinationId: sa-pa
    title: Up to Sa Pa
    items:
      - routeId: lao-cai-sa-pa-van
      - placeId: sa-pa-go-sapa-hostel
        nightCount: 2
      - placeId: sa-pa-sapa-sisters
        time: "10:00"
        note: Arrange a guide for tomorrow's trek.
      - placeId: sa-pa-ham-rong-mountain
        time: "14:00"
  - destinationId: sa-pa
    title: Trek the terraces
    items:
      - placeId: sa-pa-muong-hoa-valley
        time: "09:00"
  - destinationId: hanoi
    title: Down from the mountains
    items:
      - placeId: sa-pa-market
        time: "08:00"
      - routeId: sa-pa-hanoi-van
      - placeId: hanoi-old-quarter-view-hanoi-hostel
        nightCount: 1
  - destinationId: cat-ba
    title: Out to the island
    items:
      - routeId: hanoi-cat-ba-bus
        departure: "08:00"
      - placeId: cat-ba-pod-hostel
        nightCount: 2
      - placeId: cat-ba-cat-co-1-beach
        time: "15:00"
  - destinationId: cat-ba
    title: A day on the bay
    items:
      - placeId: cat-ba-ventures
        note: Book the boat the evening before. Storms cancel sailings.
      - placeId: cat-ba-yummy-2
        time: "19:00"
  - destinationId: ninh-binh
    title: From sea karsts to river karsts
    items:
      - routeId: cat-ba-ninh-binh-bus
      - placeId: ninh-binh-tam-coc-sunshine-hostel
        nightCount: 2
      - placeId: ninh-binh-chookies-beer-garden
        time: "19:00"
  - destinationId: ninh-binh
    title: Boats and a viewpoint
    items:
      - placeId: ninh-binh-trang-an
        time: "08:30"
      - placeId: ninh-binh-bich-dong-pagoda
        time: "14:00"
      - placeId: ninh-binh-mua-cave
        time: "16:00"
  - destinationId: hanoi
    title: The train back
    items:
      - placeId: ninh-binh-thai-vi-temple
        time: "09:00"
      - routeId: ninh-binh-hanoi-train
        departure: "13:59"
