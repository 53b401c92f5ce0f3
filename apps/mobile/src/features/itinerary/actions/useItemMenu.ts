import { t } from "i18next";

import { useDialogs } from "@/components";
import { useLocalMutation } from "@/data/mutations";
import { moveItemToDay } from "@/data/repositories/itinerary-items";
import { addDays, clampDate, isDateInRange } from "@/domain/dates";
import { getCheckOutDate, type ItemMove, type ItineraryItem } from "@/domain/itinerary";
import { openItem, useCurrentTrip, useTripPicker } from "@/features/trips";
import { formatDate } from "@/i18n";

import { resolveDrop, type Row } from "../list/rows";
import { useDeleteItem } from "./useDeleteItem";
import { useExtraNightAction } from "./useExtraNightAction";

export function useItemMenu(
  rows: Row[],
  applyMove: (move: ItemMove | null) => void,
): (item: ItineraryItem) => Promise<void> {
  const { trip } = useCurrentTrip();
  const dialogs = useDialogs();
  const { selectDay } = useTripPicker();
  const deleteItem = useDeleteItem();
  const createExtraNightAction = useExtraNightAction();
  const dayMove = useLocalMutation(
    (context, item: ItineraryItem) => moveItemToDay(context, { tripId: trip.id, id: item.id }, item),
    {
      onSuccess: (_, { dayId }) =>
        dialogs.showToast(t("itinerary.itemMenu.moved", { date: formatDate(dayId) })),
    },
  );

  async function changeDay(item: ItineraryItem): Promise<void> {
    const dayId = await selectDay(trip, {
      title: t("itinerary.itemMenu.moveToDay"),
      selectedValue: item.dayId,
    });
    if (dayId && dayId !== item.dayId) dayMove.mutate({ ...item, dayId });
  }

  return (item) => {
    const index = rows.findIndex((row) => row.id === item.id);
    const isInTrip = isDateInRange(item.dayId, trip);
    // Row 0 is the first day's heading. Passing any other heading moves the item to the adjacent day.
    const canMoveUp = isInTrip && index > 1;
    const canMoveDown = Boolean(rows[index + 1]?.dayId);
    const lastNightDate = clampDate(addDays(getCheckOutDate(item), -1), trip);

    return dialogs.showMenu({
      title: item.title,
      actions: [
        {
          id: "edit",
          label: t("common.edit"),
          icon: "create-outline",
          onPress: () => openItem(trip.id, item.id),
        },
        canMoveUp && {
          id: "move-up",
          label: t("common.moveUp"),
          icon: "arrow-up",
          onPress: () => applyMove(resolveDrop(rows, index, index - 1)),
        },
        canMoveDown && {
          id: "move-down",
          label: t("common.moveDown"),
          icon: "arrow-down",
          onPress: () => applyMove(resolveDrop(rows, index, index + 1)),
        },
        {
          id: "move-to-day",
          label: t("itinerary.itemMenu.moveToDay"),
          icon: "calendar-outline",
          onPress: () => changeDay(item),
        },
        isInTrip && item.kind === "stay" && createExtraNightAction(lastNightDate),
        {
          id: "delete",
          label: t("common.delete"),
          icon: "trash-outline",
          isDestructive: true,
          onPress: () => deleteItem(item),
        },
      ],
    });
  };
}
