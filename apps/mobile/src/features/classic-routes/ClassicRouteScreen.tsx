import { router } from "expo-router";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import {
  BottomBar,
  Button,
  ContentScreen,
  GroupedRow,
  Icon,
  SectionHeader,
  Stat,
  StatRow,
  Text,
  useDialogs,
} from "@/components";
import { useClassicRoute, useEstimateFormatter, type ClassicRoute } from "@/data/content";
import { useLocalMutation } from "@/data/mutations";
import { useDefaultCurrency } from "@/data/preferences";
import { buildClassicItinerary, createTripFromRoute } from "@/data/repositories/classic-routes";
import { listTripStops } from "@/domain/trip-route";
import { RouteMap } from "@/features/maps";
import { useOwnerName } from "@/features/trips";
import { useToday } from "@/services";
import { getItemVisual, playHaptic } from "@/theme";

function RouteSummary({ route, stopCount }: { route: ClassicRoute; stopCount: number }): ReactNode {
  const { t } = useTranslation();
  const formatEstimate = useEstimateFormatter();
  return (
    <View className="gap-2.5 pb-1.5">
      <Text role="heading" variant="title">
        {route.title}
      </Text>
      <StatRow>
        <Stat
          label={t("classicRoutes.length")}
          value={t("common.units.days", { count: route.days.length })}
        />
        <Stat label={t("classicRoutes.stops")} value={String(stopCount)} />
        <Stat label={t("classicRoutes.cost")} value={formatEstimate(route.estimatedCostUsd)} />
      </StatRow>
      <Text>{route.summary}</Text>
      <SectionHeader title={t("classicRoutes.dayByDay")} />
    </View>
  );
}

function DayPreview({ day, dayNumber }: { day: ClassicRoute["days"][number]; dayNumber: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View testID="classic-route-day" className="gap-1.5 p-3.5">
      <Text variant="subheading">{`${t("trips.dayNumber", { day: dayNumber })} · ${day.destination.name}`}</Text>
      {day.items.map((item, index) => {
        const { icon, color } = getItemVisual(item);
        return (
          <View key={index} className="flex-row gap-2">
            <Icon name={icon} color={color} size={16} />
            <Text variant="caption" color="textSecondary" className="flex-1">
              {item.title}
            </Text>
            <Text variant="caption" color="textSecondary" tabular>
              {item.time}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

function RoutePreview({ route }: { route: ClassicRoute }): ReactNode {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const today = useToday();
  const baseCurrency = useDefaultCurrency();
  const ownerName = useOwnerName();
  const stops = useMemo(() => listTripStops(buildClassicItinerary(route, today)), [route, today]);
  const creation = useLocalMutation(
    (context, startDate: string) =>
      createTripFromRoute(context, route, { startDate, baseCurrency, ownerName }),
    {
      onSuccess(trip) {
        playHaptic("success");
        // Going back from the new trip leads to Trips, not to this preview.
        router.dismissTo("/");
        router.push(`/trips/${trip.id}/itinerary`);
      },
    },
  );

  async function chooseStartDate(): Promise<void> {
    const startDate = await dialogs.pickDateTime({
      mode: "date",
      title: t("classicRoutes.startDate"),
      value: today,
    });
    if (startDate) creation.mutate(startDate);
  }

  return (
    <View testID="classic-route-screen" className="flex-1 bg-screen">
      <RouteMap stops={stops}>
        <FlatList
          data={route.days}
          initialNumToRender={3}
          contentContainerClassName="p-gutter"
          ListHeaderComponent={<RouteSummary route={route} stopCount={stops.length} />}
          renderItem={({ item, index }) => (
            <GroupedRow isFirst={index === 0} isLast={index === route.days.length - 1}>
              <DayPreview day={item} dayNumber={index + 1} />
            </GroupedRow>
          )}
          ListFooterComponent={
            <Text variant="caption" color="textSecondary" className="pt-3 text-center">
              {t("classicRoutes.costNote")}
            </Text>
          }
        />
      </RouteMap>
      <BottomBar>
        <Button
          testID="start-classic-route"
          icon="calendar-outline"
          title={t("classicRoutes.start")}
          isLoading={creation.isPending}
          onPress={chooseStartDate}
          className="flex-1"
        />
      </BottomBar>
    </View>
  );
}

export function ClassicRouteScreen({ routeId }: { routeId: string }): ReactNode {
  return (
    <ContentScreen query={useClassicRoute(routeId)}>
      {(route) => <RoutePreview route={route} />}
    </ContentScreen>
  );
}
