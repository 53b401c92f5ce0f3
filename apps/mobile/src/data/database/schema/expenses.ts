import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { createRecordIndexes } from "./record-indexes";
import { recordColumns } from "./trips";

export const expenses = sqliteTable(
  "expenses",
  {
    ...recordColumns,
    title: text(),
    amountMinor: integer().notNull(),
    currency: text().notNull(),
    rateToBase: text().notNull(),
    category: text({ enum: ["transport", "stay", "food", "activities", "shopping", "other"] }).notNull(),
    date: text().notNull(),
    scope: text({ enum: ["trip", "personal"] }).notNull(),
    payerId: text().notNull(),
    splitMode: text({ enum: ["equal", "exact", "shares"] }).notNull(),
    shares: text({ mode: "json" }).$type<{ memberId: string; value: number }[]>().notNull(),
    isRefund: integer({ mode: "boolean" }).notNull(),
    receiptDocumentId: text(),
    createdBy: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    ...createRecordIndexes("expenses", table),
    index("expenses_date").on(table.tripId, table.date, table.createdAt),
  ],
);

export const settlements = sqliteTable(
  "settlements",
  {
    ...recordColumns,
    fromId: text().notNull(),
    toId: text().notNull(),
    amountMinor: integer().notNull(),
    date: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => createRecordIndexes("settlements", table),
);
