import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components";
import { useCurrentTrip } from "@/features/trips";

import { openTripCheck } from "./navigation";
import { useTripCheck } from "./useTripCheck";

/** Renders nothing while the current trip has no findings. `className` is for layout only. */
export function TripCheckBanner({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  const { trip } = useCurrentTrip();
  const findings = useTripCheck(trip).data?.findings ?? [];
  if (findings.length === 0) return null;
  return (
    <View className={className}>
      <Banner
        testID="trip-check-banner"
        icon="alert-circle"
        tone={findings[0].severity === "error" ? "danger" : "warning"}
        message={t("tripCheck.banner", { count: findings.length })}
        onPress={() => openTripCheck(trip.id)}
      />
    </View>
  );
}
