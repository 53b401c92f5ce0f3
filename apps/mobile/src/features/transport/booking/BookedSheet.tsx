import { router } from "expo-router";
import { t } from "i18next";
import type { ReactNode } from "react";

import { Button, CheckMark, IconTile, ListRow, RowGroup, Sheet } from "@/components";
import { useLocalMutation } from "@/data/mutations";
import { saveRide } from "@/data/repositories/journeys";
import type { Trip } from "@/data/repositories/trips";
import { isDateInRange } from "@/domain/dates";
import type { JourneyLeg } from "@/domain/journeys";
import { DOCUMENT_TYPE_VISUALS, useAddDocument } from "@/features/documents";
import { formatDate, joinParts } from "@/i18n";
import { TRANSPORT_MODE_ICONS } from "@/theme";
import { createRideItem } from "../ride-item";

export function BookedSheet({
  trip,
  leg,
  onClose,
}: {
  trip: Trip;
  leg: JourneyLeg;
  onClose(): void;
}): ReactNode {
  const addDocument = useAddDocument();
  const ride = createRideItem(leg);
  const rideAddition = useLocalMutation((context) => saveRide(context, trip.id, ride));
  const ticketLink = useLocalMutation((context, documentId: string) =>
    saveRide(context, trip.id, { ...ride, documentId }),
  );

  async function addTicket(): Promise<void> {
    const documentId = await addDocument({ tripId: trip.id, title: ride.title, type: "ticket" });
    if (documentId) ticketLink.mutate(documentId);
  }

  function addExpense(): void {
    // The sheet closes, so the traveller cannot add the ride afterwards.
    rideAddition.mutate();
    onClose();
    router.push({
      pathname: "/trips/[tripId]/expense/new",
      params: { tripId: trip.id, title: ride.title, category: "transport", currency: leg.route.currency },
    });
  }

  return (
    <Sheet
      title={t("transport.booking.followUpTitle", { name: trip.name })}
      onClose={onClose}
      footer={<Button testID="booked-done" title={t("common.done")} onPress={onClose} />}
    >
      <RowGroup>
        <ListRow
          testID="booked-ride"
          title={t("transport.booking.addLeg")}
          subtitle={joinParts([
            formatDate(ride.dayId),
            ride.time,
            ride.title,
            !isDateInRange(ride.dayId, trip) && t("itinerary.outside.title"),
          ])}
          leading={<IconTile icon={TRANSPORT_MODE_ICONS[leg.route.mode]} color="transport" />}
          trailing={<CheckMark isChecked={rideAddition.isSuccess || ticketLink.isSuccess} />}
          onPress={rideAddition.mutate}
        />
        <ListRow
          testID="booked-ticket"
          title={t("transport.booking.addTicket")}
          subtitle={t("transport.booking.addTicketHint")}
          leading={<IconTile {...DOCUMENT_TYPE_VISUALS.ticket} />}
          trailing={<CheckMark isChecked={ticketLink.isSuccess} />}
          onPress={addTicket}
        />
        <ListRow
          testID="booked-expense"
          hasChevron
          title={t("transport.booking.addExpense")}
          subtitle={t("transport.booking.addExpenseHint")}
          leading={<IconTile icon="wallet" color="shopping" />}
          onPress={addExpense}
        />
      </RowGroup>
    </Sheet>
  );
}
