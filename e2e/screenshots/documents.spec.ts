import { joinTrip, shareTrip } from "../support/accounts";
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

test("documents", async ({ device }) => {
  await device.openSampleTrip("documents", { kind: "showcase" });
  await expect(device.getByTestId("document-card")).toBeVisible();
  await device.saveScreenshot("documents-list");

  await device.pressTestId("document-card");
  await expect(device.getByTestId("pdf-page").first()).toHaveAccessibleName(/Sa Pa/);
  await device.saveScreenshot("documents-pdf");
  await device.pressTestId("document-menu");
  await device.saveScreenshot("documents-menu");
  await device.pressTestId("menu-link");
  await device.saveScreenshot("documents-link");
  await device.pressTestId("sheet-close");
  await device.pressTestId("document-menu");
  await device.pressTestId("menu-delete");
  await device.saveScreenshot("documents-delete");
  await device.pressTestId("confirm");

  await device.pressTestId("document-filter-other");
  await device.saveScreenshot("documents-no-matches");
});

test("adding documents", async ({ device }) => {
  await device.openSampleTrip("documents");
  await expect(device.getByText("No documents yet")).toBeVisible();
  await device.saveScreenshot("documents-empty");
  await device.pressTestId("add-document");
  await device.saveScreenshot("documents-add");
  await chooseFile(device, "option-file", createOversizePdf());
  await expect(device.getByTestId("confirm")).toBeVisible();
  await device.saveScreenshot("documents-too-large");
  await chooseFile(device, "confirm", {
    ...DAMAGED_PDF,
    name: "Booking confirmation for the riverside homestay in Ta Van.pdf",
  });
  await expect(device.getByTestId("document-save")).toBeVisible();
  await device.saveScreenshot("documents-form");
  await device.pressTestId("document-save");
  await device.pressTestId("document-row");
  await expect(device.getByTestId("file-problem")).toBeVisible();
  await device.saveScreenshot("documents-damaged");
  await device.pressTestId("back");

  await addFile(device, await readFixture("protected.pdf"));
  await device.getByText("Protected").click();
  await expect(device.getByTestId("file-problem")).toBeVisible();
  await device.saveScreenshot("documents-password");
  await device.pressTestId("back");

  await device.pressTestId("add-document");
  await device.pressTestId("option-camera");
  await device.pressTestId("camera-shutter");
  await device.pressTestId("camera-retake");
  await device.saveScreenshot("documents-camera");
  await device.pressTestId("camera-shutter");
  await expect(device.getByTestId("camera-use")).toBeVisible();
  await device.saveScreenshot("documents-camera-review");
  await device.pressTestId("camera-use");
  await device.pressTestId("document-save");
  await device.saveScreenshot("documents-form-error");
  await device.pressTestId("sheet-close");

  await device.page.context().grantPermissions([]);
  await device.pressTestId("add-document");
  await device.pressTestId("option-camera");
  await expect(device.getByText("Camera access is off")).toBeVisible();
  await device.saveScreenshot("documents-camera-denied");
});

test("vault and backup", async ({ device }) => {
  await device.openPath("/vault");
  await expect(device.getByText("Your vault is empty")).toBeVisible();
  await device.saveScreenshot("vault-empty");
  await device.pressTestId("add-vault-item");
  await chooseFile(device, "option-photo", await readFixture("passport.png"));
  await device.getByTestId("document-title").fill("Passport");
  await device.pickDateTime("document-expiry", "2027-08-12");
  await device.saveScreenshot("vault-form");
  await device.pressTestId("document-save");
  await expect(device.getByTestId("vault-item")).toBeVisible();
  await device.loadSampleTrip({ kind: "showcase" });
  await device.saveScreenshot("vault-list");
  await device.getByText("Passport").click();
  await device.saveScreenshot("vault-item");

  await device.openPath("/backup");
  const backup = await receiveSharedFile(device, "create-backup");
  await device.saveScreenshot("backup");
  await chooseFile(device, "restore-backup", TICKET_PDF);
  await expect(device.getByTestId("backup-error")).toBeVisible();
  await device.saveScreenshot("backup-error");
  await chooseFile(device, "restore-backup", backup);
  await expect(device.getByTestId("sheet")).toBeVisible();
  await device.saveScreenshot("backup-restored");
});

test("document transfers", async ({ device, createDevice }) => {
  // The first upload succeeds, the second is refused, and the third never gets an answer.
  let uploadCount = 0;
  await device.page.context().route(`${process.env.API_URL}/documents*`, (route) => {
    uploadCount++;
    if (uploadCount === 1) return route.continue();
    if (uploadCount === 2)
      return route.fulfill({ status: 413, json: { code: "quotaExceeded", message: "" } });
  });
  await device.openSampleTrip("itinerary", { kind: "showcase" });
  const code = await shareTrip(device);
  await device.pressTestId("section-documents");
  await expect(device.getByTestId("document-retry")).toBeVisible();
  await device.saveScreenshot("documents-uploads");

  const member = await createDevice();
  await joinTrip(member, code);
  await member.pressTestId("section-documents");
  await expect(member.getByText("Not on this phone yet")).toHaveCount(3);
  await member.saveScreenshot("documents-downloads");
  await member.getByText("Not on this phone yet").first().click();
  await member.saveScreenshot("documents-not-downloaded");
});
