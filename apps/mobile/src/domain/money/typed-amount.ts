import { formatAmountInput, groupDigits } from "./format-amount";

// A field stores only the characters that the user typed and adds digit groups for display. A typed comma,
// which is the decimal key on many keypads, is therefore never confused with a displayed one.

const PLAIN_NUMBER_PATTERN = /^[1-9]\d*(\.\d{0,2})?$/;

/** Returns the text to display for `typedText`. Text with the user's own separators is unchanged. */
export function groupTypedAmount(typedText: string): string {
  return PLAIN_NUMBER_PATTERN.test(typedText) ? groupDigits(typedText) : typedText;
}

/** Returns the characters that a user would type to enter `amountMinor`. */
export function formatTypedAmount(amountMinor: number, currency: string): string {
  return formatAmountInput(amountMinor, currency).replaceAll(",", "");
}

function getCommonPrefixLength(left: readonly string[], right: readonly string[]): number {
  const mismatchIndex = left.findIndex((character, index) => character !== right[index]);
  return mismatchIndex === -1 ? left.length : mismatchIndex;
}

/** Returns the typed text after the user changes the display of `typedText` to `editedText`. */
export function applyAmountEdit(typedText: string, editedText: string): string {
  const displayedText = groupTypedAmount(typedText);
  if (displayedText === typedText) return editedText;

  const insertionStart = getCommonPrefixLength([...displayedText], [...editedText]);
  const suffixLength = getCommonPrefixLength(
    [...displayedText.slice(insertionStart)].reverse(),
    [...editedText.slice(insertionStart)].reverse(),
  );
  const insertionEnd = editedText.length - suffixLength;
  return (
    editedText.slice(0, insertionStart).replaceAll(",", "") +
    editedText.slice(insertionStart, insertionEnd) +
    editedText.slice(insertionEnd).replaceAll(",", "")
  );
}
