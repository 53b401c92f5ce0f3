import { z } from "zod";

import type { ExpenseFields } from "@/data/repositories/expenses";
import {
  buildRateQuote,
  EXPENSE_CATEGORIES,
  EXPENSE_SCOPES,
  formatTypedAmount,
  SPLIT_MODES,
} from "@/domain/money";

/** Each split mode keeps its own text, so switching modes loses nothing. */
const participantSchema = z.object({
  memberId: z.string(),
  isIncluded: z.boolean(),
  exactAmount: z.string(),
  weight: z.string(),
});

export const expenseValuesSchema = z.object({
  scope: z.enum(EXPENSE_SCOPES),
  currency: z.string(),
  amount: z.string(),
  /** The typed side of the quote, such as "26000" in "1 USD = 26000 VND". */
  quote: z.string(),
  /** The `rateToBase` that `quote` started from, or null if no rate is known. */
  initialRate: z.string().nullable(),
  category: z.enum(EXPENSE_CATEGORIES),
  title: z.string(),
  date: z.string(),
  payerId: z.string(),
  splitMode: z.enum(SPLIT_MODES),
  participants: z.array(participantSchema),
  isRefund: z.boolean(),
  receiptDocumentId: z.string().nullable(),
});

export type Participant = z.infer<typeof participantSchema>;
export type ExpenseValues = z.infer<typeof expenseValuesSchema>;

/** A new expense has no amount yet, and may have no known rate. */
export type ExpenseDraft = Omit<ExpenseFields, "amountMinor" | "rateToBase"> & {
  amountMinor: number | null;
  rateToBase: string | null;
};

export function buildCurrencyValues(
  currency: string,
  rate: string | null,
  baseCurrency: string,
): Pick<ExpenseValues, "currency" | "quote" | "initialRate"> {
  const quote =
    rate === null ? "" : buildRateQuote({ fromCurrency: currency, toCurrency: baseCurrency, rate }).value;
  return { currency, quote, initialRate: rate };
}

/** Lists the active members, then any former member whom `draft` already names. */
export function buildExpenseValues(
  draft: ExpenseDraft,
  baseCurrency: string,
  activeMemberIds: string[],
): ExpenseValues {
  const { scope, currency, category, date, payerId, splitMode, shares, isRefund, receiptDocumentId } = draft;
  const memberIds = new Set([...activeMemberIds, payerId, ...shares.map((share) => share.memberId)]);
  const participants = [...memberIds].map((memberId): Participant => {
    const share = shares.find((candidate) => candidate.memberId === memberId);
    return {
      memberId,
      // A personal expense that moves to the trip starts with everyone, like a new one.
      isIncluded: share !== undefined || scope === "personal",
      exactAmount: share && splitMode === "exact" ? formatTypedAmount(share.value, currency) : "",
      weight: share && splitMode === "shares" ? String(share.value) : "1",
    };
  });
  return {
    ...buildCurrencyValues(currency, draft.rateToBase, baseCurrency),
    amount: draft.amountMinor === null ? "" : formatTypedAmount(draft.amountMinor, currency),
    title: draft.title ?? "",
    scope,
    category,
    date,
    payerId,
    splitMode,
    participants,
    isRefund,
    receiptDocumentId,
  };
}
