import { t } from "i18next";
import { memo, type ComponentProps, type ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "@/components";
import type { Trip } from "@/data/repositories/trips";
import type { Finding } from "@/domain/trip-validation";
import { getTripPhase } from "@/domain/trips";
import { useCurrentTrip } from "@/features/trips";
import { useToday } from "@/services";

import { openTripCheck } from "./navigation";
import { useTripCheck } from "./useTripCheck";

type BannerContent = Pick<ComponentProps<typeof Banner>, "icon" | "tone" | "message">;

function summarizeFindings(findings: Finding[] | undefined): BannerContent {
  if (!findings?.length) {
    return {
      icon: "shield-checkmark-outline",
      tone: "neutral",
      message: t(findings ? "tripCheck.bannerClear" : "tripCheck.title"),
    };
  }
  return {
    icon: "alert-circle",
    tone: findings[0].severity === "error" ? "danger" : "warning",
    message: t("tripCheck.banner", { count: findings.length }),
  };
}

function FindingsBanner({ trip }: { trip: Trip }): ReactNode {
  const findings = useTripCheck(trip).data?.findings;
  return (
    <Banner
      testID="trip-check-banner"
      {...summarizeFindings(findings)}
      onPress={() => openTripCheck(trip.id)}
    />
  );
}

/**
 * Stays mounted while loading and without findings, so that the content below it does not shift.
 * `className` is for layout only.
 */
export const TripCheckBanner = memo(function TripCheckBanner({
  className,
}: {
  className?: string;
}): ReactNode {
  const { trip, isReadOnly } = useCurrentTrip();
  const today = useToday();
  if (isReadOnly || getTripPhase(trip, today) === "past") return null;
  return (
    <View className={className}>
      <FindingsBanner trip={trip} />
    </View>
  );
});
