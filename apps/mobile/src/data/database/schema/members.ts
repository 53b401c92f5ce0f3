import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { createRecordIndexes } from "./record-indexes";
import { recordColumns, tripIdColumn } from "./trips";

export const members = sqliteTable("members", { ...recordColumns, displayName: text().notNull() }, (table) =>
  createRecordIndexes("members", table),
);

/** Access is not a sync record: once a trip syncs, the server's memberships replace these rows. */
export const memberships = sqliteTable(
  "memberships",
  {
    ...tripIdColumn,
    memberId: text().notNull(),
    userId: text(),
    role: text({ enum: ["owner", "member"] }).notNull(),
    joinedAt: integer().notNull(),
    removedAt: integer(),
  },
  (table) => [primaryKey({ columns: [table.tripId, table.memberId] })],
);
