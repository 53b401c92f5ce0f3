- id: mandalay-u-bein-bridge
  name: U Bein Bridge
  category: attraction
  kind: Teak bridge
  lat: 21.89177
  lon: 96.06164
  address: Amarapura, Mandalay
  sourceId: "wikivoyage:9aa57e834d"
  summary: A 1.2 km teak footbridge in a district hit by the 2025 earthquake; check travel warnings before considering a visit.

- id: mandalay-kuthodaw-pagoda
  name: Kuthodaw Pagoda
  category: attraction
  kind: Pagoda
  lat: 22.0046
  lon: 96.1128
  address: Foot of Mandalay Hill
  sourceId: "wikivoyage:3f432354fd"
  summary: The Buddhist canon is carved on 729 marble slabs here, but conflict and earthquake damage may prevent access.
  cover: golden-temple
