import { primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { tripIdColumn } from "./trips";

// These tables never leave the device.

export const visaStamps = sqliteTable(
  "visa_stamps",
  { ...tripIdColumn, stayId: text().notNull(), validUntil: text().notNull() },
  (table) => [primaryKey({ columns: [table.tripId, table.stayId] })],
);

export const dismissedFindings = sqliteTable(
  "dismissed_findings",
  { ...tripIdColumn, findingId: text().notNull() },
  (table) => [primaryKey({ columns: [table.tripId, table.findingId] })],
);
