import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** `dirty` rows are the sync queue, and `deleted` rows are tombstones. */
const syncColumns = {
  updatedAt: integer().notNull(),
  deleted: integer({ mode: "boolean" }).notNull().default(false),
  dirty: integer({ mode: "boolean" }).notNull().default(true),
  syncError: text(),
};

export const trips = sqliteTable("trips", {
  id: text().primaryKey(),
  name: text().notNull(),
  startDate: text().notNull(),
  endDate: text().notNull(),
  countries: text({ mode: "json" }).$type<string[]>().notNull(),
  baseCurrency: text().notNull(),
  budgetMinor: integer(),
  cover: text().notNull(),
  ...syncColumns,
  // The remaining columns never leave the device.
  selfMemberId: text().notNull(),
  /** The account that syncs this trip; null while the trip is only on this device. */
  accountId: text(),
  cursor: text(),
  readOnlyReason: text({ enum: ["removed", "left", "deleted", "notFound"] }),
});

export const tripIdColumn = {
  tripId: text()
    .notNull()
    .references(() => trips.id, { onDelete: "cascade" }),
};

export const recordColumns = { ...tripIdColumn, id: text().notNull(), ...syncColumns };
