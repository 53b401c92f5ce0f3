import {
  addFile,
  chooseFile,
  createOversizePdf,
  DAMAGED_PDF,
  readFixture,
  receiveSharedFile,
  TICKET_PDF,
} from "../support/documents";
import { expect, test } from "../support/fixtures";

test(
  "a vault passport is listed under its trip until it is deleted from the vault",
  { tag: "@acceptance" },
  async ({ device }) => {
    const tripId = await device.loadSampleTrip();
    await device.openPath("/vault");
    await addFile(device, await readFixture("passport.png"), "add-vault-item");

    await device.pressTestId("vault-item-menu");
    await device.pressTestId("menu-attach");
    await expect(device.getByTestId("toast")).toContainText("Vietnam north to south");
    await device.openPath(`/trips/${tripId}/documents`);
    await expect(device.getByTestId("document-row")).toContainText(/passport.*Only me/i);

    await device.openPath("/vault");
    await device.pressTestId("vault-item-menu");
    await device.pressTestId("menu-delete");
    await device.pressTestId("confirm");
    await expect(device.getByText("Your vault is empty")).toBeVisible();
    await device.pressTestId("back");
    await expect(device.getByText("No documents yet")).toBeVisible();
  },
);

test("a 25 MB PDF shows a size error and creates no document", { tag: "@acceptance" }, async ({ device }) => {
  await device.openSampleTrip("documents");
  await device.pressTestId("add-document");

  await chooseFile(device, "option-file", createOversizePdf());

  await expect(device.getByText("This file is 25 MB. The limit is 20 MB.")).toBeVisible();
  await device.restartApp();
  await expect(device.getByText("No documents yet")).toBeVisible();
});

test("both pages of a PDF open offline after a restart", async ({ device }) => {
  await device.openSampleTrip("documents");
  await addFile(device, TICKET_PDF);
  await device.goOffline();
  await device.restartApp();

  await device.pressTestId("document-row");

  await expect(device.getByTestId("pdf-page").first()).toHaveAccessibleName(/Train SE19/);
  await expect(device.getByTestId("pdf-page").last()).toHaveAccessibleName(/Conditions/);
});

test("a damaged PDF shows an error state", async ({ device }) => {
  await device.openSampleTrip("documents");
  await addFile(device, DAMAGED_PDF);

  await device.pressTestId("document-row");

  await expect(device.getByText("This PDF can't be shown")).toBeVisible();
});

test("a damaged PDF is shared under its title", async ({ device }) => {
  await device.openSampleTrip("documents");
  await addFile(device, DAMAGED_PDF);
  await device.pressTestId("document-row");

  await device.pressTestId("document-menu");
  await device.pressTestId("menu-edit");
  await device.getByTestId("document-title").fill("Night train");
  await device.pressTestId("document-save");

  await expect(device.getByText("Night train")).toBeVisible();
  expect(await receiveSharedFile(device, "share-document")).toEqual({
    ...DAMAGED_PDF,
    name: "Night train.pdf",
  });
});

test("a protected PDF opens with its password", async ({ device }) => {
  await device.openSampleTrip("documents");
  await addFile(device, await readFixture("protected.pdf"));
  await device.pressTestId("document-row");

  await device.pressTestId("enter-password");
  await device.getByTestId("pdf-password").fill("slowboat");
  await device.pressTestId("pdf-password-submit");

  await expect(device.getByTestId("pdf-page")).toBeVisible();
});

test("a HEIC photo is displayed", async ({ device }) => {
  await device.openSampleTrip("documents");
  await addFile(device, await readFixture("photo.heic"));

  await device.pressTestId("document-row");

  await expect(device.getByTestId("document-screen").locator("img")).toHaveJSProperty("naturalWidth", 880);
});

test("a backup restores the trip and its file on a new phone", async ({ device, createDevice }) => {
  const tripId = await device.openSampleTrip("documents", { kind: "showcase" });
  await addFile(device, TICKET_PDF);
  await device.openPath("/backup");
  const backup = await receiveSharedFile(device, "create-backup");
  const newDevice = await createDevice();
  await newDevice.openPath("/backup");

  await chooseFile(newDevice, "restore-backup", backup);

  await expect(newDevice.getByText(/Added: 1 trip and 2 vault documents/)).toBeVisible();
  await newDevice.launchApp(`/trips/${tripId}/documents`);
  await newDevice.getByText("Vé tàu Huế").click();
  expect((await receiveSharedFile(newDevice, "share-document")).buffer).toEqual(TICKET_PDF.buffer);
});
