import { CURRENCIES } from "./currencies";
import { BUNDLED_RATE_TABLE, convertAtTableRate, getTableRate, selectRateTable } from "./rate-table";

const TABLE = { date: "2099-01-01", source: "Test", perUsd: { USD: "1", THB: "33", VND: "25000" } };

test("bundles a positive rate for every listed currency", () => {
  expect(CURRENCIES.filter(({ code }) => !(Number(BUNDLED_RATE_TABLE.perUsd[code]) > 0))).toEqual([]);
});

test("rounds a cross rate to five significant digits", () => {
  expect(getTableRate(TABLE, "THB", "VND")).toBe("757.58");
});

test("converts a fare at the table rate", () => {
  expect(convertAtTableRate(350_000, "VND", "USD", TABLE)).toBe(1400);
});

test("does not convert a currency that the table lacks", () => {
  expect(convertAtTableRate(350_000, "LAK", "USD", TABLE)).toBeNull();
});

test("prefers a newer downloaded table", () => {
  expect(selectRateTable(TABLE)).toBe(TABLE);
});

test("ignores an older downloaded table", () => {
  expect(selectRateTable({ ...TABLE, date: "2020-01-01" })).toBe(BUNDLED_RATE_TABLE);
});
