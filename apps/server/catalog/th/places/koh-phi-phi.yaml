- id: koh-phi-phi-maya-bay
  name: Maya Bay
  localName: อ่าวมาหยา
  category: attraction
  kind: Bay
  lat: 7.67663
  lon: 98.76612
  address: Phi Phi Leh, Koh Phi Phi
  priceHint: from ฿400
  sourceId: "osm:n5314772921"
  summary: Swimming is banned and the bay closes for part of each year to recover, so check before you book a boat.
  cover: island-beach

- id: koh-phi-phi-phi-phi-viewpoint-2
  name: Phi Phi Viewpoint 2
  category: thingsToDo
  kind: Viewpoint
  lat: 7.74587
  lon: 98.77803
  address: Above Tonsai village, Koh Phi Phi
  sourceId: "osm:n2077185464"
  summary: A sweaty half-hour climb gives the classic view of the twin bays; take a torch if you stay for sunset.
  cover: island-beach

- id: koh-phi-phi-long-beach
  name: Long Beach
  category: thingsToDo
  kind: Beach
  lat: 7.7288
  lon: 98.78623
  address: South-east Phi Phi Don, Koh Phi Phi
  sourceId: "osm:r6099686"
  summary: Walk the coast path or take a longtail for cleaner swimming than in the village bays.
  cover: island-beach

- id: koh-phi-phi-papaya-restaurant
  name: Papaya Restaurant
  category: food
  kind: Thai restaurant
  lat: 7.7397
  lon: 98.77355
  address: Tonsai village, Koh Phi Phi
  sourceId: "osm:n4302464389"
  summary: Thai and Indian dishes in the village lanes, from breakfast until late.
  cover: rice-plate

- id: koh-phi-phi-voyagers-hostel
  name: Voyagers Hostel
  category: stay
  kind: Hostel
  lat: 7.74342
  lon: 98.77444
  address: Loh Dalum, Koh Phi Phi
  sourceId: "osm:n12407913101"
  summary: About 800 m on foot from the pier and near the beach bars, so pack earplugs.
  cover: hostel-dorm

- id: koh-phi-phi-cocos
  name: "Coco's"
  category: stay
  kind: Guesthouse
  lat: 7.74068
  lon: 98.77676
  address: "224 Moo 7, Koh Phi Phi"
  priceHint: "from ฿500 (undated)"
  sourceId: "wikivoyage:wv-th-cd3c9914af"
  summary: "On the east side of Tonsai village. Rates vary widely, so ask for the cheapest room."
  cover: guesthouse

- id: koh-phi-phi-island-divers
  name: "Island Divers"
  category: tour
  kind: Dive centre
  lat: 7.73808
  lon: 98.77301
  address: "Tonsai village, Koh Phi Phi"
  sourceId: "osm:n5013870622"
  summary: "A short walk from the ferry pier. Ask whether its price includes the national park fee."
