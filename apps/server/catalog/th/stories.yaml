- id: thailand-coast-to-coast
  title: Coast to coast
  category: thingsToDo
  cover: bungalow
  publishedAt: "2027-01-09"
  destinationIds: [koh-tao, khao-sok, krabi, koh-lanta]
  frames:
    - cover: coastal-train
      heading: Sleep your way south
      text: Leave Bangkok on an evening sleeper and you can be on the 07:00 catamaran from Chumphon.
    - cover: island-beach
      heading: Get under water on Koh Tao
      text: Allow four days to learn to dive, or hire a mask and swim out from the sand at Ao Leuk.
      placeId: koh-tao-ao-leuk
    - cover: jungle-waterfall
      heading: Cross through the rainforest
      text: Khao Sok lies between the two coasts. Spend a night in a raft house on the lake and wake to gibbons.
      placeId: khao-sok-cheow-lan-lake
    - cover: karst-bay
      heading: Climb at Railay
      text: Cliffs cut this peninsula off from the road, so you arrive by longtail. Sleep in Krabi Town to keep costs down.
      placeId: krabi-real-rocks-climbing-school
    - cover: bungalow
      heading: Stop on Koh Lanta
      text: Each beach is emptier than the last, all the way to the lighthouse. Come between November and April.
      placeId: koh-lanta-mu-ko-lanta-national-park
