import { buildExpense } from "./testing/builders";
import { getDefaultCurrency, getDefaultRate, getLocalConversion } from "./trip-rates";

const TABLE = { date: "2027-01-01", source: "Test", perUsd: { USD: "1", THB: "32", VND: "26000" } };
const EMPTY_TRIP = { baseCurrency: "USD", expenses: [] };
const TRIP = {
  baseCurrency: "USD",
  expenses: [
    buildExpense({ currency: "VND", rateToBase: "0.00004", createdAt: 3 }),
    buildExpense({ currency: "VND", rateToBase: "0.00005", createdAt: 1 }),
    buildExpense({ currency: "USD", createdAt: 2 }),
  ],
};

test("defaults to the currency of the last entered expense", () => {
  expect(getDefaultCurrency(TRIP)).toBe("VND");
});

test("defaults to the base currency for the first expense", () => {
  expect(getDefaultCurrency(EMPTY_TRIP)).toBe("USD");
});

test("defaults to the local currency for the first expense in a country", () => {
  const trip = { ...TRIP, expenses: [buildExpense({ currency: "VND", date: "2027-03-09" })] };

  expect(getDefaultCurrency(trip, { country: "LA", date: "2027-03-10" })).toBe("LAK");
});

test("keeps a currency that was chosen since the arrival", () => {
  const trip = { ...TRIP, expenses: [buildExpense({ currency: "USD", date: "2027-03-10" })] };

  expect(getDefaultCurrency(trip, { country: "KH", date: "2027-03-10" })).toBe("USD");
});

test("defaults to the trip's last rate for the currency", () => {
  expect(getDefaultRate(TRIP, "VND", TABLE)).toBe("0.00004");
});

test("defaults to the table rate for a currency new to the trip", () => {
  expect(getDefaultRate(TRIP, "THB", TABLE)).toBe("0.03125");
});

test("has no default rate for a currency that the table lacks", () => {
  expect(getDefaultRate(TRIP, "LAK", TABLE)).toBeNull();
});

test("converts to the last local currency at its last rate", () => {
  expect(getLocalConversion(TRIP)).toEqual({ fromCurrency: "USD", toCurrency: "VND", rate: "25000" });
});

test("has no local conversion without an expense in another currency", () => {
  expect(getLocalConversion(EMPTY_TRIP)).toBeNull();
});
