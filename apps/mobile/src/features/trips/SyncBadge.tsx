import { t } from "i18next";
import type { ReactNode } from "react";

import { Badge, type BadgeProps } from "@/components";
import { useIsSignedIn } from "@/data/auth-store";
import type { Trip } from "@/data/repositories/trips";
import { useTripSyncStatus, type TripSyncStatus } from "@/data/sync";

type BadgeState = TripSyncStatus["state"] | "paused" | "readOnly";

const APPEARANCES: Record<BadgeState, Pick<BadgeProps, "tone" | "icon">> = {
  local: { tone: "neutral" },
  pending: { tone: "warning", icon: "sync" },
  synced: { tone: "success", icon: "cloud-done" },
  conflict: { tone: "danger", icon: "alert-circle" },
  paused: { tone: "neutral", icon: "pause" },
  readOnly: { tone: "neutral", icon: "lock-closed" },
};

function getBadgeState(trip: Trip, { state }: TripSyncStatus, isSignedIn: boolean): BadgeState {
  if (trip.readOnlyReason !== null) return "readOnly";
  return state === "synced" && !isSignedIn ? "paused" : state;
}

export function SyncBadge({ trip, isOnCover }: { trip: Trip; isOnCover?: boolean }): ReactNode {
  const status = useTripSyncStatus(trip);
  const isSignedIn = useIsSignedIn();
  if (!status) return null;

  const state = getBadgeState(trip, status, isSignedIn);
  const { tone, icon } = APPEARANCES[state];
  const needsAttention = state === "pending" || state === "conflict";
  return (
    <Badge
      testID="sync-badge"
      label={t(`sync.badges.${state}`, { count: status.pendingCount })}
      icon={icon}
      tone={isOnCover && !needsAttention ? "cover" : tone}
    />
  );
}
