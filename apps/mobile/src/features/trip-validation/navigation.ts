import { router } from "expo-router";

export function openTripCheck(tripId: string): void {
  router.push(`/trips/${tripId}/check`);
}
