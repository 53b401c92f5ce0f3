import type { ApiSchemas } from "@/data/api";

import { storeRecord, type FakeTrip, type SyncRecord } from "./store";

type NoteRecord = Extract<SyncRecord, { type: "note" }>;

function getEditorId({ editedBy, installationId }: ApiSchemas["NoteData"]): string {
  return `${editedBy}:${installationId}`;
}

/** Stores the losing text as a new note if `change` is concurrent with the stored edit, as `conflicts.py` does. */
export function storeConflictCopy(trip: FakeTrip, change: NoteRecord): void {
  if (!change.data) return;
  const revisionId = `${change.id}:${change.updatedAt}:${getEditorId(change.data)}`;
  if (trip.noteRevisionIds.has(revisionId)) return;
  trip.noteRevisionIds.add(revisionId);

  const stored = trip.records.get(change.id)?.record;
  if (stored?.type !== "note" || !stored.data || change.data.baseUpdatedAt === stored.updatedAt) return;
  if (getEditorId(change.data) === getEditorId(stored.data)) return;

  const [losingData, winningData] =
    change.updatedAt > stored.updatedAt ? [stored.data, change.data] : [change.data, stored.data];
  if (winningData.text.includes(losingData.text)) return;
  storeRecord(trip, {
    type: "note",
    id: `conflict-copy-${trip.version}`,
    updatedAt: Math.min(change.updatedAt, stored.updatedAt),
    data: { ...losingData, isConflictCopy: true, baseUpdatedAt: null },
  });
}
