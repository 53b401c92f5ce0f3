import { screen } from "expo-router/testing-library";

import { enterText, pickDateTime, pressTestId, renderApp, renderTrip } from "@dev/testing/render-app";
import { createTestServices } from "@dev/testing/services";
import { getDatabase, trips } from "@/data/database";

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

test("defaults the currency from the device region", async () => {
  await renderApp("/trips/new", await createTestServices({ getRegionCode: () => "GB" }));

  expect(await screen.findByLabelText("Trip currency: GBP")).toBeOnTheScreen();
});

test("leaves the currency of a local trip without expenses editable", async () => {
  await renderTrip("edit", { kind: "blank" });

  expect(await screen.findByTestId("trip-currency")).toBeEnabled();
});

test("asks before discarding a changed form", async () => {
  await renderApp();
  await pressTestId("create-trip");
  await enterText("trip-name", "Hanoi loop");

  await pressTestId("back");

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});
