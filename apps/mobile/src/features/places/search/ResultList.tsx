import { SCREEN_GUTTER } from "@slowboat/tokens";
import { t } from "i18next";
import { memo, type ReactNode } from "react";
import { FlatList, View } from "react-native";

import {
  Badge,
  Button,
  ContentView,
  EmptyState,
  FloatingButton,
  IconButton,
  IconTile,
  PressableCard,
  SkeletonRows,
  Text,
  useListBottomPadding,
  usePullToRefresh,
  useScrollReset,
} from "@/components";
import type { PlaceResult } from "@/data/content";
import { formatDistance } from "@/i18n";
import { PLACE_CATEGORY_VISUALS } from "@/theme";

import { formatPlaceKind, openPlace } from "../presentation";
import { getEmptyAction } from "./empty-action";
import { NearMeChip } from "./NearMeChip";
import { SearchHeader } from "./SearchHeader";
import type { CategorySearch } from "./useCategorySearch";

const ResultCard = memo(function ResultCard({ place }: { place: PlaceResult }): ReactNode {
  return (
    <PressableCard testID={`place-${place.id}`} onPress={() => openPlace(place.id)} className="gap-2.5 p-3.5">
      <View className="flex-row items-center gap-3">
        <IconTile {...PLACE_CATEGORY_VISUALS[place.category]} />
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={2}>
            {place.name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {formatPlaceKind(place)}
          </Text>
        </View>
        {place.distanceMeters !== null && (
          <Text variant="caption" weight={700} tabular>
            {formatDistance(place.distanceMeters)}
          </Text>
        )}
      </View>
      {place.summary !== null && (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {place.summary}
        </Text>
      )}
      {place.priceHint !== null && (
        <View className="flex-row">
          <Badge label={place.priceHint} icon="pricetag" tone="primary" />
        </View>
      )}
    </PressableCard>
  );
});

function Results({ search, places }: { search: CategorySearch; places: PlaceResult[] }): ReactNode {
  const paddingBottom = useListBottomPadding();
  const { results } = search;
  const refreshProps = usePullToRefresh(results.refetch);
  const list = useScrollReset<PlaceResult>(results.requestKey);

  if (places.length === 0) {
    const { message, button } = getEmptyAction(search);
    return (
      <EmptyState
        testID="no-places"
        illustration="no-results"
        title={t("places.search.emptyTitle")}
        message={message}
      >
        <Button variant="secondary" {...button} />
      </EmptyState>
    );
  }
  return (
    <FlatList
      ref={list}
      testID="result-list"
      data={places}
      renderItem={({ item }) => <ResultCard place={item} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        gap: 10,
        paddingTop: 8,
        paddingHorizontal: SCREEN_GUTTER,
        paddingBottom,
      }}
      {...refreshProps}
      onEndReached={results.loadMore}
      ListFooterComponent={results.isLoadingMore ? <SkeletonRows rowCount={1} /> : null}
    />
  );
}

export function ResultList({ search, onShowMap }: { search: CategorySearch; onShowMap(): void }): ReactNode {
  // On a small phone a floating button would cover the action of an empty, offline or error state.
  const hasRows = search.results.status === "loading" || Boolean(search.results.data?.length);
  const mapLabel = t("places.search.map");
  return (
    <>
      <SearchHeader search={search}>
        <View className="flex-row gap-1">
          <NearMeChip {...search.userLocation} />
          {!hasRows && (
            <IconButton testID="show-map" icon="map-outline" label={mapLabel} onPress={onShowMap} />
          )}
        </View>
      </SearchHeader>
      <View className="flex-1 overflow-hidden">
        <ContentView query={search.results}>
          {(places) => <Results search={search} places={places} />}
        </ContentView>
      </View>
      {hasRows && <FloatingButton testID="show-map" icon="map" title={mapLabel} onPress={onShowMap} />}
    </>
  );
}
