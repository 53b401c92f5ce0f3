import { useQueryClient } from "@tanstack/react-query";
import { t } from "i18next";

import { useDialogs, type MenuAction } from "@/components";
import { removeMember, transferOwnership } from "@/data/accounts/membership";
import { useLocalMutation } from "@/data/mutations";
import { removeLocalMember, renameMember, type Member } from "@/data/repositories/members";
import { useCurrentTrip } from "@/features/trips";
import { useServices } from "@/services";

import { getInviteQueryKey } from "../invite/useInvite";
import { isTripOwner } from "../ownership";
import { useTripRequest } from "../useTripRequest";
import { useNamePrompt } from "./useNamePrompt";

type MemberAction = MenuAction & { isPending?: boolean };

function useRenameAction(member: Member): MemberAction {
  const { trip } = useCurrentTrip();
  const promptName = useNamePrompt();
  const renaming = useLocalMutation((context, name: string) =>
    renameMember(context, { tripId: trip.id, id: member.id }, name),
  );
  return {
    id: "rename",
    label: t("common.rename"),
    icon: "create-outline",
    async onPress() {
      const name = await promptName(member);
      if (name) renaming.mutate(name);
    },
  };
}

function useTransferAction({ id, displayName }: Member): MemberAction {
  const services = useServices();
  const { trip } = useCurrentTrip();
  const { confirmAction } = useDialogs();
  const transfer = useTripRequest(() => transferOwnership(services, trip.id, id));
  return {
    id: "make-owner",
    label: t("members.transfer.action"),
    icon: "ribbon-outline",
    isPending: transfer.isPending,
    async onPress() {
      const isConfirmed = await confirmAction({
        title: t("members.transfer.title", { name: displayName }),
        message: t("members.transfer.message"),
        confirmLabel: t("members.transfer.action"),
      });
      if (isConfirmed) await transfer.send();
    },
  };
}

function useRemoveAction({ id, displayName, userId }: Member): MemberAction {
  const services = useServices();
  const queryClient = useQueryClient();
  const { trip } = useCurrentTrip();
  const { confirmAction } = useDialogs();
  const localRemoval = useLocalMutation(removeLocalMember);
  const syncedRemoval = useTripRequest(async () => {
    await removeMember(services, trip.id, id);
    // The server revokes the invite of a trip that loses a member with an account.
    await queryClient.invalidateQueries({ queryKey: getInviteQueryKey(trip.id) });
  });
  return {
    id: "remove",
    label: t("members.remove.action"),
    icon: "person-remove-outline",
    isDestructive: true,
    isPending: syncedRemoval.isPending,
    async onPress() {
      const isConfirmed = await confirmAction({
        title: t("members.remove.title", { name: displayName }),
        message: t(userId === null ? "members.remove.nameOnlyMessage" : "members.remove.accountMessage"),
        confirmLabel: t("members.remove.action"),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      if (trip.accountId === null) localRemoval.mutate({ tripId: trip.id, id });
      else await syncedRemoval.send();
    },
  };
}

/** Returns what the traveller on this device may do to `member`. */
export function useMemberActions(member: Member): MemberAction[] {
  const currentTrip = useCurrentTrip();
  const renameAction = useRenameAction(member);
  const transferAction = useTransferAction(member);
  const removeAction = useRemoveAction(member);
  if (currentTrip.isReadOnly || member.removedAt !== null) return [];
  if (member.id === currentTrip.trip.selfMemberId) return [renameAction];

  const isOwner = isTripOwner(currentTrip);
  if (member.userId === null) return isOwner ? [renameAction, removeAction] : [renameAction];
  return isOwner ? [transferAction, removeAction] : [];
}
