import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconTile, RowGroup, Screen, ScrollBody, Text } from "@/components";
import type { ItineraryItem } from "@/domain/itinerary";
import { formatDate, joinParts } from "@/i18n";
import { getItemVisual } from "@/theme";

import { listItemFacts } from "../format";

/** Replaces the form in a read-only trip. */
export function ItemDetails({ item }: { item: ItineraryItem }): ReactNode {
  return (
    <Screen testID="item-details-screen" title={t(`itinerary.kinds.${item.kind}`)} isModal>
      <ScrollBody>
        <RowGroup>
          <View className="flex-row items-center gap-3 p-3.5">
            <IconTile {...getItemVisual(item)} size={50} />
            <View className="flex-1">
              <Text variant="heading">{item.title}</Text>
              <Text variant="caption" color="textSecondary">
                {joinParts([formatDate(item.dayId), item.time])}
              </Text>
            </View>
          </View>
          {listItemFacts(item).map((fact, index) => (
            <Text key={index} selectable className="p-3.5">
              {fact}
            </Text>
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
