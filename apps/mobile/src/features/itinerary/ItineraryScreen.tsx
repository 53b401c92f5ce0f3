import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FloatingButton, QueryView, useStableCallback } from "@/components";
import { getDayOffset } from "@/domain/dates";
import type { Itinerary } from "@/domain/itinerary";
import { useTripDocuments } from "@/features/documents";
import { TripCheckBanner } from "@/features/trip-validation";
import { openNewItem, useCurrentTrip, useItinerary } from "@/features/trips";

import { DayMap } from "./DayMap";
import { DayStrip } from "./DayStrip";
import { ItinerarySkeleton } from "./ItinerarySkeleton";
import { DayList } from "./list/DayList";
import type { RowOptions } from "./list/rows";
import { useMovableSchedule } from "./useMovableSchedule";
import { useSelectedDay, type SelectedDay } from "./useSelectedDay";
import { useViewport, type Viewport } from "./useViewport";

interface PlanProps {
  itinerary: Itinerary;
  documents: RowOptions["documents"];
  selectedDay: SelectedDay;
  viewport: Viewport;
}

function Plan({
  itinerary,
  documents,
  selectedDay: { date, listRef, setDate },
  viewport,
}: PlanProps): ReactNode {
  const { t } = useTranslation();
  const { trip, isReadOnly } = useCurrentTrip();
  const [schedule, applyMove] = useMovableSchedule(itinerary);
  const [isMapShown, setIsMapShown] = useState(false);

  function showMap(mapDate: string): void {
    setDate(mapDate);
    setIsMapShown(true);
  }

  if (isMapShown)
    return (
      <DayMap day={schedule.days[getDayOffset(trip.startDate, date)]} onClose={() => setIsMapShown(false)} />
    );
  return (
    <>
      <DayList
        // These values move every row, so the list opens again on the selected day.
        key={`${viewport.width}:${viewport.fontScale}`}
        ref={listRef}
        schedule={schedule}
        documents={documents}
        viewport={viewport}
        selectedDate={date}
        onVisibleDayChange={setDate}
        onShowMap={showMap}
        onMove={applyMove}
      />
      {!isReadOnly && (
        <FloatingButton
          testID="add-item"
          title={t("common.add")}
          onPress={() => openNewItem(trip.id, date)}
        />
      )}
    </>
  );
}

function TripDays({ selectedDay }: { selectedDay: SelectedDay }): ReactNode {
  const { trip } = useCurrentTrip();
  const showDate = useStableCallback(selectedDay.showDate);
  const [viewport, handleLayout] = useViewport();
  const itineraryQuery = useItinerary(trip.id);
  // A linked document makes its row taller, so the list waits for the documents too.
  const documentsQuery = useTripDocuments(trip.id);
  return (
    <View testID="itinerary-screen" className="flex-1">
      <DayStrip
        selectedDate={selectedDay.date}
        width={viewport.width}
        fontScale={viewport.fontScale}
        onSelect={showDate}
      />
      <TripCheckBanner className="px-gutter pt-2.5" />
      <View className="mt-1 flex-1" onLayout={handleLayout}>
        <QueryView query={itineraryQuery} skeleton={<ItinerarySkeleton />}>
          {(itinerary) => (
            <QueryView query={documentsQuery} skeleton={<ItinerarySkeleton />}>
              {(documents) => (
                <Plan
                  itinerary={itinerary}
                  documents={documents}
                  selectedDay={selectedDay}
                  viewport={viewport}
                />
              )}
            </QueryView>
          )}
        </QueryView>
      </View>
    </View>
  );
}

export function ItineraryScreen(): ReactNode {
  const { trip } = useCurrentTrip();
  const selectedDay = useSelectedDay();
  // New dates invalidate the scroll offsets, and the viewport too, because a past trip has no banner.
  return <TripDays key={`${trip.startDate}:${trip.endDate}`} selectedDay={selectedDay} />;
}
