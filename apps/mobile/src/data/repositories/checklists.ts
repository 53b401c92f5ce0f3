import { and, eq, max } from "drizzle-orm";

import { groupByKey } from "@/domain/collections";
import { computeMoveKeys, createKeysAfter } from "@/domain/ordering";

import {
  checklistItems,
  checklists,
  deleteRecords,
  insertRecords,
  matchLiveRecords,
  updateRecord,
  type Connection,
  type WriteContext,
} from "../database";

export const MAX_CHECKLIST_TITLE_LENGTH = 60;
export const MAX_CHECKLIST_ITEM_LENGTH = 200;

export type ChecklistItem = typeof checklistItems.$inferSelect;
export type Checklist = typeof checklists.$inferSelect & { items: ChecklistItem[] };
type ItemFields = Pick<ChecklistItem, "text" | "isDone">;

interface NewChecklist extends Pick<Checklist, "tripId" | "kind" | "title" | "isPrivate"> {
  /** Defaults to the end of the trip's lists. */
  orderKey?: string;
  items: ItemFields[];
}

export async function listChecklists(db: Connection, tripId: string): Promise<Checklist[]> {
  const lists = await db
    .select()
    .from(checklists)
    .where(matchLiveRecords(checklists, tripId))
    .orderBy(checklists.orderKey, checklists.id);
  const items = await db
    .select()
    .from(checklistItems)
    .where(matchLiveRecords(checklistItems, tripId))
    .orderBy(checklistItems.orderKey, checklistItems.id);
  const itemsByList = groupByKey(items, (item) => item.checklistId);
  return lists.map((list) => ({ ...list, items: itemsByList.get(list.id) ?? [] }));
}

export async function appendChecklistItems(
  context: WriteContext,
  { tripId, id: checklistId, isPrivate }: Pick<Checklist, "tripId" | "id" | "isPrivate">,
  items: ItemFields[],
): Promise<void> {
  const [{ lastKey }] = await context.db
    .select({ lastKey: max(checklistItems.orderKey) })
    .from(checklistItems)
    .where(and(eq(checklistItems.tripId, tripId), eq(checklistItems.checklistId, checklistId)));
  const orderKeys = createKeysAfter(lastKey, items.length);
  await insertRecords(
    context,
    checklistItems,
    items.map(({ text, isDone }, index) => ({
      tripId,
      id: context.createId(),
      checklistId,
      isPrivate,
      text,
      isDone,
      orderKey: orderKeys[index],
    })),
  );
}

/** Returns the new list's id. Passing a deleted list restores it under new ids. */
export async function createChecklist(
  context: WriteContext,
  { tripId, kind, title, isPrivate, orderKey, items }: NewChecklist,
): Promise<string> {
  const [{ lastKey }] = await context.db
    .select({ lastKey: max(checklists.orderKey) })
    .from(checklists)
    .where(eq(checklists.tripId, tripId));
  const list = {
    tripId,
    id: context.createId(),
    kind,
    title,
    isPrivate,
    orderKey: orderKey ?? createKeysAfter(lastKey, 1)[0],
  };
  await insertRecords(context, checklists, [list]);
  await appendChecklistItems(context, list, items);
  return list.id;
}

/** Returns the deleted list, with the changes that sync stored after `list` was read. */
export async function deleteChecklist(context: WriteContext, list: Checklist): Promise<Checklist> {
  const storedList = (await listChecklists(context.db, list.tripId)).find(({ id }) => id === list.id) ?? list;
  const itemIds = storedList.items.map((item) => item.id);
  await deleteRecords(context, checklistItems, list.tripId, itemIds);
  await deleteRecords(context, checklists, list.tripId, [list.id]);
  return storedList;
}

/** Privacy is part of a record's type, so the list is replaced. Returns the replacement's id. */
export async function toggleChecklistPrivacy(context: WriteContext, list: Checklist): Promise<string> {
  const deletedList = await deleteChecklist(context, list);
  return createChecklist(context, { ...deletedList, isPrivate: !list.isPrivate });
}

export async function moveChecklistItem(
  context: WriteContext,
  { items, from, to }: { items: ChecklistItem[]; from: number; to: number },
): Promise<void> {
  const { tripId, id } = items[from];
  const siblings = items.filter((item) => item.id !== id);
  for (const row of computeMoveKeys(siblings, id, to)) {
    await updateRecord(context, checklistItems, { tripId, id: row.id }, { orderKey: row.orderKey });
  }
}
