export type { BlockedTrip } from "./discovery";
export { syncTrips } from "./engine";
export {
  discardRejectedChange,
  retryRejectedChange,
  useRejectedChanges,
  type RejectedChange,
} from "./rejections";
export { startBackgroundSync } from "./scheduler";
export { useSyncStatus, useTripSyncStatus, type TripSyncStatus } from "./status";
export { retryTransfer, useTransferProgress } from "./transfers";
export { detachAccountTrips, enableTripSync, resetTripOwnership } from "./trip-accounts";
