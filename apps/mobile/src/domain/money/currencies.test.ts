import { getMaxAmountMinor, getRegionCurrency } from "./currencies";

test.each([
  ["VN", "VND"],
  ["de", "EUR"],
  ["TL", "USD"],
  ["AQ", null],
  [null, null],
])("maps region %s to currency %s", (regionCode, expected) => {
  expect(getRegionCurrency(regionCode)).toBe(expected);
});

test.each([
  ["USD", 100_000_000],
  ["JPY", 1_000_000],
  ["VND", 1_000_000_000],
])("limits a %s amount to %d minor units", (currency, expected) => {
  expect(getMaxAmountMinor(currency)).toBe(expected);
});
