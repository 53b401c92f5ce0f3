import {
  notifyManager,
  QueryClient,
  useQuery,
  type FetchQueryOptions,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { getTableName, type Table } from "drizzle-orm";
import { useDeferredValue } from "react";

import { memoizePerServices, useServices, type Services } from "@/services";

import { getDatabase, type Connection } from "./database";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { tableNames?: string[] };
  }
}

// The default scheduler is a timeout, which can delay each result by a frame.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

/** A commit invalidates every query whose `meta.tableNames` names a table that it wrote. */
export const getQueryClient = memoizePerServices((services) => {
  // The default network mode pauses queries and mutations while offline.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
  });
  getDatabase(services).subscribe((writtenTableNames) => {
    const predicate = ({ meta }: { meta?: { tableNames?: string[] } }): boolean =>
      meta?.tableNames?.some((name) => writtenTableNames.has(name)) ?? false;
    // An unobserved result is dropped, so that a form never takes its initial values from stale rows.
    queryClient.removeQueries({
      predicate: (query) =>
        predicate(query) && query.getObserversCount() === 0 && query.state.fetchStatus === "idle",
    });
    void queryClient.invalidateQueries({ predicate });
  });
  return queryClient;
});

export interface LocalQuery<Data> {
  queryKey: QueryKey;
  /** The tables that `read` selects from. */
  tables: Table[];
  read(db: Connection): Promise<Data>;
  structuralSharing?: boolean;
}

type ObserverOptions<Data, Selection> = Pick<
  UseQueryOptions<Data, Error, Selection>,
  "select" | "enabled" | "notifyOnChangeProps"
>;

function buildQueryOptions<Data>(
  services: Services,
  { tables, read, ...options }: LocalQuery<Data>,
): FetchQueryOptions<Data> {
  return {
    ...options,
    queryFn: () => getDatabase(services).read(read),
    meta: { tableNames: tables.map(getTableName) },
    staleTime: Infinity,
  };
}

export function fetchLocalQuery<Data>(services: Services, query: LocalQuery<Data>): Promise<Data> {
  return getQueryClient(services).fetchQuery(buildQueryOptions(services, query));
}

/** Resolves once `query` is cached or has failed. */
export function prefetchLocalQuery<Data>(services: Services, query: LocalQuery<Data>): Promise<void> {
  return getQueryClient(services).prefetchQuery(buildQueryOptions(services, query));
}

export function useLocalQuery<Data, Selection = Data>({
  select,
  enabled,
  notifyOnChangeProps,
  ...query
}: LocalQuery<Data> & ObserverOptions<Data, Selection>): UseQueryResult<Selection> {
  return useQuery({ ...buildQueryOptions(useServices(), query), select, enabled, notifyOnChangeProps });
}

/** Returns a query's first result at once, and each later result from a background render. */
export function useDeferredData<Data>(data: Data | undefined): Data | undefined {
  return useDeferredValue(data) ?? data;
}
