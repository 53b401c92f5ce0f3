import { router } from "expo-router";
import { useEffect } from "react";

import { getAuthStore } from "@/data/auth-store";
import { memoizePerServices, useServices } from "@/services";

export const SIGN_IN_REASONS = ["general", "invite", "join", "sync"] as const;
export type SignInReason = (typeof SIGN_IN_REASONS)[number];

const getCloseListeners = memoizePerServices(() => new Set<() => void>());

/**
 * Returns a function that opens the sign-in screen if nobody is signed in. It resolves to true once
 * there is a session, so that the caller continues, and to false if the traveller closes the screen.
 */
export function useRequireSignIn(): (reason?: SignInReason) => Promise<boolean> {
  const services = useServices();
  const isSignedIn = (): boolean => getAuthStore(services).getState().accessToken !== null;

  return async (reason = "general") => {
    if (isSignedIn()) return true;
    const listeners = getCloseListeners(services);
    // The second tap of a double tap opens no second screen.
    if (listeners.size > 0) return false;
    await new Promise<void>((resolve) => {
      listeners.add(resolve);
      router.push({ pathname: "/sign-in", params: { reason } });
    });
    return isSignedIn();
  };
}

/** Resumes the caller of `useRequireSignIn` when the sign-in screen unmounts, however it was closed. */
export function useResumeOnClose(): void {
  const listeners = getCloseListeners(useServices());
  useEffect(
    () => () => {
      listeners.forEach((listener) => listener());
      listeners.clear();
    },
    [listeners],
  );
}
