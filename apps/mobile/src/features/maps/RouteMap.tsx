import { RADII } from "@slowboat/tokens";
import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BackButton, OutlineMap } from "@/components";
import { listStopDestinations, type TripStop } from "@/domain/trip-route";
import { openDestination } from "./navigation";

/** Draws the route above a sheet that holds `children`. A move with no planned ride is a dashed line. */
export function RouteMap({ stops, children }: { stops: TripStop[]; children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <>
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
      <View
        className="flex-1 overflow-hidden rounded-t-sheet border-t border-border bg-screen"
        style={{ marginTop: -RADII.sheet }}
      >
        {children}
      </View>
    </>
  );
}
