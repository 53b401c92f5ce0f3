import { matchesSearchQuery } from "../text";
import { inferArrivalDayOffset } from "./timing";
import type { ItemLeg, LegEndpoint } from "./types";

interface TimedLeg {
  time: string | null;
  leg: ItemLeg;
}

/** Keeps the destination while `name` still contains it, as "Hanoi station" does. */
export function renameEndpoint(endpoint: LegEndpoint | null, name: string): LegEndpoint | null {
  if (name === "") return null;
  const destination = endpoint?.destination ?? null;
  return {
    name,
    destination: destination && matchesSearchQuery(name, destination.name) ? destination : null,
  };
}

/** Returns `edited.leg` with the fields that depend on the edit brought up to date. */
export function reconcileLeg(previous: TimedLeg, edited: TimedLeg): ItemLeg {
  const { leg } = edited;
  const hasSameEndpoints = (["from", "to"] as const).every(
    (end) => leg[end]?.destination?.id === previous.leg[end]?.destination?.id,
  );
  // An arrival day that the traveller chose differs from the inferred one, and is preserved.
  const isArrivalDayInferred = [leg, previous.leg].every(
    ({ arrivalDayOffset }) => arrivalDayOffset === inferArrivalDayOffset(previous.time, previous.leg),
  );
  return {
    ...leg,
    arrivalDayOffset: isArrivalDayInferred ? inferArrivalDayOffset(edited.time, leg) : leg.arrivalDayOffset,
    routeId: hasSameEndpoints && leg.mode === previous.leg.mode ? leg.routeId : null,
    borderCrossingId: hasSameEndpoints && leg.mode !== "flight" ? leg.borderCrossingId : null,
  };
}
