import { act, renderHook } from "@testing-library/react-native";
import fc from "fast-check";
import { useState } from "react";

import { useAmountInput } from "./useAmountInput";

const BACKSPACE = "<";
const applyKey = (text, key) => (key === BACKSPACE ? text.slice(0, -1) : text + key);

/** A keystroke with `isEarly` reaches the native input before the regrouped text of the previous one does. */
function typeKeystrokes(initialText, keystrokes) {
  const { result } = renderHook(() => {
    const [typedText, setTypedText] = useState(initialText);
    return { typedText, ...useAmountInput(typedText, setTypedText) };
  });
  let nativeText = result.current.value;
  for (const { key, isEarly } of keystrokes) {
    nativeText = applyKey(isEarly ? nativeText : result.current.value, key);
    act(() => result.current.onChangeText(nativeText));
  }
  return result.current.typedText;
}

test.each([
  ["15000", "<<", "150"],
  ["1500", "00", "150000"],
  ["1250", ",5", "1250,5"],
])("changes %s with the early keystrokes %s to %s", (initialText, keys, expected) => {
  const keystrokes = [...keys].map((key) => ({ key, isEarly: true }));

  expect(typeKeystrokes(initialText, keystrokes)).toBe(expected);
});

test("stores the same text at any typing speed", () => {
  const keystroke = fc.record({ key: fc.constantFrom(..."1500.,"), isEarly: fc.boolean() });

  fc.assert(
    fc.property(fc.array(keystroke, { maxLength: 12, size: "max" }), (keystrokes) => {
      const expected = keystrokes.map(({ key }) => key).join("");

      expect(typeKeystrokes("", keystrokes)).toBe(expected);
    }),
  );
});
