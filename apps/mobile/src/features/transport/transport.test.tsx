import { act, fireEvent, screen } from "expo-router/testing-library";

import { loadSampleTrip } from "@dev/samples";
import { getSampleDestination } from "@dev/samples/itinerary-catalog";
import { flushUpdates, pickDateTime, pressTestId, renderApp } from "@dev/testing/render-app";
import { createTestServices } from "@dev/testing/services";
import { getDatabase } from "@/data/database";
import { getItinerary } from "@/data/repositories/itinerary";

const SEARCH_URL = "/journeys/search?from=hanoi&to=sa-pa";

async function openJourney(modes, overrides = {}) {
  const services = await createTestServices(overrides);
  const trip = await loadSampleTrip(services, { memberNames: ["A", "B", "C"] });
  await renderApp(SEARCH_URL, services);
  return selectJourney(modes, { services, trip });
}

async function selectJourney(modes, { services, trip }) {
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

test("searches today once the chosen date has passed", async () => {
  const getCurrentTime = jest.fn(() => new Date("2027-03-04T23:59"));
  await renderApp(`${SEARCH_URL}&date=2027-03-04`, await createTestServices({ getCurrentTime }));

  getCurrentTime.mockReturnValue(new Date("2027-03-05T00:00"));
  await flushUpdates(60_000);

  expect(screen.getByTestId("journey-date")).toHaveTextContent(/Fri\s5\sMar/);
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

test("names an added leg that departs after the trip's last day", async () => {
  const services = await createTestServices();
  const trip = await loadSampleTrip(services, { trip: { endDate: "2027-03-04" } });
  await renderApp(`${SEARCH_URL}&date=2027-03-04&tripId=${trip.id}`, services);
  await selectJourney("Train + van", { services, trip });

  await pressTestId("add-journey");

  expect(screen.getByTestId("toast")).toHaveTextContent(/the ride on Fri\s5\sMar is after your trip ends/);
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

describe("a night bus that is searched on the planned arrival day", () => {
  async function openNightBus(plannedArrivalDate = "2027-03-07") {
    const services = await createTestServices();
    const trip = await loadSampleTrip(services, {
      trip: { endDate: "2027-03-10" },
      days: [
        { id: "2027-03-01", title: null, destination: getSampleDestination("hanoi") },
        { id: plannedArrivalDate, title: null, destination: getSampleDestination("sa-pa") },
      ],
    });
    await renderApp(`${SEARCH_URL}&date=${plannedArrivalDate}&tripId=${trip.id}`, services);
    return selectJourney("Sleeper bus", { services, trip });
  }

  test("is added with the departure that arrives on the planned day", async () => {
    const { readItems } = await openNightBus();

    for (const testID of ["add-journey", "option-earlier"]) await pressTestId(testID);

    expect(await readItems()).toMatchObject([{ dayId: "2027-03-06", leg: { arrivalDayOffset: 1 } }]);
  });

  test("is added on the searched day if the traveller keeps it", async () => {
    const { readItems } = await openNightBus();

    for (const testID of ["add-journey", "option-selected"]) await pressTestId(testID);

    expect(await readItems()).toMatchObject([{ dayId: "2027-03-07", leg: { arrivalDayOffset: 1 } }]);
  });

  test("is not added if the question is dismissed", async () => {
    const { readItems } = await openNightBus();

    for (const testID of ["add-journey", "sheet-close"]) await pressTestId(testID);

    expect(await readItems()).toEqual([]);
  });

  test.each([
    ["Book", ["book-journey", "option-earlier"]],
    ["Add to itinerary", ["add-journey", "option-earlier", "book-journey"]],
  ])("is booked for the earlier day that was chosen at %s", async (_description, testIDs) => {
    const { services } = await openNightBus();

    for (const testID of testIDs) await pressTestId(testID);

    expect(services.openBrowser).toHaveBeenCalledWith(expect.stringContaining("date=2027-03-06"));
  });

  test("only warns if the earlier departure has passed", async () => {
    await openNightBus("2027-03-04");

    await pressTestId("add-journey");

    expect(screen.getByText("This arrives later than planned")).toBeOnTheScreen();
    expect(screen.queryByTestId("option-earlier")).toBeNull();
  });
});
