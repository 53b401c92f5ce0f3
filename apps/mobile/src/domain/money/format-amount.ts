import { getCurrency, getMinorUnitFactor } from "./currencies";

const MINUS_SIGN = "\u2212";
const NO_BREAK_SPACE = "\u00A0";

/** Inserts a comma between the three-digit groups of the leading integer in `numberText`. */
export function groupDigits(numberText: string): string {
  return numberText.replace(/^\d+/, (integerText) => integerText.replace(/\B(?=(\d{3})+$)/g, ","));
}

/** Formats a non-negative amount for a text field: "1,250.75", or "1,250" if the fraction is zero. */
export function formatAmountInput(amountMinor: number, currency: string): string {
  const factor = getMinorUnitFactor(currency);
  const integerText = groupDigits(String(Math.floor(amountMinor / factor)));
  const fraction = amountMinor % factor;
  if (fraction === 0) return integerText;
  return `${integerText}.${String(fraction).padStart(getCurrency(currency).minorDigits, "0")}`;
}

/** Returns the text before the digits: the symbol, and a space if the symbol ends in a letter. */
export function getAmountPrefix(currency: string): string {
  const { symbol } = getCurrency(currency);
  return /\p{Letter}$/u.test(symbol) ? symbol + NO_BREAK_SPACE : symbol;
}

/** Formats with the currency's symbol: "$47.65", "$810", "₫100,000", "RM 12.50". */
export function formatAmount(amountMinor: number, currency: string): string {
  const sign = amountMinor < 0 ? MINUS_SIGN : "";
  return `${sign}${getAmountPrefix(currency)}${formatAmountInput(Math.abs(amountMinor), currency)}`;
}

/** Like `formatAmount`, with a plus sign before a positive amount. */
export function formatSignedAmount(amountMinor: number, currency: string): string {
  return `${amountMinor > 0 ? "+" : ""}${formatAmount(amountMinor, currency)}`;
}
