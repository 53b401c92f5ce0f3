import { useState } from "react";

import { useLocalMutation } from "@/data/mutations";
import { changeTripDates, type DateChange } from "@/data/repositories/trip-dates";
import { updateTrip, type TripFields } from "@/data/repositories/trips";
import { useCurrentTrip } from "@/features/trips";

import { useDateChangeQuestions } from "./useDateChangeQuestions";

/** Returns a function that saves the edit form. It resolves to null if the traveller backs out. */
export function useSaveTrip(): (fields: TripFields) => Promise<void | null> {
  const { trip } = useCurrentTrip();
  const [initialTrip] = useState(trip);
  const askDateChangeQuestions = useDateChangeQuestions();
  const update = useLocalMutation(
    async (context, { dateChange, ...fields }: Partial<TripFields> & { dateChange?: DateChange }) => {
      if (dateChange) await changeTripDates(context, trip.id, dateChange);
      await updateTrip(context, trip.id, fields);
    },
  );

  return async ({ startDate, endDate, ...fields }) => {
    // Untouched dates are not written, since another member may have changed them while the form was open.
    if (startDate === initialTrip.startDate && endDate === initialTrip.endDate)
      return update.mutateAsync(fields);
    const dateChange = await askDateChangeQuestions({ startDate, endDate });
    return dateChange && update.mutateAsync({ ...fields, dateChange });
  };
}
