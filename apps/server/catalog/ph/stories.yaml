- id: visayas-ferry-loop
  title: The Visayas by ferry
  category: attraction
  cover: island-beach
  publishedAt: "2027-01-09"
  destinationIds: [cebu, bohol, siquijor, dumaguete, moalboal]
  frames:
    - cover: city-skyline
      heading: Sail from Cebu
      text: Fast ferries leave Pier 1 for Bohol about every hour. The Spanish fort next door fills the wait.
      placeId: cebu-fort-san-pedro
    - cover: river-slowboat
      heading: Whisper on Bohol
      text: Tarsiers are the size of a fist and sleep through the day. See them quietly on the way to the Loboc River and the Chocolate Hills.
      placeId: bohol-tarsier-sanctuary
    - cover: jungle-waterfall
      heading: Swing into Siquijor
      text: Only a couple of boats a day cross from Bohol, so book ahead. Reach the falls early to have the pools to yourself.
      placeId: siquijor-cambugahay-falls
    - cover: coffee
      heading: Eat cake in Dumaguete
      text: An hour's crossing brings you to a university town with a seafront promenade. Buy a box of silvanas for the road.
    - cover: island-beach
      heading: End among the sardines
      text: Back on Cebu island, the shoal at Moalboal swirls just off the shore. All you need is a mask.
      placeId: moalboal-sardine-run
