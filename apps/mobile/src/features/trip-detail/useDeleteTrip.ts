import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useDialogs } from "@/components";
import { useLocalMutation } from "@/data/mutations";
import { deleteLocalTrip } from "@/data/repositories/trips";
import { useCurrentTrip } from "@/features/trips";

export function useDeleteTrip(): () => Promise<void> {
  const { t } = useTranslation();
  const { trip } = useCurrentTrip();
  const dialogs = useDialogs();
  const deletion = useLocalMutation(deleteLocalTrip, { onSuccess: () => router.dismissTo("/") });

  return async () => {
    const isConfirmed = await dialogs.confirmAction({
      title: t("trips.delete.title", { name: trip.name }),
      message: t("trips.delete.message"),
      confirmLabel: t("trips.menu.delete"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(trip.id);
  };
}
