import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  BackButton,
  Button,
  ContentScreen,
  Cover,
  IconButton,
  LightStatusBar,
  navigateBack,
  NotFoundScreen,
  Text,
} from "@/components";
import { useFeedItem, type FeedItem } from "@/data/content";
import { openPlace } from "@/features/places";

import { StoryProgress } from "./StoryProgress";

const HOLD_DELAY_MS = 250;

function StoryViewer({ story }: { story: FeedItem }): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [frameIndex, setFrameIndex] = useState(0);
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const [isHeld, setIsHeld] = useState(false);
  const { cover, heading, text, placeId } = story.frames[frameIndex];

  function showFrame(index: number): void {
    if (index === story.frames.length) navigateBack();
    else setFrameIndex(Math.max(0, index));
  }

  const renderTapArea = (direction: "previous" | "next", index: number, className: string): ReactNode => (
    <Pressable
      testID={`story-${direction}`}
      role="button"
      aria-label={t(`explore.story.${direction}`)}
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => showFrame(index)}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      className={className}
    />
  );

  return (
    <View
      testID="story-screen"
      className="flex-1 bg-scrim"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <LightStatusBar />
      <StoryProgress
        frameIndex={frameIndex}
        frameCount={story.frames.length}
        isPlaying={isFocused && !isPaused && !isHeld}
        onFrameEnd={() => showFrame(frameIndex + 1)}
      />
      <View className="flex-row items-center py-1 pl-gutter pr-1.5">
        <Text role="heading" variant="subheading" color="onCover" numberOfLines={1} className="flex-1">
          {story.title}
        </Text>
        <IconButton
          testID="story-pause"
          icon={isPaused ? "play" : "pause"}
          label={t(isPaused ? "explore.story.play" : "explore.story.pause")}
          variant="cover"
          onPress={() => setIsPaused(!isPaused)}
        />
        <BackButton variant="cover" isClose />
      </View>
      <View className="flex-1">
        <Cover name={cover} className="mx-2 flex-1 rounded-sheet" />
        <View accessible aria-live="polite" className="min-h-40 gap-1.5 px-5 pt-5">
          <Text variant="title" color="onCover">
            {heading}
          </Text>
          <Text color="onCover">{text}</Text>
        </View>
        <View className="absolute inset-0 flex-row">
          {renderTapArea("previous", frameIndex - 1, "w-1/3")}
          {renderTapArea("next", frameIndex + 1, "flex-1")}
        </View>
      </View>
      <View className="min-h-[74px] px-gutter py-3">
        {placeId !== null && (
          <Button
            testID="story-place"
            variant="secondary"
            icon="location"
            title={t("explore.story.openPlace")}
            onPress={() => openPlace(placeId)}
          />
        )}
      </View>
    </View>
  );
}

export function StoryScreen({ storyId }: { storyId: string }): ReactNode {
  return (
    <ContentScreen query={useFeedItem(storyId)}>
      {({ item }) => (item.kind === "story" ? <StoryViewer story={item} /> : <NotFoundScreen />)}
    </ContentScreen>
  );
}
