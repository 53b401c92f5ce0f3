import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { PressableCard, Text } from "@/components";
import type { FeedItem } from "@/data/content";

import { openFeedItem } from "../navigation";
import { Thumbnail } from "../Thumbnail";

export function ArticleLabel({ article }: { article: FeedItem }): ReactNode {
  return (
    <Text variant="label" color="primary">
      {t("explore.readingTime", {
        category: t(`places.categories.${article.category}`),
        minutes: article.readingMinutes,
      })}
    </Text>
  );
}

export function ArticleCard({ article, isLarge }: { article: FeedItem; isLarge?: boolean }): ReactNode {
  return (
    <PressableCard
      testID="article-card"
      onPress={() => openFeedItem(article)}
      className={isLarge ? "" : "flex-row gap-3 p-2"}
    >
      <Thumbnail
        cover={article.cover}
        photos={article.photos}
        className={isLarge ? "h-[168px]" : "min-h-[92px] w-[92px] rounded-tile"}
      />
      <View className={`justify-center gap-0.5 ${isLarge ? "p-3.5" : "flex-1 py-1 pr-1"}`}>
        <ArticleLabel article={article} />
        <Text variant={isLarge ? "heading" : "subheading"} numberOfLines={2}>
          {article.title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {article.summary}
        </Text>
      </View>
    </PressableCard>
  );
}
