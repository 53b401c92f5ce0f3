import { useIsFocused } from "expo-router";
import { useImperativeHandle, useLayoutEffect, useRef, type Ref, type RefObject } from "react";
import type { FlatList } from "react-native";
import { useStore } from "zustand";

import { useServices } from "@/services";

import { getSavedItemStore } from "../saved-item-store";
import { jumpToOffset } from "./jump-to-offset";
import type { Row } from "./rows";

export interface DayListHandle {
  scrollToDay(date: string, animated: boolean): void;
}

function getDayRowOffset(rows: Row[], dayId: string | null): number {
  return rows.find((row) => row.dayId === dayId)?.offset ?? 0;
}

/** Implements `handle`, and scrolls to `initialDate` and to an item that the form has saved. Returns the list's ref. */
export function useListScroll(
  handle: Ref<DayListHandle>,
  { rows, initialDate, visibleHeight }: { rows: Row[]; initialDate: string; visibleHeight: number },
): RefObject<FlatList<Row> | null> {
  const list = useRef<FlatList<Row>>(null);
  const isFocused = useIsFocused();
  const savedItemStore = getSavedItemStore(useServices());
  const savedItemId = useStore(savedItemStore, (state) => state.itemId);

  useImperativeHandle(handle, () => ({
    scrollToDay: (date, animated) =>
      list.current?.scrollToOffset({ offset: getDayRowOffset(rows, date), animated }),
  }));

  // `initialScrollIndex` alone scrolls after the first layout event, which leaves the first frame empty.
  const initialOffset = useRef(getDayRowOffset(rows, initialDate));
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: initialOffset.current, animated: false }), []);

  useLayoutEffect(() => {
    const row = isFocused && rows.find(({ id }) => id === savedItemId);
    if (!row) return;
    // The day's heading stays in view if the item fits below it.
    const offset = Math.max(getDayRowOffset(rows, row.dayId), row.offset + row.length - visibleHeight);
    jumpToOffset(list, offset);
    savedItemStore.setState({ itemId: null });
  }, [isFocused, rows, savedItemId, savedItemStore, visibleHeight]);

  return list;
}
