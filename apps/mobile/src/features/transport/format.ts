import { t } from "i18next";

import type { Journey } from "@/domain/journeys";
import { formatDuration } from "@/i18n";

export function formatPair(from: { name: string }, to: { name: string }): string {
  return `${from.name} → ${to.name}`;
}

export function formatJourneyDuration({ durationMinutes, isTimed }: Journey): string {
  const duration = formatDuration(durationMinutes);
  return isTimed ? duration : t("transport.results.about", { duration });
}
