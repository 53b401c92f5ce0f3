import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NewExpenseScreen } from "@/features/expenses";

export default function NewExpenseRoute(): ReactNode {
  return <NewExpenseScreen searchParams={useLocalSearchParams()} />;
}
