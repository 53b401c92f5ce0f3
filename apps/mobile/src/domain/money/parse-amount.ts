import type Big from "big.js";

import { getCurrency, getMinorUnitFactor } from "./currencies";
import { parseGroupedNumber, parseUngroupedNumber, splitMultiplier } from "./parse-number";

/** Allows "1.25m" in every currency. */
const ABBREVIATED_FRACTION_DIGITS = 2;

/** Spellings on local price tags that are neither the code nor the symbol. */
const LOCAL_LABELS: Record<string, string[] | undefined> = {
  VND: ["vnđ", "dong", "đ", "d"],
  THB: ["baht"],
  LAK: ["kip"],
  KHR: ["riel"],
  IDR: ["rp."],
  DKK: ["kr."],
};

/** Lowercases `text` and removes one label of `currency` from either end. Other currencies' labels stay. */
export function stripCurrencyLabel(text: string, currency: string): string {
  const normalizedText = text.normalize("NFKC").trim().toLowerCase();
  const { symbol } = getCurrency(currency);
  const labels = [currency, ...(LOCAL_LABELS[currency] ?? []), symbol];
  if (symbol.endsWith("$")) labels.push("$");

  for (const label of labels.map((value) => value.toLowerCase())) {
    if (normalizedText.startsWith(label)) return normalizedText.slice(label.length).trim();
    if (normalizedText.endsWith(label)) return normalizedText.slice(0, -label.length).trim();
  }
  return normalizedText;
}

function parseValue(text: string, maxFractionDigits: number): Big | null {
  const grouped = parseGroupedNumber(text);
  const ungrouped = parseUngroupedNumber(text);
  // Where fractions exist, "12.345" is as likely a mistyped fraction as twelve thousand.
  if (ungrouped && grouped?.groupSeparator === "." && maxFractionDigits > 0) return null;
  if (grouped) return grouped.value;
  return ungrouped && ungrouped.fractionDigitCount <= maxFractionDigits ? ungrouped.value : null;
}

/**
 * Parses a typed or pasted amount into minor units of `currency`. Returns null if `text` is negative,
 * malformed, ambiguous or finer than the minor unit. The caller checks for zero and for the upper limit.
 */
export function parseAmount(text: string, currency: string): number | null {
  const { numberText, multiplier } = splitMultiplier(stripCurrencyLabel(text, currency));
  const maxFractionDigits = multiplier > 1 ? ABBREVIATED_FRACTION_DIGITS : getCurrency(currency).minorDigits;
  const value = parseValue(numberText, maxFractionDigits);
  if (!value) return null;

  const amountMinor = value.times(multiplier * getMinorUnitFactor(currency));
  return amountMinor.mod(1).eq(0) && amountMinor.lte(Number.MAX_SAFE_INTEGER) ? amountMinor.toNumber() : null;
}
