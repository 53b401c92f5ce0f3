import type { ReactNode } from "react";
import { View } from "react-native";

import { AvatarStack, Cover, PressableCard, Text } from "@/components";
import type { TripWithMembers } from "@/data/repositories/trips";
import { filterActiveMembers } from "@/domain/trips";
import { useItineraryLink } from "@/features/itinerary";
import { formatTripDates, SyncBadge } from "@/features/trips";
import { useToday } from "@/services";

import { CountryFlags } from "./CountryFlags";

export function TripCard({ trip, members }: TripWithMembers): ReactNode {
  const today = useToday();
  const linkProps = useItineraryLink(trip.id);
  return (
    <PressableCard testID="trip-card" {...linkProps} className="flex-row gap-3 p-2 pr-3">
      <Cover name={trip.cover} className="min-h-[84px] w-[84px] rounded-tile" />
      <View className="flex-1 justify-center py-1">
        <Text variant="subheading" numberOfLines={2}>
          {trip.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatTripDates(trip, today)}
        </Text>
        <View className="flex-row items-end gap-1 pt-1.5">
          <View className="min-h-7 flex-1 flex-row flex-wrap content-center items-center gap-1.5">
            <CountryFlags countries={trip.countries} />
            <SyncBadge trip={trip} />
          </View>
          <AvatarStack people={filterActiveMembers(members)} size={24} />
        </View>
      </View>
    </PressableCard>
  );
}
