/**
 * Returns a function that runs `task`, one run at a time. Calls during a run share one further run, so a
 * caller's promise always belongs to a run that started after the call.
 */
export function createSingleFlight(task: () => Promise<void>): () => Promise<void> {
  let previousRun: Promise<void> = Promise.resolve();
  let nextRun: Promise<void> | null = null;

  return () => {
    if (!nextRun) {
      nextRun = previousRun.then(() => {
        nextRun = null;
        return task();
      });
      previousRun = nextRun.catch(() => {});
    }
    return nextRun;
  };
}
