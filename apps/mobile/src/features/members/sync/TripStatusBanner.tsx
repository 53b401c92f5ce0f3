import { router } from "expo-router";
import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "@/components";
import { useTripSyncStatus } from "@/data/sync";
import { useCurrentTrip } from "@/features/trips";

/** Says why the current trip is read-only, or that the server rejected some of its changes. */
export function TripStatusBanner(): ReactNode {
  const { trip } = useCurrentTrip();
  const hasConflict = useTripSyncStatus(trip)?.state === "conflict";
  if (trip.readOnlyReason === null && !hasConflict) return null;

  return (
    <View className="bg-screen px-gutter pb-1 pt-3">
      {trip.readOnlyReason ? (
        <Banner
          testID="read-only-banner"
          icon="lock-closed"
          message={t(`sync.readOnly.${trip.readOnlyReason}`)}
        />
      ) : (
        <Banner
          testID="conflict-banner"
          tone="danger"
          icon="alert-circle"
          message={t("sync.rejected.banner")}
          onPress={() => router.push(`/trips/${trip.id}/rejected-changes`)}
        />
      )}
    </View>
  );
}
