import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { QueryScreen } from "@/components";
import { formatAmountInput } from "@/domain/money";
import { useLedger } from "@/features/expenses";
import { useCurrentTrip } from "@/features/trips";

import { TripForm } from "./TripForm";
import { useSaveTrip } from "./useSaveTrip";

export function EditTripScreen(): ReactNode {
  const { t } = useTranslation();
  const { trip } = useCurrentTrip();
  const { name, startDate, endDate, countries, baseCurrency, budgetMinor, cover } = trip;
  const budget = budgetMinor === null ? "" : formatAmountInput(budgetMinor, baseCurrency);
  const ledgerQuery = useLedger();
  const saveTrip = useSaveTrip();

  // Expenses and settlements are stored against the base currency, which therefore cannot change once one exists.
  function getCurrencyLockMessage(hasEntries: boolean): string | undefined {
    if (trip.accountId !== null) return t("tripForm.currencyLocks.shared");
    return hasEntries ? t("tripForm.currencyLocks.expenses") : undefined;
  }

  return (
    <QueryScreen query={ledgerQuery}>
      {({ expenses, settlements }) => (
        <TripForm
          title={t("tripForm.editTitle")}
          submitLabel={t("tripForm.save")}
          defaultValues={{ name, startDate, endDate, countries, baseCurrency, budget, cover }}
          currencyLockMessage={getCurrencyLockMessage(expenses.length + settlements.length > 0)}
          save={saveTrip}
        />
      )}
    </QueryScreen>
  );
}
