import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PlaceScreen } from "@/features/places";

export default function PlaceRoute(): ReactNode {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  return <PlaceScreen placeId={placeId} />;
}
