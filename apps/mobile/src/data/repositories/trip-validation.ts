import { and, eq } from "drizzle-orm";

import { dismissedFindings, visaStamps, type Connection, type WriteContext } from "../database";

/** Returns the last permitted date by stay id. */
export async function getStampDates(db: Connection, tripId: string): Promise<Record<string, string>> {
  const rows = await db.select().from(visaStamps).where(eq(visaStamps.tripId, tripId));
  return Object.fromEntries(rows.map(({ stayId, validUntil }) => [stayId, validUntil]));
}

/** A null `validUntil` removes the stamp. */
export async function saveStampDate(
  { db }: WriteContext,
  { tripId, stayId, validUntil }: { tripId: string; stayId: string; validUntil: string | null },
): Promise<void> {
  await db.delete(visaStamps).where(and(eq(visaStamps.tripId, tripId), eq(visaStamps.stayId, stayId)));
  if (validUntil !== null) await db.insert(visaStamps).values({ tripId, stayId, validUntil });
}

export async function listDismissedFindingIds(db: Connection, tripId: string): Promise<string[]> {
  const rows = await db.select().from(dismissedFindings).where(eq(dismissedFindings.tripId, tripId));
  return rows.map(({ findingId }) => findingId);
}

export async function dismissFinding({ db }: WriteContext, tripId: string, findingId: string): Promise<void> {
  await db.insert(dismissedFindings).values({ tripId, findingId }).onConflictDoNothing();
}

export async function restoreFinding({ db }: WriteContext, tripId: string, findingId: string): Promise<void> {
  await db
    .delete(dismissedFindings)
    .where(and(eq(dismissedFindings.tripId, tripId), eq(dismissedFindings.findingId, findingId)));
}
