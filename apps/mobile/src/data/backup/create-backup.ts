import { and, eq, getTableName, inArray, isNotNull } from "drizzle-orm";
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from "fflate";

import { formatIsoDate } from "@/domain/dates";
import { MAX_DOCUMENT_BYTES } from "@/domain/documents";
import type { Bytes, Services } from "@/services";

import { getAuthStore, type Account } from "../auth-store";
import { documents, getDatabase, settlements, type Connection } from "../database";
import { listTrips } from "../repositories/trips";
import { listVaultItems } from "../repositories/vault";
import { BackupError } from "./errors";
import {
  FORMAT_VERSION,
  getSchemaVersion,
  getTripEntryName,
  listDocumentRows,
  listFileSizes,
  MANIFEST_NAME,
  MAX_BACKUP_BYTES,
  TRIP_TABLES,
  type Manifest,
  type Row,
  type Snapshot,
  type TripSnapshot,
  type TripTable,
} from "./format";
import { processFiles, sumFileSizes, type ProgressListener } from "./progress";

export interface BackupSummary {
  tripCount: number;
  vaultItemCount: number;
  fileCount: number;
  sizeBytes: number;
}

export async function summarizeBackup(db: Connection, accountId: string | null): Promise<BackupSummary> {
  const tripIds = (await listTrips(db, accountId)).map(({ trip }) => trip.id);
  const vaultItems = await listVaultItems(db);
  const tripFiles = await db
    .select({ localPath: documents.localPath, sizeBytes: documents.sizeBytes })
    .from(documents)
    .where(
      and(inArray(documents.tripId, tripIds), eq(documents.deleted, false), isNotNull(documents.localPath)),
    );
  const fileSizes = new Map(
    [...tripFiles, ...vaultItems].map((file) => [String(file.localPath), file.sizeBytes]),
  );
  return {
    tripCount: tripIds.length,
    vaultItemCount: vaultItems.length,
    fileCount: fileSizes.size,
    sizeBytes: sumFileSizes(fileSizes),
  };
}

/**
 * A tombstone keeps its record's content, which another member can since have made private, so those that the
 * server has are omitted. A settlement's tombstone stays, because the next settlement id counts it.
 */
async function readTripRows(db: Connection, table: TripTable, tripId: string): Promise<Row[]> {
  const rows: Row[] = await db.select().from(table).where(eq(table.tripId, tripId));
  return table === settlements ? rows : rows.filter((row) => !row.deleted || row.dirty || row.syncError);
}

/** Includes the sync columns, so a restored trip resumes sync with its unsent changes. */
async function readSnapshot(db: Connection, account: Account | null): Promise<Snapshot> {
  const trips: TripSnapshot[] = [];
  for (const { trip } of await listTrips(db, account?.id ?? null)) {
    const tables: TripSnapshot["tables"] = {};
    for (const table of TRIP_TABLES) tables[getTableName(table)] = await readTripRows(db, table, trip.id);
    trips.push({ trip, tables });
  }
  const hasSyncedTrip = trips.some(({ trip }) => trip.accountId !== null);
  return { account: hasSyncedTrip ? account : null, trips, vaultItems: await listVaultItems(db) };
}

function addEntry(zip: Zip, entry: ZipPassThrough | ZipDeflate, bytes: Uint8Array): void {
  if (bytes.length > MAX_DOCUMENT_BYTES)
    throw new BackupError("archiveTooLarge", `Entry name=${entry.filename} has sizeBytes=${bytes.length}`);
  zip.add(entry);
  entry.push(bytes, true);
}

function addJsonEntry(zip: Zip, name: string, value: Manifest | TripSnapshot): void {
  addEntry(zip, new ZipDeflate(name, { level: 1 }), strToU8(JSON.stringify(value)));
}

/** Writes the visible trips, the vault and their files to one archive, and opens the share sheet. */
export async function shareBackup(services: Services, onProgress: ProgressListener): Promise<void> {
  const { fileStore } = services;
  const { snapshot, schemaVersion, storedPaths } = await getDatabase(services).read(async (db) => ({
    snapshot: await readSnapshot(db, getAuthStore(services).getState().account),
    schemaVersion: await getSchemaVersion(db),
    storedPaths: new Set(await fileStore.listPaths()),
  }));
  const referencedSizes = listFileSizes(snapshot.trips.flatMap(listDocumentRows), snapshot.vaultItems);
  // One lost file must not prevent a backup of everything else.
  const fileSizes = new Map([...referencedSizes].filter(([path]) => storedPaths.has(path)));
  const sizeBytes = sumFileSizes(fileSizes);
  if (sizeBytes > MAX_BACKUP_BYTES)
    throw new BackupError(
      "archiveTooLarge",
      `sizeBytes=${sizeBytes} exceeds MAX_BACKUP_BYTES=${MAX_BACKUP_BYTES}`,
    );

  const manifest: Manifest = {
    formatVersion: FORMAT_VERSION,
    schemaVersion,
    createdAt: services.getCurrentTime().getTime(),
    account: snapshot.account,
    tripCount: snapshot.trips.length,
    vaultItems: snapshot.vaultItems,
    filePaths: [...fileSizes.keys()],
  };
  await services.shareFile({
    fileName: `Slowboat backup ${formatIsoDate(manifest.createdAt)}.zip`,
    mimeType: "application/zip",
    async writeContent(appendBytes) {
      const zip = new Zip((error, chunk) => {
        if (error) throw error;
        appendBytes(chunk as Bytes);
      });
      addJsonEntry(zip, MANIFEST_NAME, manifest);
      snapshot.trips.forEach((trip, index) => addJsonEntry(zip, getTripEntryName(index), trip));
      // PDFs and images are already compressed.
      await processFiles(fileSizes, onProgress, async (path) =>
        addEntry(zip, new ZipPassThrough(path), await fileStore.readBytes(path)),
      );
      zip.end();
    },
  });
}
