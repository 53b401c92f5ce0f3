import type { ClassicRoute, Page } from "@/data/content/types";
import { addDays } from "@/domain/dates";
import { createDestinationRef, type Itinerary } from "@/domain/itinerary";
import { buildPlan, type ValidationInput } from "@/domain/trip-validation";

export async function fetchContent(path: string) {
  const response = await fetch(`${process.env.API_URL}/content/${path}`);
  return response.json();
}

export async function fetchClassicRoutes() {
  const page: Page<ClassicRoute> = await fetchContent("classic-routes");
  return page.items;
}

export async function fetchDestination(id: string) {
  return createDestinationRef((await fetchContent(`destinations/${id}`)).destination);
}

export function buildItinerary(routeDays: ClassicRoute["days"], startDate: string): Itinerary {
  const days = routeDays.map((day, index) => ({ ...day, id: addDays(startDate, index) }));
  const items = days.flatMap((day) =>
    day.items.map((item, index) => ({
      ...item,
      id: `${day.id}-${index}`,
      dayId: day.id,
      orderKey: String(index),
      documentId: null,
    })),
  );
  return { days, items };
}

/** Returns the trip check's input on a device with no content. */
export function buildValidationInput(itinerary: Itinerary): ValidationInput {
  const trip = { startDate: itinerary.days[0].id, endDate: itinerary.days.at(-1).id, countries: [] };
  return {
    trip,
    plan: buildPlan(trip, itinerary),
    today: trip.startDate,
    passportCountry: "GB",
    passports: [],
    guides: [],
    stampDates: {},
    borderCrossings: [],
    packCountries: [],
    missingMapAreaIds: [],
    documents: [],
  };
}
