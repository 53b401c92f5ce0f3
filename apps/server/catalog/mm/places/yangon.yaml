- id: yangon-shwedagon-pagoda
  name: Shwedagon Pagoda
  localName: ရွှေတိဂုံစေတီတော်
  category: attraction
  kind: Pagoda
  lat: 16.79833
  lon: 96.14944
  address: Dagon Township, Yangon
  sourceId: "wikivoyage:09238d1acc"
  summary: Myanmar's holiest shrine is a gilded stupa nearly 100 m tall; read current travel warnings before planning any visit.
  cover: golden-temple

- id: yangon-sule-pagoda
  name: Sule Pagoda
  localName: ဆူးလေစေတီတော်
  category: attraction
  kind: Pagoda
  lat: 16.7745
  lon: 96.1588
  address: Maha Bandula Road, Yangon
  sourceId: "wikivoyage:d14b0909d7"
  summary: The downtown stupa has long been a focus of protest, so avoid gatherings and never photograph police or soldiers.
  cover: golden-temple

- id: yangon-bogyoke-aung-san-market
  name: Bogyoke Aung San Market
  localName: ဗိုလ်ချုပ်အောင်ဆန်းဈေး
  category: thingsToDo
  kind: Market
  lat: 16.78038
  lon: 96.1556
  address: Pabedan Township, Yangon
  sourceId: "wikivoyage:362d50378d"
  summary: A colonial-era hall of textiles and lacquer; leave the gems, as that trade helps to fund the military.

- id: yangon-strand-hotel
  name: Strand Hotel
  category: stay
  kind: Hotel
  lat: 16.7696
  lon: 96.1626
  address: 92 Strand Rd
  sourceId: wikivoyage:347c7901ae
  summary: A landmark hotel downtown; read current travel warnings and confirm that it is taking guests.
