import { createFileBytes, createSourceFile } from "@dev/testing/documents/files";

import { getDatabase } from "@/data/database";
import { insertDocument, listDocuments, type DocumentFields } from "@/data/repositories/documents";
import { attachVaultItem, insertVaultItem, listVaultItems } from "@/data/repositories/vault";
import type { Services, SourceFile } from "@/services";

import { importFile, prepareFile } from "../import-file";

export async function addDocument(
  services: Services,
  tripId: string,
  {
    source = createSourceFile("ticket.pdf"),
    ...fields
  }: Partial<DocumentFields> & { source?: SourceFile } = {},
) {
  const id = await importFile(services, await prepareFile(services, source), (context, file) =>
    insertDocument(context, tripId, {
      title: "Ticket",
      type: "ticket",
      isPrivate: false,
      ...fields,
      ...file,
    }),
  );
  return { tripId, id };
}

/** Adds a passport to the vault, attaches it to `tripIds` and returns its id. */
export async function addPassport(services: Services, tripIds: string[] = []) {
  const source = createSourceFile("passport.jpg", createFileBytes("jpeg", "passport scan"));
  return importFile(services, await prepareFile(services, source), async (context, file) => {
    const id = await insertVaultItem(context, {
      title: "Passport",
      type: "passport",
      expiryDate: "2031-08-12",
      ...file,
    });
    for (const tripId of tripIds) await attachVaultItem(context, id, tripId);
    return id;
  });
}

export function readDocuments(services: Services, tripId: string) {
  return getDatabase(services).read((db) => listDocuments(db, tripId));
}

export function readVaultItems(services: Services) {
  return getDatabase(services).read(listVaultItems);
}

/** After `successCount` writes, each write leaves a partial file and fails. */
export function simulateFullDisk({ fileStore }: Services, successCount = 0) {
  const { writeBytes } = fileStore;
  let writeCount = 0;
  fileStore.writeBytes = async (path, bytes) => {
    if (writeCount++ < successCount) return writeBytes(path, bytes);
    await writeBytes(path, bytes.slice(0, 1));
    throw new Error("ENOSPC: no space left on device");
  };
}
