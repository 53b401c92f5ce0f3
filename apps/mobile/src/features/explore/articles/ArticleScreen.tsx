import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  ContentScreen,
  Divider,
  Markdown,
  RowGroup,
  Screen,
  ScrollBody,
  SectionHeader,
  Text,
  useDeferredRows,
} from "@/components";
import { useFeedItem, type FeedItemDetail } from "@/data/content";
import { splitTopics } from "@/domain/guides";
import { openDestination } from "@/features/maps";
import { DestinationRow, openPlace, PhotoGallery, PlaceRow } from "@/features/places";
import { formatDate, getCountryName } from "@/i18n";

import { ArticleLabel } from "./ArticleCard";

const GALLERY_HEIGHT = 210;
const INITIAL_TOPIC_COUNT = 2;

/** Articles link to catalog entries as `place:ID` and `destination:ID`. */
function openCatalogLink(url: string): void {
  const [type, id] = url.split(":");
  if (type === "place") openPlace(id);
  if (type === "destination") openDestination(id);
}

function Article({ item, ...links }: FeedItemDetail): ReactNode {
  const { t } = useTranslation();
  const topics = useDeferredRows(splitTopics(item.body), INITIAL_TOPIC_COUNT);
  const places = useDeferredRows(links.places, 0);
  const destinations = useDeferredRows(links.destinations, 0);
  return (
    <Screen testID="article-screen" title={getCountryName(item.country)}>
      <ScrollBody>
        <View className="overflow-hidden rounded-card">
          <PhotoGallery cover={item.cover} photos={item.photos} height={GALLERY_HEIGHT} />
        </View>
        <View className="gap-1.5 pt-1">
          <ArticleLabel article={item} />
          <Text role="heading" variant="title">
            {item.title}
          </Text>
          <Text color="textSecondary">{item.summary}</Text>
        </View>
        <Divider />
        {topics.map((markdown, index) => (
          <Markdown key={index} onLinkPress={openCatalogLink}>
            {markdown}
          </Markdown>
        ))}
        <Text variant="caption" color="textSecondary">
          {t("explore.article.published", {
            date: formatDate(item.publishedAt.slice(0, 10), "dayMonthYear"),
          })}
        </Text>
        {places.length > 0 && (
          <>
            <SectionHeader title={t("explore.article.places")} />
            <RowGroup>
              {places.map((place) => (
                <PlaceRow key={place.id} place={place} />
              ))}
            </RowGroup>
          </>
        )}
        {destinations.length > 0 && (
          <>
            <SectionHeader title={t("explore.article.destinations")} />
            <RowGroup>
              {destinations.map((destination) => (
                <DestinationRow
                  key={destination.id}
                  destination={destination}
                  onPress={() => openDestination(destination.id)}
                />
              ))}
            </RowGroup>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}

export function ArticleScreen({ articleId }: { articleId: string }): ReactNode {
  return <ContentScreen query={useFeedItem(articleId)}>{(detail) => <Article {...detail} />}</ContentScreen>;
}
