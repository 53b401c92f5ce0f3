// `npm run test:faults` runs this file. It needs PostgreSQL's server programs, so `npm test` omits it.

import { cp, rm } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";

import { loadSampleTrip } from "@dev/samples";
import { createFileBytes } from "@dev/testing/documents/files";

import { documents, expenses } from "../../database";
import { updateDocument } from "../../repositories/documents";
import { createExpense } from "../../repositories/expenses";
import { discardRejectedChange, listRejectedChanges } from "../rejections";
import { getSyncStatusStore } from "../status";
import { startCluster } from "./cluster";
import {
  buildExpense,
  createGroup,
  createSecondPhone,
  createSignedInDevice,
  createTitles,
  syncInOrder,
} from "./device";
import { SERVER_STARTUP_TIMEOUT_MS, startRealServer } from "./real-server";
import { runUntilSynced } from "./recovery";

const WRITES_PER_DEVICE = 60;
const WRITE_INTERVAL_MS = 50;

let cluster;
let server;
let owner;
let member;

beforeAll(async () => {
  cluster = await startCluster();
  server = await startRealServer({ DATABASE_URL: cluster.url });
}, SERVER_STARTUP_TIMEOUT_MS);

afterAll(async () => {
  await server?.stop();
  await cluster?.stop();
});

/** Returns a new phone of `device`'s account, which holds exactly what the server has. */
async function pullOnNewPhone(device) {
  const newPhone = await createSecondPhone(device);
  await newPhone.syncWithFiles();
  return newPhone;
}

describe("a restart under load", () => {
  async function writeItems(device, titles) {
    for (const title of titles) {
      await device.addItems(title);
      await setTimeout(WRITE_INTERVAL_MS);
    }
  }

  test.each(["fast", "immediate"])("in mode %s loses no record", async (mode) => {
    ({ owner, member } = await createGroup([], server));
    const devices = [owner, member, await pullOnNewPhone(owner), await pullOnNewPhone(member)];
    const titlesByDevice = devices.map((_, index) => createTitles(`Device ${index}`, WRITES_PER_DEVICE));
    const errorStatuses = new Set();
    for (const { services } of devices)
      getSyncStatusStore(services).subscribe(
        ({ error }) => error && errorStatuses.add(error.details?.status),
      );

    await runUntilSynced(devices, () =>
      Promise.all([
        ...devices.map((device, index) => writeItems(device, titlesByDevice[index])),
        setTimeout(10 * WRITE_INTERVAL_MS).then(() => cluster.restart(mode)),
      ]),
    );
    await syncInOrder(...devices);

    // Without a failed sync, the restart would have missed the load.
    expect([...errorStatuses]).toEqual([503]);
    for (const device of devices)
      expect((await device.listTitles()).sort()).toEqual(titlesByDevice.flat().sort());
  });
});

describe("after a restore from an older dump", () => {
  const getFileBackupDirectory = () => join(cluster.directory, "documents");

  async function replaceDirectory(source, destination) {
    await rm(destination, { recursive: true, force: true });
    await cp(source, destination, { recursive: true });
  }

  async function backUpServer() {
    await cluster.dumpDatabase(server.databaseUrl);
    await replaceDirectory(server.documentDirectory, getFileBackupDirectory());
  }

  async function restoreServer() {
    server.killWorker();
    await cluster.restoreDatabase(server.databaseUrl);
    await replaceDirectory(getFileBackupDirectory(), server.documentDirectory);
    await server.startWorker();
  }

  beforeEach(async () => {
    ({ owner, member } = await createGroup(["P", "Q"], server));
  });

  test("the later changes return from any phone that has them", async () => {
    await backUpServer();
    await owner.addItems("R");
    await owner.renameItem("P", "Renamed");
    await owner.deleteItem("Q");
    await syncInOrder(owner, member);
    await restoreServer();

    await member.sync();

    expect(await (await pullOnNewPhone(owner)).listTitles()).toEqual(["Renamed", "R"]);
  });

  test("phones converge when one that is older than the dump writes first", async () => {
    await backUpServer();
    await owner.renameItem("P", "Renamed");
    await owner.sync();
    await restoreServer();

    await member.addItems("R", "S");
    await syncInOrder(member, owner, member);

    for (const device of [owner, member])
      expect(await device.listTitles()).toEqual(["Renamed", "Q", "R", "S"]);
  });

  test("a later trip returns from its owner", async () => {
    await backUpServer();
    await owner.shareTrip((await loadSampleTrip(owner.services)).id);
    await owner.addItems("R");
    await owner.sync();
    await restoreServer();

    await owner.sync();

    expect(await (await pullOnNewPhone(owner)).listTitles()).toEqual(["R"]);
  });

  test("a later member's changes return when they join again", async () => {
    const newcomer = await createSignedInDevice(server);
    await backUpServer();
    await newcomer.joinTrip(owner);
    await newcomer.addItems("R");
    await newcomer.sync();
    await restoreServer();
    await newcomer.sync();

    await newcomer.joinTrip(owner);
    await owner.sync();

    expect(await owner.listTitles()).toEqual(["P", "Q", "R"]);
  });

  test("a later upload is repeated even if its record is in the dump", async () => {
    await owner.addDocument();
    await owner.sync();
    await backUpServer();
    await owner.syncWithFiles();
    // The upload's event starts this sync.
    await owner.sync();
    await restoreServer();

    await owner.syncWithFiles();
    await member.syncWithFiles();

    expect(await member.readFiles()).toEqual([createFileBytes("pdf")]);
  });

  test("a later personal expense returns to its creator only", async () => {
    await backUpServer();
    const trip = await member.getTrip();
    await member.write((context) => createExpense(context, trip, buildExpense(trip, { scope: "personal" })));
    await member.sync();
    await restoreServer();

    await syncInOrder(member, owner);

    expect(await (await pullOnNewPhone(member)).listRows(expenses)).toHaveLength(1);
    expect(await owner.listRows(expenses)).toEqual([]);
  });

  test("a document that was unshared later is unshared again", async () => {
    const key = { tripId: owner.tripId, id: await owner.addDocument() };
    await owner.syncWithFiles();
    await backUpServer();
    await owner.write((context) => updateDocument(context, key, { isPrivate: true }));
    await owner.sync();
    await restoreServer();

    await owner.syncWithFiles();

    expect(await (await pullOnNewPhone(member)).listRows(documents)).toEqual([]);
  });

  test("discarding a rejected change does not hide the restore", async () => {
    await backUpServer();
    await owner.addItems("R", "x".repeat(201));
    await owner.sync();
    await restoreServer();
    const [change] = await owner.read((db) => listRejectedChanges(db, owner.tripId));

    await owner.write((context) => discardRejectedChange(context, change));
    await syncInOrder(owner, member);

    expect(await member.listTitles()).toEqual(["P", "Q", "R"]);
  });
});
