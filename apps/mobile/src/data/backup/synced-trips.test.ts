import { createFileBytes, createSourceFile } from "@dev/testing/documents/files";
import { unzipSync } from "fflate";

import { documents, expenses } from "../database";
import { deleteDocument } from "../repositories/documents";
import { createExpense, updateExpense } from "../repositories/expenses";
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
