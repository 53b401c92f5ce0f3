import type { ClassicRoute, Page } from "@/data/content/types";
import { addDays } from "@/domain/dates";
import { createDestinationRef } from "@/domain/itinerary";
import type { ValidationInput } from "@/domain/trip-validation";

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

/** Returns the trip check's input for catalog days that start on `startDate`, on a device with no content. */
export function buildValidationInput(routeDays: ClassicRoute["days"], startDate: string): ValidationInput {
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
  return {
    trip: { startDate, endDate: days.at(-1).id, countries: [] },
    itinerary: { days, items },
    today: startDate,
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
