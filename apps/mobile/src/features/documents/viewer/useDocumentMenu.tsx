import { router } from "expo-router";
import { t } from "i18next";

import { IconTile, navigateBack, useDialogs } from "@/components";
import { useLocalMutation } from "@/data/mutations";
import {
  deleteDocument,
  linkDocumentToItem,
  updateDocument,
  type DocumentFields,
  type TripDocument,
} from "@/data/repositories/documents";
import { isPrivateByDefault } from "@/domain/documents";
import type { ItineraryItem } from "@/domain/itinerary";
import { useCurrentTrip, useItinerary } from "@/features/trips";
import { formatDate, joinParts } from "@/i18n";
import { getItemVisual } from "@/theme";

import { DocumentFormSheet } from "../form/DocumentFormSheet";

/** Returns a function that opens the menu of the document that the current route shows. */
export function useDocumentMenu(document: TripDocument): () => Promise<void> {
  const { trip } = useCurrentTrip();
  const dialogs = useDialogs();
  const items = useItinerary(trip.id).data?.items ?? [];
  const isOnOtherPhones = trip.accountId !== null && !document.isPrivate;
  const isOwnFile = document.addedBy === trip.selfMemberId && document.localPath !== null;

  const update = useLocalMutation(
    (context, fields: Partial<DocumentFields>) => updateDocument(context, document, fields),
    { onSuccess: (documentId) => router.setParams({ documentId }) },
  );
  const linking = useLocalMutation(
    (context, item: ItineraryItem) =>
      linkDocumentToItem(context, { tripId: trip.id, id: item.id }, document.id),
    { onSuccess: (_result, { title }) => dialogs.showToast(t("documents.menu.linked", { title })) },
  );
  const deletion = useLocalMutation((context) => deleteDocument(context, document), {
    onSuccess() {
      if (document.vaultItemId) dialogs.showToast(t("documents.menu.detached"));
      navigateBack();
    },
  });

  function editDetails(): Promise<unknown> {
    return dialogs.openOverlay<string>((close) => (
      <DocumentFormSheet
        target="trip"
        defaultValues={document}
        save={({ title, type }) => update.mutateAsync({ title, type })}
        onClose={close}
      />
    ));
  }

  async function linkToItem(): Promise<void> {
    const itemId = await dialogs.selectOption({
      title: t("documents.menu.link"),
      searchLabel: t("documents.menu.linkSearch"),
      selectedValue: items.find(({ documentId }) => documentId === document.id)?.id,
      options: items.map((item) => ({
        value: item.id,
        label: item.title,
        description: joinParts([
          formatDate(item.dayId),
          item.time,
          item.documentId && item.documentId !== document.id && t("documents.menu.replacesLink"),
        ]),
        leading: <IconTile {...getItemVisual(item)} />,
      })),
    });
    const item = items.find(({ id }) => id === itemId);
    if (item) linking.mutate(item);
  }

  async function shareWithGroup(): Promise<void> {
    const isConfirmed =
      !isPrivateByDefault(document.type) ||
      (await dialogs.confirmAction({
        title: t("documents.sharePassport.title"),
        message: t("documents.sharePassport.message"),
        confirmLabel: t("documents.form.share"),
      }));
    if (isConfirmed) update.mutate({ isPrivate: false });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: t("documents.delete.title", { title: document.title }),
      message: t(isOnOtherPhones ? "documents.delete.sharedMessage" : "documents.delete.localMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return () =>
    dialogs.showMenu({
      title: document.title,
      actions: [
        { id: "edit", label: t("documents.menu.edit"), icon: "create-outline", onPress: editDetails },
        items.length > 0 && {
          id: "link",
          label: t("documents.menu.link"),
          icon: "link-outline",
          onPress: linkToItem,
        },
        document.isPrivate && {
          id: "share",
          label: t("documents.form.share"),
          description: t("documents.form.sharedHint"),
          icon: "people-outline",
          onPress: shareWithGroup,
        },
        !document.isPrivate &&
          isOwnFile && {
            id: "make-private",
            label: t("documents.menu.makePrivate"),
            description: isOnOtherPhones ? t("documents.menu.makePrivateHint") : undefined,
            icon: "lock-closed-outline",
            onPress: () => update.mutate({ isPrivate: true }),
          },
        document.vaultItemId
          ? {
              id: "detach",
              label: t("documents.menu.detach"),
              description: t("documents.menu.detachHint"),
              icon: "unlink-outline",
              onPress: deletion.mutate,
            }
          : {
              id: "delete",
              label: t("common.delete"),
              icon: "trash-outline",
              isDestructive: true,
              onPress: confirmDeletion,
            },
      ],
    });
}
