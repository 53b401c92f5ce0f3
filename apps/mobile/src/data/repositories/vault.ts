import { and, desc, eq, isNotNull } from "drizzle-orm";

import { documents, trips, vaultItems, type Connection, type WriteContext } from "../database";
import { deleteDocument, insertDocument, updateDocument, type StoredFile } from "./documents";
import { isTripVisible, type Trip } from "./trips";

export type VaultItem = typeof vaultItems.$inferSelect;
export type VaultItemFields = Pick<VaultItem, "title" | "type" | "expiryDate">;

export interface VaultLink {
  trip: Trip;
  documentId: string;
  isPrivate: boolean;
}

export type LinkedVaultItem = VaultItem & { links: VaultLink[] };

/** Returns the newest item first. */
export function listVaultItems(db: Connection): Promise<VaultItem[]> {
  return db.select().from(vaultItems).orderBy(desc(vaultItems.createdAt), vaultItems.title);
}

/** `links` omits the trips that are hidden from `accountId`. */
export async function listLinkedVaultItems(
  db: Connection,
  accountId: string | null,
): Promise<LinkedVaultItem[]> {
  const links = await db
    .select({
      trip: trips,
      documentId: documents.id,
      isPrivate: documents.isPrivate,
      vaultItemId: documents.vaultItemId,
    })
    .from(documents)
    .innerJoin(trips, eq(trips.id, documents.tripId))
    .where(and(isNotNull(documents.vaultItemId), eq(documents.deleted, false)))
    .orderBy(trips.startDate);
  return (await listVaultItems(db)).map((item) => ({
    ...item,
    links: links.filter((link) => link.vaultItemId === item.id && isTripVisible(link.trip, accountId)),
  }));
}

function listLinkedDocuments(
  db: Connection,
  vaultItemId: string,
): Promise<(typeof documents.$inferSelect)[]> {
  return db
    .select()
    .from(documents)
    .where(and(eq(documents.vaultItemId, vaultItemId), eq(documents.deleted, false)));
}

export async function insertVaultItem(
  context: WriteContext,
  fields: VaultItemFields & StoredFile,
): Promise<string> {
  const id = context.createId();
  await context.db.insert(vaultItems).values({ ...fields, id, createdAt: context.now });
  return id;
}

/** A changed title or type also applies to the item's document in each trip. */
export async function updateVaultItem(
  context: WriteContext,
  item: VaultItem,
  fields: VaultItemFields,
): Promise<void> {
  const { title, type } = fields;
  await context.db.update(vaultItems).set(fields).where(eq(vaultItems.id, item.id));
  if (title === item.title && type === item.type) return;
  for (const document of await listLinkedDocuments(context.db, item.id))
    await updateDocument(context, document, { title, type });
}

export async function deleteVaultItem(context: WriteContext, vaultItemId: string): Promise<void> {
  for (const document of await listLinkedDocuments(context.db, vaultItemId))
    await deleteDocument(context, document);
  await context.db.delete(vaultItems).where(eq(vaultItems.id, vaultItemId));
}

/** Returns the id of the trip's document for the item. A new one is private and refers to the item's file. */
export async function attachVaultItem(
  context: WriteContext,
  vaultItemId: string,
  tripId: string,
): Promise<string> {
  const linkedDocuments = await listLinkedDocuments(context.db, vaultItemId);
  const existingDocument = linkedDocuments.find((document) => document.tripId === tripId);
  if (existingDocument) return existingDocument.id;

  const [item] = await context.db.select().from(vaultItems).where(eq(vaultItems.id, vaultItemId));
  if (!item) throw new Error(`No vault item with vaultItemId=${vaultItemId}`);
  return insertDocument(context, tripId, { ...item, vaultItemId, isPrivate: true });
}
