import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  Button,
  ContentScreen,
  Markdown,
  OfflineState,
  Skeleton,
  SkeletonBlock,
  useDialogs,
  useDeferredRows,
} from "@/components";
import { useGuide, type Guide } from "@/data/content";
import { GUIDE_SECTIONS, splitTopics, type GuideSection } from "@/domain/guides";
import { getCountryName } from "@/i18n";

import { COLLAPSE_OFFSET, GuideHeader } from "./GuideHeader";
import { SectionFacts } from "./SectionFacts";
import { SourcesSheet } from "./SourcesSheet";

const TOPIC_SCROLL_MARGIN = 8;

interface GuideLocation {
  /** An unknown section opens the first one. */
  initialSection?: string;
  /** The topic of `initialSection` to scroll to. */
  initialTopicIndex?: number;
}

function GuideReader({
  guide,
  initialSection,
  initialTopicIndex,
}: GuideLocation & { guide: Guide }): ReactNode {
  const { t } = useTranslation();
  const { openOverlay } = useDialogs();
  const { bottom } = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);
  const [{ section, topicIndex }, setLocation] = useState({
    section: GUIDE_SECTIONS.find((name) => name === initialSection) ?? GUIDE_SECTIONS[0],
    topicIndex: initialTopicIndex,
  });
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [topicOffset, setTopicOffset] = useState<number>();
  // The section's facts fill most of the screen.
  const topics = useDeferredRows(
    splitTopics(guide.sections[section]),
    topicIndex === undefined ? 1 : Infinity,
  );
  const nextSection = GUIDE_SECTIONS.at(GUIDE_SECTIONS.indexOf(section) + 1);

  useEffect(() => {
    if (topicOffset === undefined) return;
    scrollView.current?.scrollTo({ y: COLLAPSE_OFFSET + topicOffset - TOPIC_SCROLL_MARGIN, animated: false });
  }, [topicOffset]);

  function selectSection(newSection: GuideSection): void {
    setLocation({ section: newSection, topicIndex: undefined });
    if (isCollapsed) scrollView.current?.scrollTo({ y: COLLAPSE_OFFSET, animated: false });
  }

  return (
    <View testID="guide-screen" className="flex-1 bg-screen">
      <ScrollView
        ref={scrollView}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(Math.ceil(nativeEvent.contentOffset.y) >= COLLAPSE_OFFSET)
        }
      >
        <View aria-hidden={isCollapsed}>
          <GuideHeader guide={guide} section={section} onSectionChange={selectSection} />
        </View>
        <View key={section} className="gap-3 px-gutter py-3" style={{ marginBottom: bottom }}>
          <SectionFacts guide={guide} section={section} />
          {topics.map((markdown, index) => (
            <View
              key={index}
              onLayout={
                index === topicIndex
                  ? ({ nativeEvent: { layout } }) => setTopicOffset((offset) => offset ?? layout.y)
                  : undefined
              }
            >
              <Markdown>{markdown}</Markdown>
            </View>
          ))}
          <View className="gap-1 pt-3">
            {nextSection && (
              <Button
                testID="next-section"
                variant="secondary"
                title={t("handbook.guide.nextSection", {
                  section: t(`handbook.guide.sections.${nextSection}`),
                })}
                onPress={() => selectSection(nextSection)}
              />
            )}
            <Button
              testID="guide-sources"
              variant="neutral"
              size="small"
              icon="library-outline"
              title={t("handbook.guide.sources")}
              onPress={() => openOverlay((close) => <SourcesSheet sources={guide.sources} onClose={close} />)}
            />
          </View>
        </View>
      </ScrollView>
      {isCollapsed && (
        <View className="absolute inset-x-0 top-0">
          <GuideHeader guide={guide} section={section} isCompact onSectionChange={selectSection} />
        </View>
      )}
    </View>
  );
}

function GuideSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="gap-3 px-gutter pt-1">
        <SkeletonBlock className="h-36" />
        <SkeletonBlock className="h-16" />
        <SkeletonBlock className="h-32" />
        <SkeletonBlock className="h-5 w-2/5" />
        <SkeletonBlock className="h-3.5" />
        <SkeletonBlock className="h-3.5 w-4/5" />
      </View>
    </Skeleton>
  );
}

export function GuideScreen({ country, ...location }: GuideLocation & { country: string }): ReactNode {
  const query = useGuide(country);
  return (
    <ContentScreen
      query={query}
      title={getCountryName(country)}
      skeleton={<GuideSkeleton />}
      offline={<OfflineState subject="guide" onRetry={query.refetch} />}
    >
      {(guide) => <GuideReader guide={guide} {...location} />}
    </ContentScreen>
  );
}
