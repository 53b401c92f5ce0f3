import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AvatarStack, Button, Text, useDialogs } from "@/components";
import { convertAmount, formatAmount, type Conversion, type Transfer } from "@/domain/money";
import { useCurrentTrip } from "@/features/trips";

import { useMemberLookup } from "../useMemberLookup";
import { PaymentSheet, type Debt } from "./PaymentSheet";
import { useTransferTitle } from "./useTransferTitle";

interface TransferRowProps {
  transfer: Transfer;
  /** From the base currency to the last local currency. */
  localConversion: Conversion | null;
  onSettle(payment: Transfer): void;
}

function listDebts(baseDebt: Debt, localConversion: Conversion | null): Debt[] {
  if (!localConversion) return [baseDebt];
  const amountMinor = convertAmount(baseDebt.amountMinor, localConversion);
  return amountMinor > 0 ? [baseDebt, { currency: localConversion.toCurrency, amountMinor }] : [baseDebt];
}

export function TransferRow({ transfer, localConversion, onSettle }: TransferRowProps): ReactNode {
  const { trip, isReadOnly } = useCurrentTrip();
  const dialogs = useDialogs();
  const getMember = useMemberLookup();
  const title = useTransferTitle(transfer, "suggested");
  const debts = listDebts(
    { currency: trip.baseCurrency, amountMinor: transfer.amountMinor },
    localConversion,
  );

  async function requestPayment(): Promise<void> {
    const amountMinor = await dialogs.openOverlay<number>((close) => (
      <PaymentSheet title={title} debts={debts} onClose={close} />
    ));
    if (amountMinor) onSettle({ ...transfer, amountMinor });
  }

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2.5 px-3.5 py-3">
      <View className="grow basis-48 flex-row items-center gap-2.5">
        <AvatarStack people={[getMember(transfer.fromId), getMember(transfer.toId)]} size={28} />
        <View testID="transfer" accessible className="flex-1">
          <Text variant="subheading">{title}</Text>
          <Text variant="caption" color="textSecondary" tabular>
            {debts.map(({ amountMinor, currency }) => formatAmount(amountMinor, currency)).join(" · ")}
          </Text>
        </View>
      </View>
      {!isReadOnly && (
        <Button
          testID="mark-settled"
          title={t("expenses.balances.markSettled")}
          accessibilityLabel={`${t("expenses.balances.markSettled")}: ${title}`}
          variant="secondary"
          size="small"
          onPress={requestPayment}
        />
      )}
    </View>
  );
}
