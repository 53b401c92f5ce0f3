import { t } from "i18next";

import { useDialogs } from "@/components";
import { useAuthState } from "@/data/auth-store";
import { useTrips } from "@/features/trips";

/** Returns a function that asks before a sign-in as `email` hides the previous account's trips. */
export function useAccountSwitchConfirmation(): (email: string) => Promise<boolean> {
  const { confirmAction } = useDialogs();
  const previousEmail = useAuthState(({ account }) => account?.email);
  const syncedTripCount = useTrips().data?.filter(({ trip }) => trip.accountId !== null).length ?? 0;

  return async (email) => {
    if (!previousEmail || email === previousEmail || syncedTripCount === 0) return true;
    return confirmAction({
      title: t("auth.switch.title"),
      message: t("auth.switch.message", { count: syncedTripCount, email: previousEmail }),
      confirmLabel: t("auth.switch.confirm"),
    });
  };
}
