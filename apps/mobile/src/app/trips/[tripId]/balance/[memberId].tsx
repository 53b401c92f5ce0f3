import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { MemberBalanceScreen } from "@/features/expenses";

export default function MemberBalanceRoute(): ReactNode {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  return <MemberBalanceScreen memberId={memberId} />;
}
