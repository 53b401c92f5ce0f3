import { addDays } from "@/domain/dates";
import {
  createDestinationRef,
  type DestinationRef,
  type Itinerary,
  type LegEndpoint,
} from "@/domain/itinerary";
import { createKeysAfter } from "@/domain/ordering";

import { createItemPlace } from "../content/item-place";
import type { ClassicRoute } from "../content/types";
import { days, insertRecords, items, type WriteContext } from "../database";
import { createTrip, type Trip } from "./trips";

function createEndpoint({ name, destination }: { name: string; destination: DestinationRef }): LegEndpoint {
  return { name, destination: createDestinationRef(destination) };
}

/** Item ids are unique within the result only. */
export function buildClassicItinerary(route: ClassicRoute, startDate: string): Itinerary {
  const datedDays = route.days.map((day, index) => ({ ...day, id: addDays(startDate, index) }));
  return {
    days: datedDays.map(({ id, title, destination }) => ({
      id,
      title,
      destination: createDestinationRef(destination),
    })),
    items: datedDays.flatMap((day) => {
      const orderKeys = createKeysAfter(null, day.items.length);
      return day.items.map(({ place, leg, ...item }, index) => ({
        ...item,
        id: `${day.id}-${index}`,
        dayId: day.id,
        orderKey: orderKeys[index],
        documentId: null,
        place: place && createItemPlace(place),
        leg: leg && { ...leg, from: createEndpoint(leg.from), to: createEndpoint(leg.to) },
      }));
    }),
  };
}

export async function createTripFromRoute(
  context: WriteContext,
  route: ClassicRoute,
  fields: Pick<Trip, "startDate" | "baseCurrency"> & { ownerName: string },
): Promise<Trip> {
  const { title: name, countries, cover } = route;
  const endDate = addDays(fields.startDate, route.days.length - 1);
  const trip = await createTrip(context, { ...fields, name, endDate, countries, cover, budgetMinor: null });
  const itinerary = buildClassicItinerary(route, fields.startDate);
  await insertRecords(
    context,
    days,
    itinerary.days.map((day) => ({ ...day, tripId: trip.id })),
  );
  await insertRecords(
    context,
    items,
    itinerary.items.map((item) => ({ ...item, tripId: trip.id, id: context.createId() })),
  );
  return trip;
}
