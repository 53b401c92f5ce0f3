import type { ReactNode } from "react";
import { createStore } from "zustand";

import { memoizePerServices } from "@/services";

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

interface OverlayState {
  /** From bottom to top. */
  overlays: { id: string; element: ReactNode }[];
  toast: Toast | null;
  areTapsBlocked: boolean;
}

export const getOverlayStore = memoizePerServices(() =>
  createStore<OverlayState>(() => ({ overlays: [], toast: null, areTapsBlocked: false })),
);
