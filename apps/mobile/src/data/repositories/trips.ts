import { and, eq, isNull, or, type SQL } from "drizzle-orm";

import { createChangeFields, trips, type Connection, type WriteContext } from "../database";
import { insertMember, listMembers, type Member } from "./members";

export type Trip = typeof trips.$inferSelect;
export type TripFields = Pick<Trip, "name" | "startDate" | "endDate" | "countries" | "baseCurrency" | "budgetMinor" | "cover">;

export interface TripWithMembers {
  trip: Trip;
  /** Active and former members. */
  members: Member[];
}

/** A synced trip is hidden from every account but its own. */
export function matchVisibleTrips(accountId: string | null): SQL | undefined {
  return or(isNull(trips.accountId), accountId === null ? undefined : eq(trips.accountId, accountId));
}

export async function listTrips(db: Connection, accountId: string | null): Promise<TripWithMembers[]> {
  const rows = await db.select().from(trips).where(matchVisibleTrips(accountId)).orderBy(trips.startDate, trips.name);
  return Promise.all(rows.map(async (trip) => ({ trip, members: await listMembers(db, trip.id) })));
}

export async function findTrip(db: Connection, tripId: string, accountId: string | null): Promise<TripWithMembers | null> {
  const [trip] = await db.select().from(trips).where(and(eq(trips.id, tripId), matchVisibleTrips(accountId)));
  return trip ? { trip, members: await listMembers(db, tripId) } : null;
}

/** Creates the trip with its owner as the only member, and returns the stored row. */
export async function createTrip(context: WriteContext, { ownerName, ...fields }: TripFields & { ownerName: string }): Promise<Trip> {
  const [trip] = await context.db
    .insert(trips)
    .values({ ...fields, id: context.createId(), selfMemberId: context.createId(), updatedAt: context.now })
    .returning();
  await insertMember(context, { tripId: trip.id, id: trip.selfMemberId, displayName: ownerName, role: "owner" });
  return trip;
}

export async function updateTrip({ db, now }: WriteContext, tripId: string, fields: Partial<TripFields>): Promise<void> {
  await db.update(trips).set({ ...fields, ...createChangeFields(trips, now) }).where(eq(trips.id, tripId));
}
