import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { StoryScreen } from "@/features/explore";

export default function StoryRoute(): ReactNode {
  const { storyId } = useLocalSearchParams<{ storyId: string }>();
  return <StoryScreen storyId={storyId} />;
}
