import { fireEvent, screen } from "expo-router/testing-library";

import { loadSampleTrip } from "@dev/samples";
import { flushUpdates, pressTestId, renderApp, renderTrip } from "@dev/testing/render-app";
import { createTestServices } from "@dev/testing/services";
import { getDatabase } from "@/data/database";

/** The list does not read the itinerary of a past trip. */
async function renderPastTripCard() {
  const services = await createTestServices();
  await loadSampleTrip(services, { trip: { startDate: "2026-01-01" } });
  return renderApp("/", services);
}

test("opens one screen when a trip's card is tapped twice", async () => {
  await renderPastTripCard();

  fireEvent.press(await screen.findByTestId("trip-card"));
  fireEvent.press(screen.getByTestId("trip-card"));
  await flushUpdates();
  await pressTestId("back");

  expect(screen).toHavePathname("/");
});

test("opens a trip while a long write holds the database", async () => {
  const services = await renderPastTripCard();
  await screen.findByTestId("trip-card");
  void getDatabase(services).write(() => new Promise(() => {}));

  await pressTestId("trip-card");

  expect(await screen.findByTestId("itinerary-screen")).toBeOnTheScreen();
});

test("keeps a section's state while another section is selected", async () => {
  await renderTrip("expenses");
  await pressTestId("expenses-view-balances");

  await pressTestId("section-notes");
  await pressTestId("section-expenses");

  expect(screen.getByTestId("expenses-view-balances")).toBeChecked();
});

test("shows the not-found screen for an unknown section", async () => {
  await renderTrip("unknown");

  expect(await screen.findByText("Nothing here")).toBeOnTheScreen();
});
