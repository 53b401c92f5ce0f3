import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge, IconTile, PressableCard, Text } from "@/components";
import { getDayOffset } from "@/domain/dates";
import type { Journey, JourneyOption } from "@/domain/journeys";
import { formatDate } from "@/i18n";
import { TRANSPORT_MODE_ICONS } from "@/theme";

import { formatJourneyDuration } from "../format";
import { useFareLabels } from "../useFareLabels";

function ClockTime({ time, dayOffset = 0 }: { time: string | null; dayOffset?: number }): ReactNode {
  if (time === null) return <View className="h-2.5 w-2.5 rounded-pill border-2 border-border-strong" />;
  return (
    <View className="flex-row">
      <Text variant="heading" tabular>
        {time}
      </Text>
      {dayOffset > 0 && <Text variant="label">+{dayOffset}</Text>}
    </View>
  );
}

function TimeSpan({ journey }: { journey: Journey }): ReactNode {
  const { departure } = journey.legs[0];
  const { arrival } = journey.legs[journey.legs.length - 1];
  const line = <View className="h-0.5 flex-1 rounded-pill bg-border" />;
  return (
    <View className="min-h-6 flex-row items-center gap-2.5">
      <ClockTime time={departure.time} />
      {line}
      <Text variant="caption" color="textSecondary">
        {formatJourneyDuration(journey)}
      </Text>
      {line}
      <ClockTime
        time={journey.isTimed ? arrival.time : null}
        dayOffset={getDayOffset(departure.date, arrival.date)}
      />
    </View>
  );
}

export function JourneyCard({
  option,
  date,
  onPress,
}: {
  option: JourneyOption;
  date: string;
  onPress(): void;
}): ReactNode {
  const [{ route, departure }, ...laterLegs] = option.legs;
  const [fare, convertedFare] = useFareLabels(option.legs);
  const modeNames = [...new Set(option.legs.map((leg) => t(`common.modes.${leg.route.mode}`)))];
  const changeNames = laterLegs.map((leg) => leg.from.destination.name).join(", ");
  const hasAnyTime = option.legs.some((leg) => leg.departure.time !== null);
  const untimedLabel = t(hasAnyTime ? "transport.results.partlyTimed" : "transport.results.untimed");

  return (
    <PressableCard testID="journey-card" onPress={onPress} className="gap-2.5 p-3.5">
      <View className="flex-row gap-3">
        <IconTile icon={TRANSPORT_MODE_ICONS[route.mode]} color="transport" size={38} />
        <View className="flex-1">
          <Text testID="journey-modes" variant="subheading">
            {modeNames.map((name, index) => (index === 0 ? name : name.toLowerCase())).join(" + ")}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {changeNames ? t("transport.results.changeAt", { names: changeNames }) : route.operator}
          </Text>
        </View>
        <View className="max-w-[50%] items-end">
          <Text variant="subheading" tabular>
            {fare}
          </Text>
          <Text variant="caption" color="textSecondary" tabular>
            {convertedFare}
          </Text>
        </View>
      </View>
      <TimeSpan journey={option} />
      <View className="flex-row flex-wrap items-center gap-1.5">
        {option.isCheapest && <Badge tone="success" label={t("transport.sorts.cheapest")} />}
        {option.isFastest && <Badge tone="warning" label={t("transport.sorts.fastest")} />}
        {option.savesNight && <Badge tone="primary" icon="moon" label={t("transport.savesNight")} />}
        {departure.date !== date && (
          <Badge label={t("transport.results.leavesOn", { date: formatDate(departure.date) })} />
        )}
        <Text variant="caption" color="textSecondary" className="grow text-right">
          {option.isTimed ? t("transport.results.perDay", { count: route.departures.length }) : untimedLabel}
        </Text>
      </View>
    </PressableCard>
  );
}
