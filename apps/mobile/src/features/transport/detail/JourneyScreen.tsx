import { RADII } from "@slowboat/tokens";
import { useMutation } from "@tanstack/react-query";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { z } from "zod";

import {
  Banner,
  BottomBar,
  Button,
  Chip,
  ChipGroup,
  ContentScreen,
  Field,
  HeroScrollView,
  NotFoundScreen,
  OutlineMap,
  Stat,
  StatRow,
  Stepper,
  Text,
} from "@/components";
import { useGuides, useRouteNetwork, type RouteNetwork } from "@/data/content";
import { isDateInRange } from "@/domain/dates";
import { findMajorHoliday } from "@/domain/holidays";
import { listJourneys, MAX_PASSENGERS, resolvePath, type Edge, type Journey } from "@/domain/journeys";
import { compareStrings } from "@/domain/ordering";
import { filterActiveMembers } from "@/domain/trips";
import { useFeaturedTrip, useTrip } from "@/features/trips";
import { formatDate } from "@/i18n";
import { useServices } from "@/services";

import { useBooking } from "../booking/useBooking";
import { formatJourneyDuration, formatJourneyText, formatPair } from "../format";
import { useFareLabels } from "../useFareLabels";
import { useGraph } from "../useGraph";
import { LegNotes } from "./LegNotes";
import { Timeline } from "./Timeline";
import { useAddJourney } from "./useAddJourney";
import { useLateArrivalPrompt } from "./useLateArrivalPrompt";

const MAP_HEIGHT = 260;
/** Keeps the pins below the toolbar's buttons. */
const MAP_TOP_PADDING = 36;

/** `routeIds` is a path id, and `departureIndex` an index into the path's journeys on `date`. */
export type JourneyParams = { routeIds: string; date: string; departureIndex?: string; tripId?: string };

function JourneyDetail({
  network,
  path,
  params,
}: {
  network: RouteNetwork;
  path: Edge[];
  params: JourneyParams;
}): ReactNode {
  const { t } = useTranslation();
  const { getCurrentTime, shareText } = useServices();
  const { top } = useSafeAreaInsets();
  const { data: tripEntry } = useTrip(params.tripId ?? "");
  const [travelDate, setTravelDate] = useState(() => ({
    date: params.date,
    now: getCurrentTime().getTime(),
  }));
  const [selectedIndex, setSelectedIndex] = useState(Number(params.departureIndex));
  const journeys = useMemo(() => listJourneys(path, travelDate), [path, travelDate]);
  const departureIndex = selectedIndex in journeys ? selectedIndex : 0;
  const journey = journeys[departureIndex];
  const { data: featuredEntry } = useFeaturedTrip();
  const group =
    tripEntry ?? (featuredEntry && isDateInRange(params.date, featuredEntry.trip) ? featuredEntry : null);
  const [passengerCount, setPassengerCount] = useState(
    group ? Math.min(filterActiveMembers(group.members).length, MAX_PASSENGERS) : 1,
  );
  const promptLateArrival = useLateArrivalPrompt(group?.trip);
  const addJourney = useAddJourney(tripEntry?.trip);
  const bookJourney = useBooking(tripEntry?.trip);

  const { legs } = journey;
  const destinations = [path[0].from.destination, ...path.map((edge) => edge.to.destination)];
  const title = formatPair(destinations[0], destinations[legs.length]);
  const countries = [...new Set(destinations.map((destination) => destination.country))];
  const { data: guides = [] } = useGuides(countries);
  const startDate = legs[0].departure.date;
  const holiday = findMajorHoliday(guides, countries, {
    startDate,
    endDate: legs[legs.length - 1].arrival.date,
  });
  const fare = useFareLabels(path).at(-1);
  const isBookable = legs.some((leg) => leg.route.bookable);
  const share = useMutation({ mutationFn: () => shareText(formatJourneyText(journey, fare)) });
  // `journeys` is in time order, and a departure that has passed today falls on the next date.
  const sortedJourneys = [...journeys].sort((first, second) =>
    compareStrings(first.legs[0].departure.date, second.legs[0].departure.date),
  );

  async function confirmJourney(): Promise<Journey | undefined> {
    const confirmedJourney = await promptLateArrival(journey, departureIndex);
    if (confirmedJourney && confirmedJourney !== journey)
      setTravelDate({ ...travelDate, date: confirmedJourney.legs[0].departure.date });
    return confirmedJourney;
  }

  async function confirmAndAddJourney(): Promise<void> {
    const confirmedJourney = await confirmJourney();
    if (confirmedJourney) await addJourney(confirmedJourney, departureIndex);
  }

  async function confirmAndBookJourney(): Promise<void> {
    const confirmedJourney = await confirmJourney();
    if (confirmedJourney) await bookJourney(confirmedJourney.legs, passengerCount);
  }

  return (
    <View testID="journey-screen" className="flex-1 bg-screen">
      <HeroScrollView
        title={title}
        heroKind="map"
        action={{
          testID: "share-journey",
          icon: "share-outline",
          label: t("common.share"),
          onPress: share.mutate,
        }}
      >
        <View style={{ height: top + MAP_HEIGHT }}>
          <OutlineMap
            testID="journey-map"
            isStatic
            label={t("transport.detail.map")}
            pins={destinations.map(({ id, name, lat, lon }) => ({ id, label: name, lat, lon }))}
            lines={[{ coordinates: destinations }]}
            padding={{ top: top + MAP_TOP_PADDING, bottom: RADII.sheet }}
          />
        </View>
        <View className="gap-3 rounded-t-sheet bg-screen p-gutter" style={{ marginTop: -RADII.sheet }}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <StatRow>
            <Stat label={t("transport.detail.total")} value={formatJourneyDuration(journey)} />
            <Stat
              label={t("transport.detail.changes")}
              value={legs.length > 1 ? String(legs.length - 1) : t("transport.detail.direct")}
            />
            {fare !== undefined && <Stat label={t("transport.detail.fare")} value={fare} />}
          </StatRow>
          {holiday && (
            <Banner
              testID="holiday-warning"
              icon="calendar"
              message={t("transport.detail.holiday", {
                name: holiday.name,
                date: formatDate(holiday.date),
                note: holiday.note ?? "",
              })}
            />
          )}
          <Timeline legs={legs} crossings={network.borderCrossings} guides={guides} />
          {legs[0].departure.time !== null && (
            <Field label={t("transport.detail.departures")}>
              <ChipGroup>
                {sortedJourneys.map((option, index) => {
                  const { date, time } = option.legs[0].departure;
                  return (
                    <Chip
                      key={index}
                      testID={`departure-${time}`}
                      label={date === travelDate.date ? `${time}` : `${formatDate(date, "weekday")} ${time}`}
                      isSelected={option === journey}
                      onPress={() => setSelectedIndex(journeys.indexOf(option))}
                    />
                  );
                })}
              </ChipGroup>
            </Field>
          )}
          {isBookable ? (
            <Stepper
              testID="passengers"
              label={t("transport.detail.passengers")}
              value={passengerCount}
              valueText={t("transport.detail.passengerCount", { count: passengerCount })}
              min={1}
              max={MAX_PASSENGERS}
              onChange={setPassengerCount}
            />
          ) : (
            <Banner
              testID="not-bookable"
              tone="neutral"
              icon="ticket-outline"
              message={t("transport.detail.notBookable")}
            />
          )}
          <LegNotes legs={legs} />
        </View>
      </HeroScrollView>
      <BottomBar>
        <Button
          testID="add-journey"
          variant={isBookable ? "secondary" : "primary"}
          title={t("transport.detail.addToItinerary")}
          onPress={confirmAndAddJourney}
          className="shrink grow"
        />
        {isBookable && (
          <Button
            testID="book-journey"
            icon="open-outline"
            title={t("transport.detail.book")}
            onPress={confirmAndBookJourney}
            className="grow"
          />
        )}
      </BottomBar>
    </View>
  );
}

function ResolvedJourney({ network, params }: { network: RouteNetwork; params: JourneyParams }): ReactNode {
  const graph = useGraph(network);
  const path = useMemo(() => resolvePath(graph, params.routeIds ?? ""), [graph, params.routeIds]);
  return path && z.iso.date().safeParse(params.date).success ? (
    <JourneyDetail network={network} path={path} params={params} />
  ) : (
    <NotFoundScreen />
  );
}

export function JourneyScreen(params: JourneyParams): ReactNode {
  return (
    <ContentScreen query={useRouteNetwork()}>
      {(network) => <ResolvedJourney network={network} params={params} />}
    </ContentScreen>
  );
}
