import {
  formatAmountInput,
  type ExpenseCategory,
  type ExpenseEntry,
  type ExpenseScope,
} from "@/domain/money";
import { normalizeSearchText } from "@/domain/text";

/** A null criterion matches every expense. */
export interface ExpenseFilter {
  query: string;
  category: ExpenseCategory | null;
  payerId: string | null;
  scope: ExpenseScope | null;
}

export const EMPTY_FILTER: ExpenseFilter = { query: "", category: null, payerId: null, scope: null };

/** Each word of `filter.query` must occur in the title, the category's label or the amount. */
export function filterExpenses<Entry extends ExpenseEntry>(
  expenses: readonly Entry[],
  filter: ExpenseFilter,
  categoryLabels: Record<ExpenseCategory, string>,
): Entry[] {
  const words = filter.query.split(/\s+/).map(normalizeSearchText).filter(Boolean);

  function matchesQuery({ title, category, amountMinor, currency }: Entry): boolean {
    const texts = [title ?? "", categoryLabels[category], formatAmountInput(amountMinor, currency)];
    const searchText = texts.map(normalizeSearchText).join(" ");
    return words.every((word) => searchText.includes(word));
  }

  return expenses.filter(
    (expense) =>
      (filter.category === null || expense.category === filter.category) &&
      (filter.payerId === null || expense.payerId === filter.payerId) &&
      (filter.scope === null || expense.scope === filter.scope) &&
      (words.length === 0 || matchesQuery(expense)),
  );
}
