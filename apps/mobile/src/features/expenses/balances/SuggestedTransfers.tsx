import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button, RowGroup, SectionHeader, useDeferredRows, useDialogs } from "@/components";
import { useLocalMutation } from "@/data/mutations";
import { createSettlementOnce, type StoredSettlement } from "@/data/repositories/settlements";
import {
  formatAmount,
  formatSignedAmount,
  type Conversion,
  type LedgerSummary,
  type Transfer,
} from "@/domain/money";
import { useCurrentTrip } from "@/features/trips";
import { useServices, useToday } from "@/services";
import { playHaptic } from "@/theme";

import { useMemberLookup } from "../useMemberLookup";
import { TransferRow } from "./TransferRow";

const INITIAL_TRANSFER_COUNT = 3;

interface SuggestedTransfersProps {
  summary: LedgerSummary;
  settlements: StoredSettlement[];
  localConversion: Conversion | null;
}

export function SuggestedTransfers({
  summary: { balances, transfers },
  settlements,
  localConversion,
}: SuggestedTransfersProps): ReactNode {
  const { shareText } = useServices();
  const { trip } = useCurrentTrip();
  const { showToast } = useDialogs();
  const today = useToday();
  const getMember = useMemberLookup();
  const renderedTransfers = useDeferredRows(transfers, INITIAL_TRANSFER_COUNT);
  const title = t("expenses.balances.transfers", { count: transfers.length });
  const settlement = useLocalMutation(
    (context, { payment, knownSettlements }: { payment: Transfer; knownSettlements: StoredSettlement[] }) =>
      createSettlementOnce(context, { ...payment, tripId: trip.id, date: today }, knownSettlements),
    {
      onSuccess(isCreated) {
        if (isCreated) playHaptic("success");
        else showToast(t("expenses.balances.paidElsewhere"));
      },
    },
  );

  // The text is for the other members, so it names the traveller instead of saying "You".
  function buildSummaryText(): string {
    const getName = (memberId: string): string => getMember(memberId).displayName;
    return [
      t("expenses.balances.summaryTitle", { tripName: trip.name }),
      ...Object.entries(balances)
        .filter(([, balanceMinor]) => balanceMinor !== 0)
        .map(
          ([memberId, balanceMinor]) =>
            `${getName(memberId)}: ${formatSignedAmount(balanceMinor, trip.baseCurrency)}`,
        ),
      "",
      title,
      ...transfers.map(
        ({ fromId, toId, amountMinor }) =>
          `${getName(fromId)} → ${getName(toId)}: ${formatAmount(amountMinor, trip.baseCurrency)}`,
      ),
    ].join("\n");
  }
  const sharing = useMutation({ mutationFn: () => shareText(buildSummaryText()) });

  return (
    <View className="gap-0.5">
      <SectionHeader
        title={title}
        trailing={
          <Button
            testID="share-balances"
            title={t("common.share")}
            variant="ghost"
            size="small"
            onPress={sharing.mutate}
            className="-mr-3"
          />
        }
      />
      <RowGroup>
        {renderedTransfers.map((transfer) => (
          <TransferRow
            key={`${transfer.fromId}:${transfer.toId}`}
            transfer={transfer}
            localConversion={localConversion}
            // The sheet calls the callback that it opened with, which holds the settlements of that time.
            onSettle={(payment) => settlement.mutate({ payment, knownSettlements: settlements })}
          />
        ))}
      </RowGroup>
    </View>
  );
}
