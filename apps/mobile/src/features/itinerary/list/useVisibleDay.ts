import { useLayoutEffect, useRef, type RefObject } from "react";
import type { FlatList } from "react-native";
import { useAnimatedScrollHandler, type ScrollHandlerProcessed } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useStableCallback } from "@/components";

import { jumpToOffset } from "./jump-to-offset";
import { computeAnchorShift, findDayRow, type Row } from "./rows";

/** A day becomes the visible one when its heading is this near the top. */
const HEADING_THRESHOLD = 40;

interface VisibleDayOptions {
  list: RefObject<FlatList<Row> | null>;
  rows: Row[];
  isDragging: boolean;
  onChange(date: string): void;
}

/** Reports the day at the top of the list, and keeps it still when rows above it change. Returns `onScroll`. */
export function useVisibleDay({
  list,
  rows,
  isDragging,
  onChange,
}: VisibleDayOptions): ScrollHandlerProcessed {
  const position = useRef<{ offset: number; date?: string }>({ offset: 0 });
  const previousRows = useRef<Row[] | null>(null);

  useLayoutEffect(() => {
    const { offset } = position.current;
    const shift = previousRows.current ? computeAnchorShift(previousRows.current, rows, offset) : 0;
    if (shift !== 0) jumpToOffset(list, offset + shift);
    position.current.offset += shift;
    // After a drop, the rows are already drawn at their new offsets.
    previousRows.current = isDragging ? null : rows;
  }, [list, rows, isDragging]);

  const trackOffset = useStableCallback((offset: number) => {
    const date = findDayRow(rows, offset + HEADING_THRESHOLD).id;
    if (date !== position.current.date) onChange(date);
    position.current = { offset, date };
  });
  return useAnimatedScrollHandler(({ contentOffset, layoutMeasurement }) => {
    // A list that the navigator has collapsed behind another screen reports an offset of 0.
    if (layoutMeasurement.height > 0) scheduleOnRN(trackOffset, contentOffset.y);
  });
}
