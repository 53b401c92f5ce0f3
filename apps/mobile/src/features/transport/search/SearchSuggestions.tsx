import { t } from "i18next";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Card, IconTile, ListRow, RowGroup, ScrollBody, SectionHeader } from "@/components";
import type { RouteNetwork } from "@/data/content";
import type { Trip } from "@/data/repositories/trips";
import { groupByKey } from "@/domain/collections";
import type { Edge, Graph } from "@/domain/journeys";
import { useFeaturedTrip, useTripStops } from "@/features/trips";
import { formatDate, formatDuration } from "@/i18n";
import { useServices, useToday } from "@/services";
import { TRANSPORT_MODE_ICONS } from "@/theme";

import { formatPair } from "../format";
import { getRecentSearchStore, type DestinationPair } from "./recent-searches";

const MAX_POPULAR_PAIRS = 6;

interface SearchSuggestionsProps extends Partial<DestinationPair> {
  network: RouteNetwork;
  graph: Graph;
  onSelect(search: DestinationPair & { date?: string }): void;
}

/** Returns the direct routes of the best-served pairs, fastest first: around the one chosen end, or between main destinations. */
function listPopularPairs({ network, graph, fromId, toId }: SearchSuggestionsProps): Edge[][] {
  const mainIds = new Set(network.destinations.filter(({ isMain }) => isMain).map(({ id }) => id));
  const edges = graph.edges.filter(({ from, to, isClosed }) => {
    if (isClosed) return false;
    if (fromId) return from.destinationId === fromId;
    return toId
      ? to.destinationId === toId
      : mainIds.has(from.destinationId) &&
          mainIds.has(to.destinationId) &&
          from.destinationId < to.destinationId;
  });
  edges.sort((first, second) => first.route.durationMin - second.route.durationMin);
  const pairs = groupByKey(edges, ({ from, to }) => `${from.destinationId}/${to.destinationId}`);
  return [...pairs.values()]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_POPULAR_PAIRS);
}

function NextMove({ trip, onSelect }: { trip: Trip } & Pick<SearchSuggestionsProps, "onSelect">): ReactNode {
  const today = useToday();
  const { data: stops = [] } = useTripStops(trip);
  const move = stops
    .slice(1)
    .map((stop, index) => ({
      from: stops[index].destination,
      to: stop.destination,
      date: stop.arrivalMode ? stops[index].endDate : stop.startDate,
    }))
    .find(({ date }) => date >= today);
  if (!move) return null;
  return (
    <>
      <SectionHeader variant="label" title={t("transport.suggestions.nextMove")} />
      <Card>
        <ListRow
          testID="next-move"
          hasChevron
          title={formatPair(move.from, move.to)}
          subtitle={`${formatDate(move.date)} · ${trip.name}`}
          leading={<IconTile icon="navigate" color="primary" isFilled />}
          onPress={() => onSelect({ fromId: move.from.id, toId: move.to.id, date: move.date })}
        />
      </Card>
    </>
  );
}

export function SearchSuggestions(props: SearchSuggestionsProps): ReactNode {
  const { network, onSelect } = props;
  const { data: featured } = useFeaturedTrip();
  const { pairs: recentPairs } = useStore(getRecentSearchStore(useServices()));

  const recentRows = recentPairs.flatMap((pair) => {
    const [from, to] = [pair.fromId, pair.toId].map((destinationId) =>
      network.destinations.find(({ id }) => id === destinationId),
    );
    if (!from || !to) return [];
    return (
      <ListRow
        key={`${from.id}/${to.id}`}
        testID="recent-search"
        hasChevron
        title={formatPair(from, to)}
        leading={<IconTile icon="time" color="other" />}
        onPress={() => onSelect(pair)}
      />
    );
  });
  const popularRows = listPopularPairs(props).map((edges) => {
    const [{ from, to, route }] = edges;
    return (
      <ListRow
        key={route.id}
        testID="popular-route"
        hasChevron
        title={formatPair(from.destination, to.destination)}
        subtitle={t("transport.suggestions.popularDetail", {
          count: edges.length,
          duration: formatDuration(route.durationMin),
        })}
        leading={<IconTile icon={TRANSPORT_MODE_ICONS[route.mode]} color="transport" />}
        onPress={() => onSelect({ fromId: from.destinationId, toId: to.destinationId })}
      />
    );
  });

  const renderSection = (title: string, rows: ReactNode[]): ReactNode =>
    rows.length > 0 && (
      <>
        <SectionHeader variant="label" title={title} />
        <RowGroup>{rows}</RowGroup>
      </>
    );

  return (
    <ScrollBody>
      {featured && <NextMove trip={featured.trip} onSelect={onSelect} />}
      {renderSection(t("transport.suggestions.recent"), recentRows)}
      {renderSection(t("transport.suggestions.popular"), popularRows)}
    </ScrollBody>
  );
}
