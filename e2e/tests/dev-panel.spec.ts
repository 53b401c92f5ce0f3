import { expect, test } from "../support/fixtures";

test("the dev panel's reset deletes a loaded sample trip", async ({ createDevice }) => {
  const device = await createDevice({ viewport: { width: 1280, height: 900 } });
  await device.page.getByRole("button", { name: "Load a sample trip" }).click();
  await expect(device.getByText("Ticket")).toBeVisible();

  await device.page.getByRole("button", { name: "Reset all data" }).click();

  await expect(device.getByText("No trips yet")).toBeVisible();
});
