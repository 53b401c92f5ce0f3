import debounce from "lodash.debounce";
import { createStore, type StoreApi } from "zustand";

import { memoizePerServices, type Services } from "@/services";

import { ApiError, getApiClient, REQUEST_TIMEOUT_MS } from "../api";
import { getDatabase } from "../database";
import { createPersistedStore } from "../persisted-store";
import { deletePackRow, savePack } from "../repositories/country-packs";
import { extractBody } from "./requests";
import type { Pack } from "./types";

export interface PackTransfer {
  state: "downloading" | "failed";
  /** Bytes of JSON, after decompression. */
  loadedBytes: number;
}

export interface PackDownloads {
  /** The running or failed transfer of each country. */
  transferStore: StoreApi<Partial<Record<string, PackTransfer>>>;
  /** Joins the country's running download, if it has one. A cancelled download resolves. */
  downloadPack(country: string): Promise<void>;
  cancelDownload(country: string): void;
  deletePack(country: string): Promise<void>;
  /** True if the traveller deleted or cancelled the pack, which then downloads only on request. */
  isDeclined(country: string): boolean;
}

/** Times out after `REQUEST_TIMEOUT_MS` without progress, so that a slow connection can finish. */
async function fetchPack(
  services: Services,
  country: string,
  controller: AbortController,
  onProgress: (loadedBytes: number) => void,
): Promise<Pack> {
  let hasTimedOut = false;
  const restartTimeout = debounce(() => {
    hasTimedOut = true;
    controller.abort();
  }, REQUEST_TIMEOUT_MS);

  restartTimeout();
  try {
    const response = await getApiClient(services).get(`/content/packs/${encodeURIComponent(country)}`, {
      timeout: 0,
      signal: controller.signal,
      onDownloadProgress({ loaded }) {
        restartTimeout();
        onProgress(loaded);
      },
    });
    return extractBody<Pack>(response, "guide");
  } catch (error) {
    throw hasTimedOut ? new ApiError("offline") : error;
  } finally {
    restartTimeout.cancel();
  }
}

function createPackDownloads(services: Services): PackDownloads {
  const database = getDatabase(services);
  const transferStore: PackDownloads["transferStore"] = createStore(() => ({}));
  const declinedStore = createPersistedStore<Record<string, boolean>>(
    services.settingsStorage,
    "declined-packs",
    {},
  );
  const runningDownloads = new Map<string, { controller: AbortController; result: Promise<void> }>();

  const isDeclined = (country: string): boolean => declinedStore.getState()[country] ?? false;
  const setTransfer = (country: string, transfer?: PackTransfer): void =>
    transferStore.setState({ [country]: transfer });

  async function runDownload(country: string, controller: AbortController): Promise<void> {
    setTransfer(country, { state: "downloading", loadedBytes: 0 });
    try {
      const pack = await fetchPack(services, country, controller, (loadedBytes) => {
        // axios throttles progress events, so the last one can arrive after the request has ended.
        if (runningDownloads.has(country)) setTransfer(country, { state: "downloading", loadedBytes });
      });
      await database.write((context) => savePack(context, pack));
      setTransfer(country);
    } catch (error) {
      if (isDeclined(country)) return setTransfer(country);
      setTransfer(country, { state: "failed", loadedBytes: 0 });
      throw error;
    } finally {
      runningDownloads.delete(country);
    }
  }

  function cancelDownload(country: string): void {
    declinedStore.setState({ [country]: true });
    runningDownloads.get(country)?.controller.abort();
  }

  return {
    transferStore,
    isDeclined,
    cancelDownload,
    downloadPack(country) {
      declinedStore.setState({ [country]: false });
      const controller = new AbortController();
      const download = runningDownloads.get(country) ?? {
        controller,
        result: runDownload(country, controller),
      };
      runningDownloads.set(country, download);
      return download.result;
    },
    async deletePack(country) {
      cancelDownload(country);
      await database.write((context) => deletePackRow(context, country));
      setTransfer(country);
    },
  };
}

export const getPackDownloads = memoizePerServices(createPackDownloads);
