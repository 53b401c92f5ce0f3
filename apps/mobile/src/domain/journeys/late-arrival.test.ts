import { findLateArrival, listJourneys } from ".";
import { buildTestGraph } from "./testing/network";

/** The bus leaves at 20:00, and the plan reaches its destination on 2027-03-10. */
function findLateBus({
  date = "2027-03-10",
  durationMin = 600,
  originEndDate = "2027-03-07",
  stop = {},
  now = 0,
} = {}) {
  const { edges } = buildTestGraph([{ from: "a", to: "z", durationMin, departures: ["08:00", "20:00"] }]);
  const stops = [
    { destination: { id: "a" }, startDate: "2027-03-07", endDate: originEndDate, arrivalMode: null },
    { destination: { id: "z" }, startDate: "2027-03-10", endDate: "2027-03-10", arrivalMode: null, ...stop },
  ];
  return findLateArrival(listJourneys(edges, { date, now })[1], 1, stops, now);
}

test.each([
  [600, "2027-03-09"],
  [1_800, "2027-03-08"],
])("a late ride of %i minutes has an earlier departure on %s", (durationMin, expectedDate) => {
  expect(findLateBus({ durationMin }).earlierJourney.legs).toMatchObject([
    { departure: { date: expectedDate, time: "20:00" }, arrival: { date: "2027-03-10" } },
  ]);
});

test.each([
  ["arrives on its departure day", { durationMin: 120 }],
  ["leaves the evening before", { date: "2027-03-09" }],
  ["leaves after the planned day", { date: "2027-03-11" }],
  ["goes to another destination", { stop: { destination: { id: "y" } } }],
  ["goes to a stop that has transport", { stop: { arrivalMode: "train" } }],
])("a ride that %s is not late", (_description, options) => {
  expect(findLateBus(options)).toBeNull();
});

test.each([
  ["it has passed", { now: Date.parse("2027-03-09T21:00+07:00") }],
  ["the plan is still at the origin on a later day", { originEndDate: "2027-03-10" }],
])("the earlier departure is unavailable if %s", (_description, options) => {
  expect(findLateBus(options)).toMatchObject({ earlierJourney: null });
});
