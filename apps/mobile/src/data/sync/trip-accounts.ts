import { and, eq, isNull } from "drizzle-orm";

import { documents, memberships, trips, type Connection, type WriteContext } from "../database";
import * as schema from "../database/schema";
import { deleteLocalTrip, type Trip } from "../repositories/trips";
import { requeueTrip } from "./queue";

/** Turns on sync for a local trip. Does nothing if the trip already syncs. */
export async function enableTripSync({ db }: WriteContext, tripId: string, accountId: string): Promise<void> {
  const [trip] = await db
    .update(trips)
    .set({ accountId })
    .where(and(eq(trips.id, tripId), isNull(trips.accountId)))
    .returning();
  if (trip) await requeueTrip(db, trip);
}

/** Makes the traveller the owner of a copy that no server knows, and its other members name-only. */
export async function resetTripOwnership(db: Connection, trip: Trip): Promise<void> {
  await db.update(memberships).set({ userId: null, role: "member" }).where(eq(memberships.tripId, trip.id));
  await db
    .update(memberships)
    .set({ role: "owner" })
    .where(and(eq(memberships.tripId, trip.id), eq(memberships.memberId, trip.selfMemberId)));
  await db.update(documents).set({ uploadState: "local" }).where(eq(documents.tripId, trip.id));
  await requeueTrip(db, trip);
}

/** Moves the trip and its rows to a new id, which no server knows. */
export async function reassignTripId(context: WriteContext, trip: Trip): Promise<Trip> {
  const { db } = context;
  const movedTrip = { ...trip, id: context.createId() };
  await db.insert(trips).values(movedTrip);
  for (const table of Object.values(schema))
    if ("tripId" in table)
      await db.update(table).set({ tripId: movedTrip.id }).where(eq(table.tripId, trip.id));
  await deleteLocalTrip(context, trip.id);
  return movedTrip;
}

/** The server reserves a trip's id permanently, so a copy needs a new one to be shared again. */
async function convertToLocalTrip(context: WriteContext, trip: Trip): Promise<void> {
  const localTrip = await reassignTripId(context, { ...trip, accountId: null, readOnlyReason: null });
  await resetTripOwnership(context.db, localTrip);
}

/** Turns the trips of a deleted account into local trips, under new ids. */
export async function detachAccountTrips(context: WriteContext, accountId: string): Promise<void> {
  const accountTrips = await context.db.select().from(trips).where(eq(trips.accountId, accountId));
  for (const trip of accountTrips) await convertToLocalTrip(context, trip);
}
