import { FlashList } from "@shopify/flash-list";
import { SCREEN_GUTTER } from "@slowboat/tokens";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { GroupedRow, SectionHeader, Text, useListBottomPadding } from "@/components";
import { useToday } from "@/services";

import { formatExpenseDate } from "./labels";

/** FlashList's default would keep a row that is inserted at the top out of view. */
const SCROLL_ANCHORING = { disabled: true };

interface DatedListProps<Item> {
  testID: string;
  /** Items with the same date are adjacent. */
  items: readonly Item[];
  header: ReactElement;
  renderRow(item: Item): ReactNode;
  getDateSummary?(date: string): string;
}

/** A virtualized list with a heading and a card for each date. */
export function DatedList<Item extends { id: string; date: string }>({
  testID,
  items,
  header,
  renderRow,
  getDateSummary,
}: DatedListProps<Item>): ReactNode {
  const today = useToday();
  const paddingBottom = useListBottomPadding();
  const isFirstOfDate = (item: Item, index: number): boolean => items[index - 1]?.date !== item.date;

  return (
    <FlashList
      testID={testID}
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item, index) => (isFirstOfDate(item, index) ? "rowWithHeading" : "row")}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom }}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <>
          {isFirstOfDate(item, index) && (
            <View className="px-0.5 pb-1.5 pt-3.5">
              <SectionHeader
                variant="label"
                title={formatExpenseDate(item.date, today)}
                trailing={
                  getDateSummary && (
                    <Text variant="label" color="textSecondary" tabular className="shrink text-right">
                      {getDateSummary(item.date)}
                    </Text>
                  )
                }
              />
            </View>
          )}
          <GroupedRow isFirst={isFirstOfDate(item, index)} isLast={items[index + 1]?.date !== item.date}>
            {renderRow(item)}
          </GroupedRow>
        </>
      )}
    />
  );
}
