import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar, Badge, ListRow, MenuIndicator, useDialogs } from "@/components";
import type { Member } from "@/data/repositories/members";
import { formatIsoDate } from "@/domain/dates";
import { useCurrentTrip } from "@/features/trips";
import { formatDate } from "@/i18n";

import { useMemberActions } from "./useMemberActions";

function getMemberTitle({ displayName }: Member, isSelf: boolean): string {
  if (!isSelf) return displayName;
  return displayName === t("trips.ownerName")
    ? t("common.you")
    : t("members.selfName", { name: displayName });
}

function getMemberSubtitle({ role, userId, joinedAt }: Member): string {
  if (role === "owner") return t("members.subtitles.owner");
  if (userId === null) return t("members.subtitles.nameOnly");
  return t("members.subtitles.joined", { date: formatDate(formatIsoDate(joinedAt), "dayMonth") });
}

export function MemberRow({ member, isFormer }: { member: Member; isFormer?: boolean }): ReactNode {
  const { trip } = useCurrentTrip();
  const { showMenu } = useDialogs();
  const actions = useMemberActions(member);
  const isPending = actions.some((action) => action.isPending);
  const title = getMemberTitle(member, member.id === trip.selfMemberId);
  const hasMenu = actions.length > 0 && !isPending;

  return (
    <ListRow
      testID={`member-${member.displayName}`}
      title={title}
      subtitle={isFormer ? t("members.subtitles.former") : getMemberSubtitle(member)}
      leading={<Avatar person={member} size={40} />}
      trailing={
        <View className="flex-row items-center gap-2">
          {member.role === "owner" && <Badge label={t("members.owner")} tone="primary" />}
          {actions.length > 0 && <MenuIndicator isPending={isPending} />}
        </View>
      }
      onPress={hasMenu ? () => showMenu({ title, actions }) : undefined}
    />
  );
}
