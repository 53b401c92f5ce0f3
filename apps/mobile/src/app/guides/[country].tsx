import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { GuideScreen } from "@/features/handbook";

export default function GuideRoute(): ReactNode {
  const { country, section, topic } = useLocalSearchParams<{
    country: string;
    section?: string;
    topic?: string;
  }>();
  return (
    <GuideScreen
      country={country.toUpperCase()}
      initialSection={section}
      initialTopicIndex={topic ? Number(topic) : undefined}
    />
  );
}
