- id: cambodia-temples-to-sea
  title: Temples to sea
  category: attraction
  cover: khmer-temple
  publishedAt: "2027-01-09"
  destinationIds: [siem-reap, battambang, phnom-penh, kampot, koh-rong]
  frames:
    - cover: khmer-temple
      heading: Stay on after sunrise
      text: When the crowd leaves Angkor Wat for breakfast, the carved galleries are at their quietest.
      placeId: siem-reap-angkor-wat
    - cover: cave-river
      heading: Dusk in Battambang
      text: Every evening a ribbon of bats pours from the cliff at Phnom Sampeau and out over the rice fields.
      placeId: battambang-phnom-sampeau-bat-cave
    - cover: museum
      heading: Make time to understand
      text: Tuol Sleng tells what the Khmer Rouge did within living memory. Take the audio guide and keep the afternoon free.
      placeId: phnom-penh-tuol-sleng-genocide-museum
    - cover: kayak
      heading: Slow down in Kampot
      text: Paddle under the palms of the Green Cathedral, then eat anything cooked with fresh green pepper.
      placeId: kampot-green-cathedral
    - cover: island-beach
      heading: End on Koh Rong
      text: On a moonless night, wade in away from the lights and the plankton sparks around your hands.
      placeId: koh-rong-long-set-beach
