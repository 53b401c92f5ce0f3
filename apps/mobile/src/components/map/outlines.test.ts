import { projectToWorld } from "@/domain/geo";

import outlineData from "./outlines.generated.json";

test.each([
  ["Hanoi", { lat: 21.03, lon: 105.85 }, true],
  ["Bali", { lat: -8.5, lon: 115.26 }, true],
  ["the Indian Ocean", { lat: -20, lon: 85 }, false],
])("the outlines around %s match its terrain", (_name, coordinates, isLand) => {
  const { x, y } = projectToWorld(coordinates, outlineData.zoom);

  const isCovered = outlineData.outlines.some(
    ({ box: [left, top, right, bottom] }) => left < x && x < right && top < y && y < bottom,
  );

  expect(isCovered).toBe(isLand);
});
