import { useStore } from "zustand";

import { selectRateTable, type RateTable } from "@/domain/money";
import { memoizePerServices, useServices, type Services } from "@/services";

import { getApiClient } from "../api";
import { createPersistedStore } from "../persisted-store";
import { buildConditionalHeaders, extractBody, NOT_MODIFIED_STATUS } from "./requests";

// The table is not in the response cache, because eviction would turn the rates back to the bundled ones.
const getRateStore = memoizePerServices(({ cacheStorage }) =>
  createPersistedStore<{ table: RateTable | null; etag: string | null }>(cacheStorage, "rates", {
    table: null,
    etag: null,
  }),
);

/** Returns the newest of the downloaded table and the bundled one. */
export function useRateTable(): RateTable {
  return useStore(getRateStore(useServices()), ({ table }) => selectRateTable(table));
}

export async function refreshRateTable(services: Services): Promise<void> {
  const store = getRateStore(services);
  const response = await getApiClient(services).get("/content/rates", {
    headers: buildConditionalHeaders(store.getState().etag),
  });
  if (response.status === NOT_MODIFIED_STATUS) return;
  store.setState({ table: extractBody<RateTable>(response, "perUsd"), etag: response.headers.etag ?? null });
}
