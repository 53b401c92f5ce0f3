id: vietnam-north-to-south
title: Vietnam north to south
summary: Three weeks from Hanoi to Ho Chi Minh City by train and bus, with karsts, caves, the old capital and the highlands on the way. Two night trains each save a night's stay.
cover: coastal-train
days:
  - destinationId: hanoi
    title: Arrive in the Old Quarter
    items:
      - placeId: hanoi-old-quarter-view-hanoi-hostel
        nightCount: 2
      - placeId: hanoi-hoan-kiem-lake
        time: "16:00"
      - placeId: hanoi-bia-hoi-corner
        time: "19:00"
  - destinationId: hanoi
    title: Temples and water puppets
    items:
      - placeId: hanoi-temple-of-literature
        time: "09:00"
      - placeId: hanoi-bun-cha-74-hang-quat
        time: "12:00"
      - placeId: hanoi-hoa-lo-prison
        time: "14:00"
      - placeId: hanoi-thang-long-water-puppet-theatre
      - title: Book both night trains
        kind: text
        note: Ninh Binh to Dong Hoi and Da Nang to Nha Trang. Lower bunks sell out first.
  - destinationId: ninh-binh
    title: South to Tam Coc
    items:
      - routeId: hanoi-ninh-binh-van-tam-coc
        departure: "09:30"
      - placeId: ninh-binh-tam-coc-sunshine-hostel
        nightCount: 1
      - placeId: ninh-binh-bich-dong-pagoda
        time: "14:00"
      - placeId: ninh-binh-mua-cave
        time: "16:00"
  - destinationId: ninh-binh
    title: Trang An and the night train
    items:
      - placeId: ninh-binh-trang-an
        time: "08:30"
      - placeId: ninh-binh-hoa-lu-ancient-capital
        time: "14:00"
      - placeId: ninh-binh-trung-tuyet
        time: "18:30"
      - routeId: ninh-binh-dong-hoi-train
        departure: "21:57"
  - destinationId: phong-nha
    title: Into cave country
    items:
      - routeId: dong-hoi-phong-nha-bus
      - placeId: phong-nha-central-backpackers-hostel
        nightCount: 2
      - placeId: phong-nha-cave
        time: "13:30"
  - destinationId: phong-nha
    title: The national park
    items:
      - placeId: phong-nha-paradise-cave
        time: "09:00"
      - placeId: phong-nha-mooc-spring
        time: "13:30"
      - placeId: phong-nha-lantern-restaurant
        time: "19:00"
  - destinationId: hue
    title: On to the old capital
    items:
      - routeId: phong-nha-hue-sleeper-bus
        departure: "07:00"
      - placeId: hue-amy-2-hostel
        nightCount: 2
      - placeId: hue-imperial-city
        time: "14:00"
      - placeId: hue-hanh
        time: "18:30"
  - destinationId: hue
    title: Tombs along the Perfume River
    items:
      - placeId: hue-thien-mu-pagoda
        time: "08:30"
      - placeId: hue-tomb-of-tu-duc
        time: "10:30"
      - placeId: hue-tomb-of-khai-dinh
        time: "14:00"
  - destinationId: hoi-an
    title: The Hai Van pass by rail
    items:
      - routeId: hue-da-nang-train
        departure: "08:50"
      - routeId: da-nang-hoi-an-van
        departure: "13:25"
      - placeId: hoi-an-tribee-hostel
        nightCount: 3
      - placeId: hoi-an-night-market
        time: "19:00"
  - destinationId: hoi-an
    title: The old town on foot
    items:
      - placeId: hoi-an-japanese-covered-bridge
        time: "08:00"
      - placeId: hoi-an-tan-ky-house
        time: "09:30"
      - placeId: hoi-an-madam-khanh
        time: "12:00"
      - placeId: hoi-an-precious-heritage-museum
        time: "14:30"
  - destinationId: hoi-an
    title: Market and beach
    items:
      - placeId: hoi-an-central-market
        time: "08:00"
      - placeId: hoi-an-an-bang-beach
        time: "11:00"
      - placeId: hoi-an-white-rose
        time: "18:00"
  - destinationId: da-nang
    title: Marble Mountains and a night train
    items:
      - routeId: hoi-an-da-nang-van
      - placeId: da-nang-marble-mountains
        time: "14:00"
      - placeId: da-nang-mi-quang-1a
        time: "18:00"
      - placeId: da-nang-dragon-bridge
        time: "20:00"
      - routeId: da-nang-nha-trang-train-se5-se3-se7
        departure: "22:30"
  - destinationId: nha-trang
    title: Wake up by the sea
    items:
      - placeId: nha-trang-mojzo-dorm
        nightCount: 1
      - placeId: nha-trang-po-nagar-towers
        time: "11:00"
      - placeId: nha-trang-beach
        time: "15:00"
      - placeId: nha-trang-lac-canh
        time: "18:30"
  - destinationId: da-lat
    title: Up to the highlands
    items:
      - routeId: nha-trang-da-lat-bus
      - placeId: da-lat-dalat-note-hostel
        nightCount: 2
      - placeId: da-lat-night-market
        time: "19:00"
  - destinationId: da-lat
    title: Waterfalls and odd houses
    items:
      - placeId: da-lat-datanla-waterfall
        time: "09:00"
      - placeId: da-lat-crazy-house
        time: "14:00"
      - placeId: da-lat-maze-bar
        time: "20:00"
  - destinationId: mui-ne
    title: Down to the dunes
    items:
      - routeId: da-lat-mui-ne-bus
      - placeId: mui-ne-hills-backpackers
        nightCount: 2
      - placeId: mui-ne-bo-ke-street
        time: "19:00"
  - destinationId: mui-ne
    title: Sunrise on the sand
    items:
      - placeId: mui-ne-white-sand-dunes
        time: "05:30"
      - placeId: mui-ne-fishing-harbour
        time: "07:30"
      - placeId: mui-ne-fairy-stream
        time: "09:30"
  - destinationId: ho-chi-minh-city
    title: The last bus south
    items:
      - routeId: mui-ne-ho-chi-minh-city-sleeper-bus
      - placeId: ho-chi-minh-city-phan-anh-backpackers-hostel
        nightCount: 3
      - placeId: ho-chi-minh-city-nguyen-hue-walking-street
        time: "19:30"
  - destinationId: ho-chi-minh-city
    title: The war and its end
    items:
      - placeId: ho-chi-minh-city-war-remnants-museum
        time: "09:00"
      - placeId: ho-chi-minh-city-independence-palace
        time: "13:30"
      - placeId: ho-chi-minh-city-central-post-office
        time: "16:00"
      - placeId: ho-chi-minh-city-banh-mi-huynh-hoa
        time: "18:00"
  - destinationId: ho-chi-minh-city
    title: Out to Cu Chi
    items:
      - placeId: ho-chi-minh-city-cu-chi-tunnels
        time: "10:00"
      - placeId: ho-chi-minh-city-oc-oanh
        time: "19:00"
  - destinationId: ho-chi-minh-city
    title: One more bowl
    items:
      - placeId: ho-chi-minh-city-pho-quynh
        time: "08:30"
      - placeId: ho-chi-minh-city-ben-thanh-market
        time: "10:00"
