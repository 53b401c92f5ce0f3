import { useMutation } from "@tanstack/react-query";
import { parseISO } from "date-fns/parseISO";
import { setStringAsync } from "expo-clipboard";
import { createURL } from "expo-linking";
import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button, Card, IconButton, Text, useDialogs } from "@/components";
import type { Invite } from "@/data/accounts/invites";
import { formatInviteCode } from "@/domain/codes";
import { formatIsoDate } from "@/domain/dates";
import { useCurrentTrip } from "@/features/trips";
import { formatDate } from "@/i18n";
import { useServices } from "@/services";

import type { InviteState } from "./useInvite";

const CODE_STYLE = { letterSpacing: 3 };

interface InviteCodeCardProps extends Pick<InviteState, "replacement" | "revocation"> {
  invite: Invite;
}

export function InviteCodeCard({
  invite: { code, expiresAt },
  replacement,
  revocation,
}: InviteCodeCardProps): ReactNode {
  const { shareText } = useServices();
  const { trip } = useCurrentTrip();
  const dialogs = useDialogs();
  const date = formatDate(formatIsoDate(parseISO(expiresAt)));
  const isChanging = replacement.isPending || revocation.isPending;

  const copying = useMutation({
    mutationFn: () => setStringAsync(code),
    onSuccess: () => dialogs.showToast(t("members.invite.copied")),
  });
  const sharing = useMutation({
    mutationFn() {
      const link = createURL("join", { queryParams: { code } });
      return shareText(
        t("members.invite.shareText", { name: trip.name, code: formatInviteCode(code), link, date }),
      );
    },
  });

  const showInviteMenu = (): Promise<void> =>
    dialogs.showMenu({
      title: t("members.invite.code"),
      message: t("members.invite.menuMessage"),
      actions: [
        {
          id: "replace-invite",
          label: t("members.invite.replace"),
          description: t("members.invite.replaceDescription"),
          icon: "refresh",
          onPress: replacement.send,
        },
        {
          id: "revoke-invite",
          label: t("members.invite.revoke"),
          description: t("members.invite.revokeDescription"),
          icon: "close-circle-outline",
          isDestructive: true,
          onPress: revocation.send,
        },
      ],
    });

  return (
    <Card className="gap-4 p-4">
      <View className="items-center gap-1 pt-1.5">
        <Text variant="label" color="textSecondary">
          {t("members.invite.code")}
        </Text>
        <Text
          testID="invite-code"
          aria-label={[...code].join(" ")}
          variant="display"
          color={isChanging ? "textSecondary" : "primary"}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={CODE_STYLE}
        >
          {formatInviteCode(code)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t("members.invite.expiry", { date })}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          testID="copy-invite"
          title={t("members.invite.copy")}
          icon="copy-outline"
          variant="secondary"
          isDisabled={isChanging}
          onPress={copying.mutate}
          className="grow"
        />
        <Button
          testID="share-invite"
          title={t("members.invite.share")}
          icon="share-outline"
          isDisabled={isChanging}
          onPress={sharing.mutate}
          className="grow"
        />
      </View>
      <View className="absolute right-1 top-0.5">
        <IconButton
          testID="invite-menu"
          icon="ellipsis-horizontal"
          label={t("members.invite.menuLabel")}
          variant="plain"
          isDisabled={isChanging}
          onPress={showInviteMenu}
        />
      </View>
    </Card>
  );
}
