import { router } from "expo-router";
import { t } from "i18next";
import { useMemo, type ReactNode } from "react";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Flag, PressableCard, SectionHeader, Text } from "@/components";
import type { Guide } from "@/data/content";
import { buildExcerpt, listGuideTopics, searchTopics, type GuideTopic } from "@/domain/guides";

function TopicCard({ topic, query }: { topic: GuideTopic; query: string }): ReactNode {
  const sectionName = t(`handbook.guide.sections.${topic.section}`);
  return (
    <PressableCard
      testID="guide-result"
      className="mt-2.5 gap-1 px-3.5 py-3"
      onPress={() => router.push(`/guides/${topic.country}?section=${topic.section}&topic=${topic.index}`)}
    >
      <View className="flex-row items-center gap-1.5">
        <Flag country={topic.country} width={18} />
        <Text variant="label" color="textSecondary" className="flex-1">
          {topic.countryName} · {sectionName}
        </Text>
      </View>
      <Text variant="subheading">{topic.heading ?? sectionName}</Text>
      <Text variant="caption" color="textSecondary" numberOfLines={3}>
        {buildExcerpt(topic.text, query).map(({ text, isMatch }, index) =>
          isMatch ? (
            <Text key={index} variant="caption" weight={700} color="primary">{`${text} `}</Text>
          ) : (
            `${text} `
          ),
        )}
      </Text>
    </PressableCard>
  );
}

interface TopicResultsProps {
  guides: Guide[];
  query: string;
  empty: ReactNode;
}

export function TopicResults({ guides, query, empty }: TopicResultsProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const topics = useMemo(() => guides.flatMap(listGuideTopics), [guides]);
  const matches = useMemo(() => searchTopics(topics, query), [topics, query]);

  if (matches.length === 0) return empty;
  return (
    <FlatList
      key={query}
      data={matches}
      keyExtractor={({ country, section, index }) => `${country}/${section}/${index}`}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="px-gutter pt-2"
      ListHeaderComponent={
        <SectionHeader variant="label" title={t("handbook.search.resultCount", { count: matches.length })} />
      }
      ListFooterComponent={<View style={{ height: bottom }} />}
      renderItem={({ item }) => <TopicCard topic={item} query={query} />}
    />
  );
}
