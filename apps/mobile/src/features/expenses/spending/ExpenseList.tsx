import { t } from "i18next";
import type { ReactElement, ReactNode, Ref } from "react";
import type { FlatList } from "react-native";

import type { StoredExpense } from "@/data/repositories/expenses";
import { formatAmount, type Spending } from "@/domain/money";
import { useCurrentTrip } from "@/features/trips";

import { DatedList } from "../DatedList";
import { ExpenseRow } from "./ExpenseRow";

interface ExpenseListProps {
  ref?: Ref<FlatList<StoredExpense>>;
  expenses: StoredExpense[];
  /** The traveller's part of `expenses`. */
  spending: Spending;
  header: ReactElement;
  initialRowCount: number;
}

export function ExpenseList({ expenses, spending, ...listProps }: ExpenseListProps): ReactNode {
  const { baseCurrency } = useCurrentTrip().trip;
  return (
    <DatedList
      testID="expense-list"
      items={expenses}
      {...listProps}
      renderRow={(expense, position) => <ExpenseRow expense={expense} {...position} />}
      getDateSummary={(date) =>
        t("expenses.yourShare", { amount: formatAmount(spending.totalByDate.get(date) ?? 0, baseCurrency) })
      }
    />
  );
}
