import { SCREEN_GUTTER } from "@slowboat/tokens";
import type { ReactElement, ReactNode } from "react";
import { FlatList, View } from "react-native";

import { GroupedRow, SectionHeader, Text, useListBottomPadding } from "@/components";
import { useToday } from "@/services";

import { formatExpenseDate } from "./labels";

/** Every mounted row renders again after a save, so the window is smaller than the default of 21. */
const RENDERED_VIEWPORT_COUNT = 5;

interface DatedListProps<Item> {
  testID: string;
  /** Items with the same date are adjacent. */
  items: readonly Item[];
  header: ReactElement;
  renderRow(item: Item): ReactNode;
  getDateSummary?(date: string): string;
}

/**
 * A virtualized list with a heading and a card for each date. It changes while a form covers it, and FlashList
 * keeps mounting rows while a hidden screen measures them as zero height.
 */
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
    <FlatList
      testID={testID}
      data={items}
      keyExtractor={(item) => item.id}
      windowSize={RENDERED_VIEWPORT_COUNT}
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
