import { buildSchedule } from "./schedule";
import { buildItem, buildLeg, TRIP } from "./testing/builders";

const listContinuationTypes = (item) =>
  buildSchedule(TRIP, { days: [], items: [item] }).days.map((day) => day.continuations[0]?.type ?? null);

test("a stay continues through its nights to its check-out", () => {
  const stay = buildItem("Hostel", "2027-03-01", { kind: "stay", nightCount: 3 });

  expect(listContinuationTypes(stay)).toEqual([null, "night", "night", "checkOut", null]);
});

test("a stay may outlast the trip", () => {
  const stay = buildItem("Hostel", "2027-03-04", { kind: "stay", nightCount: 9 });

  expect(listContinuationTypes(stay)).toEqual([null, null, null, null, "night"]);
});

test("an overnight leg appears on its arrival day", () => {
  const train = buildItem("Train", "2027-03-02", {
    kind: "transport",
    leg: buildLeg({ arrivalDayOffset: 2 }),
  });

  expect(listContinuationTypes(train)).toEqual([null, null, null, "arrival", null]);
});

test("items before and after the trip are outside it", () => {
  const items = [buildItem("Before", "2027-02-28"), buildItem("During"), buildItem("After", "2027-03-06")];

  expect(buildSchedule(TRIP, { days: [], items }).outsideItems).toMatchObject([
    { id: "Before" },
    { id: "After" },
  ]);
});
