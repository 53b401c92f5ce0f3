import { once } from "node:events";
import { createServer } from "node:http";

import { createFileBytes, createSourceFile } from "@dev/testing/documents/files";

import { restoreBackup, shareBackup } from "../backup";
import { documents } from "../database";
import { deleteUnreferencedFiles } from "../documents/stored-files";
import { addPassport, readVaultItems } from "../documents/testing/records";
import { checkEveryAppExit } from "./testing/app-exit";
import { createGroup, createTitles, Device, syncInOrder } from "./testing/device";
import { sendAxiosRequest } from "./testing/http";
import { SERVER_STARTUP_TIMEOUT_MS, startRealServer } from "./testing/real-server";
import { runUntilSynced } from "./testing/recovery";
import { transferFiles } from "./transfers";

const TICKET_BYTES = createFileBytes("pdf", "Night train");

let server;
let owner;
let member;

const addTicket = (device) => device.addDocument(createSourceFile("ticket.pdf", TICKET_BYTES));

beforeAll(async () => {
  server = await startRealServer();
}, SERVER_STARTUP_TIMEOUT_MS);

afterAll(() => server?.stop());

beforeEach(async () => {
  ({ owner, member } = await createGroup([], server));
});

describe.each(["receiving", "processing", "answering"])("a server killed while %s", (stage) => {
  /** Resolves once the server runs again. */
  function killDuringNextRequest(device, url) {
    return new Promise((resolve) => {
      device.intercept = (config, send) => {
        if (config.url !== url) return send();
        device.intercept = (_config, sendLater) => sendLater();
        return server.killDuringRequest(config, stage).finally(() => resolve(server.startWorker()));
      };
    });
  }

  test("a push loses and repeats no record", async () => {
    const titles = createTitles("Item", 100);
    await owner.addItems(...titles);
    const restarted = killDuringNextRequest(owner, "/trips/sync");

    await runUntilSynced([owner], () => restarted);
    await member.sync();

    expect(await member.listTitles()).toEqual(titles);
  });

  test("an upload gets the whole file after the next sync", async () => {
    await addTicket(owner);
    await Promise.all([killDuringNextRequest(owner, "/documents"), owner.syncWithFiles()]);

    await runUntilSynced([owner]);
    await member.syncWithFiles();

    expect(await member.readFiles()).toEqual([TICKET_BYTES]);
  });
});

describe.each([
  ["a captive portal's page", 200, "<html>Log in to Hostel Wi-Fi</html>"],
  ["a captive portal's JSON", 200, '{"login":true}'],
  ["a proxy's 502", 502, "<html>Bad Gateway</html>"],
])("%s", (_name, status, body) => {
  /** Routes the requests of `device` to a server that gives this answer, until `task` has finished. */
  async function runBehindGateway(device, task) {
    const gateway = createServer((request, response) =>
      request.resume().on("end", () => response.writeHead(status).end(body)),
    );
    await once(gateway.listen(0, "127.0.0.1"), "listening");
    const gatewayUrl = `http://127.0.0.1:${gateway.address().port}`;
    device.server = { httpAdapter: (config) => sendAxiosRequest(gatewayUrl, config) };
    try {
      await task();
    } finally {
      device.server = server;
      gateway.close();
    }
  }

  test("only delays a push", async () => {
    await owner.addItems("P");
    await runBehindGateway(owner, () => expect(owner.sync()).rejects.toThrow());

    await runUntilSynced([owner]);
    await member.sync();

    expect(await member.listTitles()).toEqual(["P"]);
  });

  test("only delays an upload", async () => {
    await addTicket(owner);
    await owner.sync();
    await runBehindGateway(owner, () => transferFiles(owner.services));

    await owner.syncWithFiles();
    await member.syncWithFiles();

    expect(await member.readFiles()).toEqual([TICKET_BYTES]);
  });

  test("only delays a download", async () => {
    await addTicket(owner);
    await owner.syncWithFiles();
    await member.sync();
    await runBehindGateway(member, () => transferFiles(member.services));

    await member.syncWithFiles();

    expect(await member.readFiles()).toEqual([TICKET_BYTES]);
  });
});

describe("closing the app at any step", () => {
  /** Includes the files that no record refers to, unless the cleanup at launch deletes them. */
  async function readStoredFiles({ services }) {
    await deleteUnreferencedFiles(services);
    return Promise.all((await services.fileStore.listPaths()).map(services.fileStore.readBytes));
  }

  async function expectOneTicketPerDocument(device) {
    const documentCount = (await device.listRows(documents)).length;
    expect(await readStoredFiles(device)).toEqual(Array(documentCount).fill(TICKET_BYTES));
  }

  test("of a write stores all of it or nothing", () =>
    checkEveryAppExit({
      prepareDevice: () => owner,
      task: (device) => device.addItems("P", "Q"),
      checkDevice: async (device) => expect((await device.listTitles()).join("")).toMatch(/^(PQ)*$/),
    }));

  test("of an import leaves no document without its whole file", () =>
    checkEveryAppExit({
      prepareDevice: () => owner,
      task: addTicket,
      checkDevice: expectOneTicketPerDocument,
    }));

  test("of a sync loses and repeats no record", async () => {
    let itemCount = 0;

    await checkEveryAppExit({
      async prepareDevice() {
        await owner.addItems("Pushed");
        await member.addItems("Pulled");
        await member.sync();
        itemCount += 2;
        return owner;
      },
      task: (device) => device.sync(),
      async checkDevice(device) {
        await syncInOrder(device, member);
        expect(await device.listItems()).toHaveLength(itemCount);
        expect(await member.listItems()).toHaveLength(itemCount);
      },
    });
  });

  test("of a download leaves the next sync to finish it", () =>
    checkEveryAppExit({
      async prepareDevice() {
        await addTicket(owner);
        await owner.syncWithFiles();
        await member.sync();
        return member;
      },
      task: (device) => transferFiles(device.services),
      async checkDevice(device) {
        await transferFiles(device.services);
        await expectOneTicketPerDocument(device);
      },
    }));

  describe("of a restore", () => {
    async function createNewPhone() {
      const device = Object.assign(await Device.create(server), { tripId: owner.tripId });
      // Applies the migrations, which are not steps of the restore.
      await device.listTrips();
      return device;
    }
    const restoreArchive = ({ services }) =>
      restoreBackup(services, createSourceFile("backup.zip", owner.services.sharedFiles[0].bytes), () => {});

    beforeEach(async () => {
      await addTicket(owner);
      await addPassport(owner.services);
      await shareBackup(owner.services, () => {});
    });

    test("adds all of the backup or nothing", () =>
      checkEveryAppExit({
        prepareDevice: createNewPhone,
        task: restoreArchive,
        async checkDevice(device) {
          expect([
            { tripCount: 0, vaultItemCount: 0, fileCount: 0 },
            { tripCount: 1, vaultItemCount: 1, fileCount: 2 },
          ]).toContainEqual({
            tripCount: (await device.listTrips()).length,
            vaultItemCount: (await readVaultItems(device.services)).length,
            fileCount: (await readStoredFiles(device)).length,
          });
        },
      }));

    test("leaves no partial file for the next restore", () =>
      checkEveryAppExit({
        prepareDevice: createNewPhone,
        task: restoreArchive,
        async checkDevice(device) {
          await restoreArchive(device);
          expect(await device.readFiles()).toEqual([TICKET_BYTES]);
        },
      }));
  });
});
