import { useMemo, useState } from "react";

import { useLocalMutation } from "@/data/mutations";
import { moveItem } from "@/data/repositories/itinerary-items";
import { buildSchedule, previewMove, type ItemMove, type Itinerary, type Schedule } from "@/domain/itinerary";
import { useCurrentTrip } from "@/features/trips";

/** Shows a move at once, until the next read replaces `storedItinerary` or the write fails. */
export function useMovableSchedule(storedItinerary: Itinerary): [Schedule, (move: ItemMove | null) => void] {
  const { id: tripId, startDate, endDate } = useCurrentTrip().trip;
  const [preview, setPreview] = useState<{ source: Itinerary; itinerary: Itinerary } | null>(null);
  const mutation = useLocalMutation((context, move: ItemMove) => moveItem(context, tripId, move), {
    onError: () => setPreview(null),
  });
  const itinerary = preview?.source === storedItinerary ? preview.itinerary : storedItinerary;

  function applyMove(move: ItemMove | null): void {
    const items = move ? previewMove(itinerary.items, move) : itinerary.items;
    setPreview({ source: storedItinerary, itinerary: { ...itinerary, items } });
    if (move) mutation.mutate(move);
  }
  const schedule = useMemo(
    () => buildSchedule({ startDate, endDate }, itinerary),
    [startDate, endDate, itinerary],
  );
  return [schedule, applyMove];
}
