import { createStore } from "zustand";

import { computeBoundsAround } from "@/domain/geo";
import type { DestinationRef } from "@/domain/itinerary";
import { memoizePerServices, type MapArea, type StoredMapArea } from "@/services";

const AREA_RADIUS_METERS = 10_000;

export interface MapAreaEntry {
  area: MapArea;
  status: "downloading" | "saved" | "failed";
  ratio: number;
  sizeBytes: number;
}

export interface MapAreaState {
  loadStatus: "loading" | "ready" | "error";
  /** By destination id. */
  entries: Record<string, MapAreaEntry>;
}

export function createMapArea(destination: DestinationRef): MapArea {
  return {
    id: destination.id,
    name: destination.name,
    bounds: computeBoundsAround(destination, AREA_RADIUS_METERS),
  };
}

function createStoredEntry({ sizeBytes, isComplete, ...area }: StoredMapArea): [string, MapAreaEntry] {
  return [area.id, { area, sizeBytes, status: isComplete ? "saved" : "failed", ratio: isComplete ? 1 : 0 }];
}

/** Downloads outlive the screen that started them, so their state belongs to the device. */
export const getMapAreaStore = memoizePerServices(({ offlineMaps }) => {
  const store = createStore<MapAreaState>(() => ({ loadStatus: "loading", entries: {} }));
  const downloads = new Map<string, { controller: AbortController; completion: Promise<void> }>();

  function updateEntry(areaId: string, values: Partial<MapAreaEntry>): void {
    store.setState(({ entries }) => ({
      entries: { ...entries, [areaId]: { ...entries[areaId], ...values } },
    }));
  }

  async function loadAreas(): Promise<void> {
    try {
      const storedEntries = Object.fromEntries(
        ((await offlineMaps?.listAreas()) ?? []).map(createStoredEntry),
      );
      store.setState(({ entries }) => ({ loadStatus: "ready", entries: { ...storedEntries, ...entries } }));
    } catch {
      store.setState({ loadStatus: "error" });
    }
  }

  /** Skips an area that is saved or downloading. A cancelled download is not a failure. */
  async function downloadArea(area: MapArea): Promise<void> {
    if (!offlineMaps || downloads.has(area.id) || store.getState().entries[area.id]?.status === "saved")
      return;
    updateEntry(area.id, { area, status: "downloading", ratio: 0, sizeBytes: 0 });
    const controller = new AbortController();
    const completion = offlineMaps.downloadArea(area, {
      signal: controller.signal,
      onProgress: (progress) => updateEntry(area.id, progress),
    });
    downloads.set(area.id, { controller, completion });
    try {
      await completion;
      updateEntry(area.id, { status: "saved" });
    } catch (error) {
      updateEntry(area.id, { status: "failed" });
      if (!controller.signal.aborted) throw error;
    } finally {
      downloads.delete(area.id);
    }
  }

  /** Also cancels the area's download. */
  async function deleteArea(areaId: string): Promise<void> {
    const download = downloads.get(areaId);
    download?.controller.abort();
    await Promise.allSettled([download?.completion]);
    await offlineMaps?.deleteArea(areaId);
    store.setState(({ entries }) => ({
      entries: Object.fromEntries(Object.entries(entries).filter(([id]) => id !== areaId)),
    }));
  }

  void loadAreas();
  return { ...store, loadAreas, downloadArea, deleteArea };
});
