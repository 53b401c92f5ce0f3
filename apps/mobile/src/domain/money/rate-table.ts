import Big from "big.js";

import bundledRates from "./bundled-rates.json";
import { convertAmount, invertRate } from "./conversion";

export type RateTable = {
  /** The date the rates were observed, as YYYY-MM-DD. */
  date: string;
  source: string;
  /** Major units per USD as a decimal string, by currency code. */
  perUsd: Record<string, string>;
};

export const BUNDLED_RATE_TABLE: RateTable = bundledRates;

const CROSS_RATE_SIGNIFICANT_DIGITS = 5;

/** Returns `downloadedTable` unless it is missing or older than the bundled table. */
export function selectRateTable(downloadedTable: RateTable | null | undefined): RateTable {
  return downloadedTable && downloadedTable.date >= BUNDLED_RATE_TABLE.date
    ? downloadedTable
    : BUNDLED_RATE_TABLE;
}

/**
 * Returns major units of `toCurrency` per major unit of `fromCurrency`, or null if `table` lacks either.
 * The rate is rounded in the direction it is quoted, so the displayed quote is the one that is applied.
 */
export function getTableRate(table: RateTable, fromCurrency: string, toCurrency: string): string | null {
  if (fromCurrency === toCurrency) return "1";
  const fromPerUsd = table.perUsd[fromCurrency];
  const toPerUsd = table.perUsd[toCurrency];
  if (!fromPerUsd || !toPerUsd) return null;

  return new Big(toPerUsd).gte(fromPerUsd)
    ? computeCrossRate(toPerUsd, fromPerUsd)
    : invertRate(computeCrossRate(fromPerUsd, toPerUsd));
}

function computeCrossRate(quotePerUsd: string, unitPerUsd: string): string {
  return new Big(quotePerUsd).div(unitPerUsd).prec(CROSS_RATE_SIGNIFICANT_DIGITS).toFixed();
}

/** Converts between minor units at the rate in `table`. Returns null if `table` lacks either currency. */
export function convertAtTableRate(
  amountMinor: number,
  fromCurrency: string,
  toCurrency: string,
  table: RateTable,
): number | null {
  const rate = getTableRate(table, fromCurrency, toCurrency);
  return rate === null ? null : convertAmount(amountMinor, { fromCurrency, toCurrency, rate });
}
