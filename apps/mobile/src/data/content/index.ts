export type { PackSummary } from "../repositories/country-packs";
export { MAX_PAGE_SIZE, NEARBY_RADIUS_METERS } from "./endpoints";
export * from "./hooks";
export { createItemPlace } from "./item-place";
export { getPackDownloads } from "./pack-downloads";
export {
  useDeletePack,
  useDownloadPack,
  usePacks,
  usePackStatus,
  useTransferringCountries,
  type PackStatus,
} from "./pack-hooks";
export { useRateTable } from "./rates";
export { useContentRefresh } from "./refresh";
export { loadSavedContent, prefetchSavedContent, useSavedContent } from "./saved-content";
export { searchDestinations } from "./search";
export type * from "./types";
export { useCountryOptions, type CountryOption } from "./useCountryOptions";
export { SEARCH_DEBOUNCE_MS, useDebouncedQuery } from "./useDebouncedQuery";
export { useEstimateFormatter } from "./useEstimateFormatter";
export { useGuides } from "./useGuides";
export type { ContentQuery } from "./content-state";
export type { PagedContentQuery } from "./usePagedList";
