- id: bromo-crater
  name: Bromo Crater
  localName: Gunung Bromo
  category: attraction
  kind: Volcano
  lat: -7.94207
  lon: 112.95298
  address: Bromo Tengger Semeru National Park
  sourceId: osm:n59073041
  summary: Cross the Sea of Sand and climb a staircase to the roaring rim, unless an exclusion zone is in force.
  cover: volcano

- id: bromo-mount-penanjakan
  name: Mount Penanjakan
  localName: Gunung Penanjakan
  category: thingsToDo
  kind: Viewpoint
  lat: -7.90373
  lon: 112.95214
  address: Bromo Tengger Semeru National Park
  sourceId: osm:n1070185538
  summary: Jeeps crowd the summit at sunrise; walkers from Cemoro Lawang get much the same view from the ledges below.
  cover: volcano

- id: bromo-pura-luhur-poten
  name: Pura Luhur Poten
  category: attraction
  kind: Temple
  lat: -7.93337
  lon: 112.95423
  address: Sea of Sand
  sourceId: osm:w315271864
  summary: The Tenggerese Hindu temple on the sand is the focus of the yearly Kasada offering.

- id: bromo-ana-tengger-homestay
  name: Ana Tengger Homestay
  category: stay
  kind: Homestay
  lat: -7.92085
  lon: 112.96574
  address: Cemoro Lawang
  sourceId: osm:n4969866822
  summary: Steps from where the Probolinggo vans stop; ask about hot water and blankets, as nights are cold.
