import { and, eq, getTableColumns, inArray, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";

import { splitIntoChunks } from "@/domain/collections";

import type { ApiSchemas } from "../api";
import { memberships, settlements, trips, type Connection } from "../database";
import { SYNC_TABLES, type SyncRecord, type SyncTable } from "./tables";

const RECORDS_PER_STATEMENT = 200;

/** The next id for a transfer counts deleted settlements, so their tombstones need a row on every device. */
const EMPTY_SETTLEMENT: ApiSchemas["SettlementData"] = {
  fromId: "",
  toId: "",
  amountMinor: 0,
  date: "",
  createdAt: 0,
};

/** Returns the columns that a live record sets. */
function deserializeRecord({ type, updatedAt, data }: SyncRecord): object {
  const columns = { ...data, updatedAt, deleted: false, dirty: false, syncError: null };
  switch (type) {
    case "expense":
      return { ...columns, scope: "trip" };
    case "personalExpense":
      return { ...columns, scope: "personal" };
    case "checklist":
    case "checklistItem":
      return { ...columns, isPrivate: false };
    case "personalChecklist":
    case "personalChecklistItem":
      return { ...columns, isPrivate: true };
    case "note":
      return { ...columns, baseUpdatedAt: updatedAt };
    default:
      return columns;
  }
}

/** A queued row waits for the server's decision, and a rejected one yields only to a later edit. */
function matchReplaceableRows(table: SyncTable["table"], updatedAt: SQL | number): SQL {
  return sql`not ${table.dirty} and (${table.syncError} is null or ${table.updatedAt} < ${updatedAt})`;
}

async function upsertRecords(
  db: Connection,
  { table }: SyncTable,
  tripId: string,
  records: SyncRecord[],
): Promise<void> {
  // A field from a newer app has no column here.
  const columnKeys = Object.keys(deserializeRecord(records[0])).filter(
    (key) => key in getTableColumns(table),
  );
  await db
    .insert(table)
    .values(records.map((record) => ({ ...deserializeRecord(record), tripId, id: record.id })))
    .onConflictDoUpdate({
      target: [sql`trip_id`, sql`id`],
      set: Object.fromEntries(
        columnKeys.map((key) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]),
      ),
      setWhere: matchReplaceableRows(table, sql`excluded.updated_at`),
    });
}

async function updateTripRow(db: Connection, record: SyncRecord): Promise<void> {
  await db
    .update(trips)
    .set(deserializeRecord(record))
    .where(and(eq(trips.id, record.id), matchReplaceableRows(trips, record.updatedAt)));
}

/** A delete wins over every edit, so it also settles a queued or rejected row. */
async function storeTombstones(
  db: Connection,
  { table, matchTrip }: SyncTable,
  tripId: string,
  tombstones: SyncRecord[],
): Promise<void> {
  if (table === settlements) {
    const rows = tombstones.map(({ id, updatedAt }) => ({ ...EMPTY_SETTLEMENT, tripId, id, updatedAt }));
    await db.insert(settlements).values(rows).onConflictDoNothing();
  }
  const ids = tombstones.map(({ id }) => id);
  await db
    .update(table)
    .set({ deleted: true, dirty: false, syncError: null })
    .where(and(matchTrip(tripId), inArray(table.id, ids)));
}

/** Stores pulled records in an existing trip. Records of an unknown type are ignored. */
export async function storeRecords(db: Connection, tripId: string, records: SyncRecord[]): Promise<void> {
  for (const syncTable of SYNC_TABLES) {
    const tableRecords = records.filter(({ type }) => syncTable.types.includes(type));
    const liveRecords = tableRecords.filter(({ data }) => data !== null);
    const tombstones = tableRecords.filter(({ data }) => data === null);

    if (syncTable.table === trips) {
      for (const record of liveRecords) await updateTripRow(db, record);
      continue;
    }
    for (const chunk of splitIntoChunks(liveRecords, RECORDS_PER_STATEMENT))
      await upsertRecords(db, syncTable, tripId, chunk);
    for (const chunk of splitIntoChunks(tombstones, RECORDS_PER_STATEMENT))
      await storeTombstones(db, syncTable, tripId, chunk);
  }
}

/** Writes only differences, so that an idle poll invalidates no query. A queued companion keeps their row. */
export async function storeMemberships(
  db: Connection,
  tripId: string,
  received: ApiSchemas["SyncMembership"][],
): Promise<void> {
  const rows = await db.select().from(memberships).where(eq(memberships.tripId, tripId));
  for (const { memberId, userId, role, joinedAt, removedAt } of received) {
    const row = rows.find((candidate) => candidate.memberId === memberId);
    if (
      row?.userId === userId &&
      row.role === role &&
      row.joinedAt === joinedAt &&
      row.removedAt === removedAt
    )
      continue;
    const columns = { userId, role, joinedAt, removedAt };
    await db
      .insert(memberships)
      .values({ tripId, memberId, ...columns })
      .onConflictDoUpdate({ target: [memberships.tripId, memberships.memberId], set: columns });
  }
}
