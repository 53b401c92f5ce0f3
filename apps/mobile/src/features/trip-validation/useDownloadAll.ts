import { useIsMutating, useMutation } from "@tanstack/react-query";
import { t } from "i18next";

import { useDialogs } from "@/components";
import { ApiError } from "@/data/api";
import { getPackDownloads } from "@/data/content";
import { getDatabase } from "@/data/database";
import { listDocuments } from "@/data/repositories/documents";
import { retryTransfer } from "@/data/sync";
import type { MissingDownloads } from "@/domain/trip-validation";
import { useDownloadMapAreas } from "@/features/maps";
import { useServices, type MapArea, type Services } from "@/services";

interface BulkDownload {
  isPending: boolean;
  startDownload(downloads: MissingDownloads): void;
}

/** Returns false if a file is still missing, as it is until its owner has uploaded it. */
async function downloadDocuments(
  services: Services,
  tripId: string,
  documentIds: string[],
): Promise<boolean> {
  await Promise.all(documentIds.map((id) => retryTransfer(services, { tripId, id })));
  const documents = await getDatabase(services).read((db) => listDocuments(db, tripId));
  return documents.every(({ localPath }) => localPath !== null);
}

/** Downloads a trip's missing packs, map areas and shared documents. Screens of one trip share the pending state. */
export function useDownloadAll(tripId: string, mapAreas: MapArea[]): BulkDownload {
  const services = useServices();
  const { showToast } = useDialogs();
  const mapDownload = useDownloadMapAreas();
  const mutationKey = ["download-all", tripId];

  const { mutate } = useMutation({
    mutationKey,
    async mutationFn({ countries, documentIds }: MissingDownloads) {
      if (!services.network.isOnline()) throw new ApiError("offline");
      const [hasAllDocuments] = await Promise.all([
        downloadDocuments(services, tripId, documentIds),
        // The map mutation reports its own failure.
        mapDownload.mutateAsync(mapAreas).catch(() => {}),
        ...countries.map(getPackDownloads(services).downloadPack),
      ]);
      if (!hasAllDocuments) showToast(t("tripCheck.missingDownloads.documentsPending"));
    },
  });
  return { isPending: useIsMutating({ mutationKey }) > 0, startDownload: mutate };
}
