import { router } from "expo-router";
import { t } from "i18next";
import { useMemo, useState, type ReactNode } from "react";
import { FlatList } from "react-native";

import { Banner, Button, Chip, ChipRow, EmptyState, Text, useScrollReset } from "@/components";
import type { RouteNetwork } from "@/data/content";
import {
  compareJourneys,
  getPathId,
  JOURNEY_SORTS,
  searchPaths,
  type Edge,
  type Graph,
  type JourneyFilter,
  type JourneyOption,
} from "@/domain/journeys";
import { useServices } from "@/services";
import { TRANSPORT_MODE_ICONS } from "@/theme";

import { JourneyCard } from "./JourneyCard";
import type { DestinationPair } from "./recent-searches";

const NO_FILTERS = { mode: null, isOvernightOnly: false };

function FilterChips({
  paths,
  filter,
  onChange,
}: {
  paths: Edge[][];
  filter: JourneyFilter;
  onChange(filter: JourneyFilter): void;
}): ReactNode {
  const modes = new Set(paths.flat().map((edge) => edge.route.mode));
  return (
    <>
      {JOURNEY_SORTS.map((sort) => (
        <Chip
          key={sort}
          testID={`sort-${sort}`}
          label={t(`transport.sorts.${sort}`)}
          isSelected={sort === filter.sort}
          onPress={() => onChange({ ...filter, sort })}
        />
      ))}
      <Chip
        testID="filter-overnight"
        icon="moon"
        label={t("transport.overnight")}
        isSelected={filter.isOvernightOnly}
        onPress={() => onChange({ ...filter, isOvernightOnly: !filter.isOvernightOnly })}
      />
      {[...modes].map((mode) => (
        <Chip
          key={mode}
          testID={`filter-${mode}`}
          icon={TRANSPORT_MODE_ICONS[mode]}
          label={t(`common.modes.${mode}`)}
          isSelected={mode === filter.mode}
          onPress={() => onChange({ ...filter, mode: mode === filter.mode ? null : mode })}
        />
      ))}
    </>
  );
}

interface JourneyResultsProps extends DestinationPair {
  network: RouteNetwork;
  graph: Graph;
  date: string;
  tripId: string | undefined;
  dateChip: ReactNode;
  onClearDestination(): void;
}

export function JourneyResults({
  network,
  graph,
  fromId,
  toId,
  date,
  tripId,
  dateChip,
  onClearDestination,
}: JourneyResultsProps): ReactNode {
  const { getCurrentTime } = useServices();
  const [filter, setFilter] = useState<JourneyFilter>({ sort: "cheapest", ...NO_FILTERS });
  const { paths, closedEdge } = useMemo(() => searchPaths(graph, fromId, toId), [graph, fromId, toId]);
  const options = compareJourneys(paths, { date, now: getCurrentTime().getTime() }, filter);
  const list = useScrollReset<JourneyOption>(filter);
  const crossing = network.borderCrossings.find(({ id }) => id === closedEdge?.route.borderCrossingId)?.name;

  function openJourney({ legs, departureIndex }: JourneyOption): void {
    router.push({
      pathname: "/journeys/detail",
      params: { routeIds: getPathId(legs), date, departureIndex, tripId },
    });
  }

  if (paths.length === 0) {
    return (
      <EmptyState
        illustration="no-results"
        title={t("transport.results.noRoutesTitle")}
        message={
          crossing ? t("transport.results.closedGap", { crossing }) : t("transport.results.noRoutesMessage")
        }
      >
        <Button
          testID="clear-destination"
          variant="secondary"
          title={t("transport.results.changeDestination")}
          onPress={onClearDestination}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <ChipRow>
        {dateChip}
        <FilterChips paths={paths} filter={filter} onChange={setFilter} />
      </ChipRow>
      {options.length === 0 ? (
        <EmptyState
          illustration="no-results"
          title={t("transport.results.noMatchTitle")}
          message={t("transport.results.noMatchMessage")}
        >
          <Button
            testID="clear-filters"
            variant="secondary"
            title={t("transport.results.clearFilters")}
            onPress={() => setFilter({ ...filter, ...NO_FILTERS })}
          />
        </EmptyState>
      ) : (
        <FlatList
          ref={list}
          data={options}
          initialNumToRender={4}
          keyExtractor={({ legs }) => getPathId(legs)}
          contentContainerClassName="gap-2.5 px-gutter pb-12 pt-1.5"
          ListHeaderComponent={
            crossing ? (
              <Banner
                testID="closed-border"
                icon="warning"
                message={t("transport.results.closedDetour", { crossing })}
              />
            ) : null
          }
          renderItem={({ item }) => (
            <JourneyCard option={item} date={date} onPress={() => openJourney(item)} />
          )}
          ListFooterComponent={
            <Text variant="caption" color="textSecondary" className="px-6 text-center">
              {t("transport.results.footnote")}
            </Text>
          }
        />
      )}
    </>
  );
}
