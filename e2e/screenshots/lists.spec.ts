import { expect, test } from "../support/fixtures";

test("checklists", async ({ device }) => {
  await device.openSampleTrip("checklists", { kind: "showcase" });
  await device.pressTestId("add-checklist-item");
  await device.getByTestId("checklist-item-input").fill("Sun hat");
  await device.saveScreenshot("checklists-adding");
  await device.pressTestId("checklist-item-submit");
  await device.pressTestId("checklist-item-submit");
  await device.page.getByLabel("Move Sun hat").click();
  await device.saveScreenshot("checklists-item-menu");
  await device.pressTestId("menu-delete");
  await device.saveScreenshot("checklists");

  await device.pressTestId("back");
  await device.openSampleTrip("checklists", { trip: { name: "Laos by slow boat", cover: "river-slowboat" } });
  await expect(device.getByText("No lists yet")).toBeVisible();
  await device.saveScreenshot("checklists-empty");
  await device.pressTestId("new-checklist");
  await device.pressTestId("source-essentials");
  await device.saveScreenshot("checklists-form");
});

test("notes", async ({ device }) => {
  await device.openSampleTrip("notes");
  await expect(device.getByText("No notes yet")).toBeVisible();
  await device.saveScreenshot("notes-empty");

  await device.pressTestId("back");
  await device.openSampleTrip("notes", { kind: "showcase" });
  await expect(device.getByTestId("note-card")).toHaveCount(3);
  await device.saveScreenshot("notes");
  await device.getByText("Sleeper bus tips").click();
  await device.saveScreenshot("notes-editor");
});

test("read-only note", async ({ device }) => {
  await device.openSampleTrip("notes", { kind: "showcase", trip: { readOnlyReason: "removed" } });
  await device.getByText("Sleeper bus tips").click();
  await device.saveScreenshot("notes-read-only");
});
