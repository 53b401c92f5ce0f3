id: thai-islands
title: The Thai islands
summary: "Both coasts in one trip: Koh Tao, Koh Phangan and Koh Samui in the Gulf, then across to Krabi, Koh Lanta and Phi Phi. February to April usually suits both seas."
cover: island-beach
days:
  - destinationId: bangkok
    title: Arrive in Bangkok
    items:
      - placeId: bangkok-sloth-hostel-khaosan
        nightCount: 1
      - placeId: bangkok-phra-sumen-fort
        time: "17:00"
      - placeId: bangkok-khao-san-road
        time: "20:00"
  - destinationId: bangkok
    title: The palace and the night bus
    items:
      - placeId: bangkok-grand-palace
        time: "09:00"
      - placeId: bangkok-wat-pho-massage
        time: "14:00"
      - placeId: bangkok-roti-mataba
        time: "18:00"
        note: Closed on Mondays.
      - routeId: bangkok-koh-tao-bus
        departure: "22:00"
  - destinationId: koh-tao
    title: Catamaran to Koh Tao
    items:
      - placeId: koh-tao-moov-inn-garden-hostel
        nightCount: 3
      - placeId: koh-tao-sairee-beach
        time: "15:00"
      - placeId: koh-tao-995-roasted-duck
        time: "18:30"
  - destinationId: koh-tao
    title: Snorkel the bays
    items:
      - placeId: koh-tao-ao-leuk
        time: "09:30"
      - placeId: koh-tao-john-suwan-viewpoint
        time: "16:00"
  - destinationId: koh-tao
    title: Koh Nang Yuan
    items:
      - placeId: koh-tao-koh-nang-yuan
        time: "10:00"
  - destinationId: koh-phangan
    title: South to Koh Phangan
    items:
      - routeId: koh-tao-koh-phangan-ferry
      - placeId: koh-phangan-goodtime-beach-backpackers
        nightCount: 2
        note: Around the full moon, beds on the island sell out and minimum stays are common.
      - placeId: koh-phangan-phantip-market
        time: "18:30"
  - destinationId: koh-phangan
    title: Waterfall and sandbar
    items:
      - placeId: koh-phangan-phaeng-noi-waterfall
        time: "09:30"
      - placeId: koh-phangan-koh-ma
        time: "14:00"
  - destinationId: koh-samui
    title: A night on Samui
    items:
      - routeId: koh-phangan-koh-samui-ferry
      - placeId: koh-samui-dk1-hostel
        nightCount: 1
      - placeId: koh-samui-big-buddha-temple
        time: "16:30"
      - placeId: koh-samui-chaweng-night-market
        time: "19:00"
  - destinationId: krabi
    title: Coast to coast
    items:
      - routeId: koh-samui-krabi-bus
      - placeId: krabi-chanchalay-hip-hostel
        nightCount: 2
      - placeId: krabi-chao-fah-night-market
        time: "19:30"
  - destinationId: krabi
    title: Longtail to Railay
    items:
      - placeId: krabi-phra-nang-nai-cave
        time: "10:30"
        note: Ask the boatman when the last boat returns to Krabi town.
      - placeId: krabi-baitoey-seafood
        time: "19:00"
  - destinationId: koh-lanta
    title: Down to Koh Lanta
    items:
      - routeId: krabi-koh-lanta-van
      - placeId: koh-lanta-hub-of-joys
        nightCount: 2
  - destinationId: koh-lanta
    title: The island's quiet south
    items:
      - placeId: koh-lanta-mu-ko-lanta-national-park
        time: "09:30"
      - placeId: koh-lanta-lanta-old-town
        time: "16:00"
  - destinationId: koh-phi-phi
    title: Ferry to Phi Phi
    items:
      - routeId: koh-lanta-koh-phi-phi-ferry
        departure: "10:00"
      - placeId: koh-phi-phi-voyagers-hostel
        nightCount: 2
      - placeId: koh-phi-phi-phi-phi-viewpoint-2
        time: "17:00"
  - destinationId: koh-phi-phi
    title: Boats and beaches
    items:
      - placeId: koh-phi-phi-maya-bay
        time: "07:30"
        note: Check first that the bay is open, as it closes for part of the year.
      - placeId: koh-phi-phi-long-beach
        time: "14:00"
      - placeId: koh-phi-phi-papaya-restaurant
        time: "19:00"
  - destinationId: phuket
    title: Across to Phuket
    items:
      - routeId: koh-phi-phi-phuket-ferry
        departure: "11:00"
      - placeId: phuket-the-neighbors-hostel
        nightCount: 1
      - placeId: phuket-thalang-road
        time: "16:30"
  - destinationId: phuket
    title: Lunch in the old town
    items:
      - placeId: phuket-lock-tien
        time: "11:30"
        note: Closed on Tuesdays.
