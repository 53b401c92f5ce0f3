import type { UseQueryResult } from "@tanstack/react-query";

import { notes } from "@/data/database";
import { useLocalQuery } from "@/data/queries";
import { listNotes, type Note } from "@/data/repositories/notes";
import { useCurrentTrip } from "@/features/trips";

export function useNotes(): UseQueryResult<Note[]> {
  const { trip } = useCurrentTrip();
  return useLocalQuery({
    queryKey: ["notes", trip.id],
    tables: [notes],
    read: (db) => listNotes(db, trip.id),
  });
}
