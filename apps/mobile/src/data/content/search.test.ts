import { FIXTURE_CONTENT } from "@dev/fake-api/content";

import { searchDestinations, searchPlaces } from "./search";

const findPlaceNames = (params, content = FIXTURE_CONTENT) =>
  searchPlaces(content, params).map(({ name }) => name);

test.each([
  ["da lat", "da-lat"],
  ["dalat", "da-lat"],
  ["Đà Lạt".normalize("NFC"), "da-lat"],
  ["Đà Lạt".normalize("NFD"), "da-lat"],
  ["saigon", "ho-chi-minh-city"],
])("the query %s finds %s first", (query, expectedId) => {
  expect(searchDestinations(FIXTURE_CONTENT.network.destinations, { query })[0].id).toBe(expectedId);
});

test("finds a place by its kind and its destination", () => {
  expect(findPlaceNames({ query: "hostels in bangkok" })).toEqual(["Sloth Hostel Khaosan"]);
});

test("does not match a place by a later word of its destination's alias", () => {
  expect(findPlaceNames({ query: "qu" })).not.toContain("Bia Hoi Corner");
});

test("filters places by category and destination", () => {
  expect(findPlaceNames({ category: "stay", destinationId: "sa-pa" })).toEqual(["Venus Sapa Hostel"]);
});

test("filters places by bounding box", () => {
  expect(findPlaceNames({ south: 11, west: 108, north: 12, east: 109 })).toEqual(["Crazy House"]);
});

test("sorts the places within a radius by distance", () => {
  expect(findPlaceNames({ lat: 21.03607, lon: 105.85321, radiusMeters: 100 })).toEqual([
    "Hanoi Backpackers Hostel Downtown",
    "Bia Hoi Corner",
  ]);
});

test("ranks a curated place above a better-matching imported one", () => {
  const imported = { ...FIXTURE_CONTENT.places[0], id: "osm-1", name: "Crazy", isCurated: false };
  const content = { ...FIXTURE_CONTENT, places: [imported, ...FIXTURE_CONTENT.places] };

  expect(findPlaceNames({ query: "crazy" }, content)).toEqual(["Crazy House", "Crazy"]);
});
