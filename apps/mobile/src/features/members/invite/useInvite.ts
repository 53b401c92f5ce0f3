import { useQuery, useQueryClient, type QueryKey, type UseQueryResult } from "@tanstack/react-query";

import { createInvite, fetchCurrentInvite, revokeInvite, type Invite } from "@/data/accounts/invites";
import { useAuthState } from "@/data/auth-store";
import { useCurrentTrip } from "@/features/trips";
import { useIsOnline, useServices } from "@/services";

import { useTripRequest, type TripRequest } from "../useTripRequest";

export interface InviteState {
  /** Disabled while the trip is local, or the device is offline or signed out. */
  query: UseQueryResult<Invite | null>;
  creation: TripRequest;
  replacement: TripRequest;
  revocation: TripRequest;
}

export const getInviteQueryKey = (tripId: string): QueryKey => ["invite", tripId];

export function useInvite(): InviteState {
  const services = useServices();
  const queryClient = useQueryClient();
  const { trip } = useCurrentTrip();
  const isOnline = useIsOnline();
  const isSignedIn = useAuthState(({ accessToken }) => accessToken !== null);
  const queryKey = getInviteQueryKey(trip.id);
  const isOnServer = trip.cursor !== null;

  async function cacheInvite(invite: Invite | null): Promise<void> {
    // A fetch that started before the change would overwrite it.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, invite);
  }

  return {
    query: useQuery({ queryKey, queryFn: () => fetchCurrentInvite(services, trip.id), enabled: isOnServer && isOnline && isSignedIn }),
    creation: useTripRequest(async () => {
      // A signed-out owner cannot see the current code, which friends may already hold.
      const currentInvite = isOnServer ? await fetchCurrentInvite(services, trip.id) : null;
      await cacheInvite(currentInvite ?? (await createInvite(services, trip)));
    }, "invite"),
    replacement: useTripRequest(async () => cacheInvite(await createInvite(services, trip)), "invite"),
    revocation: useTripRequest(async () => {
      await revokeInvite(services, trip.id);
      await cacheInvite(null);
    }),
  };
}
