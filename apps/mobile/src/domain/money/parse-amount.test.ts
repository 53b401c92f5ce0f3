import { parseAmount } from "./parse-amount";

test.each([
  ["12.50", "USD", 1250],
  ["12,50", "USD", 1250],
  ["12,5", "EUR", 1250],
  [".5", "USD", 50],
  ["12.", "USD", 1200],
  ["1,250", "USD", 125_000],
  ["1,250.75", "USD", 125_075],
  ["1.250,75", "USD", 125_075],
  ["1.250.000", "EUR", 125_000_000],
  ["1\u202F250,75", "EUR", 125_075],
  ["1'250.75", "CHF", 125_075],
  [" $12 ", "USD", 1200],
  ["$12", "SGD", 1200],
  ["12 usd", "USD", 1200],
  ["150.000", "VND", 150_000],
  ["150,000", "VND", 150_000],
  ["150k", "VND", 150_000],
  ["150 K", "VND", 150_000],
  ["1,25m", "VND", 1_250_000],
  ["150.000đ", "VND", 150_000],
  ["150.000 VNĐ", "VND", 150_000],
  ["Rp. 150.000,00", "IDR", 150_000],
  ["１５００", "JPY", 1500],
  ["0", "USD", 0],
])("parses %j in %s as %d minor units", (text, currency, expected) => {
  expect(parseAmount(text, currency)).toBe(expected);
});

test.each([
  ["an empty string", "", "USD"],
  ["a lone separator", ".", "USD"],
  ["a lone suffix", "k", "VND"],
  ["a word", "twelve", "USD"],
  ["a negative amount", "-5", "USD"],
  ["an exponent", "1e3", "USD"],
  ["a sum", "5+5", "USD"],
  ["irregular groups", "1,25,0", "USD"],
  ["a separator used for groups and the fraction", "1.250.75", "USD"],
  ["three digits after a single point", "12.345", "USD"],
  ["a fraction finer than the minor unit", "1,250.755", "USD"],
  ["a fraction in a currency without a minor unit", "150.5", "VND"],
  ["a group with a missing digit", "150.00", "VND"],
  ["the symbol of another currency", "€12", "USD"],
  ["an unsafe integer", "99999999999999999999", "VND"],
])("returns null for %s", (_description, text, currency) => {
  expect(parseAmount(text, currency)).toBeNull();
});
