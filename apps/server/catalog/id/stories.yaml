- id: java-to-the-gilis-overland
  title: Java to the Gilis
  category: thingsToDo
  cover: volcano
  publishedAt: "2027-01-09"
  destinationIds: [jakarta, yogyakarta, bromo, banyuwangi, ubud, gili-trawangan]
  frames:
    - cover: coastal-train
      heading: Start on the rails
      text: Jakarta to Yogyakarta takes about six and a half hours. Book your Borobudur climb before you board.
      placeId: yogyakarta-borobudur
    - cover: volcano
      heading: Walk to a Bromo sunrise
      text: Sleep on the rim at Cemoro Lawang and you need no jeep. You do need a head torch and every layer you own.
      placeId: bromo-mount-penanjakan
    - cover: highland-lake
      heading: Climb Ijen in the dark
      text: Dawn reveals a turquoise lake of acid. Bring a health certificate and wear a proper gas mask.
      placeId: banyuwangi-ijen-crater
    - cover: rice-terraces
      heading: Recover in Ubud
      text: The Bali ferry takes 45 minutes and the clocks jump an hour. Save one early start for the ridge.
      placeId: ubud-campuhan-ridge-walk
    - cover: island-beach
      heading: Finish with turtles
      text: Fast boats cross from Padang Bai to Gili Trawangan when the sea allows. The snorkelling starts at the beach.
      placeId: gili-trawangan-turtle-point
