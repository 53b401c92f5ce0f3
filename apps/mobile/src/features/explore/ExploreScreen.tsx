import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import {
  Chip,
  ChipRow,
  ContentView,
  Icon,
  SavedResultsBanner,
  Skeleton,
  SkeletonBlock,
  TabScreen,
  Text,
} from "@/components";
import { useFeed } from "@/data/content";
import { PLACE_CATEGORIES, type PlaceCategory } from "@/domain/itinerary";

import { FeedList } from "./FeedList";

const ARTICLE_PAGE_SIZE = 10;

function FeedSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="gap-3 px-gutter pt-1">
        <View className="flex-row gap-2.5">
          {[0, 1, 2].map((index) => (
            <SkeletonBlock key={index} className="h-[140px] flex-1" />
          ))}
        </View>
        <SkeletonBlock className="h-64" />
      </View>
    </Skeleton>
  );
}

export function ExploreScreen(): ReactNode {
  const { t } = useTranslation();
  const [category, setCategory] = useState<PlaceCategory>();
  const articles = useFeed({ kind: "article", category, limit: ARTICLE_PAGE_SIZE });
  const stories = useFeed({ kind: "story", category });

  return (
    <TabScreen testID="explore-screen" title={t("explore.title")}>
      <View className="gap-2 pb-1">
        <Pressable
          testID="where-next"
          role="button"
          onPress={() => router.push("/destinations")}
          className="mx-gutter min-h-12 flex-row items-center gap-2.5 rounded-pill border border-border bg-surface px-3.5 active:opacity-70"
        >
          <Icon name="search" size={18} color="textSecondary" />
          <Text color="textSecondary">{t("explore.whereNext")}</Text>
        </Pressable>
        <SavedResultsBanner query={articles} className="px-gutter pt-1" />
        <ChipRow>
          <Chip
            testID="feed-category-all"
            label={t("explore.all")}
            isSelected={!category}
            onPress={() => setCategory(undefined)}
          />
          {PLACE_CATEGORIES.map((value) => (
            <Chip
              key={value}
              testID={`feed-category-${value}`}
              label={t(`places.categories.${value}`)}
              isSelected={value === category}
              onPress={() => setCategory(value)}
            />
          ))}
        </ChipRow>
      </View>
      <ContentView query={articles} skeleton={<FeedSkeleton />}>
        {() => (
          <FeedList
            key={category}
            category={category}
            articles={articles}
            stories={stories}
            onClearCategory={() => setCategory(undefined)}
          />
        )}
      </ContentView>
    </TabScreen>
  );
}
