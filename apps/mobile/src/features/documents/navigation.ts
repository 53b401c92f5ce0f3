import { router } from "expo-router";

import type { RecordKey } from "@/data/database";

export function openDocument({ tripId, id }: RecordKey): void {
  router.push(`/trips/${tripId}/document/${id}`);
}
