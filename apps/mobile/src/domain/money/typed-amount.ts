import { formatAmountInput, groupDigits } from "./format-amount";

// A field stores only the characters that the user typed and adds digit groups for display. A typed comma,
// which is the decimal key on many keypads, is therefore never confused with a displayed one.

const PLAIN_NUMBER_PATTERN = /^[1-9]\d*(\.\d{0,2})?$/;

/** `displayedText` is `typedText` with group commas inserted. */
export interface AmountText {
  typedText: string;
  displayedText: string;
}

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

function getTypedIndex({ typedText, displayedText }: AmountText, displayedIndex: number): number {
  let typedIndex = 0;
  for (let index = 0; index < displayedIndex; index++)
    if (displayedText[index] === typedText[typedIndex]) typedIndex++;
  return typedIndex;
}

/** `changeCount` is the number of characters that the edit removed or inserted. */
function applyEdit(text: AmountText, editedText: string): { typedText: string; changeCount: number } {
  const { typedText, displayedText } = text;
  const start = getCommonPrefixLength(displayedText.split(""), editedText.split(""));
  const suffixLength = getCommonPrefixLength(
    displayedText.slice(start).split("").reverse(),
    editedText.slice(start).split("").reverse(),
  );
  const end = displayedText.length - suffixLength;
  const insertedText = editedText.slice(start, editedText.length - suffixLength);
  return {
    typedText:
      typedText.slice(0, getTypedIndex(text, start)) +
      insertedText +
      typedText.slice(getTypedIndex(text, end)),
    changeCount: end - start + insertedText.length,
  };
}

/**
 * Returns the typed text after the user changes the display of `typedText` to `editedText`. A native input ignores
 * a regrouped text that arrives after the next keystroke, so that keystroke edits the text of `previousEdit`.
 */
export function applyAmountEdit(typedText: string, editedText: string, previousEdit?: AmountText): string {
  const edit = applyEdit({ typedText, displayedText: groupTypedAmount(typedText) }, editedText);
  const earlyEdit = previousEdit && applyEdit(previousEdit, editedText);
  return edit.changeCount !== 1 && earlyEdit?.changeCount === 1 ? earlyEdit.typedText : edit.typedText;
}
