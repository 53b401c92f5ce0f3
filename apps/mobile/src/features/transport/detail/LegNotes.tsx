import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { RowGroup, SectionHeader, Text } from "@/components";
import type { JourneyLeg } from "@/domain/journeys";
import { formatProvenance } from "@/features/handbook";

import { formatPair } from "../format";

export function LegNotes({ legs }: { legs: JourneyLeg[] }): ReactNode {
  return (
    <>
      <SectionHeader title={t("transport.detail.goodToKnow")} />
      <RowGroup>
        {legs.map(({ route, from, to }, index) => (
          <View key={route.id} className="gap-1.5 p-3.5">
            <View>
              <Text variant="subheading">{formatPair(from.destination, to.destination)}</Text>
              <Text variant="caption" color="textSecondary">
                {route.operator}
              </Text>
            </View>
            {route.notes !== null && <Text>{route.notes}</Text>}
            {route.departures.length === 0 && (
              <Text variant="caption" color="warning">
                {t("transport.detail.noDepartures")}
              </Text>
            )}
            {route.departures.length > 0 && index > 0 && (
              <Text variant="caption">
                {t("transport.detail.laterDepartures", { times: route.departures.join(", ") })}
              </Text>
            )}
            <Text variant="caption" color="textSecondary">
              {formatProvenance(route)}
            </Text>
          </View>
        ))}
      </RowGroup>
    </>
  );
}
