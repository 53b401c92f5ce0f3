import { useCallback, useLayoutEffect, useRef } from "react";

/** Returns one function that calls the latest `callback`, so that memoized rows do not render again. */
export function useStableCallback<Argument>(
  callback: (argument: Argument) => unknown,
): (argument: Argument) => void {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((argument) => void latestCallback.current(argument), []);
}
