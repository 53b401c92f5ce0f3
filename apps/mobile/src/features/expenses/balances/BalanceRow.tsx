import { router } from "expo-router";
import { t } from "i18next";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Avatar, Icon, Text } from "@/components";
import { formatSignedAmount } from "@/domain/money";
import { useCurrentTrip } from "@/features/trips";

import { useMemberLookup } from "../useMemberLookup";
import { getBalanceColor } from "./position";

/** Extends from the centre: left for a negative `ratio`, right for a positive one. `ratio` is from -1 to 1. */
function DivergingBar({ ratio }: { ratio: number }): ReactNode {
  return (
    <View className="h-1.5 rounded-pill bg-inset">
      <View
        className={`absolute h-full ${ratio < 0 ? "right-1/2 rounded-l-pill bg-food" : "left-1/2 rounded-r-pill bg-success"}`}
        style={{ width: `${Math.abs(ratio) * 50}%` }}
      />
      <View className="absolute -top-0.5 left-1/2 h-2.5 w-px bg-border-strong" />
    </View>
  );
}

interface BalanceRowProps {
  memberId: string;
  balanceMinor: number;
  /** The largest absolute balance of any member, which fills its half of the bar. */
  maxBalanceMinor: number;
}

export function BalanceRow({ memberId, balanceMinor, maxBalanceMinor }: BalanceRowProps): ReactNode {
  const { trip } = useCurrentTrip();
  const getMember = useMemberLookup();
  const member = getMember(memberId);
  return (
    <Pressable
      testID="balance-row"
      role="button"
      accessibilityHint={t("expenses.balances.rowHint")}
      onPress={() => router.push(`/trips/${trip.id}/balance/${memberId}`)}
      className="min-h-touch flex-row items-center gap-2.5 py-2 active:opacity-60"
    >
      <Avatar person={member} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-end gap-x-2">
          <Text numberOfLines={2} className="max-w-full grow">
            {member.label}
            {member.isFormer && (
              <Text variant="caption" color="textSecondary">{` · ${t("expenses.formerMember")}`}</Text>
            )}
          </Text>
          <Text variant="subheading" color={getBalanceColor(balanceMinor)} tabular>
            {formatSignedAmount(balanceMinor, trip.baseCurrency)}
          </Text>
        </View>
        {maxBalanceMinor > 0 && <DivergingBar ratio={balanceMinor / maxBalanceMinor} />}
      </View>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Pressable>
  );
}
