import { useEffect, useState, type ReactNode } from "react";

/** Most database reads finish sooner, and a skeleton would only flicker and delay their result. */
const SKELETON_DELAY_MS = 250;

export function DelayedSkeleton({ children }: { children: ReactNode }): ReactNode {
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsShown(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isShown ? children : null;
}
