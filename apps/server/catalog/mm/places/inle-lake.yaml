- id: inle-lake-phaung-daw-oo-pagoda
  name: Phaung Daw Oo Pagoda
  localName: ဖောင်တော်ဦးဘုရား (အင်းလေး)
  category: attraction
  kind: Pagoda
  lat: 20.4745
  lon: 96.888
  address: South end of Inle Lake
  sourceId: "wikivoyage:6189191318"
  summary: The lake's main shrine is reached by boat; official travel warnings apply in Shan State.
