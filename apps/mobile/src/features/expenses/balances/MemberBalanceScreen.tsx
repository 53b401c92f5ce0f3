import { router } from "expo-router";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Card,
  Divider,
  GroupedRow,
  IconTile,
  ListRow,
  memoizeRow,
  QueryView,
  Screen,
  Text,
} from "@/components";
import type { StoredExpense } from "@/data/repositories/expenses";
import { buildMemberStatement, formatAmount, formatSignedAmount, type StatementLine } from "@/domain/money";

import { DatedList, type GroupPosition } from "../DatedList";
import { CATEGORY_VISUALS, getExpenseTitle } from "../labels";
import { useLedger, type StoredLedger } from "../queries";
import { BalanceHeadline } from "./BalanceHeadline";
import { getBalanceColor } from "./position";

const BALANCE_TERMS = [
  { key: "paidMinor", sign: 1 },
  { key: "shareMinor", sign: -1 },
  { key: "sentMinor", sign: 1 },
  { key: "receivedMinor", sign: -1 },
] as const;

const StatementRow = memoizeRow(function StatementRow({
  line,
  currency,
  ...position
}: GroupPosition & {
  line: StatementLine<StoredExpense>;
  currency: string;
}): ReactNode {
  const { t } = useTranslation();
  const { expense, paidMinor, shareMinor } = line;
  const kind = expense.isRefund ? "refund" : "expense";
  const subtitle = t(`expenses.statement.${kind}.${paidMinor === 0 ? "participant" : "payer"}`, {
    paid: formatAmount(Math.abs(paidMinor), currency),
    share: formatAmount(Math.abs(shareMinor), currency),
  });
  return (
    <GroupedRow {...position}>
      <ListRow
        testID="statement-row"
        title={getExpenseTitle(expense)}
        subtitle={subtitle}
        leading={<IconTile {...CATEGORY_VISUALS[expense.category]} />}
        trailing={
          <Text
            variant="subheading"
            color={getBalanceColor(paidMinor - shareMinor)}
            tabular
            className="max-w-[55%]"
          >
            {formatSignedAmount(paidMinor - shareMinor, currency)}
          </Text>
        }
        onPress={() => router.push(`/trips/${expense.tripId}/expense/${expense.id}/edit`)}
      />
    </GroupedRow>
  );
});

function Statement({ ledger, memberId }: { ledger: StoredLedger; memberId: string }): ReactNode {
  const { t } = useTranslation();
  const statement = useMemo(() => buildMemberStatement(ledger, memberId), [ledger, memberId]);
  return (
    <DatedList
      testID="statement-list"
      items={statement.lines.map((line) => ({ id: line.expense.id, date: line.expense.date, line }))}
      initialRowCount={7}
      renderRow={({ line }, position) => (
        <StatementRow line={line} currency={ledger.baseCurrency} {...position} />
      )}
      header={
        <Card className="mt-1 gap-2.5 p-4">
          <BalanceHeadline memberId={memberId} balanceMinor={statement.balanceMinor} />
          <Divider />
          {BALANCE_TERMS.map(({ key, sign }) => (
            <View
              key={key}
              testID={`statement-${key}`}
              accessible
              className="flex-row flex-wrap items-center justify-between gap-x-3"
            >
              <Text color="textSecondary">{t(`expenses.statement.${key}`)}</Text>
              <Text variant="subheading" tabular>
                {formatSignedAmount(sign * statement[key], ledger.baseCurrency)}
              </Text>
            </View>
          ))}
        </Card>
      }
    />
  );
}

export function MemberBalanceScreen({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useLedger();
  return (
    <Screen testID="member-balance-screen" title={t("expenses.statement.title")}>
      <QueryView query={query}>{(ledger) => <Statement ledger={ledger} memberId={memberId} />}</QueryView>
    </Screen>
  );
}
