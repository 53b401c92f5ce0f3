import { act } from "@testing-library/react-native";

import {
  getPackDownloads,
  useContentRefresh,
  useDestinationSearch,
  useGuide,
  usePlace,
  usePlaceSearch,
  useRateTable,
  useSavedContent,
} from ".";
import { refreshRateTable } from "./rates";
import {
  advanceTime,
  createContentDevice,
  deferNextResponse,
  renderContentHook,
  stubNextResponse,
} from "./testing/device";

let services;
const listIds = ({ current }) => current.data.map(({ id }) => id);
const downloadVietnam = () => getPackDownloads(services).downloadPack("VN");

async function typeQuery(hook, query) {
  hook.rerender({ query });
  await advanceTime(250);
  await advanceTime();
}

beforeEach(async () => {
  jest.useRealTimers();
  services = await createContentDevice();
  jest.useFakeTimers();
});

test("shows a saved guide while its request is pending", async () => {
  await downloadVietnam();
  deferNextResponse(services);
  const { result } = await renderContentHook(services, useGuide, "VN");

  expect(result.current).toMatchObject({ status: "ready", isFetching: true, data: { name: "Vietnam" } });
});

test("falls back to a saved guide when the server fails", async () => {
  await downloadVietnam();
  stubNextResponse(services, "", { status: 503 });
  const { result } = await renderContentHook(services, useGuide, "VN");

  expect(result.current).toMatchObject({ status: "saved", data: { name: "Vietnam" } });
});

test("reports an unknown id as not found", async () => {
  const { result } = await renderContentHook(services, usePlace, "unknown");

  expect(result.current.status).toBe("notFound");
});

test("reports a search as offline when the phone has no content", async () => {
  services.setOnline(false);
  const { result } = await renderContentHook(services, usePlaceSearch, { query: "pho" });

  expect(result.current).toMatchObject({ status: "offline", data: undefined });
});

test("reports an empty saved result when no place of a pack matches", async () => {
  await downloadVietnam();
  services.setOnline(false);
  const { result } = await renderContentHook(services, usePlaceSearch, { query: "zzzzzz" });

  expect(result.current).toMatchObject({ status: "saved", data: [] });
});

test.each([
  ["bangkok", "offline"],
  ["hanoi", "saved"],
])(
  "reports a search without matches in %s as %s when only Vietnam is saved",
  async (destinationId, status) => {
    await downloadVietnam();
    services.setOnline(false);
    const { result } = await renderContentHook(services, usePlaceSearch, { destinationId, query: "zzzzzz" });

    expect(result.current.status).toBe(status);
  },
);

test("searches the results of an earlier query offline after a restart", async () => {
  (await renderContentHook(services, usePlaceSearch, { query: "hostel" })).unmount();
  services.setOnline(false);
  const { result } = await renderContentHook({ ...services }, usePlaceSearch, { query: "sloth" });

  expect(listIds(result)).toEqual(["bangkok-sloth-hostel-khaosan"]);
});

test("asks the server once the connection returns", async () => {
  services.setOnline(false);
  const { result } = await renderContentHook(services, useGuide, "VN");
  act(() => services.setOnline(true));
  await advanceTime();

  expect(result.current.status).toBe("ready");
});

test("sends one request for text that is typed without a pause", async () => {
  const hook = await renderContentHook(services, useDestinationSearch, { query: "" });
  hook.rerender({ query: "h" });
  await advanceTime(200);
  await typeQuery(hook, "hue");

  expect(services.httpAdapter.mock.calls.map(([{ params }]) => params.query)).toEqual(["", "hue"]);
});

test("ignores a slow response to an earlier query", async () => {
  const slowRequest = deferNextResponse(services);
  const hook = await renderContentHook(services, useDestinationSearch, { query: "hanoi" });
  await typeQuery(hook, "saigon");
  slowRequest.sendResponse();
  await advanceTime();

  expect(listIds(hook.result)).toEqual(["ho-chi-minh-city"]);
});

test.each([true, false])("loads a second page with isOnline=%s", async (isOnline) => {
  await downloadVietnam();
  services.setOnline(isOnline);
  const { result } = await renderContentHook(services, usePlaceSearch, { category: "food", limit: 3 });
  expect(result.current.data).toHaveLength(3);

  act(() => result.current.loadMore());
  await advanceTime();

  expect(result.current.data).toHaveLength(4);
});

test("reads saved content without a request", async () => {
  await downloadVietnam();
  services.httpAdapter.mockClear();
  const { result } = await renderContentHook(services, () => useSavedContent().data);

  expect(result.current.packCountries).toEqual(["VN"]);
  expect(services.httpAdapter).not.toHaveBeenCalled();
});

test("downloads a trip's pack once the connection returns", async () => {
  services.setOnline(false);
  await renderContentHook(services, useContentRefresh, ["LA"]);
  const { result } = await renderContentHook(services, () => useSavedContent().data);
  act(() => services.setOnline(true));
  await advanceTime();

  expect(result.current.packCountries).toEqual(["LA"]);
});

test("uses a refreshed rate table after a restart", async () => {
  stubNextResponse(services, { date: "2027-03-01", source: "Test", perUsd: { VND: "30000" } });
  await refreshRateTable(services);
  const { result } = await renderContentHook({ ...services }, useRateTable);

  expect(result.current.perUsd.VND).toBe("30000");
});
