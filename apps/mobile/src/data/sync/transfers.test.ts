import { CanceledError } from "axios";

import { loadSampleTrip } from "@dev/samples";
import { createFileBytes, createSourceFile } from "@dev/testing/documents/files";

import { documents } from "../database";
import { importFile, prepareFile } from "../documents/import-file";
import { deleteUnreferencedFiles } from "../documents/stored-files";
import { deleteDocument, updateDocument } from "../repositories/documents";
import { attachVaultItem, insertVaultItem, listVaultItems } from "../repositories/vault";
import { buildResponse, createGroup, createNetworkError, syncInOrder } from "./testing/device";
import { retryTransfer, transferFiles } from "./transfers";

let owner;
let member;

const isFileRequest = ({ url }) => url.startsWith("/documents");
const countFileRequests = (device) => device.requests.filter(isFileRequest).length;
const getDocument = async (device) => (await device.listRows(documents))[0];

function interceptFileRequests(device, interceptor) {
  device.intercept = async (config, send) => (isFileRequest(config) ? interceptor(config, send) : send());
}

async function runTransfers(device) {
  await Promise.all([transferFiles(device.services), jest.advanceTimersByTimeAsync(300_000)]);
}

async function syncWithFiles(...devices) {
  for (const device of devices) {
    await device.sync();
    await runTransfers(device);
  }
}

beforeEach(async () => {
  ({ owner, member } = await createGroup());
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
});

afterEach(() => jest.useRealTimers());

describe("upload", () => {
  beforeEach(async () => {
    await owner.addDocument();
    await owner.sync();
  });

  test("a trip is pending until its file is uploaded", async () => {
    expect(await owner.getStatus()).toEqual({ state: "pending", pendingCount: 1 });

    await runTransfers(owner);

    expect(await owner.getStatus()).toEqual({ state: "synced", pendingCount: 0 });
  });

  test.each([
    ["a server error", (config) => buildResponse(config, 503, "")],
    ["a dropped connection", () => Promise.reject(createNetworkError())],
    [
      "15 s without progress",
      ({ signal }) =>
        new Promise((_resolve, reject) =>
          signal.addEventListener("abort", () => reject(new CanceledError())),
        ),
    ],
  ])("%s is retried 3 times and then fails", async (_name, interceptor) => {
    interceptFileRequests(owner, interceptor);

    await runTransfers(owner);
    await runTransfers(owner);

    expect([countFileRequests(owner), (await getDocument(owner)).uploadState]).toEqual([4, "failed"]);
  });

  test("a slow upload that makes progress does not time out", async () => {
    interceptFileRequests(owner, async (config, send) => {
      for (let loaded = 1; loaded <= 6; loaded++) {
        await new Promise((resolve) => setTimeout(resolve, 14_000));
        config.onUploadProgress({ loaded });
      }
      return send();
    });

    await runTransfers(owner);

    expect([countFileRequests(owner), (await getDocument(owner)).uploadState]).toEqual([1, "uploaded"]);
  });

  test("a refusal is not retried", async () => {
    interceptFileRequests(owner, (config) => buildResponse(config, 413, { code: "quotaExceeded" }));

    await runTransfers(owner);

    expect([countFileRequests(owner), (await getDocument(owner)).uploadState]).toEqual([1, "failed"]);
  });

  test("time offline consumes no retry", async () => {
    owner.intercept = () => Promise.reject(createNetworkError());

    for (let count = 0; count < 5; count++) await runTransfers(owner);

    expect((await getDocument(owner)).uploadState).toBe("local");
  });

  test("Retry uploads a failed document", async () => {
    owner.interceptOnce(async (config) => buildResponse(config, 413, { code: "quotaExceeded" }));
    await runTransfers(owner);

    await retryTransfer(owner.services, await getDocument(owner));

    expect((await getDocument(owner)).uploadState).toBe("uploaded");
  });

  test("an upload that the app's exit interrupted is repeated", async () => {
    await owner.write(({ db }) => db.update(documents).set({ uploadState: "uploading" }));

    await runTransfers(owner);

    expect((await getDocument(owner)).uploadState).toBe("uploaded");
  });
});

describe("download", () => {
  test("a file that is not uploaded yet downloads once it is", async () => {
    await owner.addDocument();
    await owner.sync();
    await syncWithFiles(member);

    await syncWithFiles(owner, member);

    expect((await getDocument(member)).localPath).toMatch(/\.pdf$/);
  });

  test("a captive portal's page is not stored as the document", async () => {
    await owner.addDocument();
    await syncWithFiles(owner);
    await member.sync();
    member.intercept = async (config) =>
      buildResponse(config, 200, isFileRequest(config) ? new ArrayBuffer(500) : "<html>");

    await runTransfers(member);

    expect((await getDocument(member)).localPath).toBeNull();
  });

  test("a failing download pauses instead of repeating after every sync", async () => {
    await owner.addDocument();
    interceptFileRequests(member, (config) => buildResponse(config, 503, ""));

    await syncWithFiles(owner, member, member);

    expect(countFileRequests(member)).toBe(4);
  });

  test("an iPhone's HEIC photo arrives as a JPEG", async () => {
    const jpegBytes = createFileBytes("jpeg", "converted");
    owner.services.convertToJpeg = async () => createSourceFile("IMG_1.jpg", jpegBytes);
    await owner.addDocument(createSourceFile("IMG_1.HEIC", createFileBytes("heic")));

    await syncWithFiles(owner, member);

    const { mimeType, localPath } = await getDocument(member);
    expect([mimeType, await member.services.fileStore.readBytes(localPath)]).toEqual([
      "image/jpeg",
      jpegBytes,
    ]);
  });

  test("another member's rename transfers no file again", async () => {
    await owner.addDocument();
    await syncWithFiles(owner, member);
    const document = await getDocument(member);

    await member.write((context) => updateDocument(context, document, { title: "Night train" }));
    await syncWithFiles(member, owner);

    expect((await getDocument(owner)).title).toBe("Night train");
    expect([owner, member].map(countFileRequests)).toEqual([1, 1]);
  });
});

describe("privacy", () => {
  test("nothing of an Only me document leaves the phone, not even its tombstone", async () => {
    const id = await owner.addDocument(undefined, { isPrivate: true });
    await syncWithFiles(owner);
    await owner.write((context) => deleteDocument(context, { tripId: owner.tripId, id }));
    await syncWithFiles(owner);

    expect(JSON.stringify(owner.requests)).not.toContain(id);
  });

  test("sharing a trip sends nothing of the Only me document that it already has", async () => {
    owner.tripId = (await loadSampleTrip(owner.services)).id;
    const id = await owner.addDocument(undefined, { isPrivate: true });

    await owner.shareTrip(owner.tripId);
    await runTransfers(owner);

    expect(JSON.stringify(owner.requests)).not.toContain(id);
  });

  test("a member's delete leaves the owner's vault item and its file", async () => {
    const file = await prepareFile(owner.services, createSourceFile("passport.pdf"));
    await importFile(owner.services, file, async (context, storedFile) => {
      const fields = { title: "Passport", type: "passport", expiryDate: null, ...storedFile };
      const id = await attachVaultItem(context, await insertVaultItem(context, fields), owner.tripId);
      await updateDocument(context, { tripId: owner.tripId, id }, { isPrivate: false });
    });
    await syncWithFiles(owner, member);
    const document = await getDocument(member);

    await member.write((context) => deleteDocument(context, document));
    await syncInOrder(member, owner);
    await deleteUnreferencedFiles(owner.services);

    const [{ localPath }] = await owner.read(listVaultItems);
    expect(await owner.listRows(documents)).toEqual([]);
    expect(await owner.services.fileStore.readBytes(localPath)).toEqual(createFileBytes("pdf"));
  });
});
