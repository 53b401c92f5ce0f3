import { buildFixturePack, FIXTURE_CONTENT } from "@dev/fake-api/content";

import { getPackDownloads } from "./pack-downloads";
import { refreshPacks } from "./refresh";
import { loadSavedContent } from "./saved-content";
import { createContentDevice, deferNextResponse, stubNextResponse } from "./testing/device";

const UPDATED_PACK = { ...buildFixturePack("VN"), version: 2, places: [] };

let services;
let downloads;
const listVersions = async () => {
  await loadSavedContent(services);
  return services.executeSql("select country, version from country_packs order by country", []);
};

beforeEach(async () => {
  services = await createContentDevice();
  downloads = getPackDownloads(services);
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test("an update replaces the pack's content", async () => {
  await downloads.downloadPack("VN");
  await loadSavedContent(services);
  stubNextResponse(services, UPDATED_PACK);
  await downloads.downloadPack("VN");

  expect((await loadSavedContent(services)).places).toEqual([]);
});

test("a truncated update keeps the old pack", async () => {
  await downloads.downloadPack("VN");
  stubNextResponse(services, JSON.stringify(UPDATED_PACK).slice(0, 500));

  await expect(downloads.downloadPack("VN")).rejects.toMatchObject({ kind: "offline" });
  expect(await listVersions()).toEqual([["VN", 1]]);
});

test("an update whose write fails keeps the old pack", async () => {
  await downloads.downloadPack("VN");
  await services.executeSql(
    "create trigger fail after update on country_packs begin select raise(fail, 'disk is full'); end",
    [],
  );
  stubNextResponse(services, UPDATED_PACK);

  await expect(downloads.downloadPack("VN")).rejects.toThrow();
  expect(await listVersions()).toEqual([["VN", 1]]);
});

test("concurrent downloads of one country share a request", async () => {
  await Promise.all([downloads.downloadPack("VN"), downloads.downloadPack("VN")]);

  expect(services.httpAdapter).toHaveBeenCalledTimes(1);
});

test("a download fails after 15 s without progress", async () => {
  deferNextResponse(services);
  const result = downloads.downloadPack("VN").catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject({ kind: "offline" });
});

test("a download that makes progress outlasts the timeout", async () => {
  const request = deferNextResponse(services);
  const result = downloads.downloadPack("VN");
  await jest.advanceTimersByTimeAsync(10_000);
  request.config.onDownloadProgress({ loaded: 100 });
  await jest.advanceTimersByTimeAsync(10_000);
  request.sendResponse();
  await result;

  expect(await listVersions()).toEqual([["VN", 1]]);
});

test("deleting a pack cancels its update", async () => {
  await downloads.downloadPack("VN");
  const request = deferNextResponse(services);
  const update = downloads.downloadPack("VN");
  await jest.advanceTimersByTimeAsync(1);
  await downloads.deletePack("VN");
  request.sendResponse();
  await update;

  expect(await listVersions()).toEqual([]);
});

test("a refresh downloads the requested countries that the server has", async () => {
  await refreshPacks(services, ["LA", "JP", "TH"]);

  expect(await listVersions()).toEqual([
    ["LA", 1],
    ["TH", 1],
  ]);
});

test("a refresh updates an outdated pack", async () => {
  await downloads.downloadPack("VN");
  stubNextResponse(services, { items: [{ ...FIXTURE_CONTENT.countries[0], packVersion: 2 }] });
  stubNextResponse(services, UPDATED_PACK);
  await refreshPacks(services, ["VN"]);

  expect(await listVersions()).toEqual([["VN", 2]]);
});

test("a refresh after a restart skips a pack that the traveller deleted", async () => {
  await downloads.downloadPack("VN");
  await downloads.deletePack("VN");
  await refreshPacks({ ...services }, ["VN", "TH"]);

  expect(await listVersions()).toEqual([["TH", 1]]);
});
