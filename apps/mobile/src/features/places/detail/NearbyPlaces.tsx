import { t } from "i18next";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button, Card, Divider, SectionHeader, Text } from "@/components";
import { NEARBY_RADIUS_METERS, type Place, type PlaceDetail } from "@/data/content";
import { computeDistanceMeters, estimateWalkingMinutes } from "@/domain/geo";
import { formatDistance, formatDuration } from "@/i18n";
import { useServices } from "@/services";

import { PlaceRow } from "../PlaceRow";
import { createPlacePin, formatPlaceKind, openPlace } from "../presentation";

const COLLAPSED_ROW_COUNT = 5;

function NearbyRow({ place, distanceMeters }: { place: Place; distanceMeters: number }): ReactNode {
  return (
    <PlaceRow
      place={place}
      subtitle={formatPlaceKind(place, place.priceHint)}
      trailing={
        <View className="items-end">
          <Text variant="subheading" tabular>
            {formatDuration(estimateWalkingMinutes(distanceMeters))}
          </Text>
          <Text variant="caption" color="textSecondary" tabular>
            {formatDistance(distanceMeters)}
          </Text>
        </View>
      }
    />
  );
}

export function NearbyPlaces({ place, nearby }: PlaceDetail): ReactNode {
  const { MapView } = useServices();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownPlaces = isExpanded ? nearby : nearby.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <View className="gap-1.5">
      <SectionHeader
        title={t("places.detail.nearby")}
        trailing={
          nearby.length > 0 && (
            <Text variant="caption" weight={700} color="primary">
              {t("places.detail.nearbyCount", { count: nearby.length })}
            </Text>
          )
        }
      />
      <Card>
        <View className="h-60">
          <MapView
            testID="nearby-map"
            label={t("maps.mapOf", { name: place.name })}
            isStatic
            pins={[place, ...nearby].map(createPlacePin)}
            selectedPinId={place.id}
            circle={{ center: place, radiusMeters: NEARBY_RADIUS_METERS }}
            onPinPress={(pinId) => pinId !== place.id && openPlace(pinId)}
          />
        </View>
        {shownPlaces.map((nearbyPlace, index) => (
          <View key={nearbyPlace.id}>
            {index > 0 && <Divider isInset />}
            <NearbyRow place={nearbyPlace} distanceMeters={computeDistanceMeters(place, nearbyPlace)} />
          </View>
        ))}
        {shownPlaces.length < nearby.length && (
          <>
            <Divider />
            <Button
              testID="show-all-nearby"
              variant="ghost"
              title={t("places.detail.showAll", { count: nearby.length })}
              onPress={() => setIsExpanded(true)}
            />
          </>
        )}
        {nearby.length === 0 && (
          <Text variant="caption" color="textSecondary" className="p-3.5 text-center">
            {t("places.detail.noNearby")}
          </Text>
        )}
      </Card>
    </View>
  );
}
