import { createFileBytes, createSourceFile } from "@dev/testing/documents/files";

import { restoreBackup, shareBackup } from "../backup";
import { checklistItems, days, documents, expenses, items, notes, settlements } from "../database";
import { createChecklist } from "../repositories/checklists";
import { createExpense, updateExpense } from "../repositories/expenses";
import { insertMember, listMembers } from "../repositories/members";
import { updateTrip } from "../repositories/trips";
import { discardRejectedChange, listRejectedChanges, retryRejectedChange } from "./rejections";
import {
  buildExpense,
  createFakeServer,
  createGroup,
  createNetworkError,
  createOwner,
  createSecondPhone,
  createSignedInDevice,
  createTitles,
  runDuringNextRequest,
  syncInOrder,
} from "./testing/device";
import { SERVER_STARTUP_TIMEOUT_MS, startRealServer } from "./testing/real-server";

const RECORDS_PER_PAGE = 1_000;
const OVERLONG_TITLE = "x".repeat(201);

let server;

beforeAll(async () => {
  server = await startRealServer();
}, SERVER_STARTUP_TIMEOUT_MS);

afterAll(() => server?.stop());

async function readTripContent(device) {
  const tables = [days, items, expenses, settlements, checklistItems, notes];
  return { trips: await device.listTrips(), rows: await Promise.all(tables.map(device.listRows)) };
}

async function recordResponses(device, task) {
  let text = "";
  device.intercept = async (_config, send) => {
    const response = await send();
    text += response.data;
    return response;
  };
  await task();
  return text;
}

async function createRejection() {
  const { owner, member } = await createGroup(["P"], server);
  await owner.renameItem("P", OVERLONG_TITLE);
  await owner.addItems("Q");
  await owner.sync();
  const [change] = await owner.read((db) => listRejectedChanges(db, owner.tripId));
  return { owner, member, change };
}

test("a new phone restores exactly a trip that spans several pages", async () => {
  const owner = await createOwner(server, { kind: "showcase" });
  await owner.addItems(...createTitles("Item", RECORDS_PER_PAGE));
  await owner.sync();
  // Moves the trip's own record to the last page.
  await owner.write((context) => updateTrip(context, owner.tripId, { name: "Renamed" }));
  const newPhone = await createSecondPhone(owner);

  await syncInOrder(owner, newPhone);

  expect(await readTripContent(newPhone)).toEqual(await readTripContent(owner));
});

test("sharing keeps the members in joining order", async () => {
  const owner = await createOwner(server);
  const names = ["Mia", "Tom", "Linh"];
  for (const [index, displayName] of names.entries()) {
    const member = { tripId: owner.tripId, id: `member-${9 - index}`, displayName, role: "member" };
    await owner.write((context) => insertMember({ ...context, now: context.now + index }, member));
  }

  await owner.sync();

  const members = await owner.read((db) => listMembers(db, owner.tripId));
  expect(members.map(({ displayName }) => displayName)).toEqual(["Alex", "Mia", "Tom", "Linh"]);
});

test("a rejected change does not block the others", async () => {
  const { member } = await createRejection();

  await member.sync();

  expect(await member.listTitles()).toEqual(["P", "Q"]);
});

test("a rejected change is listed with its label and cause", async () => {
  const { change } = await createRejection();

  expect(change).toMatchObject({ type: "item", label: OVERLONG_TITLE, code: "invalid" });
});

test("a trip with a rejected change shows a conflict", async () => {
  const { owner } = await createRejection();

  expect(await owner.getStatus()).toEqual({ state: "conflict", pendingCount: 0 });
});

test("editing a rejected row ends the conflict", async () => {
  const { owner } = await createRejection();

  await owner.renameItem(OVERLONG_TITLE, "Short");
  await owner.sync();

  expect(await owner.getStatus()).toEqual({ state: "synced", pendingCount: 0 });
});

test("retrying a rejected change queues it again", async () => {
  const { owner, change } = await createRejection();

  await owner.write((context) => retryRejectedChange(context, change));

  expect(await owner.getStatus()).toEqual({ state: "pending", pendingCount: 1 });
});

test("discarding a rejected change restores the group's version", async () => {
  const { owner, change } = await createRejection();

  await owner.write((context) => discardRejectedChange(context, change));
  await owner.sync();

  expect(await owner.listTitles()).toEqual(["P", "Q"]);
});

test("discarding one rejected change keeps another", async () => {
  const { owner } = await createRejection();
  await owner.write((context) => updateTrip(context, owner.tripId, { baseCurrency: "EUR" }));
  await owner.sync();
  const [currencyChange] = await owner.read((db) => listRejectedChanges(db, owner.tripId));

  await owner.write((context) => discardRejectedChange(context, currencyChange));
  await owner.sync();

  expect((await owner.getTrip()).baseCurrency).toBe("USD");
  expect(await owner.listTitles()).toEqual([OVERLONG_TITLE, "Q"]);
});

describe.each(["real", "fake"])("note conflicts on the %s server", (serverKind) => {
  let owner;
  let member;

  async function editNote(device, text) {
    await device.saveNote(text, (await device.listRows(notes))[0]);
  }

  async function readCopyFlagsByText(device) {
    return Object.fromEntries((await device.listRows(notes)).map((note) => [note.text, note.isConflictCopy]));
  }

  async function restoreOnSecondPhone() {
    await shareBackup(owner.services, () => {});
    const secondPhone = await createSecondPhone(owner);
    const archive = createSourceFile("backup.zip", owner.services.sharedFiles[0].bytes);
    await restoreBackup(secondPhone.services, archive, () => {});
    return secondPhone;
  }

  async function syncWithLostResponse(device) {
    runDuringNextRequest(device, () => Promise.reject(createNetworkError()));
    await expect(device.sync()).rejects.toMatchObject({ kind: "offline" });
  }

  beforeEach(async () => {
    ({ owner, member } = await createGroup([], serverKind === "real" ? server : createFakeServer()));
    await owner.saveNote("Meet", null);
    await syncInOrder(owner, member);
  });

  test.each([
    ["another member's phone", () => member],
    ["the same member's second phone", () => createSecondPhone(owner)],
    ["a phone that restored the first one's backup", restoreOnSecondPhone],
  ])("a concurrent edit on %s keeps both texts", async (_description, getOtherPhone) => {
    const otherPhone = await getOtherPhone();
    await otherPhone.sync();

    await editNote(owner, "Meet at 8");
    await editNote(otherPhone, "Meet at 9");
    await syncInOrder(owner, otherPhone, owner);

    expect(await readCopyFlagsByText(owner)).toEqual({ "Meet at 8": false, "Meet at 9": true });
  });

  test("an edit after a lost response makes no copy", async () => {
    await editNote(owner, "Meet at 8");
    await syncWithLostResponse(owner);

    await editNote(owner, "Meet at 9");
    await owner.sync();

    expect(await readCopyFlagsByText(owner)).toEqual({ "Meet at 9": false });
  });

  test("a retry after another member's later edit makes no copy", async () => {
    await editNote(owner, "Meet at 8");
    await syncWithLostResponse(owner);
    await member.sync();

    await editNote(member, "Meet at 9");
    await syncInOrder(member, owner);

    expect(await readCopyFlagsByText(owner)).toEqual({ "Meet at 9": false });
  });

  test("a backup's unsent edit makes no copy once its own phone has replaced it", async () => {
    await editNote(owner, "Meet at 8");
    const secondPhone = await restoreOnSecondPhone();

    await editNote(owner, "Meet at 9");
    await syncInOrder(owner, secondPhone);

    expect(await readCopyFlagsByText(secondPhone)).toEqual({ "Meet at 9": false });
  });
});

test("another member receives nothing of a personal expense or an Only me list", async () => {
  const { owner, member } = await createGroup([], server);
  const trip = await owner.getTrip();
  const fields = buildExpense(trip, { scope: "personal", title: "Secret gift" });
  const list = { tripId: trip.id, kind: "packing", title: "Secret list", isPrivate: true };

  const receivedText = await recordResponses(member, async () => {
    await owner.addItems("Public");
    await owner.write((context) => createExpense(context, trip, fields));
    await owner.write((context) =>
      createChecklist(context, { ...list, items: [{ text: "Secret item", isDone: false }] }),
    );
    await syncInOrder(owner, member);
    const [expense] = await owner.listRows(expenses);
    await owner.write((context) => updateExpense(context, expense, { ...fields, title: "Secret ring" }));
    await syncInOrder(owner, member);
  });

  expect(receivedText).toContain("Public");
  expect(receivedText).not.toMatch(/Secret|personal/);
});

test("a file keeps its bytes and its Vietnamese name through upload and download", async () => {
  const { owner, member } = await createGroup([], server);
  const bytes = createFileBytes("pdf", "\x00\xff\r\n--");
  await owner.addDocument(createSourceFile("Vé tàu Huế.pdf", bytes));

  await owner.syncWithFiles();
  await member.syncWithFiles();

  const [document] = await member.listRows(documents);
  expect(document.fileName).toBe("Vé tàu Huế.pdf");
  expect(await member.services.fileStore.readBytes(document.localPath)).toEqual(bytes);
});

test("each account that restores another account's backup can share its copy", async () => {
  const owner = await createOwner(server);
  await shareBackup(owner.services, () => {});
  const archive = createSourceFile("backup.zip", owner.services.sharedFiles[0].bytes);

  for (const device of [await createSignedInDevice(server), await createSignedInDevice(server)]) {
    await restoreBackup(device.services, archive, () => {});
    await device.shareTrip((await device.listTrips())[0].trip.id);

    expect(await device.getStatus()).toEqual({ state: "synced", pendingCount: 0 });
  }
});
