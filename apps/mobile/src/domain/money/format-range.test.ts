import { formatAmountRange } from "./format-range";

test.each([
  [300_000, 450_000, "VND", "₫300–450k"],
  [1_154, 1_731, "USD", "$12–17"],
  [77, 154, "USD", "$0.80–1.50"],
  [78_000, 78_000, "THB", "฿780"],
])("formats %d to %d %s as %s", (minMinor, maxMinor, currency, expected) => {
  expect(formatAmountRange(minMinor, maxMinor, currency)).toBe(expected);
});
