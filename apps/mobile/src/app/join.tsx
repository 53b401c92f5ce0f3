import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { JoinScreen } from "@/features/members";

export default function JoinRoute(): ReactNode {
  const linkedCode = String(useLocalSearchParams().code ?? "");
  return <JoinScreen key={linkedCode} linkedCode={linkedCode} />;
}
