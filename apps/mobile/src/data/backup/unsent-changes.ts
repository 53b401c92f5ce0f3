import { and, eq, getTableName } from "drizzle-orm";

import { documents, notes, trips, type Connection } from "../database";
import type { Note } from "../repositories/notes";
import { SYNC_TABLES, type SyncTable } from "../sync/tables";
import { MAX_ID_LENGTH, type DocumentRow, type Row, type TripSnapshot } from "./format";

/** A row of a backup that never reached the server. */
export interface UnsentChange {
  syncTable: SyncTable;
  tripId: string;
  row: Row;
  isNew: boolean;
}

function isUnsent({ dirty, syncError }: Row): boolean {
  return dirty === true || syncError !== null;
}

/** A tombstone and an unsent edit on this device are never replaced. */
function shouldRestoreRow(row: Row, storedRow: Row | undefined): boolean {
  if (!isUnsent(row)) return false;
  if (!storedRow) return !row.deleted;
  if (storedRow.deleted || isUnsent(storedRow)) return false;
  return row.deleted === true || Number(row.updatedAt) > Number(storedRow.updatedAt);
}

/** Returns the row to store, or null if `storedRow` lacks nothing. */
function mergeDocumentRow(row: Row, storedRow: Row | undefined): Row | null {
  if (row.isPrivate) return null;
  const { localPath, uploadState } = storedRow?.localPath ? storedRow : row;
  if (shouldRestoreRow(row, storedRow)) return { ...row, localPath, uploadState };
  const lacksUnsentFile = storedRow?.localPath === null && localPath !== null && uploadState !== "uploaded";
  return lacksUnsentFile && !storedRow.deleted ? { ...storedRow, localPath, uploadState } : null;
}

function mergeRow({ table }: SyncTable, row: Row, storedRow: Row | undefined): Row | null {
  if (table === documents) return mergeDocumentRow(row, storedRow);
  if (!shouldRestoreRow(row, storedRow)) return null;
  if (table !== trips || !storedRow) return row;
  const { accountId, cursor, readOnlyReason } = storedRow;
  return { ...row, accountId, cursor, readOnlyReason };
}

/** Returns a conflict copy of a `note` that is not restored, or null if no unsent text would be lost. */
function buildConflictCopy(note: Note, storedNotes: Note[]): Note | null {
  const storedNote = storedNotes.find(({ id }) => id === note.id);
  if (!isUnsent(note) || note.deleted || !storedNote || storedNote.deleted) return null;

  const isSameInstallation =
    note.installationId !== null && note.installationId === storedNote.installationId;
  const isSuperseded = isSameInstallation && storedNote.updatedAt >= note.updatedAt;
  // The id is the same at every restore, so that an edited or deleted copy is not made again.
  const copyId = `${note.updatedAt}-${note.id}`.slice(0, MAX_ID_LENGTH);
  const isStored = storedNotes.some(
    ({ id, text, deleted }) => id === copyId || (!deleted && text.includes(note.text)),
  );
  if (isSuperseded || isStored) return null;
  return { ...note, id: copyId, isConflictCopy: true, baseUpdatedAt: null, dirty: true, syncError: null };
}

/** The device must hold the same member's synced copy of the trip. */
export async function selectUnsentChanges(
  db: Connection,
  { trip, tables }: TripSnapshot,
): Promise<UnsentChange[]> {
  const changes: UnsentChange[] = [];
  for (const syncTable of SYNC_TABLES) {
    const { table, matchTrip } = syncTable;
    const storedRows: Row[] = await db.select().from(table).where(matchTrip(trip.id));
    const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
    for (const backupRow of table === trips ? [trip] : tables[getTableName(table)]) {
      const row = mergeRow(syncTable, backupRow, storedRowsById.get(backupRow.id));
      if (row) changes.push({ syncTable, tripId: trip.id, row, isNew: !storedRowsById.has(row.id) });
      else if (table === notes) {
        const copy = buildConflictCopy(backupRow as Note, storedRows as Note[]);
        if (copy) changes.push({ syncTable, tripId: trip.id, row: copy, isNew: true });
      }
    }
  }
  return changes;
}

export function listChangedDocuments(changes: UnsentChange[]): DocumentRow[] {
  return changes
    .filter(({ syncTable }) => syncTable.table === documents)
    .map(({ row }) => row as DocumentRow);
}

/** The rows stay queued, so the server decides each one at the next sync. */
export async function storeUnsentChanges(db: Connection, changes: UnsentChange[]): Promise<void> {
  for (const { syncTable, tripId, row, isNew } of changes) {
    const { table, matchTrip } = syncTable;
    if (isNew) await db.insert(table).values(row).onConflictDoNothing();
    else
      await db
        .update(table)
        .set(row)
        .where(
          and(matchTrip(tripId), eq(table.id, row.id), eq(table.dirty, false), eq(table.deleted, false)),
        );
  }
}
