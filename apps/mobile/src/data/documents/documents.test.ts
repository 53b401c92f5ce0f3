import { loadSampleTrip } from "@dev/samples";
import { createFileBytes, createMemoryFileStore, createSourceFile } from "@dev/testing/documents/files";
import { createTestServices } from "@dev/testing/services";

import { documents, getDatabase } from "../database";
import { deleteDocument } from "../repositories/documents";
import { deleteLocalTrip } from "../repositories/trips";
import { deleteVaultItem } from "../repositories/vault";
import { prepareFile } from "./import-file";
import { deleteUnreferencedFiles, startFileCleanup, storeFiles } from "./stored-files";
import { addDocument, addPassport, readDocuments, simulateFullDisk } from "./testing/records";

const LIMIT_BYTES = 20_971_520;

async function createDevice(overrides = {}) {
  const services = await createTestServices(overrides);
  startFileCleanup(services);
  return { services, tripId: (await loadSampleTrip(services)).id };
}

function createSizedPdf(sizeBytes) {
  return { ...createSourceFile("scan.pdf"), sizeBytes };
}

async function countFilesAfterWrite(services, task) {
  await getDatabase(services).write(task);
  await new Promise((resolve) => setTimeout(resolve));
  return (await services.fileStore.listPaths()).length;
}

describe("import", () => {
  test.each([
    ["tooLarge", createSizedPdf(LIMIT_BYTES + 1)],
    ["empty", createSourceFile("ticket.pdf", new Uint8Array())],
    ["unsupportedType", createSourceFile("ticket.pdf", Buffer.from("<html>"))],
  ])("refuses and releases a file with code %s", async (code, source) => {
    await expect(prepareFile(await createTestServices(), source)).rejects.toMatchObject({ code });
    expect(source.release).toHaveBeenCalled();
  });

  test("does not read a file over the limit", async () => {
    const source = createSizedPdf(LIMIT_BYTES + 1);

    await expect(prepareFile(await createTestServices(), source)).rejects.toThrow();

    expect(source.readRange).not.toHaveBeenCalled();
  });

  test("accepts a file of exactly 20 MB", async () => {
    const file = await prepareFile(await createTestServices(), createSizedPdf(LIMIT_BYTES));

    expect(file.mimeType).toBe("application/pdf");
  });

  test("stores a PNG named .jpg as a PNG", async () => {
    const { services, tripId } = await createDevice();

    await addDocument(services, tripId, {
      source: createSourceFile("Vé tàu Huế.jpg", createFileBytes("png")),
    });

    expect(await readDocuments(services, tripId)).toMatchObject([
      { mimeType: "image/png", fileName: "Vé tàu Huế.png" },
    ]);
  });

  test("stores a HEIC photo as a JPEG", async () => {
    const { services, tripId } = await createDevice();

    await addDocument(services, tripId, { source: createSourceFile("IMG_1.HEIC", createFileBytes("heic")) });

    expect(await readDocuments(services, tripId)).toMatchObject([
      { mimeType: "image/jpeg", fileName: "IMG_1.jpg" },
    ]);
  });

  test("keeps a HEIC photo that the device cannot decode", async () => {
    const services = await createTestServices({ convertToJpeg: async () => null });

    const file = await prepareFile(services, createSourceFile("IMG_1.HEIC", createFileBytes("heic")));

    expect(file.mimeType).toBe("image/heic");
  });

  test("leaves no record and no file when the disk is full", async () => {
    const { services, tripId } = await createDevice();
    simulateFullDisk(services);

    await expect(addDocument(services, tripId)).rejects.toThrow("ENOSPC");

    expect(await readDocuments(services, tripId)).toEqual([]);
    expect(await services.fileStore.listPaths()).toEqual([]);
  });

  test("leaves no file when the record cannot be written", async () => {
    const { services } = await createDevice();

    await expect(addDocument(services, "deleted-trip")).rejects.toThrow("tripId=deleted-trip");

    expect(await services.fileStore.listPaths()).toEqual([]);
  });

  test("opens every file after the document directory changes prefix", async () => {
    const files = new Map();
    const { services, tripId } = await createDevice({
      fileStore: createMemoryFileStore("file:///old/", files),
    });
    await addDocument(services, tripId);
    await addPassport(services, [tripId]);

    const movedFiles = new Map([...files].map(([uri, bytes]) => [uri.replace("/old/", "/new/"), bytes]));
    const movedStore = createMemoryFileStore("file:///new/", movedFiles);

    const rows = await readDocuments(services, tripId);
    expect(await Promise.all(rows.map((row) => movedStore.readBytes(row.localPath)))).toEqual([
      createFileBytes("jpeg", "passport scan"),
      createFileBytes("pdf"),
    ]);
  });
});

describe("cleanup", () => {
  const REMOVALS = [
    ["a delete", deleteDocument],
    ["a received tombstone", ({ db }) => db.update(documents).set({ deleted: true, dirty: false })],
    ["a trip's cascade", (context, { tripId }) => deleteLocalTrip(context, tripId)],
  ];

  test.each(REMOVALS)("%s removes a trip document's file", async (_description, removeDocument) => {
    const { services, tripId } = await createDevice();
    const key = await addDocument(services, tripId);

    expect(await countFilesAfterWrite(services, (context) => removeDocument(context, key))).toBe(0);
  });

  test.each(REMOVALS)("%s keeps a vault item's file", async (_description, removeDocument) => {
    const { services, tripId } = await createDevice();
    await addPassport(services, [tripId]);
    const [link] = await readDocuments(services, tripId);

    expect(await countFilesAfterWrite(services, (context) => removeDocument(context, link))).toBe(1);
  });

  test("deleting an attached vault item removes its file", async () => {
    const { services, tripId } = await createDevice();
    const itemId = await addPassport(services, [tripId]);

    expect(await countFilesAfterWrite(services, (context) => deleteVaultItem(context, itemId))).toBe(0);
  });

  test("keeps a file whose record is not committed yet", async () => {
    const { services } = await createDevice();

    const paths = await storeFiles(services, async (reservePath) => {
      await services.fileStore.writeBytes(reservePath("image/png"), createFileBytes("png"));
      await deleteUnreferencedFiles(services);
      return services.fileStore.listPaths();
    });

    expect(paths).toHaveLength(1);
  });
});
