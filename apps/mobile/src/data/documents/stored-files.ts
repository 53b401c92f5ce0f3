import { eq, getTableName } from "drizzle-orm";

import { FILE_DIRECTORY, FILE_FORMATS, type DocumentMimeType } from "@/domain/documents";
import { memoizePerServices, type Services, type Unsubscribe } from "@/services";

import { documents, getDatabase, vaultItems, type Connection } from "../database";

// A file exists as long as a vault item or a live document refers to it. Deleting a record therefore needs
// no file operation, whether it happens by a tombstone, a cascade or a rollback.

const getReservations = memoizePerServices(() => new Set<readonly string[]>());

async function listReferencedPaths(db: Connection): Promise<Set<string | null>> {
  const rows = await db
    .select({ path: documents.localPath })
    .from(documents)
    .where(eq(documents.deleted, false))
    .union(db.select({ path: vaultItems.localPath }).from(vaultItems));
  return new Set(rows.map(({ path }) => path));
}

export async function deleteUnreferencedFiles(services: Services): Promise<void> {
  const storedPaths = await services.fileStore.listPaths();
  if (storedPaths.length === 0) return;
  // No write can commit during `read`, so a path cannot pass from reserved to referenced between the checks.
  const unreferencedPaths = await getDatabase(services).read(async (db) => {
    const referencedPaths = await listReferencedPaths(db);
    const reservedPaths = new Set([...getReservations(services)].flat());
    return storedPaths.filter((path) => !referencedPaths.has(path) && !reservedPaths.has(path));
  });
  for (const path of unreferencedPaths) await services.fileStore.deleteFile(path);
}

/** A failure is not reported, because the next write or launch repeats the cleanup. */
function attemptFileCleanup(services: Services): Promise<void> {
  return deleteUnreferencedFiles(services).catch(() => {});
}

/** Excludes `paths` from cleanup while `task` runs, then deletes those that no record refers to. */
export async function runWithReservedPaths<Result>(
  services: Services,
  paths: readonly string[],
  task: () => Promise<Result>,
): Promise<Result> {
  getReservations(services).add(paths);
  try {
    return await task();
  } finally {
    getReservations(services).delete(paths);
    await attemptFileCleanup(services);
  }
}

/**
 * Runs `task`, which writes files to the paths that `reservePath` returns and then commits the records that
 * refer to them. A path is unique and its content never changes.
 */
export function storeFiles<Result>(
  services: Services,
  task: (reservePath: (mimeType: DocumentMimeType) => string) => Promise<Result>,
): Promise<Result> {
  const paths: string[] = [];
  function reservePath(mimeType: DocumentMimeType): string {
    const path = `${FILE_DIRECTORY}/${services.createId()}.${FILE_FORMATS[mimeType].extension}`;
    paths.push(path);
    return path;
  }
  return runWithReservedPaths(services, paths, () => task(reservePath));
}

/** Deletes unreferenced files now, and after each commit that can remove a reference. */
export function startFileCleanup(services: Services): Unsubscribe {
  void attemptFileCleanup(services);
  return getDatabase(services).subscribe((tableNames) => {
    if ([documents, vaultItems].some((table) => tableNames.has(getTableName(table))))
      void attemptFileCleanup(services);
  });
}
