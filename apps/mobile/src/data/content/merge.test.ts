import { buildFixturePack, FIXTURE_CONTENT } from "@dev/fake-api/content";

import { mergeSources } from "./merge";

const [vietnam, thailand, laos] = ["VN", "TH", "LA"].map(buildFixturePack);
const listRouteIds = (sources) =>
  mergeSources(sources)
    .network.routes.map(({ id }) => id)
    .sort();

test("lists a route that is in two packs once", () => {
  expect(
    listRouteIds([
      { savedAt: 1, pack: thailand },
      { savedAt: 2, pack: laos },
    ]),
  ).toEqual([
    "bangkok-nong-khai-train-25",
    "bangkok-vientiane-train",
    "nong-khai-vientiane-bus",
    "vientiane-luang-prabang-train",
  ]);
});

test("removes a cross-border route that the newer pack lacks", () => {
  expect(
    listRouteIds([
      { savedAt: 2, pack: { ...laos, routes: [] } },
      { savedAt: 1, pack: thailand },
    ]),
  ).toEqual(["bangkok-nong-khai-train-25"]);
});

test("replaces a pack's routes with a newer cached network", () => {
  const network = { ...FIXTURE_CONTENT.network, routes: vietnam.routes.slice(0, 1) };

  expect(
    listRouteIds([
      { savedAt: 1, pack: vietnam },
      { savedAt: 2, entries: network },
    ]),
  ).toEqual(["hanoi-sa-pa-sleeper-bus"]);
});

test.each([
  ["newer", 3, 9],
  ["older", 1, 1],
])("keeps the latest guide when the cached one is %s than the pack", (_, savedAt, expectedVersion) => {
  const { guides } = mergeSources([
    { savedAt: 2, pack: vietnam },
    { savedAt, entries: { guides: [{ ...vietnam.guide, version: 9 }] } },
  ]);

  expect(guides.map(({ version }) => version)).toEqual([expectedVersion]);
});

test("keeps a cached imported place, which no pack contains", () => {
  const imported = { ...vietnam.places[0], id: "osm-1", isCurated: false };

  expect(
    mergeSources([
      { savedAt: 1, entries: { places: [imported] } },
      { savedAt: 2, pack: vietnam },
    ]).places,
  ).toContain(imported);
});
