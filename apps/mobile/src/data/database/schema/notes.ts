import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { createRecordIndexes } from "./record-indexes";
import { recordColumns } from "./trips";

export const notes = sqliteTable(
  "notes",
  {
    ...recordColumns,
    text: text().notNull(),
    editedBy: text().notNull(),
    /** The installation that made the edit, which distinguishes two phones of one member. */
    installationId: text(),
    /** The `updatedAt` of the synced version that the edit started from; the server detects concurrent edits by it. */
    baseUpdatedAt: integer(),
    isConflictCopy: integer({ mode: "boolean" }).notNull().default(false),
    createdAt: integer().notNull(),
  },
  (table) => createRecordIndexes("notes", table),
);
