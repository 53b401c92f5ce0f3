import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { DestinationScreen } from "@/features/explore";

export default function DestinationRoute(): ReactNode {
  const { destinationId } = useLocalSearchParams<{ destinationId: string }>();
  return <DestinationScreen destinationId={destinationId} />;
}
