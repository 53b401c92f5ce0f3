import Big from "big.js";

type ParsedNumber = {
  value: Big;
  /** Null if the text has no digit groups. */
  groupSeparator: string | null;
  fractionDigitCount: number;
};

const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const UNGROUPED_PATTERN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;

const MULTIPLIER_BY_SUFFIX: Record<string, number | undefined> = { k: 1000, m: 1_000_000 };

function buildNumber(integerText: string, fractionText: string, groupSeparator: string | null): ParsedNumber {
  const value = new Big(`0${integerText.replace(/\D/g, "")}.${fractionText}0`);
  return { value, groupSeparator, fractionDigitCount: fractionText.length };
}

/** Parses an unsigned number with three-digit groups, such as "1,250.75", "1.250,75" or "150 000". */
export function parseGroupedNumber(text: string): ParsedNumber | null {
  const match = GROUPED_PATTERN.exec(text);
  if (!match) return null;
  const [, integerText = "", groupSeparator = null, fractionText = ""] = match;
  return buildNumber(integerText, fractionText, groupSeparator);
}

/** Parses an unsigned number whose only separator, a point or a comma, starts the fraction. */
export function parseUngroupedNumber(text: string): ParsedNumber | null {
  const match = UNGROUPED_PATTERN.exec(text);
  if (!match) return null;
  const [, integerText = "", fractionText = ""] = match;
  return buildNumber(integerText, fractionText, null);
}

/** Splits a lowercase "k" or "m" suffix from `text`. Without one, `multiplier` is 1. */
export function splitMultiplier(text: string): { numberText: string; multiplier: number } {
  const multiplier = MULTIPLIER_BY_SUFFIX[text.slice(-1)];
  return multiplier
    ? { numberText: text.slice(0, -1).trim(), multiplier }
    : { numberText: text, multiplier: 1 };
}
