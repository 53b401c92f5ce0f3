import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SelectField, Stepper, TimeField } from "@/components";
import { getCheckOutDate, MAX_NIGHT_COUNT } from "@/domain/itinerary";
import { useCurrentTrip, useTripPicker } from "@/features/trips";
import { formatDate } from "@/i18n";

import type { ItemFormApi } from "./item-schema";

/** The day, the time unless a leg sets it, and the nights of a stay. */
export function ScheduleFields({ control }: Pick<ItemFormApi, "control">): ReactNode {
  const { t } = useTranslation();
  const { trip } = useCurrentTrip();
  const { selectDay } = useTripPicker();
  const kind = useWatch({ control, name: "kind" });
  const { value: dayId, onChange: setDayId } = useController({ control, name: "dayId" }).field;
  const { value: time, onChange: setTime } = useController({ control, name: "time" }).field;
  const { value: nightCount, onChange: setNightCount } = useController({ control, name: "nightCount" }).field;

  async function changeDay(): Promise<void> {
    const date = await selectDay(trip, { selectedValue: dayId });
    if (date) setDayId(date);
  }

  return (
    <>
      <View className="flex-row gap-2.5">
        <SelectField
          testID="item-day"
          icon="calendar-outline"
          label={t("itinerary.form.day")}
          value={formatDate(dayId)}
          onPress={changeDay}
          className="flex-1"
        />
        {kind !== "transport" && (
          <TimeField
            testID="item-time"
            label={t(kind === "stay" ? "itinerary.form.checkIn" : "itinerary.form.time")}
            placeholder={t("itinerary.form.noTime")}
            value={time}
            onChange={setTime}
            onClear={() => setTime(null)}
            className="flex-1"
          />
        )}
      </View>
      {kind === "stay" && (
        <Stepper
          testID="item-nights"
          label={t("itinerary.form.nights")}
          value={nightCount}
          valueText={t("common.units.nights", { count: nightCount })}
          hint={t("itinerary.form.checkOut", { date: formatDate(getCheckOutDate({ dayId, nightCount })) })}
          min={1}
          max={MAX_NIGHT_COUNT}
          onChange={setNightCount}
        />
      )}
    </>
  );
}
