import { useTranslation } from "react-i18next";

import { useDialogs, type MenuAction } from "@/components";
import { useLocalMutation } from "@/data/mutations";
import { removeLocalMember, renameMember, type Member } from "@/data/repositories/members";
import { useCurrentTrip } from "@/features/trips";

import { isTripOwner } from "../ownership";
import { useNamePrompt } from "./useNamePrompt";

/** Returns what the traveller may do to `member`. */
export function useMemberActions(member: Member): { actions: MenuAction[]; isPending: boolean } {
  const { t } = useTranslation();
  const currentTrip = useCurrentTrip();
  const { trip, isReadOnly } = currentTrip;
  const { confirmAction } = useDialogs();
  const promptName = useNamePrompt();
  const key = { tripId: trip.id, id: member.id };
  const renaming = useLocalMutation((context, name: string) => renameMember(context, key, name));
  const removal = useLocalMutation((context) => removeLocalMember(context, key));

  const renameAction: MenuAction = {
    id: "rename",
    label: t("common.rename"),
    icon: "create-outline",
    async onPress() {
      const name = await promptName(member);
      if (name) renaming.mutate(name);
    },
  };
  const removeAction: MenuAction = {
    id: "remove",
    label: t("members.remove.action"),
    icon: "person-remove-outline",
    isDestructive: true,
    async onPress() {
      const isConfirmed = await confirmAction({
        title: t("members.remove.title", { name: member.displayName }),
        message: t("members.remove.nameOnlyMessage"),
        confirmLabel: t("members.remove.action"),
        isDestructive: true,
      });
      if (isConfirmed) removal.mutate();
    },
  };

  if (isReadOnly || member.removedAt !== null) return { actions: [], isPending: false };
  const canRemove = isTripOwner(currentTrip) && member.id !== trip.selfMemberId;
  return { actions: canRemove ? [renameAction, removeAction] : [renameAction], isPending: removal.isPending };
}
