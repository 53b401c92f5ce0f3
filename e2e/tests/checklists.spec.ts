import { expect, test } from "../support/fixtures";

const EXPECTED_ORDER = ["Dry bag", "Universal adapter", "Mosquito repellent", "Padlock"];
const SCROLL_DURATION_MS = 1_000;

test("a dragged checklist item keeps its index after a restart", async ({ device }) => {
  await device.openSampleTrip("checklists", { kind: "showcase" });

  await device.dragRow("Mosquito repellent", device.getByText("Universal adapter"));
  await expect(device.getByTestId("checklist-item")).toContainText(EXPECTED_ORDER);
  // Writes are serialized, so the move is stored once this later write is visible.
  await device.getByText("Dry bag").click();
  await expect(device.getByText("5 of 6 packed")).toBeVisible();
  await device.restartApp();

  await expect(device.getByTestId("checklist-item")).toContainText(EXPECTED_ORDER);
});

test.describe("with two lists that are longer than the screen", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ device }) => {
    await device.openSampleTrip("checklists");
    for (const templateId of ["essentials", "motorbike"]) {
      await device.pressTestId("new-checklist");
      await device.pressTestId(`source-${templateId}`);
      await device.pressTestId("form-submit");
    }
    await device.getByTestId("checklist-header").first().click();
    await device.getByTestId("add-checklist-item").scrollIntoViewIfNeeded();
  });

  test("the second list opens at its first item", async ({ device }) => {
    await device.getByText("Motorbike loop").click();

    await expect(device.getByText("Small notes for fuel")).toBeAttached();
    await expect(device.getByText(/^Motorcycle licence/)).toBeInViewport();
  });

  test("an added item is scrolled into view", async ({ device }) => {
    await device.pressTestId("add-checklist-item");
    await device.getByTestId("checklist-item-input").fill("Sun hat");

    await device.pressTestId("checklist-item-submit");

    await expect(device.getByText("Sun hat")).toBeInViewport();
  });

  test("deleting an item while adding keeps the scroll offset", async ({ device }) => {
    await device.pressTestId("add-checklist-item");
    await device.page.getByLabel("Move Two passport photos").click();

    await device.pressTestId("menu-delete");
    await device.page.waitForTimeout(SCROLL_DURATION_MS);

    await expect(device.getByText("Two bank cards, packed apart")).toBeInViewport();
  });
});
