- id: koh-lanta-lanta-old-town
  name: Lanta Old Town
  category: attraction
  kind: Historic village
  lat: 7.5308
  lon: 99.0932
  address: East coast, Koh Lanta
  sourceId: "wikivoyage:17afe37fa5"
  summary: One street of wooden trading houses on stilts, good for lunch over the water on a ride around the island.

- id: koh-lanta-mu-ko-lanta-national-park
  name: Mu Ko Lanta National Park
  category: thingsToDo
  kind: National park
  lat: 7.4947
  lon: 99.0974
  address: Southern tip, Koh Lanta
  priceHint: from ฿200
  sourceId: "wikivoyage:7b8081c3b4"
  summary: A lighthouse, two beaches and a forest loop at the end of a steep road that is no place to learn to ride.
  cover: island-beach

- id: koh-lanta-time-for-lime
  name: Time for Lime
  category: tour
  kind: Cookery class
  lat: 7.62515
  lon: 99.0317
  address: 72/2 Moo 3, Klong Dao, Koh Lanta
  priceHint: ฿2,000
  sourceId: "wikivoyage:b8b41978c2"
  summary: A beachside Thai cookery school that helps fund the island's animal shelter.
  cover: rice-plate

- id: koh-lanta-hub-of-joys
  name: Hub of Joys
  localName: ฮัฟ ออฟ จอย
  category: stay
  kind: Hostel
  lat: 7.61468
  lon: 99.03403
  address: West coast, Koh Lanta
  sourceId: "osm:n4643733089"
  summary: A hostel on the sunset side of the island; ask the van from Krabi to drop you here and not at Saladan.
  cover: hostel-dorm

- id: koh-lanta-blue-andaman-lanta-resort
  name: "Blue Andaman Lanta Resort"
  category: stay
  kind: Guesthouse
  lat: 7.58137
  lon: 99.03168
  address: "251 Moo 2, Saladan, Koh Lanta"
  priceHint: "from ฿600 (2022)"
  sourceId: "wikivoyage:wv-th-68d00e3ab0"
  summary: "About 8 km down the west coast from Saladan, so plan on a ride from the pier."
  cover: guesthouse
