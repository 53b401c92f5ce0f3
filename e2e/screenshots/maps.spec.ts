import { join } from "node:path";

import { expect, test } from "../support/fixtures";

const COVER_DIRECTORY = join(__dirname, "../../apps/mobile/assets/covers");
const HOAN_KIEM_LAKE = { latitude: 21.0302, longitude: 105.8525 };

test("category search", async ({ createDevice }) => {
  const device = await createDevice({ permissions: ["geolocation"], geolocation: HOAN_KIEM_LAKE });
  await device.openPath("/places/search?category=stay");
  await expect(device.getByTestId("result-list")).toBeVisible();
  await device.saveScreenshot("places-list");

  await device.pressTestId("show-map");
  await device.saveScreenshot("places-map");

  await device.pressTestId("category-all");
  await device.pressTestId("near-me");
  await expect(device.getByTestId("selected-place")).toContainText("away");
  await device.pressTestId("map-zoom-in");
  await device.saveScreenshot("places-map-near-me");

  await device.pressTestId("category-food");
  await device.pressTestId("search-area");
  await expect(device.getByTestId("destination-hanoi")).toBeVisible();
  await device.saveScreenshot("places-destination-picker");

  await device.pressTestId("search-everywhere");
  await expect(device.getByTestId("selected-place")).toBeVisible();
  await device.saveScreenshot("places-map-everywhere");

  await device.getByTestId("search-query").fill("zzzzzz");
  await expect(device.getByText("No places found")).toBeVisible();
  await device.saveScreenshot("places-map-empty");
  await device.pressTestId("show-list");
  await device.saveScreenshot("places-empty");
});

test("category search offline", async ({ device }) => {
  await device.openPath("/places/search?category=attraction&destinationId=bangkok");
  await expect(device.getByTestId("result-list")).toBeVisible();
  await device.goOffline();
  await device.saveScreenshot("places-saved");

  await device.pressTestId("show-map");
  await device.saveScreenshot("places-map-saved");

  await device.openPath("/places/search?category=tour");
  await expect(device.getByText("Connect to search")).toBeVisible();
  await device.saveScreenshot("places-offline");
});

test("place detail", async ({ device }) => {
  await device.loadSampleTrip();
  await device.openPath("/places/hanoi-old-quarter-view-hanoi-hostel");
  await expect(device.getByTestId("nearby-map")).toBeVisible();
  await device.saveScreenshot("places-stay");
  await device.getByTestId("open-destination").scrollIntoViewIfNeeded();
  await device.saveScreenshot("places-stay-nearby");

  await device.pressTestId("add-to-itinerary");
  await device.pressTestId("option-2027-03-02");
  await device.saveScreenshot("places-stay-nights");
  await device.pressTestId("sheet-close");

  await device.openPath("/places/sa-pa-silver-waterfall");
  await expect(device.getByTestId("open-destination")).toContainText("Sa Pa");
  await device.saveScreenshot("places-remote");

  await device.openPath("/places/bangkok-grand-palace");
  await expect(device.getByTestId("price-hint")).toBeVisible();
  await device.saveScreenshot("places-detail");
  await device.pressTestId("show-to-driver");
  await device.saveScreenshot("places-driver");
});

test("trip overview", async ({ device }) => {
  await device.openSampleTrip("overview");
  await device.saveScreenshot("maps-overview-empty");

  await device.openSampleTrip("overview", { kind: "showcase" });
  await expect(device.getByTestId("trip-overview-map")).toBeVisible();
  await device.saveScreenshot("maps-overview");

  await device.pressTestId("trip-maps-download");
  await device.changeSettings({ isOffline: true });
  await device.saveScreenshot("maps-overview-failed");

  await device.changeSettings({ isOffline: false });
  await device.pressTestId("trip-maps-download");
  await expect(device.getByTestId("trip-maps-saved")).toBeVisible();
  await device.saveScreenshot("maps-overview-saved");

  await device.openPath("/downloads");
  await device.getByTestId("map-area-sa-pa").scrollIntoViewIfNeeded();
  await device.saveScreenshot("maps-downloads");
});

test("place picker", async ({ device }) => {
  await device.openSampleTrip("item/new?date=2027-03-02&kind=place");
  await device.pressTestId("item-place");
  await expect(device.getByTestId(/^place-hanoi/).first()).toBeVisible();
  await device.saveScreenshot("places-picker");

  await device.pressTestId("picker-mode-pin");
  await device.getByTestId("pin-map").click({ position: { x: 70, y: 90 } });
  await device.saveScreenshot("places-picker-pin");
});

test("small island", async ({ device }) => {
  await device.openPath("/places/search?destinationId=gili-trawangan");
  await device.pressTestId("show-map");
  await expect(device.getByTestId("selected-place")).toBeVisible();
  for (let step = 0; step < 4; step++) await device.pressTestId("map-zoom-out");
  await device.saveScreenshot("places-map-island");
});

test("stay with photos", async ({ device }) => {
  const photos = ["bungalow", "guesthouse"].map((name) => ({
    url: `/test-photos/${name}.webp`,
    credit: "Slowboat, CC BY-SA 4.0",
  }));
  await device.page.route("**/content/places/chumphon-salsa-hostel", async (route) => {
    const response = await route.fetch();
    const { place, nearby } = await response.json();
    await route.fulfill({ response, json: { place: { ...place, photos }, nearby } });
  });
  await device.page.route("**/test-photos/*", (route) =>
    route.fulfill({ path: join(COVER_DIRECTORY, route.request().url().split("/").pop()) }),
  );

  await device.openPath("/places/chumphon-salsa-hostel");
  await expect(device.page.getByAltText("Photo 1 of 2")).toBeVisible();
  await device.saveScreenshot("places-stay-photos");
});
