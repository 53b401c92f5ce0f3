import { act, screen } from "expo-router/testing-library";

import { loadSampleTrip } from "@dev/samples";
import { enterText, pressTestId, renderApp } from "@dev/testing/render-app";
import { createTestServices } from "@dev/testing/services";
import { getDatabase, items } from "@/data/database";

async function openTripMenu() {
  const services = await createTestServices();
  await loadSampleTrip(services, {
    trip: { name: "Hanoi loop" },
    items: [{ dayId: "2027-03-04", kind: "text", title: "Egg coffee" }],
  });
  await renderApp("/", services);
  await pressTestId("trip-card");
  await pressTestId("trip-menu");
  return services;
}

test.each(["/unknown", "/trips/unknown/itinerary"])("shows the not-found screen at %s", async (url) => {
  await renderApp(url);

  expect(await screen.findByText("Nothing here")).toBeOnTheScreen();
});

test("shows the error boundary when a screen throws", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const getRegionCode = () => {
    throw new Error("Simulated render failure");
  };

  await renderApp("/trips/new", await createTestServices({ getRegionCode }));

  expect(await screen.findByText("Something went wrong")).toBeOnTheScreen();
  consoleError.mockRestore();
});

test("recovers from a failed database read on Retry", async () => {
  const services = await createTestServices();
  const { executeSql } = services;
  services.executeSql = jest.fn().mockRejectedValue(new Error("disk I/O error"));
  await renderApp("/", services);
  await screen.findByTestId("retry");
  services.executeSql.mockImplementation(executeSql);

  await pressTestId("retry");

  expect(await screen.findByText("No trips yet")).toBeOnTheScreen();
});

test("applies the stored appearance first at the next launch", async () => {
  const { settingsStorage } = await renderApp("/profile");
  await pressTestId("appearance");
  await pressTestId("option-dark");
  await act(async () => screen.unmount());

  const services = await renderApp("/", await createTestServices({ settingsStorage }));

  expect(services.setNativeAppearance.mock.calls).toEqual([["dark"]]);
});

test("uses Profile's currency for a new trip", async () => {
  await renderApp("/profile");
  await pressTestId("default-currency");
  await enterText("option-search", "baht");
  await pressTestId("option-THB");
  await pressTestId("tab-index");
  await pressTestId("create-trip");

  expect(await screen.findByLabelText("Trip currency: THB")).toBeOnTheScreen();
});

test("opens a duplicated trip with the original's plan", async () => {
  await openTripMenu();

  await pressTestId("menu-duplicate");

  expect(await screen.findByText("Hanoi loop (copy)")).toBeOnTheScreen();
  expect(await screen.findByText("Egg coffee")).toBeOnTheScreen();
});

test("deletes a trip with its records", async () => {
  const services = await openTripMenu();

  await pressTestId("menu-delete");
  await pressTestId("confirm");

  expect(await screen.findByText("No trips yet")).toBeOnTheScreen();
  expect(await getDatabase(services).read((db) => db.select().from(items))).toEqual([]);
});
