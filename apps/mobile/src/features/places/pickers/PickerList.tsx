import type { ReactElement, ReactNode } from "react";
import { FlatList } from "react-native";

import { ContentView, GroupedRow, SavedResultsBanner } from "@/components";
import type { PagedContentQuery } from "@/data/content";

interface PickerListProps<Item> {
  query: PagedContentQuery<Item>;
  empty: ReactElement;
  offline?: ReactElement;
  renderRow(item: Item): ReactNode;
}

export function PickerList<Item extends { id: string }>({
  query,
  empty,
  offline,
  renderRow,
}: PickerListProps<Item>): ReactNode {
  return (
    <>
      <SavedResultsBanner query={query} className="px-gutter pb-3" />
      <ContentView query={query} offline={offline}>
        {(items) =>
          items.length === 0 ? (
            empty
          ) : (
            <FlatList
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
