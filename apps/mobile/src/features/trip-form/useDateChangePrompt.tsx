import { t } from "i18next";

import { IconTile, useDialogs } from "@/components";
import { getDatabase } from "@/data/database";
import { getItinerary } from "@/data/repositories/itinerary";
import { getTripRange, type DateChange } from "@/data/repositories/trip-dates";
import { addDays, getDayOffset, type DateRange } from "@/domain/dates";
import { canShiftPlan, listDisplacedItems, type Itinerary, type ItineraryItem } from "@/domain/itinerary";
import { useCurrentTrip } from "@/features/trips";
import { formatDate } from "@/i18n";
import { useServices } from "@/services";

import { useSyncBeforeShift } from "./useSyncBeforeShift";

const MAX_LISTED_DAYS = 5;

/** Returns a function that asks what new dates do to the plan. It resolves to null if a question is dismissed. */
export function useDateChangePrompt(): (range: DateRange) => Promise<DateChange | null> {
  const { trip } = useCurrentTrip();
  const database = getDatabase(useServices());
  const dialogs = useDialogs();
  const syncBeforeShift = useSyncBeforeShift();

  function readPlan(): Promise<[Itinerary, DateRange]> {
    return database.read(async (db) => [await getItinerary(db, trip.id), await getTripRange(db, trip.id)]);
  }

  function promptShiftChoice({ startDate }: DateRange): Promise<"shift" | "keep" | undefined> {
    return dialogs.selectOption({
      title: t("tripForm.shift.title"),
      message: t("tripForm.shift.message", { date: formatDate(startDate) }),
      options: [
        {
          value: "shift",
          label: t("tripForm.shift.shift"),
          description: t("tripForm.shift.shiftDescription"),
          leading: <IconTile icon="swap-horizontal" color="primary" />,
        },
        {
          value: "keep",
          label: t("tripForm.shift.keep"),
          description: t("tripForm.shift.keepDescription"),
          leading: <IconTile icon="calendar" color="other" />,
        },
      ],
    });
  }

  function formatDayNumbers(items: ItineraryItem[], oldRange: DateRange): string {
    const numbers = [...new Set(items.map(({ dayId }) => getDayOffset(oldRange.startDate, dayId) + 1))];
    const count = numbers.length;
    if (count > MAX_LISTED_DAYS) return t("tripForm.displaced.manyDays", { count });
    return t("tripForm.displaced.days", {
      count,
      others: numbers.slice(0, -1).join(", "),
      last: numbers[count - 1],
    });
  }

  async function promptDisplacedItemAction(change: DateChange): Promise<DateChange | null> {
    // A sync may have changed the plan since the previous question.
    const [{ items }, oldRange] = await readPlan();
    const dayOffset = change.shouldShiftPlan ? getDayOffset(oldRange.startDate, change.range.startDate) : 0;
    const displacedItems = listDisplacedItems(items, oldRange, change.range, dayOffset);
    const count = displacedItems.length;
    if (count === 0) return change;

    const isEarly = ({ dayId }: ItineraryItem): boolean => addDays(dayId, dayOffset) < change.range.startDate;
    const lateTarget = displacedItems.some(isEarly) ? "nearest" : "last";
    const action = await dialogs.selectOption({
      title: formatDayNumbers(displacedItems, oldRange),
      message: t("tripForm.displaced.message", { count, title: displacedItems[0].title }),
      options: [
        {
          value: "move",
          label: t(`tripForm.displaced.move.${displacedItems.every(isEarly) ? "first" : lateTarget}`),
          leading: <IconTile icon="return-up-back" color="primary" />,
        },
        {
          value: "delete",
          label: t("tripForm.displaced.delete", { count }),
          leading: <IconTile icon="trash" color="danger" />,
        },
      ],
    });
    return action
      ? { ...change, displacedItems: { action, ids: displacedItems.map((item) => item.id) } }
      : null;
  }

  return async (range) => {
    const [itinerary, oldRange] = await readPlan();
    const answer = canShiftPlan(itinerary, oldRange, range) ? await promptShiftChoice(range) : "keep";
    if (answer === undefined || (answer === "shift" && !(await syncBeforeShift()))) return null;
    return promptDisplacedItemAction({ range, shouldShiftPlan: answer === "shift" });
  };
}
