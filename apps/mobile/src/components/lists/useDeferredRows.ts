import { useDeferredValue } from "react";

/**
 * For a bounded list inside a scroll view. Returns the first `initialCount` of `rows` on the first render, and all
 * of them from a background render, so that rows outside the viewport do not delay the screen.
 */
export function useDeferredRows<Row>(rows: readonly Row[], initialCount: number): readonly Row[] {
  const isComplete = useDeferredValue(true, rows.length > initialCount ? false : undefined);
  return isComplete ? rows : rows.slice(0, initialCount);
}
