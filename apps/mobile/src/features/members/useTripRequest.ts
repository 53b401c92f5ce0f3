import { useMutation } from "@tanstack/react-query";

import { getAccountId } from "@/data/auth-store";
import { isTripVisible } from "@/data/repositories/trips";
import { useRequireSignIn, type SignInReason } from "@/features/auth";
import { useCurrentTrip } from "@/features/trips";
import { useServices } from "@/services";
import { playHaptic } from "@/theme";

export interface TripRequest<Variables = void> {
  send(variables: Variables): Promise<void>;
  isPending: boolean;
}

/** A mutation of the current trip that needs an account. A signed-out traveller signs in first. */
export function useTripRequest<Variables = void>(
  sendRequest: (variables: Variables) => Promise<void>,
  signInReason?: SignInReason,
): TripRequest<Variables> {
  const { trip } = useCurrentTrip();
  const services = useServices();
  const requireSignIn = useRequireSignIn();
  const { mutate, isPending } = useMutation({
    mutationFn: sendRequest,
    onSuccess: () => playHaptic("success"),
  });

  return {
    isPending,
    async send(variables) {
      if (!(await requireSignIn(signInReason))) return;
      // The traveller can sign in to an account other than the trip's.
      if (isTripVisible(trip, getAccountId(services))) mutate(variables);
    },
  };
}
