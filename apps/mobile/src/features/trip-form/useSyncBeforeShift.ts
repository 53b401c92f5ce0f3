import { t } from "i18next";

import { useDialogs } from "@/components";
import { syncTrips } from "@/data/sync";
import { useCurrentTrip } from "@/features/trips";
import { useServices } from "@/services";

/**
 * A shift rewrites many records, which would replace the edits that this device has not pulled. The returned
 * function resolves to true once the trip is synced, or the traveller has accepted that it cannot be.
 */
export function useSyncBeforeShift(): () => Promise<boolean> {
  const { trip } = useCurrentTrip();
  const services = useServices();
  const dialogs = useDialogs();

  return async () => {
    if (trip.accountId === null) return true;
    try {
      await syncTrips(services);
      return true;
    } catch {
      return dialogs.confirmAction({
        title: t("tripForm.unsyncedShift.title"),
        message: t("tripForm.unsyncedShift.message"),
        confirmLabel: t("tripForm.unsyncedShift.confirm"),
        isDestructive: true,
      });
    }
  };
}
