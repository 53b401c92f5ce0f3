import { addDays, clampDate, countDays, listDates } from "./dates";

test("counts both ends of a range", () => {
  expect(countDays({ startDate: "2027-01-01", endDate: "2027-04-30" })).toBe(120);
});

test("lists the leap day", () => {
  expect(listDates({ startDate: "2028-02-28", endDate: "2028-03-01" })).toEqual([
    "2028-02-28",
    "2028-02-29",
    "2028-03-01",
  ]);
});

test("subtracts days across a year boundary", () => {
  expect(addDays("2027-01-01", -1)).toBe("2026-12-31");
});

test.each([
  ["2027-02-01", "2027-03-01"],
  ["2027-03-03", "2027-03-03"],
  ["2027-04-01", "2027-03-05"],
])("clamps %s to %s", (date, expected) => {
  expect(clampDate(date, { startDate: "2027-03-01", endDate: "2027-03-05" })).toBe(expected);
});
