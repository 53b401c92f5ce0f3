import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PlaceSearchScreen } from "@/features/places";

export default function PlaceSearchRoute(): ReactNode {
  const { category, destinationId } = useLocalSearchParams<{ category?: string; destinationId?: string }>();
  return <PlaceSearchScreen category={category} destinationId={destinationId} />;
}
