import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar, IconTile, ListRow, RowGroup, Screen, ScrollBody, SectionHeader, Text } from "@/components";
import type { StoredExpense } from "@/data/repositories/expenses";
import { buildRateQuote, computeShares, formatAmount } from "@/domain/money";
import { openDocument, useTripDocuments } from "@/features/documents";
import { useCurrentTrip } from "@/features/trips";
import { formatDate } from "@/i18n";

import { CATEGORY_VISUALS, formatQuote, getExpenseTitle } from "../labels";
import { useMemberLookup } from "../useMemberLookup";

/** The read-only counterpart of `ExpenseForm`. */
export function ExpenseDetails({ expense }: { expense: StoredExpense }): ReactNode {
  const { baseCurrency } = useCurrentTrip().trip;
  const getMember = useMemberLookup();
  const receipt = useTripDocuments(expense.tripId).data?.find(({ id }) => id === expense.receiptDocumentId);
  const { currency } = expense;
  const quote = buildRateQuote({
    fromCurrency: currency,
    toCurrency: baseCurrency,
    rate: expense.rateToBase,
  });

  return (
    <Screen testID="expense-details-screen" title={t("expenses.form.detailTitle")} isModal>
      <ScrollBody>
        <View className="items-center gap-1 py-3">
          <IconTile {...CATEGORY_VISUALS[expense.category]} size={56} />
          <Text variant="display" tabular className="pt-2">
            {formatAmount(expense.amountMinor, currency)}
          </Text>
          <Text color="textSecondary" className="text-center">
            {getExpenseTitle(expense)}
          </Text>
        </View>
        <RowGroup>
          <ListRow
            testID="detail-date"
            isPlain
            title={t("expenses.form.date")}
            trailing={formatDate(expense.date, "dayMonthYear")}
          />
          <ListRow
            testID="detail-payer"
            isPlain
            title={t(expense.isRefund ? "expenses.form.refundReceiver" : "expenses.form.payer")}
            trailing={getMember(expense.payerId).label}
          />
          {currency !== baseCurrency && (
            <ListRow
              testID="detail-rate"
              isPlain
              title={t("expenses.form.rate")}
              trailing={formatQuote(quote)}
            />
          )}
          {receipt && (
            <ListRow
              testID="detail-receipt"
              isPlain
              title={t("expenses.form.receipt")}
              hasChevron
              onPress={() => openDocument(receipt)}
            />
          )}
        </RowGroup>
        <SectionHeader title={t("expenses.form.shares")} />
        <RowGroup>
          {Object.entries(computeShares(expense)).map(([memberId, shareMinor]) => (
            <ListRow
              key={memberId}
              testID="detail-share"
              isPlain
              title={getMember(memberId).label}
              leading={<Avatar person={getMember(memberId)} size={28} />}
              trailing={
                <Text variant="subheading" tabular>
                  {formatAmount(shareMinor, currency)}
                </Text>
              }
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
