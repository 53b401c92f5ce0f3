import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** One row per country, so replacing a pack is atomic. */
export const countryPacks = sqliteTable("country_packs", {
  country: text().primaryKey(),
  name: text().notNull(),
  version: integer().notNull(),
  sizeBytes: integer().notNull(),
  downloadedAt: integer().notNull(),
  json: text().notNull(),
});
