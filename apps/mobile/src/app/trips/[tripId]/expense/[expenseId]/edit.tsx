import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { EditExpenseScreen } from "@/features/expenses";

export default function EditExpenseRoute(): ReactNode {
  const { expenseId } = useLocalSearchParams<{ expenseId: string }>();
  return <EditExpenseScreen expenseId={expenseId} />;
}
