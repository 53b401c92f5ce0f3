import { useContentRefresh } from "@/data/content";
import { useTrips } from "@/features/trips";

/** Keeps the rate table and the packs of every trip's countries on the phone. */
export function useAutomaticDownloads(): void {
  const entries = useTrips().data;
  useContentRefresh(entries && [...new Set(entries.flatMap(({ trip }) => trip.countries))].sort());
}
