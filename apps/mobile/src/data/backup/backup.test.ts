import { loadSampleTrip } from "@dev/samples";
import { createFileBytes, createSourceFile } from "@dev/testing/documents/files";
import { createTestServices } from "@dev/testing/services";
import { getTableName } from "drizzle-orm";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { getAuthStore } from "../auth-store";
import { dismissedFindings, getDatabase } from "../database";
import { deleteUnreferencedFiles } from "../documents/stored-files";
import { addDocument, addPassport, readDocuments, simulateFullDisk } from "../documents/testing/records";
import { deleteDocument } from "../repositories/documents";
import { deleteLocalTrip, listTrips, updateTrip } from "../repositories/trips";
import { restoreBackup, shareBackup } from ".";
import { MANIFEST_NAME, TRIP_TABLES } from "./format";

const ACCOUNT = { id: "account-a", email: "a@example.com", displayName: "Alex" };
const OTHER_ACCOUNT = { id: "account-b", email: "b@example.com", displayName: "Bea" };
const SYNCED_TRIP = { name: "Synced", accountId: ACCOUNT.id, cursor: "7:commit" };

async function createDevice(account = null) {
  const services = await createTestServices();
  getAuthStore(services).setState({ account, accessToken: account && "secret-token" });
  return services;
}

async function createArchive(services, onProgress = () => {}) {
  await shareBackup(services, onProgress);
  return services.sharedFiles.at(-1).bytes;
}

/** Backs up one trip with a ticket and an attached passport. */
async function createBackup(tripFields = {}) {
  const services = await createDevice(ACCOUNT);
  const trip = await loadSampleTrip(services, { trip: tripFields });
  await addDocument(services, trip.id);
  await addPassport(services, [trip.id]);
  return { services, trip, archive: await createArchive(services) };
}

function restoreArchive(services, archive) {
  return restoreBackup(services, createSourceFile("backup.zip", archive), () => {});
}

async function listTableNames({ executeSql }) {
  return (await executeSql("SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name", [])).flat();
}

/** Returns every row and file, read without the code under test. Empty tables are omitted. */
async function dumpDevice(services) {
  await getDatabase(services).read(async () => {});
  const dump = {};
  for (const name of await listTableNames(services)) {
    const rows = await services.executeSql(`SELECT * FROM ${name} ORDER BY 1, 2`, []);
    if (rows.length > 0) dump[name] = rows;
  }
  for (const path of await services.fileStore.listPaths())
    dump[path] = await services.fileStore.readBytes(path);
  return dump;
}

function readVisibleTrips(services) {
  const accountId = getAuthStore(services).getState().account?.id ?? null;
  return getDatabase(services).read(async (db) => (await listTrips(db, accountId)).map(({ trip }) => trip));
}

function editJsonEntry(archive, name, editValue) {
  const entries = unzipSync(archive);
  const value = JSON.parse(strFromU8(entries[name]));
  editValue(value);
  return zipSync({ ...entries, [name]: strToU8(JSON.stringify(value)) });
}

/** Replaces the archive's last entry, which is a file, or removes it if `bytes` is null. */
function replaceLastFile(archive, bytes) {
  const entries = Object.entries(unzipSync(archive));
  const [name] = entries.pop();
  return zipSync(Object.fromEntries(bytes ? [...entries, [name, bytes]] : entries));
}

function understateLastSize(archive) {
  const buffer = Buffer.from(archive);
  buffer.writeUInt32LE(10, buffer.lastIndexOf("PK\x01\x02") + 24);
  return buffer;
}

function corruptPassport(archive) {
  const buffer = Buffer.from(archive);
  buffer[buffer.indexOf("passport scan")] ^= 1;
  return buffer;
}

describe("round trip", () => {
  test("returns identical records and bytes on a reset device", async () => {
    const source = await createDevice();
    const trip = await loadSampleTrip(source, { kind: "showcase" });
    const deletedKey = await addDocument(source, trip.id);
    await getDatabase(source).write(async (context) => {
      await deleteDocument(context, deletedKey);
      await context.db.insert(dismissedFindings).values({ tripId: trip.id, findingId: "finding" });
    });
    await deleteUnreferencedFiles(source);
    const target = await createDevice();

    await restoreArchive(target, await createArchive(source));

    expect(await dumpDevice(target)).toEqual(await dumpDevice(source));
  });

  test("keeps a file whose content resembles ZIP headers", async () => {
    const source = await createDevice();
    const trip = await loadSampleTrip(source);
    const bytes = createFileBytes("pdf", "PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06".repeat(8));
    await addDocument(source, trip.id, { source: createSourceFile("ticket.pdf", bytes) });
    const target = await createDevice();

    await restoreArchive(target, await createArchive(source));

    expect(await dumpDevice(target)).toEqual(await dumpDevice(source));
  });

  test("reads a backup that was compressed again inside a directory", async () => {
    const { services, archive } = await createBackup();
    const target = await createDevice();

    await restoreArchive(target, zipSync({ "Slowboat backup": unzipSync(archive) }));

    expect(await dumpDevice(target)).toEqual(await dumpDevice(services));
  });

  test("covers every table that has a trip_id column", async () => {
    const { services } = await createBackup();
    const rows = await services.executeSql(
      "SELECT t.name FROM sqlite_master t, pragma_table_info(t.name) c WHERE c.name = 'trip_id'",
      [],
    );

    expect(TRIP_TABLES.map(getTableName).sort()).toEqual(rows.flat().sort());
  });
});

describe("backup", () => {
  test("omits the trips and files of another account", async () => {
    const services = await createDevice(OTHER_ACCOUNT);
    await addDocument(services, (await loadSampleTrip(services, { trip: SYNCED_TRIP })).id);

    expect(Object.keys(unzipSync(await createArchive(services)))).toEqual(["slowboat-backup.json"]);
  });

  test("contains no access token", async () => {
    const { archive } = await createBackup(SYNCED_TRIP);

    expect(Buffer.concat(Object.values(unzipSync(archive))).includes("secret-token")).toBe(false);
  });

  test("reports progress by bytes", async () => {
    const { services } = await createBackup();
    const onProgress = jest.fn();

    await createArchive(services, onProgress);

    expect(onProgress.mock.calls).toEqual([[9 / 26], [1]]);
  });

  test("writes each file before it reads the next", async () => {
    const { services } = await createBackup();
    const readBytes = jest.spyOn(services.fileStore, "readBytes");
    const readCountsAtWrite = new Set();
    services.shareFile = ({ writeContent }) =>
      writeContent(() => readCountsAtWrite.add(readBytes.mock.calls.length));

    await shareBackup(services, () => {});

    expect([...readCountsAtWrite]).toEqual([0, 1, 2]);
  });

  test("stays restorable when a file is missing from the device", async () => {
    const { services, trip } = await createBackup();
    await services.fileStore.deleteFile((await services.fileStore.listPaths())[0]);
    const target = await createDevice();

    await restoreArchive(target, await createArchive(services));

    expect(await readDocuments(target, trip.id)).toHaveLength(2);
  });

  test("refuses more than 4 GB", async () => {
    const { services } = await createBackup();
    await services.executeSql("UPDATE vault_items SET size_bytes = 4000000001", []);

    await expect(createArchive(services)).rejects.toMatchObject({ code: "archiveTooLarge" });
  });
});

describe("restore", () => {
  test("counts added and skipped records", async () => {
    const { services, trip, archive } = await createBackup();
    await getDatabase(services).write((context) => deleteLocalTrip(context, trip.id));

    expect(await restoreArchive(services, archive)).toEqual({
      added: { tripCount: 1, vaultItemCount: 0 },
      skipped: { tripCount: 0, vaultItemCount: 1 },
      privateDocumentCount: 0,
      unsentChangeCount: 0,
    });
  });

  test("leaves a trip that is on the device untouched", async () => {
    const { services, trip, archive } = await createBackup();
    await getDatabase(services).write((context) => updateTrip(context, trip.id, { name: "Renamed" }));
    const expectedDump = await dumpDevice(services);

    await restoreArchive(services, archive);

    expect(await dumpDevice(services)).toEqual(expectedDump);
  });

  test("shows a synced trip on a device that never signed in, ready to resume sync", async () => {
    const target = await createDevice();

    await restoreArchive(target, (await createBackup(SYNCED_TRIP)).archive);

    expect(await readVisibleTrips(target)).toMatchObject([{ accountId: "account-a", cursor: "7:commit" }]);
  });

  test("makes one local copy of another account's synced trip, however often it runs", async () => {
    const { archive } = await createBackup(SYNCED_TRIP);
    const target = await createDevice(OTHER_ACCOUNT);

    await restoreArchive(target, archive);
    await restoreArchive(target, archive);

    expect(await readVisibleTrips(target)).toMatchObject([{ name: "Synced", accountId: null, cursor: null }]);
  });

  test("fills a column that an older backup lacks with its default", async () => {
    const archive = editJsonEntry(
      (await createBackup()).archive,
      "trips/1.json",
      ({ trip }) => delete trip.dirty,
    );
    const target = await createDevice();

    await restoreArchive(target, archive);

    expect(await readVisibleTrips(target)).toMatchObject([{ dirty: true }]);
  });

  test("does not write an entry that no record refers to", async () => {
    const { services, archive } = await createBackup();
    const target = await createDevice();

    await restoreArchive(
      target,
      zipSync({ ...unzipSync(archive), "../outside.pdf": createFileBytes("pdf") }),
    );

    expect(await dumpDevice(target)).toEqual(await dumpDevice(services));
  });

  test("adds nothing when the disk fills after the first file", async () => {
    const { archive } = await createBackup(SYNCED_TRIP);
    const target = await createDevice();
    simulateFullDisk(target, 1);

    await expect(restoreArchive(target, archive)).rejects.toThrow("ENOSPC");

    expect(await dumpDevice(target)).toEqual({});
    expect(getAuthStore(target).getState().account).toBeNull();
  });

  test("adds nothing when a row cannot be inserted", async () => {
    const archive = editJsonEntry((await createBackup()).archive, "trips/1.json", ({ tables }) =>
      tables.members.push(tables.members[0]),
    );
    const target = await createDevice();

    await expect(restoreArchive(target, archive)).rejects.toThrow();

    expect(await dumpDevice(target)).toEqual({});
  });

  const editManifest = (editValue) => (archive) => editJsonEntry(archive, MANIFEST_NAME, editValue);
  const editTrip = (fields) => (archive) =>
    editJsonEntry(archive, "trips/1.json", ({ trip }) => Object.assign(trip, fields));

  test.each([
    ["an empty file", "foreign", () => new Uint8Array()],
    ["a PDF", "foreign", () => createFileBytes("pdf", "x".repeat(100))],
    ["another app's ZIP", "foreign", () => zipSync({ "manifest.json": strToU8("{}") })],
    ["a truncated backup", "damaged", (archive) => archive.subarray(0, -10)],
    ["a changed byte", "damaged", corruptPassport],
    ["a missing file", "damaged", (archive) => replaceLastFile(archive, null)],
    ["an invalid date", "damaged", editTrip({ startDate: "1 March" })],
    ["an end before the start", "damaged", editTrip({ endDate: "2020-01-01" })],
    [
      "a path outside the directory",
      "damaged",
      editManifest((value) => (value.vaultItems[0].localPath = "documents/../../a.pdf")),
    ],
    ["a newer format", "newerVersion", editManifest((value) => value.formatVersion++)],
    ["a newer schema", "newerVersion", editManifest((value) => value.schemaVersion++)],
    [
      "an entry over 20 MB",
      "entryTooLarge",
      (archive) => replaceLastFile(archive, new Uint8Array(20_971_521)),
    ],
    [
      "an entry that expands past its size",
      "damaged",
      (archive) => understateLastSize(replaceLastFile(archive, new Uint8Array(100_000))),
    ],
  ])("refuses %s with code %s and adds nothing", async (_description, code, changeArchive) => {
    const archive = changeArchive((await createBackup()).archive);
    const target = await createDevice();

    await expect(restoreArchive(target, archive)).rejects.toMatchObject({ code });

    expect(await dumpDevice(target)).toEqual({});
  });
});
