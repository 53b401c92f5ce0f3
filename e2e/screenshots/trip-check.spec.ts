import type { ItemLeg, NewItem } from "@/domain/itinerary";

import { buildLeg } from "@/domain/itinerary/testing/builders";
import { fetchDestination } from "../support/catalog";
import { expect, test } from "../support/fixtures";

async function buildRide(
  dayId: string,
  time: string,
  destinationIds: string[],
  fields: Partial<ItemLeg>,
): Promise<NewItem> {
  const destinations = await Promise.all(destinationIds.map(fetchDestination));
  const [from, to] = destinations.map((destination) => ({ name: destination.name, destination }));
  const leg = buildLeg({ mode: "bus", from, to, arrivalTime: null, ...fields });
  return { dayId, time, kind: "transport", title: `Bus to ${to.name}`, leg };
}

test("current trip", async ({ device }) => {
  await device.changePreferences({ passportCountry: "GB" });
  await device.loadSampleTrip({ kind: "showcase" });
  await expect(device.getByText("41 days left")).toBeVisible();
  await device.saveScreenshot("today");

  await device.page.evaluate(() => localStorage.setItem("notifications/permission", "denied"));
  await device.pressTestId("enable-reminders");
  await device.saveScreenshot("reminders-denied");
  await device.pressTestId("cancel");

  await device.pressTestId("today-visa");
  await device.saveScreenshot("trip-check");
  await device.pressTestId("visa-stay-VN");
  await device.saveScreenshot("trip-check-visa");
  await device.pickDateTime("enter-stamp", "2027-03-15");
  await device.pressTestId("dismiss-missingLodging");
  await device.pressTestId("toggle-dismissed");
  await device.saveScreenshot("trip-check-dismissed");

  await device.changeSettings({ clockOffsetMs: Date.parse("2027-03-06T07:00+07:00") - Date.now() });
  await device.launchApp();
  await expect(device.getByText("9 days left")).toBeVisible();
  await device.saveScreenshot("today-later-ticket");
});

test("upcoming trip", async ({ device }) => {
  await device.changePreferences({ passportCountry: "AU" });
  await device.loadSampleTrip({
    trip: {
      name: "Overland to Angkor",
      startDate: "2027-03-06",
      endDate: "2027-04-20",
      countries: ["VN", "LA", "TH", "KH"],
      cover: "khmer-temple",
    },
    items: await Promise.all([
      buildRide("2027-03-11", "18:00", ["hanoi", "vientiane"], {
        arrivalDayOffset: 1,
        borderCrossingId: "cau-treo-nam-phao",
      }),
      buildRide("2027-04-12", "19:00", ["vientiane", "bangkok"], {
        arrivalDayOffset: 1,
        arrivalTime: "07:30",
        borderCrossingId: "friendship-bridge-1",
      }),
      buildRide("2027-04-13", "07:00", ["bangkok", "siem-reap"], {}),
    ]),
  });
  await expect(device.getByText("Needs 4 maps")).toBeVisible();
  await device.saveScreenshot("today-before-departure");

  await device.pressTestId("today-check");
  await device.saveScreenshot("trip-check-countries");
  for (const [name, testId] of [
    ["borders", "finding-legOverlap"],
    ["entry", "finding-holidayTravel"],
  ]) {
    await device
      .getByTestId(testId)
      .first()
      .evaluate((element) => element.scrollIntoView({ block: "end" }));
    await device.saveScreenshot(`trip-check-${name}`);
  }
});

test("empty trip", async ({ device }) => {
  await device.loadSampleTrip({
    trip: { baseCurrency: "VND", budgetMinor: 1_000_000_000, countries: ["VN", "LA"] },
  });
  await expect(device.getByTestId("today-visa")).toBeVisible();
  await device.saveScreenshot("today-empty");

  await device.pressTestId("today-visa");
  await device.saveScreenshot("trip-check-empty");
});
