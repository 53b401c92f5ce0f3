import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import type { QueryViewProps } from "@/components";
import { expenses, settlements } from "@/data/database";
import {
  getQueryClient,
  prefetchLocalQuery,
  useDeferredData,
  useLocalQuery,
  type LocalQuery,
} from "@/data/queries";
import { listExpenses, type StoredExpense } from "@/data/repositories/expenses";
import { listSettlements, type StoredSettlement } from "@/data/repositories/settlements";
import type { Trip } from "@/data/repositories/trips";
import { computeSpending, summarizeBudget, type Ledger } from "@/domain/money";
import { useCurrentTrip } from "@/features/trips";
import { useToday, type Services } from "@/services";

export function buildExpensesQuery(tripId: string): LocalQuery<StoredExpense[]> {
  return {
    queryKey: ["expenses", tripId],
    tables: [expenses],
    read: (db) => listExpenses(db, tripId),
    // Sharing compares rows by index, and a new expense shifts every row.
    structuralSharing: false,
  };
}

export function useExpenses(tripId: string): UseQueryResult<StoredExpense[]> {
  return useLocalQuery(buildExpensesQuery(tripId));
}

/** Like `useExpenses`, but a later change to the expenses causes no render. */
export function useInitialExpenses(tripId: string): UseQueryResult<StoredExpense[]> {
  return useLocalQuery({ ...buildExpensesQuery(tripId), notifyOnChangeProps: ["status"] });
}

/** Shows a stored `expense` without waiting until all of the trip's expenses have been read again. */
export function cacheNewExpense(services: Services, expense: StoredExpense): void {
  getQueryClient(services).setQueryData<StoredExpense[]>(
    buildExpensesQuery(expense.tripId).queryKey,
    (rows) =>
      rows && [
        ...rows.filter(({ date }) => date > expense.date),
        expense,
        ...rows.filter(({ id, date }) => date <= expense.date && id !== expense.id),
      ],
  );
}

function buildSettlementsQuery(tripId: string): LocalQuery<StoredSettlement[]> {
  return {
    queryKey: ["settlements", tripId],
    tables: [settlements],
    read: (db) => listSettlements(db, tripId),
  };
}

export function prefetchLedger(services: Services, tripId: string): void {
  void prefetchLocalQuery(services, buildExpensesQuery(tripId));
  void prefetchLocalQuery(services, buildSettlementsQuery(tripId));
}

export interface StoredLedger extends Ledger {
  expenses: StoredExpense[];
  settlements: StoredSettlement[];
}

/** Combines the current trip's members, expenses and settlements. */
export function useLedger(): QueryViewProps<StoredLedger>["query"] {
  const { trip, members } = useCurrentTrip();
  const expensesQuery = useExpenses(trip.id);
  const settlementsQuery = useLocalQuery(buildSettlementsQuery(trip.id));
  const data = useMemo(() => {
    if (!expensesQuery.data || !settlementsQuery.data) return undefined;
    return {
      baseCurrency: trip.baseCurrency,
      memberIds: members.map((member) => member.id),
      expenses: expensesQuery.data,
      settlements: settlementsQuery.data,
    };
  }, [trip.baseCurrency, members, expensesQuery.data, settlementsQuery.data]);
  return {
    data,
    isError: expensesQuery.isError || settlementsQuery.isError,
    refetch: () => Promise.all([expensesQuery.refetch(), settlementsQuery.refetch()]),
  };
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
  // The trip list is behind the expense form when an expense is saved, and must not delay it.
  const data = useDeferredData(useExpenses(trip.id).data);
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
