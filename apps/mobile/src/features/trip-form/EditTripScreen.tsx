import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { QueryScreen } from "@/components";
import { expenses, settlements } from "@/data/database";
import { useLocalQuery } from "@/data/queries";
import { hasLedgerEntries } from "@/data/repositories/trips";
import { formatAmountInput } from "@/domain/money";
import { useCurrentTrip } from "@/features/trips";

import { TripForm } from "./TripForm";
import { useSaveTrip } from "./useSaveTrip";

export function EditTripScreen(): ReactNode {
  const { t } = useTranslation();
  const { trip } = useCurrentTrip();
  const { name, startDate, endDate, countries, baseCurrency, budgetMinor, cover } = trip;
  const budget = budgetMinor === null ? "" : formatAmountInput(budgetMinor, baseCurrency);
  const ledgerQuery = useLocalQuery({
    queryKey: ["hasLedgerEntries", trip.id],
    tables: [expenses, settlements],
    read: (db) => hasLedgerEntries(db, trip.id),
  });
  const saveTrip = useSaveTrip();

  function getCurrencyLockMessage(hasEntries: boolean): string | undefined {
    if (trip.accountId !== null) return t("tripForm.currencyLocks.shared");
    return hasEntries ? t("tripForm.currencyLocks.expenses") : undefined;
  }

  return (
    <QueryScreen query={ledgerQuery}>
      {(hasEntries) => (
        <TripForm
          title={t("tripForm.editTitle")}
          submitLabel={t("tripForm.save")}
          defaultValues={{ name, startDate, endDate, countries, baseCurrency, budget, cover }}
          currencyLockMessage={getCurrencyLockMessage(hasEntries)}
          save={saveTrip}
        />
      )}
    </QueryScreen>
  );
}
