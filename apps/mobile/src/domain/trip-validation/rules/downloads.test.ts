import { buildContext } from "../testing/builders";
import { findMissingDownloads } from "./downloads";

const SAVED_DOCUMENT = { id: "booking", localPath: "documents/booking.pdf" };

test("lists missing guides, maps and documents in one finding", () => {
  const context = buildContext({
    trip: { countries: ["VN", "LA"] },
    packCountries: ["VN"],
    missingMapAreaIds: ["hue"],
    documents: [SAVED_DOCUMENT, { id: "ticket", localPath: null }],
  });

  expect(findMissingDownloads(context)).toMatchObject([
    { countries: ["LA"], mapAreaIds: ["hue"], documentIds: ["ticket"] },
  ]);
});

test("includes a country that only the itinerary names", () => {
  expect(
    findMissingDownloads(buildContext({ days: { "2027-03-01": "bangkok" }, packCountries: [] })),
  ).toMatchObject([{ countries: ["TH"] }]);
});

test("reports nothing when everything is on the device", () => {
  expect(
    findMissingDownloads(buildContext({ trip: { countries: ["VN"] }, documents: [SAVED_DOCUMENT] })),
  ).toEqual([]);
});
