import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  BottomBar,
  Button,
  Card,
  Chip,
  ChipGroup,
  ContentScreen,
  HeroScrollView,
  Icon,
  IconTile,
  ListRow,
  Skeleton,
  SkeletonBlock,
  Text,
  useDialogs,
} from "@/components";
import { usePlace, type Place, type PlaceDetail } from "@/data/content";
import { openDestination, useOpenDirections } from "@/features/maps";
import { useServices } from "@/services";
import { PLACE_CATEGORY_VISUALS } from "@/theme";

import { PhotoGallery } from "../PhotoGallery";
import { formatPlaceKind, formatShareText, getPlaceCover } from "../presentation";
import { DriverSheet } from "./DriverSheet";
import { NearbyPlaces } from "./NearbyPlaces";
import { useAddToItinerary } from "./useAddToItinerary";

const GALLERY_HEIGHT = 190;
const SOURCES = ["osm", "wikivoyage"] as const;

function PlaceSummary({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const { openOverlay } = useDialogs();
  const openDirections = useOpenDirections();
  const { icon, color } = PLACE_CATEGORY_VISUALS[place.category];
  return (
    <View className="gap-1.5">
      <View className="gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <Icon name={icon} size={14} color={color} />
          <Text variant="label" color="textSecondary" className="shrink">
            {formatPlaceKind(place)}
          </Text>
        </View>
        <Text role="heading" variant="title">
          {place.name}
        </Text>
        {Boolean(place.address) && (
          <View className="flex-row items-center gap-1">
            <Icon name="location-outline" size={14} color="textSecondary" />
            <Text selectable variant="caption" color="textSecondary" className="shrink">
              {place.address}
            </Text>
          </View>
        )}
      </View>
      <ChipGroup>
        <Chip
          testID="show-to-driver"
          icon="car-outline"
          label={t("places.detail.showToDriver")}
          onPress={() => void openOverlay((close) => <DriverSheet place={place} onClose={close} />)}
        />
        <Chip
          testID="directions"
          icon="navigate-outline"
          label={t("places.detail.directions")}
          onPress={() => openDirections(place)}
        />
      </ChipGroup>
      {place.summary !== null && <Text>{place.summary}</Text>}
    </View>
  );
}

function PlaceFooter({ place: { destination, sourceId } }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const source = SOURCES.find((name) => sourceId?.startsWith(`${name}:`));
  return (
    <>
      {destination && (
        <Card>
          <ListRow
            testID="open-destination"
            title={t("places.detail.moreIn", { name: destination.name })}
            leading={<IconTile icon="compass" color="primary" />}
            hasChevron
            onPress={() => openDestination(destination.id)}
          />
        </Card>
      )}
      {source && (
        <Text variant="caption" color="textSecondary" className="text-center">
          {t(`places.detail.sources.${source}`)}
        </Text>
      )}
    </>
  );
}

function PlaceContent({ place, nearby }: PlaceDetail): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const addToItinerary = useAddToItinerary();
  const { shareText } = useServices();
  const share = useMutation({ mutationFn: () => shareText(formatShareText(place)) });
  const isPriceShown = place.priceHint !== null || place.category === "stay";
  return (
    <View testID="place-screen" className="flex-1 bg-screen">
      <HeroScrollView
        title={place.name}
        heroKind="cover"
        action={{
          testID: "share-place",
          icon: "share-outline",
          label: t("common.share"),
          onPress: share.mutate,
        }}
      >
        <PhotoGallery cover={getPlaceCover(place)} photos={place.photos} height={top + GALLERY_HEIGHT} />
        <View className="gap-3 p-gutter">
          <PlaceSummary place={place} />
          <NearbyPlaces place={place} nearby={nearby} />
          <PlaceFooter place={place} />
        </View>
      </HeroScrollView>
      <BottomBar>
        {isPriceShown && (
          <View className="flex-1">
            <Text testID="price-hint" variant="subheading">
              {place.priceHint ?? t("places.detail.noPrice")}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t(place.priceHint === null ? "places.detail.noPriceHint" : "places.detail.priceHint")}
            </Text>
          </View>
        )}
        <Button
          testID="add-to-itinerary"
          title={t("places.add.action")}
          icon={isPriceShown ? undefined : "add"}
          onPress={() => void addToItinerary(place)}
          className={isPriceShown ? "max-w-[60%]" : "flex-1"}
        />
      </BottomBar>
    </View>
  );
}

/** Place detail and Stay detail. */
export function PlaceScreen({ placeId }: { placeId: string }): ReactNode {
  const query = usePlace(placeId);
  const skeleton = (
    <Skeleton>
      <View className="gap-3 px-gutter">
        <SkeletonBlock className="h-32" />
        <SkeletonBlock className="h-7 w-3/4" />
        <SkeletonBlock className="h-4 w-1/2" />
        <SkeletonBlock className="h-60" />
      </View>
    </Skeleton>
  );
  return (
    <ContentScreen query={query} skeleton={skeleton}>
      {(detail) => <PlaceContent {...detail} />}
    </ContentScreen>
  );
}
