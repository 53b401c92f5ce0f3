import { useEffect, useState } from "react";

/** Returns true once `flag` has been true for `delayMs`. */
export function useDelayedFlag(flag: boolean, delayMs: number): boolean {
  const [isDelayOver, setIsDelayOver] = useState(false);
  if (isDelayOver && !flag) setIsDelayOver(false);
  useEffect(() => {
    if (!flag) return;
    const timeout = setTimeout(() => setIsDelayOver(true), delayMs);
    return () => clearTimeout(timeout);
  }, [flag, delayMs]);
  return isDelayOver;
}
