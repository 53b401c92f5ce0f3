import { router } from "expo-router";

export function openVisaGuide(country: string): void {
  router.push(`/guides/${country}?section=visa`);
}
