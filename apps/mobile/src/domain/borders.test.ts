import { findBorderProblem } from "./borders";
import { buildCrossing } from "./trip-validation/testing/builders";

test.each([
  [{ status: "closed" }, null, { reason: "closed", isBlocking: true }],
  [{ status: "restricted" }, "visaFree", { reason: "restricted", isBlocking: false }],
  [{ eVisa: "refused" }, "eVisa", { reason: "eVisaRefused", isBlocking: true }],
  [{ eVisa: "refused" }, "eVisaOrVisaOnArrival", { reason: "eVisaRefused", isBlocking: false }],
  [{ visaOnArrival: "refused" }, "visaOnArrival", { reason: "visaOnArrivalRefused", isBlocking: true }],
  [
    { eVisa: "refused", visaOnArrival: "refused" },
    "eVisaOrVisaOnArrival",
    { reason: "bothRefused", isBlocking: true },
  ],
  [{ eVisa: "unknown" }, "eVisa", { reason: "acceptanceUnknown", isBlocking: false }],
  [{ eVisa: "refused", visaOnArrival: "refused" }, "visaFree", null],
  [{ visaOnArrival: "refused" }, "eVisa", null],
])("a crossing with %j and a rule of kind %s gives %j", (fields, entryKind, expected) => {
  expect(findBorderProblem(buildCrossing(["VN", "LA"], fields), "LA", entryKind)).toEqual(expected);
});

test("reads only the side that is entered", () => {
  expect(findBorderProblem(buildCrossing(["VN", "LA"], { eVisa: "refused" }), "VN", "eVisa")).toBeNull();
});
