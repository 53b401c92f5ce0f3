import { getTableName } from "drizzle-orm";

import { documents, trips, type Connection } from "../database";
import { isTripVisible } from "../repositories/trips";
import { listVaultItems, type VaultItem } from "../repositories/vault";
import { listDocumentRows, MAX_ID_LENGTH, type DocumentRow, type TripSnapshot } from "./format";
import type { Backup } from "./open-backup";
import { selectUnsentChanges, type UnsentChange } from "./unsent-changes";

const ACCOUNT_PREFIX_LENGTH = 8;

export type AddedTrip = TripSnapshot & { isLocalCopy?: boolean };

/** The part of a backup that the device lacks. */
export interface Additions {
  trips: AddedTrip[];
  vaultItems: VaultItem[];
  /** Of synced trips that are already on the device. Sync never brings these. */
  privateDocuments: DocumentRow[];
  /** Of the same trips. */
  unsentChanges: UnsentChange[];
}

/**
 * Another account's synced trip is restored as a local trip. Its id is the same at every restore, and differs
 * per account, because the server reserves a trip's id for the first account that shares it.
 */
function createLocalCopy({ trip, tables }: TripSnapshot, accountId: string | null): AddedTrip {
  const id = `${(accountId ?? "guest").slice(0, ACCOUNT_PREFIX_LENGTH)}-${trip.id}`.slice(0, MAX_ID_LENGTH);
  return { trip: { ...trip, id, accountId: null, readOnlyReason: null }, tables, isLocalCopy: true };
}

/** Sync downloads a shared document only while its `localPath` is null. */
function clearMissingFilePaths(snapshot: TripSnapshot, filePaths: Set<string>): TripSnapshot {
  if (snapshot.trip.accountId === null) return snapshot;
  const rows = listDocumentRows(snapshot).map((row) =>
    row.localPath && !row.isPrivate && !filePaths.has(row.localPath) ? { ...row, localPath: null } : row,
  );
  return { ...snapshot, tables: { ...snapshot.tables, [getTableName(documents)]: rows } };
}

/** Every returned trip is visible to `accountId`. */
export async function selectAdditions(
  db: Connection,
  backup: Backup,
  accountId: string | null,
): Promise<Additions> {
  const tripsById = new Map((await db.select().from(trips)).map((trip) => [trip.id, trip]));
  const vaultItemIds = new Set((await listVaultItems(db)).map(({ id }) => id));
  const documentKeys = await db.select({ tripId: documents.tripId, id: documents.id }).from(documents);

  function hasVisibleCopy({ trip }: TripSnapshot): boolean {
    const copy = tripsById.get(trip.id);
    return copy !== undefined && isTripVisible(copy, accountId);
  }
  function hasOwnSyncedCopy({ trip }: TripSnapshot): boolean {
    const copy = tripsById.get(trip.id);
    return accountId !== null && copy?.accountId === accountId && copy.selfMemberId === trip.selfMemberId;
  }

  const syncedTrips = backup.trips.filter(hasOwnSyncedCopy);
  const changesByTrip = await Promise.all(
    syncedTrips.map((snapshot) => selectUnsentChanges(db, clearMissingFilePaths(snapshot, backup.filePaths))),
  );

  return {
    unsentChanges: changesByTrip.flat(),
    trips: backup.trips
      .filter((snapshot) => !hasVisibleCopy(snapshot))
      .map((snapshot) =>
        isTripVisible(snapshot.trip, accountId)
          ? clearMissingFilePaths(snapshot, backup.filePaths)
          : createLocalCopy(snapshot, accountId),
      )
      .filter(({ trip }) => !tripsById.has(trip.id)),
    vaultItems: backup.vaultItems.filter(({ id }) => !vaultItemIds.has(id)),
    privateDocuments: syncedTrips
      .flatMap((snapshot) => listDocumentRows(snapshot).map((row) => ({ ...row, tripId: snapshot.trip.id })))
      .filter(({ isPrivate, deleted }) => isPrivate && !deleted)
      .filter((row) => !documentKeys.some(({ tripId, id }) => tripId === row.tripId && id === row.id)),
  };
}
