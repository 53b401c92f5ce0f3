import { getTableName } from "drizzle-orm";

import type { Services, SourceFile } from "@/services";

import { getAuthStore } from "../auth-store";
import { getDatabase, insertRows, trips, vaultItems, type Connection } from "../database";
import { deleteUnreferencedFiles, runWithReservedPaths } from "../documents/stored-files";
import { isTripVisible } from "../repositories/trips";
import { listVaultItems } from "../repositories/vault";
import { resetTripOwnership } from "../sync";
import { getSchemaVersion, listFileSizes, TRIP_TABLES, type Snapshot, type TripSnapshot } from "./format";
import { openBackup } from "./open-backup";
import { processFiles, type ProgressListener } from "./progress";

export interface RecordCounts {
  tripCount: number;
  vaultItemCount: number;
}

export interface RestoreResult {
  added: RecordCounts;
  /** The trips and vault items that were already on this device. */
  skipped: RecordCounts;
}

/**
 * Another account's synced trip is restored as a local trip. It needs an id that the server does not know and
 * that is the same at every restore; the traveller's member id is both.
 */
function createLocalCopy({ trip, tables }: TripSnapshot): TripSnapshot {
  return {
    trip: { ...trip, id: trip.selfMemberId, accountId: null, readOnlyReason: null },
    tables,
    isLocalCopy: true,
  };
}

/** Returns the part of `backup` that this device lacks, with every trip visible to `accountId`. */
async function selectMissingRecords(
  db: Connection,
  backup: Snapshot,
  accountId: string | null,
): Promise<Snapshot> {
  const existingTrips = await db.select().from(trips);
  const existingItemIds = new Set((await listVaultItems(db)).map(({ id }) => id));
  return {
    account: backup.account,
    trips: backup.trips
      .filter(
        ({ trip }) =>
          !existingTrips.some((existing) => existing.id === trip.id && isTripVisible(existing, accountId)),
      )
      .map((snapshot) => (isTripVisible(snapshot.trip, accountId) ? snapshot : createLocalCopy(snapshot)))
      .filter(({ trip }) => !existingTrips.some((existing) => existing.id === trip.id)),
    vaultItems: backup.vaultItems.filter(({ id }) => !existingItemIds.has(id)),
  };
}

async function insertSnapshot(db: Connection, snapshot: Snapshot): Promise<void> {
  await insertRows(db, vaultItems, snapshot.vaultItems);
  for (const { trip, tables, isLocalCopy } of snapshot.trips) {
    await db.insert(trips).values(trip);
    for (const table of TRIP_TABLES) {
      const rows = tables[getTableName(table)].map((row) => ({ ...row, tripId: trip.id }));
      await insertRows(db, table, rows);
    }
    if (isLocalCopy) await resetTripOwnership(db, trip);
  }
}

/** Adds the trips and vault items of `archive` that are not on this device. A failure adds nothing. */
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
  const additions = await database.read((db) => selectMissingRecords(db, backup, account?.id ?? null));
  const fileSizes = listFileSizes(additions);

  // An interrupted restore can leave a partial file, which must not count as present.
  await deleteUnreferencedFiles(services);
  await runWithReservedPaths(services, [...fileSizes.keys()], async () => {
    const storedPaths = new Set(await fileStore.listPaths());
    await processFiles(fileSizes, onProgress, async (path) => {
      if (backup.filePaths.has(path) && !storedPaths.has(path))
        await fileStore.writeBytes(path, await backup.readEntry(path));
    });
    await database.write(({ db }) => insertSnapshot(db, additions));
  });
  authStore.setState((state) => ({ account: state.account ?? account }));

  return {
    added: { tripCount: additions.trips.length, vaultItemCount: additions.vaultItems.length },
    skipped: {
      tripCount: backup.trips.length - additions.trips.length,
      vaultItemCount: backup.vaultItems.length - additions.vaultItems.length,
    },
  };
}
