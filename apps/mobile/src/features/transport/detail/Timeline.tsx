import { t } from "i18next";
import { Fragment, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Card, Icon, Text } from "@/components";
import type { BorderCrossing, Guide } from "@/data/content";
import type { JourneyLeg, Stop, StopTime } from "@/domain/journeys";
import { formatDate, formatDuration } from "@/i18n";
import { TRANSPORT_MODE_ICONS, type Visual } from "@/theme";

import { useFareLabels } from "../useFareLabels";
import { BorderNotice } from "./BorderNotice";

const TIME_COLUMN_WIDTH = 46;

function StopRow({
  stop,
  stopTime,
  showsDate,
  children,
}: {
  stop: Stop;
  stopTime: StopTime;
  showsDate: boolean;
  children?: ReactNode;
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row gap-2.5">
      <View style={{ minWidth: TIME_COLUMN_WIDTH * fontScale }}>
        {stopTime.time !== null && (
          <Text variant="subheading" tabular>
            {stopTime.time}
          </Text>
        )}
        {showsDate && (
          <Text variant="badge" weight={500} color="textSecondary" className="pt-0.5">
            {formatDate(stopTime.date, "dayMonth")}
          </Text>
        )}
      </View>
      <View className="items-center pt-1">
        <View className="h-3.5 w-3.5 rounded-pill border-[3px] border-primary" />
        {children && <View className="-mb-1 w-[3px] flex-1 bg-primary" />}
      </View>
      <View className={`flex-1 gap-1.5 ${children ? "pb-4" : ""}`}>
        <Text variant="subheading">{stop.name}</Text>
        {children}
      </View>
    </View>
  );
}

function DetailLine({ icon, color, text }: Visual & { text: string }): ReactNode {
  return (
    <View className="flex-row gap-1.5">
      <Icon name={icon} color={color} size={16} />
      <Text variant="caption" color="textSecondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

function RideLine({ leg }: { leg: JourneyLeg }): ReactNode {
  const { mode, durationMin } = leg.route;
  const [fare] = useFareLabels([leg]);
  return (
    <DetailLine
      icon={TRANSPORT_MODE_ICONS[mode]}
      color="transport"
      text={[t(`common.modes.${mode}`), formatDuration(durationMin), fare].join(" · ")}
    />
  );
}

function formatChange(leg: JourneyLeg, nextLeg: JourneyLeg): string {
  if (leg.arrival.time === null || nextLeg.departure.time === null)
    return t("transport.detail.changeUntimed");
  const duration = formatDuration(nextLeg.departureInstant - leg.arrivalInstant);
  return t(leg.to.id === nextLeg.from.id ? "transport.detail.changeHere" : "transport.detail.changeStops", {
    duration,
  });
}

export function Timeline({
  legs,
  crossings,
  guides,
}: {
  legs: JourneyLeg[];
  crossings: BorderCrossing[];
  guides: Guide[];
}): ReactNode {
  return (
    <Card className="p-3.5">
      {legs.map((leg, index) => {
        const nextLeg = legs.at(index + 1);
        const crossing = crossings.find(({ id }) => id === leg.route.borderCrossingId);
        const { country } = leg.to.destination;
        return (
          <Fragment key={leg.route.id}>
            <StopRow
              stop={leg.from}
              stopTime={leg.departure}
              showsDate={leg.departure.date !== legs[index - 1]?.arrival.date}
            >
              <RideLine leg={leg} />
              {crossing && (
                <BorderNotice
                  crossing={crossing}
                  country={country}
                  guide={guides.find((guide) => guide.country === country)}
                />
              )}
            </StopRow>
            <StopRow stop={leg.to} stopTime={leg.arrival} showsDate={leg.arrival.date !== leg.departure.date}>
              {nextLeg && (
                <DetailLine icon="time-outline" color="textSecondary" text={formatChange(leg, nextLeg)} />
              )}
            </StopRow>
          </Fragment>
        );
      })}
    </Card>
  );
}
