import { t } from "i18next";

import {
  buildRateQuote,
  getQuotedRate,
  groupDigits,
  isQuoteValueInRange,
  MAX_QUOTE_VALUE,
  MIN_QUOTE_VALUE,
  parseQuoteValue,
  type RateQuote,
} from "@/domain/money";

import type { ExpenseValues } from "./expense-values";

/** `rateToBase` is null exactly when there is an `error`. */
interface ParsedRate {
  quote: RateQuote;
  rateToBase: string | null;
  error?: string;
}

export function parseRate(
  { currency, quote: text, initialRate }: ExpenseValues,
  baseCurrency: string,
): ParsedRate {
  const initialQuote =
    initialRate === null
      ? { unitCurrency: baseCurrency, quoteCurrency: currency, value: "" }
      : buildRateQuote({ fromCurrency: currency, toCurrency: baseCurrency, rate: initialRate });
  const value = parseQuoteValue(text, initialQuote) ?? "0";
  const quote = { ...initialQuote, value };

  // A quote is rounded, so an unchanged one must not replace the stored rate.
  if (value === initialQuote.value) return { quote, rateToBase: initialRate };
  if (value === "0") return { quote, rateToBase: null, error: t("expenses.errors.rateNotPositive") };
  if (isQuoteValueInRange(value)) return { quote, rateToBase: getQuotedRate(quote, currency) };
  const error = t("expenses.errors.rateOutOfRange", {
    min: MIN_QUOTE_VALUE,
    max: groupDigits(MAX_QUOTE_VALUE),
  });
  return { quote, rateToBase: null, error };
}
