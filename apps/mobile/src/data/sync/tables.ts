import { and, eq, type SQL } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { ApiSchemas } from "../api";
import {
  checklistItems,
  checklists,
  days,
  documents,
  expenses,
  items,
  members,
  notes,
  settlements,
  trips,
} from "../database";

export type SyncRecord = ApiSchemas["SyncRecord"];
export type RecordType = SyncRecord["type"];

type TableWithSyncColumns = SQLiteTable &
  Record<"id" | "updatedAt" | "deleted" | "dirty" | "syncError", SQLiteColumn>;

export interface SyncTable<Table extends TableWithSyncColumns = TableWithSyncColumns> {
  table: Table;
  types: RecordType[];
  /** Matches the rows of a trip that sync. */
  matchTrip(tripId: string): SQL | undefined;
  serializeRow(row: Table["$inferSelect"]): SyncRecord;
}

interface SyncRow {
  id: string;
  updatedAt: number;
  deleted: boolean;
}

/** Checks `serializeRow` against its table's row type, which the list of all tables cannot express. */
function defineTable<Table extends TableWithSyncColumns>(definition: SyncTable<Table>): SyncTable {
  return definition as unknown as SyncTable;
}

/** Only the listed fields leave the device. */
function serializeFields<Row extends SyncRow, Field extends keyof Row>(
  row: Row,
  fields: Field[],
): { id: string; updatedAt: number; data: Pick<Row, NoInfer<Field>> } {
  const data = Object.fromEntries(fields.map((field) => [field, row[field]])) as Pick<Row, Field>;
  return { id: row.id, updatedAt: row.updatedAt, data };
}

function serializeDeletable<Row extends SyncRow, Field extends keyof Row>(
  row: Row,
  fields: Field[],
): { id: string; updatedAt: number; data: Pick<Row, NoInfer<Field>> | null } {
  return row.deleted ? { id: row.id, updatedAt: row.updatedAt, data: null } : serializeFields(row, fields);
}

/** In push order: a record follows the records that it refers to. */
export const SYNC_TABLES: SyncTable[] = [
  defineTable({
    table: trips,
    types: ["trip"],
    matchTrip: (tripId) => eq(trips.id, tripId),
    serializeRow: (row) => ({
      type: "trip",
      ...serializeFields(row, [
        "name",
        "startDate",
        "endDate",
        "countries",
        "baseCurrency",
        "budgetMinor",
        "cover",
      ]),
    }),
  }),
  defineTable({
    table: members,
    types: ["member"],
    matchTrip: (tripId) => eq(members.tripId, tripId),
    serializeRow: (row) => ({ type: "member", ...serializeFields(row, ["displayName"]) }),
  }),
  defineTable({
    table: documents,
    types: ["document"],
    matchTrip: (tripId) => and(eq(documents.tripId, tripId), eq(documents.isPrivate, false)),
    serializeRow: (row) => ({
      type: "document",
      ...serializeDeletable(row, [
        "title",
        "type",
        "mimeType",
        "fileName",
        "sizeBytes",
        "addedBy",
        "createdAt",
      ]),
    }),
  }),
  defineTable({
    table: days,
    types: ["day"],
    matchTrip: (tripId) => eq(days.tripId, tripId),
    serializeRow: (row) => ({ type: "day", ...serializeFields(row, ["title", "destination"]) }),
  }),
  defineTable({
    table: items,
    types: ["item"],
    matchTrip: (tripId) => eq(items.tripId, tripId),
    serializeRow: (row) => ({
      type: "item",
      ...serializeDeletable(row, [
        "dayId",
        "orderKey",
        "kind",
        "title",
        "time",
        "note",
        "documentId",
        "place",
        "nightCount",
        "leg",
      ]),
    }),
  }),
  defineTable({
    table: expenses,
    types: ["expense", "personalExpense"],
    matchTrip: (tripId) => eq(expenses.tripId, tripId),
    serializeRow: (row) => ({
      type: row.scope === "personal" ? "personalExpense" : "expense",
      ...serializeDeletable(row, [
        "title",
        "amountMinor",
        "currency",
        "rateToBase",
        "category",
        "date",
        "payerId",
        "splitMode",
        "shares",
        "isRefund",
        "receiptDocumentId",
        "createdBy",
        "createdAt",
      ]),
    }),
  }),
  defineTable({
    table: settlements,
    types: ["settlement"],
    matchTrip: (tripId) => eq(settlements.tripId, tripId),
    serializeRow: (row) => ({
      type: "settlement",
      ...serializeDeletable(row, ["fromId", "toId", "amountMinor", "date", "createdAt"]),
    }),
  }),
  defineTable({
    table: checklists,
    types: ["checklist", "personalChecklist"],
    matchTrip: (tripId) => eq(checklists.tripId, tripId),
    serializeRow: (row) => ({
      type: row.isPrivate ? "personalChecklist" : "checklist",
      ...serializeDeletable(row, ["kind", "title", "orderKey"]),
    }),
  }),
  defineTable({
    table: checklistItems,
    types: ["checklistItem", "personalChecklistItem"],
    matchTrip: (tripId) => eq(checklistItems.tripId, tripId),
    serializeRow: (row) => ({
      type: row.isPrivate ? "personalChecklistItem" : "checklistItem",
      ...serializeDeletable(row, ["checklistId", "text", "isDone", "orderKey"]),
    }),
  }),
  defineTable({
    table: notes,
    types: ["note"],
    matchTrip: (tripId) => eq(notes.tripId, tripId),
    serializeRow: (row) => ({
      type: "note",
      ...serializeDeletable(row, [
        "text",
        "editedBy",
        "installationId",
        "baseUpdatedAt",
        "isConflictCopy",
        "createdAt",
      ]),
    }),
  }),
];

export function getSyncTable(type: RecordType): SyncTable {
  const syncTable = SYNC_TABLES.find(({ types }) => types.includes(type));
  if (!syncTable) throw new Error(`No table stores records of type=${type}`);
  return syncTable;
}
