import { t } from "i18next";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { BottomBar, Button, FieldError, TextInput, useDiscardGuard } from "@/components";
import { useLocalMutation } from "@/data/mutations";
import {
  appendChecklistItems,
  MAX_CHECKLIST_ITEM_LENGTH,
  type Checklist,
} from "@/data/repositories/checklists";

/** Stays open after each item, so that a whole list can be typed without leaving the keyboard. */
export function ItemComposer({ list, onClose }: { list: Checklist; onClose(): void }): ReactNode {
  const [value, setValue] = useState("");
  const trimmedValue = value.trim();
  const isTooLong = trimmedValue.length > MAX_CHECKLIST_ITEM_LENGTH;
  useDiscardGuard(trimmedValue !== "");
  const addition = useLocalMutation(
    (context, text: string) => appendChecklistItems(context, list, [{ text, isDone: false }]),
    {
      onError: (_error, text) => setValue(text),
    },
  );

  function submitItem(): void {
    if (trimmedValue === "") return onClose();
    if (isTooLong) return;
    setValue("");
    addition.mutate(trimmedValue);
  }

  return (
    <BottomBar>
      <View className="flex-1 gap-1.5">
        <TextInput
          testID="checklist-item-input"
          label={t("checklists.addItem")}
          placeholder={t("checklists.addItem")}
          autoFocus
          returnKeyType="next"
          submitBehavior="submit"
          value={value}
          onChangeText={setValue}
          onSubmitEditing={submitItem}
          className="min-h-[50px] rounded-control bg-inset px-3.5"
        />
        <FieldError
          message={isTooLong ? t("common.tooLong", { max: MAX_CHECKLIST_ITEM_LENGTH }) : undefined}
        />
      </View>
      <Button
        testID="checklist-item-submit"
        title={t(trimmedValue === "" ? "common.done" : "common.add")}
        variant={trimmedValue === "" ? "secondary" : "primary"}
        onPress={submitItem}
        className="min-w-20 self-start"
      />
    </BottomBar>
  );
}
