import { searchPaths } from "@/domain/journeys";

import type { Device } from "../support/device";
import { expect, test } from "../support/fixtures";
import { fetchRouteNetwork } from "../support/route-network";

async function chooseEndpoint(device: Device, side: string, query: string, destinationId: string) {
  await device.pressTestId(`journey-${side}`);
  await device.getByTestId("destination-search").fill(query);
  await device.pressTestId(`destination-${destinationId}`);
}

test("compares Hanoi to Sapa and opens the booking page", { tag: "@acceptance" }, async ({ device }) => {
  await device.pressTestId("tab-transport");
  await chooseEndpoint(device, "from", "Hanoi", "hanoi");
  await chooseEndpoint(device, "to", "Sapa", "sa-pa");
  await device.pickDateTime("journey-date", "2027-03-10");
  await device.getByTestId("journey-card").filter({ hasText: "Sleeper bus" }).first().click();
  await device.pressTestId("passengers-increase");

  const popupEvent = device.page.waitForEvent("popup");
  await device.pressTestId("book-journey");
  const popup = await popupEvent;

  await expect(popup).toHaveURL("https://12go.asia/en/travel/hanoi/sapa?date=2027-03-10&people=2");
  await popup.close();
  await expect(device.getByText("Did you book?")).toBeVisible();
});

test("finds connections in downloaded packs while offline", async ({ device }) => {
  await device.loadSampleTrip({ trip: { countries: ["VN", "TH", "LA", "KH"] } });
  await device.pressTestId("tab-handbook");
  await expect(device.getByText("Saved offline")).toHaveCount(4);
  await device.goOffline();

  await device.launchApp("/journeys/search?from=hanoi&to=sa-pa&date=2027-03-10");
  await expect(device.getByText("You're offline — showing saved results")).toBeVisible();
  await expect
    .poll(() => device.getByTestId("journey-modes").allTextContents())
    .toEqual(expect.arrayContaining(["Sleeper bus", "Van", "Train + van"]));

  for (const [fromId, toId, toName] of [
    ["bangkok", "luang-prabang", "Luang Prabang"],
    ["ho-chi-minh-city", "siem-reap", "Siem Reap"],
  ]) {
    await device.openPath(`/journeys/search?from=${fromId}&to=${toId}`);
    await expect(device.getByTestId("journey-to")).toHaveText(toName);
    await expect(device.getByText(/^Change at /).first()).toBeVisible();
  }
});

test("suggests no detour through a downloaded country while offline", async ({ device }) => {
  await device.loadSampleTrip({ trip: { countries: ["VN"] } });
  await device.pressTestId("tab-handbook");
  await expect(device.getByText("Saved offline")).toBeVisible();
  await device.goOffline();

  await device.launchApp("/journeys/search?from=vientiane&to=luang-prabang");

  await expect(device.getByText("Connect to search")).toBeVisible();
});

test("uses no closed crossing between Thailand and Cambodia", async () => {
  const { network, graph } = await fetchRouteNetwork();
  const listIds = (country: string) =>
    network.destinations.filter((entry) => entry.country === country).map(({ id }) => id);
  const edges = listIds("TH").flatMap((fromId) =>
    listIds("KH").flatMap((toId) => searchPaths(graph, fromId, toId).paths.flat()),
  );
  const usedIds = new Set(edges.map((edge) => edge.route.borderCrossingId));

  const statuses = network.borderCrossings.filter(({ id }) => usedIds.has(id)).map(({ status }) => status);

  expect(new Set(statuses)).toEqual(new Set(["open"]));
});

test("shows the first result of a new sort order after scrolling", async ({ createDevice }) => {
  const device = await createDevice({ viewport: { width: 320, height: 568 } });
  await device.openPath("/journeys/search?from=hanoi&to=sa-pa&date=2027-03-10");
  await device.getByTestId("journey-card").first().hover();
  await device.page.mouse.wheel(0, 1_000);
  await expect(device.getByTestId("journey-modes").first()).not.toBeInViewport();

  await device.pressTestId("sort-fastest");

  await expect(device.getByTestId("journey-modes").first()).toBeInViewport();
});
