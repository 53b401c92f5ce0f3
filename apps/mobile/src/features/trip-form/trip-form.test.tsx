import { act, screen } from "expo-router/testing-library";

import { loadSampleTrip } from "@dev/samples";
import { enterText, pickDateTime, pressTestId, renderApp, renderTrip } from "@dev/testing/render-app";
import { createTestServices } from "@dev/testing/services";
import { recordToasts } from "@dev/testing/toasts";
import { getAuthStore } from "@/data/auth-store";
import { getDatabase, trips } from "@/data/database";
import { getItinerary } from "@/data/repositories/itinerary";
import { updateTrip } from "@/data/repositories/trips";
import { buildItem } from "@/domain/itinerary/testing/builders";

const readTrips = (services) => getDatabase(services).read((db) => db.select().from(trips));

async function submitTrip({ name = "Hanoi loop", startDate, endDate, budget = "" }, services?) {
  const appServices = await renderApp("/trips/new", services);
  await enterText("trip-name", name);
  await enterText("trip-budget", budget);
  if (startDate) await pickDateTime("trip-start", startDate);
  if (endDate) await pickDateTime("trip-end", endDate);
  await pressTestId("form-submit");
  return appServices;
}

test.each([
  ["an empty name", { name: "  " }, "Give your trip a name."],
  ["a 61-character name", { name: "x".repeat(61) }, "Use 60 characters or fewer."],
  ["an end before the start", { endDate: "2027-03-03" }, "The trip can't end before it starts."],
  [
    "121 days",
    { startDate: "2027-01-01", endDate: "2027-05-01" },
    "A trip can last up to 120 days. This one is 121.",
  ],
  ["an unreadable budget", { budget: "lots" }, "Enter an amount above zero, such as 1,500."],
])("refuses %s with a message", async (_description, values, expectedMessage) => {
  const services = await submitTrip(values);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await readTrips(services)).toEqual([]);
});

test("saves a trip of exactly 120 days", async () => {
  const services = await submitTrip({ startDate: "2027-01-01", endDate: "2027-04-30" });

  expect(await readTrips(services)).toMatchObject([{ startDate: "2027-01-01", endDate: "2027-04-30" }]);
});

test("reads a budget with a decimal comma", async () => {
  const services = await submitTrip({ budget: "1.250,75" });

  expect(await readTrips(services)).toMatchObject([{ budgetMinor: 125_075 }]);
});

test("keeps the form and stores nothing when a write fails part-way", async () => {
  const services = await createTestServices();
  await getDatabase(services).read((db) => db.run("DROP TABLE memberships"));

  await submitTrip({}, services);

  expect(screen.getByText("That didn't work, and nothing was changed. Try again.")).toBeOnTheScreen();
  expect(screen.getByTestId("trip-name")).toHaveDisplayValue("Hanoi loop");
  expect(await readTrips(services)).toEqual([]);
});

test.each([
  ["creation", () => "/trips/new"],
  ["edit", (trip) => `/trips/${trip.id}/edit`],
])("reports a failed %s once", async (_description, getUrl) => {
  const services = await createTestServices();
  await renderApp(getUrl(await loadSampleTrip(services)), services);
  await enterText("trip-name", "Hanoi loop");
  await services.executeSql("PRAGMA query_only = ON", []);
  const toasts = recordToasts(services);

  await pressTestId("form-submit");

  expect(toasts).toEqual(["That didn't work, and nothing was changed. Try again."]);
});

test("defaults the currency from the device region", async () => {
  await renderApp("/trips/new", await createTestServices({ getRegionCode: () => "GB" }));

  expect(await screen.findByLabelText("Trip currency: GBP")).toBeOnTheScreen();
});

test("leaves the currency of a local trip without expenses editable", async () => {
  await renderTrip("edit", { kind: "blank" });

  expect(await screen.findByTestId("trip-currency")).toBeEnabled();
});

test("saving keeps a field that another member changed while the form was open", async () => {
  const services = await createTestServices();
  const trip = await loadSampleTrip(services, { kind: "blank" });
  await renderApp(`/trips/${trip.id}/edit`, services);
  await enterText("trip-budget", "900");
  await act(() => getDatabase(services).write((context) => updateTrip(context, trip.id, { name: "Mekong" })));

  await pressTestId("form-submit");

  expect(await readTrips(services)).toMatchObject([{ name: "Mekong", budgetMinor: 90_000 }]);
});

test("asks before discarding a changed form", async () => {
  await renderApp();
  await pressTestId("create-trip");
  await enterText("trip-name", "Hanoi loop");

  await pressTestId("back");

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

describe("changing the dates", () => {
  const FULL_PLAN = [1, 2, 3, 4, 5].map((day) => buildItem(`Stop ${day}`, `2027-03-0${day}`));

  /** Submits the edit form, and returns a function that reads the dates of the stored items. */
  async function submitDates(options, { startDate, endDate }) {
    const services = await createTestServices();
    services.setOnline(false);
    getAuthStore(services).setState({
      accessToken: "token",
      account: { id: "account", email: "a@example.com", displayName: "Alex" },
    });
    const trip = await loadSampleTrip(services, options);
    await renderApp(`/trips/${trip.id}/edit`, services);
    if (startDate) await pickDateTime("trip-start", startDate);
    if (endDate) await pickDateTime("trip-end", endDate);
    await pressTestId("form-submit");
    return async () =>
      (await getDatabase(services).read((db) => getItinerary(db, trip.id))).items.map((item) =>
        item.dayId.slice(5),
      );
  }

  test("an earlier start leaves a train on its date", async () => {
    const options = {
      trip: { startDate: "2027-04-10", endDate: "2027-04-15" },
      items: [buildItem("Train", "2027-04-12")],
    };

    const readItemDates = await submitDates(options, { startDate: "2027-04-08" });

    expect(await screen.findByText(/8 – 15 Apr/)).toBeOnTheScreen();
    expect(await readItemDates()).toEqual(["04-12"]);
  });

  test("a shorter, later trip offers a shift and then asks about the days that do not fit", async () => {
    const readItemDates = await submitDates(
      { items: FULL_PLAN },
      { startDate: "2027-03-10", endDate: "2027-03-12" },
    );

    await pressTestId("option-shift");
    expect(await screen.findByText("Days 4 and 5 no longer fit")).toBeOnTheScreen();
    await pressTestId("option-move");

    expect(await readItemDates()).toEqual(["03-10", "03-11", "03-12", "03-12", "03-12"]);
  });

  test("dismissing a question changes nothing", async () => {
    const readItemDates = await submitDates({ items: FULL_PLAN }, { startDate: "2027-03-02" });

    await pressTestId("option-shift");
    await pressTestId("sheet-close");

    expect(await readItemDates()).toEqual(["03-01", "03-02", "03-03", "03-04", "03-05"]);
  });

  test("a shared trip is shifted offline only after a warning", async () => {
    const options = { trip: { accountId: "account" }, items: FULL_PLAN.slice(0, 1) };
    const readItemDates = await submitDates(options, { startDate: "2027-03-10" });

    await pressTestId("option-shift");
    expect(await screen.findByText("Shift without syncing?")).toBeOnTheScreen();
    await pressTestId("confirm");

    expect(await readItemDates()).toEqual(["03-10"]);
  });
});
