import { SCREEN_GUTTER } from "@slowboat/tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import {
  Badge,
  ContentView,
  Cover,
  Flag,
  OfflineState,
  PressableCard,
  SavedResultsBanner,
  Screen,
  Text,
  useListBottomPadding,
} from "@/components";
import { useClassicRoutes, useEstimateFormatter, type ClassicRoute } from "@/data/content";

function ClassicRouteCard({ route }: { route: ClassicRoute }): ReactNode {
  const { t } = useTranslation();
  const formatEstimate = useEstimateFormatter();
  return (
    <PressableCard
      testID={`classic-route-${route.id}`}
      onPress={() => router.push(`/classic-routes/${route.id}`)}
    >
      <Cover name={route.cover} className="h-36 flex-row items-start justify-between gap-2 p-3">
        <Badge tone="accent" label={t("common.units.days", { count: route.days.length })} />
        <Badge tone="cover" label={formatEstimate(route.estimatedCostUsd)} />
      </Cover>
      <View className="gap-0.5 p-3.5">
        <View className="flex-row items-center gap-1">
          <Text variant="heading" className="flex-1">
            {route.title}
          </Text>
          {route.countries.map((country) => (
            <Flag key={country} country={country} />
          ))}
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {route.summary}
        </Text>
      </View>
    </PressableCard>
  );
}

export function ClassicRoutesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useClassicRoutes({});
  const paddingBottom = useListBottomPadding();
  return (
    <Screen testID="classic-routes-screen" title={t("classicRoutes.title")}>
      <SavedResultsBanner query={query} className="px-gutter pb-2.5" />
      <ContentView query={query} offline={<OfflineState subject="page" onRetry={query.refetch} />}>
        {(routes) => (
          <FlatList
            data={routes}
            initialNumToRender={3}
            contentContainerStyle={{ gap: 12, paddingHorizontal: SCREEN_GUTTER, paddingBottom }}
            onEndReached={query.loadMore}
            ListHeaderComponent={<Text color="textSecondary">{t("classicRoutes.intro")}</Text>}
            renderItem={({ item }) => <ClassicRouteCard route={item} />}
          />
        )}
      </ContentView>
    </Screen>
  );
}
