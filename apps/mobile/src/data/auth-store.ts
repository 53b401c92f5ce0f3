import { useStore } from "zustand";

import { memoizePerServices, useServices, type Services } from "@/services";

import { createPersistedStore } from "./persisted-store";

export interface Account {
  id: string;
  email: string;
  displayName: string | null;
}

interface AuthState {
  /** Null while signed out. */
  accessToken: string | null;
  /** The most recent account. It outlives a sign-out, so that its trips stay visible. */
  account: Account | null;
  /** The earlier accounts of this device, whose trips are hidden. */
  previousAccountIdsByEmail: Record<string, string>;
  /** The server refused the token, as opposed to a sign-out. */
  hasExpired: boolean;
  /** In milliseconds; 0 until the first renewal. */
  tokenRenewedAt: number;
}

export const getAuthStore = memoizePerServices(({ secureStorage }) =>
  createPersistedStore<AuthState>(secureStorage, "auth", {
    accessToken: null,
    account: null,
    previousAccountIdsByEmail: {},
    hasExpired: false,
    tokenRenewedAt: 0,
  }),
);

export function useAuthState<Value>(selectValue: (state: AuthState) => Value): Value {
  return useStore(getAuthStore(useServices()), selectValue);
}

export function useIsSignedIn(): boolean {
  return useAuthState(({ accessToken }) => accessToken !== null);
}

/** Returns the id of the account whose trips are visible, or null for a guest. */
export function getAccountId(services: Services): string | null {
  return getAuthStore(services).getState().account?.id ?? null;
}
