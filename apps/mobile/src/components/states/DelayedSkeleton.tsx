import type { ReactNode } from "react";

import { useDelayedFlag } from "./useDelayedFlag";

/** Most database reads finish sooner, and a skeleton would only flicker and delay their result. */
const SKELETON_DELAY_MS = 250;

export function DelayedSkeleton({ children }: { children: ReactNode }): ReactNode {
  return useDelayedFlag(true, SKELETON_DELAY_MS) ? children : null;
}
