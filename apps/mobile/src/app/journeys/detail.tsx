import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { JourneyScreen, type JourneyParams } from "@/features/transport";

export default function JourneyRoute(): ReactNode {
  return <JourneyScreen {...useLocalSearchParams<JourneyParams>()} />;
}
