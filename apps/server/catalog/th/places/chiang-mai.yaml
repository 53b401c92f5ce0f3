- id: chiang-mai-wat-chedi-luang
  name: Wat Chedi Luang
  localName: วัดเจดีย์หลวงวรวิหาร
  category: attraction
  kind: Temple
  lat: 18.78692
  lon: 98.98663
  address: Prapokklao Rd, Chiang Mai
  priceHint: ฿50
  sourceId: "wikivoyage:d6caa5bbcc"
  summary: A huge half-fallen stupa in the middle of the old city, where novices practise English at the monk chat tables.

- id: chiang-mai-wat-phra-singh
  name: Wat Phra Singh
  localName: วัดพระสิงห์วรมหาวิหาร
  category: attraction
  kind: Temple
  lat: 18.78851
  lon: 98.98197
  address: West end of Ratchadamnoen Road, Chiang Mai
  sourceId: "wikivoyage:f43cf7c342"
  summary: Walk behind the main hall to the small Lai Kham chapel for murals of everyday Lanna life.
  cover: golden-temple

- id: chiang-mai-wat-chiang-man
  name: Wat Chiang Man
  localName: วัดเชียงมั่น
  category: attraction
  kind: Temple
  lat: 18.79386
  lon: 98.98979
  address: Ratchaphakhinai Rd, Chiang Mai
  sourceId: "wikivoyage:6d4ef3fc76"
  summary: The city's oldest temple has a stupa carried by stone elephants and far fewer visitors than its neighbours.
  cover: golden-temple

- id: chiang-mai-wat-phra-that-doi-suthep
  name: Wat Phra That Doi Suthep
  localName: วัดพระธาตุดอยสุเทพราชวรวิหาร
  category: attraction
  kind: Temple
  lat: 18.8049
  lon: 98.9216
  address: Doi Suthep, Chiang Mai
  priceHint: about ฿50
  sourceId: "wikivoyage:1afacd7d1f"
  summary: Share a red truck up the mountain and climb the naga staircase early, before haze hides the view.
  cover: golden-temple

- id: chiang-mai-tha-phae-gate
  name: Tha Phae Gate
  localName: ประตูท่าแพ
  category: attraction
  kind: City gate
  lat: 18.78776
  lon: 98.99327
  address: East side of the moat, Chiang Mai
  sourceId: "osm:n1017379824"
  summary: The rebuilt brick gate is the landmark every driver knows and the start of the Sunday market.

- id: chiang-mai-wat-pha-lat
  name: Wat Pha Lat
  localName: วัดผาลาด
  category: thingsToDo
  kind: Forest walk
  lat: 18.79921
  lon: 98.934
  address: Slopes of Doi Suthep, Chiang Mai
  sourceId: "wikivoyage:6cbd7f56ef"
  summary: Follow the Monk's Trail from behind the university for about 45 minutes to this mossy temple beside a stream.

- id: chiang-mai-sunday-walking-street
  name: Sunday Walking Street
  category: thingsToDo
  kind: Night market
  lat: 18.78784
  lon: 98.99236
  address: Ratchadamnoen Road, Chiang Mai
  sourceId: "osm:n5231651421"
  summary: Craft stalls fill the old city on Sunday evenings; go early and eat in the temple courtyards along the way.
  cover: night-market

- id: chiang-mai-wualai-walking-street
  name: Wualai Walking Street
  category: food
  kind: Night market
  lat: 18.7809
  lon: 98.98777
  address: Wualai Rd, Chiang Mai
  sourceId: "wikivoyage:a08657844c"
  summary: Saturday's market runs through the silversmiths' quarter and is the place to graze on northern sausage and sticky rice.
  cover: night-market

- id: chiang-mai-warorot-market
  name: Warorot Market
  category: food
  kind: Market
  lat: 18.78983
  lon: 99.00099
  address: Tha Phae Rd and Chang Moi Rd, Chiang Mai
  sourceId: "wikivoyage:ef3997060e"
  summary: The daytime market where locals buy sai ua sausage, green chilli dip and dried fruit for long bus rides.
  cover: rice-plate

- id: chiang-mai-gate-food-market
  name: Chiang Mai Gate Food Market
  localName: ตลาดประตูเชียงใหม่
  category: food
  kind: Street food
  lat: 18.78127
  lon: 98.98846
  address: South side of the moat, Chiang Mai
  sourceId: "osm:w330876354"
  summary: Evening carts by the south gate cover noodles, grills and fruit shakes on nights with no walking street.
  cover: night-market

- id: chiang-mai-khao-soi-mae-manee-2
  name: Khao Soi Mae Manee 2
  localName: ข้าวซอยแม่มณี 2
  category: food
  kind: Noodle shop
  lat: 18.81249
  lon: 98.98709
  address: Outside the old city, Chiang Mai
  sourceId: "osm:n11287853539"
  summary: Come at lunchtime for the north's coconut curry noodles, as the kitchen shuts by late afternoon.
  cover: noodle-bowl

- id: chiang-mai-kalare-boxing-stadium
  name: Kalare Boxing Stadium
  category: thingsToDo
  kind: Muay Thai
  lat: 18.7859
  lon: 99.00104
  address: Night Bazaar area, Chiang Mai
  priceHint: from ฿600
  sourceId: "wikivoyage:ae2e97cf6b"
  summary: A small ring by the Night Bazaar where a fight night costs less than in Bangkok.

- id: chiang-mai-baan-thai-cookery-school
  name: Baan Thai Cookery School
  category: tour
  kind: Cookery class
  lat: 18.78737
  lon: 98.98956
  address: 9 Phra Pok Klao Road, Soi 9, Chiang Mai
  priceHint: ฿1,100
  sourceId: "wikivoyage:fe2e6b45d5"
  summary: A class inside the moat, so no time is lost in a van; arrive hungry, because you eat what you cook.
  cover: rice-plate

- id: chiang-mai-elephant-nature-park-office
  name: Elephant Nature Park Office
  category: tour
  kind: Elephant park
  lat: 18.785
  lon: 98.99285
  address: Old City, Chiang Mai
  sourceId: "osm:n2128877378"
  summary: The park's town office, open daily until 17:00; ask about dates as soon as you arrive.

- id: chiang-mai-trekking-by-piroon
  name: Chiang Mai Trekking by Piroon
  category: tour
  kind: Trekking agency
  lat: 18.78219
  lon: 98.99049
  address: Central Chiang Mai
  sourceId: "osm:n6185526689"
  summary: Call in to talk through a hill trek, and ask about group size and hours of walking before you pay.

- id: chiang-mai-baan-klang-vieng
  name: Baan Klang Vieng
  localName: บ้านกลางเวียง
  category: stay
  kind: Hostel
  lat: 18.79139
  lon: 98.99382
  address: North-east Old City, Chiang Mai
  sourceId: "osm:n1491363959"
  summary: In the lanes by Sompet Market, the old city's main backpacker corner.
  cover: hostel-dorm

- id: chiang-mai-sunday-backpacker
  name: Sunday Backpacker
  category: stay
  kind: Hostel
  lat: 18.79105
  lon: 98.99392
  address: North-east Old City, Chiang Mai
  sourceId: "osm:n4696764891"
  summary: Under 400 m from Tha Phae Gate, where the Sunday market begins.
  cover: hostel-dorm

- id: chiang-mai-ping-hostel
  name: Ping Hostel
  category: stay
  kind: Hostel
  lat: 18.78913
  lon: 98.98448
  address: West Old City, Chiang Mai
  sourceId: "osm:n7277446085"
  summary: Under 300 m from Wat Phra Singh, at the far end of the Sunday market.
  cover: hostel-dorm

- id: chiang-mai-neat-hostel
  name: Neat Hostel
  category: stay
  kind: Hostel
  lat: 18.79216
  lon: 98.98163
  address: North-west Old City, Chiang Mai
  sourceId: "osm:n6204649738"
  summary: On the Doi Suthep side of the old city, away from the bars around Tha Phae.
  cover: hostel-dorm

- id: chiang-mai-the-islander-hostel
  name: The Islander Hostel
  category: stay
  kind: Hostel
  lat: 18.77875
  lon: 98.98771
  address: Hai Ya, Chiang Mai
  sourceId: "osm:n5578051621"
  summary: Just outside the south moat, close to the Saturday market and the Chiang Mai Gate food stalls.
  cover: hostel-dorm

- id: chiang-mai-baan-na-na
  name: "Baan Na Na"
  category: stay
  kind: Hostel
  lat: 18.7825
  lon: 98.98973
  address: "11/2 Ratchaphakhinai Rd, Chiang Mai"
  priceHint: "฿100–350 (2015)"
  sourceId: "wikivoyage:wv-th-a280fb5337"
  summary: "A cheap bed inside the moat, on the south side of the old city."
  cover: hostel-dorm
