import { t } from "i18next";
import type { ReactNode } from "react";
import { FlatList, Pressable } from "react-native";

import { Cover, Text } from "@/components";
import type { FeedItem } from "@/data/content";

import { openFeedItem } from "../navigation";

export function StoryStrip({
  stories,
  onEndReached,
}: {
  stories: FeedItem[];
  onEndReached?(): void;
}): ReactNode {
  if (stories.length === 0) return null;
  return (
    <FlatList
      horizontal
      data={stories}
      initialNumToRender={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2.5 px-gutter"
      onEndReached={onEndReached}
      renderItem={({ item }) => (
        <Pressable
          testID="story-card"
          role="button"
          aria-label={t("explore.story.open", { title: item.title })}
          onPress={() => openFeedItem(item)}
          className="active:opacity-80"
        >
          <Cover name={item.cover} hasScrim className="h-[140px] w-[104px] justify-end rounded-card p-2.5">
            <Text variant="caption" weight={700} color="onCover" numberOfLines={3}>
              {item.title}
            </Text>
          </Cover>
        </Pressable>
      )}
    />
  );
}
