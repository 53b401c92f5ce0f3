import { useMemo } from "react";

import { computeSpending, type ExpenseEntry, type Spending } from "@/domain/money";
import { useCurrentTrip } from "@/features/trips";

/** Returns the traveller's part of `expenses`. */
export function useSpending(expenses: readonly ExpenseEntry[]): Spending {
  const { baseCurrency, selfMemberId } = useCurrentTrip().trip;
  return useMemo(
    () => computeSpending({ baseCurrency, expenses }, selfMemberId),
    [baseCurrency, expenses, selfMemberId],
  );
}
