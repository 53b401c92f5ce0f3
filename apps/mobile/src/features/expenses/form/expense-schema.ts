import { t } from "i18next";
import { z } from "zod";

import type { ExpenseFields } from "@/data/repositories/expenses";
import type { Trip } from "@/data/repositories/trips";
import { formatAmount, getMaxAmountMinor, parseAmount } from "@/domain/money";

import { addFieldErrors, findLengthError } from "@/i18n";
import { findPositiveAmountError } from "../amount-errors";
import { expenseValuesSchema, type ExpenseValues } from "./expense-values";
import { parseRate } from "./parse-rate";
import { parseSplit } from "./parse-split";

export const MAX_TITLE_LENGTH = 80;

export function findAmountError({ amount, currency }: ExpenseValues): string | undefined {
  const maxMinor = getMaxAmountMinor(currency);
  return (parseAmount(amount, currency) ?? 0) > maxMinor
    ? t("expenses.errors.amountTooLarge", { max: formatAmount(maxMinor, currency) })
    : findPositiveAmountError(amount, currency);
}

export function findTitleError({ title }: ExpenseValues): string | undefined {
  return findLengthError(title.trim(), MAX_TITLE_LENGTH);
}

export function createExpenseSchema({
  baseCurrency,
  selfMemberId,
}: Pick<Trip, "baseCurrency" | "selfMemberId">): z.ZodType<ExpenseFields, ExpenseValues> {
  return expenseValuesSchema.transform((values, context): ExpenseFields => {
    const { scope, currency, category, date, payerId, splitMode, isRefund, receiptDocumentId } = values;
    const amountMinor = parseAmount(values.amount, currency);
    const { rateToBase, error: rateError } = parseRate(values, baseCurrency);
    const split = parseSplit(values);

    const errors = {
      amount: findAmountError(values),
      quote: rateError,
      title: findTitleError(values),
      splitMode: scope === "trip" && split.error?.message,
    };
    addFieldErrors(context, errors);
    if (amountMinor === null || rateToBase === null) return z.NEVER;

    const fields = {
      title: values.title.trim() || null,
      amountMinor,
      currency,
      rateToBase,
      category,
      date,
      scope,
      isRefund,
      receiptDocumentId,
    };
    return scope === "trip"
      ? { ...fields, payerId, splitMode, shares: split.shares }
      : {
          ...fields,
          payerId: selfMemberId,
          splitMode: "equal",
          shares: [{ memberId: selfMemberId, value: 1 }],
        };
  });
}
