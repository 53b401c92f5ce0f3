import type { ColorName } from "@slowboat/tokens";
import { t } from "i18next";
import type { ReactNode } from "react";

import { Button, NoticeCard } from "@/components";
import type { Finding, FindingType, Severity } from "@/domain/trip-validation";
import type { IconName } from "@/theme";

import { describeFinding } from "./describe-finding";
import type { FindingAction } from "./useFindingActions";

const FINDING_ICONS: Record<FindingType, IconName> = {
  overstay: "alert-circle",
  advanceVisa: "document-text",
  arrivalCard: "clipboard",
  missingPassport: "id-card",
  unknownRule: "help-circle",
  passportValidity: "id-card",
  border: "hand-left",
  missingTransport: "swap-horizontal",
  legOverlap: "time",
  missingLodging: "bed",
  holidayTravel: "calendar",
  missingDownloads: "cloud-download",
};

const SEVERITY_COLORS: Record<Severity, ColorName> = { error: "danger", warning: "warning", info: "primary" };

interface FindingCardProps {
  finding: Finding;
  action: FindingAction | null;
  isDismissed: boolean;
  onToggleDismissal(): void;
}

export function FindingCard({
  finding,
  action,
  isDismissed,
  onToggleDismissal,
}: FindingCardProps): ReactNode {
  const { title, message } = describeFinding(finding);
  const toggleName = isDismissed ? "restore" : "dismiss";
  return (
    <NoticeCard
      testID={`${isDismissed ? "dismissed" : "finding"}-${finding.type}`}
      icon={FINDING_ICONS[finding.type]}
      color={isDismissed ? "textSecondary" : SEVERITY_COLORS[finding.severity]}
      title={title}
      message={message}
    >
      {action && (
        <Button
          testID={`fix-${finding.type}`}
          variant="secondary"
          size="small"
          className="max-w-full"
          {...action}
        />
      )}
      <Button
        testID={`${toggleName}-${finding.type}`}
        variant={isDismissed ? "ghost" : "neutral"}
        size="small"
        title={t(`tripCheck.${toggleName}`)}
        accessibilityLabel={t(`tripCheck.${toggleName}Label`, { title })}
        className={action ? "" : "-ml-3.5"}
        onPress={onToggleDismissal}
      />
    </NoticeCard>
  );
}
