import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";

import { useDialogs } from "@/components";
import { deleteAccount, endSession, renameAccount } from "@/data/accounts/account";
import type { Account } from "@/data/auth-store";
import { MAX_MEMBER_NAME_LENGTH } from "@/domain/trips";
import { useServices } from "@/services";

export function useAccountMenu(account: Account): { showAccountMenu(): Promise<void>; isPending: boolean } {
  const services = useServices();
  const dialogs = useDialogs();
  const renaming = useMutation({ mutationFn: (name: string) => renameAccount(services, name) });
  const deletion = useMutation({
    mutationFn: () => deleteAccount(services, account.id),
    onSuccess: () => dialogs.showToast(t("auth.delete.done")),
  });

  async function promptRename(): Promise<void> {
    const name = await dialogs.promptText({
      title: t("auth.rename.action"),
      label: t("auth.name.label"),
      initialValue: account.displayName ?? "",
      maxLength: MAX_MEMBER_NAME_LENGTH,
      validate: () => (services.network.isOnline() ? undefined : t("common.errors.offline")),
    });
    if (name) renaming.mutate(name);
  }

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: t("auth.signOut.title"),
      message: t("auth.signOut.message"),
      confirmLabel: t("auth.signOut.action"),
    });
    if (isConfirmed) endSession(services);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: t("auth.delete.title"),
      message: t("auth.delete.message"),
      confirmLabel: t("auth.delete.action"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return {
    isPending: renaming.isPending || deletion.isPending,
    showAccountMenu: () =>
      dialogs.showMenu({
        title: t("auth.account"),
        message: account.email,
        actions: [
          {
            id: "rename",
            label: t("auth.rename.action"),
            description: t("auth.rename.description"),
            icon: "create-outline",
            onPress: promptRename,
          },
          {
            id: "sign-out",
            label: t("auth.signOut.action"),
            icon: "log-out-outline",
            onPress: confirmSignOut,
          },
          {
            id: "delete-account",
            label: t("auth.delete.action"),
            icon: "trash-outline",
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ],
      }),
  };
}
