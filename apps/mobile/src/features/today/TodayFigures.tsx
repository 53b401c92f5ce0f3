import { router } from "expo-router";
import { t } from "i18next";
import type { ComponentProps, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Button, SkeletonBlock, Stat } from "@/components";
import type { Trip } from "@/data/repositories/trips";
import { getDayOffset } from "@/domain/dates";
import { formatAmount } from "@/domain/money";
import { findCurrentStay, type VisaStay } from "@/domain/trip-validation";
import { useTodayBudget, type TodayBudget } from "@/features/expenses";
import { openTripCheck } from "@/features/trip-validation";
import { useToday } from "@/services";

const VISA_WARNING_DAY_COUNT = 7;

type Figure = Omit<ComponentProps<typeof Stat>, "testID">;

function describeBudget({ spentMinor, remainingMinor }: TodayBudget, currency: string): Figure {
  if (remainingMinor === null)
    return { label: t("today.spentToday"), value: formatAmount(spentMinor, currency) };
  if (remainingMinor < 0)
    return { label: t("today.overToday"), value: formatAmount(-remainingMinor, currency), color: "danger" };
  return { label: t("today.leftToday"), value: formatAmount(remainingMinor, currency) };
}

/** Returns null in the traveller's own country, and for a trip without countries. */
function describeVisa(stays: VisaStay[], today: string): Figure | null {
  const label = t("today.visa.label");
  const stay = findCurrentStay(stays, today);
  if (stays.length === 0 || stay?.isCitizen) return null;
  if (!stay?.limit) return { label, value: t("today.visa.unknown"), color: "warning" };

  const count = getDayOffset(today, stay.limit.lastPermittedDate);
  if (count < 0) return { label, value: t("today.visa.over", { count: -count }), color: "danger" };
  if (count === 0) return { label, value: t("today.visa.lastDay"), color: "danger" };
  const needsAttention = count <= VISA_WARNING_DAY_COUNT || stay.limit.excessDayCount > 0;
  return { label, value: t("today.visa.left", { count }), color: needsAttention ? "warning" : "text" };
}

interface FigureButtonProps {
  testID: string;
  /** Undefined while loading; null if the figure does not apply. */
  figure: Figure | null | undefined;
  onPress(): void;
}

/** Takes nearly all spare width, so the Expense button grows only once it wraps to its own line. */
function FigureButton({ testID, figure, onPress }: FigureButtonProps): ReactNode {
  if (figure === null) return null;
  if (figure === undefined) return <SkeletonBlock className="my-1 h-9 w-16 grow-[100]" />;
  return (
    <Pressable
      testID={testID}
      role="button"
      onPress={onPress}
      className="min-h-touch max-w-full grow-[100] py-[3px] active:opacity-60"
    >
      <Stat testID={`${testID}-value`} {...figure} />
    </Pressable>
  );
}

export function TodayFigures({ trip, visaStays }: { trip: Trip; visaStays: VisaStay[] }): ReactNode {
  const today = useToday();
  const budget = useTodayBudget(trip);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-2 px-3.5 py-2.5">
      <FigureButton
        testID="today-budget"
        figure={budget && describeBudget(budget, trip.baseCurrency)}
        onPress={() => router.push(`/trips/${trip.id}/expenses`)}
      />
      <FigureButton
        testID="today-visa"
        figure={describeVisa(visaStays, today)}
        onPress={() => openTripCheck(trip.id)}
      />
      {trip.readOnlyReason === null && (
        <Button
          testID="today-expense"
          variant="secondary"
          size="small"
          icon="add"
          className="grow"
          title={t("today.expense")}
          accessibilityLabel={t("today.expenseLabel")}
          onPress={() => router.push(`/trips/${trip.id}/expense/new`)}
        />
      )}
    </View>
  );
}
