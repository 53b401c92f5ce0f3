import { eq } from "drizzle-orm";

import { createChangeFields, trips, type Connection, type WriteContext } from "../database";
import { insertMember, listMembers, type Member } from "./members";

export type Trip = typeof trips.$inferSelect;
export type TripFields = Pick<
  Trip,
  "name" | "startDate" | "endDate" | "countries" | "baseCurrency" | "budgetMinor" | "cover"
>;

export interface TripWithMembers {
  trip: Trip;
  /** Active and former members. */
  members: Member[];
}

/** A synced trip is hidden from every account but its own. */
export function isTripVisible(trip: Pick<Trip, "accountId">, accountId: string | null): boolean {
  return trip.accountId === null || trip.accountId === accountId;
}

/** Includes the trips of other accounts. */
export async function listAllTrips(db: Connection): Promise<TripWithMembers[]> {
  const rows = await db.select().from(trips).orderBy(trips.startDate, trips.name);
  return Promise.all(rows.map(async (trip) => ({ trip, members: await listMembers(db, trip.id) })));
}

export function filterVisibleTrips(entries: TripWithMembers[], accountId: string | null): TripWithMembers[] {
  return entries.filter(({ trip }) => isTripVisible(trip, accountId));
}

export async function listTrips(db: Connection, accountId: string | null): Promise<TripWithMembers[]> {
  return filterVisibleTrips(await listAllTrips(db), accountId);
}

/** Creates the trip with its owner as the only member, and returns the stored row. */
export async function createTrip(
  context: WriteContext,
  { ownerName, ...fields }: TripFields & { ownerName: string },
): Promise<Trip> {
  const [trip] = await context.db
    .insert(trips)
    .values({ ...fields, id: context.createId(), selfMemberId: context.createId(), updatedAt: context.now })
    .returning();
  await insertMember(context, {
    tripId: trip.id,
    id: trip.selfMemberId,
    displayName: ownerName,
    role: "owner",
  });
  return trip;
}

export async function updateTrip(
  { db, now }: WriteContext,
  tripId: string,
  fields: Partial<TripFields>,
): Promise<void> {
  await db
    .update(trips)
    .set({ ...fields, ...createChangeFields(trips, now) })
    .where(eq(trips.id, tripId));
}

export async function markTripAsLeft({ db }: WriteContext, tripId: string): Promise<void> {
  await db.update(trips).set({ readOnlyReason: "left" }).where(eq(trips.id, tripId));
}

/** Removes the trip and, by cascade, its records from this device. */
export async function deleteLocalTrip({ db }: WriteContext, tripId: string): Promise<void> {
  await db.delete(trips).where(eq(trips.id, tripId));
}
