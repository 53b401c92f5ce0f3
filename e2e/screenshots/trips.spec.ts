import { expect, test } from "../support/fixtures";

test("trip form", async ({ device }) => {
  await expect(device.getByText("No trips yet")).toBeVisible();
  await device.saveScreenshot("trips-empty");

  await device.pressTestId("create-trip");
  await device.pickDateTime("trip-end", "2027-09-05");
  await device.pressTestId("form-submit");
  await device.saveScreenshot("trips-form-errors");

  await device.getByTestId("trip-name").fill("Hanoi loop");
  await device.pickDateTime("trip-end", "2027-03-08");
  await device.pressTestId("country-VN");
  await device.pressTestId("trip-cover");
  await device.saveScreenshot("trips-form-cover");
  await device.pressTestId("cover-island-beach");
  await device.pressTestId("trip-currency");
  await device.saveScreenshot("trips-form-currency");
  await device.pressTestId("option-VND");
  await device.getByTestId("trip-budget").fill("5,000,000");
  await device.saveScreenshot("trips-form");

  await device.pressTestId("back");
  await device.saveScreenshot("trips-form-discard");
});

test("trip list", async ({ device }) => {
  await device.changePreferences({ passportCountry: "GB" });
  await device.loadSampleTrip({ kind: "showcase" });
  await device.loadSampleTrip({
    memberNames: ["Alex", "Mia"],
    trip: {
      name: "Laos by slow boat",
      startDate: "2027-03-22",
      endDate: "2027-04-02",
      countries: ["LA", "TH"],
      cover: "river-slowboat",
    },
  });
  await device.loadSampleTrip({
    memberNames: [..."ABCDEFGHIJKL"],
    trip: {
      name: "Islands, volcanoes and night trains all the way down to Bali",
      startDate: "2026-11-03",
      countries: ["TH", "MY", "SG", "ID", "TL"],
      cover: "island-beach",
    },
  });
  await expect(device.getByTestId("trip-card")).toHaveCount(3);
  await device.saveScreenshot("trips-list");

  await device.getByTestId("trip-card").first().click();
  await device.pressTestId("trip-menu");
  await device.saveScreenshot("trips-menu");
  await device.pressTestId("menu-delete");
  await device.saveScreenshot("trips-delete");
});

test("trip list states", async ({ device }) => {
  await device.changeSettings({ hasDatabaseDelay: true });
  await device.restartApp();
  await device.saveScreenshot("trips-loading");

  await device.changeSettings({ hasDatabaseDelay: false, hasDatabaseError: true });
  await expect(device.getByTestId("error-state")).toBeVisible();
  await device.saveScreenshot("trips-error");

  await device.openPath("/unknown");
  await device.saveScreenshot("trips-not-found");
});
