import { expect, test } from "../support/fixtures";

test("feed", async ({ device }) => {
  await device.changeSettings({ isOffline: true });
  await device.pressTestId("tab-explore");
  await expect(device.getByText("Connect to search")).toBeVisible();
  await device.saveScreenshot("explore-unavailable");

  await device.changeSettings({ isOffline: false });
  await expect(device.getByTestId("story-card").first()).toBeVisible();
  await device.saveScreenshot("explore");
  await device.getByTestId("story-card").first().click();
  await device.pressTestId("story-next");
  await device.saveScreenshot("explore-story");
  await device.pressTestId("back");

  await device.pressTestId("feed-category-food");
  await device.getByTestId("article-card").filter({ hasText: "Food ·" }).first().click();
  await expect(device.getByTestId("article-screen")).toBeVisible();
  await device.saveScreenshot("explore-article");
  await device.pressTestId("back");
  await device.changeSettings({ isOffline: true });
  await device.saveScreenshot("explore-saved");
});

test("destinations and classic routes", async ({ device }) => {
  await device.pressTestId("open-classic-routes");
  await expect(device.getByTestId(/^classic-route-/).first()).toBeVisible();
  await device.saveScreenshot("classic-routes");
  await device.openPath("/classic-routes/vietnam-north-to-south");
  await expect(device.getByTestId("start-classic-route")).toBeVisible();
  await device.saveScreenshot("classic-route");
  await device.pickDateTime("start-classic-route", "2027-03-10");
  await expect(device.getByTestId("itinerary-screen")).toBeVisible();
  await device.saveScreenshot("classic-route-trip");
  await device.pressTestId("back");

  await device.pressTestId("tab-explore");
  await device.pressTestId("where-next");
  await expect(device.getByTestId("suggestion-card").first()).toBeVisible();
  await device.saveScreenshot("destinations");
  await device.getByTestId("destination-query").fill("xyzzy");
  await expect(device.getByText("No destination found")).toBeVisible();
  await device.saveScreenshot("destinations-empty");
  await device.getByTestId("destination-query").fill("hoian");
  await device.getByTestId("destination-card").first().click();
  await expect(device.getByTestId("add-to-trip")).toBeVisible();
  await device.saveScreenshot("destination");
});
