import { eq } from "drizzle-orm";

import type { ApiSchemas } from "../api";
import { getDatabase, trips, type Connection, type WriteContext } from "../database";
import { deleteLocalTrip } from "../repositories/trips";
import { countUnsent } from "./counts";
import { postSyncRequest, type Session } from "./session";
import { storeMemberships, storeRecords } from "./store-records";
import type { SyncRecord } from "./tables";
import { reassignTripId } from "./trip-accounts";

/** A trip of the signed-in account whose copy on this device belongs to another account and has unsent data. */
export interface BlockedTrip {
  tripId: string;
  name: string;
  unsentChangeCount: number;
  privateDocumentCount: number;
}

type PulledTrip = ApiSchemas["TripSyncSuccess"];

async function findBlockedTrip(db: Connection, tripId: string): Promise<BlockedTrip | null> {
  const [trip] = await db.select({ name: trips.name }).from(trips).where(eq(trips.id, tripId));
  if (!trip) return null;
  const { queuedCount, rejectedCount, uploadCount, privateDocumentCount } = await countUnsent(db, tripId);
  const unsentChangeCount = queuedCount + rejectedCount + uploadCount;
  if (unsentChangeCount + privateDocumentCount === 0) return null;
  return { tripId, name: trip.name, unsentChangeCount, privateDocumentCount };
}

/** Collects every page before anything is stored, because the trip's own record can be on the last one. */
async function pullWholeTrip(session: Session, tripId: string): Promise<PulledTrip | null> {
  const recordsById = new Map<string, SyncRecord>();
  let cursor: string | null = null;
  for (;;) {
    const response = await postSyncRequest(session, [{ tripId, cursor, changes: [] }]);
    const [page] = response.trips;
    if (page.status !== "ok") return null;
    for (const record of page.records) recordsById.set(record.id, record);
    if (!page.hasMore) return { ...page, records: [...recordsById.values()] };
    cursor = page.cursor;
  }
}

async function storePulledTrip(context: WriteContext, accountId: string, pulled: PulledTrip): Promise<void> {
  const { tripId, cursor, records, memberships } = pulled;
  const tripRecord = records.find((record) => record.type === "trip");
  const self = memberships.find(({ userId }) => userId === accountId);
  // The owner's first push can still be under way; a later sync finds the trip again.
  if (!tripRecord || !self) return;

  const [previousCopy] = await context.db.select().from(trips).where(eq(trips.id, tripId));
  // Another account cannot pull its read-only copy again.
  if (previousCopy?.readOnlyReason) await reassignTripId(context, previousCopy);
  else await deleteLocalTrip(context, tripId);
  await context.db.insert(trips).values({
    ...tripRecord.data,
    id: tripId,
    updatedAt: tripRecord.updatedAt,
    dirty: false,
    selfMemberId: self.memberId,
    accountId,
    cursor,
  });
  await storeRecords(context.db, tripId, records);
  await storeMemberships(context.db, tripId, memberships);
}

/** Pulls those of `activeTripIds` that the account lacks on this device, and returns the ones that it may not replace. */
export async function discoverTrips(session: Session, activeTripIds: string[]): Promise<BlockedTrip[]> {
  const { services, accountId } = session;
  const database = getDatabase(services);
  const knownTrips = await database.read((db) =>
    db.select({ id: trips.id }).from(trips).where(eq(trips.accountId, accountId)),
  );
  const blockedTrips: BlockedTrip[] = [];

  for (const tripId of activeTripIds) {
    if (knownTrips.some(({ id }) => id === tripId)) continue;
    const blockedTrip = await database.read((db) => findBlockedTrip(db, tripId));
    if (blockedTrip) {
      blockedTrips.push(blockedTrip);
      continue;
    }
    const pulled = await pullWholeTrip(session, tripId);
    await database.write(async (context) => {
      // A backup file can be restored during the pull.
      if (pulled && !(await findBlockedTrip(context.db, tripId)))
        await storePulledTrip(context, accountId, pulled);
    });
  }
  return blockedTrips;
}
