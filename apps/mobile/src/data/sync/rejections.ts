import type { UseQueryResult } from "@tanstack/react-query";
import { and, eq, isNotNull, type SQL } from "drizzle-orm";

import type { Connection, WriteContext } from "../database";
import { useLocalQuery } from "../queries";
import { rewindCursor } from "./cursor";
import { getSyncTable, SYNC_TABLES, type RecordType, type SyncRecord } from "./tables";

export interface RejectedChange {
  tripId: string;
  type: RecordType;
  id: string;
  /** The record's name, title or text, if it has one. */
  label: string | null;
  code: string;
}

function findLabel({ data }: SyncRecord): string | null {
  if (data === null) return null;
  if ("name" in data) return data.name;
  if ("displayName" in data) return data.displayName;
  if ("title" in data) return data.title;
  return "text" in data ? data.text : null;
}

export async function listRejectedChanges(db: Connection, tripId: string): Promise<RejectedChange[]> {
  const changesByTable = await Promise.all(
    SYNC_TABLES.map(async ({ table, matchTrip, serializeRow }) => {
      const rows = await db
        .select()
        .from(table)
        .where(and(matchTrip(tripId), isNotNull(table.syncError)));
      return rows.map((row) => {
        const record = serializeRow(row);
        return {
          tripId,
          type: record.type,
          id: record.id,
          label: findLabel(record),
          code: String(row.syncError),
        };
      });
    }),
  );
  return changesByTable.flat();
}

export function useRejectedChanges(tripId: string): UseQueryResult<RejectedChange[]> {
  return useLocalQuery({
    queryKey: ["rejectedChanges", tripId],
    tables: SYNC_TABLES.map(({ table }) => table),
    read: (db) => listRejectedChanges(db, tripId),
  });
}

function matchRejectedRow({ tripId, type, id }: RejectedChange): SQL | undefined {
  const { table, matchTrip } = getSyncTable(type);
  return and(matchTrip(tripId), eq(table.id, id), isNotNull(table.syncError));
}

export async function retryRejectedChange({ db }: WriteContext, change: RejectedChange): Promise<void> {
  await db
    .update(getSyncTable(change.type).table)
    .set({ dirty: true, syncError: null })
    .where(matchRejectedRow(change));
}

/** Drops this device's version. The next sync pulls the trip again, which restores the group's version if there is one. */
export async function discardRejectedChange({ db }: WriteContext, change: RejectedChange): Promise<void> {
  const { table } = getSyncTable(change.type);
  // Other rows depend on a trip or a member, so these stay until the pull overwrites them.
  if (change.type === "trip" || change.type === "member")
    await db.update(table).set({ syncError: null }).where(matchRejectedRow(change));
  else await db.delete(table).where(matchRejectedRow(change));
  await rewindCursor(db, change.tripId);
}
