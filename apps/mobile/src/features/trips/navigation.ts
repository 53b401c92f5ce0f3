import { router, type Href } from "expo-router";

/** Without `date`, the itinerary opens on the day nearest to today. */
export function getItineraryPath(tripId: string, date?: string): Href {
  return date ? `/trips/${tripId}/itinerary?date=${date}` : `/trips/${tripId}/itinerary`;
}

export function openItinerary(tripId: string, date?: string): void {
  router.push(getItineraryPath(tripId, date));
}

export function openNewItem(tripId: string, date: string): void {
  router.push(`/trips/${tripId}/item/new?date=${date}`);
}

export function openItem(tripId: string, itemId: string): void {
  router.push(`/trips/${tripId}/item/${itemId}/edit`);
}
