import { t } from "i18next";
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { Avatar, Badge, Icon, ListRow, useDialogs } from "@/components";
import type { Member } from "@/data/repositories/members";
import { formatIsoDate } from "@/domain/dates";
import { useCurrentTrip } from "@/features/trips";
import { formatDate } from "@/i18n";
import { useTheme } from "@/theme";

import { useMemberActions } from "./useMemberActions";

function getMemberTitle({ displayName }: Member, isSelf: boolean): string {
  if (!isSelf) return displayName;
  return displayName === t("trips.ownerName")
    ? t("common.you")
    : t("members.selfName", { name: displayName });
}

function getMemberSubtitle({ role, userId, joinedAt, removedAt }: Member): string {
  if (removedAt !== null) return t("members.subtitles.former");
  if (role === "owner") return t("members.subtitles.owner");
  if (userId === null) return t("members.subtitles.nameOnly");
  return t("members.subtitles.joined", { date: formatDate(formatIsoDate(joinedAt), "dayMonth") });
}

export function MemberRow({ member }: { member: Member }): ReactNode {
  const { trip } = useCurrentTrip();
  const { colors } = useTheme();
  const { showMenu } = useDialogs();
  const { actions, isPending } = useMemberActions(member);
  const title = getMemberTitle(member, member.id === trip.selfMemberId);
  const hasMenu = actions.length > 0 && !isPending;

  return (
    <ListRow
      testID={`member-${member.displayName}`}
      title={title}
      subtitle={getMemberSubtitle(member)}
      leading={<Avatar person={member} size={40} />}
      trailing={
        <View className="flex-row items-center gap-2">
          {member.role === "owner" && <Badge label={t("members.owner")} tone="primary" />}
          {hasMenu && <Icon name="ellipsis-horizontal" size={18} color="textSecondary" />}
          {isPending && <ActivityIndicator aria-label={t("common.loading")} color={colors.primary} />}
        </View>
      }
      onPress={hasMenu ? () => showMenu({ title, actions }) : undefined}
    />
  );
}
