import type { ReactNode } from "react";
import { FlatList } from "react-native";

import { IconTile, ListRow, QueryView } from "@/components";
import { useCurrentTrip, useItinerary } from "@/features/trips";
import { formatDate } from "@/i18n";
import { getItemVisual } from "@/theme";

export function ItineraryScreen(): ReactNode {
  const { trip } = useCurrentTrip();
  return (
    <QueryView query={useItinerary(trip.id)}>
      {({ items }) => (
        <FlatList
          testID="itinerary-screen"
          data={items}
          renderItem={({ item }) => (
            <ListRow
              testID="item"
              title={item.title}
              subtitle={formatDate(item.dayId)}
              leading={<IconTile {...getItemVisual(item)} />}
            />
          )}
        />
      )}
    </QueryView>
  );
}
