import { useState } from "react";

import { useLocalMutation } from "@/data/mutations";
import { changeTripDates, type DateChange } from "@/data/repositories/trip-dates";
import { updateTrip, type TripFields } from "@/data/repositories/trips";
import { useCurrentTrip } from "@/features/trips";

import { useDateChangePrompt } from "./useDateChangePrompt";

function pickChangedFields(fields: Partial<TripFields>, initialFields: TripFields): Partial<TripFields> {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialFields[name as keyof TripFields]),
    ),
  );
}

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
    // Unchanged fields are not written, since another member may have changed them while the form was open.
    const fields = pickChangedFields(otherFields, initialTrip);
    if (startDate === initialTrip.startDate && endDate === initialTrip.endDate)
      return update.mutateAsync(fields);
    const dateChange = await promptDateChange({ startDate, endDate });
    return dateChange && update.mutateAsync({ ...fields, dateChange });
  };
}
