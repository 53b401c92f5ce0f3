import { prefetchLocalQuery } from "@/data/queries";
import { formatIsoDate } from "@/domain/dates";
import { findFeaturedTrip } from "@/domain/trips";
import { buildExpensesQuery } from "@/features/expenses";
import { prefetchCheckInputs } from "@/features/trip-validation";
import { fetchTrips } from "@/features/trips";
import type { Services } from "@/services";

/** Starts every read of the featured trip's `TodayPanel`, without waiting for the screens around it to render. */
export async function prefetchToday(services: Services): Promise<void> {
  const today = formatIsoDate(services.getCurrentTime());
  // The trip list reports a failed read.
  const trip = findFeaturedTrip(await fetchTrips(services).catch(() => []), today)?.trip;
  if (!trip) return;
  prefetchCheckInputs(services, trip.id);
  if (today >= trip.startDate) void prefetchLocalQuery(services, buildExpensesQuery(trip.id));
}
