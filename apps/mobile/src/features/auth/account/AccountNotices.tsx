import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Banner, useDialogs } from "@/components";
import { useAuthState } from "@/data/auth-store";
import { getDatabase } from "@/data/database";
import { deleteLocalTrip } from "@/data/repositories/trips";
import { syncTrips, useSyncStatus, type BlockedTrip } from "@/data/sync";
import { useServices } from "@/services";

import { useRequireSignIn } from "../sign-in/sign-in-request";

function BlockedTripBanner({
  tripId,
  name,
  unsentChangeCount,
  privateDocumentCount,
}: BlockedTrip): ReactNode {
  const services = useServices();
  const { confirmAction } = useDialogs();
  const replacement = useMutation({
    async mutationFn() {
      // Fails while offline, before the only copy on this device is deleted.
      await syncTrips(services);
      await getDatabase(services).write((context) => deleteLocalTrip(context, tripId));
      await syncTrips(services);
    },
  });

  async function confirmReplacement(): Promise<void> {
    const sentences = [
      t("auth.replace.message"),
      unsentChangeCount > 0 && t("auth.replace.unsentChanges", { count: unsentChangeCount }),
      privateDocumentCount > 0 && t("auth.replace.privateDocuments", { count: privateDocumentCount }),
      t("auth.replace.advice"),
    ];
    const isConfirmed = await confirmAction({
      title: t("auth.replace.title", { name }),
      message: sentences.filter(Boolean).join(" "),
      confirmLabel: t("auth.replace.confirm"),
      cancelLabel: t("auth.replace.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) replacement.mutate();
  }

  return (
    <Banner
      testID="blocked-trip"
      icon="swap-horizontal"
      message={t("auth.replace.banner", { name })}
      onPress={replacement.isPending ? undefined : confirmReplacement}
    />
  );
}

/** The banners above the trip list: an expired sign-in, and each trip whose copy belongs to another account. */
export function AccountNotices(): ReactNode {
  const requireSignIn = useRequireSignIn();
  const hasExpired = useAuthState((state) => state.hasExpired);
  const blockedTrips = useSyncStatus((status) => status.blockedTrips);

  if (!hasExpired && blockedTrips.length === 0) return null;
  return (
    <View className="gap-2 px-gutter pb-3">
      {hasExpired && (
        <Banner
          testID="sign-in-expired"
          icon="key"
          message={t("auth.expiredBanner")}
          onPress={requireSignIn}
        />
      )}
      {blockedTrips.map((trip) => (
        <BlockedTripBanner key={trip.tripId} {...trip} />
      ))}
    </View>
  );
}
