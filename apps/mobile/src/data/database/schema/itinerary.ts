import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { DestinationRef, ItemKind, ItemLeg, ItemPlace } from "@/domain/itinerary";

import { createRecordIndexes } from "./record-indexes";
import { recordColumns } from "./trips";

export const days = sqliteTable(
  "days",
  { ...recordColumns, title: text(), destination: text({ mode: "json" }).$type<DestinationRef>() },
  (table) => createRecordIndexes("days", table),
);

export const items = sqliteTable(
  "items",
  {
    ...recordColumns,
    dayId: text().notNull(),
    orderKey: text().notNull(),
    kind: text().$type<ItemKind>().notNull(),
    title: text().notNull(),
    time: text(),
    note: text(),
    documentId: text(),
    place: text({ mode: "json" }).$type<ItemPlace>(),
    nightCount: integer(),
    leg: text({ mode: "json" }).$type<ItemLeg>(),
  },
  (table) => [
    ...createRecordIndexes("items", table),
    index("items_order").on(table.tripId, table.dayId, table.orderKey, table.id),
  ],
);
