import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ClassicRouteScreen } from "@/features/classic-routes";

export default function ClassicRouteDetailRoute(): ReactNode {
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  return <ClassicRouteScreen routeId={routeId} />;
}
