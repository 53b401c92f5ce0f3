import { getTableColumns, getTableName, type Column } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import { z } from "zod";

import { countDays } from "@/domain/dates";
import { FILE_DIRECTORY } from "@/domain/documents";
import { MAX_TRIP_DAYS } from "@/domain/trips";

import type { Account } from "../auth-store";
import { documents, trips, vaultItems, type Connection } from "../database";
import * as schema from "../database/schema";
import type { Trip } from "../repositories/trips";
import type { VaultItem } from "../repositories/vault";

// A backup is a ZIP archive of the manifest, one JSON entry per trip, and each file under its `localPath`.

export const MANIFEST_NAME = "slowboat-backup.json";
export const FORMAT_VERSION = 1;
/** Leaves room for the headers below the 4 GiB at which ZIP needs 64-bit offsets. */
export const MAX_BACKUP_BYTES = 4_000_000_000;
/** The server rejects a longer id. */
export const MAX_ID_LENGTH = 64;

const STORED_PATH_PATTERN = new RegExp(`^${FILE_DIRECTORY}/[\\w-]{1,64}\\.[a-z]{3,4}$`);
const DATE_COLUMN_PATTERN = /^(date|dayId|\w+Date)$/;

export type TripTable = SQLiteTable & { tripId: SQLiteColumn };
export type Row = Record<string, unknown>;
export type DocumentRow = typeof documents.$inferSelect;

/** Every table with a `tripId` column, so a new table is backed up without a change here. */
export const TRIP_TABLES = Object.values<SQLiteTable>(schema).filter(
  (table): table is TripTable => "tripId" in table,
);

export interface TripSnapshot {
  trip: Trip;
  /** Rows by SQL table name. */
  tables: Record<string, Row[]>;
}

export interface Snapshot {
  /** The account of the synced trips. It carries no credential. */
  account: Account | null;
  trips: TripSnapshot[];
  vaultItems: VaultItem[];
}

export function getTripEntryName(index: number): string {
  return `trips/${index + 1}.json`;
}

/** Returns the number of applied migrations. */
export async function getSchemaVersion(db: Connection): Promise<number> {
  const [[version]] = await db.values<[number]>("PRAGMA user_version");
  return version;
}

export function listDocumentRows({ tables }: TripSnapshot): DocumentRow[] {
  return tables[getTableName(documents)] as DocumentRow[];
}

/** Returns the size in bytes of each file that a live document or a vault item refers to, by path. */
export function listFileSizes(documentRows: DocumentRow[], items: VaultItem[]): Map<string, number> {
  return new Map(
    [...documentRows.filter(({ deleted }) => !deleted), ...items].flatMap(({ localPath, sizeBytes }) =>
      localPath ? [[localPath, sizeBytes] as const] : [],
    ),
  );
}

function createValueSchema(key: string, column: Column): z.ZodType {
  if (key === "localPath") return z.string().regex(STORED_PATH_PATTERN);
  if (DATE_COLUMN_PATTERN.test(key)) return z.iso.date();
  if (column.enumValues) return z.enum(column.enumValues);
  if (column.dataType === "json") return z.union([z.array(z.unknown()), z.record(z.string(), z.unknown())]);
  if (column.dataType === "boolean") return z.boolean();
  return column.dataType === "number" ? z.number() : z.string();
}

/** A column that is nullable or has a default may be absent, as it is in a backup of an older schema. */
function createRowSchema<Table extends SQLiteTable>(table: Table): z.ZodType<Table["$inferSelect"]> {
  const shape = Object.entries(getTableColumns(table)).map(([key, column]) => {
    const valueSchema = createValueSchema(key, column);
    if (!column.notNull) return [key, valueSchema.nullable().default(null)];
    return [key, column.hasDefault ? valueSchema.optional() : valueSchema];
  });
  return z.object(Object.fromEntries(shape));
}

export const versionSchema = z.object({ formatVersion: z.int(), schemaVersion: z.int() });

export const manifestSchema = versionSchema.extend({
  createdAt: z.int(),
  account: z.object({ id: z.string(), email: z.string(), displayName: z.string().nullable() }).nullable(),
  tripCount: z.int().nonnegative(),
  vaultItems: z.array(createRowSchema(vaultItems)),
  filePaths: z.array(z.string()),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const tripSnapshotSchema: z.ZodType<TripSnapshot> = z.object({
  trip: createRowSchema(trips).refine((trip) => countDays(trip) >= 1 && countDays(trip) <= MAX_TRIP_DAYS),
  tables: z.object(
    Object.fromEntries(
      TRIP_TABLES.map((table) => [getTableName(table), z.array(createRowSchema(table)).default([])]),
    ),
  ),
});
