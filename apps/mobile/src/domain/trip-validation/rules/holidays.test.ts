import { buildContext, buildGuide, buildLeg } from "../testing/builders";
import { findHolidayTravel } from "./holidays";

const HOLIDAYS = [
  { date: "2027-03-01", name: "Bank holiday", isMajor: false, festival: null, note: null },
  { date: "2027-03-03", name: "Lunar New Year", isMajor: true, festival: "Tet", note: "Book early." },
];

function listHolidayNames(item) {
  const context = buildContext({
    trip: { countries: ["VN"] },
    guides: [buildGuide("VN", { holidays: HOLIDAYS })],
    items: [item],
  });
  return findHolidayTravel(context).map(({ holiday }) => holiday.name);
}

test("reports a leg on a major holiday by its festival name", () => {
  expect(listHolidayNames(buildLeg("2027-03-03", "hanoi", "hue"))).toEqual(["Tet"]);
});

test("reports a night ride from abroad that arrives on the holiday", () => {
  expect(listHolidayNames(buildLeg("2027-03-02", "vientiane", "hanoi", { arrivalDayOffset: 1 }))).toEqual([
    "Tet",
  ]);
});

test("takes the country of a leg without endpoints from the trip", () => {
  expect(listHolidayNames(buildLeg("2027-03-03", null, null))).toEqual(["Tet"]);
});

test("ignores a minor holiday", () => {
  expect(listHolidayNames(buildLeg("2027-03-01", "hanoi", "hue"))).toEqual([]);
});

test("ignores the holiday of another country", () => {
  expect(listHolidayNames(buildLeg("2027-03-03", "bangkok", "vientiane"))).toEqual([]);
});
