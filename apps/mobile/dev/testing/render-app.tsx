import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";

import type { Trip } from "@/data/repositories/trips";
import { ServicesContext } from "@/services";

import { loadSampleTrip, type SampleOptions } from "../samples";
import { createTestServices, type TestServices } from "./services";

/** Renders the real routes at `initialUrl`. The router's testing library turns on fake timers. */
export async function renderApp(initialUrl = "/", services?: TestServices): Promise<TestServices> {
  const appServices = services ?? (await createTestServices());
  renderRouter("./src/app", {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={appServices}>{children}</ServicesContext>,
  });
  await flushUpdates();
  return appServices;
}

/** Loads a sample trip and renders `/trips/{id}/{path}`. */
export async function renderTrip(
  path: string,
  options?: SampleOptions,
): Promise<{ services: TestServices; trip: Trip }> {
  const services = await createTestServices();
  const trip = await loadSampleTrip(services, options);
  await renderApp(`/trips/${trip.id}/${path}`, services);
  return { services, trip };
}

/** Runs pending promises and the timers that are due within `durationMs`. */
export async function flushUpdates(durationMs = 10): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressTestId(testID: string): Promise<void> {
  fireEvent.press(await screen.findByTestId(testID));
  await flushUpdates();
}

export async function enterText(testID: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByTestId(testID), text);
  await flushUpdates();
}

/** Sets the `DateField` or `TimeField` with `testID` to `value`. */
export async function pickDateTime(testID: string, value: string): Promise<void> {
  await pressTestId(testID);
  await enterText("picker-input", value);
  await pressTestId("picker-done");
}
