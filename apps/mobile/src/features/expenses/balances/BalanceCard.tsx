import { Image } from "expo-image";
import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card, Text } from "@/components";
import type { MemberAmounts } from "@/domain/money";
import { useCurrentTrip } from "@/features/trips";
import { ILLUSTRATIONS } from "@/theme";

import { useMemberLookup } from "../useMemberLookup";
import { BalanceHeadline } from "./BalanceHeadline";
import { BalanceRow } from "./BalanceRow";

const ILLUSTRATION_HEIGHT = 140;

function AllSettledHeadline(): ReactNode {
  return (
    <View className="gap-1 pb-1">
      <Image
        source={ILLUSTRATIONS["all-settled"]}
        alt=""
        contentFit="contain"
        style={{ height: ILLUSTRATION_HEIGHT }}
      />
      <Text role="heading" variant="title" className="text-center">
        {t("expenses.balances.allSettledTitle")}
      </Text>
      <Text color="textSecondary" className="text-center">
        {t("expenses.balances.allSettledMessage")}
      </Text>
    </View>
  );
}

/** A former member is listed only while their balance is not zero. */
export function BalanceCard({ balances }: { balances: MemberAmounts }): ReactNode {
  const { selfMemberId } = useCurrentTrip().trip;
  const getMember = useMemberLookup();
  const maxBalanceMinor = Math.max(...Object.values(balances).map(Math.abs));
  return (
    <Card className="gap-1 px-4 pb-2.5 pt-4">
      {maxBalanceMinor === 0 ? (
        <AllSettledHeadline />
      ) : (
        <BalanceHeadline memberId={selfMemberId} balanceMinor={balances[selfMemberId] ?? 0} />
      )}
      <View>
        {Object.entries(balances)
          .filter(([memberId, balanceMinor]) => balanceMinor !== 0 || !getMember(memberId).isFormer)
          .map(([memberId, balanceMinor]) => (
            <BalanceRow
              key={memberId}
              memberId={memberId}
              balanceMinor={balanceMinor}
              maxBalanceMinor={maxBalanceMinor}
            />
          ))}
      </View>
    </Card>
  );
}
