import { and, eq, isNotNull, isNull } from "drizzle-orm";

import type { ApiSchemas } from "../api";
import { getDatabase, trips, type Connection } from "../database";
import { listMembers } from "../repositories/members";
import type { Trip } from "../repositories/trips";
import { acknowledgeChanges, buildBatch, requeueTrip, type TripRequest } from "./queue";
import { postSyncRequest, type Session } from "./session";
import { storeMemberships, storeRecords } from "./store-records";

const MAX_TRIPS_PER_REQUEST = 50;

type TripResult = ApiSchemas["SyncResponse"]["trips"][number];
type Outcome = "done" | "repeat";

export function listSyncingTrips(db: Connection, accountId: string): Promise<Trip[]> {
  return db
    .select()
    .from(trips)
    .where(and(eq(trips.accountId, accountId), isNull(trips.readOnlyReason)));
}

async function setDeviceColumns(
  db: Connection,
  tripId: string,
  columns: Partial<Pick<Trip, "accountId" | "cursor" | "readOnlyReason" | "selfMemberId">>,
): Promise<void> {
  await db.update(trips).set(columns).where(eq(trips.id, tripId));
}

async function applySuccess(
  db: Connection,
  trip: Trip,
  request: TripRequest,
  result: ApiSchemas["TripSyncSuccess"],
): Promise<Outcome> {
  await acknowledgeChanges(db, request, result.rejections);
  await storeRecords(db, trip.id, result.records);
  await storeMemberships(db, trip.id, result.memberships);

  // A traveller who returns to a trip can claim another name.
  const selfMemberId = result.memberships.find(({ userId }) => userId === trip.accountId)?.memberId;
  if (result.cursor !== trip.cursor || selfMemberId !== trip.selfMemberId)
    await setDeviceColumns(db, trip.id, { cursor: result.cursor, selfMemberId });
  return result.hasMore ? "repeat" : "done";
}

async function applyNotFound(db: Connection, trip: Trip): Promise<Outcome> {
  const self = (await listMembers(db, trip.id)).find(({ id }) => id === trip.selfMemberId);
  if (self?.role === "owner" && trip.cursor !== null) {
    // The server was restored from a backup that predates the trip, so the owner creates it again.
    await requeueTrip(db, trip);
    return "repeat";
  }
  // A trip that has never synced stays local and editable: it came from a backup file, and its id is taken.
  await setDeviceColumns(db, trip.id, self?.userId ? { readOnlyReason: "notFound" } : { accountId: null });
  return "done";
}

async function applyResult(
  db: Connection,
  accountId: string,
  request: TripRequest,
  result: TripResult,
): Promise<Outcome> {
  const [trip] = await db.select().from(trips).where(eq(trips.id, request.tripId));
  // The trip can be deleted, left or restored from a file while the request is in flight.
  if (trip?.accountId !== accountId || trip.readOnlyReason !== null) return "done";
  if (trip.cursor !== request.cursor) return "repeat";

  switch (result.status) {
    case "ok":
      return applySuccess(db, trip, request, result);
    case "reset":
      await requeueTrip(db, trip);
      return "repeat";
    case "notFound":
      return applyNotFound(db, trip);
    case "removed":
    case "deleted":
      await setDeviceColumns(db, trip.id, { readOnlyReason: result.status });
      return "done";
  }
}

async function listReadOnlyTripIds(db: Connection, accountId: string): Promise<string[]> {
  const rows = await db
    .select({ id: trips.id })
    .from(trips)
    .where(and(eq(trips.accountId, accountId), isNotNull(trips.readOnlyReason)));
  return rows.map(({ id }) => id);
}

/** Pushes and pulls the account's trips on this device. Returns the ids of its trips on the server. */
export async function exchangeChanges(session: Session): Promise<string[]> {
  const { services, accountId } = session;
  const database = getDatabase(services);
  const doneTripIds = new Set<string>();
  const listRemainingTrips = async (db: Connection): Promise<Trip[]> =>
    (await listSyncingTrips(db, accountId))
      .filter(({ id }) => !doneTripIds.has(id))
      .slice(0, MAX_TRIPS_PER_REQUEST);

  for (;;) {
    // Read before the request, so that its response cannot reopen a trip that was left meanwhile.
    const readOnlyTripIds = await database.read((db) => listReadOnlyTripIds(db, accountId));
    const batch = await database.read(async (db) => buildBatch(db, await listRemainingTrips(db)));
    const response = await postSyncRequest(session, batch.requests);

    for (const [index, request] of batch.requests.entries()) {
      const outcome = await database.write(({ db }) =>
        applyResult(db, accountId, request, response.trips[index]),
      );
      if (outcome === "done" && !batch.truncatedTripIds.includes(request.tripId))
        doneTripIds.add(request.tripId);
    }
    for (const rejoinedTripId of readOnlyTripIds.filter((id) => response.tripIds.includes(id))) {
      await database.write(({ db }) => setDeviceColumns(db, rejoinedTripId, { readOnlyReason: null }));
      doneTripIds.delete(rejoinedTripId);
    }
    if ((await database.read(listRemainingTrips)).length === 0) return response.tripIds;
  }
}
