import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";
import type { ReactNode } from "react";

import { Banner, Button, Card, ListRow } from "@/components";
import { linkTripToAccount } from "@/data/accounts/membership";
import { useIsSignedIn } from "@/data/auth-store";
import { syncTrips, useSyncStatus, useTripSyncStatus } from "@/data/sync";
import { useRequireSignIn } from "@/features/auth";
import { useCurrentTrip } from "@/features/trips";
import { useIsOnline, useServices } from "@/services";

import { useTripRequest } from "../useTripRequest";

function EnableSyncCard(): ReactNode {
  const services = useServices();
  const { trip } = useCurrentTrip();
  const linking = useTripRequest(() => linkTripToAccount(services, trip), "sync");
  return (
    <Card className="pr-1.5">
      <ListRow
        testID="sync-summary"
        title={t("sync.enable.title")}
        subtitle={t("sync.enable.subtitle")}
        action={
          <Button
            testID="enable-sync"
            title={t("sync.enable.action")}
            accessibilityLabel={t("sync.enable.label")}
            variant="secondary"
            size="small"
            isLoading={linking.isPending}
            onPress={linking.send}
          />
        }
      />
    </Card>
  );
}

export function SyncSummary(): ReactNode {
  const services = useServices();
  const status = useTripSyncStatus(useCurrentTrip().trip);
  const hasFailed = useSyncStatus(({ error }) => error !== null);
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const requireSignIn = useRequireSignIn();
  const retry = useMutation({ mutationFn: () => syncTrips(services) });

  // TripStatusBanner reports a conflict above every section.
  if (!status || status.state === "conflict") return null;
  if (status.state === "local") return <EnableSyncCard />;

  const count = status.pendingCount;
  const testID = "sync-summary";
  if (!isSignedIn)
    return (
      <Banner
        testID={testID}
        icon="pause-circle"
        message={t("sync.summary.paused")}
        onPress={requireSignIn}
      />
    );
  if (!isOnline) {
    const message = count > 0 ? t("sync.summary.offlinePending", { count }) : t("sync.summary.offline");
    return <Banner testID={testID} tone="neutral" icon="cloud-offline-outline" message={message} />;
  }
  if (hasFailed)
    return (
      <Banner testID={testID} icon="refresh" message={t("sync.summary.failed")} onPress={retry.mutate} />
    );
  if (count > 0)
    return (
      <Banner testID={testID} tone="primary" icon="sync" message={t("sync.summary.pending", { count })} />
    );
  return <Banner testID={testID} tone="success" icon="cloud-done" message={t("sync.summary.synced")} />;
}
