import { useMutationErrorToasts } from "./useMutationErrorToasts";

/** Runs the work that lasts as long as the app. It is a leaf, so that its state changes render no screen. */
export function BackgroundTasks(): null {
  useMutationErrorToasts();
  return null;
}
