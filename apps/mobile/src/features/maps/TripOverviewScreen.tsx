import { SCREEN_GUTTER } from "@slowboat/tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  BottomBar,
  Button,
  EmptyState,
  GroupedRow,
  QueryScreen,
  Screen,
  Stat,
  StatRow,
  Text,
} from "@/components";
import { countDays } from "@/domain/dates";
import { computeRouteMeters, listStopDestinations, type TripStop } from "@/domain/trip-route";
import { useCurrentTrip, useTripStops } from "@/features/trips";
import { formatDistance } from "@/i18n";
import { useServices } from "@/services";

import { openDestination } from "./navigation";
import { RouteMap } from "./RouteMap";
import { TripMapsButton } from "./TripMapsButton";
import { TripStopRow } from "./TripStopRow";

function RouteSummary({ stops }: { stops: TripStop[] }): ReactNode {
  const { t } = useTranslation();
  const { trip } = useCurrentTrip();
  return (
    <View className="gap-2 pb-3">
      <Text role="heading" variant="title">
        {trip.name}
      </Text>
      <StatRow>
        <Stat label={t("maps.overview.stops")} value={String(stops.length)} />
        <Stat label={t("maps.overview.length")} value={t("common.units.days", { count: countDays(trip) })} />
        {stops.length > 1 && (
          <Stat label={t("maps.overview.distance")} value={formatDistance(computeRouteMeters(stops))} />
        )}
      </StatRow>
    </View>
  );
}

function TripOverview({ stops }: { stops: TripStop[] }): ReactNode {
  const { t } = useTranslation();
  const { trip } = useCurrentTrip();
  const { offlineMaps } = useServices();
  const { bottom } = useSafeAreaInsets();

  if (stops.length === 0) {
    return (
      <Screen testID="trip-overview-screen" title={t("maps.overview.title")}>
        <EmptyState
          illustration="no-trips"
          title={t("maps.overview.emptyTitle")}
          message={t("maps.overview.emptyMessage")}
        >
          <Button
            testID="open-itinerary"
            title={t("maps.overview.emptyAction")}
            onPress={() => router.dismissTo(`/trips/${trip.id}/itinerary`)}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <View testID="trip-overview-screen" className="flex-1 bg-screen">
      <RouteMap stops={stops}>
        <FlatList
          data={stops}
          initialNumToRender={4}
          contentContainerStyle={{ padding: SCREEN_GUTTER, paddingBottom: SCREEN_GUTTER + bottom }}
          ListHeaderComponent={<RouteSummary stops={stops} />}
          renderItem={({ item, index }) => (
            <GroupedRow isFirst={index === 0} isLast={index === stops.length - 1}>
              <TripStopRow
                stop={item}
                number={index + 1}
                onPress={() => openDestination(item.destination.id)}
              />
            </GroupedRow>
          )}
        />
      </RouteMap>
      {offlineMaps && (
        <BottomBar>
          <TripMapsButton destinations={listStopDestinations(stops)} />
        </BottomBar>
      )}
    </View>
  );
}

export function TripOverviewScreen(): ReactNode {
  const query = useTripStops(useCurrentTrip().trip);
  return <QueryScreen query={query}>{(stops) => <TripOverview stops={stops} />}</QueryScreen>;
}
