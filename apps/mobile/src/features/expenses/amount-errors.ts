import { t } from "i18next";

import { getCurrency, parseAmount } from "@/domain/money";

const NEGATIVE_PATTERN = /^\D*[-\u2212]/;

/** Returns the message for `text` that `parseAmount` rejects. */
export function describeUnreadableAmount(text: string, currency: string): string {
  if (text.trim() === "") return t("expenses.errors.amountRequired");
  if (NEGATIVE_PATTERN.test(text)) return t("expenses.errors.amountNotPositive");
  return getCurrency(currency).minorDigits === 0
    ? t("expenses.errors.wholeAmountUnreadable", { currency })
    : t("expenses.errors.amountUnreadable");
}

export function findPositiveAmountError(text: string, currency: string): string | undefined {
  const amountMinor = parseAmount(text, currency);
  if (amountMinor === null) return describeUnreadableAmount(text, currency);
  if (amountMinor === 0) return t("expenses.errors.amountNotPositive");
}
