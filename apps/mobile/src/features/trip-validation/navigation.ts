import { router } from "expo-router";

export function openTripCheck(tripId: string): void {
  router.push(`/trips/${tripId}/check`);
}

export function openVisaGuide(country: string): void {
  router.push(`/guides/${country}?section=visa`);
}
