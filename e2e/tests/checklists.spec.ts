import { expect, test } from "../support/fixtures";

const EXPECTED_ORDER = ["Dry bag", "Universal adapter", "Mosquito repellent", "Padlock"];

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
