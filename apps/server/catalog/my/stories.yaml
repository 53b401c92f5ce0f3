- id: malaysia-in-five-dishes
  title: Malaysia in five dishes
  category: food
  cover: rice-plate
  publishedAt: "2027-01-09"
  destinationIds: [penang, ipoh, kuala-lumpur, kota-bharu, kuching]
  frames:
    - cover: night-market
      heading: Char kway teow in Penang
      text: Flat noodles, prawns and egg, fried one plate at a time. Start at a hawker centre and follow the longest queue.
    - cover: coffee
      heading: Kaya toast in Ipoh
      text: Coconut jam and cold butter, with the town's white coffee. The old town is a short walk from the train.
    - cover: city-skyline
      heading: Hokkien mee in KL
      text: Thick noodles turn almost black in dark soy and pork fat. This is evening food, so come after five.
    - cover: rice-plate
      heading: Blue rice in Kota Bharu
      text: Nasi kerabu takes its colour from butterfly pea flowers. Mix in the raw herbs and toasted coconut before you eat.
      placeId: kota-bharu-siti-khadijah-market
    - cover: noodle-bowl
      heading: Laksa in Kuching
      text: Sarawak's version is peppery, with prawns, omelette strips and lime. Locals eat it for breakfast, so set an alarm.
