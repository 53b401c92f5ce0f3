import { createStore, useStore } from "zustand";

import { memoizePerServices, useServices } from "@/services";

import { useLocalQuery } from "../queries";
import type { Trip } from "../repositories/trips";
import { countUnsent, type UnsentCounts } from "./counts";
import type { BlockedTrip } from "./discovery";
import { SYNC_TABLES } from "./tables";

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the latest sync failed; null after a success. */
  error: unknown;
  blockedTrips: BlockedTrip[];
}

export interface TripSyncStatus {
  state: "local" | "pending" | "synced" | "conflict";
  /** Queued changes plus files that are not uploaded yet. */
  pendingCount: number;
}

export const getSyncStatusStore = memoizePerServices(() =>
  createStore<SyncStatus>(() => ({ isSyncing: false, error: null, blockedTrips: [] })),
);

export function useSyncStatus<Value>(selectValue: (status: SyncStatus) => Value): Value {
  return useStore(getSyncStatusStore(useServices()), selectValue);
}

export function getTripSyncStatus({ queuedCount, rejectedCount, uploadCount }: UnsentCounts): TripSyncStatus {
  const pendingCount = queuedCount + uploadCount;
  if (rejectedCount > 0) return { state: "conflict", pendingCount };
  return { state: pendingCount > 0 ? "pending" : "synced", pendingCount };
}

/** Returns undefined while loading. */
export function useTripSyncStatus({
  id,
  accountId,
}: Pick<Trip, "id" | "accountId">): TripSyncStatus | undefined {
  const { data } = useLocalQuery({
    queryKey: ["tripSyncStatus", id],
    tables: SYNC_TABLES.map(({ table }) => table),
    read: (db) => countUnsent(db, id),
    select: getTripSyncStatus,
    enabled: accountId !== null,
  });
  return accountId === null ? { state: "local", pendingCount: 0 } : data;
}
