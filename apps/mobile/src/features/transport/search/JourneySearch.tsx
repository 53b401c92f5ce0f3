import { t } from "i18next";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { z } from "zod";

import {
  Chip,
  ChipRow,
  ContentView,
  FieldError,
  OfflineState,
  SavedResultsBanner,
  Screen,
  TabScreen,
  useDialogs,
} from "@/components";
import { useRouteNetwork, type ContentQuery, type RouteNetwork } from "@/data/content";
import { formatDate } from "@/i18n";
import { useServices, useToday } from "@/services";

import { useGraph } from "../useGraph";
import { EndpointsCard } from "./EndpointsCard";
import { JourneyResults } from "./JourneyResults";
import { recordSearch, type DestinationPair } from "./recent-searches";
import { ResultsSkeleton, SearchSkeleton } from "./SearchSkeleton";
import { SearchSuggestions } from "./SearchSuggestions";
import { useRouteAvailability } from "./useRouteAvailability";

/** `from` and `to` are destination ids. `tripId` is the trip that a chosen journey is added to. */
export type SearchParams = { from?: string; to?: string; date?: string; tripId?: string };

interface SearchFormProps {
  network: RouteNetwork;
  query: ContentQuery<RouteNetwork>;
  params: SearchParams;
}

function SearchForm({ network, query, params }: SearchFormProps): ReactNode {
  const services = useServices();
  const dialogs = useDialogs();
  const today = useToday();
  const graph = useGraph(network);
  const [{ fromId, toId }, setPair] = useState<Partial<DestinationPair>>({
    fromId: params.from,
    toId: params.to,
  });
  const [date = today, setDate] = useState(z.iso.date().safeParse(params.date).data);
  const isPastDate = date < today;
  // The tab stays mounted for days, and a date that has passed meanwhile would block every search.
  const [previousToday, setPreviousToday] = useState(today);
  if (today !== previousToday) {
    setPreviousToday(today);
    if (isPastDate) setDate(undefined);
  }
  const pair = fromId && toId && fromId !== toId ? { fromId, toId } : null;
  const availability = useRouteAvailability(query, [fromId, toId]);

  useEffect(() => {
    if (fromId && toId && fromId !== toId) recordSearch(services, { fromId, toId });
  }, [services, fromId, toId]);

  async function pickDate(): Promise<void> {
    setDate((await dialogs.pickDateTime({ mode: "date", title: t("transport.date"), value: date })) ?? date);
  }

  const dateChip = (
    <Chip testID="journey-date" icon="calendar-outline" label={formatDate(date)} onPress={pickDate} />
  );
  return (
    <>
      <EndpointsCard destinations={network.destinations} fromId={fromId} toId={toId} onChange={setPair} />
      {pair && !isPastDate ? (
        <>
          {availability === "loading" && <ResultsSkeleton />}
          {availability === "offline" && <OfflineState subject="search" onRetry={query.refetch} />}
          {availability === "ready" && (
            <JourneyResults
              key={`${fromId}/${toId}`}
              {...pair}
              network={network}
              graph={graph}
              date={date}
              tripId={params.tripId}
              dateChip={dateChip}
              onClearDestination={() => setPair({ fromId })}
            />
          )}
        </>
      ) : (
        <>
          <ChipRow>{dateChip}</ChipRow>
          <View className="px-gutter">
            <FieldError message={isPastDate ? t("transport.errors.pastDate") : undefined} />
          </View>
          <SearchSuggestions
            network={network}
            graph={graph}
            fromId={fromId}
            toId={toId}
            onSelect={(suggestion) => {
              setPair(suggestion);
              if (suggestion.date) setDate(suggestion.date);
            }}
          />
        </>
      )}
    </>
  );
}

function JourneySearch(params: SearchParams): ReactNode {
  const query = useRouteNetwork();
  return (
    <>
      <SavedResultsBanner query={query} className="px-gutter pb-2.5" />
      <ContentView query={query} skeleton={<SearchSkeleton />}>
        {(network) => <SearchForm network={network} query={query} params={params} />}
      </ContentView>
    </>
  );
}

export function TransportScreen(): ReactNode {
  return (
    <TabScreen testID="transport-screen" title={t("transport.title")}>
      <JourneySearch />
    </TabScreen>
  );
}

export function JourneySearchScreen(params: SearchParams): ReactNode {
  return (
    <Screen testID="journey-search-screen" title={t("transport.title")}>
      <JourneySearch {...params} />
    </Screen>
  );
}
