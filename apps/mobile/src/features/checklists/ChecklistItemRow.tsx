import { t } from "i18next";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { CheckMark, Divider, DragHandle, Text, useDialogs } from "@/components";
import { checklistItems, deleteRecords, recreateRecord, updateRecord } from "@/data/database";
import { useLocalMutation } from "@/data/mutations";
import { MAX_CHECKLIST_ITEM_LENGTH, type ChecklistItem } from "@/data/repositories/checklists";
import { useCurrentTrip } from "@/features/trips";
import { playHaptic } from "@/theme";

interface ChecklistItemRowProps {
  item: ChecklistItem;
  isFirst: boolean;
  isLast: boolean;
  onMove(offset: number): void;
}

export function ChecklistItemRow({ item, isFirst, isLast, onMove }: ChecklistItemRowProps): ReactNode {
  const { isReadOnly } = useCurrentTrip();
  const dialogs = useDialogs();
  const update = useLocalMutation((context, values: { text: string } | { isDone: boolean }) =>
    updateRecord(context, checklistItems, item, values),
  );
  const restoration = useLocalMutation((context) => recreateRecord(context, checklistItems, item));
  const deletion = useLocalMutation(
    (context) => deleteRecords(context, checklistItems, item.tripId, [item.id]),
    {
      onSuccess: () => dialogs.showUndoToast(item.text, restoration.mutate),
    },
  );

  function toggleItem(): void {
    playHaptic("selection");
    update.mutate({ isDone: !item.isDone });
  }

  async function renameItem(): Promise<void> {
    const text = await dialogs.promptText({
      title: t("checklists.renameItem"),
      label: t("checklists.item"),
      initialValue: item.text,
      maxLength: MAX_CHECKLIST_ITEM_LENGTH,
    });
    if (text) update.mutate({ text });
  }

  const showMenu = (): Promise<void> =>
    dialogs.showMenu({
      title: item.text,
      actions: [
        { id: "rename", label: t("common.rename"), icon: "create-outline", onPress: renameItem },
        !isFirst && { id: "move-up", label: t("common.moveUp"), icon: "arrow-up", onPress: () => onMove(-1) },
        !isLast && {
          id: "move-down",
          label: t("common.moveDown"),
          icon: "arrow-down",
          onPress: () => onMove(1),
        },
        {
          id: "delete",
          label: t("common.delete"),
          icon: "trash-outline",
          isDestructive: true,
          onPress: deletion.mutate,
        },
      ],
    });

  return (
    <View className="border-x border-border bg-surface">
      <View className="flex-row items-center pr-2">
        <Pressable
          testID="checklist-item"
          role="checkbox"
          aria-label={item.text}
          aria-checked={item.isDone}
          disabled={isReadOnly}
          onPress={toggleItem}
          onLongPress={showMenu}
          className="min-h-[52px] flex-1 flex-row items-center gap-3 py-2 pl-3.5 active:opacity-60"
        >
          <CheckMark isChecked={item.isDone} />
          <Text
            color={item.isDone ? "textSecondary" : "text"}
            className={`flex-1 ${item.isDone ? "line-through" : ""}`}
          >
            {item.text}
          </Text>
        </Pressable>
        {!isReadOnly && <DragHandle testID="checklist-item-handle" name={item.text} onPress={showMenu} />}
      </View>
      <Divider isInset />
    </View>
  );
}
