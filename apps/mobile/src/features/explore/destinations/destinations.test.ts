import { formatBestMonths } from "./best-months";
import { listDirectDestinations } from "./suggestions";

test.each([
  [[2, 3, 4], "Feb – Apr"],
  [[1, 2, 11, 12], "Nov – Feb"],
  [[3, 4, 10], "Mar – Apr, Oct"],
  [[1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12], "All year"],
])("formats months %j as %s", (months, expected) => {
  expect(formatBestMonths(months)).toBe(expected);
});

function listSuggestions(routes) {
  const network = {
    destinations: [..."abc"].map((id) => ({ id })),
    stops: [..."abc"].map((id) => ({ id, destinationId: id })),
    routes: routes.map((route) => ({ fromStopId: "a", borderCrossingId: null, ...route })),
    borderCrossings: [{ id: "closed-border", status: "closed" }],
  };
  return listDirectDestinations(network, "a").map(({ destination, route }) => [
    destination.id,
    route.durationMin,
  ]);
}

test("suggests each destination once, by its fastest ride", () => {
  const routes = [
    { toStopId: "b", durationMin: 300 },
    { toStopId: "b", durationMin: 200 },
    { toStopId: "c", durationMin: 60 },
  ];

  expect(listSuggestions(routes)).toEqual([
    ["c", 60],
    ["b", 200],
  ]);
});

test("does not suggest a destination behind a closed border", () => {
  expect(listSuggestions([{ toStopId: "b", durationMin: 60, borderCrossingId: "closed-border" }])).toEqual(
    [],
  );
});
