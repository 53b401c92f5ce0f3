- id: ha-giang-loop-highlights
  title: "Ha Giang loop"
  category: tour
  cover: mountain-pass
  publishedAt: "2027-01-09"
  destinationIds: [ha-giang, yen-minh, dong-van, meo-vac, du-gia]
  frames:
    - cover: sleeper-bus
      heading: "Start at zero"
      text: "Arrive the night before, store your big bag and take out cash. No motorcycle licence and 1968 permit? Ride behind a local driver."
      placeId: ha-giang-kilometre-zero-marker
    - cover: rice-terraces
      heading: "Through Heaven's Gate"
      text: "The first long climb ends above the Quan Ba valley. Put your warm layer on here."
      placeId: ha-giang-quan-ba-heavens-gate
    - cover: mountain-pass
      heading: "The big one"
      text: "Ma Pi Leng is only about 20 km long. Give it the whole morning."
      placeId: dong-van-ma-pi-leng-pass
    - cover: cave-river
      heading: "Down to the river"
      text: "That green thread below the pass is the Nho Que, and boats run right into its gorge."
      placeId: meo-vac-nho-que-river
    - cover: jungle-waterfall
      heading: "Wash off the dust"
      text: "Swim at Du Gia, then leave in time to reach Ha Giang before dark."
      placeId: du-gia-waterfall

- id: hanoi-in-five-bites
  title: "Hanoi bites"
  category: food
  cover: noodle-bowl
  publishedAt: "2027-01-09"
  destinationIds: [hanoi]
  frames:
    - cover: noodle-bowl
      heading: "Phở is breakfast"
      text: "Say tái for rare beef or chín for well done, and taste the broth before you add anything."
      placeId: hanoi-pho-10-ly-quoc-su
    - cover: rice-plate
      heading: "Follow the smoke"
      text: "Bún chả is for lunch. By two o'clock the grill is cold."
      placeId: hanoi-bun-cha-74-hang-quat
    - cover: coffee
      heading: "Coffee with a spoon"
      text: "Whipped egg yolk sits on top of strong robusta. Think of it as pudding."
      placeId: hanoi-cafe-giang
    - cover: old-quarter
      heading: "One for the road"
      text: "A bánh mì bought before you board beats anything at a motorway rest stop."
      placeId: hanoi-banh-mi-25
    - cover: night-market
      heading: "Pull up a stool"
      text: "Bia hơi is light draught beer, delivered fresh each day. Ask the price before the first glass."
      placeId: hanoi-bia-hoi-corner

- id: hoi-an-dawn-to-dark
  title: "A Hoi An day"
  category: attraction
  cover: lantern-town
  publishedAt: "2027-01-09"
  destinationIds: [hoi-an]
  frames:
    - cover: lantern-town
      heading: "Set an alarm"
      text: "At half past six you share the old town with street sweepers and people going to market."
      placeId: hoi-an-japanese-covered-bridge
    - cover: noodle-bowl
      heading: "Cao lầu for breakfast"
      text: "The town's own chewy noodles come with pork and herbs at the market counters."
      placeId: hoi-an-central-market
    - cover: imperial-gate
      heading: "Spend your ticket well"
      text: "The Old Town ticket covers only a handful of sights. Make this assembly hall one of them."
      placeId: hoi-an-fujian-assembly-hall
    - cover: island-beach
      heading: "Pedal to the sea"
      text: "When the coaches arrive, cycle 20 minutes through the rice fields to An Bang."
      placeId: hoi-an-an-bang-beach
    - cover: night-market
      heading: "Back for the lanterns"
      text: "The stalls light up at six. Cross the footbridge and look back at the waterfront."
      placeId: hoi-an-night-market

- id: phong-nha-underground
  title: "Cave country"
  category: thingsToDo
  cover: cave-river
  publishedAt: "2027-01-09"
  destinationIds: [phong-nha]
  frames:
    - cover: cave-river
      heading: "Go in by boat"
      text: "Boats are priced whole, so make friends at the ticket desk and split the cost."
      placeId: phong-nha-cave
    - cover: karst-bay
      heading: "A kilometre underground"
      text: "A small hole in a forested hill opens into Paradise Cave. Come early, while it is still quiet."
      placeId: phong-nha-paradise-cave
    - cover: kayak
      heading: "Get filthy"
      text: "Dark Cave starts with a zip line and ends in a mud bath. Leave pale swimwear at the hostel."
      placeId: phong-nha-dark-cave
    - cover: guesthouse
      heading: "Take a day off"
      text: "Cycle up the Bong Lai valley for farm lunches and a very eager flock of ducks."
      placeId: phong-nha-the-duck-stop
    - cover: jungle-waterfall
      heading: "Mind the season"
      text: "March to August is the safe bet. Autumn floods can close the river caves overnight."

- id: vietnam-five-beds
  title: "Five beds"
  category: stay
  cover: hostel-dorm
  publishedAt: "2027-01-09"
  destinationIds: [hanoi, mai-chau, sa-pa, hoi-an]
  frames:
    - cover: hostel-dorm
      heading: "An Old Quarter bunk"
      text: "Choose an alley address in Hanoi. You are still close to everything, with fewer horns."
      placeId: hanoi-old-quarter-view-hanoi-hostel
    - cover: guesthouse
      heading: "A stilt-house village"
      text: "In Mai Chau, the traditional bed is a floor mattress under a mosquito net. Say yes to dinner."
      placeId: mai-chau-cos-house-homestay
    - cover: rice-terraces
      heading: "A room in the terraces"
      text: "Walk down from Sa Pa with a day pack and wake up in the valley."
      placeId: sa-pa-golden-rice-garden
    - cover: coastal-train
      heading: "A berth heading south"
      text: "Fall asleep outside Hanoi and have breakfast in Hue. The top bunk is the cheapest."
    - cover: bungalow
      heading: "A dorm with a pool"
      text: "Stay a little outside Hoi An and a bunk can come with a swim and a free bicycle."
      placeId: hoi-an-melody-boutique-villa

- id: da-lat-cool-days
  title: "Cool Da Lat"
  category: thingsToDo
  cover: highland-lake
  publishedAt: "2027-01-09"
  destinationIds: [da-lat]
  frames:
    - cover: highland-lake
      heading: "Unpack the fleece"
      text: "At 1,500 m, Da Lat has pine woods and cold nights. Start early if you want to climb Lang Biang."
      placeId: da-lat-lang-biang-trail
    - cover: jungle-waterfall
      heading: "Coast to a waterfall"
      text: "An alpine coaster runs down through the forest to Datanla, and you control the brake."
      placeId: da-lat-datanla-waterfall
    - cover: coffee
      heading: "Drink it where it grows"
      text: "Coffee farms line the road west of town, so a countryside ride comes with refills."
      placeId: da-lat-me-linh-coffee-garden
    - cover: guesthouse
      heading: "Get lost indoors"
      text: "The Crazy House has stairs like tree roots and bridges over its own roof."
      placeId: da-lat-crazy-house
    - cover: night-market
      heading: "Supper on the steps"
      text: "Order grilled rice paper with egg, and warm your hands on a glass of soya milk."
      placeId: da-lat-night-market
