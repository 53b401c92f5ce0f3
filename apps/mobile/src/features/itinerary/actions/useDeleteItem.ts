import type { UseMutateFunction } from "@tanstack/react-query";

import { useDialogs } from "@/components";
import { deleteRecords, items, recreateRecord } from "@/data/database";
import { useLocalMutation } from "@/data/mutations";
import type { ItineraryItem } from "@/domain/itinerary";
import { useCurrentTrip } from "@/features/trips";

export function useDeleteItem(): UseMutateFunction<void, Error, ItineraryItem> {
  const { id: tripId } = useCurrentTrip().trip;
  const dialogs = useDialogs();
  const restoration = useLocalMutation((context, item: ItineraryItem) =>
    recreateRecord(context, items, { ...item, tripId }),
  );
  return useLocalMutation(
    (context, item: ItineraryItem) => deleteRecords(context, items, tripId, [item.id]),
    {
      onSuccess: (_, item) => dialogs.showUndoToast(item.title, () => restoration.mutate(item)),
    },
  ).mutate;
}
