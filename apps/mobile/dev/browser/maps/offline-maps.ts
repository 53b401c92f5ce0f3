import { createPersistedStore } from "@/data/persisted-store";
import type { KeyValueStorage, OfflineMaps, StoredMapArea } from "@/services";

const STEP_COUNT = 10;
const STEP_DURATION_MS = 150;
const STEP_SIZE_BYTES = 2_400_000;

/** Simulates Mapbox's downloads. No tile is fetched, and every area has the same size. */
export function createOfflineMapsStandIn(storage: KeyValueStorage, isOnline: () => boolean): OfflineMaps {
  const store = createPersistedStore<{ areas: StoredMapArea[] }>(storage, "map-areas", { areas: [] });
  const listOtherAreas = (areaId: string): StoredMapArea[] =>
    store.getState().areas.filter(({ id }) => id !== areaId);

  return {
    listAreas: async () => store.getState().areas,
    deleteArea: async (areaId) => void store.setState({ areas: listOtherAreas(areaId) }),
    async downloadArea(area, { signal, onProgress }) {
      for (let step = 1; step <= STEP_COUNT; step++) {
        await new Promise((resolve) => setTimeout(resolve, STEP_DURATION_MS));
        if (signal.aborted || !isOnline())
          throw new Error(`Download of area=${area.id} stopped at step=${step}`);
        const sizeBytes = step * STEP_SIZE_BYTES;
        store.setState({
          areas: [...listOtherAreas(area.id), { ...area, sizeBytes, isComplete: step === STEP_COUNT }],
        });
        onProgress({ ratio: step / STEP_COUNT, sizeBytes });
      }
    },
  };
}
