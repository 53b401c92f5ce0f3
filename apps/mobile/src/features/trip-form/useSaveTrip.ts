import { useState } from "react";

import { useLocalMutation } from "@/data/mutations";
import { changeTripDates, type DateChange } from "@/data/repositories/trip-dates";
import { updateTrip, type TripFields } from "@/data/repositories/trips";
import { pickChangedFields } from "@/domain/edits";
import { useCurrentTrip } from "@/features/trips";

import { useDateChangePrompt } from "./useDateChangePrompt";

/** Returns a function that saves the edit form. It resolves to null if the traveller cancels. */
export function useSaveTrip(): (fields: TripFields) => Promise<void | null> {
  const { trip } = useCurrentTrip();
  const [initialTrip] = useState(trip);
  const promptDateChange = useDateChangePrompt();
  const update = useLocalMutation(
    async (context, { dateChange, ...fields }: Partial<TripFields> & { dateChange?: DateChange }) => {
      if (dateChange) await changeTripDates(context, trip.id, dateChange);
      await updateTrip(context, trip.id, fields);
    },
  );

  return async ({ startDate, endDate, ...otherFields }) => {
    const fields = pickChangedFields(otherFields, initialTrip);
    if (startDate === initialTrip.startDate && endDate === initialTrip.endDate)
      return update.mutateAsync(fields);
    const dateChange = await promptDateChange({ startDate, endDate });
    return dateChange && update.mutateAsync({ ...fields, dateChange });
  };
}
