import { and, eq, isNotNull, sql, type SQL } from "drizzle-orm";

import { groupByKey } from "@/domain/collections";

import type { ApiSchemas } from "../api";
import { documents, trips, type Connection } from "../database";
import { listMembers } from "../repositories/members";
import type { Trip } from "../repositories/trips";
import { getSyncTable, SYNC_TABLES, type SyncRecord, type SyncTable } from "./tables";

const MAX_CHANGE_COUNT = 500;
/** In JSON characters. A request of this size passes a 2G uplink within the request timeout. */
const MAX_BATCH_LENGTH = 64_000;

export type TripRequest = ApiSchemas["TripSyncRequest"];

export interface Batch {
  requests: TripRequest[];
  /** The trips that can have more changes than this batch holds. */
  truncatedTripIds: string[];
}

async function listChanges(db: Connection, tripId: string, maxCount: number): Promise<SyncRecord[]> {
  const changes: SyncRecord[] = [];
  for (const { table, matchTrip, serializeRow } of SYNC_TABLES) {
    if (changes.length === maxCount) break;
    const rows = await db
      .select()
      .from(table)
      .where(and(matchTrip(tripId), eq(table.dirty, true)))
      .limit(maxCount - changes.length);
    changes.push(...rows.map(serializeRow));
  }
  return changes;
}

async function buildTripRequest(db: Connection, trip: Trip, changes: SyncRecord[]): Promise<TripRequest> {
  const request = { tripId: trip.id, cursor: trip.cursor, changes };
  const memberChanges = changes.filter(({ type }) => type === "member");
  if (trip.cursor !== null && memberChanges.length === 0) return request;

  const tripMembers = await listMembers(db, trip.id);
  const isOwner = tripMembers.some(({ id, role }) => id === trip.selfMemberId && role === "owner");
  return {
    ...request,
    // The server adds members in push order, and joining order selects their avatar colours.
    changes: [
      ...tripMembers.flatMap((member) => memberChanges.filter(({ id }) => id === member.id)),
      ...changes.filter(({ type }) => type !== "member"),
    ],
    ownerMemberId: trip.cursor === null && isOwner ? trip.selfMemberId : undefined,
    removedMemberIds: tripMembers.filter(({ removedAt }) => removedAt !== null).map(({ id }) => id),
  };
}

/** Returns one request per trip, with as many of their queued changes as fit. */
export async function buildBatch(db: Connection, batchTrips: Trip[]): Promise<Batch> {
  const batch: Batch = { requests: [], truncatedTripIds: [] };
  let remainingCount = MAX_CHANGE_COUNT;
  let remainingLength = MAX_BATCH_LENGTH;

  for (const trip of batchTrips) {
    const changes: SyncRecord[] = [];
    for (const change of await listChanges(db, trip.id, remainingCount)) {
      if (remainingLength <= 0) break;
      changes.push(change);
      remainingLength -= JSON.stringify(change).length;
    }
    remainingCount -= changes.length;
    batch.requests.push(await buildTripRequest(db, trip, changes));
    if (remainingCount === 0 || remainingLength <= 0) batch.truncatedTripIds.push(trip.id);
  }
  return batch;
}

/** Matches the rows of `changes` that have not been edited since they were sent. */
function matchUneditedRows(
  { table, matchTrip }: SyncTable,
  tripId: string,
  changes: SyncRecord[],
): SQL | undefined {
  const versions = changes.map(({ id, updatedAt }) => sql`(${id}, ${updatedAt})`);
  return and(
    matchTrip(tripId),
    sql`(${table.id}, ${table.updatedAt}) in (values ${sql.join(versions, sql`, `)})`,
  );
}

/** Takes the sent changes out of the queue, and marks those that the server rejected. */
export async function acknowledgeChanges(
  db: Connection,
  { tripId, changes }: TripRequest,
  rejections: ApiSchemas["Rejection"][],
): Promise<void> {
  for (const [syncTable, tableChanges] of groupByKey(changes, ({ type }) => getSyncTable(type)))
    await db
      .update(syncTable.table)
      .set({ dirty: false })
      .where(matchUneditedRows(syncTable, tripId, tableChanges));

  for (const { index, code } of rejections) {
    const syncTable = getSyncTable(changes[index].type);
    await db
      .update(syncTable.table)
      .set({ syncError: code })
      .where(matchUneditedRows(syncTable, tripId, [changes[index]]));
  }
}

/** Queues all of a trip's rows and the traveller's own files, for a server that may lack them. */
export async function requeueTrip(db: Connection, trip: Pick<Trip, "id" | "selfMemberId">): Promise<void> {
  await db.update(trips).set({ cursor: null }).where(eq(trips.id, trip.id));
  for (const { table, matchTrip } of SYNC_TABLES)
    await db.update(table).set({ dirty: true, syncError: null }).where(matchTrip(trip.id));
  await db
    .update(documents)
    .set({ uploadState: "local" })
    .where(
      and(
        eq(documents.tripId, trip.id),
        eq(documents.addedBy, trip.selfMemberId),
        isNotNull(documents.localPath),
      ),
    );
}
