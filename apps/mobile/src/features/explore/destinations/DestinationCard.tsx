import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge, Cover, Flag, PressableCard, Text } from "@/components";
import { openDestination } from "@/features/maps";
import { formatDuration } from "@/i18n";
import { TRANSPORT_MODE_ICONS } from "@/theme";

import type { DestinationSuggestion } from "./suggestions";

export function DestinationCard({ destination, route }: DestinationSuggestion): ReactNode {
  return (
    <PressableCard
      testID={route ? "suggestion-card" : "destination-card"}
      onPress={() => openDestination(destination.id)}
      className="flex-row gap-3 p-2 pr-3"
    >
      <Cover name={destination.cover} className="min-h-[84px] w-[84px] rounded-tile" />
      <View className="flex-1 items-start justify-center gap-0.5 py-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="subheading" className="pr-1">
            {destination.name}
          </Text>
          <Flag country={destination.country} width={15} />
          <Text variant="caption" color="textSecondary">
            {destination.countryName}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={route ? 2 : 3} className="pb-0.5">
          {destination.summary}
        </Text>
        {route && (
          <Badge
            tone="primary"
            icon={TRANSPORT_MODE_ICONS[route.mode]}
            label={`${t(`common.modes.${route.mode}`)} · ${formatDuration(route.durationMin)}`}
          />
        )}
      </View>
    </PressableCard>
  );
}
