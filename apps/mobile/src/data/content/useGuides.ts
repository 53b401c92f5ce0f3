import { useQueries } from "@tanstack/react-query";

import { useIsOnline, useServices } from "@/services";

import { getRequestFailure, resolveContentState, type ContentQuery } from "./content-state";
import { RESOURCE_ENDPOINTS } from "./endpoints";
import { useSavedQuery } from "./saved-content";
import type { Guide } from "./types";
import { buildResourceOptions } from "./useResource";

/** Returns the guides of `countries` that are on the phone so far, in that order, and requests them if `isNeeded`. */
export function useGuides(countries: string[], { isNeeded = true } = {}): ContentQuery<Guide[]> {
  const services = useServices();
  const isOnline = useIsOnline();
  const requests = useQueries({
    queries: countries.map((country) => ({
      ...buildResourceOptions(services, RESOURCE_ENDPOINTS.guide, country),
      enabled: isOnline && isNeeded,
    })),
  });
  const saved = useSavedQuery({
    key: `guides/${countries.join()}`,
    selectData(content) {
      const guides = countries.flatMap(
        (country) => RESOURCE_ENDPOINTS.guide.findSaved(content, country) ?? [],
      );
      return guides.length > 0 ? guides : null;
    },
  });
  const failure = getRequestFailure(isOnline, requests.find(({ isError }) => isError)?.error ?? null);
  return {
    ...resolveContentState({ failure, remoteData: undefined, savedData: saved.isError ? null : saved.data }),
    isFetching: requests.some(({ isFetching }) => isFetching),
    refetch: async () => void (await Promise.all([saved, ...requests].map((query) => query.refetch()))),
  };
}
