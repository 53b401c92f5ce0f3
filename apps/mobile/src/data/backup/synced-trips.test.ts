import { createFileBytes, createSourceFile } from "@dev/testing/documents/files";
import { unzipSync } from "fflate";

import { documents, expenses, notes } from "../database";
import { deleteDocument } from "../repositories/documents";
import { createExpense, deleteExpense, updateExpense } from "../repositories/expenses";
import { updateTrip } from "../repositories/trips";
import { buildExpense, createGroup, createSecondPhone, syncInOrder } from "../sync/testing/device";
import { restoreBackup, shareBackup } from ".";

let owner;
let member;

async function createArchive({ services }) {
  await shareBackup(services, () => {});
  return services.sharedFiles.at(-1).bytes;
}

async function readArchiveText(device) {
  return Buffer.concat(Object.values(unzipSync(await createArchive(device)))).toString();
}

function restoreArchive({ services }, archive) {
  return restoreBackup(services, createSourceFile("backup.zip", archive), () => {});
}

beforeEach(async () => {
  ({ owner, member } = await createGroup());
});

describe("an Only me document of a trip that sync has already brought", () => {
  let archive;
  let documentKey;
  let newPhone;

  beforeEach(async () => {
    documentKey = { tripId: owner.tripId, id: await owner.addDocument(undefined, { isPrivate: true }) };
    archive = await createArchive(owner);
    newPhone = await createSecondPhone(owner);
    await newPhone.sync();
  });

  test("is restored with its file", async () => {
    await restoreArchive(newPhone, archive);

    expect(await newPhone.readFiles()).toEqual([createFileBytes("pdf")]);
  });

  test("is counted in the result", async () => {
    expect(await restoreArchive(newPhone, archive)).toMatchObject({ privateDocumentCount: 1 });
  });

  test("stays private after the restore", async () => {
    await restoreArchive(newPhone, archive);
    await newPhone.syncWithFiles();

    expect(JSON.stringify(newPhone.requests)).not.toContain(documentKey.id);
  });

  test("is not restored on a phone that has deleted it", async () => {
    await owner.write((context) => deleteDocument(context, documentKey));

    await restoreArchive(owner, archive);

    expect(await owner.listRows(documents)).toEqual([]);
  });

  test("is not restored into another member's copy", async () => {
    await restoreArchive(member, archive);

    expect(await member.listRows(documents)).toEqual([]);
  });
});

describe("unsent changes to a trip that sync has already brought", () => {
  async function addExpense(title) {
    const trip = await owner.getTrip();
    return owner.write((context) => createExpense(context, trip, buildExpense(trip, { title })));
  }

  function renameExpense(device, expense, title) {
    return device.write((context) => updateExpense(context, expense, { ...expense, title }));
  }

  /** Restores `archive` on another phone of the owner, and syncs the result to the member. */
  async function restoreAndSync(archive) {
    const newPhone = await createSecondPhone(owner);
    await newPhone.sync();
    await restoreArchive(newPhone, archive);
    await newPhone.syncWithFiles();
    await member.syncWithFiles();
    return newPhone;
  }

  test("a new expense reaches the group", async () => {
    await addExpense("Night bus");

    await restoreAndSync(await createArchive(owner));

    expect(await member.listRows(expenses)).toMatchObject([{ title: "Night bus" }]);
  });

  test("an edit reaches the group", async () => {
    await owner.write((context) => updateTrip(context, owner.tripId, { name: "Renamed offline" }));

    await restoreAndSync(await createArchive(owner));

    expect(await member.getTrip()).toMatchObject({ name: "Renamed offline" });
  });

  test("a delete reaches the group", async () => {
    const expense = await addExpense("Night bus");
    await syncInOrder(owner, member);
    await owner.write((context) => deleteExpense(context, expense));

    await restoreAndSync(await createArchive(owner));

    expect(await member.listRows(expenses)).toEqual([]);
  });

  test.each([false, true])("a file reaches the group when isRecordSynced=%s", async (isRecordSynced) => {
    await owner.addDocument();
    if (isRecordSynced) await owner.sync();

    await restoreAndSync(await createArchive(owner));

    expect(await member.readFiles()).toEqual([createFileBytes("pdf")]);
  });

  test("a later edit is kept", async () => {
    const expense = await addExpense("Night bus");
    const archive = await createArchive(owner);
    await renameExpense(owner, expense, "Night train");
    await owner.sync();

    const newPhone = await restoreAndSync(archive);

    expect(await newPhone.listRows(expenses)).toMatchObject([{ title: "Night train" }]);
  });

  test("a record that was deleted later stays deleted", async () => {
    const expense = await addExpense("Night bus");
    const archive = await createArchive(owner);
    await owner.write((context) => deleteExpense(context, expense));
    await owner.sync();

    const newPhone = await restoreAndSync(archive);

    expect(await newPhone.listRows(expenses)).toEqual([]);
  });

  test("a second restore changes nothing", async () => {
    await addExpense("Night bus");
    const archive = await createArchive(owner);
    const newPhone = await restoreAndSync(archive);

    expect(await restoreArchive(newPhone, archive)).toMatchObject({ unsentChangeCount: 0 });
  });
});

describe("an unsent note edit", () => {
  let archive;
  let newPhone;

  async function editNote(device, text) {
    await device.saveNote(text, (await device.listRows(notes))[0]);
  }

  async function listConflictTexts(device) {
    return (await device.listRows(notes)).filter((note) => note.isConflictCopy).map((note) => note.text);
  }

  beforeEach(async () => {
    await owner.saveNote("Door code", null);
    newPhone = await createSecondPhone(owner);
    await syncInOrder(owner, member, newPhone);
    await editNote(owner, "Door code 4821");
    archive = await createArchive(owner);
  });

  test("reaches the group as a conflict copy if the phone has a later version", async () => {
    await editNote(member, "Wi-Fi password");
    await syncInOrder(member, newPhone);

    await restoreArchive(newPhone, archive);
    await syncInOrder(newPhone, member);

    expect(await listConflictTexts(member)).toEqual(["Door code 4821"]);
  });

  test("becomes a conflict copy if the phone has an unsent version", async () => {
    await editNote(newPhone, "Wi-Fi password");

    await restoreArchive(newPhone, archive);

    expect(await listConflictTexts(newPhone)).toEqual(["Door code 4821"]);
  });

  test("is not copied if the phone's version contains its text", async () => {
    await editNote(newPhone, "Door code 4821, second floor");

    await restoreArchive(newPhone, archive);

    expect(await listConflictTexts(newPhone)).toEqual([]);
  });

  test("is not copied if its installation made the later version", async () => {
    await editNote(owner, "Door code 9000");

    await restoreArchive(owner, archive);

    expect(await listConflictTexts(owner)).toEqual([]);
  });

  test("is not copied again after its copy is edited", async () => {
    await editNote(newPhone, "Wi-Fi password");
    await restoreArchive(newPhone, archive);
    const copy = (await newPhone.listRows(notes)).find((note) => note.isConflictCopy);
    await newPhone.saveNote("Gate code", copy);

    expect(await restoreArchive(newPhone, archive)).toMatchObject({ unsentChangeCount: 0 });
  });
});

test("a shared file that the backup lacks is downloaded after the restore", async () => {
  await owner.addDocument();
  await owner.syncWithFiles();
  await owner.services.fileStore.deleteFile((await owner.listRows(documents))[0].localPath);
  const newPhone = await createSecondPhone(owner);

  await restoreArchive(newPhone, await createArchive(owner));
  await newPhone.syncWithFiles();

  expect(await newPhone.readFiles()).toEqual([createFileBytes("pdf")]);
});

test.each(["personal", "trip"])(
  "another member's backup has nothing of a personal expense that was created with scope %s",
  async (scope) => {
    const trip = await owner.getTrip();
    const fields = buildExpense(trip, { scope, title: "Secret gift", amountMinor: 987_654 });
    await owner.write((context) => createExpense(context, trip, fields));
    await syncInOrder(owner, member);
    const [expense] = await owner.listRows(expenses);

    await owner.write((context) => updateExpense(context, expense, { ...fields, scope: "personal" }));
    await syncInOrder(owner, member);

    expect(await readArchiveText(member)).not.toMatch(/Secret|987654/);
  },
);
