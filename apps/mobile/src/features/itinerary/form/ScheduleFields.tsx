import { t } from "i18next";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";

import { Stepper, TimeField } from "@/components";
import { getCheckOutDate, MAX_NIGHT_COUNT } from "@/domain/itinerary";
import { formatDate } from "@/i18n";

import { DayField } from "./DayField";
import type { ItemFormApi } from "./item-schema";

/** The day and time of any item but a leg, and the nights of a stay. */
export function ScheduleFields({ control }: Pick<ItemFormApi, "control">): ReactNode {
  const [kind, dayId] = useWatch({ control, name: ["kind", "dayId"] });
  const { value: time, onChange: setTime } = useController({ control, name: "time" }).field;
  const { value: nightCount, onChange: setNightCount } = useController({ control, name: "nightCount" }).field;

  return (
    <>
      <View className="flex-row gap-2.5">
        <DayField control={control} />
        <TimeField
          testID="item-time"
          label={t(kind === "stay" ? "itinerary.form.checkIn" : "itinerary.form.time")}
          placeholder={t("itinerary.form.noTime")}
          value={time}
          onChange={setTime}
          onClear={() => setTime(null)}
          className="flex-1"
        />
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
