import { router } from "expo-router";
import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Card,
  IconButton,
  QueryView,
  SegmentedControl,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
  useStableCallback,
} from "@/components";
import { useCurrentTrip } from "@/features/trips";

import { BalancesView } from "./balances/BalancesView";
import { useLedger } from "./queries";
import { SpendingView } from "./spending/SpendingView";
import { useCsvExport } from "./useCsvExport";

const VIEWS = ["spending", "balances"] as const;
type ExpensesView = (typeof VIEWS)[number];

function ExpensesSkeleton(): ReactNode {
  return (
    <>
      <Skeleton>
        <Card className="mx-gutter gap-3 p-4">
          <SkeletonBlock className="h-9 w-2/5" />
          <SkeletonBlock className="h-2.5" />
          <SkeletonBlock className="h-9 w-4/5" />
          <SkeletonBlock className="h-32" />
        </Card>
      </Skeleton>
      <SkeletonRows rowCount={2} />
    </>
  );
}

interface ToolbarProps {
  view: ExpensesView;
  hasExpenses: boolean;
  onViewChange(view: ExpensesView): void;
  onExport(): void;
}

const Toolbar = memo(function Toolbar({
  view,
  hasExpenses,
  onViewChange,
  onExport,
}: ToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { trip } = useCurrentTrip();
  return (
    <View className="flex-row items-center gap-0.5 py-3 pl-gutter pr-3.5">
      <View className="flex-1 pr-1">
        <SegmentedControl
          testID="expenses-view"
          options={VIEWS.map((value) => ({ value, label: t(`expenses.views.${value}`) }))}
          value={view}
          onChange={onViewChange}
        />
      </View>
      <IconButton
        testID="search-expenses"
        icon="search"
        label={t("expenses.search.title")}
        isDisabled={!hasExpenses}
        onPress={() => router.push(`/trips/${trip.id}/expense/search`)}
      />
      <IconButton
        testID="export-expenses"
        icon="share-outline"
        label={t("expenses.csv.export")}
        isDisabled={!hasExpenses}
        onPress={onExport}
      />
    </View>
  );
});

export function ExpensesScreen(): ReactNode {
  const [view, setView] = useState<ExpensesView>("spending");
  const query = useLedger();
  const exportCsv = useCsvExport();
  const expenses = query.data?.expenses ?? [];
  const exportExpenses = useStableCallback(() => exportCsv(expenses));

  return (
    <View testID="expenses-screen" className="flex-1">
      <Toolbar
        view={view}
        hasExpenses={expenses.length > 0}
        onViewChange={setView}
        onExport={exportExpenses}
      />
      <QueryView query={query} skeleton={<ExpensesSkeleton />}>
        {(ledger) =>
          view === "spending" ? <SpendingView expenses={ledger.expenses} /> : <BalancesView ledger={ledger} />
        }
      </QueryView>
    </View>
  );
}
