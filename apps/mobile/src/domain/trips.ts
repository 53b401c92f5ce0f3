import type { DateRange } from "./dates";
import { compareStrings } from "./ordering";

export const MAX_TRIP_NAME_LENGTH = 60;
export const MAX_TRIP_DAYS = 120;
export const MAX_ACTIVE_MEMBERS = 12;
export const MAX_MEMBER_NAME_LENGTH = 40;

/** The countries that the app can name before it has ever reached the server. */
export const REGION_COUNTRIES = ["VN", "TH", "LA", "KH", "MY", "SG", "ID", "PH", "MM", "BN", "TL"] as const;
export type RegionCountry = (typeof REGION_COUNTRIES)[number];

type TripPhase = "current" | "upcoming" | "past";

export function getTripPhase(trip: DateRange, today: string): TripPhase {
  if (today < trip.startDate) return "upcoming";
  return today > trip.endDate ? "past" : "current";
}

type ListedTrip = DateRange & { accountId: string | null; readOnlyReason: string | null };

/**
 * Orders current trips first, then upcoming ones from the soonest, then past ones from the latest. Among trips with
 * one start date, a synced trip precedes the others, which keep their order.
 */
export function sortTripsByPhase<Entry extends { trip: ListedTrip }>(
  entries: readonly Entry[],
  today: string,
): Entry[] {
  const sortPhase = (phase: TripPhase, direction: 1 | -1): Entry[] =>
    entries
      .filter(({ trip }) => getTripPhase(trip, today) === phase)
      .sort(
        ({ trip: first }, { trip: second }) =>
          direction * compareStrings(first.startDate, second.startDate) ||
          Number(first.accountId === null) - Number(second.accountId === null),
      );
  return [...sortPhase("current", -1), ...sortPhase("upcoming", 1), ...sortPhase("past", -1)];
}

/** Returns the current or next trip. A read-only copy is featured only if no editable trip qualifies. */
export function findFeaturedTrip<Entry extends { trip: ListedTrip }>(
  entries: readonly Entry[],
  today: string,
): Entry | null {
  const candidates = sortTripsByPhase(entries, today).filter(
    ({ trip }) => getTripPhase(trip, today) !== "past",
  );
  return candidates.find(({ trip }) => trip.readOnlyReason === null) ?? candidates.at(0) ?? null;
}

export function filterActiveMembers<Member extends { removedAt: number | null }>(
  members: readonly Member[],
): Member[] {
  return members.filter((member) => member.removedAt === null);
}
