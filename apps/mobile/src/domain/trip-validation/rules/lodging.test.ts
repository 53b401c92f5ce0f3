import { buildItem } from "../../itinerary/testing/builders";
import { buildContext, buildLeg, buildStay } from "../testing/builders";
import { findMissingLodging } from "./lodging";

const listGaps = (options) =>
  findMissingLodging(buildContext(options)).map(({ date, nightDestinations }) => [
    date,
    nightDestinations.length,
  ]);

test("groups consecutive nights, and counts no night after the last day", () => {
  expect(listGaps({ items: [buildItem("museum")] })).toEqual([["2027-03-01", 4]]);
});

test("splits a group at a stay", () => {
  expect(listGaps({ items: [buildStay("2027-03-02", 2)] })).toEqual([
    ["2027-03-01", 1],
    ["2027-03-04", 1],
  ]);
});

test.each([
  ["arrives on the next day", { arrivalDayOffset: 1 }],
  ["is a sleeper bus without times", { mode: "sleeperBus" }],
  ["is a late train without an arrival time", { mode: "train", time: "22:00" }],
])("accepts a ride that %s", (_, fields) => {
  expect(
    listGaps({ items: [buildStay("2027-03-01", 3), buildLeg("2027-03-04", "hanoi", "hue", fields)] }),
  ).toEqual([]);
});

test.each([
  ["arrives on the same evening", { time: "20:00", arrivalTime: "23:00" }],
  ["is a sleeper bus in the morning", { mode: "sleeperBus", time: "07:00" }],
])("reports the night after a ride that %s", (_, fields) => {
  expect(
    listGaps({ items: [buildStay("2027-03-01", 3), buildLeg("2027-03-04", "hanoi", "hue", fields)] }),
  ).toEqual([["2027-03-04", 1]]);
});

test("accepts both nights of a two-night ride", () => {
  expect(
    listGaps({
      items: [buildStay("2027-03-01", 2), buildLeg("2027-03-03", "hanoi", "hue", { arrivalDayOffset: 2 })],
    }),
  ).toEqual([]);
});

test("omits past nights without changing the id", () => {
  const context = buildContext({ items: [buildItem("museum")], today: "2027-03-04" });

  expect(findMissingLodging(context)).toMatchObject([
    { id: "missingLodging:2027-03-01:4", date: "2027-03-04", nightDestinations: [null] },
  ]);
});

test("reports nothing for an empty plan", () => {
  expect(listGaps()).toEqual([]);
});

test("locates the nights before the first leg at its origin", () => {
  const context = buildContext({ items: [buildLeg("2027-03-03", "hanoi", "hue")] });

  expect(findMissingLodging(context)[0].nightDestinations.map(({ id }) => id)).toEqual([
    "hanoi",
    "hanoi",
    "hue",
    "hue",
  ]);
});
