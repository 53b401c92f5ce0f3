import { findFeaturedTrip, sortTripsByPhase } from "./trips";

const buildEntry = (month) => ({
  month,
  trip: { startDate: `2027-0${month}-01`, endDate: `2027-0${month}-10`, readOnlyReason: null },
});

test("orders the current trip, then upcoming trips, then past trips from the latest", () => {
  const entries = [1, 5, 2, 4, 3].map(buildEntry);

  expect(sortTripsByPhase(entries, "2027-03-10").map((entry) => entry.month)).toEqual([3, 4, 5, 2, 1]);
});

test("features the next trip between two trips", () => {
  expect(findFeaturedTrip([3, 5, 4].map(buildEntry), "2027-03-11").month).toBe(4);
});

test("features no past trip", () => {
  expect(findFeaturedTrip([buildEntry(1)], "2027-03-11")).toBeNull();
});

test("features the next editable trip over a current trip that the traveller left", () => {
  const leftEntry = { month: 3, trip: { ...buildEntry(3).trip, readOnlyReason: "left" } };

  expect(findFeaturedTrip([leftEntry, buildEntry(4)], "2027-03-05").month).toBe(4);
});

test("features a current trip over its copy, which follows it by name", () => {
  const [original, copy] = [buildEntry(3), buildEntry(3)];

  expect(findFeaturedTrip([original, copy], "2027-03-05")).toBe(original);
});

test("features a synced trip over a local one with the same dates", () => {
  const [local, synced] = [null, "account"].map((accountId) => ({
    trip: { ...buildEntry(3).trip, accountId },
  }));

  expect(findFeaturedTrip([local, synced], "2027-03-05")).toBe(synced);
});
