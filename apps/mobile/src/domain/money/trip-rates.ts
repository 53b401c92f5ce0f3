import type { CountryArrival } from "../trip-route";
import { invertRate, type Conversion } from "./conversion";
import { getRegionCurrency } from "./currencies";
import type { ExpenseEntry } from "./ledger";
import { getTableRate, type RateTable } from "./rate-table";

type TripExpenses = { baseCurrency: string; expenses: readonly ExpenseEntry[] };

function findLatestExpense(expenses: readonly ExpenseEntry[]): ExpenseEntry | undefined {
  return expenses.reduce<ExpenseEntry | undefined>(
    (latest, expense) => (latest && latest.createdAt >= expense.createdAt ? latest : expense),
    undefined,
  );
}

/**
 * Returns the local currency for the first expense since `arrival`, and otherwise the currency of the most
 * recently entered expense, else the base currency.
 */
export function getDefaultCurrency(
  { baseCurrency, expenses }: TripExpenses,
  arrival: CountryArrival | null = null,
): string {
  const isFirstSinceArrival = arrival !== null && expenses.every(({ date }) => date < arrival.date);
  const localCurrency = isFirstSinceArrival ? getRegionCurrency(arrival.country) : null;
  return localCurrency ?? findLatestExpense(expenses)?.currency ?? baseCurrency;
}

/** Returns the trip's last `rateToBase` for `currency`, else the rate in `table`, else null. */
export function getDefaultRate(trip: TripExpenses, currency: string, table: RateTable): string | null {
  const latestExpense = findLatestExpense(trip.expenses.filter((expense) => expense.currency === currency));
  return latestExpense?.rateToBase ?? getTableRate(table, currency, trip.baseCurrency);
}

/** Returns the conversion from the base currency to the last other currency spent, or null if there is none. */
export function getLocalConversion({ baseCurrency, expenses }: TripExpenses): Conversion | null {
  const latestExpense = findLatestExpense(expenses.filter((expense) => expense.currency !== baseCurrency));
  if (!latestExpense) return null;
  return {
    fromCurrency: baseCurrency,
    toCurrency: latestExpense.currency,
    rate: invertRate(latestExpense.rateToBase),
  };
}
