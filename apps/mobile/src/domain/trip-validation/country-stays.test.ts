import { buildContext, buildLeg } from "./testing/builders";

const NIGHT_FLIGHT = { mode: "flight", arrivalDayOffset: 1 };

function listStays(options) {
  return buildContext(options).plan.countryStays.map(({ id, range }) =>
    range ? `${id} ${range.startDate} ${range.endDate}` : id,
  );
}

test("counts a trip with one country and no located days whole", () => {
  expect(listStays({ trip: { countries: ["TH"] } })).toEqual(["TH:1 2027-03-01 2027-03-05"]);
});

test("assigns no days to several countries without located days", () => {
  expect(listStays({ trip: { countries: ["TH", "LA"] } })).toEqual(["TH:1", "LA:1"]);
});

test("counts the day of a crossing in both countries", () => {
  expect(listStays({ items: [buildLeg("2027-03-03", "bangkok", "vientiane")] })).toEqual([
    "TH:1 2027-03-01 2027-03-03",
    "LA:1 2027-03-03 2027-03-05",
  ]);
});

test("starts a new stay on re-entry", () => {
  expect(
    listStays({ days: { "2027-03-01": "bangkok", "2027-03-02": "vientiane", "2027-03-04": "bangkok" } }),
  ).toEqual(["TH:1 2027-03-01 2027-03-02", "LA:1 2027-03-02 2027-03-04", "TH:2 2027-03-04 2027-03-05"]);
});

test("exits on the arrival day of a night bus", () => {
  expect(
    listStays({ items: [buildLeg("2027-03-02", "hanoi", "vientiane", { arrivalDayOffset: 1 })] }),
  ).toEqual(["VN:1 2027-03-01 2027-03-03", "LA:1 2027-03-03 2027-03-05"]);
});

test("exits on the departure day of a night flight", () => {
  expect(listStays({ items: [buildLeg("2027-03-02", "hanoi", "bangkok", NIGHT_FLIGHT)] })).toEqual([
    "VN:1 2027-03-01 2027-03-02",
    "TH:1 2027-03-03 2027-03-05",
  ]);
});

test("excludes the days on the flights from and to home", () => {
  const items = [
    buildLeg("2027-03-01", null, "bangkok", NIGHT_FLIGHT),
    buildLeg("2027-03-04", "bangkok", null, NIGHT_FLIGHT),
  ];

  expect(listStays({ items })).toEqual(["TH:1 2027-03-02 2027-03-04"]);
});

test("counts only located days while another country of the trip is unplanned", () => {
  expect(
    listStays({ trip: { countries: ["VN", "LA"] }, days: { "2027-03-01": "hanoi", "2027-03-02": "hue" } }),
  ).toEqual(["VN:1 2027-03-01 2027-03-02", "LA:1"]);
});

test("ignores days outside the trip", () => {
  expect(listStays({ days: { "2027-03-02": "hanoi", "2027-03-09": "bangkok" } })).toEqual([
    "VN:1 2027-03-01 2027-03-05",
  ]);
});
