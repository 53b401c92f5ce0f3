import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import {
  Button,
  Card,
  Cover,
  Icon,
  PressableCard,
  Skeleton,
  SkeletonBlock,
  Text,
  type ButtonProps,
} from "@/components";
import type { PlaceResult } from "@/data/content";
import { formatDistance } from "@/i18n";
import { useTheme } from "@/theme";

import { formatPlaceKind, getPlaceCover, openPlace } from "../presentation";
import { getEmptyAction } from "./empty-action";
import type { CategorySearch } from "./useCategorySearch";

/** Every card has the same minimum height, so that the map does not shift between them. */
const CARD_CLASS_NAME = "min-h-[110px]";

export function SelectedPlaceCard({ place }: { place: PlaceResult }): ReactNode {
  const { colors } = useTheme();
  const { distanceMeters, priceHint, address, destination, summary } = place;
  const distance =
    distanceMeters === null
      ? undefined
      : t("places.search.distanceAway", { distance: formatDistance(distanceMeters) });
  return (
    <View className="rounded-card" style={{ boxShadow: `0 6px 18px ${colors.scrim}26` }}>
      <PressableCard
        testID="selected-place"
        onPress={() => openPlace(place.id)}
        className={`${CARD_CLASS_NAME} flex-row items-center gap-3 p-2 pr-3`}
      >
        <Cover name={getPlaceCover(place)} className="h-[92px] w-[92px] rounded-tile" />
        <View className="flex-1 gap-0.5">
          <Text variant="subheading" numberOfLines={2}>
            {place.name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {formatPlaceKind(place, distance)}
          </Text>
          <Text variant="caption" weight={priceHint ? 700 : 500} numberOfLines={1}>
            {priceHint ?? (address === destination?.name ? summary : address)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={17} color="textSecondary" />
      </PressableCard>
    </View>
  );
}

function MessageCard({ title, button }: { title: string; button: ButtonProps }): ReactNode {
  return (
    <Card
      testID="map-message"
      aria-live="polite"
      className={`${CARD_CLASS_NAME} justify-center gap-2.5 p-3.5`}
    >
      <Text variant="subheading" className="text-center">
        {title}
      </Text>
      <Button variant="secondary" size="small" {...button} />
    </Card>
  );
}

/** The loading, empty, offline and error states of the map. */
export function MapStatusCard({ search }: { search: CategorySearch }): ReactNode {
  const { data, status, refetch } = search.results;
  if (data)
    return <MessageCard title={t("places.search.emptyTitle")} button={getEmptyAction(search).button} />;
  if (status !== "loading") {
    return (
      <MessageCard
        title={t(status === "offline" ? "handbook.offline.search.title" : "common.errors.loadFailedTitle")}
        button={{ testID: "retry", icon: "refresh", title: t("common.retry"), onPress: refetch }}
      />
    );
  }
  return (
    <Card className={`${CARD_CLASS_NAME} p-2`}>
      <Skeleton>
        <View className="flex-row items-center gap-3">
          <SkeletonBlock className="h-[92px] w-[92px]" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3.5 w-4/5" />
            <SkeletonBlock className="h-3 w-2/5" />
          </View>
        </View>
      </Skeleton>
    </Card>
  );
}
