import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { t } from "i18next";
import { useMemo } from "react";
import { useStore } from "zustand";

import { useDialogs } from "@/components";
import { ApiError } from "@/data/api";
import type { DestinationRef } from "@/domain/itinerary";
import { useServices, type MapArea } from "@/services";

import { createMapArea, getMapAreaStore, type MapAreaState } from "./map-area-store";

export function useMapAreaState(): MapAreaState {
  return useStore(getMapAreaStore(useServices()));
}

/** An incomplete area takes storage, so it is in `sizeBytes` but not in `count`. */
export function useMapAreaTotals(): { count: number; sizeBytes: number } {
  const entries = Object.values(useMapAreaState().entries);
  return {
    count: entries.filter(({ status }) => status === "saved").length,
    sizeBytes: entries.reduce((total, entry) => total + entry.sizeBytes, 0),
  };
}

/** Returns the areas of `destinations` that are not saved yet; none in a build without offline maps. */
export function useMissingMapAreas(destinations: readonly DestinationRef[]): MapArea[] {
  const { offlineMaps } = useServices();
  const { loadStatus, entries } = useMapAreaState();
  return useMemo(() => {
    if (!offlineMaps || loadStatus === "loading") return [];
    return destinations.filter(({ id }) => entries[id]?.status !== "saved").map(createMapArea);
  }, [offlineMaps, loadStatus, entries, destinations]);
}

/** Shows a toast if the phone is offline or a download fails. */
export function useDownloadMapAreas(): UseMutationResult<void, Error, readonly MapArea[]> {
  const services = useServices();
  const { showToast } = useDialogs();
  return useMutation({
    meta: { handlesError: true },
    async mutationFn(areas: readonly MapArea[]) {
      if (!services.network.isOnline()) throw new ApiError("offline");
      await Promise.all(areas.map(getMapAreaStore(services).downloadArea));
    },
    onError: () =>
      showToast(t(services.network.isOnline() ? "maps.areas.downloadFailed" : "common.errors.offline")),
  });
}
