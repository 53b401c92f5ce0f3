- id: bangkok-grand-palace
  name: Grand Palace
  localName: พระบรมมหาราชวัง
  category: attraction
  kind: Palace
  lat: 13.75219
  lon: 100.49118
  address: Rattanakosin, Bangkok
  priceHint: ฿500
  sourceId: "wikivoyage:84704ff983"
  summary: Arrive at opening with shoulders and knees covered to see the Emerald Buddha before the groups, and ignore anyone outside who says it is closed.
  cover: golden-temple

- id: bangkok-wat-pho-massage
  name: Wat Pho Massage
  category: thingsToDo
  kind: Thai massage
  lat: 13.74682
  lon: 100.49408
  address: 2 Sanam Chai Rd, Bangkok
  priceHint: from ฿400 an hour
  sourceId: "wikivoyage:6e85b7967f"
  summary: The massage pavilions stand inside Wat Pho, so take a queue number first and visit the 46 m Reclining Buddha while you wait; temple entry is extra.
  cover: golden-temple

- id: bangkok-wat-arun-viewpoint
  name: Wat Arun Viewpoint
  localName: จุดชมวิวท่าวัดโพธิ์
  category: attraction
  kind: Viewpoint
  lat: 13.7445
  lon: 100.49124
  address: Wat Pho pier, Rattanakosin, Bangkok
  sourceId: "osm:n6232721188"
  summary: Watch the sun set behind the porcelain-covered spire from the east bank, or come earlier and cross by ferry to climb its terraces.

- id: bangkok-wat-saket-and-the-golden-mount
  name: Wat Saket and the Golden Mount
  localName: วัดสระเกศและภูเขาทอง
  category: attraction
  kind: Temple
  lat: 13.7539
  lon: 100.50659
  address: Boriphat Rd, Bangkok
  priceHint: ฿100
  sourceId: "wikivoyage:7cd18c520e"
  summary: A shallow spiral of some 340 steps leads to a gilded stupa and the old city's best cheap view.
  cover: golden-temple

- id: bangkok-national-museum
  name: Bangkok National Museum
  localName: พิพิธภัณฑสถานแห่งชาติ พระนคร
  category: attraction
  kind: Museum
  lat: 13.75783
  lon: 100.49231
  address: 4 Na Phra That Rd, Bangkok
  priceHint: ฿200
  sourceId: "wikivoyage:4e0350cd3e"
  summary: Learn to tell Sukhothai from Ayutthaya sculpture here before you head north; it is closed on Mondays and Tuesdays.
  cover: museum

- id: bangkok-jim-thompson-house
  name: Jim Thompson House
  localName: พิพิธภัณฑ์จิม ทอมป์สัน
  category: attraction
  kind: Museum
  lat: 13.74924
  lon: 100.52838
  address: 6 Soi Kasemsan 2, Bangkok
  priceHint: from ฿200
  sourceId: "wikivoyage:4ada11432d"
  summary: A vanished silk merchant's teak home and art collection, quickest to reach from the old city by Saen Saep canal boat.

- id: bangkok-wat-traimit
  name: Wat Traimit
  localName: วัดไตรมิตรวิทยารามวรวิหาร
  category: attraction
  kind: Temple
  lat: 13.73799
  lon: 100.51365
  address: Tri Mit Rd, Bangkok
  sourceId: "wikivoyage:7d7f81d63e"
  summary: Its five-and-a-half-tonne gold Buddha, long hidden under plaster, makes a good late-afternoon start to an evening in Chinatown.
  cover: golden-temple

- id: bangkok-phra-sumen-fort
  name: Phra Sumen Fort
  localName: ป้อมพระสุเมรุ
  category: attraction
  kind: Fort
  lat: 13.76399
  lon: 100.49573
  address: Phra Athit Rd, Bangkok
  priceHint: Free
  sourceId: "wikivoyage:bb69446084"
  summary: A whitewashed fort with a breezy riverside lawn, ten minutes on foot from the noise of Khao San Road.

- id: bangkok-lumphini-park
  name: Lumphini Park
  localName: สวนลุมพินี
  category: thingsToDo
  kind: Park
  lat: 13.73022
  lon: 100.53834
  address: Rama IV Road, Pathum Wan, Bangkok
  priceHint: Free
  sourceId: "wikivoyage:e115ba5d23"
  summary: Come early or at dusk for a run, open-air aerobics and the huge monitor lizards that patrol the lakes.

- id: bangkok-rajadamnern-stadium
  name: Rajadamnern Stadium
  localName: สนามมวยราชดำเนิน
  category: thingsToDo
  kind: Muay Thai
  lat: 13.76096
  lon: 100.50875
  address: Ratchadamnoen Nok Rd, Bangkok
  priceHint: from ฿1,000
  sourceId: "wikivoyage:e05ecbced3"
  summary: The historic Muay Thai ring is within walking distance of Khao San; buy from the official counter or site, not from touts.

- id: bangkok-khao-san-road
  name: Khao San Road
  category: thingsToDo
  kind: Nightlife
  lat: 13.75963
  lon: 100.49576
  address: Banglamphu, Bangkok
  sourceId: "osm:n4257984189"
  summary: The original backpacker strip is fun for one loud night, and better slept beside than on.
  cover: night-market

- id: bangkok-pak-khlong-talat
  name: Pak Khlong Talat
  localName: ปากคลองตลาด
  category: thingsToDo
  kind: Flower market
  lat: 13.74222
  lon: 100.49655
  address: Chakphet Rd, Bangkok
  sourceId: "wikivoyage:16f6d44198"
  summary: The wholesale flower market never shuts and is busiest before dawn, which makes it a good use of jet lag.

- id: bangkok-thip-samai
  name: Thip Samai
  localName: ทิพย์สมัย
  category: food
  kind: Restaurant
  lat: 13.75282
  lon: 100.50479
  address: 313 Maha Chai Rd, Bangkok
  sourceId: "wikivoyage:429705e45b"
  summary: An inexpensive late dinner near the Golden Mount, open every night until 03:00.
  cover: noodle-bowl

- id: bangkok-kuay-jab-nai-ek
  name: Kuay Jab Nai Ek
  category: food
  kind: Noodle shop
  lat: 13.7402
  lon: 100.51001
  address: 442 Yaowarat Rd, Bangkok
  priceHint: from ฿40
  sourceId: "wikivoyage:177d2edccb"
  summary: Rolled rice noodles in peppery pork broth, served on Chinatown's main road until after midnight.
  cover: noodle-bowl

- id: bangkok-roti-mataba
  name: Roti-Mataba
  category: food
  kind: Thai-Muslim food
  lat: 13.76365
  lon: 100.49575
  address: 136 Phra Athit Rd, Bangkok
  priceHint: from ฿50
  sourceId: "wikivoyage:aca0e834e8"
  summary: Stuffed roti and curry opposite Phra Sumen Fort, easy to carry over to the park; closed on Mondays.
  cover: rice-plate

- id: bangkok-may-kaidee
  name: May Kaidee
  category: food
  kind: Vegetarian restaurant
  lat: 13.75817
  lon: 100.49934
  address: Phra Nakhon, Bangkok
  sourceId: "osm:n2339262164"
  summary: An all-vegetarian kitchen in the old city, open from breakfast until late evening.

- id: bangkok-co-van-kessel
  name: Co van Kessel
  localName: โค แวน เคสเซล
  category: tour
  kind: Bicycle tours
  lat: 13.73065
  lon: 100.51368
  address: Talat Noi, Samphanthawong, Bangkok
  sourceId: "osm:n3023527233"
  summary: Guided rides thread Chinatown alleys that you would never find, or dare to cycle, alone.

- id: bangkok-silom-thai-cooking-school
  name: Silom Thai Cooking School
  localName: โรงเรียนสอนทำอาหารสีลม
  category: tour
  kind: Cookery class
  lat: 13.72617
  lon: 100.52519
  address: Silom, Bang Rak, Bangkok
  sourceId: "osm:w1211633329"
  summary: Take a class at the start of your trip and every menu afterwards makes more sense.
  cover: rice-plate

- id: bangkok-sloth-hostel-khaosan
  name: Sloth Hostel Khaosan
  category: stay
  kind: Hostel
  lat: 13.76113
  lon: 100.4979
  address: Banglamphu, Bangkok
  sourceId: "osm:n11059710905"
  summary: Open around the clock and about 200 m from the Lomprayah office, which helps with a 06:00 coach to the islands.
  cover: hostel-dorm

- id: bangkok-blue-dream-hostel-khaosan
  name: Blue Dream Hostel Khaosan
  category: stay
  kind: Hostel
  lat: 13.76073
  lon: 100.49892
  address: Banglamphu, Bangkok
  sourceId: "osm:n14067337401"
  summary: Beside Wat Bowonniwet, a couple of streets north of Khao San Road, and open all night for late flights.
  cover: hostel-dorm

- id: bangkok-oh-compound-hostel
  name: Oh Compound Hostel
  category: stay
  kind: Hostel
  lat: 13.75457
  lon: 100.50063
  address: Phra Nakhon, Bangkok
  sourceId: "osm:w1525141190"
  summary: Just south of Democracy Monument, midway between the Grand Palace and the Golden Mount.
  cover: hostel-dorm

- id: bangkok-bed-and-bike
  name: Bangkok Bed and Bike
  localName: แบงค็อกเบดแอนด์ไบค์
  category: stay
  kind: Hostel
  lat: 13.74739
  lon: 100.49745
  address: Rattanakosin, Bangkok
  sourceId: "osm:w138947233"
  summary: Sleep by Saranrom Park and you can walk to Wat Pho for opening time, well away from the party streets.
  cover: hostel-dorm

- id: bangkok-jam-hostel
  name: "Jam Hostel"
  category: stay
  kind: Hostel
  lat: 13.7633
  lon: 100.4969
  address: "9 Phra Sumen Rd, Phra Nakhon, Bangkok"
  priceHint: "dorms ฿380 (2020)"
  sourceId: "wikivoyage:wv-th-3b7ca4699a"
  summary: "Dorms and private rooms a few streets north of Khao San Road."
  cover: hostel-dorm
