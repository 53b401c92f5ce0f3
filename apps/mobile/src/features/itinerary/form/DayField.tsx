import { t } from "i18next";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";

import { SelectField } from "@/components";
import { useCurrentTrip, useTripPicker } from "@/features/trips";
import { formatDate } from "@/i18n";

import type { ItemFormApi } from "./item-schema";

export function DayField({ control }: Pick<ItemFormApi, "control">): ReactNode {
  const { trip } = useCurrentTrip();
  const { selectDay } = useTripPicker();
  const { value: dayId, onChange: setDayId } = useController({ control, name: "dayId" }).field;

  async function changeDay(): Promise<void> {
    const date = await selectDay(trip, { selectedValue: dayId });
    if (date) setDayId(date);
  }

  return (
    <SelectField
      testID="item-day"
      icon="calendar-outline"
      label={t("itinerary.form.day")}
      value={formatDate(dayId)}
      onPress={changeDay}
      className="min-w-[136px] flex-1"
    />
  );
}
