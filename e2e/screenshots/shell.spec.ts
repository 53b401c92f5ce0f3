import { expect, test } from "../support/fixtures";

test("profile", async ({ device }) => {
  await device.changePreferences({ passportCountry: "GB" });
  await device.loadSampleTrip({ kind: "showcase" });
  await device.pressTestId("tab-profile");
  await device.saveScreenshot("profile");

  await device.getByText("About and data credits").scrollIntoViewIfNeeded();
  await device.saveScreenshot("profile-preferences");
  await device.pressTestId("appearance");
  await device.saveScreenshot("profile-appearance");
});

test("component gallery", async ({ device }) => {
  await device.launchApp("/gallery");
  await device.saveScreenshot("gallery");

  await device.getByTestId("date").scrollIntoViewIfNeeded();
  await device.saveScreenshot("gallery-controls");
});

test("crash screen", async ({ device }) => {
  // The render error is intended, so the fixture must not record it.
  device.page.removeAllListeners("console").removeAllListeners("pageerror");
  await device.page.addStyleTag({ content: "#error-overlay, #error-toast { display: none }" });

  await device.loadSampleTrip({ trip: { endDate: "2027-99-99" } });

  await expect(device.getByTestId("error-state")).toBeVisible();
  await device.saveScreenshot("crash");
});
