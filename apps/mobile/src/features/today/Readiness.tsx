import { t } from "i18next";
import type { ReactNode } from "react";

import { Button, Divider, IconTile, ListRow } from "@/components";
import { isLimitUnknown } from "@/domain/trip-validation";
import {
  formatMissingDownloads,
  openTripCheck,
  useDownloadAll,
  type TripCheck,
} from "@/features/trip-validation";
import type { Visual } from "@/theme";

interface ReadinessProps {
  tripId: string;
  check: TripCheck;
}

function OfflineRow({ tripId, check: { missingDownloads, missingMapAreas } }: ReadinessProps): ReactNode {
  const { isPending, startDownload } = useDownloadAll(tripId, missingMapAreas);
  if (!missingDownloads) {
    return (
      <ListRow
        testID="offline-ready"
        title={t("today.offline.ready")}
        subtitle={t("today.offline.readyDescription")}
        leading={<IconTile icon="cloud-done" color="success" />}
      />
    );
  }
  return (
    <ListRow
      testID="offline-missing"
      title={t("today.offline.missing")}
      subtitle={t("today.offline.missingDescription", { list: formatMissingDownloads(missingDownloads) })}
      leading={<IconTile icon="cloud-download" color="primary" />}
      action={
        <Button
          testID="download-all"
          variant="secondary"
          size="small"
          title={t("today.offline.download")}
          isLoading={isPending}
          className="mr-1.5"
          onPress={() => startDownload(missingDownloads)}
        />
      }
    />
  );
}

function summarizeCheck({ findings, visaStays }: TripCheck): Visual & { summary: string } {
  if (findings.length > 0) {
    const color = findings[0].severity === "error" ? "danger" : "warning";
    return { summary: t("tripCheck.count", { count: findings.length }), icon: "alert-circle", color };
  }
  if (visaStays.some((stay) => isLimitUnknown(stay) || stay.range === null))
    return { summary: t("tripCheck.missingPassport.title"), icon: "help-circle", color: "primary" };
  return { summary: t("tripCheck.summary.clear.title"), icon: "shield-checkmark", color: "success" };
}

export function Readiness({ tripId, check }: ReadinessProps): ReactNode {
  const { summary, ...visual } = summarizeCheck(check);
  return (
    <>
      <OfflineRow tripId={tripId} check={check} />
      <Divider />
      <ListRow
        testID="today-check"
        hasChevron
        title={t("tripCheck.title")}
        subtitle={summary}
        leading={<IconTile {...visual} />}
        onPress={() => openTripCheck(tripId)}
      />
    </>
  );
}
