import { useRef, type Ref } from "react";
import type { FlatList, FlatListProps, LayoutChangeEvent } from "react-native";

import type { ChecklistItem } from "@/data/repositories/checklists";

const CARD_GAP = 12;

interface ChecklistScroll {
  listProps: Pick<
    FlatListProps<ChecklistItem>,
    "onContentSizeChange" | "onLayout" | "onScrollToIndexFailed"
  > & {
    ref: Ref<FlatList<ChecklistItem>>;
  };
  /** For the header of the expanded list. */
  onHeaderLayout(event: LayoutChangeEvent): void;
}

/** Scrolls to a list when it is expanded, and to its last item while `isComposing`. */
export function useChecklistScroll(
  listId: string | undefined,
  items: ChecklistItem[],
  isComposing: boolean,
): ChecklistScroll {
  const listView = useRef<FlatList<ChecklistItem>>(null);
  const firstItemOffset = useRef(0);
  const revealedListId = useRef(listId);
  const revealedItemId = useRef<string>(undefined);
  const lastItemId = isComposing ? items.at(-1)?.id : undefined;

  function revealLastItem(): void {
    if (lastItemId) listView.current?.scrollToIndex({ index: items.length - 1, viewPosition: 0.8 });
    revealedItemId.current = lastItemId;
  }

  return {
    listProps: {
      ref: listView,
      // The keyboard shortens the list.
      onLayout: revealLastItem,
      onContentSizeChange() {
        if (lastItemId !== revealedItemId.current) revealLastItem();
      },
      // The content grows before its new row is measured.
      onScrollToIndexFailed: ({ index, averageItemLength }) =>
        listView.current?.scrollToOffset({
          offset: firstItemOffset.current + (index - 1) * averageItemLength,
        }),
    },
    onHeaderLayout({ nativeEvent: { layout } }) {
      if (layout.height === 0) return;
      firstItemOffset.current = layout.y + layout.height;
      if (listId !== revealedListId.current)
        listView.current?.scrollToOffset({ offset: layout.y - CARD_GAP, animated: false });
      revealedListId.current = listId;
    },
  };
}
