import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { createRecordIndexes } from "./record-indexes";
import { recordColumns } from "./trips";

const listColumns = {
  ...recordColumns,
  orderKey: text().notNull(),
  /** Selects the record type, so it never changes on an existing row. */
  isPrivate: integer({ mode: "boolean" }).notNull(),
};

export const checklists = sqliteTable(
  "checklists",
  { ...listColumns, kind: text({ enum: ["packing", "todo"] }).notNull(), title: text().notNull() },
  (table) => createRecordIndexes("checklists", table),
);

export const checklistItems = sqliteTable(
  "checklist_items",
  {
    ...listColumns,
    checklistId: text().notNull(),
    text: text().notNull(),
    isDone: integer({ mode: "boolean" }).notNull(),
  },
  (table) => createRecordIndexes("checklist_items", table),
);
