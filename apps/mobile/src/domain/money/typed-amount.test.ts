import { applyAmountEdit, groupTypedAmount } from "./typed-amount";

function typeKeys(keys: string) {
  return [...keys].reduce(
    (typedText, key) => applyAmountEdit(typedText, groupTypedAmount(typedText) + key),
    "",
  );
}

test.each([
  ["1260000", "1,260,000"],
  ["1250.75", "1,250.75"],
  ["1250,75", "1250,75"],
  ["150k", "150k"],
])("displays %s as %s", (typedText, expected) => {
  expect(groupTypedAmount(typedText)).toBe(expected);
});

test.each(["1260000", "1250,75", "1,250.75", "1.250,75", "150.000", "1500k"])(
  "stores the keystrokes %s unchanged",
  (keys) => {
    expect(typeKeys(keys)).toBe(keys);
  },
);

test("does not turn a displayed comma into a decimal separator after a backspace", () => {
  expect(applyAmountEdit("1250", "1,25")).toBe("125");
});

test("applies an insertion in the middle of the text", () => {
  expect(applyAmountEdit("1260000", "1,2960,000")).toBe("12960000");
});

test("keeps the separators of text pasted over the whole field", () => {
  expect(applyAmountEdit("90000", "12,50")).toBe("12,50");
});
