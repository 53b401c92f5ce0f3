import { createOfflineMaps } from "./offline-maps";

const AREA = { id: "hanoi", name: "Hanoi", bounds: { south: 20.9, west: 105.7, north: 21.1, east: 105.9 } };
const COMPLETE_STATUS = {
  state: "complete",
  completedResourceCount: 8,
  requiredResourceCount: 8,
  completedResourceSize: 9_000,
};

/** `emitEvents` receives the listeners of each new pack. */
function createSdk({
  emitEvents = (events) => events.emitProgress(COMPLETE_STATUS),
  configuration = Promise.resolve(),
} = {}) {
  const packs = new Map();
  const manager = {
    createPack: jest.fn(async ({ name, metadata }, onProgress, onError) => {
      if (packs.has(name)) throw new Error(`Offline pack with name ${name} already exists.`);
      let status = { completedResourceCount: 0, requiredResourceCount: 0 };
      packs.set(name, { metadata, status: async () => status });
      setTimeout(() =>
        emitEvents({
          name,
          emitProgress(newStatus) {
            status = newStatus;
            onProgress(null, status);
          },
          emitError: (message) => onError(null, { name, message }),
        }),
      );
    }),
    deletePack: jest.fn(async (name) => void packs.delete(name)),
    getPacks: jest.fn(async () => [...packs.values()]),
    unsubscribe: jest.fn(),
  };
  const offlineMaps = createOfflineMaps({ manager, completeState: "complete", configuration });
  const controller = new AbortController();
  const onProgress = jest.fn();
  const downloadArea = () => offlineMaps.downloadArea(AREA, { signal: controller.signal, onProgress });
  return { manager, offlineMaps, controller, onProgress, downloadArea };
}

test("requests both styles with north-east first and an explicit zoom range", async () => {
  const { manager, downloadArea } = createSdk();

  await downloadArea();

  const region = {
    bounds: [
      [105.9, 21.1],
      [105.7, 20.9],
    ],
    minZoom: 6,
    maxZoom: 14,
  };
  expect(manager.createPack.mock.calls.map(([options]) => options)).toMatchObject([
    { ...region, name: "hanoi:light", styleURL: "mapbox://styles/mapbox/streets-v12" },
    { ...region, name: "hanoi:dark", styleURL: "mapbox://styles/mapbox/dark-v11" },
  ]);
});

test("counts the tiles that both styles share once", async () => {
  const { offlineMaps, downloadArea } = createSdk();

  await downloadArea();

  expect(await offlineMaps.listAreas()).toEqual([{ ...AREA, sizeBytes: 9_000, isComplete: true }]);
});

test("reports finite, non-decreasing progress while the resource count is unknown", async () => {
  const { onProgress, downloadArea } = createSdk({
    emitEvents({ emitProgress }) {
      emitProgress({
        state: "active",
        completedResourceCount: 0,
        requiredResourceCount: 0,
        percentage: null,
      });
      emitProgress(COMPLETE_STATUS);
    },
  });

  await downloadArea();

  expect(onProgress.mock.calls.map(([{ ratio }]) => ratio)).toEqual([0, 0.9, 0.9, 1]);
});

test("rejects with the SDK's message", async () => {
  const { downloadArea } = createSdk({ emitEvents: ({ emitError }) => emitError("Tile count exceeded") });

  await expect(downloadArea()).rejects.toThrow("Download of pack=hanoi:light failed: Tile count exceeded");
});

test("removes the listeners of a failed pack", async () => {
  const { manager, downloadArea } = createSdk({ emitEvents: ({ emitError }) => emitError("Disk full") });

  await Promise.allSettled([downloadArea()]);

  expect(manager.unsubscribe).toHaveBeenCalledWith("hanoi:light");
});

test("lists an area with one finished style as incomplete", async () => {
  const { offlineMaps, downloadArea } = createSdk({
    emitEvents: ({ name, emitProgress, emitError }) =>
      name === "hanoi:light" ? emitProgress(COMPLETE_STATUS) : emitError("Offline"),
  });

  await Promise.allSettled([downloadArea()]);

  expect(await offlineMaps.listAreas()).toMatchObject([{ isComplete: false }]);
});

test("replaces the packs of an earlier download", async () => {
  const { downloadArea } = createSdk();
  await downloadArea();

  await expect(downloadArea()).resolves.toBeUndefined();
});

test("rejects an aborted download", async () => {
  const { controller, downloadArea } = createSdk({ emitEvents: () => controller.abort() });

  await expect(downloadArea()).rejects.toThrow("Download of pack=hanoi:light was aborted");
});

test("deletes both packs of an area", async () => {
  const { offlineMaps, downloadArea } = createSdk();
  await downloadArea();

  await offlineMaps.deleteArea("hanoi");

  expect(await offlineMaps.listAreas()).toEqual([]);
});

test("makes no SDK call before the access token is set", async () => {
  const { manager, offlineMaps, downloadArea } = createSdk({ configuration: new Promise(() => {}) });

  void offlineMaps.listAreas();
  void downloadArea();
  await new Promise((resolve) => setTimeout(resolve));

  expect(Object.values(manager).flatMap((method) => method.mock.calls)).toEqual([]);
});
