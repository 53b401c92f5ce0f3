export { formatMissingDownloads } from "./describe-finding";
export { prefetchCheckInputs } from "./inputs";
export { openTripCheck } from "./navigation";
export { TripCheckBanner } from "./TripCheckBanner";
export { TripCheckScreen } from "./TripCheckScreen";
export { useDownloadAll } from "./useDownloadAll";
export { useTripCheck, type TripCheck } from "./useTripCheck";
