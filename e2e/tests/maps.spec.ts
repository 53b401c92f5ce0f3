import { getSampleDestination } from "@dev/samples/itinerary-catalog";
import type { Device } from "../support/device";
import { expect, test } from "../support/fixtures";

const HUE = getSampleDestination("hue");

/** Presses "Search this area" and returns the centre of the requested bounding box. */
async function searchVisibleArea(device: Device) {
  const request = device.page.waitForRequest(/search\/places\?.*south=/);
  await device.pressTestId("search-this-area");
  const { south, west, north, east } = Object.fromEntries(new URL((await request).url()).searchParams);
  return { lat: (Number(south) + Number(north)) / 2, lon: (Number(west) + Number(east)) / 2 };
}

test(
  "with location denied, the stay map has no Near me and centres on the first destination",
  { tag: "@acceptance" },
  async ({ device }) => {
    // Chromium denies every permission that a grant omits.
    await device.page.context().grantPermissions([]);
    await device.loadSampleTrip({ days: [{ id: "2027-03-01", title: null, destination: HUE }] });

    await device.openPath("/places/search?category=stay");
    await device.pressTestId("show-map");

    await expect(device.getByTestId("selected-place")).toContainText("Hue");
    await device.pressTestId("map-zoom-in");
    expect(await searchVisibleArea(device)).toEqual({
      lat: expect.closeTo(16.4684, 3),
      lon: expect.closeTo(107.5949, 3),
    });
    await expect(device.getByTestId("near-me")).toHaveCount(0);
  },
);

test("searches the area that the map was dragged to", async ({ device }) => {
  await device.openPath("/places/search?category=stay");
  await device.pressTestId("show-map");
  await expect(device.getByTestId("selected-place")).toBeVisible();

  for (let dragIndex = 0; dragIndex < 2; dragIndex++) {
    await device.page.mouse.move(360, 520);
    await device.page.mouse.down();
    await device.page.mouse.move(30, 520, { steps: 8 });
    await device.page.mouse.up();
  }

  expect((await searchVisibleArea(device)).lon).toBeGreaterThan(105.865);
  await expect(device.getByText("No places found")).toBeVisible();
});

test("a cluster expands when it is tapped", async ({ device }) => {
  await device.openPath("/places/search?category=stay");
  await device.pressTestId("show-map");
  const markers = device.getByTestId(/^map-(pin-|cluster)/);
  await expect(device.getByTestId("selected-place")).toBeVisible();
  for (let step = 0; step < 4; step++) await device.pressTestId("map-zoom-out");
  await expect(markers).toHaveCount(1);

  await markers.click();

  await expect.poll(() => markers.count()).toBeGreaterThan(1);
});

test("unusual queries get results or the empty state", async ({ device }) => {
  await device.openPath("/places/search?category=attraction&destinationId=bangkok");
  const cases = [
    { query: "x".repeat(5_000), expectedText: "No places found" },
    { query: "พระบรมมหาราชวัง", expectedText: "Grand Palace" },
    { query: "%", expectedText: "Wat Traimit" },
    { query: "zzzz", expectedText: "No places found" },
    { query: "_", expectedText: "Wat Traimit" },
  ];

  for (const { query, expectedText } of cases) {
    await device.getByTestId("search-query").fill(query);
    await expect(device.getByText(expectedText)).toBeVisible();
  }
});

test("offline with earlier results, search shows them as saved", async ({ device }) => {
  await device.openPath("/places/search?category=stay");
  await expect(device.getByText("AZ Hanoi Hostel")).toBeVisible();

  await device.goOffline();
  await device.restartApp();

  await expect(device.getByText("You're offline — showing saved results")).toBeVisible();
  await expect(device.getByText("AZ Hanoi Hostel")).toBeVisible();
});

test("offline with nothing saved, search asks to connect", async ({ device }) => {
  await device.goOffline();

  await device.openPath("/places/search?category=stay");

  await expect(device.getByText("Connect to search")).toBeVisible();
});

test("an item takes a dropped pin with no network", async ({ device }) => {
  await device.goOffline();
  await device.openSampleTrip("item/new?date=2027-03-02&kind=place");
  await device.pressTestId("item-place");
  await device.pressTestId("drop-pin");

  await device.pressTestId("pin-map");
  await device.getByTestId("pin-name").fill("Linh's homestay");
  await device.pressTestId("pin-submit");

  await expect(device.getByTestId("item-place")).toContainText("Linh's homestay");
});

test("a pinch zooms the map", async ({ createDevice }) => {
  const device = await createDevice({ hasTouch: true });
  await device.openPath("/places/search?category=stay");
  await device.pressTestId("show-map");
  await expect(device.getByTestId("map-scale")).toHaveText("200 m");
  const session = await device.page.context().newCDPSession(device.page);
  const createTouchPoints = (offset: number) =>
    [-1, 1].map((side, id) => ({ id, x: 195 + side * offset, y: 520 }));

  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: createTouchPoints(20) });
  for (let offset = 30; offset <= 160; offset += 10)
    await session.send("Input.dispatchTouchEvent", {
      type: "touchMove",
      touchPoints: createTouchPoints(offset),
    });
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });

  await expect(device.getByTestId("map-scale")).toHaveText("50 m");
});

test("a new place query shows its best match after scrolling", async ({ device }) => {
  await device.openPath("/places/search");
  await device.getByTestId("result-list").hover();
  await device.page.mouse.wheel(0, 1_000);
  await expect(device.getByTestId(/^place-/).first()).not.toBeInViewport();

  await device.getByTestId("search-query").fill("hanoi");

  await expect(device.getByTestId(/^place-/).first()).toBeInViewport();
});
