import { t } from "i18next";
import type { ReactNode } from "react";

import { Button, Icon, ListRow, RowGroup, Sheet, Text, useDialogs } from "@/components";
import type { Guide } from "@/data/content";
import { useLocalMutation } from "@/data/mutations";
import { saveStampDate } from "@/data/repositories/trip-validation";
import type { DateRange } from "@/domain/dates";
import type { VisaStay } from "@/domain/trip-validation";
import { EntryRuleCard, openVisaGuide, PassportRow } from "@/features/handbook";
import { useCurrentTrip } from "@/features/trips";
import { formatDate, formatDateRange, getCountryName } from "@/i18n";
import { useToday } from "@/services";

type StayCommand = "enterStamp" | "removeStamp" | "openGuide";

interface VisaStaySheetProps {
  stay: VisaStay;
  guide: Guide | undefined;
  onClose(command?: StayCommand): void;
}

function VisaStaySheet({ stay, guide, onClose }: VisaStaySheetProps): ReactNode {
  const today = useToday();
  const country = getCountryName(stay.country);
  const isStamped = stay.limit?.isStamped ?? false;
  const footer = stay.range && !stay.isCitizen && (
    <>
      <Text variant="caption" color="textSecondary" className="px-4 pb-1.5 text-center">
        {t("tripCheck.visa.stampHint")}
      </Text>
      <Button
        testID="enter-stamp"
        title={t(isStamped ? "tripCheck.visa.changeStamp" : "tripCheck.visa.enterStamp")}
        onPress={() => onClose("enterStamp")}
      />
      {isStamped && (
        <Button
          testID="remove-stamp"
          variant="neutral"
          title={t("tripCheck.visa.removeStamp")}
          onPress={() => onClose("removeStamp")}
        />
      )}
    </>
  );

  return (
    <Sheet
      title={country}
      message={
        stay.range
          ? t("tripCheck.visa.plannedRange", { range: formatDateRange(stay.range, today) })
          : t("tripCheck.visa.unplanned", { country })
      }
      footer={footer}
      onClose={onClose}
    >
      {guide && <EntryRuleCard guide={guide} />}
      <RowGroup>
        {!guide && <PassportRow />}
        <ListRow
          testID="open-visa-guide"
          isPlain
          hasChevron
          title={t("tripCheck.actions.visaRules", { country })}
          leading={<Icon name="book-outline" color="textSecondary" />}
          onPress={() => onClose("openGuide")}
        />
      </RowGroup>
    </Sheet>
  );
}

/** The returned function shows a stay's rule, and lets the traveller enter or remove its stamped date. */
export function useVisaStaySheet(guides: Guide[]): (stay: VisaStay) => Promise<void> {
  const { id: tripId } = useCurrentTrip().trip;
  const { openOverlay, pickDateTime, showToast } = useDialogs();
  const stamp = useLocalMutation(saveStampDate);

  async function enterStamp(stay: VisaStay, range: DateRange): Promise<void> {
    const validUntil = await pickDateTime({
      mode: "date",
      title: t("tripCheck.visa.stampTitle"),
      value: stay.limit?.lastPermittedDate ?? range.endDate,
    });
    if (!validUntil) return;
    if (validUntil < range.startDate)
      showToast(t("tripCheck.visa.stampTooEarly", { date: formatDate(range.startDate, "dayMonth") }));
    else stamp.mutate({ tripId, stayId: stay.id, validUntil });
  }

  return async (stay) => {
    const guide = guides.find(({ country }) => country === stay.country);
    const command = await openOverlay<StayCommand>((close) => (
      <VisaStaySheet stay={stay} guide={guide} onClose={close} />
    ));
    if (command === "openGuide") openVisaGuide(stay.country);
    if (command === "removeStamp") stamp.mutate({ tripId, stayId: stay.id, validUntil: null });
    if (command === "enterStamp" && stay.range) await enterStamp(stay, stay.range);
  };
}
