import { sql } from "drizzle-orm";
import {
  index,
  primaryKey,
  type SQLiteColumn,
  type SQLiteTableExtraConfigValue,
} from "drizzle-orm/sqlite-core";

type KeyColumns = Record<"tripId" | "id" | "dirty", SQLiteColumn>;

export function createRecordIndexes(tableName: string, table: KeyColumns): SQLiteTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.tripId, table.id] }),
    index(`${tableName}_dirty`).on(table.tripId, table.dirty),
    index(`${tableName}_rejected`)
      .on(table.tripId)
      .where(sql`sync_error is not null`),
  ];
}
