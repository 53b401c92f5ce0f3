import { SCREEN_GUTTER } from "@slowboat/tokens";
import { memo, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { FlatList, View } from "react-native";

import { SectionHeader, Text, useListBottomPadding, LIST_WINDOWING_PROPS } from "@/components";
import { useToday } from "@/services";

import { formatExpenseDate } from "./labels";

/** FlatList mounts every remaining row while an insertion has left its cached offsets stale, so it gets pages. */
const PAGE_SIZE = 30;

const DateHeading = memo(function DateHeading({
  date,
  summary,
}: {
  date: string;
  summary?: string;
}): ReactNode {
  const today = useToday();
  return (
    <View className="px-0.5 pb-1.5 pt-3.5">
      <SectionHeader
        variant="label"
        title={formatExpenseDate(date, today)}
        trailing={
          summary !== undefined && (
            <Text variant="label" color="textSecondary" tabular className="shrink text-right">
              {summary}
            </Text>
          )
        }
      />
    </View>
  );
});

/** A row's position among the rows of its date. */
export interface GroupPosition {
  isFirst: boolean;
  isLast: boolean;
}

interface DatedListProps<Item> {
  ref?: Ref<FlatList<Item>>;
  testID: string;
  /** Items with the same date are adjacent. */
  items: readonly Item[];
  header: ReactElement;
  /** The number of rows that fill a tall phone's screen below `header`. */
  initialRowCount: number;
  /** Returns a memoized `GroupedRow`, because the list calls it for every mounted row on each render. */
  renderRow(item: Item, position: GroupPosition): ReactNode;
  getDateSummary?(date: string): string;
}

/** A virtualized list with a heading and a card for each date. */
export function DatedList<Item extends { id: string; date: string }>({
  ref,
  testID,
  items,
  header,
  initialRowCount,
  renderRow,
  getDateSummary,
}: DatedListProps<Item>): ReactNode {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const paddingBottom = useListBottomPadding();

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const isFirst = items[index - 1]?.date !== item.date;
    const isLast = items[index + 1]?.date !== item.date;
    return (
      <>
        {isFirst && <DateHeading date={item.date} summary={getDateSummary?.(item.date)} />}
        {renderRow(item, { isFirst, isLast })}
      </>
    );
  }

  return (
    <FlatList
      ref={ref}
      testID={testID}
      data={items.slice(0, rowCount)}
      keyExtractor={(item) => item.id}
      initialNumToRender={initialRowCount}
      {...LIST_WINDOWING_PROPS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom }}
      ListHeaderComponent={header}
      renderItem={renderItem}
      onEndReached={() => {
        if (rowCount < items.length) setRowCount(rowCount + PAGE_SIZE);
      }}
      onEndReachedThreshold={1}
    />
  );
}
