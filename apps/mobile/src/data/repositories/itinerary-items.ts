import { and, eq, ne } from "drizzle-orm";

import { pickChangedFields } from "@/domain/edits";
import {
  findInsertionIndex,
  isInTimeOrder,
  type ItemMove,
  type ItineraryItem,
  type NewItem,
} from "@/domain/itinerary";
import { compareStrings, computeMoveKeys } from "@/domain/ordering";

import {
  items,
  matchLiveRecords,
  updateRecord,
  type Connection,
  type RecordKey,
  type WriteContext,
} from "../database";
import { appendItems } from "./itinerary";

const KIND_FIELD_NAMES = ["kind", "place", "nightCount", "leg"] as const;

function listSiblings(db: Connection, { tripId, id }: RecordKey, dayId: string): Promise<ItineraryItem[]> {
  return db
    .select()
    .from(items)
    .where(and(matchLiveRecords(items, tripId), eq(items.dayId, dayId), ne(items.id, id)))
    .orderBy(items.orderKey, items.id);
}

async function findItem(db: Connection, { tripId, id }: RecordKey): Promise<ItineraryItem | null> {
  const rows = await db
    .select()
    .from(items)
    .where(and(matchLiveRecords(items, tripId), eq(items.id, id)));
  return rows[0] ?? null;
}

export async function moveItem(
  context: WriteContext,
  tripId: string,
  { itemId, dayId, index }: ItemMove,
): Promise<void> {
  const siblings = await listSiblings(context.db, { tripId, id: itemId }, dayId);
  for (const { id, orderKey } of computeMoveKeys(siblings, itemId, Math.min(index, siblings.length)))
    await updateRecord(context, items, { tripId, id }, { dayId, orderKey });
}

/** Moves the item to the index that `time` has among the items of `dayId`. */
export async function moveItemToDay(
  context: WriteContext,
  key: RecordKey,
  { dayId, time = null }: Pick<NewItem, "dayId" | "time">,
): Promise<void> {
  const index = findInsertionIndex(await listSiblings(context.db, key, dayId), time);
  await moveItem(context, key.tripId, { itemId: key.id, dayId, index });
}

/** Moves `item` within its day if its `time` is out of order. Otherwise the traveller's manual order stays. */
export async function restoreTimeOrder(
  context: WriteContext,
  tripId: string,
  item: ItineraryItem,
): Promise<void> {
  if (!item.time) return;
  const key = { tripId, id: item.id };
  const siblings = await listSiblings(context.db, key, item.dayId);
  const index = siblings.filter(
    ({ orderKey, id }) => (compareStrings(orderKey, item.orderKey) || compareStrings(id, item.id)) < 0,
  ).length;
  if (!isInTimeOrder(siblings, index, item.time)) await moveItemToDay(context, key, item);
}

/** Adds `item` to its day in time order, and returns its id. */
export async function insertItem(context: WriteContext, tripId: string, item: NewItem): Promise<string> {
  const [id] = await appendItems(context, tripId, [item]);
  if (item.time) await moveItemToDay(context, { tripId, id }, item);
  return id;
}

/**
 * Writes the `fields` that differ from `initialItem`. Returns the item's id, which is new if another member deleted
 * the item while it was being edited.
 */
export async function saveItem(
  context: WriteContext,
  initialItem: ItineraryItem & RecordKey,
  fields: NewItem,
): Promise<string> {
  const key = { tripId: initialItem.tripId, id: initialItem.id };
  const storedItem = await findItem(context.db, key);
  if (!storedItem) return insertItem(context, key.tripId, fields);
  const changes = pickChangedFields(fields, initialItem, KIND_FIELD_NAMES);
  const item = { ...storedItem, ...changes };
  await updateRecord(context, items, key, { ...changes, ...key, orderKey: storedItem.orderKey });
  if (item.dayId !== storedItem.dayId) await moveItemToDay(context, key, item);
  else if (item.time !== storedItem.time) await restoreTimeOrder(context, key.tripId, item);
  return key.id;
}
