import { t } from "i18next";
import type { ReactNode } from "react";
import { useController, useFormState } from "react-hook-form";
import { View } from "react-native";

import { Stepper, TimeField } from "@/components";
import { MAX_ARRIVAL_DAY_OFFSET, reconcileLeg, type ItemLeg } from "@/domain/itinerary";

import { formatLegDuration } from "../format";
import { DayField } from "./DayField";
import { EndpointField } from "./EndpointField";
import type { ItemFormApi } from "./item-schema";
import { ModeField } from "./ModeField";

export function LegFields({ control }: Pick<ItemFormApi, "control">): ReactNode {
  const { value: leg, onChange: setLeg } = useController({
    control,
    name: "leg",
    rules: { deps: "title" },
  }).field;
  const { value: time, onChange: setTime } = useController({ control, name: "time" }).field;
  const errors = useFormState({ control }).errors.leg;
  const duration = formatLegDuration(time, leg);
  const dayOffset = leg.arrivalDayOffset;

  function changeLeg(changes: Partial<ItemLeg>, editedTime = time): void {
    setTime(editedTime);
    setLeg(reconcileLeg({ time, leg }, { time: editedTime, leg: { ...leg, ...changes } }));
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-x-2.5 gap-y-3.5">
        <DayField control={control} />
        <ModeField value={leg.mode} onChange={(mode) => changeLeg({ mode })} />
      </View>
      {(["from", "to"] as const).map((end) => (
        <EndpointField
          key={end}
          testID={`leg-${end}`}
          label={t(`itinerary.form.${end}`)}
          value={leg[end]}
          error={errors?.[end]?.message}
          onChange={(endpoint) => changeLeg({ [end]: endpoint })}
        />
      ))}
      <View className="flex-row gap-2.5">
        <TimeField
          testID="item-time"
          label={t("itinerary.form.departs")}
          placeholder={t("itinerary.form.noTime")}
          value={time}
          onChange={(value) => changeLeg({}, value)}
          onClear={() => changeLeg({}, null)}
          className="flex-1"
        />
        <TimeField
          testID="leg-arrival"
          label={t("itinerary.form.arrives")}
          placeholder={t("itinerary.form.noTime")}
          value={leg.arrivalTime}
          onChange={(arrivalTime) => changeLeg({ arrivalTime })}
          onClear={() => changeLeg({ arrivalTime: null })}
          className="flex-1"
        />
      </View>
      <Stepper
        testID="leg-arrival-day"
        label={t("itinerary.form.arrivalDay")}
        value={dayOffset}
        valueText={
          dayOffset === 0 ? t("itinerary.form.sameDay") : t("itinerary.form.daysLater", { count: dayOffset })
        }
        min={0}
        max={MAX_ARRIVAL_DAY_OFFSET}
        hint={duration ? t("itinerary.form.duration", { duration }) : undefined}
        error={errors?.arrivalDayOffset?.message}
        onChange={(arrivalDayOffset) => changeLeg({ arrivalDayOffset })}
      />
    </>
  );
}
