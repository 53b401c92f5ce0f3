import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";

import { buildExpenseCsv, type ExpenseEntry } from "@/domain/money";
import { useCurrentTrip } from "@/features/trips";
import { useServices } from "@/services";

import { getCategoryLabel } from "./labels";

export function useCsvExport(): (expenses: ExpenseEntry[]) => void {
  const { shareTextFile } = useServices();
  const { trip, members } = useCurrentTrip();
  const currency = trip.baseCurrency;

  function shareCsv(expenses: ExpenseEntry[]): Promise<void> {
    const text = buildExpenseCsv(
      { baseCurrency: currency, members, expenses },
      {
        getCategoryLabel,
        getColumnLabel: (column) => t(`expenses.csv.columns.${column}`, { currency }),
        getShareLabel: (name) => t("expenses.csv.share", { name, currency }),
        getScopeLabel: (scope) => t(`expenses.scopes.${scope}`),
      },
    );
    return shareTextFile({
      fileName: t("expenses.csv.fileName", { tripName: trip.name }),
      mimeType: "text/csv",
      text,
    });
  }

  return useMutation({ mutationFn: shareCsv }).mutate;
}
