import { useCallback, useMemo, useRef, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import type { ReorderableListProps, ReorderableListReorderEvent } from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";

import { useStableCallback } from "../useStableCallback";

const DRAG_START_DISTANCE = 5;
const REORDER_TIMEOUT_MS = 1_000;

interface RowDrag<Row> {
  /** The rows as they were when the drag began, so that a sync cannot change its indexes. Null between drags. */
  frozenRows: Row[] | null;
  listProps: Pick<ReorderableListProps<Row>, "panGesture" | "onDragStart" | "onDragEnd" | "onReorder">;
}

/** Calls `onDrop` when a drag changes a row's index in a ReorderableList. */
export function useRowDrag<Row>(
  rows: Row[],
  onDrop: (rows: Row[], from: number, to: number) => void,
): RowDrag<Row> {
  const [frozenRows, setFrozenRows] = useState<Row[] | null>(null);
  const reorderTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  // The default gesture also takes horizontal swipes, such as swipe back.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_START_DISTANCE, DRAG_START_DISTANCE]),
    [],
  );

  const freezeRows = useStableCallback(() => {
    clearTimeout(reorderTimeout.current);
    setFrozenRows(rows);
  });
  const completeDrag = useStableCallback(({ from, to }: ReorderableListReorderEvent) => {
    clearTimeout(reorderTimeout.current);
    setFrozenRows(null);
    if (from !== to) onDrop(frozenRows ?? rows, from, to);
  });
  const releaseRow = useStableCallback((event: ReorderableListReorderEvent) => {
    if (event.from === event.to) return completeDrag(event);
    // The list calls onReorder after its drop animation, which it skips for a row released exactly in its slot.
    reorderTimeout.current = setTimeout(() => completeDrag(event), REORDER_TIMEOUT_MS);
  });

  const onDragStart = useCallback(() => {
    "worklet";
    scheduleOnRN(freezeRows);
  }, [freezeRows]);
  const onDragEnd = useCallback(
    (event: ReorderableListReorderEvent) => {
      "worklet";
      scheduleOnRN(releaseRow, event);
    },
    [releaseRow],
  );

  return { frozenRows, listProps: { panGesture, onDragStart, onDragEnd, onReorder: completeDrag } };
}
