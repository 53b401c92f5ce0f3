- id: miri-grand-old-lady
  name: Grand Old Lady
  category: attraction
  kind: Landmark
  lat: 4.38942
  lon: 113.99492
  address: Canada Hill
  sourceId: wikivoyage:31e89e79df
  summary: Malaysia's first oil well stands on Canada Hill, which is also the town's sunset viewpoint.

- id: miri-lambir-hills-national-park
  name: Lambir Hills National Park
  localName: Taman Negara Bukit Lambir
  category: thingsToDo
  kind: National park
  lat: 4.20397
  lon: 114.00788
  address: Lambir
  sourceId: osm:r5230682
  summary: Short rainforest trails lead to waterfall pools, an easy day out from town.
  cover: jungle-waterfall

- id: miri-permaisuri-homestay
  name: Permaisuri Homestay
  category: stay
  kind: Homestay
  lat: 4.40129
  lon: 113.99021
  address: Jalan Merpati No. 15
  sourceId: osm:w1238353924
  summary: A central stop for the night between a Kuching bus and a van to Brunei.

- id: miri-borneo-dive-network
  name: "Borneo Dive Network"
  category: tour
  kind: Dive centre
  lat: 4.39935
  lon: 113.98629
  address: "Jalan Pala, Miri"
  sourceId: "osm:w1304233716"
  summary: "Ask here about trips to the offshore reefs. The shop is listed as closed on Sundays."
