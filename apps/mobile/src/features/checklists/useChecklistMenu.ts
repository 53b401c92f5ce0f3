import { t } from "i18next";

import { useDialogs } from "@/components";
import { checklists, updateRecord } from "@/data/database";
import { useLocalMutation } from "@/data/mutations";
import {
  createChecklist,
  deleteChecklist,
  MAX_CHECKLIST_TITLE_LENGTH,
  toggleChecklistPrivacy,
  type Checklist,
} from "@/data/repositories/checklists";
import { useCurrentTrip } from "@/features/trips";

import { useExpandedList } from "./useExpandedList";

export function useChecklistMenu(list: Checklist): () => Promise<void> {
  const { trip } = useCurrentTrip();
  const dialogs = useDialogs();
  const [, setExpandedId] = useExpandedList(trip.id);
  const renaming = useLocalMutation((context, renamedList: Checklist) =>
    updateRecord(context, checklists, renamedList, { title: renamedList.title }),
  );
  const privacyChange = useLocalMutation(toggleChecklistPrivacy, { onSuccess: setExpandedId });
  const restoration = useLocalMutation(createChecklist, { onSuccess: setExpandedId });
  const deletion = useLocalMutation(deleteChecklist, {
    onSuccess: (deletedList) =>
      dialogs.showUndoToast(deletedList.title, () => restoration.mutate(deletedList)),
  });

  async function renameList(): Promise<void> {
    const title = await dialogs.promptText({
      title: t("checklists.renameList"),
      label: t("checklists.name"),
      initialValue: list.title,
      maxLength: MAX_CHECKLIST_TITLE_LENGTH,
    });
    if (title) renaming.mutate({ ...list, title });
  }

  async function changePrivacy(): Promise<void> {
    const affectsOthers = !list.isPrivate && trip.accountId !== null;
    const isConfirmed =
      !affectsOthers ||
      (await dialogs.confirmAction({
        title: list.title,
        message: t("checklists.makePrivateMessage"),
        confirmLabel: t("checklists.makePrivate"),
      }));
    if (isConfirmed) privacyChange.mutate(list);
  }

  return () =>
    dialogs.showMenu({
      title: list.title,
      actions: [
        { id: "rename", label: t("checklists.renameList"), icon: "create-outline", onPress: renameList },
        {
          id: "privacy",
          label: t(list.isPrivate ? "checklists.makeShared" : "checklists.makePrivate"),
          icon: list.isPrivate ? "people-outline" : "lock-closed-outline",
          onPress: changePrivacy,
        },
        {
          id: "delete",
          label: t("checklists.deleteList"),
          icon: "trash-outline",
          isDestructive: true,
          onPress: () => deletion.mutate(list),
        },
      ],
    });
}
