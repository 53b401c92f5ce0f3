import { buildSchedule, clipItinerary } from "./schedule";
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

test("clipping omits the days and items dated outside the trip", () => {
  const dates = ["2027-02-28", "2027-03-01", "2027-03-05", "2027-03-06"];
  const itinerary = {
    days: dates.map((id) => ({ id, title: "Hanoi", destination: null })),
    items: dates.map((date) => buildItem("Market", date)),
  };

  expect(clipItinerary(itinerary, TRIP)).toMatchObject({
    days: [{ id: "2027-03-01" }, { id: "2027-03-05" }],
    items: [{ dayId: "2027-03-01" }, { dayId: "2027-03-05" }],
  });
});
