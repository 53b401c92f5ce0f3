import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { GuideSearchScreen } from "@/features/handbook";

export default function GuideSearchRoute(): ReactNode {
  const { country } = useLocalSearchParams<{ country?: string }>();
  return <GuideSearchScreen initialCountry={country?.toUpperCase() ?? null} />;
}
