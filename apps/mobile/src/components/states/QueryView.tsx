import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { DelayedSkeleton } from "./DelayedSkeleton";
import { ErrorState } from "./EmptyState";
import { SkeletonRows } from "./Skeleton";

export interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, "data" | "isError"> & { refetch(): unknown };
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders the loading and error states of `query`, and `children` once it has data. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
  return <DelayedSkeleton>{skeleton}</DelayedSkeleton>;
}
