import { convertAmount, invertRate } from "./conversion";

test("converts to a currency with more minor digits", () => {
  expect(convertAmount(100_000, { fromCurrency: "VND", toCurrency: "USD", rate: "0.00004" })).toBe(400);
});

test("converts to a currency with fewer minor digits", () => {
  expect(convertAmount(2625, { fromCurrency: "USD", toCurrency: "VND", rate: "26000" })).toBe(682_500);
});

test("rounds half up where binary floating point rounds down", () => {
  expect(convertAmount(100, { fromCurrency: "EUR", toCurrency: "USD", rate: "1.005" })).toBe(101);
});

test("rounds an exact half up through an inverted rate", () => {
  expect(convertAmount(150, { fromCurrency: "VND", toCurrency: "USD", rate: invertRate("30000") })).toBe(1);
});

test("writes a small inverted rate without an exponent", () => {
  expect(invertRate("10000000")).toBe("0.0000001");
});

test("rounds a negative half away from zero", () => {
  expect(convertAmount(-100, { fromCurrency: "EUR", toCurrency: "USD", rate: "1.005" })).toBe(-101);
});
