import { isPrivateByDefault } from "@/domain/documents";

import { documents, matchRecord, type RecordKey, type WriteContext } from "../database";
import { updateDocument } from "./documents";

/**
 * A receipt is imported as private, because its expense can become personal before it is saved. Returns the
 * receipt's id, which sharing can change.
 */
export async function shareImportedReceipt(context: WriteContext, key: RecordKey): Promise<string> {
  const [receipt] = await context.db.select().from(documents).where(matchRecord(documents, key));
  if (!receipt || isPrivateByDefault(receipt.type)) return key.id;
  return updateDocument(context, key, { isPrivate: false });
}

/** A ticket, a booking and a document that another member added stay shared, because the group may need them. */
export async function unshareOwnReceipt(
  context: WriteContext,
  key: RecordKey,
  memberId: string,
): Promise<void> {
  const [receipt] = await context.db.select().from(documents).where(matchRecord(documents, key));
  if (receipt?.addedBy === memberId && receipt.type === "other")
    await updateDocument(context, key, { isPrivate: true });
}
