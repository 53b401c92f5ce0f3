import { t } from "i18next";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";

import { playHaptic } from "@/theme";

import { Icon } from "../Icon";

const DRAG_DELAY_MS = 180;

/** Holding starts a drag in the enclosing ReorderableList. `onPress` must offer Move up and Move down. */
export function DragHandle({
  testID,
  name,
  onPress,
}: {
  testID: string;
  name: string;
  onPress(): void;
}): ReactNode {
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      testID={testID}
      role="button"
      aria-label={t("common.reorder", { name })}
      accessibilityHint={t("common.reorderHint")}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={() => {
        playHaptic("drag");
        startDrag();
      }}
      onPress={() => onPress()}
      className="h-touch w-touch items-center justify-center active:opacity-60"
    >
      <Icon name="reorder-two-outline" color="textSecondary" />
    </Pressable>
  );
}
