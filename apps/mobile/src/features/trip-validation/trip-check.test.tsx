import { act, screen } from "expo-router/testing-library";

import { loadSampleTrip } from "@dev/samples";
import { getSampleDestination } from "@dev/samples/itinerary-catalog";
import { flushUpdates, pickDateTime, pressTestId, renderApp } from "@dev/testing/render-app";
import { createTestServices } from "@dev/testing/services";
import { getPackDownloads } from "@/data/content";
import { getPreferencesStore } from "@/data/preferences";

const LONG_THAI_TRIP = { trip: { countries: ["TH"], startDate: "2027-04-01", endDate: "2027-05-05" } };
const HANOI_TO_HUE = {
  trip: { startDate: "2027-03-10" },
  days: [
    { id: "2027-03-10", title: null, destination: getSampleDestination("hanoi") },
    { id: "2027-03-13", title: null, destination: getSampleDestination("hue") },
  ],
};

async function renderTripCheck(options, passportCountry = "GB") {
  const services = await createTestServices();
  getPreferencesStore(services).setState({ passportCountry });
  const trip = await loadSampleTrip(services, options);
  await renderApp(`/trips/${trip.id}/check`, services);
  await flushUpdates(100);
  return services;
}

test("shows the day count with the rule's note", async () => {
  await renderTripCheck(LONG_THAI_TRIP);

  expect(await screen.findByTestId("visa-stay-TH")).toHaveTextContent(/35 of 30.*Cut from 60 days/);
});

test("shows a passport without a rule as unknown", async () => {
  await renderTripCheck(LONG_THAI_TRIP, "KE");

  expect(await screen.findByText("Limit unknown for your passport")).toBeOnTheScreen();
});

test("counts against the stamped date once it is entered", async () => {
  await renderTripCheck(LONG_THAI_TRIP);

  await pressTestId("visa-stay-TH");
  await pickDateTime("enter-stamp", "2027-05-30");

  expect(await screen.findByText("35 of 60")).toBeOnTheScreen();
});

test("refuses a stamped date before the entry day", async () => {
  await renderTripCheck(LONG_THAI_TRIP);

  await pressTestId("visa-stay-TH");
  await pickDateTime("enter-stamp", "2027-03-31");

  expect(await screen.findByText(/That is before you arrive on 1 Apr/)).toBeOnTheScreen();
});

test("restores a dismissed finding", async () => {
  await renderTripCheck(LONG_THAI_TRIP);
  await pressTestId("dismiss-overstay");
  await screen.findByTestId("no-findings");

  await pressTestId("toggle-dismissed");
  await pressTestId("restore-overstay");

  expect(await screen.findByTestId("finding-overstay")).toBeOnTheScreen();
});

test("opens the official site for a visa needed in advance", async () => {
  const services = await renderTripCheck(HANOI_TO_HUE, "AU");

  await pressTestId("fix-advanceVisa");

  expect(services.openBrowser).toHaveBeenCalledWith("https://evisa.gov.vn/");
});

test("prefills the stay form with the nights of the first destination", async () => {
  await renderTripCheck(HANOI_TO_HUE);

  await pressTestId("fix-missingLodging");
  await pressTestId("menu-enter-stay");

  expect(screen.getSearchParams()).toMatchObject({ date: "2027-03-10", kind: "stay", nightCount: "3" });
});

test("downloads a deleted guide and the maps with one tap", async () => {
  const services = await renderTripCheck(HANOI_TO_HUE);
  await act(() => getPackDownloads(services).deletePack("VN"));
  await screen.findByText("Not on this phone yet: the Vietnam guide and 2 maps.");

  await pressTestId("fix-missingDownloads");
  await flushUpdates(100);

  expect(screen.queryByTestId("finding-missingDownloads")).toBeNull();
});

test("says why a download cannot start offline", async () => {
  const services = await renderTripCheck(HANOI_TO_HUE);
  act(() => services.setOnline(false));

  await pressTestId("fix-missingDownloads");

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});

test("offers no edit on a read-only trip", async () => {
  await renderTripCheck({ ...HANOI_TO_HUE, trip: { ...HANOI_TO_HUE.trip, readOnlyReason: "removed" } });
  await screen.findByText("No transport from Hanoi to Hue");

  expect(screen.queryByTestId("fix-missingTransport")).toBeNull();
});
