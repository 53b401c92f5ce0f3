import { t } from "i18next";

import { useDialogs } from "@/components";
import type { Destination } from "@/data/content";
import { getDatabase } from "@/data/database";
import { useLocalMutation } from "@/data/mutations";
import { assignDestination } from "@/data/repositories/destinations";
import { listDays } from "@/data/repositories/itinerary";
import { addDays, countDays, listDates } from "@/domain/dates";
import { NightsSheet } from "@/features/places";
import { useAddedToast, useTripPicker } from "@/features/trips";
import { formatDate } from "@/i18n";
import { useServices } from "@/services";

/** The returned function asks for the trip, the first day and the nights, and before replacing another destination. */
export function useAddDestination(destination: Destination): () => Promise<void> {
  const database = getDatabase(useServices());
  const dialogs = useDialogs();
  const showAddedToast = useAddedToast();
  const { selectTrip, selectDay } = useTripPicker();
  const { name } = destination;
  const assignment = useLocalMutation(assignDestination, {
    onSuccess: (_result, { trip, dates: [firstDate] }) =>
      showAddedToast(
        trip.id,
        firstDate,
        t("explore.destination.added", { name, date: formatDate(firstDate) }),
      ),
  });

  async function confirmReplacement(tripId: string, dates: string[]): Promise<boolean> {
    const days = await database.read((db) => listDays(db, tripId));
    const names = days.flatMap((day) =>
      dates.includes(day.id) && day.destination && day.destination.id !== destination.id
        ? day.destination.name
        : [],
    );
    if (names.length === 0) return true;
    return dialogs.confirmAction({
      title: t("explore.destination.replaceTitle", { names: [...new Set(names)].join(", ") }),
      message: t("explore.destination.replaceMessage", { name }),
      confirmLabel: t("explore.destination.replace"),
    });
  }

  return async () => {
    const trip = await selectTrip();
    const startDate = trip && (await selectDay(trip, { title: t("explore.destination.firstDay", { name }) }));
    if (!trip || !startDate) return;
    const maxNightCount = countDays({ startDate, endDate: trip.endDate });
    const nightCount = await dialogs.openOverlay<number>((close) => (
      <NightsSheet
        checkInDate={startDate}
        initialNightCount={destination.suggestedNights || 1}
        maxNightCount={maxNightCount}
        onClose={close}
      />
    ));
    if (!nightCount) return;
    const dates = listDates({ startDate, endDate: addDays(startDate, nightCount - 1) });
    if (await confirmReplacement(trip.id, dates)) assignment.mutate({ trip, dates, destination });
  };
}
