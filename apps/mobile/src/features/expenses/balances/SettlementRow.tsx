import { t } from "i18next";
import type { ReactNode } from "react";

import { IconTile, ListRow, Text, useDialogs } from "@/components";
import { useLocalMutation } from "@/data/mutations";
import { deleteSettlement, insertSettlement, type StoredSettlement } from "@/data/repositories/settlements";
import { formatAmount } from "@/domain/money";
import { useCurrentTrip } from "@/features/trips";
import { formatDate } from "@/i18n";

import { useTransferTitle } from "./useTransferTitle";

export function SettlementRow({ settlement }: { settlement: StoredSettlement }): ReactNode {
  const { trip, isReadOnly } = useCurrentTrip();
  const dialogs = useDialogs();
  const title = useTransferTitle(settlement, "paid");
  const amount = formatAmount(settlement.amountMinor, trip.baseCurrency);
  const restoration = useLocalMutation(insertSettlement);
  const deletion = useLocalMutation(deleteSettlement, {
    onSuccess: (_result, deletedSettlement) =>
      dialogs.showUndoToast(title, () => restoration.mutate(deletedSettlement)),
  });

  function showMenu(): Promise<void> {
    return dialogs.showMenu({
      title,
      message: `${amount} · ${formatDate(settlement.date)}`,
      actions: [
        {
          id: "delete",
          label: t("expenses.balances.deletePayment"),
          description: t("expenses.balances.deletePaymentHint"),
          icon: "trash-outline",
          isDestructive: true,
          onPress: () => deletion.mutate(settlement),
        },
      ],
    });
  }

  return (
    <ListRow
      testID="settlement-row"
      title={title}
      subtitle={formatDate(settlement.date)}
      leading={<IconTile icon="checkmark-done" color="success" />}
      trailing={
        <Text variant="subheading" tabular className="max-w-[55%]">
          {amount}
        </Text>
      }
      onPress={isReadOnly ? undefined : showMenu}
    />
  );
}
