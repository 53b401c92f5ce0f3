- id: banyuwangi-ijen-crater
  name: Ijen Crater
  localName: Gunung Ijen
  category: thingsToDo
  kind: Volcano hike
  lat: -8.058
  lon: 114.242
  address: Ijen plateau
  sourceId: wikivoyage:0533ad06d6
  summary: A steep pre-dawn walk to a turquoise acid lake; you need a proper gas mask, and miners have right of way.
  cover: volcano

- id: banyuwangi-sego-tempong-mbok-wah
  name: Sego Tempong Mbok Wah
  category: food
  kind: Warung
  lat: -8.21956
  lon: 114.34906
  address: Jl. Gembrung No.220, Lingkungan Watu Ulo R, Bakungan, Glagah
  sourceId: wikivoyage:72ba904ae3
  summary: Rice, greens and fried sides with a raw sambal so hot that the dish is named after a slap.
  cover: rice-plate

- id: banyuwangi-snooze-hostel
  name: Snooze Hostel
  category: stay
  kind: Hostel
  lat: -8.22213
  lon: 114.36374
  address: Jalan Borobudur No. 27
  sourceId: osm:n10224846217
  summary: In the town rather than at the port; book two nights if you want a bed to return to after Ijen.
