import { createStore, type StoreApi } from "zustand";

import { memoizePerServices, type Services } from "@/services";

import { sendTransferRequest } from "../api/transfer";
import { getDatabase } from "../database";
import { createPersistedStore } from "../persisted-store";
import { deletePackRow, savePack } from "../repositories/country-packs";
import { extractBody } from "./requests";
import type { Pack } from "./types";

interface PackTransfer {
  state: "downloading" | "failed";
  /** Bytes of JSON, after decompression. */
  loadedBytes: number;
}

interface PackDownloads {
  /** The running or failed transfer of each country. */
  transferStore: StoreApi<Partial<Record<string, PackTransfer>>>;
  /** Joins the country's running download, if it has one. A cancelled download resolves. */
  downloadPack(country: string): Promise<void>;
  cancelDownload(country: string): void;
  deletePack(country: string): Promise<void>;
  /** True if the traveller deleted or cancelled the pack, which then downloads only on request. */
  isDeclined(country: string): boolean;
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

  const setTransfer = (country: string, transfer?: PackTransfer): void =>
    transferStore.setState({ [country]: transfer });

  async function runDownload(country: string, signal: AbortSignal): Promise<void> {
    setTransfer(country, { state: "downloading", loadedBytes: 0 });
    try {
      const response = await sendTransferRequest(
        services,
        { url: `/content/packs/${encodeURIComponent(country)}` },
        {
          direction: "download",
          onProgress: (loadedBytes) => setTransfer(country, { state: "downloading", loadedBytes }),
          signal,
        },
      );
      const pack = extractBody<Pack>(response, "guide");
      await database.write((context) => savePack(context, pack));
      setTransfer(country);
    } catch (error) {
      if (signal.aborted) return setTransfer(country);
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
    isDeclined: (country) => declinedStore.getState()[country] ?? false,
    cancelDownload,
    downloadPack(country) {
      declinedStore.setState({ [country]: false });
      const controller = new AbortController();
      const download = runningDownloads.get(country) ?? {
        controller,
        result: runDownload(country, controller.signal),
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
