import { eq } from "drizzle-orm";

import { trips, type Connection } from "../database";

// A cursor is `version:commitId`.

/** Whether the next pull starts at the trip's first record. */
export function isInitialCursor(cursor: string | null): boolean {
  return cursor === null || parseInt(cursor, 10) === 0;
}

/** Makes the next sync pull every record. The commit id stays, because it is how a server restore is detected. */
export async function rewindCursor(db: Connection, tripId: string): Promise<void> {
  const [trip] = await db.select({ cursor: trips.cursor }).from(trips).where(eq(trips.id, tripId));
  const cursor = trip?.cursor?.replace(/^\d+/, "0") ?? null;
  await db.update(trips).set({ cursor }).where(eq(trips.id, tripId));
}
