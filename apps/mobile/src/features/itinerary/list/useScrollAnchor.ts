import { useLayoutEffect, useRef, type RefObject } from "react";
import type { FlatList } from "react-native";
import {
  useAnimatedScrollHandler,
  useSharedValue,
  type ScrollHandlerProcessed,
} from "react-native-reanimated";

import { computeAnchorShift, type Row } from "./rows";

/** Keeps the visible day still when rows above it change, as a sync makes them. Returns the list's `onScroll`. */
export function useScrollAnchor(
  list: RefObject<FlatList<Row> | null>,
  rows: Row[],
  isDragging: boolean,
): ScrollHandlerProcessed {
  const scrollOffset = useSharedValue(0);
  const previousRows = useRef<Row[] | null>(null);

  useLayoutEffect(() => {
    const offset = scrollOffset.get();
    const shift = previousRows.current ? computeAnchorShift(previousRows.current, rows, offset) : 0;
    if (shift !== 0) list.current?.scrollToOffset({ offset: offset + shift, animated: false });
    // After a drop, the rows are already drawn at their new offsets.
    previousRows.current = isDragging ? null : rows;
  }, [list, rows, isDragging, scrollOffset]);

  return useAnimatedScrollHandler(({ contentOffset }) => scrollOffset.set(contentOffset.y));
}
