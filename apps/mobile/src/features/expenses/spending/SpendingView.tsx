import { router } from "expo-router";
import { t } from "i18next";
import { memo, useDeferredValue, type ReactNode } from "react";

import { Card, Divider, FloatingButton } from "@/components";
import type { StoredExpense } from "@/data/repositories/expenses";
import type { Spending } from "@/domain/money";
import { useCurrentTrip } from "@/features/trips";

import { BudgetOverview } from "./BudgetOverview";
import { CategoryChart } from "./CategoryChart";
import { ExpenseList } from "./ExpenseList";
import { NoExpenses } from "./NoExpenses";
import { useSpending } from "./useSpending";

/** In a list this long, a saved expense's row appears first and the totals follow from a background render. */
const MIN_DEFERRED_COUNT = 100;

const SpendingSummary = memo(function SpendingSummary({
  spending,
  expenseCount,
}: {
  spending: Spending;
  expenseCount: number;
}): ReactNode {
  const { baseCurrency } = useCurrentTrip().trip;
  return (
    <Card className="gap-3.5 p-4">
      <BudgetOverview spending={spending} />
      <Divider />
      <CategoryChart totals={spending.categoryTotals} currency={baseCurrency} expenseCount={expenseCount} />
    </Card>
  );
});

export function SpendingView({ expenses }: { expenses: StoredExpense[] }): ReactNode {
  const { trip, isReadOnly } = useCurrentTrip();
  const deferredExpenses = useDeferredValue(expenses);
  const summedExpenses = deferredExpenses.length >= MIN_DEFERRED_COUNT ? deferredExpenses : expenses;
  const spending = useSpending(summedExpenses);
  const addButtonProps = {
    testID: "add-expense",
    title: t("expenses.add"),
    onPress: () => router.push(`/trips/${trip.id}/expense/new`),
  };

  if (expenses.length === 0) return <NoExpenses spending={spending} addButtonProps={addButtonProps} />;

  return (
    <>
      <ExpenseList
        expenses={expenses}
        spending={spending}
        initialRowCount={4}
        header={<SpendingSummary spending={spending} expenseCount={summedExpenses.length} />}
      />
      {!isReadOnly && <FloatingButton {...addButtonProps} />}
    </>
  );
}
