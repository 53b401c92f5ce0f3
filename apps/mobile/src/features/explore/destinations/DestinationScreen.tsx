import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  BottomBar,
  Button,
  Card,
  Chip,
  ChipRow,
  ContentScreen,
  Cover,
  Flag,
  HeroScrollView,
  Icon,
  IconTile,
  ListRow,
  RowGroup,
  SectionHeader,
  Stat,
  StatRow,
  Text,
} from "@/components";
import {
  useDestination,
  useEstimateFormatter,
  type Destination,
  type DestinationDetail,
} from "@/data/content";
import { PLACE_CATEGORIES } from "@/domain/itinerary";
import { MapAreaRow } from "@/features/maps";
import { useServices } from "@/services";
import { PLACE_CATEGORY_VISUALS } from "@/theme";

import { ArticleCard } from "../articles/ArticleCard";
import { openCategorySearch } from "../navigation";
import { StoryStrip } from "../stories/StoryStrip";
import { formatBestMonths } from "./best-months";
import { TopPlaces } from "./TopPlaces";
import { useAddDestination } from "./useAddDestination";

const HEADER_HEIGHT = 240;

function Overview({ destination }: { destination: Destination }): ReactNode {
  const { t } = useTranslation();
  const formatEstimate = useEstimateFormatter();
  return (
    <View className="gap-3 px-gutter">
      <Text>{destination.summary}</Text>
      <Card className="gap-2 p-3.5">
        <StatRow>
          <Stat
            label={t("explore.destination.stay")}
            value={t("common.units.nights", { count: destination.suggestedNights })}
          />
          <Stat label={t("explore.destination.perDay")} value={formatEstimate(destination.dailyCostUsd)} />
          <Stat
            label={t("explore.destination.bestMonths")}
            value={formatBestMonths(destination.bestMonths)}
          />
        </StatRow>
      </Card>
    </View>
  );
}

function Guides({ destination, feedItems }: DestinationDetail): ReactNode {
  const { t } = useTranslation();
  const { offlineMaps } = useServices();
  return (
    <View className="gap-2.5 px-gutter">
      <SectionHeader title={t("explore.destination.guides")} />
      <RowGroup>
        <ListRow
          testID="open-country-guide"
          hasChevron
          title={t("explore.destination.handbook", { country: destination.countryName })}
          subtitle={t("explore.destination.handbookHint")}
          leading={<IconTile icon="book" color="primary" />}
          onPress={() => router.push(`/guides/${destination.country}`)}
        />
        {offlineMaps && <MapAreaRow destination={destination} />}
      </RowGroup>
      {feedItems
        .filter((item) => item.kind === "article")
        .map((article) => (
          <ArticleCard key={article.id} article={article} />
        ))}
    </View>
  );
}

function DestinationPage(detail: DestinationDetail): ReactNode {
  const { t } = useTranslation();
  const { destination, places, feedItems } = detail;
  const { top } = useSafeAreaInsets();
  const addToTrip = useAddDestination(destination);
  return (
    <View testID="destination-screen" className="flex-1 bg-screen">
      <HeroScrollView title={destination.name} heroKind="cover">
        <Cover
          name={destination.cover}
          hasScrim
          position="bottom"
          className="justify-end px-gutter pb-3"
          style={{ minHeight: top + HEADER_HEIGHT }}
        >
          <View className="flex-row items-center gap-2">
            <Flag country={destination.country} />
            <Text variant="caption" weight={600} color="onCover" className="flex-1">
              {destination.region}
            </Text>
          </View>
          <Text role="heading" variant="display" color="onCover">
            {destination.name}
          </Text>
        </Cover>
        <View className="gap-3 pb-6 pt-3">
          <Overview destination={destination} />
          <ChipRow>
            {PLACE_CATEGORIES.map((category) => {
              const { icon, color } = PLACE_CATEGORY_VISUALS[category];
              return (
                <Chip
                  key={category}
                  testID={`destination-category-${category}`}
                  label={t(`places.categories.${category}`)}
                  leading={<Icon name={icon} color={color} size={16} />}
                  onPress={() => openCategorySearch(category, destination.id)}
                />
              );
            })}
          </ChipRow>
          {places.length > 0 && (
            <View className="gap-1.5">
              <View className="px-gutter">
                <SectionHeader title={t("explore.destination.topPlaces")} />
              </View>
              <TopPlaces places={places} />
            </View>
          )}
          <Guides {...detail} />
          <StoryStrip stories={feedItems.filter((item) => item.kind === "story")} />
          <Text variant="caption" color="textSecondary" className="px-gutter text-center">
            {t("explore.destination.costNote")}
          </Text>
        </View>
      </HeroScrollView>
      <BottomBar>
        <Button
          testID="get-there"
          variant="secondary"
          icon="bus-outline"
          title={t("explore.destination.getThere")}
          onPress={() => router.push(`/journeys/search?to=${destination.id}`)}
          className="grow"
        />
        <Button
          testID="add-to-trip"
          icon="add"
          title={t("explore.destination.addToTrip")}
          onPress={addToTrip}
          className="shrink grow"
        />
      </BottomBar>
    </View>
  );
}

export function DestinationScreen({ destinationId }: { destinationId: string }): ReactNode {
  return (
    <ContentScreen query={useDestination(destinationId)}>
      {(detail) => <DestinationPage {...detail} />}
    </ContentScreen>
  );
}
