import { RADII } from "@slowboat/tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BackButton, OutlineMap } from "@/components";
import { listStopDestinations, type TripStop } from "@/domain/trip-route";

export function openDestination(destinationId: string): void {
  router.push(`/destinations/${destinationId}`);
}

/** A move with no planned ride is a dashed line. */
export function RouteMap({ stops }: { stops: TripStop[] }): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View className="h-[52%]">
      <OutlineMap
        testID="trip-overview-map"
        label={t("maps.overview.title")}
        pins={listStopDestinations(stops).map(({ id, name, lat, lon }) => ({
          id,
          label: name,
          lat,
          lon,
          number: stops.findIndex(({ destination }) => destination.id === id) + 1,
        }))}
        lines={stops.slice(1).map(({ destination, arrivalMode }, index) => ({
          coordinates: [stops[index].destination, destination],
          isDashed: arrivalMode === null,
        }))}
        padding={{ top, bottom: RADII.sheet }}
        onPinPress={openDestination}
      />
      <View className="absolute left-3.5 mt-1.5" style={{ top }}>
        <BackButton />
      </View>
    </View>
  );
}
