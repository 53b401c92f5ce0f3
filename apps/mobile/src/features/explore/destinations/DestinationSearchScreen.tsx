import { SCREEN_GUTTER } from "@slowboat/tokens";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import {
  Button,
  ContentView,
  EmptyState,
  SavedResultsBanner,
  Screen,
  SearchField,
  SectionHeader,
  useListBottomPadding,
  useScrollReset,
} from "@/components";
import { useDestinationSearch, useRouteNetwork, type Destination } from "@/data/content";
import type { Trip } from "@/data/repositories/trips";
import { useFeaturedTrip, useTripStops } from "@/features/trips";

import { DestinationCard } from "./DestinationCard";
import { listDirectDestinations } from "./suggestions";

const MAX_SUGGESTIONS = 5;

function NextStopSuggestions({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { data: stops } = useTripStops(trip);
  const { data: network } = useRouteNetwork();
  const origin = stops?.at(-1)?.destination;
  const suggestions =
    origin && network ? listDirectDestinations(network, origin.id).slice(0, MAX_SUGGESTIONS) : [];
  if (!origin || suggestions.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("explore.search.oneRideFrom", { name: origin.name })} />
      {suggestions.map((suggestion) => (
        <DestinationCard key={suggestion.destination.id} {...suggestion} />
      ))}
    </>
  );
}

function SuggestionHeader(): ReactNode {
  const { t } = useTranslation();
  const { data: featured } = useFeaturedTrip();
  return (
    <View className="gap-2.5">
      {featured && <NextStopSuggestions trip={featured.trip} />}
      <SectionHeader title={t("explore.search.popular")} />
    </View>
  );
}

export function DestinationSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const search = useDestinationSearch({ query });
  const list = useScrollReset<Destination>(search.requestKey);
  const paddingBottom = useListBottomPadding();

  return (
    <Screen testID="destination-search-screen" title={t("explore.whereNext")}>
      <SearchField
        testID="destination-query"
        label={t("explore.search.label")}
        autoFocus
        value={query}
        onChangeText={setQuery}
        className="mx-gutter mb-2.5"
      />
      <SavedResultsBanner query={search} className="px-gutter pb-2.5" />
      <ContentView query={search}>
        {(destinations) =>
          destinations.length === 0 ? (
            <EmptyState
              illustration="no-results"
              title={t("explore.search.emptyTitle")}
              message={t("explore.search.emptyMessage")}
            >
              <Button
                testID="clear-search"
                variant="secondary"
                title={t("explore.search.clear")}
                onPress={() => setQuery("")}
              />
            </EmptyState>
          ) : (
            <FlatList
              ref={list}
              data={destinations}
              initialNumToRender={query.trim() === "" ? 2 : 6}
              windowSize={5}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={{ gap: 10, paddingHorizontal: SCREEN_GUTTER, paddingBottom }}
              onEndReached={search.loadMore}
              ListHeaderComponent={query.trim() === "" ? <SuggestionHeader /> : null}
              renderItem={({ item }) => <DestinationCard destination={item} />}
            />
          )
        }
      </ContentView>
    </Screen>
  );
}
