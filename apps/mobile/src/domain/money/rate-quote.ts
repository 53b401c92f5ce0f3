import Big from "big.js";

import { invertRate, type Conversion } from "./conversion";
import { stripCurrencyLabel } from "./parse-amount";
import { parseGroupedNumber, parseUngroupedNumber, splitMultiplier } from "./parse-number";

/** A rate as people say it: 1 `unitCurrency` = `value` `quoteCurrency`. */
export type RateQuote = { unitCurrency: string; quoteCurrency: string; value: string };

/** Inclusive bounds of `RateQuote.value`. Within them every converted amount is a safe integer. */
export const MIN_QUOTE_VALUE = "0.001";
export const MAX_QUOTE_VALUE = "1000000";

const QUOTE_SIGNIFICANT_DIGITS = 10;

/** Quotes `rate` per unit of the more valuable currency: "1 USD = 26,000 VND" in either direction. */
export function buildRateQuote({ fromCurrency, toCurrency, rate }: Conversion): RateQuote {
  const isInverted = new Big(rate).lt(1);
  return {
    unitCurrency: isInverted ? toCurrency : fromCurrency,
    quoteCurrency: isInverted ? fromCurrency : toCurrency,
    value: new Big(isInverted ? invertRate(rate) : rate).prec(QUOTE_SIGNIFICANT_DIGITS).toFixed(),
  };
}

/** Returns the rate from `fromCurrency` to the other currency of `quote`. */
export function getQuotedRate(quote: RateQuote, fromCurrency: string): string {
  return quote.unitCurrency === fromCurrency ? quote.value : invertRate(quote.value);
}

export function isQuoteValueInRange(value: string): boolean {
  return new Big(value).gte(MIN_QUOTE_VALUE) && new Big(value).lte(MAX_QUOTE_VALUE);
}

/**
 * Parses a typed replacement for `currentQuote.value` into a decimal string, or returns null if `text` is
 * malformed. "4.061" means thousands of KHR but a fraction of MYR, so of two valid interpretations the one
 * nearer in ratio to the current value is returned.
 */
export function parseQuoteValue(text: string, currentQuote: RateQuote): string | null {
  const { numberText, multiplier } = splitMultiplier(stripCurrencyLabel(text, currentQuote.quoteCurrency));
  const getDistance = (value: Big): number =>
    Math.abs(Math.log(value.toNumber() / Number(currentQuote.value)));
  const [nearestValue] = [parseGroupedNumber(numberText), parseUngroupedNumber(numberText)]
    .flatMap((parsed) => (parsed ? [parsed.value.times(multiplier)] : []))
    .sort((left, right) => getDistance(left) - getDistance(right));
  return nearestValue?.toFixed() ?? null;
}
