import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Banner, Button, Card, IconTile, Skeleton, SkeletonBlock, Text } from "@/components";
import { useIsOnline } from "@/services";

import { InviteCodeCard } from "./InviteCodeCard";
import { useInvite, type InviteState } from "./useInvite";

function InviteSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card className="items-center gap-3 p-4">
        <SkeletonBlock className="h-3 w-20" />
        <SkeletonBlock className="h-11 w-3/4" />
        <SkeletonBlock className="h-3 w-32" />
        <SkeletonBlock className="h-[50px] w-full" />
      </Card>
    </Skeleton>
  );
}

function InviteAction({ query, creation }: InviteState): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline)
    return (
      <Banner
        testID="invite-offline"
        tone="neutral"
        icon="cloud-offline-outline"
        message={t("members.invite.offline")}
      />
    );
  if (query.isError && query.isEnabled)
    return (
      <Banner
        testID="invite-error"
        icon="refresh"
        message={t("members.invite.loadFailed")}
        onPress={query.refetch}
      />
    );
  return (
    <Button
      testID="create-invite"
      title={t("members.invite.create")}
      isLoading={creation.isPending}
      onPress={creation.send}
    />
  );
}

export function InviteCard(): ReactNode {
  const inviteState = useInvite();
  const { query, creation } = inviteState;

  if (query.data) return <InviteCodeCard invite={query.data} {...inviteState} />;
  if (query.isLoading && !creation.isPending) return <InviteSkeleton />;
  return (
    <Card className="gap-4 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon="people" color="primary" size={52} />
        <View className="flex-1">
          <Text variant="subheading">{t("members.invite.title")}</Text>
          <Text variant="caption" color="textSecondary">
            {t("members.invite.message")}
          </Text>
        </View>
      </View>
      <InviteAction {...inviteState} />
    </Card>
  );
}
