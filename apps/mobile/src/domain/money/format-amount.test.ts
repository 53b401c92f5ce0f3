import { formatAmount, formatAmountInput, formatSignedAmount } from "./format-amount";

test.each([
  [4765, "USD", "$47.65"],
  [5, "USD", "$0.05"],
  [100_000, "USD", "$1,000"],
  [-1225, "USD", "−$12.25"],
  [1_260_000, "VND", "₫1,260,000"],
  [1250, "MYR", "RM\u00A012.50"],
  [1250, "XCD", "XCD\u00A012.50"],
])("formats %d minor units of %s as %s", (amountMinor, currency, expected) => {
  expect(formatAmount(amountMinor, currency)).toBe(expected);
});

test("omits the symbol from a field value", () => {
  expect(formatAmountInput(125_075, "USD")).toBe("1,250.75");
});

test.each([
  [3850, "+$38.50"],
  [0, "$0"],
  [-3850, "−$38.50"],
])("formats the signed amount %d as %s", (amountMinor, expected) => {
  expect(formatSignedAmount(amountMinor, "USD")).toBe(expected);
});
