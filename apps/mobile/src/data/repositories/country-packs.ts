import { eq } from "drizzle-orm";

import type { ApiSchemas } from "../api";
import { countryPacks, type Connection, type WriteContext } from "../database";

type Pack = ApiSchemas["PackResponse"];

export type PackSummary = Omit<typeof countryPacks.$inferSelect, "json">;

export function listPackSummaries(db: Connection): Promise<PackSummary[]> {
  const { country, name, version, sizeBytes, downloadedAt } = countryPacks;
  return db.select({ country, name, version, sizeBytes, downloadedAt }).from(countryPacks).orderBy(name);
}

export async function getPack(db: Connection, country: string): Promise<Pack> {
  const [row] = await db.select().from(countryPacks).where(eq(countryPacks.country, country));
  if (!row) throw new Error(`No pack is stored for country=${country}`);
  return JSON.parse(row.json);
}

/** Replaces the country's pack in one statement, so a failure keeps the previous pack. */
export async function savePack({ db, now }: WriteContext, pack: Pack): Promise<void> {
  const json = JSON.stringify(pack);
  const fields = {
    name: pack.guide.name,
    version: pack.version,
    sizeBytes: new TextEncoder().encode(json).length,
    downloadedAt: now,
    json,
  };
  await db
    .insert(countryPacks)
    .values({ country: pack.country, ...fields })
    .onConflictDoUpdate({ target: countryPacks.country, set: fields });
}

export async function deletePackRow({ db }: WriteContext, country: string): Promise<void> {
  await db.delete(countryPacks).where(eq(countryPacks.country, country));
}
