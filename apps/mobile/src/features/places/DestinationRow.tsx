import type { ReactNode } from "react";
import { View } from "react-native";

import { Cover, Flag, ListRow, Text } from "@/components";
import type { Destination } from "@/data/content";

export function DestinationRow({
  destination,
  onPress,
}: {
  destination: Destination;
  onPress(): void;
}): ReactNode {
  return (
    <ListRow
      testID={`destination-${destination.id}`}
      title={destination.name}
      subtitle={
        <View className="flex-row items-center gap-1.5">
          <Flag country={destination.country} width={16} />
          <Text variant="caption" color="textSecondary" numberOfLines={1} className="shrink">
            {destination.countryName}
          </Text>
        </View>
      }
      leading={<Cover name={destination.cover} className="h-11 w-11 rounded-tile" />}
      onPress={onPress}
    />
  );
}
