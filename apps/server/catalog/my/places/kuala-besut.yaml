- id: kuala-besut-la-wood-roomstay
  name: La Wood Roomstay
  category: stay
  kind: Guesthouse
  lat: 5.83127
  lon: 102.55699
  address: Kuala Besut
  sourceId: osm:n13249988135
  summary: Close to the jetty if you reach town after the last boat.

- id: kuala-besut-seven-seas
  name: Seven Seas
  category: tour
  kind: Travel agency
  lat: 5.83195
  lon: 102.55819
  address: Kuala Besut
  sourceId: osm:n6690011085
  summary: An agency by the jetty; name your beach when asking about boats and keep the return half of any ticket.
