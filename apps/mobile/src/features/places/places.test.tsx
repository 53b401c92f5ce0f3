import { fireEvent, screen } from "expo-router/testing-library";

import { createFakeApi } from "@dev/fake-api";
import { loadSampleTrip } from "@dev/samples";
import { enterText, flushUpdates, pressTestId, renderApp } from "@dev/testing/render-app";
import { createTestServices } from "@dev/testing/services";
import { OutlineMap } from "@/components";
import { SEARCH_DEBOUNCE_MS } from "@/data/content";
import { getDatabase } from "@/data/database";
import { getItinerary } from "@/data/repositories/itinerary";

const FOOD_SEARCH_URL = "/places/search?category=food";
const HOSTEL_URL = "/places/hanoi-old-quarter-view-hanoi-hostel";

async function enterQuery(text) {
  await enterText("search-query", text);
  await flushUpdates(SEARCH_DEBOUNCE_MS);
  await flushUpdates();
}

test("opens the map without requesting location permission", async () => {
  const { location } = await renderApp(FOOD_SEARCH_URL);

  await pressTestId("show-map");

  expect(location.requestPermission).not.toHaveBeenCalled();
});

test("shows the distance from the traveller after Near me is tapped", async () => {
  await renderApp(FOOD_SEARCH_URL);
  await pressTestId("show-map");

  await pressTestId("near-me");

  expect(await screen.findByText(/430 m away/)).toBeOnTheScreen();
});

test("hides Near me once location is denied", async () => {
  const { location } = await renderApp(FOOD_SEARCH_URL);
  location.requestPermission.mockResolvedValue("denied");

  await pressTestId("near-me");

  expect(screen.queryByTestId("near-me")).toBeNull();
});

test("reports a position request that times out", async () => {
  const { location } = await renderApp(FOOD_SEARCH_URL);
  location.getPosition.mockReturnValue(new Promise(() => {}));

  await pressTestId("near-me");
  await flushUpdates(20_000);

  expect(
    screen.getByText("We couldn't find you. Check that location is on, then try again."),
  ).toBeOnTheScreen();
});

test("keeps the later results when an earlier response arrives last", async () => {
  const fakeApi = createFakeApi();
  const httpAdapter = async (config) => {
    if (config.params?.query === "banh") await new Promise((resolve) => setTimeout(resolve, 2_000));
    return fakeApi(config);
  };
  await renderApp(FOOD_SEARCH_URL, await createTestServices({ httpAdapter }));

  await enterQuery("banh");
  await enterQuery("giang");
  await flushUpdates(2_000);

  expect(screen.getAllByTestId(/^place-hanoi/).map((row) => row.props.testID)).toEqual([
    "place-hanoi-cafe-giang",
  ]);
});

test("shows the card of a pin that is pressed on the outline map", async () => {
  await renderApp(FOOD_SEARCH_URL, await createTestServices({ MapView: OutlineMap }));
  await pressTestId("show-map");
  fireEvent(screen.getByTestId("result-map"), "layout", {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });

  await pressTestId("map-pin-hanoi-banh-mi-25");

  expect(screen.getByTestId("selected-place")).toHaveTextContent(/25 Hàng Cá/);
});

test("adds a stay with its nights to the chosen trip and day", async () => {
  const services = await createTestServices();
  await loadSampleTrip(services);
  const trip = await loadSampleTrip(services);
  await renderApp(HOSTEL_URL, services);

  for (const testID of [
    "add-to-itinerary",
    `option-${trip.id}`,
    "option-2027-03-02",
    "nights-increase",
    "nights-submit",
  ])
    await pressTestId(testID);

  const { items } = await getDatabase(services).read((db) => getItinerary(db, trip.id));
  expect(items).toMatchObject([
    {
      dayId: "2027-03-02",
      kind: "stay",
      nightCount: 2,
      place: { id: "hanoi-old-quarter-view-hanoi-hostel" },
    },
  ]);
});

test("shows a driver the local name", async () => {
  await renderApp("/places/hanoi-cafe-giang");

  await pressTestId("show-to-driver");

  expect(screen.getByTestId("driver-name")).toHaveTextContent("Cà Phê Giảng");
});

test("hands directions to the phone's map app", async () => {
  const { openExternalUrl } = await renderApp(HOSTEL_URL);

  await pressTestId("directions");

  expect(openExternalUrl).toHaveBeenCalledWith("geo:21.03464,105.85095");
});

test("reports that no map app opened", async () => {
  const { openExternalUrl } = await renderApp(HOSTEL_URL);
  openExternalUrl.mockRejectedValue(new Error("No activity found"));

  await pressTestId("directions");

  expect(screen.getByText("No map app could open these directions.")).toBeOnTheScreen();
});
