import { buildContext, buildGuide, buildLeg } from "../testing/builders";
import {
  findAdvanceVisas,
  findArrivalCards,
  findExpiringPassports,
  findMissingPassport,
  findOverstays,
  findUnknownRules,
} from "./entry";

function buildThaiContext({ guide, endDate = "2027-03-05", ...options } = {}) {
  return buildContext({
    trip: { countries: ["TH"], endDate },
    guides: [buildGuide("TH", guide)],
    ...options,
  });
}

describe("findOverstays", () => {
  test("reports 5 excess days for 35 days on a 30-day rule", () => {
    expect(findOverstays(buildThaiContext({ endDate: "2027-04-04" }))).toMatchObject([
      { excessDayCount: 5, lastPermittedDate: "2027-03-30" },
    ]);
  });

  test("accepts a stay of exactly the limit", () => {
    expect(findOverstays(buildThaiContext({ endDate: "2027-03-30" }))).toEqual([]);
  });

  test("accepts a stay that an extension stamp covers", () => {
    expect(
      findOverstays(buildThaiContext({ endDate: "2027-04-04", stampDates: { "TH:1": "2027-04-29" } })),
    ).toEqual([]);
  });

  test("changes the id when the overstay grows, which revokes a dismissal", () => {
    const ids = ["2027-03-31", "2027-04-01"].map(
      (endDate) => findOverstays(buildThaiContext({ endDate }))[0].id,
    );

    expect(ids).toEqual(["overstay:TH:1:1", "overstay:TH:1:2"]);
  });
});

describe("findAdvanceVisas", () => {
  test.each([
    ["eVisa", 1],
    ["visaRequired", 1],
    ["visaFree", 0],
    ["visaOnArrival", 0],
    ["eVisaOrVisaOnArrival", 0],
  ])("a rule of kind %s gives %i findings", (kind, expectedCount) => {
    expect(findAdvanceVisas(buildThaiContext({ guide: { rule: { kind } } }))).toHaveLength(expectedCount);
  });

  test("reports nothing after the entry day", () => {
    expect(
      findAdvanceVisas(buildThaiContext({ guide: { rule: { kind: "eVisa" } }, today: "2027-03-02" })),
    ).toEqual([]);
  });

  test("reports a country that the plan does not reach yet", () => {
    const context = buildThaiContext({
      guide: { rule: { kind: "eVisa" } },
      trip: { countries: ["VN", "TH"] },
    });

    expect(findAdvanceVisas(context)).toMatchObject([{ country: "TH", entryDate: null }]);
  });
});

describe("findArrivalCards", () => {
  const guide = {
    entry: { arrivalCard: { name: "TDAC", url: "https://card.example", opensDaysBefore: 3, note: null } },
  };

  test("gives the opening date of a form that is not open yet", () => {
    expect(findArrivalCards(buildThaiContext({ guide }))).toMatchObject([
      { id: "arrivalCard:TH:1:pending", severity: "info", pendingOpenDate: "2027-02-26" },
    ]);
  });

  test("becomes a new warning when the form opens", () => {
    expect(findArrivalCards(buildThaiContext({ guide, today: "2027-02-26" }))).toMatchObject([
      { id: "arrivalCard:TH:1:open", severity: "warning", pendingOpenDate: null },
    ]);
  });

  test("reports nothing for a citizen", () => {
    expect(findArrivalCards(buildThaiContext({ guide, passportCountry: "TH" }))).toEqual([]);
  });

  test("reports nothing on the entry day once the stamp is entered", () => {
    expect(
      findArrivalCards(
        buildThaiContext({ guide, today: "2027-03-01", stampDates: { "TH:1": "2027-03-30" } }),
      ),
    ).toEqual([]);
  });
});

describe("unknown rules", () => {
  test("asks for the passport when none is set", () => {
    expect(findMissingPassport(buildThaiContext({ passportCountry: null }))).toHaveLength(1);
  });

  test("reports a country without a rule once, however often it is entered", () => {
    const days = { "2027-03-01": "bangkok", "2027-03-02": "vientiane", "2027-03-03": "bangkok" };

    expect(findUnknownRules(buildThaiContext({ passportCountry: "KE", days }))).toMatchObject([
      { country: "TH", url: "https://visa.example" },
    ]);
  });

  test("reports nothing for a known rule", () => {
    expect(findUnknownRules(buildThaiContext())).toEqual([]);
  });
});

describe("findExpiringPassports", () => {
  const buildPassports = (expiryDate) => [{ id: "passport", title: "Passport", expiryDate }];

  test("reports a passport one day short of six months at entry", () => {
    expect(
      findExpiringPassports(buildThaiContext({ passports: buildPassports("2027-08-31") })),
    ).toMatchObject([{ country: "TH", requiredDate: "2027-09-01" }]);
  });

  test("accepts exactly six months", () => {
    expect(findExpiringPassports(buildThaiContext({ passports: buildPassports("2027-09-01") }))).toEqual([]);
  });

  test("measures the validity at each later entry", () => {
    const context = buildThaiContext({
      passports: buildPassports("2027-09-01"),
      items: [buildLeg("2027-03-03", "bangkok", "vientiane")],
    });

    expect(findExpiringPassports(context)).toMatchObject([{ country: "LA", requiredDate: "2027-09-03" }]);
  });
});
