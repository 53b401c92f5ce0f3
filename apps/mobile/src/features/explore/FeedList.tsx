import { router } from "expo-router";
import { t } from "i18next";
import type { ReactNode } from "react";
import { FlatList, View } from "react-native";

import { Button, Card, EmptyState, IconTile, ListRow, SkeletonRows, usePullToRefresh } from "@/components";
import type { FeedItem, PagedContentQuery } from "@/data/content";
import type { PlaceCategory } from "@/domain/itinerary";
import { PLACE_CATEGORY_VISUALS } from "@/theme";

import { ArticleCard } from "./articles/ArticleCard";
import { openCategorySearch } from "./navigation";
import { StoryStrip } from "./stories/StoryStrip";

const LARGE_CARD_INTERVAL = 5;

interface FeedListProps {
  category: PlaceCategory | undefined;
  articles: PagedContentQuery<FeedItem>;
  stories: PagedContentQuery<FeedItem>;
  onClearCategory(): void;
}

function CategorySearchRow({ category }: { category: PlaceCategory }): ReactNode {
  return (
    <Card className="mx-gutter">
      <ListRow
        testID="open-category-search"
        hasChevron
        title={t(`explore.categorySearch.${category}`)}
        subtitle={t("explore.categorySearchHint")}
        leading={<IconTile {...PLACE_CATEGORY_VISUALS[category]} />}
        onPress={() => openCategorySearch(category)}
      />
    </Card>
  );
}

function ClassicRoutesRow(): ReactNode {
  return (
    <Card>
      <ListRow
        testID="open-classic-routes"
        hasChevron
        title={t("classicRoutes.title")}
        subtitle={t("classicRoutes.hint")}
        leading={<IconTile icon="trail-sign" color="primary" isFilled />}
        onPress={() => router.push("/classic-routes")}
      />
    </Card>
  );
}

export function FeedList({ category, articles, stories, onClearCategory }: FeedListProps): ReactNode {
  const refreshProps = usePullToRefresh(() => Promise.all([articles.refetch(), stories.refetch()]));

  return (
    <FlatList
      testID="feed"
      data={articles.data}
      initialNumToRender={3}
      windowSize={5}
      contentContainerClassName="grow gap-3 pb-6 pt-1"
      {...refreshProps}
      onEndReached={articles.loadMore}
      ListHeaderComponent={
        <View className="gap-3">
          {category && <CategorySearchRow category={category} />}
          <StoryStrip stories={stories.data ?? []} onEndReached={stories.loadMore} />
        </View>
      }
      renderItem={({ item, index }) => (
        <View className="gap-3 px-gutter">
          <ArticleCard article={item} isLarge={index % LARGE_CARD_INTERVAL === 0} />
          {index === 0 && !category && <ClassicRoutesRow />}
        </View>
      )}
      ListEmptyComponent={
        <EmptyState
          illustration="no-results"
          title={t("explore.empty.title")}
          message={t("explore.empty.message")}
        >
          {category && (
            <Button
              testID="clear-category"
              variant="secondary"
              title={t("explore.empty.action")}
              onPress={onClearCategory}
            />
          )}
        </EmptyState>
      }
      ListFooterComponent={articles.isLoadingMore ? <SkeletonRows rowCount={1} /> : null}
    />
  );
}
