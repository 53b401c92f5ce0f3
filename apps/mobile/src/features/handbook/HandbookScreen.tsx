import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import {
  Banner,
  IconButton,
  IconTile,
  PressableCard,
  QueryView,
  Skeleton,
  SkeletonBlock,
  TabScreen,
  Text,
  usePullToRefresh,
} from "@/components";
import { useCountries, useCountryOptions, usePacks } from "@/data/content";

import { CountryCard } from "./CountryCard";

const TOOLS = [
  { name: "converter", icon: "swap-horizontal", color: "primary" },
  { name: "phrases", icon: "chatbubbles", color: "stay" },
  { name: "emergency", icon: "medkit", color: "danger" },
] as const;

function ToolCards(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2.5">
      {TOOLS.map(({ name, icon, color }) => (
        <PressableCard
          key={name}
          testID={`tool-${name}`}
          className="flex-1 items-center gap-1.5 px-1 py-2.5"
          onPress={() => router.push(`/tools/${name}`)}
        >
          <IconTile icon={icon} color={color} size={36} />
          <Text variant="caption" weight={700} numberOfLines={1} adjustsFontSizeToFit>
            {t(`handbook.${name}.title`)}
          </Text>
        </PressableCard>
      ))}
    </View>
  );
}

function CountryGrid(): ReactNode {
  const { t } = useTranslation();
  const { status, refetch } = useCountries();
  const countries = useCountryOptions();
  const refreshProps = usePullToRefresh(refetch);

  return (
    <FlatList
      data={countries}
      keyExtractor={({ code }) => code}
      numColumns={2}
      initialNumToRender={4}
      {...refreshProps}
      contentContainerClassName="px-2.5 pb-3"
      ListHeaderComponent={
        <View className="gap-3 px-1.5 pb-1.5">
          {status !== "ready" && status !== "loading" && (
            <Banner
              testID="handbook-offline"
              icon="cloud-offline"
              message={t(status === "error" ? "common.errors.server" : "handbook.offlineBanner")}
            />
          )}
          <ToolCards />
        </View>
      }
      renderItem={({ item }) => (
        <View className="w-1/2 p-1.5">
          <CountryCard country={item} />
        </View>
      )}
    />
  );
}

function GridSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="gap-3 px-gutter">
        <SkeletonBlock className="h-20" />
        {[0, 1, 2].map((rowIndex) => (
          <View key={rowIndex} className="flex-row gap-3">
            <SkeletonBlock className="h-40 flex-1" />
            <SkeletonBlock className="h-40 flex-1" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

export function HandbookScreen(): ReactNode {
  const { t } = useTranslation();
  const searchButton = (
    <IconButton
      testID="search-guides"
      icon="search"
      label={t("handbook.search.title")}
      onPress={() => router.push("/guides/search")}
    />
  );
  return (
    <TabScreen testID="handbook-screen" title={t("handbook.title")} actions={searchButton}>
      <QueryView query={usePacks()} skeleton={<GridSkeleton />}>
        {() => <CountryGrid />}
      </QueryView>
    </TabScreen>
  );
}
