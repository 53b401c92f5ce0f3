import { screen } from "expo-router/testing-library";

import { loadSampleTrip } from "@dev/samples";
import { pressTestId, renderApp } from "@dev/testing/render-app";
import { createTestServices, openMemorySqlite } from "@dev/testing/services";

async function launchApp(url, options) {
  const executeSql = jest.fn(await openMemorySqlite());
  const services = await createTestServices({ executeSql });
  await loadSampleTrip(services, options);
  services.setOnline(false);
  await renderApp(url, services);
  return executeSql;
}

test("a launch on another tab reads everything that the Today card shows", async () => {
  const executeSql = await launchApp("/handbook");
  executeSql.mockClear();

  await pressTestId("tab-index");

  expect(screen.getByTestId("today-budget")).toBeOnTheScreen();
  expect(executeSql).not.toHaveBeenCalled();
});

test("a launch before departure reads no expenses", async () => {
  const executeSql = await launchApp("/", { trip: { startDate: "2027-04-01" } });
  await screen.findByTestId("today-check");

  expect(executeSql).not.toHaveBeenCalledWith(expect.stringContaining('from "expenses"'), expect.anything());
});
