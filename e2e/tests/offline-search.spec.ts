import { mergeSources } from "@/data/content/merge";
import { searchDestinations, searchPlaces } from "@/data/content/search";
import type { SavedContent } from "@/data/content/types";

import { fetchContent } from "../support/catalog";
import { expect, test } from "../support/fixtures";

const PLACE_QUERIES = ["pho", "Phở", "hostels in saigon", "templ of literture", "wterfall", "ca", "%"];
const DESTINATION_QUERIES = ["da lat", "dalat", "Đà Lạt".normalize("NFD"), "saigon", "hanio", "northern"];

let content: SavedContent;

const listIds = (entries: { id: string }[]) => entries.map(({ id }) => id);

async function fetchIds(path: string, query: string) {
  const ids = listIds(
    (await fetchContent(`${path}?country=VN&limit=500&query=${encodeURIComponent(query)}`)).items,
  );
  expect(ids).not.toEqual([]);
  return ids;
}

test.beforeAll(async () => {
  content = mergeSources([{ savedAt: 0, pack: await fetchContent("packs/VN") }]);
});

for (const query of PLACE_QUERIES) {
  test(`the Vietnam pack gives the server's places for "${query}"`, async () => {
    expect(listIds(searchPlaces(content, { query, country: "VN" }))).toEqual(await fetchIds("places", query));
  });
}

for (const query of DESTINATION_QUERIES) {
  test(`the Vietnam pack gives the server's destinations for "${query}"`, async () => {
    const destinations = searchDestinations(content.network.destinations, { query, country: "VN" });

    expect(listIds(destinations)).toEqual(await fetchIds("destinations", query));
  });
}
