import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PhrasesScreen } from "@/features/handbook";

export default function PhrasesRoute(): ReactNode {
  const { country } = useLocalSearchParams<{ country?: string }>();
  return <PhrasesScreen initialCountry={country?.toUpperCase()} />;
}
