import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { QueryScreen, useDialogs } from "@/components";
import { useRateTable } from "@/data/content";
import { createExpense, type StoredExpense } from "@/data/repositories/expenses";
import {
  CURRENCIES,
  EXPENSE_CATEGORIES,
  formatAmount,
  getDefaultCurrency,
  getDefaultRate,
  type ExpenseEntry,
} from "@/domain/money";
import { truncateText } from "@/domain/text";
import { findCountryArrival, type TripStop } from "@/domain/trip-route";
import { ReadOnlyRedirect, useCurrentTrip, useTripStops } from "@/features/trips";
import { useServices, useToday } from "@/services";

import { getExpenseTitle } from "../labels";
import { cacheNewExpense, useInitialExpenses } from "../queries";
import { MAX_TITLE_LENGTH } from "./expense-schema";
import type { ExpenseDraft } from "./expense-values";
import { ExpenseForm } from "./ExpenseForm";

/** A link can prefill the form. A missing or invalid parameter leaves its field at the default. */
const detailParamsSchema = z.object({
  title: z.string().catch(""),
  category: z.enum(EXPENSE_CATEGORIES).catch("food"),
  date: z.iso.date().nullable().catch(null),
});

/** Minor units have no meaning without their currency, so the two are valid only together. */
const priceParamsSchema = z.object({
  currency: z.enum(CURRENCIES.map(({ code }) => code)),
  amountMinor: z.coerce.number().int().positive().nullable().catch(null),
});

export function NewExpenseScreen({ searchParams }: { searchParams: Record<string, unknown> }): ReactNode {
  const { t } = useTranslation();
  const { trip, activeMembers, isReadOnly } = useCurrentTrip();
  const services = useServices();
  const dialogs = useDialogs();
  const today = useToday();
  const rateTable = useRateTable();
  const expensesQuery = useInitialExpenses(trip.id);
  const stopsQuery = useTripStops(trip);

  function showNewExpense(expense: StoredExpense): void {
    cacheNewExpense(services, expense);
    const amount = formatAmount(expense.amountMinor, expense.currency);
    const messageKey = expense.isRefund ? "expenses.form.addedRefund" : "expenses.form.added";
    dialogs.showToast(t(messageKey, { amount, title: getExpenseTitle(expense) }));
  }

  function buildDraft(expenses: ExpenseEntry[], stops: TripStop[]): ExpenseDraft {
    const { title, category, date } = detailParamsSchema.parse(searchParams);
    const price = priceParamsSchema.safeParse(searchParams).data;
    const history = { baseCurrency: trip.baseCurrency, expenses };
    const currency = price?.currency ?? getDefaultCurrency(history, findCountryArrival(stops, date ?? today));
    return {
      title: truncateText(title, MAX_TITLE_LENGTH),
      amountMinor: price?.amountMinor ?? null,
      currency,
      rateToBase: getDefaultRate(history, currency, rateTable),
      category,
      date: date ?? today,
      scope: "trip",
      payerId: trip.selfMemberId,
      splitMode: "equal",
      shares: activeMembers.map(({ id }) => ({ memberId: id, value: 1 })),
      isRefund: false,
      receiptDocumentId: null,
    };
  }

  if (isReadOnly) return <ReadOnlyRedirect section="expenses" />;
  return (
    <QueryScreen query={expensesQuery}>
      {(expenses) => (
        <QueryScreen query={stopsQuery}>
          {(stops) => (
            <ExpenseForm
              title={t("expenses.add")}
              draft={buildDraft(expenses, stops)}
              expenses={expenses}
              isScopeEditable
              write={(context, fields) => createExpense(context, trip, fields)}
              onSaved={showNewExpense}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
