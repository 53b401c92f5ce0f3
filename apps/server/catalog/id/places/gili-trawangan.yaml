- id: gili-trawangan-turtle-point
  name: Turtle Point
  category: thingsToDo
  kind: Snorkelling
  lat: -8.3427
  lon: 116.04378
  address: Gili Trawangan
  sourceId: osm:n6750981689
  summary: Turtles graze within a swim of the north-east shore; mind the current and passing boats.
  cover: island-beach

- id: gili-trawangan-blue-marlin-dive
  name: Blue Marlin Dive
  category: tour
  kind: Dive centre
  lat: -8.35541
  lon: 116.04251
  address: Gili Trawangan
  sourceId: osm:w239385937
  summary: A dive centre on the harbour strip; meet the instructor and check the gear before you pay for a course.

- id: gili-trawangan-warung-dewi
  name: Warung Dewi
  category: food
  kind: Warung
  lat: -8.35263
  lon: 116.04348
  address: Gg. Ikan Kardinal
  sourceId: osm:n6562053885
  summary: Indonesian food a few steps from the boats, open from breakfast until 21:00.
  cover: rice-plate

- id: gili-trawangan-the-house-hostel
  name: The House Hostel
  category: stay
  kind: Hostel
  lat: -8.35376
  lon: 116.03963
  address: Gili Trawangan
  sourceId: osm:n11689577269
  summary: Within walking distance of the harbour, so you will not need a pony cart.
