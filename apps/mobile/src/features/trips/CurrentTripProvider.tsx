import { createContext, useContext, useMemo, type ReactNode } from "react";

import { QueryScreen } from "@/components";
import type { Member } from "@/data/repositories/members";
import type { TripWithMembers } from "@/data/repositories/trips";

import { filterActiveMembers } from "@/domain/trips";
import { useTrip } from "./queries";

export interface CurrentTrip extends TripWithMembers {
  activeMembers: Member[];
  /** True for the copy that a removed member keeps. Screens then hide every control that writes. */
  isReadOnly: boolean;
}

const CurrentTripContext = createContext<CurrentTrip | null>(null);

/** Returns the trip of the enclosing `/trips/[tripId]` route. */
export function useCurrentTrip(): CurrentTrip {
  const currentTrip = useContext(CurrentTripContext);
  if (!currentTrip) throw new Error("useCurrentTrip requires a CurrentTripProvider");
  return currentTrip;
}

export function CurrentTripProvider({
  tripId,
  children,
}: {
  tripId: string;
  children: ReactNode;
}): ReactNode {
  const query = useTrip(tripId);
  const { data } = query;
  const currentTrip = useMemo(
    () =>
      data
        ? {
            ...data,
            activeMembers: filterActiveMembers(data.members),
            isReadOnly: data.trip.readOnlyReason !== null,
          }
        : null,
    [data],
  );
  return (
    <QueryScreen query={query}>
      {() => <CurrentTripContext value={currentTrip}>{children}</CurrentTripContext>}
    </QueryScreen>
  );
}
