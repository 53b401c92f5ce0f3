import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components";
import type { Trip } from "@/data/repositories/trips";

export function SyncBadge({ trip, isOnCover }: { trip: Trip; isOnCover?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    trip.accountId === null && (
      <Badge testID="sync-badge" label={t("trips.local")} tone={isOnCover ? "cover" : "neutral"} />
    )
  );
}
