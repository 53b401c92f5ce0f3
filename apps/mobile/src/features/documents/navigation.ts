import { router } from "expo-router";

import type { RecordKey } from "@/data/database";

export function openDocument({ tripId, id }: RecordKey): void {
  router.push(`/trips/${tripId}/document/${id}`);
}

/** Opens the viewer without its menu, whose actions could change an id that an open form holds. */
export function previewDocument({ tripId, id }: RecordKey): void {
  router.push(`/trips/${tripId}/document/${id}?mode=preview`);
}
