import { screen } from "expo-router/testing-library";

import { renderApp } from "@dev/testing/render-app";
import { createTestServices } from "@dev/testing/services";

test("the summary does not count a map whose download stopped", async () => {
  const services = await createTestServices();
  const bounds = { south: 16, west: 105, north: 21, east: 108 };
  jest.mocked(services.offlineMaps.listAreas).mockResolvedValue([
    { id: "hanoi", name: "Hanoi", bounds, sizeBytes: 2_000, isComplete: true },
    { id: "hue", name: "Hue", bounds, sizeBytes: 0, isComplete: false },
  ]);

  await renderApp("/downloads", services);

  expect(await screen.findByTestId("downloads-summary")).toHaveTextContent(/1 map/);
});
