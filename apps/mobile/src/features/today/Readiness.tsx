import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Divider, IconTile, ListRow } from "@/components";
import {
  formatMissingDownloads,
  openTripCheck,
  useDownloadAll,
  type TripCheck,
} from "@/features/trip-validation";

interface ReadinessProps {
  tripId: string;
  check: TripCheck;
}

function OfflineRow({ tripId, check: { missingDownloads, missingMapAreas } }: ReadinessProps): ReactNode {
  const { t } = useTranslation();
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

export function Readiness({ tripId, check }: ReadinessProps): ReactNode {
  const { t } = useTranslation();
  const findingCount = check.findings.length;
  const findingColor = check.findings.at(0)?.severity === "error" ? "danger" : "warning";
  return (
    <>
      <OfflineRow tripId={tripId} check={check} />
      <Divider />
      <ListRow
        testID="today-check"
        hasChevron
        title={t("tripCheck.title")}
        subtitle={
          findingCount > 0
            ? t("tripCheck.count", { count: findingCount })
            : t("tripCheck.summary.clear.title")
        }
        leading={
          findingCount > 0 ? (
            <IconTile icon="alert-circle" color={findingColor} />
          ) : (
            <IconTile icon="shield-checkmark" color="success" />
          )
        }
        onPress={() => openTripCheck(tripId)}
      />
    </>
  );
}
