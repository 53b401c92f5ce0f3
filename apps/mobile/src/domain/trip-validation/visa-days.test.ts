import { buildContext, buildGuide, buildLeg } from "./testing/builders";
import { findCurrentStay, isLimitUnknown } from "./visa-days";

function computeThaiStay(options) {
  return buildContext({ trip: { countries: ["TH"] }, guides: [buildGuide("TH")], ...options }).visaStays[0];
}

test("counts the entry day as day 1", () => {
  expect(computeThaiStay().limit.lastPermittedDate).toBe("2027-03-30");
});

test("prefers the stamped date to the rule", () => {
  expect(computeThaiStay({ stampDates: { "TH:1": "2027-03-03" } }).limit).toEqual({
    lastPermittedDate: "2027-03-03",
    permittedDayCount: 3,
    excessDayCount: 2,
    isStamped: true,
  });
});

test("uses a stamp without a known rule", () => {
  expect(
    computeThaiStay({ passportCountry: null, stampDates: { "TH:1": "2027-03-15" } }).limit.permittedDayCount,
  ).toBe(15);
});

test("ignores a stamp that ends before the entry day", () => {
  expect(computeThaiStay({ stampDates: { "TH:1": "2027-02-28" } }).limit.isStamped).toBe(false);
});

test.each([
  ["no passport", { passportCountry: null }],
  ["a passport without a rule", { passportCountry: "KE" }],
  ["a missing guide", { guides: [] }],
  ["a rule without a length", { guides: [buildGuide("TH", { rule: { maxStayDays: null } })] }],
])("reports the limit as unknown for %s", (_, options) => {
  expect(isLimitUnknown(computeThaiStay(options))).toBe(true);
});

test("needs no limit in the passport's own country", () => {
  expect(isLimitUnknown(computeThaiStay({ passportCountry: "TH" }))).toBe(false);
});

describe("on the day of a crossing", () => {
  const items = [buildLeg("2027-03-03", "bangkok", "vientiane")];

  test("the current stay is the one that begins", () => {
    expect(findCurrentStay(buildContext({ items }).visaStays, "2027-03-03").country).toBe("LA");
  });

  test("the current stay is the one that ends if it is at its limit", () => {
    const { visaStays } = buildContext({ items, stampDates: { "TH:1": "2027-03-03" } });

    expect(findCurrentStay(visaStays, "2027-03-03").country).toBe("TH");
  });
});
