import { buildGuide, buildInput } from "./testing/builders";
import { validateTrip } from "./validate-trip";

const LONG_THAI_TRIP = { trip: { countries: ["TH"], endDate: "2027-04-04" }, guides: [buildGuide("TH")] };

const listTypes = (options) => validateTrip(buildInput(options)).findings.map(({ type }) => type);

test("reports nothing for a new, empty trip on a new phone", () => {
  expect(
    listTypes({ trip: { countries: ["VN", "TH", "LA"] }, passportCountry: null, packCountries: [] }),
  ).toEqual([]);
});

test("reports an overstay of an empty trip", () => {
  expect(listTypes(LONG_THAI_TRIP)).toEqual(["overstay"]);
});

test("returns the missing downloads of an empty trip", () => {
  expect(
    validateTrip(buildInput({ trip: { countries: ["VN"] }, packCountries: [] })).missingDownloads.countries,
  ).toEqual(["VN"]);
});

test("sorts findings by severity", () => {
  expect(listTypes({ ...LONG_THAI_TRIP, days: { "2027-03-01": "bangkok" }, packCountries: [] })).toEqual([
    "overstay",
    "missingLodging",
    "missingDownloads",
  ]);
});

test("reports nothing for a finished trip", () => {
  expect(
    listTypes({
      ...LONG_THAI_TRIP,
      days: { "2027-03-01": "bangkok" },
      packCountries: [],
      today: "2027-04-05",
    }),
  ).toEqual([]);
});
