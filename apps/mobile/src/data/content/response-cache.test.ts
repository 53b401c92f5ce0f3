import { RESOURCE_ENDPOINTS } from "./endpoints";
import { fetchContent } from "./requests";
import { getResponseCache } from "./response-cache";
import { createContentDevice, stubNextResponse } from "./testing/device";

const BODY = { items: [{ name: "Source" }] };

let services;
const fetchCredits = (device = services) => fetchContent(device, RESOURCE_ENDPOINTS.credits);
const listKeys = () =>
  getResponseCache(services)
    .listEntries()
    .map(({ key }) => key);
const saveResponse = (key, endpointPath, length = 1) =>
  getResponseCache(services).saveResponse({ key, endpointPath, etag: null }, "x".repeat(length));

beforeEach(async () => {
  services = await createContentDevice();
});

test("sends the cached ETag", async () => {
  stubNextResponse(services, BODY, { headers: { etag: 'W/"1"' } });
  await fetchCredits();
  await fetchCredits();

  expect(services.httpAdapter.mock.lastCall[0].headers["If-None-Match"]).toBe('W/"1"');
});

test("answers status 304 with the body cached before a restart", async () => {
  stubNextResponse(services, BODY, { headers: { etag: 'W/"1"' } });
  await fetchCredits();
  stubNextResponse(services, "", { status: 304 });

  expect(await fetchCredits({ ...services })).toEqual({ items: [{ name: "Source" }] });
});

test("treats a captive portal's JSON as offline", async () => {
  stubNextResponse(services, { loginUrl: "/portal" });

  await expect(fetchCredits()).rejects.toMatchObject({ kind: "offline" });
  expect(listKeys()).toEqual([]);
});

test("returns a response that cannot be cached", async () => {
  services.cacheStorage.setItem = () => {
    throw new Error("ENOSPC");
  };
  stubNextResponse(services, BODY);

  expect(await fetchCredits()).toEqual({ items: [{ name: "Source" }] });
});

test("evicts the oldest response beyond the length limit", () => {
  for (const key of ["a", "b", "c"]) saveResponse(key, "/content/feed", 1_200_000);

  expect(listKeys()).toEqual(["b", "c"]);
  expect(services.cacheStorage.getItem("a")).toBeNull();
});

test("evicts search results before an older guide", () => {
  saveResponse("guide", "/content/guides/{country}");
  for (let index = 0; index < 150; index++) saveResponse(`search-${index}`, "/search/places");

  expect(listKeys().slice(0, 2)).toEqual(["guide", "search-1"]);
});
