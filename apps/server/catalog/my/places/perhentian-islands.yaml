- id: perhentian-islands-turtle-bay-divers
  name: Turtle Bay Divers
  category: tour
  kind: Dive centre
  lat: 5.91888
  lon: 102.72194
  address: Long Beach, Perhentian Kecil
  sourceId: wikivoyage:729a922786
  summary: A dive centre on Long Beach; ask about group size and leave a day between your last dive and a flight.
  cover: island-beach

- id: perhentian-islands-turtle-beach
  name: Turtle Beach
  category: attraction
  kind: Beach
  lat: 5.93754
  lon: 102.72048
  address: Perhentian Islands
  sourceId: osm:r6390466
  summary: A nesting beach reached by water taxi; obey the closing times and never touch a turtle.
  cover: island-beach

- id: perhentian-islands-tivoli-backpackers-hostel
  name: Tivoli Backpackers Hostel
  category: stay
  kind: Hostel
  lat: 5.91629
  lon: 102.71999
  address: Perhentian Kecil
  sourceId: osm:n5114905628
  summary: On Kecil between Long Beach and Coral Bay, so you can walk to both sunrise and sunset.
