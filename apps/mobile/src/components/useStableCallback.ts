import { useCallback, useLayoutEffect, useRef } from "react";

/** Returns one function that calls the latest `callback`, for memoized rows and worklets. */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...args: Arguments) => unknown,
): (...args: Arguments) => void {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...args) => void latestCallback.current(...args), []);
}
