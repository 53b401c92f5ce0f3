import { useStore } from "zustand";

import { memoizePerServices, useServices } from "@/services";

import { createPersistedStore } from "./persisted-store";

export interface Account {
  id: string;
  email: string;
  displayName: string | null;
}

export interface AuthState {
  /** Null while signed out. */
  accessToken: string | null;
  /** The most recent account. It outlives a sign-out, so that its trips stay visible. */
  account: Account | null;
}

export const getAuthStore = memoizePerServices(({ secureStorage }) =>
  createPersistedStore<AuthState>(secureStorage, "auth", { accessToken: null, account: null }),
);

export function useAuthState<Value>(selectValue: (state: AuthState) => Value): Value {
  return useStore(getAuthStore(useServices()), selectValue);
}
