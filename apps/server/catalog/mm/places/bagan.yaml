- id: bagan-ananda-temple
  name: Ananda Temple
  localName: အာနန္ဒာ ဘုရား
  category: attraction
  kind: Temple
  lat: 21.1709
  lon: 94.86771
  address: Old Bagan
  sourceId: "wikivoyage:61cf5c596b"
  summary: Four tall gilded Buddhas stand inside Bagan's best-preserved temple, one to save until travel warnings ease.

- id: bagan-shwezigon-pagoda
  name: Shwezigon Pagoda
  category: attraction
  kind: Pagoda
  lat: 21.19534
  lon: 94.89392
  address: Nyaung-U, Bagan
  sourceId: "wikivoyage:75966e680f"
  summary: The model for Myanmar's golden stupas stands by the Ayeyarwady, whose far bank has seen fighting; check official advice.
  cover: golden-temple

- id: bagan-lacquerware-workshop-tour
  name: "Lacquerware Workshop Tour"
  category: tour
  kind: Workshop tour
  lat: 21.15412
  lon: 94.85828
  address: "Bagan"
  priceHint: "Free"
  sourceId: "wikivoyage:322ef61c9d"
  summary: "Shows how lacquerware is made. Read current travel warnings and confirm that it still takes visitors."
