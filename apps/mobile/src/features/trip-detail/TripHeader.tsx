import { t } from "i18next";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { AvatarStack, CoverHeader, IconButton, Text } from "@/components";
import { formatTripDates, useCurrentTrip } from "@/features/trips";
import { useToday } from "@/services";

import { useTripMenu } from "./useTripMenu";

const EXPANDED_HEIGHT = 150;
/** On a shorter window, or with larger text, the expanded header leaves too little room for the plan. */
const MIN_EXPANDED_WINDOW_HEIGHT = 700;

export function TripHeader({ isExpanded }: { isExpanded: boolean }): ReactNode {
  const { trip, activeMembers } = useCurrentTrip();
  const { height, fontScale } = useWindowDimensions();
  const today = useToday();
  const showTripMenu = useTripMenu();
  const menuButton = (
    <IconButton
      testID="trip-menu"
      icon="ellipsis-horizontal"
      label={t("trips.menu.label")}
      variant="cover"
      onPress={showTripMenu}
    />
  );

  if (!isExpanded || height / fontScale < MIN_EXPANDED_WINDOW_HEIGHT) {
    return <CoverHeader cover={trip.cover} position="bottom" title={trip.name} actions={menuButton} />;
  }
  return (
    <CoverHeader cover={trip.cover} position="bottom" height={EXPANDED_HEIGHT} actions={menuButton}>
      <Text role="heading" variant="title" color="onCover" numberOfLines={2}>
        {trip.name}
      </Text>
      <View className="flex-row items-center gap-2">
        <Text variant="caption" weight={600} color="onCover" className="flex-1">
          {formatTripDates(trip, today)}
        </Text>
        <AvatarStack people={activeMembers} size={24} />
      </View>
    </CoverHeader>
  );
}
