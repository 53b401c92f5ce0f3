import { getTableName } from "drizzle-orm";

import type { Services, SourceFile } from "@/services";

import { getAuthStore } from "../auth-store";
import { documents, getDatabase, insertRows, trips, vaultItems, type Connection } from "../database";
import { deleteUnreferencedFiles, runWithReservedPaths } from "../documents/stored-files";
import { resetTripOwnership } from "../sync";
import { selectAdditions, type Additions } from "./additions";
import { getSchemaVersion, listDocumentRows, listFileSizes, TRIP_TABLES } from "./format";
import { openBackup } from "./open-backup";
import { processFiles, type ProgressListener } from "./progress";
import { listChangedDocuments, storeUnsentChanges } from "./unsent-changes";

export interface RecordCounts {
  tripCount: number;
  vaultItemCount: number;
}

export interface RestoreResult {
  added: RecordCounts;
  /** The trips and vault items that were already on this device. */
  skipped: RecordCounts;
  /** The private documents that were added to skipped trips. */
  privateDocumentCount: number;
  /** The changes to skipped trips that had not reached the server. */
  unsentChangeCount: number;
}

async function insertAdditions(db: Connection, additions: Additions): Promise<void> {
  await insertRows(db, vaultItems, additions.vaultItems);
  await insertRows(db, documents, additions.privateDocuments);
  await storeUnsentChanges(db, additions.unsentChanges);
  for (const { trip, tables, isLocalCopy } of additions.trips) {
    await db.insert(trips).values(trip);
    for (const table of TRIP_TABLES) {
      const rows = tables[getTableName(table)].map((row) => ({ ...row, tripId: trip.id }));
      await insertRows(db, table, rows);
    }
    if (isLocalCopy) await resetTripOwnership(db, trip);
  }
}

/** Adds what `archive` has and this device lacks. A failure adds nothing. */
export async function restoreBackup(
  services: Services,
  archive: SourceFile,
  onProgress: ProgressListener,
): Promise<RestoreResult> {
  const { fileStore } = services;
  const database = getDatabase(services);
  const authStore = getAuthStore(services);
  const backup = await openBackup(archive, await database.read(getSchemaVersion));
  // A device that never signed in adopts the backup's account as its most recent one. The synced trips then
  // open as they do after a sign-out, and resume sync at the next sign-in.
  const account = authStore.getState().account ?? backup.account;
  const additions = await database.read((db) => selectAdditions(db, backup, account?.id ?? null));
  const fileSizes = listFileSizes(
    [
      ...additions.trips.flatMap(listDocumentRows),
      ...additions.privateDocuments,
      ...listChangedDocuments(additions.unsentChanges),
    ],
    additions.vaultItems,
  );

  // An interrupted restore can leave a partial file, which must not count as present.
  await deleteUnreferencedFiles(services);
  await runWithReservedPaths(services, [...fileSizes.keys()], async () => {
    const storedPaths = new Set(await fileStore.listPaths());
    await processFiles(fileSizes, onProgress, async (path) => {
      if (backup.filePaths.has(path) && !storedPaths.has(path))
        await fileStore.writeBytes(path, await backup.readEntry(path));
    });
    await database.write(async ({ db }) => {
      await insertAdditions(db, additions);
      // Precedes the commit, because an exit between the two would otherwise leave the synced trips hidden.
      authStore.setState((state) => ({ account: state.account ?? account }));
    });
  });

  return {
    added: { tripCount: additions.trips.length, vaultItemCount: additions.vaultItems.length },
    skipped: {
      tripCount: backup.trips.length - additions.trips.length,
      vaultItemCount: backup.vaultItems.length - additions.vaultItems.length,
    },
    privateDocumentCount: additions.privateDocuments.length,
    unsentChangeCount: additions.unsentChanges.length,
  };
}
