import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, View } from "react-native";

import { Banner, ScrollBody, usePullToRefresh } from "@/components";
import { useIsSignedIn } from "@/data/auth-store";
import { syncTrips } from "@/data/sync";
import { useCurrentTrip } from "@/features/trips";
import { useServices } from "@/services";
import { useTheme } from "@/theme";

import { InviteCard } from "./invite/InviteCard";
import { getInviteQueryKey } from "./invite/useInvite";
import { LeaveButton } from "./LeaveButton";
import { MemberList } from "./list/MemberList";
import { isTripOwner } from "./ownership";
import { SyncSummary } from "./sync/SyncSummary";

function InviteSection(): ReactNode {
  const { t } = useTranslation();
  const currentTrip = useCurrentTrip();
  if (isTripOwner(currentTrip)) return <InviteCard />;
  return <Banner testID="invite-hint" tone="primary" icon="people" message={t("members.invite.askOwner")} />;
}

export function MembersScreen(): ReactNode {
  const services = useServices();
  const queryClient = useQueryClient();
  const { colors } = useTheme();
  const { trip, isReadOnly } = useCurrentTrip();
  const isSignedIn = useIsSignedIn();
  const refreshProps = usePullToRefresh(async () => {
    if (isSignedIn && trip.accountId !== null) await syncTrips(services);
    await queryClient.invalidateQueries({ queryKey: getInviteQueryKey(trip.id) });
  });

  return (
    <ScrollBody
      testID="members-screen"
      refreshControl={
        <RefreshControl {...refreshProps} tintColor={colors.primary} colors={[colors.primary]} />
      }
    >
      <View className="gap-3 pt-2">
        {!isReadOnly && <InviteSection />}
        <MemberList />
        {!isReadOnly && <SyncSummary />}
        {!isReadOnly && <LeaveButton />}
      </View>
    </ScrollBody>
  );
}
