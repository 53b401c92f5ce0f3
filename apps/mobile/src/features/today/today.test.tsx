import { act, screen } from "expo-router/testing-library";

import { loadSampleTrip } from "@dev/samples";
import { flushUpdates, pressTestId, renderApp } from "@dev/testing/render-app";
import { createTestServices } from "@dev/testing/services";
import { getPreferencesStore } from "@/data/preferences";

const CLOCK_TICK_MS = 30_000;

async function renderTrips(options, serviceOverrides) {
  const services = await createTestServices(serviceOverrides);
  getPreferencesStore(services).setState({ passportCountry: "GB" });
  await loadSampleTrip(services, options);
  return renderApp("/", services);
}

test("shows the next item with its time", async () => {
  await renderTrips({ kind: "showcase" });

  expect(await screen.findByTestId("today-next")).toHaveTextContent(/Next · 22:00Sleeper bus to Sa Pa/);
});

test("shows the next ticket below a next item that has none", async () => {
  await renderTrips({ kind: "showcase" }, { getCurrentTime: () => new Date("2027-03-04T08:00") });

  expect(await screen.findByTestId("today-later-document")).toHaveAccessibleName("Open Hanoi → Sa Pa");
});

test("shows what is left of today's budget", async () => {
  await renderTrips({ trip: { budgetMinor: 10_000 } });

  expect(await screen.findByTestId("today-budget")).toHaveTextContent("Left today$50");
});

test("shows 41 visa days left on day 4 of 45", async () => {
  await renderTrips();

  expect(await screen.findByText("41 days left")).toBeOnTheScreen();
});

test("becomes ready for offline use with one tap before departure", async () => {
  await renderTrips({ kind: "showcase", trip: { startDate: "2027-04-01" } });

  await pressTestId("download-all");

  expect(await screen.findByText("Ready for offline")).toBeOnTheScreen();
});

test("does not call a trip with an unknown visa limit clear", async () => {
  await renderTrips({ trip: { startDate: "2027-04-01", countries: ["MM"] } });

  expect(await screen.findByTestId("today-check")).toHaveTextContent(/Visa days not checked/);
});

describe("reminders", () => {
  test("are not offered while the plan has no departure", async () => {
    await renderTrips();
    await screen.findByTestId("today-empty");

    expect(screen.queryByTestId("reminder-prompt")).toBeNull();
  });

  test("open the ticket when tapped", async () => {
    const services = await renderTrips({ kind: "showcase" });
    await pressTestId("enable-reminders");
    await flushUpdates(2_000);

    act(() => services.tapNotification(services.listScheduledNotifications()[0]));

    expect(await screen.findByTestId("document-screen")).toBeOnTheScreen();
  });

  test("lead to the system's settings when permission is denied", async () => {
    const services = await renderTrips({ kind: "showcase" });
    services.notifications.requestPermission.mockResolvedValue(false);

    await pressTestId("enable-reminders");
    await pressTestId("confirm");

    expect(services.notifications.openPermissionSettings).toHaveBeenCalledTimes(1);
  });
});

describe("the store review", () => {
  test("is requested once, after the first finished trip", async () => {
    let currentDate = "2027-03-04";
    const services = await renderTrips({}, { getCurrentTime: () => new Date(`${currentDate}T12:00`) });
    const requestCounts = [];

    for (currentDate of ["2027-03-05", "2027-03-06", "2027-03-05", "2027-03-06"]) {
      await flushUpdates(CLOCK_TICK_MS);
      await flushUpdates(CLOCK_TICK_MS);
      requestCounts.push(services.requestStoreReview.mock.calls.length);
    }

    expect(requestCounts).toEqual([0, 1, 1, 1]);
  });

  test("is not requested for a trip entered with past dates", async () => {
    const services = await renderTrips({ trip: { startDate: "2027-01-01" } });

    await flushUpdates(CLOCK_TICK_MS);

    expect(services.requestStoreReview).not.toHaveBeenCalled();
  });
});
