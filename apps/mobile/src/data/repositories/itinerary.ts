import { and, eq, max } from "drizzle-orm";

import { groupByKey } from "@/domain/collections";
import type { Itinerary, ItineraryDay, NewItem } from "@/domain/itinerary";
import { createKeysAfter } from "@/domain/ordering";

import {
  days,
  insertRecords,
  items,
  matchLiveRecords,
  readRows,
  updateRecord,
  type Connection,
  type RecordKey,
  type WriteContext,
} from "../database";

export function listDays(db: Connection, tripId: string): Promise<ItineraryDay[]> {
  return db.select().from(days).where(matchLiveRecords(days, tripId)).orderBy(days.id);
}

export async function getItinerary(db: Connection, tripId: string): Promise<Itinerary> {
  const [dayRows, itemRows] = await Promise.all([
    listDays(db, tripId),
    readRows(db, items, {
      where: matchLiveRecords(items, tripId),
      orderBy: [items.dayId, items.orderKey, items.id],
    }),
  ]);
  return { days: dayRows, items: itemRows };
}

async function findLastOrderKey(db: Connection, tripId: string, dayId: string): Promise<string | null> {
  const [{ orderKey }] = await db
    .select({ orderKey: max(items.orderKey) })
    .from(items)
    .where(and(matchLiveRecords(items, tripId), eq(items.dayId, dayId)));
  return orderKey;
}

/** Adds each item at the end of its day, and returns the new ids in the order of `newItems`. */
export async function appendItems(
  context: WriteContext,
  tripId: string,
  newItems: NewItem[],
): Promise<string[]> {
  const records = newItems.map((item) => ({ ...item, tripId, id: context.createId() }));
  for (const [dayId, dayRecords] of groupByKey(records, (record) => record.dayId)) {
    const orderKeys = createKeysAfter(await findLastOrderKey(context.db, tripId, dayId), dayRecords.length);
    await insertRecords(
      context,
      items,
      dayRecords.map((record, index) => ({ ...record, orderKey: orderKeys[index] })),
    );
  }
  return records.map((record) => record.id);
}

/** A day's id is its date, so its record is cleared and never deleted: a tombstone would block that date permanently. */
export async function saveDay(
  context: WriteContext,
  key: RecordKey,
  values: Partial<Omit<ItineraryDay, "id">>,
): Promise<void> {
  const isUpdated = await updateRecord(context, days, key, values);
  if (!isUpdated) await insertRecords(context, days, [{ ...key, ...values }]);
}
