import { buildRateQuote, getQuotedRate, isQuoteValueInRange, parseQuoteValue } from "./rate-quote";

const VND_QUOTE = { unitCurrency: "USD", quoteCurrency: "VND", value: "25000" };

test.each([
  { fromCurrency: "VND", toCurrency: "USD", rate: "0.00004" },
  { fromCurrency: "USD", toCurrency: "VND", rate: "25000" },
])("quotes $fromCurrency to $toCurrency per unit of the more valuable currency", (conversion) => {
  expect(buildRateQuote(conversion)).toEqual({ unitCurrency: "USD", quoteCurrency: "VND", value: "25000" });
});

test("recovers the entered quote from a stored non-terminating rate", () => {
  const rate = getQuotedRate({ ...VND_QUOTE, value: "26000" }, "VND");

  expect(buildRateQuote({ fromCurrency: "VND", toCurrency: "USD", rate }).value).toBe("26000");
});

test.each([
  ["26,000", "25000", "26000"],
  ["26.000", "25000", "26000"],
  ["26k", "25000", "26000"],
  ["26.150,5", "25000", "26150.5"],
  ["4.061", "4000", "4061"],
  ["4.061", "4.1", "4.061"],
  ["4,061", "4.1", "4.061"],
  ["12,50", "12", "12.5"],
  ["0", "25000", "0"],
  ["-3", "25000", null],
  ["", "25000", null],
])("parses the quote %j near %s as %s", (text, currentValue, expected) => {
  expect(parseQuoteValue(text, { ...VND_QUOTE, value: currentValue })).toBe(expected);
});

test.each([
  ["0", false],
  ["0.001", true],
  ["1000000", true],
  ["1000001", false],
])("reports whether the quote %s is in range", (value, expected) => {
  expect(isQuoteValueInRange(value)).toBe(expected);
});
