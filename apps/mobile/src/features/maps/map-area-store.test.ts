import { createTestMapServices } from "@dev/testing/maps";

import { createMapArea, getMapAreaStore } from "./map-area-store";

const AREA = createMapArea({ id: "hanoi", name: "Hanoi", lat: 21.0328, lon: 105.8492 });

function createDevice() {
  const services = createTestMapServices();
  return { offlineMaps: services.offlineMaps, store: getMapAreaStore(services) };
}

test("records the size of a finished download", async () => {
  const { store } = createDevice();

  await store.downloadArea(AREA);

  expect(store.getState().entries.hanoi).toMatchObject({ status: "saved", sizeBytes: 26_214_400 });
});

test("downloads an area once when it is requested during and after its download", async () => {
  const { offlineMaps, store } = createDevice();

  await Promise.all([store.downloadArea(AREA), store.downloadArea(AREA)]);
  await store.downloadArea(AREA);

  expect(offlineMaps.downloadArea).toHaveBeenCalledTimes(1);
});

test("retries a failed download", async () => {
  const { offlineMaps, store } = createDevice();
  offlineMaps.downloadArea.mockRejectedValueOnce(new Error("Disk full"));
  await expect(store.downloadArea(AREA)).rejects.toThrow("Disk full");

  await store.downloadArea(AREA);

  expect(store.getState().entries.hanoi.status).toBe("saved");
});

test("cancels a download without an error", async () => {
  const { offlineMaps, store } = createDevice();
  offlineMaps.downloadArea.mockImplementation(
    (_area, { signal }) => new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
  );

  await Promise.all([store.downloadArea(AREA), store.deleteArea("hanoi")]);

  expect(store.getState().entries).toEqual({});
});

test("shows a download that a restart interrupted as failed", async () => {
  const { offlineMaps, store } = createDevice();
  offlineMaps.listAreas.mockResolvedValue([{ ...AREA, sizeBytes: 100, isComplete: false }]);

  await store.loadAreas();

  expect(store.getState().entries.hanoi.status).toBe("failed");
});

test("keeps an area whose deletion fails", async () => {
  const { offlineMaps, store } = createDevice();
  await store.downloadArea(AREA);
  offlineMaps.deleteArea.mockRejectedValue(new Error("Store is locked"));

  await expect(store.deleteArea("hanoi")).rejects.toThrow("Store is locked");
  expect(store.getState().entries.hanoi.status).toBe("saved");
});
