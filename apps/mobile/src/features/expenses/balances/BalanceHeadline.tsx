import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components";
import { formatAmount } from "@/domain/money";
import { useCurrentTrip } from "@/features/trips";

import { useMemberLookup } from "../useMemberLookup";
import { getBalanceColor, getPosition } from "./position";

export function BalanceHeadline({
  memberId,
  balanceMinor,
}: {
  memberId: string;
  balanceMinor: number;
}): ReactNode {
  const { baseCurrency } = useCurrentTrip().trip;
  const getMember = useMemberLookup();
  const { isSelf, label } = getMember(memberId);
  const position = getPosition(balanceMinor);
  return (
    <View testID="balance-headline" accessible>
      <Text variant="label" color="textSecondary">
        {isSelf
          ? t(`expenses.balances.self.${position}`)
          : t(`expenses.balances.member.${position}`, { name: label })}
      </Text>
      <Text variant="display" color={getBalanceColor(balanceMinor)} tabular>
        {formatAmount(Math.abs(balanceMinor), baseCurrency)}
      </Text>
    </View>
  );
}
