import type { Device } from "../support/device";
import { expect, test } from "../support/fixtures";

async function captureWhenVisible(device: Device, testId: string, name: string) {
  await expect(device.getByTestId(testId).first()).toBeVisible();
  await device.saveScreenshot(`handbook-${name}`);
}

test("country list and downloads", async ({ device }) => {
  await device.openPath("/downloads");
  await captureWhenVisible(device, "add-pack", "downloads-empty");

  await device.pressTestId("back");
  await device.pressTestId("tab-handbook");
  await device.pressTestId("pack-VN");
  await device.pressTestId("pack-TH");
  await expect(device.getByText("Saved offline")).toHaveCount(2);
  await device.page.route("**/content/countries*", async (route) => {
    const json = await (await route.fetch({ headers: {} })).json();
    json.items[1].packVersion += 1;
    await route.fulfill({ json });
  });
  await device.page.route("**/content/packs/ID", () => {});
  await device.page.route("**/content/packs/MY", (route) => route.abort());
  await device.restartApp();
  await device.pressTestId("pack-MY");
  await device.pressTestId("pack-ID");
  await expect(device.getByText("Update ready")).toBeVisible();
  await device.saveScreenshot("handbook-list");

  await device.openPath("/downloads");
  await captureWhenVisible(device, "download-VN", "downloads");
  await device.pressTestId("delete-pack-VN");
  await captureWhenVisible(device, "sheet", "downloads-delete");
});

test("guide and search", async ({ device }) => {
  await device.openPath("/guides/VN");
  await captureWhenVisible(device, "entry-rule", "guide-no-passport");
  await device.pressTestId("select-passport");
  await captureWhenVisible(device, "option-US", "passport");
  await device.getByTestId("option-search").fill("uk");
  await device.pressTestId("option-GB");
  await device.pressTestId("pack-VN");
  await expect(device.getByText("Saved offline")).toBeVisible();
  await device.saveScreenshot("handbook-guide");
  await device.pressTestId("guide-section-sim");
  await device.saveScreenshot("handbook-guide-sim");
  await device.pressTestId("guide-section-holidays");
  await captureWhenVisible(device, "holiday", "guide-holidays");
  await device.pressTestId("guide-sources");
  await captureWhenVisible(device, "source", "guide-sources");
  await device.pressTestId("sheet-close");

  await device.pressTestId("search-guides");
  await captureWhenVisible(device, "guide-suggestion", "search-start");
  await device.getByTestId("guide-query").fill("snowboard");
  await captureWhenVisible(device, "search-all-guides", "search-empty");
  await device.pressTestId("search-all-guides");
  await device.getByTestId("guide-query").fill("e-visa");
  await captureWhenVisible(device, "guide-result", "search");
  await device.getByTestId("guide-result").first().click();
  await captureWhenVisible(device, "guide-screen", "guide-topic");

  await device.changePreferences({ passportCountry: "AU" });
  await device.openPath("/guides/MM");
  await captureWhenVisible(device, "pack-MM", "guide-estimate");
  await device.changePreferences({ passportCountry: "KE" });
  await device.openPath("/guides/TL");
  await captureWhenVisible(device, "pack-TL", "guide-unknown-rule");
});

test("tools and credits", async ({ device }) => {
  await device.openPath("/tools/converter");
  await device.getByTestId("converter-amount").fill("350000");
  await device.saveScreenshot("handbook-converter");
  await device.getByTestId("converter-amount").fill("9999999999");
  await device.saveScreenshot("handbook-converter-error");

  await device.openPath("/tools/emergency");
  await device.pressTestId("country-TH");
  await captureWhenVisible(device, "call-touristPolice", "emergency");
  await device.pressTestId("open-phrases");
  await captureWhenVisible(device, "phrase-0", "phrases");
  await device.pressTestId("phrase-7");
  await captureWhenVisible(device, "large-phrase", "phrase");
  await device.pressTestId("sheet-close");

  await device.openPath("/about");
  await captureWhenVisible(device, "credit", "about");
});

test("offline, error and loading states", async ({ device }) => {
  await device.changeSettings({ isOffline: true });
  await device.pressTestId("tab-handbook");
  await captureWhenVisible(device, "handbook-offline", "list-offline");
  await device.pressTestId("guide-LA");
  await captureWhenVisible(device, "guide-not-saved", "guide-offline");
  await device.openPath("/guides/search");
  await captureWhenVisible(device, "connect-to-search", "search-offline");
  await device.openPath("/about");
  await captureWhenVisible(device, "credits-unavailable", "about-offline");

  await device.changeSettings({ isOffline: false, hasApiError: true });
  await device.openPath("/guides/KH");
  await captureWhenVisible(device, "error-state", "guide-error");
  await device.page.route("**/content/guides/KH", () => {});
  await device.changeSettings({ hasApiError: false });
  await device.pressTestId("retry");
  await captureWhenVisible(device, "skeleton", "guide-loading");
});
