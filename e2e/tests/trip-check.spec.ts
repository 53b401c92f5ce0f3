import { validateTrip } from "@/domain/trip-validation";

import { buildItinerary, buildValidationInput, fetchClassicRoutes } from "../support/catalog";
import type { Device } from "../support/device";
import { expect, test } from "../support/fixtures";

const PLAN_FINDING_TYPES = ["missingTransport", "legOverlap", "missingLodging"];

/** Loads a trip, waits for its country's pack, and restarts the app offline. */
async function launchOfflineWithTrip(device: Device, options: Parameters<Device["loadSampleTrip"]>[0]) {
  await device.changePreferences({ passportCountry: "GB" });
  await device.loadSampleTrip(options);
  await expect(device.getByTestId("today-visa-value")).toHaveText(/days left/);
  await device.goOffline();
  await device.launchApp();
}

test("no classic route lacks a ride or a bed, or has overlapping legs", async () => {
  const routes = await fetchClassicRoutes();

  const findingIds = routes.flatMap((route) =>
    validateTrip(buildValidationInput(buildItinerary(route.days, "2027-06-01")))
      .findings.filter(({ type }) => PLAN_FINDING_TYPES.includes(type))
      .map(({ id }) => `${route.id} ${id}`),
  );

  expect(routes.length).toBeGreaterThanOrEqual(8);
  expect(findingIds).toEqual([]);
});

test("a leg deleted from a classic route gives a finding whose action repairs it, offline", async ({
  device,
}) => {
  await launchOfflineWithTrip(device, {});
  await device.openPath("/classic-routes/northern-vietnam");
  await device.pickDateTime("start-classic-route", "2027-06-01");
  await device.pressTestId("trip-check-banner");
  await expect(device.getByTestId("visa-day-count")).toHaveText("10 of 45");
  await expect(device.getByTestId("finding-missingTransport")).toHaveCount(0);

  await device.pressTestId("back");
  await device.pressTestId("day-tab-2027-06-03");
  await device.page.getByRole("button", { name: "Move Van to Sa Pa" }).click();
  await device.pressTestId("menu-delete");
  await device.pressTestId("trip-check-banner");
  await expect(device.getByText("No transport from Lao Cai to Sa Pa")).toBeVisible();

  await device.pressTestId("fix-missingTransport");
  await device.getByTestId("journey-card").first().click();
  await device.pressTestId("add-journey");
  await device.pressTestId("back");
  await device.pressTestId("back");
  await expect(device.getByTestId("visa-day-count")).toBeVisible();
  await expect(device.getByTestId("finding-missingTransport")).toHaveCount(0);
});

test("35 days in Thailand on a UK passport are 5 too many, offline", async ({ device }) => {
  await launchOfflineWithTrip(device, {
    trip: { countries: ["TH"], startDate: "2027-03-01", endDate: "2027-04-04" },
  });

  await device.pressTestId("today-visa");

  await expect(device.getByTestId("visa-day-count")).toHaveText("35 of 30");
  await expect(device.getByText("5 days too long in Thailand")).toBeVisible();
});

test("the next ticket is 1 tap from an offline launch", async ({ device }) => {
  await launchOfflineWithTrip(device, { kind: "showcase" });

  await device.pressTestId("today-next-document");

  await expect(device.getByTestId("pdf-page").first()).toHaveAccessibleName(/Hanoi to Sa Pa/);
});

test("a split expense is 2 taps and the amount from an offline launch", async ({ device }) => {
  await launchOfflineWithTrip(device, { memberNames: ["Alex", "Mia", "Tom"], trip: { baseCurrency: "VND" } });

  await device.pressTestId("today-expense");
  await expect(device.getByTestId("expense-amount")).toBeFocused();
  await device.page.keyboard.type("90000");
  await device.pressTestId("form-submit");

  await expect(device.getByTestId("today-budget")).toHaveText("Spent today₫30,000");
});
