import { act, fireEvent, screen } from "expo-router/testing-library";

import { loadSampleTrip } from "@dev/samples";
import { pickDateTime, pressTestId, renderApp } from "@dev/testing/render-app";
import { createTestServices } from "@dev/testing/services";
import { getDatabase } from "@/data/database";
import { getItinerary } from "@/data/repositories/itinerary";

const SEARCH_URL = "/journeys/search?from=hanoi&to=sa-pa";

async function openJourney(modes, overrides = {}) {
  const services = await createTestServices(overrides);
  const trip = await loadSampleTrip(services, { memberNames: ["A", "B", "C"] });
  await renderApp(SEARCH_URL, services);
  const titles = await screen.findAllByTestId("journey-modes");
  fireEvent.press(titles.find((title) => title.props.children === modes));
  await screen.findByTestId("journey-screen");
  return {
    services,
    readItems: async () => (await getDatabase(services).read((db) => getItinerary(db, trip.id))).items,
  };
}

test("refuses the same origin and destination", async () => {
  await renderApp("/journeys/search?from=hanoi&to=hanoi");

  expect(await screen.findByText("Choose two different places.")).toBeOnTheScreen();
});

test("refuses a past date", async () => {
  await renderApp(SEARCH_URL);

  await pickDateTime("journey-date", "2027-03-03");

  expect(screen.getByText("That day has passed. Choose today or later.")).toBeOnTheScreen();
  expect(screen.queryByTestId("journey-card")).toBeNull();
});

test("asks for a connection when no route is saved", async () => {
  const services = await createTestServices();
  services.setOnline(false);

  await renderApp("/transport", services);

  expect(await screen.findByText("Connect to search")).toBeOnTheScreen();
});

test("lists a swapped search first among the recent ones", async () => {
  await renderApp(SEARCH_URL);

  await pressTestId("journey-swap");
  await pressTestId("journey-to-clear");

  expect(screen.getAllByTestId("recent-search")[0]).toHaveTextContent(/Sa Pa → Hanoi/);
});

test("adds each leg once, on its own day", async () => {
  const { readItems } = await openJourney("Train + van");

  await pressTestId("add-journey");
  await pressTestId("add-journey");

  expect(await readItems()).toMatchObject([
    { dayId: "2027-03-04", title: "Train to Lao Cai", leg: { arrivalDayOffset: 1 } },
    { dayId: "2027-03-05", title: "Van to Sa Pa", time: null },
  ]);
});

test("shares one line for each leg", async () => {
  const { services } = await openJourney("Train + van");

  await pressTestId("share-journey");

  expect(services.shareText).toHaveBeenCalledWith(
    expect.stringMatching(
      /^Hanoi → Sa Pa · .+\n• Thu\s4\sMar · 22:00 · Train: .+\n• Fri\s5\sMar · Van: .+\nTypical/,
    ),
  );
});

test("books for the trip's members", async () => {
  const { services } = await openJourney("Sleeper bus");

  await pressTestId("book-journey");

  expect(services.openBrowser).toHaveBeenCalledWith(
    "https://12go.asia/en/travel/hanoi/sapa?date=2027-03-04&people=3",
  );
});

test("adds the ride after a confirmed booking", async () => {
  const { readItems } = await openJourney("Sleeper bus");

  for (const testID of ["book-journey", "confirm", "booked-ride"]) await pressTestId(testID);

  expect(await readItems()).toMatchObject([{ title: "Sleeper bus to Sa Pa" }]);
});

test("adds the ride together with a booking's expense", async () => {
  const { readItems } = await openJourney("Sleeper bus");

  for (const testID of ["book-journey", "confirm", "booked-expense"]) await pressTestId(testID);
  await screen.findByTestId("expense-form-screen");

  expect(await readItems()).toMatchObject([{ title: "Sleeper bus to Sa Pa" }]);
});

test("explains Book while offline", async () => {
  const { services } = await openJourney("Sleeper bus");
  await act(async () => services.setOnline(false));

  await pressTestId("book-journey");

  expect(screen.getByTestId("toast")).toHaveTextContent(/^Booking on 12Go needs a connection/);
});

test("stays on the route when the browser fails to open", async () => {
  await openJourney("Sleeper bus", {
    openBrowser: () => Promise.reject(new Error("No browser is installed")),
  });

  await pressTestId("book-journey");

  expect(screen.getByText("12Go didn't open. Try again.")).toBeOnTheScreen();
  expect(screen.getByTestId("add-journey")).toBeEnabled();
});
