import { useMutation } from "@tanstack/react-query";

/** Returns the props of a list or `RefreshControl`, which spins until `refreshData` settles. */
export function usePullToRefresh(refreshData: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh(): void;
} {
  const { isPending, mutate } = useMutation({ mutationFn: () => refreshData() });
  return { refreshing: isPending, onRefresh: () => mutate() };
}
