import type { offlineManager } from "@rnmapbox/maps";
import type { ColorScheme } from "@slowboat/tokens";

import { groupByKey } from "@/domain/collections";
import { getCorners } from "@/domain/geo";
import type { MapArea, MapDownloadOptions, OfflineMaps } from "@/services";

import { convertToPosition } from "./geojson";
import { STYLE_URLS } from "./mapbox-settings";

/** Matches Mapbox's 6-10 and 11-14 tile packs. The next range would exhaust its limit of 750 packs. */
const ZOOM_RANGE = { minZoom: 6, maxZoom: 14 };
/** An area has one pack per scheme. The second adds only its style, hence its small share of the progress. */
const PACK_STEPS = [
  { scheme: "light", startRatio: 0, endRatio: 0.9 },
  { scheme: "dark", startRatio: 0.9, endRatio: 1 },
] as const;

interface OfflineSdk {
  manager: Pick<typeof offlineManager, "createPack" | "deletePack" | "getPacks" | "unsubscribe">;
  /** A string at runtime, although the SDK types a pack's state as a number. */
  completeState: string | number;
  /** Resolves once the access token is set. */
  configuration: Promise<void>;
}

function getPackName(areaId: string, scheme: ColorScheme): string {
  return `${areaId}:${scheme}`;
}

/** The SDK's own `percentage` is null or NaN while `requiredResourceCount` is 0. */
function computeRatio(status: { completedResourceCount: number; requiredResourceCount: number }): number {
  return status.requiredResourceCount > 0 ? status.completedResourceCount / status.requiredResourceCount : 0;
}

export function createOfflineMaps({ manager, completeState, configuration }: OfflineSdk): OfflineMaps {
  async function downloadPack(
    area: MapArea,
    scheme: ColorScheme,
    { signal, onProgress }: MapDownloadOptions,
  ): Promise<void> {
    const name = getPackName(area.id, scheme);
    const [northEast, southWest] = getCorners(area.bounds).map(convertToPosition);
    try {
      await new Promise<void>((resolve, reject) => {
        const rejectIfAborted = (): void => {
          if (signal.aborted) reject(new Error(`Download of pack=${name} was aborted`));
        };
        manager
          .createPack(
            {
              name,
              styleURL: STYLE_URLS[scheme],
              bounds: [northEast, southWest],
              ...ZOOM_RANGE,
              metadata: { area },
            },
            (_, status) => {
              onProgress({ ratio: computeRatio(status), sizeBytes: status.completedResourceSize ?? 0 });
              if (status.state === completeState) resolve();
            },
            (_, { message }) => reject(new Error(`Download of pack=${name} failed: ${message}`)),
          )
          // The SDK ignores the deletion of a pack that it is still creating, so an abort waits for it.
          .then(() => {
            signal.addEventListener("abort", rejectIfAborted);
            rejectIfAborted();
          }, reject);
      });
    } finally {
      // The SDK keeps a failed pack's listeners.
      manager.unsubscribe(name);
    }
  }

  async function deleteArea(areaId: string): Promise<void> {
    await configuration;
    for (const { scheme } of PACK_STEPS) await manager.deletePack(getPackName(areaId, scheme));
  }

  return {
    deleteArea,

    async downloadArea(area, { signal, onProgress }) {
      // createPack rejects a name that exists.
      await deleteArea(area.id);
      let sizeBytes = 0;
      for (const { scheme, startRatio, endRatio } of PACK_STEPS) {
        await downloadPack(area, scheme, {
          signal,
          onProgress(progress) {
            sizeBytes = Math.max(sizeBytes, progress.sizeBytes);
            onProgress({ ratio: startRatio + progress.ratio * (endRatio - startRatio), sizeBytes });
          },
        });
      }
    },

    async listAreas() {
      await configuration;
      const packs = await Promise.all(
        (await manager.getPacks()).map(async (pack) => ({
          area: pack.metadata.area as MapArea,
          status: await pack.status(),
        })),
      );
      return [...groupByKey(packs, ({ area }) => area.id).values()].map((areaPacks) => ({
        ...areaPacks[0].area,
        sizeBytes: Math.max(...areaPacks.map(({ status }) => status.completedResourceSize ?? 0)),
        isComplete: areaPacks.filter(({ status }) => computeRatio(status) >= 1).length === PACK_STEPS.length,
      }));
    },
  };
}
