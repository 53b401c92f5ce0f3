import { t } from "i18next";

import { useDialogs } from "@/components";
import { useLocalMutation } from "@/data/mutations";
import type { Trip } from "@/data/repositories/trips";
import {
  attachVaultItem,
  deleteVaultItem,
  updateVaultItem,
  type LinkedVaultItem,
  type VaultItemFields,
} from "@/data/repositories/vault";
import { useTripPicker } from "@/features/trips";

import { DocumentFormSheet } from "../form/DocumentFormSheet";

interface VaultActions {
  attachToTrip(): Promise<void>;
  showMenu(): Promise<void>;
}

export function useVaultActions(item: LinkedVaultItem, onDeleted?: () => void): VaultActions {
  const dialogs = useDialogs();
  const { selectTrip } = useTripPicker();
  const update = useLocalMutation((context, fields: VaultItemFields) =>
    updateVaultItem(context, item, fields),
  );
  const deletion = useLocalMutation(deleteVaultItem, { onSuccess: onDeleted });
  const attachment = useLocalMutation((context, trip: Trip) => attachVaultItem(context, item.id, trip.id), {
    onSuccess: (_documentId, { name }) => dialogs.showToast(t("documents.vault.attached", { name })),
  });

  async function attachToTrip(): Promise<void> {
    const trip = await selectTrip();
    if (!trip) return;
    if (item.links.some((link) => link.trip.id === trip.id))
      dialogs.showToast(t("documents.vault.alreadyAttached", { name: trip.name }));
    else attachment.mutate(trip);
  }

  function editDetails(): Promise<unknown> {
    return dialogs.openOverlay<string>((close) => (
      <DocumentFormSheet
        target="vault"
        defaultValues={{ ...item, isPrivate: true }}
        save={({ title, type, expiryDate }) =>
          update.mutateAsync({ title, type, expiryDate }).then(() => item.id)
        }
        onClose={close}
      />
    ));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: t("documents.delete.title", { title: item.title }),
      message: t("documents.vault.deleteMessage", { count: item.links.length }),
      confirmLabel: t("documents.vault.delete"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(item.id);
  }

  return {
    attachToTrip,
    showMenu: () =>
      dialogs.showMenu({
        title: item.title,
        actions: [
          { id: "attach", label: t("documents.vault.attach"), icon: "attach", onPress: attachToTrip },
          { id: "edit", label: t("documents.vault.edit"), icon: "create-outline", onPress: editDetails },
          {
            id: "delete",
            label: t("documents.vault.delete"),
            icon: "trash-outline",
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ],
      }),
  };
}
