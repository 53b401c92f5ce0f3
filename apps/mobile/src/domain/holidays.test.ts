import { listUpcomingHolidays } from "./holidays";

const buildDay = (date, name, festival = null) => ({ date, name, festival, note: festival && "Book early." });
const TET_DAYS = [
  buildDay("2027-02-05", "New Year's Eve", "Tet"),
  buildDay("2027-02-06", "Lunar New Year", "Tet"),
];

test("joins consecutive days under the festival's name", () => {
  expect(listUpcomingHolidays(TET_DAYS, "2027-01-01")).toEqual([
    { name: "Tet", note: "Book early.", startDate: "2027-02-05", endDate: "2027-02-06" },
  ]);
});

test("keeps separate days of one festival under their own names", () => {
  const days = [
    buildDay("2027-02-21", "Makha Bucha", "Holy day"),
    buildDay("2027-05-20", "Visakha Bucha", "Holy day"),
  ];

  expect(listUpcomingHolidays(days, "2027-01-01").map(({ name }) => name)).toEqual([
    "Makha Bucha",
    "Visakha Bucha",
  ]);
});

test.each([
  ["includes a holiday on its last day", "2027-02-06", 1],
  ["excludes a holiday that has ended", "2027-02-07", 0],
  ["excludes a holiday more than a year away", "2026-02-01", 0],
])("%s", (_, today, expectedCount) => {
  expect(listUpcomingHolidays(TET_DAYS, today)).toHaveLength(expectedCount);
});
