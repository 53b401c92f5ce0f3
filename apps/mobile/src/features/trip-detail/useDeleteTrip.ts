import { router } from "expo-router";
import { t } from "i18next";

import { useDialogs } from "@/components";
import { deleteSyncedTrip } from "@/data/accounts/membership";
import { useLocalMutation } from "@/data/mutations";
import { deleteLocalTrip } from "@/data/repositories/trips";
import { isTripOwner, listOtherAccountHolders, useTripRequest } from "@/features/members";
import { useCurrentTrip, type CurrentTrip } from "@/features/trips";
import { useServices } from "@/services";

type DeletionScope = "local" | "readOnly" | "solo" | "owner" | "member";

function getDeletionScope(currentTrip: CurrentTrip): DeletionScope {
  if (currentTrip.isReadOnly) return "readOnly";
  if (currentTrip.trip.accountId === null) return "local";
  if (!isTripOwner(currentTrip)) return "member";
  return listOtherAccountHolders(currentTrip).length > 0 ? "owner" : "solo";
}

const openTripList = (): void => router.dismissTo("/");

export function useDeleteTrip(): () => Promise<void> {
  const services = useServices();
  const currentTrip = useCurrentTrip();
  const { trip } = currentTrip;
  const dialogs = useDialogs();
  const localDeletion = useLocalMutation(deleteLocalTrip, { onSuccess: openTripList });
  const syncedDeletion = useTripRequest(async () => {
    dialogs.showToast(t("members.deleteTrip.pending"));
    await deleteSyncedTrip(services, trip.id, { isOwner: isTripOwner(currentTrip) });
    dialogs.showToast(t("common.deleted", { name: trip.name }));
    openTripList();
  });

  return async () => {
    const scope = getDeletionScope(currentTrip);
    const isConfirmed = await dialogs.confirmAction({
      title: t("trips.delete.title", { name: trip.name }),
      message: t(scope === "local" ? "trips.delete.message" : `members.deleteTrip.${scope}`),
      confirmLabel: t(scope === "member" ? "members.deleteTrip.leaveAndDelete" : "trips.menu.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (scope === "local" || scope === "readOnly") localDeletion.mutate(trip.id);
    else await syncedDeletion.send();
  };
}
