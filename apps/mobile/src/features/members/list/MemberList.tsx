import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconTile, ListRow, RowGroup, SectionHeader, Text, useDialogs } from "@/components";
import { useLocalMutation } from "@/data/mutations";
import { addCompanion } from "@/data/repositories/members";
import { MAX_ACTIVE_MEMBERS } from "@/domain/trips";
import { useCurrentTrip } from "@/features/trips";
import { playHaptic } from "@/theme";

import { MemberRow } from "./MemberRow";
import { useNamePrompt } from "./useNamePrompt";

function AddMemberRow(): ReactNode {
  const { trip } = useCurrentTrip();
  const { showToast } = useDialogs();
  const promptName = useNamePrompt();
  const addition = useLocalMutation((context, name: string) => addCompanion(context, trip.id, name), {
    onSuccess: (isAdded) =>
      isAdded ? playHaptic("success") : showToast(t("members.full", { max: MAX_ACTIVE_MEMBERS })),
  });

  async function addMember(): Promise<void> {
    const name = await promptName();
    if (name) addition.mutate(name);
  }

  return (
    <ListRow
      testID="add-member"
      title={t("members.add.title")}
      titleColor="primary"
      subtitle={t("members.add.subtitle")}
      leading={<IconTile icon="person-add" color="primary" />}
      onPress={addMember}
    />
  );
}

export function MemberList(): ReactNode {
  const { trip, members, isReadOnly } = useCurrentTrip();
  // A device receives no memberships once its own has ended.
  const hasDeparted = trip.readOnlyReason === "left" || trip.readOnlyReason === "removed";
  const formerMembers = members.filter(
    ({ id, removedAt }) => removedAt !== null || (hasDeparted && id === trip.selfMemberId),
  );
  const activeMembers = members.filter((member) => !formerMembers.includes(member));
  const isFull = activeMembers.length >= MAX_ACTIVE_MEMBERS;

  return (
    <>
      <View className="gap-1.5">
        <SectionHeader
          title={t("members.title")}
          trailing={
            <Text testID="member-count" variant="caption" weight={700} color="primary">
              {t("members.capacity", { current: activeMembers.length, max: MAX_ACTIVE_MEMBERS })}
            </Text>
          }
        />
        <RowGroup>
          {activeMembers.map((member) => (
            <MemberRow key={member.id} member={member} />
          ))}
          {!isReadOnly && !isFull && <AddMemberRow />}
        </RowGroup>
        {!isReadOnly && isFull && (
          <Text variant="caption" color="textSecondary" className="px-1">
            {t("members.full", { max: MAX_ACTIVE_MEMBERS })}
          </Text>
        )}
      </View>
      {formerMembers.length > 0 && (
        <View testID="former-members" className="gap-2">
          <SectionHeader title={t("members.formerTitle")} variant="label" />
          <RowGroup>
            {formerMembers.map((member) => (
              <MemberRow key={member.id} member={member} isFormer />
            ))}
          </RowGroup>
        </View>
      )}
    </>
  );
}
