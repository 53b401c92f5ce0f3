import { t } from "i18next";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AvatarStack, Badge, Card, Cover, Text } from "@/components";
import type { TripWithMembers } from "@/data/repositories/trips";
import { countDays, getDayOffset } from "@/domain/dates";
import { filterActiveMembers } from "@/domain/trips";
import { useItineraryLink } from "@/features/itinerary";
import { ReminderPrompt } from "@/features/reminders";
import { TodayPanel } from "@/features/today";
import { SyncBadge } from "@/features/trips";
import { formatDateRange } from "@/i18n";
import { useToday } from "@/services";

import { CountryFlags } from "./CountryFlags";

/** The large card of the current trip, or of the next one. */
export function FeaturedTripCard({ trip, members }: TripWithMembers): ReactNode {
  const today = useToday();
  const linkProps = useItineraryLink(trip.id);
  const dayOffset = getDayOffset(trip.startDate, today);
  const progressLabel =
    dayOffset < 0
      ? t("trips.countdown", { count: -dayOffset })
      : t("trips.dayOfTrip", { day: dayOffset + 1, dayCount: countDays(trip) });

  return (
    <View className="gap-3">
      <Card>
        <Pressable testID="trip-card" role="button" {...linkProps} className="active:opacity-90">
          <Cover name={trip.cover} hasScrim position="bottom" className="min-h-56 justify-between gap-6 p-3">
            <View className="flex-row flex-wrap justify-between gap-2">
              <Badge label={progressLabel} tone="accent" />
              <SyncBadge trip={trip} isOnCover />
            </View>
            <View className="pl-1">
              <Text variant="title" color="onCover" numberOfLines={3}>
                {trip.name}
              </Text>
              <View className="flex-row items-center gap-2">
                <CountryFlags countries={trip.countries} color="onCover" />
                <Text variant="caption" weight={600} color="onCover" className="flex-1">
                  {formatDateRange(trip, today)}
                </Text>
                <AvatarStack people={filterActiveMembers(members)} size={28} />
              </View>
            </View>
          </Cover>
        </Pressable>
        <TodayPanel trip={trip} />
      </Card>
      <ReminderPrompt trip={trip} />
    </View>
  );
}
