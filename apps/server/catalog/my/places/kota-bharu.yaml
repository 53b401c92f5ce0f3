- id: kota-bharu-siti-khadijah-market
  name: Siti Khadijah Market
  localName: Pasar Besar Siti Khadijah
  category: food
  kind: Market
  lat: 6.13008
  lon: 102.23925
  address: Kota Bharu
  sourceId: osm:w175949982
  summary: Look down on the octagonal produce hall, run mostly by women, then find blue nasi kerabu for breakfast.
  cover: rice-plate

- id: kota-bharu-istana-jahar
  name: Istana Jahar
  category: attraction
  kind: Palace museum
  lat: 6.13153
  lon: 102.23706
  address: Kota Bharu
  sourceId: osm:w157569287
  summary: A carved timber palace that explains Kelantan's royal ceremonies.

- id: kota-bharu-pesona-backpackers-inn
  name: Pesona Backpackers Inn
  category: stay
  kind: Hostel
  lat: 6.1285
  lon: 102.24049
  address: Kota Bharu
  sourceId: osm:n10220824675
  summary: A couple of minutes from the central bus station, for an early start towards the Perhentians.
