import { router } from "expo-router";
import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge, Button, ProgressBar, Stat, StatRow, Text } from "@/components";
import { computeDailyAverage, formatAmount, summarizeBudget, type Spending } from "@/domain/money";
import { useCurrentTrip } from "@/features/trips";
import { useToday } from "@/services";

const STATUS_STYLES = {
  ok: { tone: "primary", barColor: "primary" },
  warning: { tone: "warning", barColor: "accent" },
  exceeded: { tone: "danger", barColor: "danger" },
} as const;

function SpentTotal({
  amount,
  caption,
  children,
}: {
  amount: string;
  caption: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View accessible className="max-w-full">
        <Text testID="spent-total" variant="display" tabular>
          {amount}
        </Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function BudgetOverview({ spending }: { spending: Spending }): ReactNode {
  const { trip, isReadOnly } = useCurrentTrip();
  const period = { startDate: trip.startDate, endDate: trip.endDate, today: useToday() };
  const formatBaseAmount = (amountMinor: number): string => formatAmount(amountMinor, trip.baseCurrency);
  const spentAmount = formatBaseAmount(spending.totalMinor);
  const dailyAverageMinor = computeDailyAverage(spending, period);
  const dailyAverage = dailyAverageMinor !== null && (
    <Stat label={t("expenses.budget.dailyAverage")} value={formatBaseAmount(dailyAverageMinor)} />
  );

  if (!trip.budgetMinor) {
    return (
      <View className="gap-3">
        <SpentTotal amount={spentAmount} caption={t("expenses.budget.spent")}>
          {!isReadOnly && (
            <Button
              testID="set-budget"
              title={t("expenses.budget.set")}
              variant="secondary"
              size="small"
              onPress={() => router.push(`/trips/${trip.id}/edit`)}
            />
          )}
        </SpentTotal>
        {dailyAverage}
      </View>
    );
  }

  const { status, usedPercent, remainingMinor, remainingPerDayMinor } = summarizeBudget(
    spending,
    trip.budgetMinor,
    period,
  );
  const isExceeded = status === "exceeded";
  return (
    <View className="gap-3">
      <SpentTotal
        amount={spentAmount}
        caption={t("expenses.budget.total", { amount: formatBaseAmount(trip.budgetMinor) })}
      >
        <Badge
          testID="budget-status"
          tone={STATUS_STYLES[status].tone}
          icon={status === "ok" ? undefined : "alert-circle"}
          label={
            isExceeded ? t("expenses.budget.exceeded") : t("expenses.budget.used", { percent: usedPercent })
          }
        />
      </SpentTotal>
      <ProgressBar
        testID="budget-bar"
        isThick
        label={t("expenses.budget.label")}
        ratio={usedPercent / 100}
        color={STATUS_STYLES[status].barColor}
      />
      <StatRow>
        <Stat
          label={t(isExceeded ? "expenses.budget.over" : "expenses.budget.left")}
          value={formatBaseAmount(Math.abs(remainingMinor))}
          color={isExceeded ? "danger" : "text"}
        />
        {dailyAverage}
        {remainingPerDayMinor !== null && (
          <Stat label={t("expenses.budget.perDayLeft")} value={formatBaseAmount(remainingPerDayMinor)} />
        )}
      </StatRow>
    </View>
  );
}
