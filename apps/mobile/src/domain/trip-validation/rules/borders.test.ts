import { buildContext, buildCrossing, buildGuide, buildLeg } from "../testing/builders";
import { findBorderProblems } from "./borders";

function checkLeg(legFields, ...crossingFields) {
  return findBorderProblems(
    buildContext({
      items: [buildLeg("2027-03-03", "bangkok", "siem-reap", legFields)],
      guides: [buildGuide("KH", { rule: { kind: "eVisa" } })],
      borderCrossings: crossingFields.map((fields) => buildCrossing(["TH", "KH"], fields)),
    }),
  );
}

test("reports a leg through a closed crossing", () => {
  expect(checkLeg({ borderCrossingId: "bridge" }, { status: "closed" }, { id: "road" })).toMatchObject([
    { reason: "closed", severity: "error" },
  ]);
});

test("reports a crossing that refuses the traveller's visa", () => {
  expect(checkLeg({ borderCrossingId: "bridge" }, { eVisa: "refused" })).toMatchObject([
    { reason: "eVisaRefused", severity: "error" },
  ]);
});

test("accepts an open crossing that takes the traveller's visa", () => {
  expect(checkLeg({ borderCrossingId: "bridge" }, {}, { id: "road", eVisa: "refused" })).toEqual([]);
});

test("reports a leg without a crossing if every crossing is closed", () => {
  expect(checkLeg({}, { status: "closed" })).toMatchObject([{ reason: "closed", crossing: null }]);
});

test("accepts a leg without a crossing if one is open", () => {
  expect(checkLeg({}, { status: "closed" }, { id: "road" })).toEqual([]);
});

test("warns about a leg without a crossing if some crossings refuse the visa", () => {
  expect(checkLeg({}, { eVisa: "refused" }, { id: "road" })).toMatchObject([
    { reason: "acceptanceUnknown", severity: "warning" },
  ]);
});

test("ignores a flight over a closed border", () => {
  expect(checkLeg({ mode: "flight" }, { status: "closed" })).toEqual([]);
});
