import { fetchDestination } from "../support/catalog";
import { expect, test } from "../support/fixtures";

test("transport", async ({ device }) => {
  await device.changeSettings({ hasApiDelay: true });
  await device.pressTestId("tab-transport");
  await device.saveScreenshot("transport-loading");
  await device.changeSettings({ hasApiDelay: false });
  await device.changePreferences({ passportCountry: "GB" });
  await device.loadSampleTrip({ kind: "showcase" });
  await expect(device.getByTestId("next-move")).toBeVisible();
  await device.saveScreenshot("transport-suggestions");

  await device.pressTestId("next-move");
  await device.saveScreenshot("transport-results");
  await device.getByTestId("journey-card").first().click();
  await device.saveScreenshot("transport-direct");
  const popup = device.page.waitForEvent("popup");
  await device.pressTestId("book-journey");
  await (await popup).close();
  await device.pressTestId("confirm");
  await device.pressTestId("booked-ride");
  await device.saveScreenshot("transport-booked");
  await device.pressTestId("booked-done");

  await device.openPath("/journeys/search?from=bangkok&to=siem-reap&date=2027-03-10");
  await device.saveScreenshot("transport-detour");
  await device.openPath("/journeys/search?from=bangkok&to=manila");
  await device.saveScreenshot("transport-no-routes");
  await device.openPath("/journeys/search?from=bangkok&to=luang-prabang&date=2027-04-12");
  await device.getByTestId("journey-card").first().click();
  await expect(device.getByTestId("holiday-warning")).toBeVisible();
  await device.saveScreenshot("transport-connection");
  await device.getByText("Good to know").scrollIntoViewIfNeeded();
  await device.saveScreenshot("transport-connection-notes");
});

test("late arrival", async ({ device }) => {
  await device.openSampleTrip("check", {
    trip: { name: "Hanoi to Vientiane", startDate: "2027-03-08", countries: ["VN", "LA"] },
    days: [
      { id: "2027-03-08", title: null, destination: await fetchDestination("hanoi") },
      { id: "2027-03-10", title: null, destination: await fetchDestination("vientiane") },
    ],
  });
  await device.pressTestId("fix-missingTransport");
  await device.getByTestId("journey-card").filter({ hasText: "Sleeper bus" }).first().click();
  await device.pressTestId("add-journey");
  await expect(device.getByTestId("option-earlier")).toBeVisible();
  await device.saveScreenshot("transport-late-arrival");
});
