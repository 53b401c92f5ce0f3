import { createDestinationRef, type DestinationRef } from "@/domain/itinerary";

import type { WriteContext } from "../database";
import { saveDay } from "./itinerary";
import { updateTrip, type Trip } from "./trips";

/** Names `destination` on each of `dates`, and adds its country to the trip. */
export async function assignDestination(
  context: WriteContext,
  { trip, dates, destination }: { trip: Trip; dates: string[]; destination: DestinationRef },
): Promise<void> {
  for (const date of dates)
    await saveDay(context, { tripId: trip.id, id: date }, { destination: createDestinationRef(destination) });
  if (!trip.countries.includes(destination.country))
    await updateTrip(context, trip.id, { countries: [...trip.countries, destination.country] });
}
