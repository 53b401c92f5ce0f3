import { and, eq, inArray, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import { splitIntoChunks } from "@/domain/collections";

import type { Connection } from "./connection";
import type { WriteContext } from "./database";

/** Keeps a statement on the widest table under SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 200;

type SyncColumnName = "updatedAt" | "deleted" | "dirty" | "syncError";
type RecordTable = SQLiteTable & Record<"tripId" | "id" | SyncColumnName, SQLiteColumn>;
export type NewRecord<Table extends RecordTable> = Omit<Table["$inferInsert"], SyncColumnName>;

export interface RecordKey {
  tripId: string;
  id: string;
}

export function matchRecord(table: RecordTable, { tripId, id }: RecordKey): SQL | undefined {
  return and(eq(table.tripId, tripId), eq(table.id, id));
}

/** Matches the trip's rows that are not tombstones. */
export function matchLiveRecords(table: RecordTable, tripId: string): SQL | undefined {
  return and(eq(table.tripId, tripId), eq(table.deleted, false));
}

/** `updatedAt` always increases, so an edit supersedes the version it was made on even if this clock is slow. */
export function createChangeFields(
  table: { updatedAt: SQLiteColumn },
  now: number,
): { dirty: true; syncError: null; updatedAt: SQL } {
  return { dirty: true, syncError: null, updatedAt: sql`max(${now}, ${table.updatedAt} + 1)` };
}

export async function insertRows<Table extends SQLiteTable>(
  db: Connection,
  table: Table,
  rows: readonly Table["$inferInsert"][],
): Promise<void> {
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) await db.insert(table).values(chunk);
}

export function createInsertFields(now: number): {
  updatedAt: number;
  deleted: false;
  dirty: true;
  syncError: null;
} {
  return { updatedAt: now, deleted: false, dirty: true, syncError: null };
}

export async function insertRecords<Table extends RecordTable>(
  { db, now }: WriteContext,
  table: Table,
  records: readonly NewRecord<Table>[],
): Promise<void> {
  const rows = records.map((record) => ({ ...record, ...createInsertFields(now) }));
  await insertRows<SQLiteTable>(db, table, rows);
}

async function changeRecords(
  { db, now }: WriteContext,
  table: RecordTable,
  tripId: string,
  ids: string[],
  values: object,
): Promise<number> {
  const changedRows = await db
    .update(table)
    .set({ ...values, ...createChangeFields(table, now) })
    .where(and(matchLiveRecords(table, tripId), inArray(table.id, ids)))
    .returning({ id: table.id });
  return changedRows.length;
}

/** Returns false if the record is missing or a tombstone, which an edit never revives. */
export async function updateRecord<Table extends RecordTable>(
  context: WriteContext,
  table: Table,
  { tripId, id }: RecordKey,
  values: Partial<NewRecord<Table>>,
): Promise<boolean> {
  return (await changeRecords(context, table, tripId, [id], values)) > 0;
}

export async function deleteRecords(
  context: WriteContext,
  table: RecordTable,
  tripId: string,
  ids: string[],
): Promise<void> {
  await changeRecords(context, table, tripId, ids, { deleted: true });
}

/** Undoes a delete. A tombstone is final once it has synced, so the record returns under a new id. */
export async function recreateRecord<Table extends RecordTable>(
  context: WriteContext,
  table: Table,
  record: NewRecord<Table>,
): Promise<string> {
  const id = context.createId();
  await insertRecords(context, table, [{ ...record, id }]);
  return id;
}
