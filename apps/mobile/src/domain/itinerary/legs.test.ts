import { reconcileLeg, renameEndpoint } from "./legs";
import { BALI, buildLeg } from "./testing/builders";
import { computeLegDurationMinutes, inferArrivalDayOffset } from "./timing";

const LOCAL_LEG = buildLeg({ to: null, arrivalTime: null });
const editLeg = (leg, changes, time = "22:00") =>
  reconcileLeg({ time, leg }, { time, leg: { ...leg, ...changes } });

test("a ferry from Bali at 10:00 that reaches Java at 09:45 takes 45 minutes", () => {
  expect(computeLegDurationMinutes("10:00", buildLeg())).toBe(45);
});

test("an earlier local time in an earlier zone is on the same day", () => {
  expect(inferArrivalDayOffset("10:00", buildLeg())).toBe(0);
});

test("an arrival time before the departure moves the arrival to the next day", () => {
  expect(editLeg(LOCAL_LEG, { arrivalTime: "04:00" }).arrivalDayOffset).toBe(1);
});

test("correcting that time moves the arrival back", () => {
  const overnightLeg = { ...LOCAL_LEG, arrivalTime: "04:00", arrivalDayOffset: 1 };

  expect(editLeg(overnightLeg, { arrivalTime: "23:30" }).arrivalDayOffset).toBe(0);
});

test("an arrival day that the traveller chose survives a change of time", () => {
  const longLeg = { ...LOCAL_LEG, arrivalTime: "06:00", arrivalDayOffset: 2 };

  expect(editLeg(longLeg, { arrivalTime: "07:00" }).arrivalDayOffset).toBe(2);
});

test("a new endpoint unlinks the catalog route and its border crossing", () => {
  const leg = buildLeg({ routeId: "route", borderCrossingId: "crossing" });

  expect(editLeg(leg, { to: null })).toMatchObject({ routeId: null, borderCrossingId: null });
});

test("a new time keeps the catalog route", () => {
  expect(editLeg(buildLeg({ routeId: "route" }), { arrivalTime: "23:00" }).routeId).toBe("route");
});

test.each([
  ["gilimanuk pier", BALI],
  ["Lovina", null],
])("renaming an endpoint to %s keeps only a destination that it still names", (name, destination) => {
  expect(renameEndpoint(buildLeg().from, name)).toEqual({ name, destination });
});
