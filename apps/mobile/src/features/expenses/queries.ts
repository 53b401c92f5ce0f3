import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import { expenses, settlements } from "@/data/database";
import { useLocalQuery } from "@/data/queries";
import { listExpenses, type StoredExpense } from "@/data/repositories/expenses";
import { listSettlements, type StoredSettlement } from "@/data/repositories/settlements";
import type { Trip } from "@/data/repositories/trips";
import { computeSpending, summarizeBudget } from "@/domain/money";
import { useToday } from "@/services";

export function useExpenses(tripId: string): UseQueryResult<StoredExpense[]> {
  return useLocalQuery({
    queryKey: ["expenses", tripId],
    tables: [expenses],
    read: (db) => listExpenses(db, tripId),
  });
}

export function useSettlements(tripId: string): UseQueryResult<StoredSettlement[]> {
  return useLocalQuery({
    queryKey: ["settlements", tripId],
    tables: [settlements],
    read: (db) => listSettlements(db, tripId),
  });
}

/** The traveller's figures for today, in minor units of the trip's base currency. */
export interface TodayBudget {
  spentMinor: number;
  /** Negative if overspent. Null if the trip has no budget or today is outside its dates. */
  remainingMinor: number | null;
}

/** Returns undefined until the expenses have loaded. */
export function useTodayBudget(trip: Trip): TodayBudget | undefined {
  const today = useToday();
  const { data } = useExpenses(trip.id);
  return useMemo(() => {
    if (!data) return undefined;
    const spending = computeSpending({ baseCurrency: trip.baseCurrency, expenses: data }, trip.selfMemberId);
    const budget = trip.budgetMinor ? summarizeBudget(spending, trip.budgetMinor, { ...trip, today }) : null;
    return {
      spentMinor: spending.totalByDate.get(today) ?? 0,
      remainingMinor: budget?.remainingTodayMinor ?? null,
    };
  }, [data, trip, today]);
}
