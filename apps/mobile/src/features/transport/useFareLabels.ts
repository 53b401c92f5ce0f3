import { useRateTable } from "@/data/content";
import { useDefaultCurrency } from "@/data/preferences";
import { sumFares, type Edge } from "@/domain/journeys";
import { formatAmountRange } from "@/domain/money";

/** Returns the fare in the routes' currency if they share one, then in the traveller's if that differs. */
export function useFareLabels(path: Edge[]): string[] {
  const rateTable = useRateTable();
  const defaultCurrency = useDefaultCurrency();
  const routeCurrencies = new Set(path.map((edge) => edge.route.currency));
  const currencies = new Set([...(routeCurrencies.size === 1 ? routeCurrencies : []), defaultCurrency]);
  return [...currencies].flatMap((currency) => {
    const minMinor = sumFares(path, "fareMin", currency, rateTable);
    const maxMinor = sumFares(path, "fareMax", currency, rateTable);
    return minMinor === null || maxMinor === null ? [] : formatAmountRange(minMinor, maxMinor, currency);
  });
}
