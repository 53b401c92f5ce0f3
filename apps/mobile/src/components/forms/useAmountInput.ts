import { useRef } from "react";

import { applyAmountEdit, groupTypedAmount, type AmountText } from "@/domain/money";

/** Returns the props of a text input that displays `typedText` with digit groups. */
export function useAmountInput(
  typedText: string,
  onChange: (typedText: string) => void,
): { value: string; onChangeText(editedText: string): void } {
  const previousEdit = useRef<AmountText>(undefined);
  return {
    value: groupTypedAmount(typedText),
    onChangeText(editedText) {
      const nextText = applyAmountEdit(typedText, editedText, previousEdit.current);
      previousEdit.current = { typedText: nextText, displayedText: editedText };
      onChange(nextText);
    },
  };
}
