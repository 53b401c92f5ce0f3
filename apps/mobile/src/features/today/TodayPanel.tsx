import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Banner, Divider } from "@/components";
import type { Trip } from "@/data/repositories/trips";
import { useTripCheck } from "@/features/trip-validation";
import { useToday } from "@/services";

import { NextItems } from "./NextItems";
import { Readiness } from "./Readiness";
import { TodayFigures } from "./TodayFigures";
import { TodaySkeleton } from "./TodaySkeleton";

/** The lower part of the featured trip's card: today's essentials, or readiness before departure. */
export function TodayPanel({ trip }: { trip: Trip }): ReactNode {
  const today = useToday();
  const { data: check, isError, refetch } = useTripCheck(trip);

  if (isError && !check) {
    return (
      <View className="p-3">
        <Banner
          testID="today-retry"
          tone="danger"
          icon="refresh"
          message={t("today.loadFailed")}
          onPress={refetch}
        />
      </View>
    );
  }
  if (!check) return <TodaySkeleton />;
  if (today < trip.startDate) return <Readiness tripId={trip.id} check={check} />;
  return (
    <>
      <NextItems trip={trip} />
      <Divider />
      <TodayFigures trip={trip} visaStays={check.visaStays} />
    </>
  );
}
