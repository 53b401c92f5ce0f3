import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { TripScreen } from "@/features/trip-detail";

export default function TripRoute(): ReactNode {
  const { section } = useLocalSearchParams<{ section: string }>();
  return <TripScreen section={section} />;
}
