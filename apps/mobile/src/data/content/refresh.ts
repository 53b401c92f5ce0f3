import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useIsOnline, useServices, type Services } from "@/services";

import { getDatabase } from "../database";
import { getQueryClient } from "../queries";
import { listPackSummaries } from "../repositories/country-packs";
import { REMOTE_CONTENT_KEY } from "./content-state";
import { RESOURCE_ENDPOINTS } from "./endpoints";
import { getPackDownloads } from "./pack-downloads";
import { isPackCurrent } from "./pack-hooks";
import { refreshRateTable } from "./rates";
import { buildResourceOptions } from "./useResource";

const RETRY_INTERVAL_MS = 60_000;

/** Downloads the missing and outdated packs of `countryCodes`, except those that the traveller declined. */
export async function refreshPacks(services: Services, countryCodes: readonly string[]): Promise<void> {
  const downloads = getPackDownloads(services);
  const { items: countries } = await getQueryClient(services).fetchQuery(
    buildResourceOptions(services, RESOURCE_ENDPOINTS.countries),
  );
  const packs = await getDatabase(services).read(listPackSummaries);
  const dueCountries = countries.filter((country) => {
    const pack = packs.find((summary) => summary.country === country.code);
    return countryCodes.includes(country.code) && !isPackCurrent(pack, country);
  });

  // Packs download one at a time, so that a weak signal completes some of them instead of none.
  for (const { code } of dueCountries) {
    if (!downloads.isDeclined(code)) await downloads.downloadPack(code);
  }
}

/** A request can time out without the phone going offline, and then no reconnection repeats it. */
function retryFailedRequests(services: Services): Promise<void> {
  return getQueryClient(services).refetchQueries(
    { queryKey: [REMOTE_CONTENT_KEY], type: "active", predicate: ({ state }) => state.status === "error" },
    { cancelRefetch: false },
  );
}

/** Refreshes the rate table and the packs of `countryCodes` at launch, on reconnecting and on returning to the app. */
export function useContentRefresh(countryCodes: readonly string[] | undefined): void {
  const services = useServices();
  const isEnabled = useIsOnline() && countryCodes !== undefined;
  const { refetch } = useQuery({
    queryKey: ["content-refresh", countryCodes],
    queryFn: () => Promise.all([refreshRateTable(services), refreshPacks(services, countryCodes ?? [])]),
    refetchInterval: ({ state }) => (state.status === "error" ? RETRY_INTERVAL_MS : false),
    notifyOnChangeProps: [],
    enabled: isEnabled,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active" || !isEnabled) return;
      void refetch({ cancelRefetch: false });
      void retryFailedRequests(services);
    });
    return () => subscription.remove();
  }, [isEnabled, refetch, services]);
}
