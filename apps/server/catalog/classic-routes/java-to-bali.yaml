id: java-to-bali
title: Java to Bali
summary: Borobudur and Prambanan, then east by train for dawn on two volcanoes, and the ferry across to Bali. Check the volcano alert levels first, since Bromo and Ijen close at short notice.
cover: volcano
days:
  - destinationId: yogyakarta
    title: Arrive in Yogyakarta
    items:
      - placeId: yogyakarta-cozy-nest-hostel
        nightCount: 3
      - placeId: yogyakarta-jalan-malioboro
        time: "17:00"
      - title: Book the trains and Borobudur
        kind: text
        note: Java's trains have reserved seats only, and tickets to climb Borobudur are limited.
  - destinationId: yogyakarta
    title: Borobudur
    items:
      - placeId: yogyakarta-borobudur
        time: "09:00"
      - placeId: yogyakarta-viavia
        time: "19:00"
  - destinationId: yogyakarta
    title: The sultan's city and Prambanan
    items:
      - placeId: yogyakarta-kraton
        time: "09:00"
      - placeId: yogyakarta-taman-sari
        time: "11:00"
      - placeId: yogyakarta-gudeg-yu-djum
        time: "12:30"
      - placeId: yogyakarta-prambanan
        time: "15:00"
  - destinationId: bromo
    title: East across Java
    items:
      - routeId: yogyakarta-surabaya-train
        departure: "06:35"
      - routeId: surabaya-probolinggo-train
        departure: "13:06"
      - routeId: probolinggo-bromo-van
        note: Shared vans are scarce late in the day, so team up with others from the train.
      - placeId: bromo-ana-tengger-homestay
        nightCount: 2
  - destinationId: bromo
    title: Sunrise over Bromo
    items:
      - placeId: bromo-mount-penanjakan
        time: "04:00"
        note: It can be close to freezing before dawn.
      - placeId: bromo-crater
        time: "07:30"
      - placeId: bromo-pura-luhur-poten
        time: "09:00"
  - destinationId: banyuwangi
    title: To the end of the line
    items:
      - routeId: bromo-probolinggo-van
        note: Arrange a ride the evening before and leave by 08:30 for the train.
      - routeId: probolinggo-banyuwangi-train
        departure: "11:36"
      - placeId: banyuwangi-snooze-hostel
        nightCount: 2
      - title: Arrange tonight's climb
        kind: activity
        note: Ask about the permit, health certificate and gas mask. Pickups are soon after midnight.
  - destinationId: banyuwangi
    title: Ijen before dawn
    items:
      - placeId: banyuwangi-ijen-crater
        time: "02:00"
      - placeId: banyuwangi-sego-tempong-mbok-wah
        time: "13:00"
  - destinationId: denpasar
    title: Ferry to Bali
    items:
      - routeId: banyuwangi-gilimanuk-ferry
        note: Bali is an hour ahead of Java.
      - routeId: gilimanuk-denpasar-bus
      - placeId: denpasar-kubu-tako-sanur-homestay
        nightCount: 1
  - destinationId: ubud
    title: Inland to Ubud
    items:
      - placeId: denpasar-warung-mak-beng
        time: "11:00"
      - routeId: denpasar-ubud-van
      - placeId: ubud-kayuni-hostel
        nightCount: 2
      - placeId: ubud-saraswati-temple
        time: "16:30"
  - destinationId: ubud
    title: Ridge walk and monkeys
    items:
      - placeId: ubud-campuhan-ridge-walk
        time: "07:00"
      - placeId: ubud-monkey-forest
        time: "10:30"
      - placeId: ubud-warung-biah-biah
        time: "18:30"
  - destinationId: ubud
    title: The rice terraces
    items:
      - placeId: ubud-tegallalang-rice-terraces
        time: "08:00"
      - placeId: ubud-ibu-oka
        time: "12:00"
