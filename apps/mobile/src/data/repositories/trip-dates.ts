import { and, between, eq, sql } from "drizzle-orm";

import { addDays, clampDate, countDays, getDayOffset, type DateRange } from "@/domain/dates";
import { computeExtraNightChanges, computeShiftedDays, MAX_NIGHT_COUNT } from "@/domain/itinerary";
import { MAX_TRIP_DAYS } from "@/domain/trips";

import {
  createChangeFields,
  deleteRecords,
  items,
  matchLiveRecords,
  trips,
  updateRecord,
  type Connection,
  type WriteContext,
} from "../database";
import { getItinerary, listDays, saveDay } from "./itinerary";
import { moveItem } from "./itinerary-items";
import { updateTrip } from "./trips";

export interface DateChange {
  range: DateRange;
  /** Moves the plan by as many days as the start date moves. */
  shouldShiftPlan: boolean;
  /** The traveller's decision on the items that no longer fit. Any other such item stays outside the trip. */
  displacedItems?: { ids: string[]; action: "move" | "delete" };
}

export async function getTripRange(db: Connection, tripId: string): Promise<DateRange> {
  const [range] = await db
    .select({ startDate: trips.startDate, endDate: trips.endDate })
    .from(trips)
    .where(eq(trips.id, tripId));
  return range;
}

async function shiftPlan(
  context: WriteContext,
  tripId: string,
  range: DateRange,
  dayOffset: number,
): Promise<void> {
  await context.db
    .update(items)
    .set({
      dayId: sql`date(${items.dayId}, ${`${dayOffset} days`})`,
      ...createChangeFields(items, context.now),
    })
    .where(and(matchLiveRecords(items, tripId), between(items.dayId, range.startDate, range.endDate)));
  for (const { id, ...values } of computeShiftedDays(await listDays(context.db, tripId), range, dayOffset))
    await saveDay(context, { tripId, id }, values);
}

/** Earlier items go to the top of the first day and later ones to the end of the last, each in their sequence. */
async function moveItemsIntoRange(
  context: WriteContext,
  tripId: string,
  ids: string[],
  range: DateRange,
): Promise<void> {
  const itinerary = await getItinerary(context.db, tripId);
  const movedItems = itinerary.items.filter((item) => ids.includes(item.id));
  for (const [index, { id, dayId }] of movedItems.entries()) {
    await moveItem(context, tripId, {
      itemId: id,
      dayId: clampDate(dayId, range),
      index: dayId < range.startDate ? index : Infinity,
    });
  }
}

export async function changeTripDates(
  context: WriteContext,
  tripId: string,
  { range, shouldShiftPlan, displacedItems }: DateChange,
): Promise<void> {
  const oldRange = await getTripRange(context.db, tripId);
  const dayOffset = getDayOffset(oldRange.startDate, range.startDate);
  if (shouldShiftPlan && dayOffset !== 0) await shiftPlan(context, tripId, oldRange, dayOffset);
  if (displacedItems?.action === "move") await moveItemsIntoRange(context, tripId, displacedItems.ids, range);
  if (displacedItems?.action === "delete") await deleteRecords(context, items, tripId, displacedItems.ids);
  await updateTrip(context, tripId, range);
}

/** Inserts a day in the same destination after `date`, and moves the rest of the plan one day later. */
export async function insertExtraNight(context: WriteContext, tripId: string, date: string): Promise<void> {
  const range = await getTripRange(context.db, tripId);
  if (countDays(range) >= MAX_TRIP_DAYS)
    throw new Error(`tripId=${tripId} already has MAX_TRIP_DAYS=${MAX_TRIP_DAYS} days`);
  const itinerary = await getItinerary(context.db, tripId);
  const { postponedItems, extendedStays } = computeExtraNightChanges(itinerary.items, date);
  const insertedDate = addDays(date, 1);

  await shiftPlan(context, tripId, { startDate: insertedDate, endDate: range.endDate }, 1);
  for (const { id } of postponedItems)
    await updateRecord(context, items, { tripId, id }, { dayId: insertedDate });
  for (const { id, nightCount } of extendedStays)
    await updateRecord(
      context,
      items,
      { tripId, id },
      { nightCount: Math.min((nightCount ?? 1) + 1, MAX_NIGHT_COUNT) },
    );
  const destination = itinerary.days.find((day) => day.id === date)?.destination ?? null;
  // A shortened trip keeps the records of its removed days, and `insertedDate` can be one of them.
  if (destination || itinerary.days.some((day) => day.id === insertedDate))
    await saveDay(context, { tripId, id: insertedDate }, { title: null, destination });
  await updateTrip(context, tripId, { endDate: addDays(range.endDate, 1) });
}
