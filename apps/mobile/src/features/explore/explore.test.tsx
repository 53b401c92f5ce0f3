import { fireEvent, screen } from "expo-router/testing-library";

import { loadSampleTrip } from "@dev/samples";
import { enterText, flushUpdates, pickDateTime, pressTestId, renderApp } from "@dev/testing/render-app";
import { createTestServices } from "@dev/testing/services";
import { getPackDownloads } from "@/data/content";
import { getDatabase, trips } from "@/data/database";
import { listDays } from "@/data/repositories/itinerary";

import { FRAME_DURATION_MS } from "./stories/StoryProgress";

test("filters the feed by category", async () => {
  await renderApp("/explore");
  await screen.findByText("How to sleep on a Vietnamese sleeper bus");

  await pressTestId("feed-category-food");
  await flushUpdates(100);

  expect(screen.getAllByTestId("article-card")).toHaveLength(1);
});

test("shows a saved pack's feed under the offline banner", async () => {
  const services = await createTestServices();
  await getPackDownloads(services).downloadPack("VN");
  services.setOnline(false);

  await renderApp("/explore", services);

  expect(await screen.findByText("You're offline — showing saved results")).toBeOnTheScreen();
  expect(screen.getByText("A day of eating in Hanoi")).toBeOnTheScreen();
});

test("asks for a connection when nothing is saved", async () => {
  const services = await createTestServices();
  services.setOnline(false);

  await renderApp("/destinations", services);

  expect(await screen.findByText("Connect to search")).toBeOnTheScreen();
});

test("advances a story on a tap", async () => {
  await renderApp("/stories/hanoi-in-five-bites");

  await pressTestId("story-next");

  expect(screen.getByText("Follow the smoke")).toBeOnTheScreen();
});

test("advances a story when its frame ends", async () => {
  await renderApp("/stories/hanoi-in-five-bites");
  await screen.findByText("Phở is breakfast");

  await flushUpdates(FRAME_DURATION_MS);

  expect(screen.getByText("Follow the smoke")).toBeOnTheScreen();
});

test("pauses a story while it is held", async () => {
  await renderApp("/stories/hanoi-in-five-bites");

  fireEvent(await screen.findByTestId("story-next"), "longPress");
  await flushUpdates(FRAME_DURATION_MS);

  expect(screen.getByText("Phở is breakfast")).toBeOnTheScreen();
});

test("finds a destination by its alias", async () => {
  await renderApp("/destinations");

  await enterText("destination-query", "saigon");
  await flushUpdates(500);
  await flushUpdates(100);

  expect(screen.getByTestId("destination-card")).toHaveTextContent(/^Ho Chi Minh City/);
});

test("names a destination on the chosen days", async () => {
  const services = await createTestServices();
  const trip = await loadSampleTrip(services);
  await renderApp("/destinations/hanoi", services);

  for (const testID of ["add-to-trip", "option-2027-03-04", "nights-submit"]) await pressTestId(testID);

  expect(await getDatabase(services).read((db) => listDays(db, trip.id))).toMatchObject([
    { id: "2027-03-04", destination: { id: "hanoi" } },
    { id: "2027-03-05", destination: { id: "hanoi" } },
  ]);
});

test("creates a trip from a classic route and a start date", async () => {
  const services = await renderApp("/classic-routes/northern-vietnam");

  await pickDateTime("start-classic-route", "2027-04-30");

  expect(await getDatabase(services).read((db) => db.select().from(trips))).toMatchObject([
    {
      name: "Sa Pa, Cat Ba and Ninh Binh",
      startDate: "2027-04-30",
      endDate: "2027-05-01",
      countries: ["VN"],
    },
  ]);
});
