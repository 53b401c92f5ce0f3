import { SCREEN_GUTTER } from "@slowboat/tokens";
import { t } from "i18next";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import ReorderableList, { reorderItems } from "react-native-reorderable-list";

import {
  Card,
  FloatingButton,
  Icon,
  KeyboardInsetView,
  ListRow,
  useDeferredRows,
  useListBottomPadding,
  useRowDrag,
} from "@/components";
import { useLocalMutation } from "@/data/mutations";
import { moveChecklistItem, type Checklist, type ChecklistItem } from "@/data/repositories/checklists";
import { useCurrentTrip } from "@/features/trips";

import { ChecklistHeader } from "./ChecklistHeader";
import { ChecklistItemRow } from "./ChecklistItemRow";
import { ItemComposer } from "./ItemComposer";
import { useChecklistScroll } from "./useChecklistScroll";
import { useExpandedList } from "./useExpandedList";

const INITIAL_FOLLOWING_LIST_COUNT = 3;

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
  const composingList = lists.find((list) => list.id === composingListId);
  // The composer follows the list that was expanded last, and so keeps its text.
  if (composingList && expandedList && expandedList !== composingList) setComposingListId(expandedList.id);
  const isComposing = !isReadOnly && composingList !== undefined;
  const scroll = useChecklistScroll(expandedList?.id, items, isComposing);

  const renderCollapsedList = (list: Checklist): ReactNode => (
    <Card key={list.id}>
      <ChecklistHeader list={list} isExpanded={false} />
    </Card>
  );

  return (
    <KeyboardInsetView>
      <ReorderableList
        data={items}
        keyExtractor={(item) => item.id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom }}
        {...drag.listProps}
        {...scroll.listProps}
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
                onLayout={scroll.onHeaderLayout}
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
      {isComposing && <ItemComposer list={composingList} onClose={() => setComposingListId(null)} />}
      {!isComposing && !isReadOnly && (
        <FloatingButton testID="new-checklist" title={t("checklists.newList")} onPress={onCreateList} />
      )}
    </KeyboardInsetView>
  );
}
