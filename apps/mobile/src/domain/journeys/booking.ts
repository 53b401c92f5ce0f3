import type { JourneyLeg } from "./schedule";

const BOOKING_BASE_URL = "https://12go.asia/en/travel";
export const MAX_PASSENGERS = 9;

/** Returns the leg's 12Go page, or null if its route is not bookable. */
export function buildBookingUrl({ route, departure }: JourneyLeg, passengerCount: number): string | null {
  if (!route.bookable || route.bookingRef === null) return null;
  const path = route.bookingRef.split("/").map(encodeURIComponent).join("/");
  return `${BOOKING_BASE_URL}/${path}?date=${departure.date}&people=${passengerCount}`;
}
