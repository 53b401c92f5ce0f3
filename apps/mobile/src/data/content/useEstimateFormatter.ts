import { convertAtTableRate, convertToMinorUnits, formatAmountRange } from "@/domain/money";

import { useDefaultCurrency } from "../preferences";
import { useRateTable } from "./rates";

const ESTIMATE_CURRENCY = "USD";
const SIGNIFICANT_DIGITS = 2;

/** Returns a formatter for a catalog cost range in US dollars, which it converts to the traveller's currency. */
export function useEstimateFormatter(): (rangeUsd: { min: number; max: number }) => string {
  const rateTable = useRateTable();
  const defaultCurrency = useDefaultCurrency();
  const currency = defaultCurrency in rateTable.perUsd ? defaultCurrency : ESTIMATE_CURRENCY;

  function convertEstimate(dollars: number): number {
    const cents = convertToMinorUnits(dollars, ESTIMATE_CURRENCY);
    const amountMinor = convertAtTableRate(cents, ESTIMATE_CURRENCY, currency, rateTable) ?? cents;
    return Number(amountMinor.toPrecision(SIGNIFICANT_DIGITS));
  }

  return ({ min, max }) => formatAmountRange(convertEstimate(min), convertEstimate(max), currency);
}
