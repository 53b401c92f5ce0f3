import { router } from "expo-router";
import { t } from "i18next";

import { useDialogs } from "@/components";
import { useLocalMutation } from "@/data/mutations";
import { duplicateTrip } from "@/data/repositories/duplicate-trip";
import { truncateText } from "@/domain/text";
import { MAX_TRIP_NAME_LENGTH } from "@/domain/trips";
import { useSharePlanAction } from "@/features/share-plan";
import { openTripCheck } from "@/features/trip-validation";
import { showTripSection, useCurrentTrip, useOwnerName } from "@/features/trips";

import { useDeleteTrip } from "./useDeleteTrip";

export function useTripMenu(): () => Promise<void> {
  const { trip, isReadOnly } = useCurrentTrip();
  const dialogs = useDialogs();
  const ownerName = useOwnerName();
  const sharePlanAction = useSharePlanAction();
  const confirmAndDeleteTrip = useDeleteTrip();

  const suffix = t("trips.copySuffix");
  const copyName = truncateText(trip.name, MAX_TRIP_NAME_LENGTH - suffix.length) + suffix;
  const duplication = useLocalMutation(
    (context) => duplicateTrip(context, trip, { name: copyName, ownerName }),
    {
      onSuccess(copy) {
        router.replace(`/trips/${copy.id}/itinerary`);
        dialogs.showToast(t("trips.duplicated"));
      },
    },
  );

  return () =>
    dialogs.showMenu({
      title: trip.name,
      actions: [
        !isReadOnly && {
          id: "edit",
          label: t("trips.menu.edit"),
          icon: "create-outline",
          onPress: () => router.push(`/trips/${trip.id}/edit`),
        },
        {
          id: "members",
          label: t("trips.menu.members"),
          icon: "people-outline",
          onPress: () => showTripSection("members"),
        },
        {
          id: "overview",
          label: t("maps.overview.title"),
          icon: "map-outline",
          onPress: () => router.push(`/trips/${trip.id}/overview`),
        },
        {
          id: "check",
          label: t("tripCheck.title"),
          description: t("tripCheck.menuDescription"),
          icon: "shield-checkmark-outline",
          onPress: () => openTripCheck(trip.id),
        },
        sharePlanAction,
        {
          id: "duplicate",
          label: t("trips.menu.duplicate"),
          description: t("trips.menu.duplicateDescription"),
          icon: "copy-outline",
          onPress: duplication.mutate,
        },
        {
          id: "delete",
          label: t("trips.menu.delete"),
          icon: "trash-outline",
          isDestructive: true,
          onPress: confirmAndDeleteTrip,
        },
      ],
    });
}
