import { useQuery, useQueryClient, type QueryKey, type UseQueryResult } from "@tanstack/react-query";
import { t } from "i18next";

import { useDialogs } from "@/components";
import { createInvite, fetchCurrentInvite, revokeInvite, type Invite } from "@/data/accounts/invites";
import { getApiErrorCode } from "@/data/api";
import { useIsSignedIn } from "@/data/auth-store";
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
  const { showToast } = useDialogs();
  const services = useServices();
  const queryClient = useQueryClient();
  const { trip } = useCurrentTrip();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const queryKey = getInviteQueryKey(trip.id);
  const isOnServer = trip.cursor !== null;

  async function cacheInvite(invite: Invite | null): Promise<void> {
    // A fetch that started before the change would overwrite it.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, invite);
  }

  async function createFirstInvite(): Promise<void> {
    try {
      await cacheInvite(await createInvite(services, trip));
    } catch (error) {
      // On the server, the id of a trip restored from a friend's backup file belongs to that friend.
      if (getApiErrorCode(error) !== "notFound") throw error;
      showToast(t("members.invite.notShareable"));
    }
  }

  /** An owner who was signed out has not seen the current code, which friends may already hold. */
  async function findOrCreateInvite(): Promise<void> {
    await cacheInvite((await fetchCurrentInvite(services, trip.id)) ?? (await createInvite(services, trip)));
  }

  return {
    query: useQuery({
      queryKey,
      queryFn: () => fetchCurrentInvite(services, trip.id),
      enabled: isOnServer && isOnline && isSignedIn,
    }),
    creation: useTripRequest(isOnServer ? findOrCreateInvite : createFirstInvite, "invite"),
    replacement: useTripRequest(async () => cacheInvite(await createInvite(services, trip)), "invite"),
    revocation: useTripRequest(async () => {
      await revokeInvite(services, trip.id);
      await cacheInvite(null);
    }),
  };
}
