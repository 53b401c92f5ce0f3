import { strFromU8 } from "fflate";
import type { z } from "zod";

import type { Bytes, SourceFile } from "@/services";

import { BackupError } from "./errors";
import {
  FORMAT_VERSION,
  getTripEntryName,
  MANIFEST_NAME,
  manifestSchema,
  tripSnapshotSchema,
  versionSchema,
  type Snapshot,
  type TripSnapshot,
} from "./format";
import { listZipEntries, readZipEntry } from "./zip-reader";

export interface Backup extends Snapshot {
  filePaths: Set<string>;
  readEntry(name: string): Promise<Bytes>;
}

function parseEntry<Value>(name: string, bytes: Bytes, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(strFromU8(bytes)));
  } catch (cause) {
    throw new BackupError("damaged", `Entry name=${name} is not valid`, { cause });
  }
}

/** Reads and validates every record of `archive`. `schemaVersion` is that of this device's database. */
export async function openBackup(archive: SourceFile, schemaVersion: number): Promise<Backup> {
  const entries = await listZipEntries(archive);
  // A backup that a file manager extracted and compressed again has a top-level directory.
  const manifestEntry = entries.find(({ name }) => name.split("/").at(-1) === MANIFEST_NAME);
  if (!manifestEntry) throw new BackupError("foreign", `name=${archive.name} has no ${MANIFEST_NAME}`);
  const rootDirectory = manifestEntry.name.slice(0, -MANIFEST_NAME.length);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));

  async function readEntry(name: string): Promise<Bytes> {
    const entry = entriesByName.get(rootDirectory + name);
    if (!entry) throw new BackupError("damaged", `Entry name=${name} is missing`);
    return readZipEntry(archive, entry);
  }

  const manifestBytes = await readEntry(MANIFEST_NAME);
  const versions = parseEntry(MANIFEST_NAME, manifestBytes, versionSchema);
  if (versions.formatVersion > FORMAT_VERSION || versions.schemaVersion > schemaVersion)
    throw new BackupError("newerVersion", `versions=${JSON.stringify(versions)} are newer than this app's`);

  const { account, vaultItems, tripCount, filePaths } = parseEntry(
    MANIFEST_NAME,
    manifestBytes,
    manifestSchema,
  );
  const trips: TripSnapshot[] = [];
  for (let index = 0; index < tripCount; index++) {
    const name = getTripEntryName(index);
    trips.push(parseEntry(name, await readEntry(name), tripSnapshotSchema));
  }
  return { account, trips, vaultItems, filePaths: new Set(filePaths), readEntry };
}
