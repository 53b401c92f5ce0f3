import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";

import { ErrorState } from "./EmptyState";
import { SkeletonRows } from "./Skeleton";

/** Most database reads finish sooner, and a skeleton would only flicker and delay their result. */
const SKELETON_DELAY_MS = 250;

function DelayedSkeleton({ children }: { children: ReactNode }): ReactNode {
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsShown(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isShown ? children : null;
}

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
