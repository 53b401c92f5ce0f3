import { useMutation, type UseMutationOptions, type UseMutationResult } from "@tanstack/react-query";
import { useRef } from "react";

interface ExclusiveMutationOptions<Result, Variables> extends Pick<
  UseMutationOptions<Result, Error, Variables>,
  "mutationFn" | "onSuccess"
> {
  /** Returns true if no further call may run after `result`. */
  isFinal?(result: Result): boolean;
}

interface ExclusiveMutation<Result, Variables> extends Pick<
  UseMutationResult<Result, Error, Variables>,
  "data" | "isPending" | "isSuccess"
> {
  mutate(variables: Variables): void;
  isLocked(): boolean;
}

/** Ignores calls while one is running, because a second tap can arrive before the render that disables a button. */
export function useExclusiveMutation<Result, Variables = void>({
  isFinal = () => false,
  ...options
}: ExclusiveMutationOptions<Result, Variables>): ExclusiveMutation<Result, Variables> {
  const isLocked = useRef(false);
  const { data, isPending, isSuccess, mutate } = useMutation({
    ...options,
    onSettled(result, error) {
      isLocked.current = error === null && isFinal(result as Result);
    },
  });

  return {
    data,
    isPending,
    isSuccess,
    isLocked: () => isLocked.current,
    mutate(variables) {
      if (isLocked.current) return;
      isLocked.current = true;
      mutate(variables);
    },
  };
}
