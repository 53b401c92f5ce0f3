import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useServices } from "@/services";

import { countryPacks } from "../database";
import { useLocalQuery } from "../queries";
import { listPackSummaries, type PackSummary } from "../repositories/country-packs";
import { useCountries } from "./hooks";
import { getPackDownloads } from "./pack-downloads";
import type { Country } from "./types";

export interface PackStatus {
  /** A failed update is `outdated`, because the previous pack is still usable. */
  state: "loading" | "missing" | "downloading" | "failed" | "saved" | "outdated";
  /** The downloaded fraction, from 0 to 1. */
  ratio: number;
  /** The size on the phone; null if the pack is missing and the server has never been reached. */
  sizeBytes: number | null;
}

export function isPackCurrent(pack: PackSummary | undefined, country: Country | undefined): boolean {
  return pack !== undefined && pack.version >= (country?.packVersion ?? 0);
}

export function usePacks(): UseQueryResult<PackSummary[]> {
  return useLocalQuery({ queryKey: ["country-packs"], tables: [countryPacks], read: listPackSummaries });
}

export function usePackStatus(countryCode: string): PackStatus {
  const transfer = useStore(
    getPackDownloads(useServices()).transferStore,
    (transfers) => transfers[countryCode],
  );
  const { data: packs, isPending } = usePacks();
  const pack = packs?.find((summary) => summary.country === countryCode);
  const country = useCountries().data?.find(({ code }) => code === countryCode);
  const sizeBytes = pack?.sizeBytes ?? country?.packSizeBytes ?? null;

  if (transfer?.state === "downloading") {
    const ratio = country ? Math.min(1, transfer.loadedBytes / country.packSizeBytes) : 0;
    return { state: "downloading", ratio, sizeBytes };
  }
  if (isPending) return { state: "loading", ratio: 0, sizeBytes };
  if (!pack) return { state: transfer ? "failed" : "missing", ratio: 0, sizeBytes };
  return { state: isPackCurrent(pack, country) ? "saved" : "outdated", ratio: 1, sizeBytes };
}

/** Returns the countries whose download is running or has failed. */
export function useTransferringCountries(): string[] {
  const transfers = useStore(getPackDownloads(useServices()).transferStore);
  return Object.keys(transfers).filter((country) => transfers[country] !== undefined);
}

export function useDownloadPack(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: getPackDownloads(useServices()).downloadPack });
}

export function useDeletePack(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: getPackDownloads(useServices()).deletePack });
}
