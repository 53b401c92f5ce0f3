import { t } from "i18next";
import { useState, type ReactNode } from "react";

import { Button, Sheet, Stepper } from "@/components";
import { addDays } from "@/domain/dates";
import { formatDate } from "@/i18n";

interface NightsSheetProps {
  checkInDate: string;
  initialNightCount?: number;
  maxNightCount: number;
  onClose(nightCount?: number): void;
}

export function NightsSheet({
  checkInDate,
  initialNightCount = 1,
  maxNightCount,
  onClose,
}: NightsSheetProps): ReactNode {
  const [nightCount, setNightCount] = useState(Math.min(initialNightCount, maxNightCount));
  return (
    <Sheet
      title={t("places.add.nightsTitle")}
      onClose={onClose}
      footer={
        <Button testID="nights-submit" title={t("places.add.action")} onPress={() => onClose(nightCount)} />
      }
    >
      <Stepper
        testID="nights"
        label={t("places.add.nights")}
        hint={t("places.add.checkOut", { date: formatDate(addDays(checkInDate, nightCount)) })}
        value={nightCount}
        valueText={t("common.units.nights", { count: nightCount })}
        min={1}
        max={maxNightCount}
        onChange={setNightCount}
      />
    </Sheet>
  );
}
