import { and, desc, eq, getTableColumns } from "drizzle-orm";

import {
  createChangeFields,
  deleteRecords,
  documents,
  expenses,
  insertRecords,
  items,
  matchLiveRecords,
  matchRecord,
  recreateRecord,
  trips,
  updateRecord,
  vaultItems,
  type Connection,
  type RecordKey,
  type WriteContext,
} from "../database";

type DocumentRow = typeof documents.$inferSelect;

/** `expiryDate` is that of the linked vault item. */
export type TripDocument = DocumentRow & { expiryDate: string | null };
export type DocumentFields = Pick<DocumentRow, "title" | "type" | "isPrivate">;
export type StoredFile = Pick<DocumentRow, "mimeType" | "fileName" | "sizeBytes"> & { localPath: string };

/** Returns the newest document first. */
export function listDocuments(db: Connection, tripId: string): Promise<TripDocument[]> {
  return db
    .select({ ...getTableColumns(documents), expiryDate: vaultItems.expiryDate })
    .from(documents)
    .leftJoin(vaultItems, eq(vaultItems.id, documents.vaultItemId))
    .where(matchLiveRecords(documents, tripId))
    .orderBy(desc(documents.createdAt), documents.title);
}

export async function insertDocument(
  context: WriteContext,
  tripId: string,
  fields: DocumentFields & StoredFile & { vaultItemId?: string },
): Promise<string> {
  const [trip] = await context.db.select().from(trips).where(eq(trips.id, tripId));
  if (!trip) throw new Error(`No trip with tripId=${tripId}`);
  const id = context.createId();
  await insertRecords(context, documents, [
    { ...fields, tripId, id, addedBy: trip.selfMemberId, createdAt: context.now },
  ]);
  return id;
}

/** Points the items and receipts that refer to the document `id` at `newId`. */
async function replaceLinks(
  { db, now }: WriteContext,
  { tripId, id }: RecordKey,
  newId: string | null,
): Promise<void> {
  await db
    .update(items)
    .set({ documentId: newId, ...createChangeFields(items, now) })
    .where(and(matchLiveRecords(items, tripId), eq(items.documentId, id)));
  await db
    .update(expenses)
    .set({ receiptDocumentId: newId, ...createChangeFields(expenses, now) })
    .where(and(matchLiveRecords(expenses, tripId), eq(expenses.receiptDocumentId, id)));
}

/** For a document that links a vault item, this detaches it: the vault item and its file remain. */
export async function deleteDocument(context: WriteContext, key: RecordKey): Promise<void> {
  await deleteRecords(context, documents, key.tripId, [key.id]);
  await replaceLinks(context, key, null);
}

/**
 * Returns the document's id, which changes with its visibility in a synced trip. Only a tombstone removes the
 * other members' copies, and a private row restored from a backup must not mask a shared record of the same id.
 */
export async function updateDocument(
  context: WriteContext,
  key: RecordKey,
  fields: Partial<DocumentFields>,
): Promise<string> {
  const [row] = await context.db
    .select({ document: documents, accountId: trips.accountId })
    .from(documents)
    .innerJoin(trips, eq(trips.id, documents.tripId))
    .where(matchRecord(documents, key));
  if (!row || row.document.deleted) return key.id;

  // The tombstone would delete every copy of a file that this device has not downloaded.
  const isPrivate =
    row.document.localPath === null ? row.document.isPrivate : (fields.isPrivate ?? row.document.isPrivate);
  if (isPrivate === row.document.isPrivate || row.accountId === null) {
    await updateRecord(context, documents, key, { ...fields, isPrivate });
    return key.id;
  }
  await deleteRecords(context, documents, key.tripId, [key.id]);
  const newId = await recreateRecord(context, documents, {
    ...row.document,
    ...fields,
    uploadState: "local",
  });
  await replaceLinks(context, key, newId);
  return newId;
}

export async function linkDocumentToItem(
  context: WriteContext,
  itemKey: RecordKey,
  documentId: string,
): Promise<void> {
  await updateRecord(context, items, itemKey, { documentId });
}
