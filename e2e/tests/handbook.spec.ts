import type { Device } from "../support/device";
import { expect, test } from "../support/fixtures";

async function downloadVietnam(device: Device) {
  await device.pressTestId("tab-handbook");
  await device.pressTestId("pack-VN");
  await expect(device.getByTestId("guide-VN")).toContainText("Saved offline");
}

test("a downloaded guide opens offline after a restart", { tag: "@acceptance" }, async ({ device }) => {
  await downloadVietnam(device);
  await device.goOffline();
  await device.restartApp();

  await device.pressTestId("guide-VN");
  await device.pressTestId("guide-section-visa");

  await expect(device.getByText("The e-visa")).toBeVisible();
});

test("a guide that was never opened or downloaded says that it needs a connection", async ({ device }) => {
  await device.goOffline();
  await device.pressTestId("tab-handbook");
  await device.pressTestId("guide-LA");

  await expect(device.getByText("This guide isn't on your phone yet")).toBeVisible();
});

test("an offline guide search opens the matching topic", async ({ device }) => {
  await downloadVietnam(device);
  await device.goOffline();
  await device.pressTestId("search-guides");
  await device.getByTestId("guide-query").fill("overstay");
  await device.getByTestId("guide-result").first().click();

  await expect(device.getByTestId("guide-screen").getByText("Overstaying", { exact: true })).toBeInViewport();
});

test("automatic downloads skip a pack that the traveller deleted", async ({ device }) => {
  await device.loadSampleTrip({ trip: { countries: ["VN"] } });
  await device.pressTestId("tab-profile");
  await device.pressTestId("offline-downloads");
  await device.pressTestId("delete-pack-VN");
  await device.pressTestId("confirm");
  await expect(device.getByTestId("downloads-summary")).toContainText("Nothing saved yet");

  await device.restartApp();
  await device.loadSampleTrip({ trip: { countries: ["VN", "LA"] } });

  await expect(device.getByTestId("download-LA")).toContainText("Saved 4 Mar");
  await expect(device.getByTestId("download-VN")).toHaveCount(0);
});

test("the converter uses the refreshed rates offline", async ({ device }) => {
  const json = { date: "2027-03-03", source: "Test", perUsd: { USD: "1", VND: "30000" } };
  await device.page.route("**/content/rates", (route) => route.fulfill({ json }));
  await device.launchApp("/tools/converter");
  await expect(device.getByTestId("converter-rate")).toHaveText("1 USD = 30,000 VND · 3 Mar 2027");
  await device.page.unrouteAll();
  await device.goOffline();
  await device.restartApp();

  await device.getByTestId("converter-amount").fill("150k");

  await expect(device.getByTestId("converter-result")).toHaveText("$5");
});
