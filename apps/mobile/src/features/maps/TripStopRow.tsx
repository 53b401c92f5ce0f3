import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ListRow, Text } from "@/components";
import type { TripStop } from "@/domain/trip-route";
import { formatDateRange } from "@/i18n";
import { useServices, useToday } from "@/services";

import { useMapAreaState } from "./map-area-hooks";
import { createMapArea } from "./map-area-store";
import { MapAreaActions, MapAreaStatus } from "./MapAreaActions";

export function TripStopRow({
  stop,
  number,
  onPress,
}: {
  stop: TripStop;
  number: number;
  onPress(): void;
}): ReactNode {
  const { offlineMaps } = useServices();
  const today = useToday();
  const { destination, arrivalMode } = stop;
  const entry = useMapAreaState().entries[destination.id];
  return (
    <ListRow
      testID={`trip-stop-${number}`}
      title={destination.name}
      subtitle={
        <>
          <Text variant="caption" color="textSecondary">
            {formatDateRange(stop, today)}
            {arrivalMode && ` · ${t(`common.modes.${arrivalMode}`)}`}
          </Text>
          {entry && <MapAreaStatus entry={entry} />}
        </>
      }
      leading={
        <View className="min-h-8 min-w-8 items-center justify-center rounded-pill bg-primary-subtle px-1">
          <Text variant="caption" weight={700} color="primary">
            {number}
          </Text>
        </View>
      }
      action={offlineMaps && <MapAreaActions area={createMapArea(destination)} entry={entry} />}
      hasChevron={!offlineMaps}
      onPress={onPress}
    />
  );
}
