import { router, type Href } from "expo-router";

export const TRIP_SECTIONS = [
  "itinerary",
  "expenses",
  "documents",
  "checklists",
  "notes",
  "members",
] as const;
export type TripSection = (typeof TRIP_SECTIONS)[number];

/** Selects a section of the trip screen that is on top of the stack. */
export function showTripSection(section: TripSection): void {
  router.setParams({ section });
}

/** Without `date`, the itinerary opens on the day nearest to today. */
export function getItineraryPath(tripId: string, date?: string): Href {
  return date ? `/trips/${tripId}/itinerary?date=${date}` : `/trips/${tripId}/itinerary`;
}

export function openNewItem(tripId: string, date: string): void {
  router.push(`/trips/${tripId}/item/new?date=${date}`);
}

export function openItem(tripId: string, itemId: string): void {
  router.push(`/trips/${tripId}/item/${itemId}/edit`);
}
