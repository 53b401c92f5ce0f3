import type { ReactElement, ReactNode } from "react";
import { FlatList } from "react-native";

import { ContentView, GroupedRow, SavedResultsBanner, useScrollReset } from "@/components";
import type { PagedContentQuery } from "@/data/content";

interface PickerListProps<Item> {
  query: PagedContentQuery<Item>;
  /** The list scrolls to its first row when this changes. */
  searchKey: string;
  empty: ReactElement;
  offline?: ReactElement;
  renderRow(item: Item): ReactNode;
}

export function PickerList<Item extends { id: string }>({
  query,
  searchKey,
  empty,
  offline,
  renderRow,
}: PickerListProps<Item>): ReactNode {
  const list = useScrollReset<Item>(searchKey);
  return (
    <>
      <SavedResultsBanner query={query} className="px-gutter pb-3" />
      <ContentView query={query} offline={offline}>
        {(items) =>
          items.length === 0 ? (
            empty
          ) : (
            <FlatList
              ref={list}
              data={items}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="px-gutter"
              onEndReached={query.loadMore}
              renderItem={({ item, index }) => (
                <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
                  {renderRow(item)}
                </GroupedRow>
              )}
            />
          )
        }
      </ContentView>
    </>
  );
}
