import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { QueryScreen } from "@/components";
import type { ItineraryItem } from "@/domain/itinerary";
import { useCurrentTrip, useItinerary } from "@/features/trips";

import { ItemDetails } from "./ItemDetails";
import { ItemForm } from "./ItemForm";

export function EditItemScreen(): ReactNode {
  const { trip, isReadOnly } = useCurrentTrip();
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const { data, isError, refetch } = useItinerary(trip.id);
  const storedItem = data && (data.items.find((item) => item.id === itemId) ?? null);

  // The form outlives a deletion by another member, so that what was typed can still be saved.
  const [lastItem, setLastItem] = useState<ItineraryItem>();
  if (storedItem && storedItem !== lastItem) setLastItem(storedItem);

  return (
    <QueryScreen<ItineraryItem> query={{ data: lastItem ?? storedItem, isError, refetch }}>
      {(item) => (isReadOnly ? <ItemDetails item={item} /> : <ItemForm item={item} />)}
    </QueryScreen>
  );
}
