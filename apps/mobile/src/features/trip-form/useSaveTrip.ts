import { useState } from "react";

import { getDatabase } from "@/data/database";
import { changeTripDates, type DateChange } from "@/data/repositories/trip-dates";
import { updateTrip, type TripFields } from "@/data/repositories/trips";
import { pickChangedFields } from "@/domain/edits";
import { useCurrentTrip } from "@/features/trips";
import { useServices } from "@/services";

import { useDateChangePrompt } from "./useDateChangePrompt";

/** Returns a function that saves the edit form. It resolves to null if the traveller cancels. */
export function useSaveTrip(): (fields: TripFields) => Promise<void | null> {
  const { trip } = useCurrentTrip();
  const [initialTrip] = useState(trip);
  const promptDateChange = useDateChangePrompt();
  const database = getDatabase(useServices());

  function writeTrip(fields: Partial<TripFields>, dateChange?: DateChange): Promise<void> {
    return database.write(async (context) => {
      if (dateChange) await changeTripDates(context, trip.id, dateChange);
      await updateTrip(context, trip.id, fields);
    });
  }

  return async ({ startDate, endDate, ...otherFields }) => {
    const fields = pickChangedFields(otherFields, initialTrip);
    if (startDate === initialTrip.startDate && endDate === initialTrip.endDate) return writeTrip(fields);
    const dateChange = await promptDateChange({ startDate, endDate });
    return dateChange && writeTrip(fields, dateChange);
  };
}
