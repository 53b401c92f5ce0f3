import { t } from "i18next";
import type { ComponentProps, ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { Button, Card, EmptyState, Text, useListBottomPadding, type FloatingButton } from "@/components";
import type { Spending } from "@/domain/money";
import { useCurrentTrip } from "@/features/trips";

import { BudgetOverview } from "./BudgetOverview";

/** A shorter window cannot fit the budget above the illustration, the message and the button. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 750;

interface NoExpensesProps {
  spending: Spending;
  addButtonProps: ComponentProps<typeof FloatingButton>;
}

export function NoExpenses({ spending, addButtonProps }: NoExpensesProps): ReactNode {
  const { trip, isReadOnly } = useCurrentTrip();
  const { height, fontScale } = useWindowDimensions();
  const paddingBottom = useListBottomPadding();
  const title = t("expenses.empty.title");
  const message = t(isReadOnly ? "expenses.empty.readOnlyMessage" : "expenses.empty.message");
  const addButton = !isReadOnly && <Button icon="add" {...addButtonProps} />;
  const budgetCard = Boolean(trip.budgetMinor) && (
    <Card className="mx-gutter p-4">
      <BudgetOverview spending={spending} />
    </Card>
  );

  if (budgetCard && height / fontScale < MIN_ILLUSTRATED_WINDOW_HEIGHT) {
    return (
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        {budgetCard}
        <View className="gap-3 px-9 pt-5">
          <Text role="heading" variant="heading" className="text-center">
            {title}
          </Text>
          {addButton}
        </View>
      </ScrollView>
    );
  }

  return (
    <>
      {budgetCard}
      <EmptyState illustration="no-expenses" title={title} message={message}>
        {addButton}
      </EmptyState>
    </>
  );
}
