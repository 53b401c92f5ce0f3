import { AxiosError, getAdapter, type AxiosAdapter } from "axios";

import type { Network } from "@/services";

import { createFakeApi } from "../fake-api";
import { devSettings, simulateDelay } from "./settings";

export const apiUrl =
  devSettings.getState().apiUrl || (process.env.EXPO_PUBLIC_API_URL ?? "http://127.0.0.1:8000");

export const network: Network = {
  isOnline: () => navigator.onLine && !devSettings.getState().isOffline,
  subscribe(listener) {
    const controller = new AbortController();
    for (const event of ["online", "offline"])
      window.addEventListener(event, listener, { signal: controller.signal });
    const unsubscribe = devSettings.subscribe((settings, previous) => {
      if (settings.isOffline !== previous.isOffline) listener();
    });
    return () => {
      controller.abort();
      unsubscribe();
    };
  },
};

const realAdapter = getAdapter("xhr");
const fakeAdapter = createFakeApi();

/** Applies the dev panel's switches, then calls the real server or the fake API. */
export const httpAdapter: AxiosAdapter = async (config) => {
  const { hasApiDelay, hasApiError, usesFakeApi } = devSettings.getState();
  if (hasApiDelay) await simulateDelay();
  if (!network.isOnline()) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  if (hasApiError) return { status: 503, statusText: "Service Unavailable", data: "", headers: {}, config };
  return usesFakeApi ? fakeAdapter(config) : realAdapter(config);
};
