import { router } from "expo-router";
import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { GroupedRow, IconTile, ListRow, memoizeRow, Text } from "@/components";
import type { StoredExpense } from "@/data/repositories/expenses";
import { computeBaseAmounts, formatAmount } from "@/domain/money";
import { useCurrentTrip } from "@/features/trips";
import type { Visual } from "@/theme";

import type { GroupPosition } from "../DatedList";
import { CATEGORY_VISUALS, getExpenseTitle } from "../labels";
import { useMemberLookup } from "../useMemberLookup";

const SYNC_ERROR_VISUAL: Visual = { icon: "alert-circle", color: "danger" };
/** A longer amount goes below the title, which it would otherwise truncate. */
const MAX_INLINE_AMOUNT_LENGTH = 11;

export const ExpenseRow = memoizeRow(function ExpenseRow({
  expense,
  ...position
}: GroupPosition & { expense: StoredExpense }): ReactNode {
  const { baseCurrency } = useCurrentTrip().trip;
  const getMember = useMemberLookup();
  const { amountMinor, currency, isRefund, payerId, shares } = expense;

  function describeExpense(): string {
    if (expense.syncError) return t("expenses.row.notSynced");
    if (expense.scope === "personal")
      return t(isRefund ? "expenses.row.personalRefund" : "expenses.row.personal");

    const payment = t(isRefund ? "expenses.row.refunded" : "expenses.row.paid", {
      name: getMember(payerId).label,
    });
    if (shares.length > 1) return `${payment} · ${t("expenses.row.split", { count: shares.length })}`;
    if (shares[0].memberId === payerId) return payment;
    const { isSelf, label } = getMember(shares[0].memberId);
    return `${payment} · ${isSelf ? t("expenses.row.forSelf") : t("expenses.row.forMember", { name: label })}`;
  }

  const amount = formatAmount(isRefund ? -amountMinor : amountMinor, currency);
  const isInline = amount.length <= MAX_INLINE_AMOUNT_LENGTH;
  const amounts = (
    <View className={`items-end ${isInline ? "max-w-[55%]" : "pt-1"}`}>
      <Text variant="subheading" color={isRefund ? "success" : "text"} tabular>
        {amount}
      </Text>
      {currency !== baseCurrency && (
        <Text variant="caption" color="textSecondary" tabular>
          {formatAmount(computeBaseAmounts(expense, baseCurrency).totalMinor, baseCurrency)}
        </Text>
      )}
    </View>
  );

  return (
    <GroupedRow {...position}>
      <ListRow
        testID="expense-row"
        title={getExpenseTitle(expense)}
        subtitle={
          isInline ? (
            describeExpense()
          ) : (
            <>
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {describeExpense()}
              </Text>
              {amounts}
            </>
          )
        }
        leading={
          <IconTile {...(expense.syncError ? SYNC_ERROR_VISUAL : CATEGORY_VISUALS[expense.category])} />
        }
        trailing={isInline && amounts}
        onPress={() => router.push(`/trips/${expense.tripId}/expense/${expense.id}/edit`)}
      />
    </GroupedRow>
  );
});
