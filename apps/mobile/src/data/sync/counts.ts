import { and, eq, isNotNull, isNull, ne, sql, type SQL } from "drizzle-orm";

import { documents, matchLiveRecords, type Connection } from "../database";
import { SYNC_TABLES, type SyncTable } from "./tables";

/** What a trip has on this device that the server does not. */
export interface UnsentCounts {
  queuedCount: number;
  rejectedCount: number;
  /** Files whose record the server has. */
  uploadCount: number;
  privateDocumentCount: number;
}

export function matchUnsentFiles(): SQL | undefined {
  return and(
    eq(documents.deleted, false),
    eq(documents.isPrivate, false),
    eq(documents.dirty, false),
    isNull(documents.syncError),
    isNotNull(documents.localPath),
    ne(documents.uploadState, "uploaded"),
  );
}

export async function countUnsent(db: Connection, tripId: string): Promise<UnsentCounts> {
  function countInAllTables(matchRows: (table: SyncTable["table"]) => SQL): SQL {
    const counts = SYNC_TABLES.map(({ table, matchTrip }) =>
      db.$count(table, and(matchTrip(tripId), matchRows(table))),
    );
    return sql.join(counts, sql` + `);
  }
  // One statement, because each trip card runs this after every write.
  const [[queuedCount, rejectedCount, uploadCount, privateDocumentCount]] = await db.values<number[]>(
    sql`select
      ${countInAllTables((table) => eq(table.dirty, true))},
      ${countInAllTables((table) => isNotNull(table.syncError))},
      ${db.$count(documents, and(eq(documents.tripId, tripId), matchUnsentFiles()))},
      ${db.$count(documents, and(matchLiveRecords(documents, tripId), eq(documents.isPrivate, true)))}`,
  );
  return { queuedCount, rejectedCount, uploadCount, privateDocumentCount };
}
