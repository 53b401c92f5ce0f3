import { EXPENSE_CATEGORIES, type ExpenseCategory, type ExpenseEntry } from "./ledger";
import { computeBaseAmounts, findShareAmount } from "./shares";

export type CategoryTotal = { category: ExpenseCategory; amountMinor: number };

/** One member's spending net of refunds, in minor units of the base currency. */
export type Spending = {
  totalMinor: number;
  /** Non-zero totals, largest first. They sum to `totalMinor`. */
  categoryTotals: CategoryTotal[];
  totalByDate: ReadonlyMap<string, number>;
};

/** Sums the trip shares of `memberId` and all personal expenses, which only their creator's device holds. */
export function computeSpending(
  { baseCurrency, expenses }: { baseCurrency: string; expenses: readonly ExpenseEntry[] },
  memberId: string,
): Spending {
  let totalMinor = 0;
  const totalByCategory = new Map<ExpenseCategory, number>();
  const totalByDate = new Map<string, number>();

  for (const expense of expenses) {
    const amounts = computeBaseAmounts(expense, baseCurrency);
    const shareMinor =
      expense.scope === "personal" ? amounts.totalMinor : (findShareAmount(amounts, memberId) ?? 0);
    totalMinor += shareMinor;
    totalByCategory.set(expense.category, (totalByCategory.get(expense.category) ?? 0) + shareMinor);
    totalByDate.set(expense.date, (totalByDate.get(expense.date) ?? 0) + shareMinor);
  }

  const categoryTotals = EXPENSE_CATEGORIES.flatMap((category) => {
    const amountMinor = totalByCategory.get(category) ?? 0;
    return amountMinor === 0 ? [] : [{ category, amountMinor }];
  }).sort((left, right) => right.amountMinor - left.amountMinor);
  return { totalMinor, categoryTotals, totalByDate };
}
