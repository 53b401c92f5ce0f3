import { useMutation, type UseMutationOptions, type UseMutationResult } from "@tanstack/react-query";

import { useServices } from "@/services";

import { getDatabase, type WriteContext } from "./database";

declare module "@tanstack/react-query" {
  interface Register {
    /** The app shell shows a toast for every failed mutation, unless `handlesError` is set. */
    mutationMeta: { handlesError?: boolean };
  }
}

/** Runs `write` in one transaction, so a failure changes nothing. */
export function useLocalMutation<Result, Variables = void>(
  write: (context: WriteContext, variables: Variables) => Promise<Result>,
  options?: UseMutationOptions<Result, Error, Variables>,
): UseMutationResult<Result, Error, Variables> {
  const database = getDatabase(useServices());
  return useMutation({
    mutationFn: (variables) => database.write((context) => write(context, variables)),
    ...options,
  });
}
