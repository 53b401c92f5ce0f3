import { SCREEN_GUTTER } from "@slowboat/tokens";
import { t } from "i18next";
import { useMemo, type ReactNode } from "react";
import { FlatList, View } from "react-native";

import { Button, EmptyState, GroupedRow, SectionHeader, useListBottomPadding } from "@/components";
import { getLocalConversion, summarizeLedger } from "@/domain/money";
import { useReviewRequest } from "@/features/store-review";
import { showTripSection, useCurrentTrip } from "@/features/trips";

import type { StoredLedger } from "../queries";
import { BalanceCard } from "./BalanceCard";
import { SettlementRow } from "./SettlementRow";
import { SuggestedTransfers } from "./SuggestedTransfers";

export function BalancesView({ ledger }: { ledger: StoredLedger }): ReactNode {
  const { trip, isReadOnly } = useCurrentTrip();
  const paddingBottom = useListBottomPadding();
  const summary = useMemo(() => summarizeLedger(ledger), [ledger]);
  const history = [...ledger.settlements].reverse();
  useReviewRequest(history.length > 0 && summary.balances[trip.selfMemberId] === 0);

  if (Object.keys(summary.balances).length < 2 && !isReadOnly) {
    return (
      <EmptyState
        illustration="all-settled"
        title={t("expenses.balances.soloTitle")}
        message={t("expenses.balances.soloMessage")}
      >
        <Button
          testID="add-companions"
          title={t("expenses.balances.addCompanions")}
          icon="person-add-outline"
          onPress={() => showTripSection("members")}
        />
      </EmptyState>
    );
  }

  return (
    <FlatList
      data={history}
      keyExtractor={(settlement) => settlement.id}
      contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom }}
      ListHeaderComponent={
        <View className="gap-3 pb-1">
          <BalanceCard balances={summary.balances} />
          {summary.transfers.length > 0 && (
            <SuggestedTransfers
              summary={summary}
              settlements={ledger.settlements}
              localConversion={getLocalConversion(ledger)}
            />
          )}
          {history.length > 0 && <SectionHeader title={t("expenses.balances.history")} />}
        </View>
      }
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === history.length - 1}>
          <SettlementRow settlement={item} />
        </GroupedRow>
      )}
    />
  );
}
