import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { QueryScreen, useOpenRecord } from "@/components";
import { useCurrentTrip, useItinerary } from "@/features/trips";

import { ItemDetails } from "./ItemDetails";
import { ItemForm } from "./ItemForm";

export function EditItemScreen(): ReactNode {
  const { trip, isReadOnly } = useCurrentTrip();
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const { data, isError, refetch } = useItinerary(trip.id);
  // The form outlives a deletion by another member, so that what was typed can still be saved.
  const { query } = useOpenRecord({ data: data?.items, isError, refetch }, itemId);

  return (
    <QueryScreen query={query}>
      {(item) => (isReadOnly ? <ItemDetails item={item} /> : <ItemForm item={item} />)}
    </QueryScreen>
  );
}
