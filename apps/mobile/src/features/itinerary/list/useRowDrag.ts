import { useCallback, useRef, useState } from "react";
import type { ReorderableListProps, ReorderableListReorderEvent } from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";

import type { ItemMove } from "@/domain/itinerary";

import { resolveDrop, type Row } from "./rows";
import { useStableCallback } from "./useStableCallback";

const REORDER_TIMEOUT_MS = 1_000;

interface RowDrag {
  /** The rows as they were when the drag began, so that a sync cannot change its indexes. Null between drags. */
  frozenRows: Row[] | null;
  handlers: Pick<ReorderableListProps<Row>, "onDragStart" | "onDragEnd" | "onReorder">;
}

export function useRowDrag(rows: Row[], onMove: (move: ItemMove | null) => void): RowDrag {
  const [frozenRows, setFrozenRows] = useState<Row[] | null>(null);
  const reorderTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  const freezeRows = useStableCallback(() => {
    clearTimeout(reorderTimeout.current);
    setFrozenRows(rows);
  });
  const completeDrag = useStableCallback(({ from, to }: ReorderableListReorderEvent) => {
    clearTimeout(reorderTimeout.current);
    setFrozenRows(null);
    if (from !== to) onMove(resolveDrop(frozenRows ?? rows, from, to));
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

  return { frozenRows, handlers: { onDragStart, onDragEnd, onReorder: completeDrag } };
}
