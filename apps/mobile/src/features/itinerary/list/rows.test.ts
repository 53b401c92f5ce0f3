import { buildSchedule, previewMove } from "@/domain/itinerary";
import { buildItem, TRIP } from "@/domain/itinerary/testing/builders";

import { computeRowMetrics } from "./row-metrics";
import { buildRows, computeAnchorShift, resolveDrop } from "./rows";

const RANGE = { ...TRIP, endDate: "2027-03-02" };
const ITEMS = [buildItem("A"), buildItem("B"), buildItem("C", "2027-03-02"), buildItem("X", "2027-03-09")];

function createRows(items = ITEMS, fontScale = 1) {
  const options = { metrics: computeRowMetrics(390, fontScale), documents: [], initialDate: RANGE.startDate };
  return buildRows(buildSchedule(RANGE, { days: [], items }), options);
}

test("each heading precedes its items, and outside items come last", () => {
  expect(createRows().map((row) => row.id)).toEqual([
    "2027-03-01",
    "A",
    "B",
    "2027-03-02",
    "C",
    "outside",
    "X",
  ]);
});

test("an item whose document is not on the device has no link", () => {
  const rows = createRows([{ ...buildItem("A"), documentId: "deleted" }]);

  expect(rows[1]).toMatchObject({ id: "A", document: undefined, hasBadges: false });
});

test.each([
  ["within its day", 1, 2, { itemId: "A", dayId: "2027-03-01", index: 1 }],
  ["below the next heading", 1, 3, { itemId: "A", dayId: "2027-03-02", index: 0 }],
  ["above its heading", 4, 3, { itemId: "C", dayId: "2027-03-01", index: 2 }],
  ["above the first heading", 4, 0, { itemId: "C", dayId: "2027-03-01", index: 0 }],
  ["past the last day", 1, 6, { itemId: "A", dayId: "2027-03-02", index: 1 }],
  ["from outside the trip into it", 6, 5, { itemId: "X", dayId: "2027-03-02", index: 1 }],
  ["that stays outside the trip", 6, 6, null],
])("resolves a drop %s", (_description, from, to, expectedMove) => {
  expect(resolveDrop(createRows(), from, to)).toEqual(expectedMove);
});

test("the preview of a drop puts the row where it was dropped", () => {
  const items = previewMove(ITEMS, resolveDrop(createRows(), 1, 4));

  expect(createRows(items).map((row) => row.id)).toEqual([
    "2027-03-01",
    "B",
    "2027-03-02",
    "C",
    "A",
    "outside",
    "X",
  ]);
});

test("only consecutive places of one day have a distance", () => {
  const buildPlace = (title, dayId, lat) => buildItem(title, dayId, { place: { lat, lon: 105 } });
  const rows = createRows([
    buildPlace("A", "2027-03-01", 21),
    buildPlace("B", "2027-03-01", 21.01),
    buildPlace("C", "2027-03-02", 22),
  ]);

  expect(rows.filter((row) => row.type === "item").map((row) => row.distanceMeters)).toEqual([
    null,
    expect.closeTo(1_112, 0),
    null,
  ]);
});

test("a card grows with the text size", () => {
  expect([1, 2].map((fontScale) => createRows(ITEMS, fontScale)[1].length)).toEqual([74, 108]);
});

test("the visible day shifts by the height of a row added above it", () => {
  const rows = createRows();

  expect(computeAnchorShift(rows, createRows([buildItem("New"), ...ITEMS]), rows[3].offset)).toBe(74);
});
