import { router } from "expo-router";

export function openDestination(destinationId: string): void {
  router.push(`/destinations/${destinationId}`);
}
