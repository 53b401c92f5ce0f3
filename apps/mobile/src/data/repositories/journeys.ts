import { and, eq } from "drizzle-orm";

import type { NewItem } from "@/domain/itinerary";

import { items, matchLiveRecords, updateRecord, type WriteContext } from "../database";
import { insertItem, restoreTimeOrder } from "./itinerary-items";

/** Adds a ride to the plan. If its day already has a ride on the same route, that one gets the new times instead. */
export async function saveRide(context: WriteContext, tripId: string, ride: NewItem): Promise<void> {
  const dayItems = await context.db
    .select()
    .from(items)
    .where(and(matchLiveRecords(items, tripId), eq(items.dayId, ride.dayId)));
  const storedRide = dayItems.find(({ leg }) => leg?.routeId && leg.routeId === ride.leg?.routeId);
  if (!storedRide) {
    await insertItem(context, tripId, ride);
    return;
  }
  // A route without a timetable must not erase times that the traveller entered.
  const times = ride.time ? { time: ride.time, leg: ride.leg } : {};
  await updateRecord(context, items, storedRide, {
    ...times,
    documentId: ride.documentId ?? storedRide.documentId,
  });
  if (ride.time && ride.time !== storedRide.time)
    await restoreTimeOrder(context, tripId, { ...storedRide, time: ride.time });
}
