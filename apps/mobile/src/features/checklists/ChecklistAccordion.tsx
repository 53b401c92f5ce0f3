import { SCREEN_GUTTER } from "@slowboat/tokens";
import { t } from "i18next";
import { useRef, useState, type ReactNode } from "react";
import { View, type FlatList, type LayoutChangeEvent } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import ReorderableList, { reorderItems } from "react-native-reorderable-list";

import {
  Card,
  FloatingButton,
  Icon,
  ListRow,
  useDeferredRows,
  useKeyboardOverlap,
  useListBottomPadding,
  useRowDrag,
} from "@/components";
import { useLocalMutation } from "@/data/mutations";
import { moveChecklistItem, type Checklist, type ChecklistItem } from "@/data/repositories/checklists";
import { useCurrentTrip } from "@/features/trips";

import { ChecklistHeader } from "./ChecklistHeader";
import { ChecklistItemRow } from "./ChecklistItemRow";
import { ItemComposer } from "./ItemComposer";
import { useExpandedList } from "./useExpandedList";

const INITIAL_FOLLOWING_LIST_COUNT = 3;
const CARD_GAP = 12;

/** Shows a move at once, until the stored order replaces `storedItems` or the write fails. */
function useOrderedItems(
  storedItems: ChecklistItem[],
): [ChecklistItem[], (items: ChecklistItem[], from: number, to: number) => void] {
  const [move, setMove] = useState<{ storedItems: ChecklistItem[]; movedItems: ChecklistItem[] } | null>(
    null,
  );
  const mutation = useLocalMutation(moveChecklistItem, { onError: () => setMove(null) });
  const isMoving = move?.storedItems === storedItems;

  function moveItem(items: ChecklistItem[], from: number, to: number): void {
    if (isMoving) return;
    setMove({ storedItems, movedItems: reorderItems(items, from, to) });
    mutation.mutate({ items, from, to });
  }
  return [isMoving ? move.movedItems : storedItems, moveItem];
}

/** One list is expanded at a time, so its items are the rows of a single virtualized list. */
export function ChecklistAccordion({
  lists,
  onCreateList,
}: {
  lists: Checklist[];
  onCreateList(): void;
}): ReactNode {
  const { trip, isReadOnly } = useCurrentTrip();
  const paddingBottom = useListBottomPadding();
  const keyboardOverlap = useKeyboardOverlap();
  const listView = useRef<FlatList<ChecklistItem>>(null);
  const [expandedId] = useExpandedList(trip.id);
  const [composingListId, setComposingListId] = useState<string | null>(null);

  const expandedIndex =
    expandedId === null
      ? lists.length
      : Math.max(
          0,
          lists.findIndex((list) => list.id === expandedId),
        );
  const expandedList = lists.at(expandedIndex);
  const [orderedItems, moveItem] = useOrderedItems(expandedList?.items ?? []);
  const drag = useRowDrag(orderedItems, moveItem);
  const items = drag.frozenRows ?? orderedItems;
  const followingLists = useDeferredRows(lists.slice(expandedIndex + 1), INITIAL_FOLLOWING_LIST_COUNT);
  const isComposing = !isReadOnly && expandedList?.id === composingListId;
  const revealedListId = useRef(expandedList?.id);
  const revealedItemId = useRef<string>(undefined);

  const renderCollapsedList = (list: Checklist): ReactNode => (
    <Card key={list.id}>
      <ChecklistHeader list={list} isExpanded={false} />
    </Card>
  );

  /** The scroll offset of the previous list would otherwise hide the start of this one. */
  function revealExpandedList({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height === 0 || revealedListId.current === expandedList?.id) return;
    revealedListId.current = expandedList?.id;
    listView.current?.scrollToOffset({ offset: layout.y - CARD_GAP, animated: false });
  }

  /** Scrolls when the composer opens and when an item is appended, but not when an earlier item changes. */
  function revealLastItem(): void {
    const itemId = isComposing ? items.at(-1)?.id : undefined;
    if (itemId && itemId !== revealedItemId.current)
      listView.current?.scrollToIndex({ index: items.length - 1, viewPosition: 0.8 });
    revealedItemId.current = itemId;
  }

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-keyboardOverlap}
      style={{ flex: 1 }}
    >
      <ReorderableList
        ref={listView}
        data={items}
        keyExtractor={(item) => item.id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom }}
        {...drag.listProps}
        onContentSizeChange={revealLastItem}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listView.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        renderItem={({ item, index }) => (
          <ChecklistItemRow
            item={item}
            isFirst={index === 0}
            isLast={index === items.length - 1}
            onMove={(offset) => moveItem(items, index, index + offset)}
          />
        )}
        ListHeaderComponent={
          <View className="gap-3 pt-3">
            {lists.slice(0, expandedIndex).map(renderCollapsedList)}
            {expandedList && (
              <View
                key={expandedList.id}
                onLayout={revealExpandedList}
                className="rounded-t-card border-x border-t border-border bg-surface"
              >
                <ChecklistHeader list={expandedList} isExpanded />
              </View>
            )}
          </View>
        }
        ListFooterComponent={
          expandedList && (
            <View className="gap-3">
              <View className="min-h-5 rounded-b-card border-x border-b border-border bg-surface">
                {!isReadOnly && !isComposing && (
                  <ListRow
                    testID="add-checklist-item"
                    title={t("checklists.addItem")}
                    titleColor="primary"
                    leading={<Icon name="add" size={26} color="primary" />}
                    onPress={() => setComposingListId(expandedList.id)}
                  />
                )}
              </View>
              {followingLists.map(renderCollapsedList)}
            </View>
          )
        }
      />
      {isComposing && <ItemComposer list={expandedList} onClose={() => setComposingListId(null)} />}
      {!isComposing && !isReadOnly && (
        <FloatingButton testID="new-checklist" title={t("checklists.newList")} onPress={onCreateList} />
      )}
    </KeyboardAvoidingView>
  );
}
