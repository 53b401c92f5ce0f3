import { t } from "i18next";

import { IconTile, useDialogs } from "@/components";
import type { Trip } from "@/data/repositories/trips";
import { buildBookingUrl, type JourneyLeg } from "@/domain/journeys";
import { useTripPicker } from "@/features/trips";
import { formatDate } from "@/i18n";
import { useServices } from "@/services";
import { TRANSPORT_MODE_ICONS } from "@/theme";

import { formatPair } from "../format";
import { BookedSheet } from "./BookedSheet";

/** The returned function opens one leg's booking page, and on return offers to record the booking in a trip. */
export function useBooking(
  presetTrip: Trip | undefined,
): (legs: JourneyLeg[], passengerCount: number) => Promise<void> {
  const { network, openBrowser } = useServices();
  const dialogs = useDialogs();
  const { selectTrip } = useTripPicker();

  async function selectLeg(legs: JourneyLeg[]): Promise<JourneyLeg | undefined> {
    if (legs.length === 1) return legs[0];
    const routeId = await dialogs.selectOption({
      title: t("transport.booking.whichLeg"),
      options: legs
        .filter(({ route }) => route.bookable)
        .map(({ route, from, to, departure }) => ({
          value: route.id,
          label: formatPair(from.destination, to.destination),
          description: formatDate(departure.date),
          leading: <IconTile icon={TRANSPORT_MODE_ICONS[route.mode]} color="transport" />,
        })),
    });
    return legs.find(({ route }) => route.id === routeId);
  }

  return async (legs, passengerCount) => {
    if (!network.isOnline()) return dialogs.showToast(t("transport.booking.offline"));
    const leg = await selectLeg(legs);
    const url = leg && buildBookingUrl(leg, passengerCount);
    if (!leg || !url) return;
    try {
      await openBrowser(url);
    } catch {
      return dialogs.showToast(t("transport.booking.failed"));
    }

    const hasBooked = await dialogs.confirmAction({
      title: t("transport.booking.promptTitle"),
      message: t("transport.booking.promptMessage"),
      confirmLabel: t("transport.booking.yes"),
      cancelLabel: t("transport.booking.no"),
    });
    const trip = hasBooked && (presetTrip ?? (await selectTrip()));
    if (trip) await dialogs.openOverlay((close) => <BookedSheet trip={trip} leg={leg} onClose={close} />);
  };
}
