import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { JourneySearchScreen, type SearchParams } from "@/features/transport";

export default function JourneySearchRoute(): ReactNode {
  return <JourneySearchScreen {...useLocalSearchParams<SearchParams>()} />;
}
