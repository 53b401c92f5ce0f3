id: ha-giang-loop
title: The Ha Giang motorbike loop
summary: Four days of riding through Vietnam's far north, over the Ma Pi Leng pass, with the bus from Hanoi at each end. Go as a passenger with a local driver unless you have the licence and the experience.
cover: mountain-pass
days:
  - destinationId: ha-giang
    title: The bus north
    items:
      - routeId: hanoi-ha-giang-sleeper-bus
        departure: "09:30"
      - placeId: ha-giang-hong-hao-hostel-and-motorbikes
        nightCount: 1
      - title: Check your licence and insurance
        kind: text
        note: Vietnam accepts only the 1968 International Driving Permit, with a home licence that covers motorbikes. Without both, your insurance may not pay, so ride with a local driver.
      - title: Arrange the bike and the border-area permit
        kind: activity
        note: The permit costs about US$10 and needs your passport. Tours usually arrange it. Test the brakes, lights and helmet before you pay.
  - destinationId: yen-minh
    title: Through Heaven's Gate
    items:
      - mode: motorbike
        fromDestinationId: ha-giang
        toDestinationId: yen-minh
        title: Ride to Yen Minh
        note: Follow Highway 4C over the Quan Ba pass. Leave your big bag in Ha Giang and start with a full tank.
      - placeId: ha-giang-quan-ba-heavens-gate
        time: "11:00"
      - placeId: yen-minh-lung-tam-linen-cooperative
        time: "14:00"
      - placeId: yen-minh-bong-bang-homestay
        nightCount: 1
  - destinationId: dong-van
    title: On to the karst plateau
    items:
      - mode: motorbike
        fromDestinationId: yen-minh
        toDestinationId: dong-van
        title: Ride to Dong Van by way of Lung Cu
        note: Skip the Lung Cu detour if fog or a late start would leave you riding after dark.
      - placeId: yen-minh-tham-ma-pass
        time: "09:30"
      - placeId: dong-van-hmong-kings-palace
        time: "11:00"
      - placeId: dong-van-lung-cu-flag-tower
        time: "14:00"
      - placeId: dong-van-nui-da-xanh
        nightCount: 1
      - placeId: dong-van-old-quarter
        time: "19:00"
  - destinationId: du-gia
    title: The Ma Pi Leng pass
    items:
      - mode: motorbike
        fromDestinationId: dong-van
        toDestinationId: meo-vac
        title: Ride over Ma Pi Leng to Meo Vac
        note: A short stretch with long drops. Stop for photos only in the lay-bys.
      - placeId: dong-van-ma-pi-leng-pass
        time: "09:00"
      - placeId: meo-vac-little-bean
        time: "11:00"
      - mode: motorbike
        fromDestinationId: meo-vac
        toDestinationId: du-gia
        title: Ride to Du Gia
        note: The roughest part of the loop. Fill up in Meo Vac and ask about the road after rain.
      - placeId: du-gia-wooden-homestay
        nightCount: 1
  - destinationId: ha-giang
    title: A swim and the ride back
    items:
      - placeId: du-gia-waterfall
        time: "08:30"
      - mode: motorbike
        fromDestinationId: du-gia
        toDestinationId: ha-giang
        title: Ride back to Ha Giang
        note: Leave by late morning to return the bike in daylight.
      - placeId: ha-giang-hong-hao-hostel-and-motorbikes
        nightCount: 1
      - placeId: ha-giang-bong-restaurant
        time: "19:00"
  - destinationId: hanoi
    title: Back to Hanoi
    items:
      - routeId: ha-giang-hanoi-van
