import { useDeferredValue, type ReactNode } from "react";

/** Mounts `children` from a background render, so that content outside the viewport does not delay a screen. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
